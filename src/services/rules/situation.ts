import type {
  CrisisLevel,
  Event,
  PublicReport,
  Shelter,
  Snapshot,
  Warning,
  WarningLevel,
} from '../../api/schema';
import { getEndedEvents, getOpenEvents } from './events';
import {
  getCurrentLevel,
  getUpcomingWarnings,
  getWarningPhase,
  getWarningsInForce,
  sortWarnings,
} from './warnings';

export const STALE_AFTER_MS = 2 * 60 * 1000;

/** What a snapshot means at one instant. */
export interface Alerts {
  /** True with a crisis, an open event or a warning in force. */
  hasActiveAlert: boolean;
  /** The Map's condition: a crisis or a warning in force. */
  isMapActive: boolean;
  crisisLevel: CrisisLevel;
  crisisChangedAt: string | null;
  isExercise: boolean;
  reportingEnabled: boolean;
  /** Every warning that has not expired, green ones included. */
  warnings: Warning[];
  warningsInForce: Warning[];
  upcomingWarnings: Warning[];
  /** Null without a bulletin. */
  weatherLevel: WarningLevel | null;
  forestFireLevel: WarningLevel | null;
  openEvents: Event[];
  endedEvents: Event[];
  reports: PublicReport[];
  shelters: Shelter[];
  /** Those outside the zone of every real event, in any municipality. */
  safeShelters: Shelter[];
}

export type SnapshotVersion = Pick<Snapshot, 'revision' | 'confirmedAt'>;

export type SituationStatus = 'stale' | 'noActiveAlert' | 'alerts';

export function isMapActive(
  snapshot: Pick<Snapshot, 'crisisActive' | 'warnings'>,
  now: number,
): boolean {
  return snapshot.crisisActive || getWarningsInForce(snapshot.warnings, now).length > 0;
}

/** `snapshot` is undefined until the first one is received. `now` is the server's time. */
export function getAlerts(snapshot: Snapshot | undefined, now: number): Alerts {
  const { warnings = [], events = [], reports = [], shelters = [] } = snapshot ?? {};
  const openEvents = getOpenEvents(events);
  const isMapped = snapshot !== undefined && isMapActive(snapshot, now);
  return {
    hasActiveAlert: isMapped || openEvents.length > 0,
    isMapActive: isMapped,
    crisisLevel: snapshot?.crisisLevel ?? 'none',
    crisisChangedAt: snapshot?.crisisChangedAt ?? null,
    isExercise: snapshot?.isExercise ?? false,
    reportingEnabled: snapshot?.reportingEnabled ?? false,
    warnings: sortWarnings(warnings).filter(item => getWarningPhase(item, now) !== 'expired'),
    warningsInForce: getWarningsInForce(warnings, now),
    upcomingWarnings: getUpcomingWarnings(warnings, now),
    weatherLevel: getCurrentLevel(warnings, 'weather', now),
    forestFireLevel: getCurrentLevel(warnings, 'forestFire', now),
    openEvents,
    endedEvents: getEndedEvents(events, now),
    reports,
    shelters,
    safeShelters: shelters.filter(({ id }) => !snapshot?.unsafeShelterIds.includes(id)),
  };
}

/**
 * `confirmedAt` is when the server last checked the snapshot. One far in the future means that the
 * phone's clock was set back, which must not extend a "no alert".
 */
export function isStale(confirmedAt: string | null, now: number): boolean {
  return confirmedAt === null || Math.abs(now - Date.parse(confirmedAt)) >= STALE_AFTER_MS;
}

/** Cached alerts stay until they expire, but "no alert" needs a recent confirmation. */
export function getSituationStatus(hasActiveAlert: boolean, isDataStale: boolean): SituationStatus {
  if (hasActiveAlert) {
    return 'alerts';
  }
  return isDataStale ? 'stale' : 'noActiveAlert';
}

/**
 * Responses arrive out of order, and a replica can lag. A held confirmation far in the future comes
 * from a faulty server clock, and must not block every later snapshot.
 */
export function isOlderSnapshot(
  received: SnapshotVersion,
  held: SnapshotVersion,
  now: number,
): boolean {
  const heldTime = Date.parse(held.confirmedAt);
  if (heldTime - now >= STALE_AFTER_MS) {
    return false;
  }
  const receivedTime = Date.parse(received.confirmedAt);
  return receivedTime === heldTime ? received.revision < held.revision : receivedTime < heldTime;
}
