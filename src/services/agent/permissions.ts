import type { Event, Role } from '../../api/schema';
import type { Alerts } from '../rules/situation';

type Crisis = Pick<Alerts, 'crisisLevel' | 'isExercise'>;

export function canPublishEvents(role: Role, { crisisLevel }: Crisis): boolean {
  return role !== 'agent' || crisisLevel === 'active';
}

/** An exercise gives an agent no right over a real event. */
export function canUpdateEvent(role: Role, crisis: Crisis, event: Event): boolean {
  const isRealEventInExercise = crisis.isExercise && !event.isExercise;
  return canPublishEvents(role, crisis) && !(role === 'agent' && isRealEventInExercise);
}
