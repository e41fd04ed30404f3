import type { Warning, WarningKind, WarningLevel } from '../../api/schema';

/** The fields that `Warning` and `StaffWarning` share. */
type WarningPeriod = Pick<Warning, 'kind' | 'hazard' | 'level' | 'validFrom' | 'validTo'>;

/** In ascending order of danger. */
export const WARNING_LEVELS = ['green', 'yellow', 'orange', 'red'] as const;

/** 1 for green to 4 for red, as in "3 out of 4". */
export function getLevelRank(level: WarningLevel): number {
  return WARNING_LEVELS.indexOf(level) + 1;
}

/** Highest level first, then earliest start. */
export function sortWarnings<T extends WarningPeriod>(warnings: readonly T[]): T[] {
  return [...warnings].sort(
    (left, right) =>
      getLevelRank(right.level) - getLevelRank(left.level) ||
      Date.parse(left.validFrom) - Date.parse(right.validFrom) ||
      left.hazard.localeCompare(right.hazard),
  );
}

/** `validFrom` is inclusive and `validTo` exclusive. `now` is in epoch milliseconds. */
export function getWarningPhase(
  warning: WarningPeriod,
  now: number,
): 'upcoming' | 'valid' | 'expired' {
  if (now >= Date.parse(warning.validTo)) {
    return 'expired';
  }
  return now < Date.parse(warning.validFrom) ? 'upcoming' : 'valid';
}

/** A green warning is never in force. */
export function getWarningsInForce<T extends WarningPeriod>(
  warnings: readonly T[],
  now: number,
): T[] {
  return sortWarnings(warnings).filter(
    warning => warning.level !== 'green' && getWarningPhase(warning, now) === 'valid',
  );
}

export function getUpcomingWarnings<T extends WarningPeriod>(
  warnings: readonly T[],
  now: number,
): T[] {
  return sortWarnings(warnings).filter(
    warning => warning.level !== 'green' && getWarningPhase(warning, now) === 'upcoming',
  );
}

/** The highest valid level of `kind`. Without a bulletin it is null ("no data"), never green. */
export function getCurrentLevel(
  warnings: readonly WarningPeriod[],
  kind: WarningKind,
  now: number,
): WarningLevel | null {
  const highest = sortWarnings(warnings).find(
    warning => warning.kind === kind && getWarningPhase(warning, now) === 'valid',
  );
  return highest?.level ?? null;
}
