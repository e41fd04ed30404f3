import type { Event } from '../../../../src/api/schema';
import { useHasRole } from '../../hooks/useAccount';
import { useSituation } from '../../hooks/useSituation';

/** An agent needs a crisis, and an exercise gives no right over a real `event`. */
export function useCanWriteEvent(event?: Event): boolean {
  const isEditor = useHasRole('editor');
  const { crisisLevel, isExercise } = useSituation();
  return (
    isEditor ||
    (crisisLevel === 'active' && (event === undefined || event.isExercise === isExercise))
  );
}
