import type { WarningLevel } from '../api/schema';
import type { ToneName } from './colors';

/** Pale tones, for badges. For a solid banner, use the level itself as the tone. */
export const LEVEL_BADGE_TONES: Record<WarningLevel, ToneName> = {
  green: 'success',
  yellow: 'caution',
  orange: 'warning',
  red: 'danger',
};

const SEVERITY_TONES: readonly ToneName[] = ['info', 'caution', 'warning', 'danger'];

/** `severity` ranges from 1 to 4. */
export function getSeverityTone(severity: number): ToneName {
  return SEVERITY_TONES[severity - 1] ?? 'danger';
}
