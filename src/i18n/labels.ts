import type { TFunction } from 'i18next';
import type { WarningKind, WarningLevel } from '../api/schema';

const SEVERITY_KEYS = ['1', '2', '3', '4'] as const;

/** `severity` ranges from 1 to 4. */
export function getSeverityLabel(t: TFunction, severity: number): string {
  return t(`vocabulary.severity.${SEVERITY_KEYS[severity - 1] ?? '4'}`);
}

/** Weather and forest fires name the same four levels differently. */
export function getLevelLabel(t: TFunction, kind: WarningKind, level: WarningLevel): string {
  return t(`vocabulary.${kind}Level.${level}`);
}
