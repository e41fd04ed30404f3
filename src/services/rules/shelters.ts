import type { Event, Shelter } from '../../api/schema';
import { type Coordinates, getDistanceMeters, isInsideZone } from './geometry';

/** An exercise's event must not hide a shelter opened for a real emergency. */
function isExcludedBy(shelter: Shelter, event: Event): boolean {
  if (event.isExercise && !shelter.isExercise) {
    return false;
  }
  return event.instruction === 'shelterIndoors' || isInsideZone(event, shelter);
}

/**
 * Open shelters, nearest to `position` first, or by name without one. None is inside the zone of
 * an open event, and none is suggested while an instruction is to shelter indoors.
 */
export function suggestShelters(
  shelters: readonly Shelter[],
  openEvents: readonly Event[],
  position: Coordinates | null,
): Shelter[] {
  return shelters
    .filter(shelter => shelter.status === 'open')
    .filter(shelter => !openEvents.some(event => isExcludedBy(shelter, event)))
    .sort((left, right) =>
      position
        ? getDistanceMeters(position, left) - getDistanceMeters(position, right)
        : left.name.localeCompare(right.name),
    );
}

/**
 * The suggestions shown on `event`: only when it says to evacuate, real ones for a real event, and
 * none inside its zone, even for an exercise.
 */
export function filterSheltersForEvent(suggestions: readonly Shelter[], event: Event): Shelter[] {
  const isEvacuation =
    event.instruction === 'evacuate' || event.instruction === 'prepareToEvacuate';
  if (event.status !== 'open' || !isEvacuation) {
    return [];
  }
  return suggestions
    .filter(shelter => event.isExercise || !shelter.isExercise)
    .filter(shelter => !isInsideZone(event, shelter));
}
