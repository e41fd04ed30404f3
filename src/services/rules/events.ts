import type { Event } from '../../api/schema';

export const MAX_SEVERITY = 4;

const ENDED_EVENT_RETENTION_MS = 6 * 60 * 60 * 1000;

/** Real events before exercises, then highest severity, then most recently updated. */
export function getOpenEvents(events: readonly Event[]): Event[] {
  return events
    .filter(event => event.status === 'open')
    .sort(
      (left, right) =>
        Number(left.isExercise) - Number(right.isExercise) ||
        right.severity - left.severity ||
        Date.parse(right.updatedAt) - Date.parse(left.updatedAt),
    );
}

function getClosingTime(event: Event): number {
  return Date.parse(event.closedAt ?? event.updatedAt);
}

/** Events closed within `ENDED_EVENT_RETENTION_MS`, most recent first. */
export function getEndedEvents(events: readonly Event[], now: number): Event[] {
  return events
    .filter(event => event.status === 'closed')
    .filter(event => now < getClosingTime(event) + ENDED_EVENT_RETENTION_MS)
    .sort((left, right) => getClosingTime(right) - getClosingTime(left));
}
