import type { Lang, LocalizedText } from '../../../src/api/schema';

/** Five decimals of a degree are about one metre. */
const COORDINATE_DECIMALS = 5;

export type LocalizedValues = Record<Lang, string>;

export function toLocalizedValues(text?: LocalizedText | null): LocalizedValues {
  return { fr: text?.fr ?? '', en: text?.en ?? '' };
}

export function toOptionalText(values: LocalizedValues): LocalizedText | null {
  return values.fr.trim() === '' ? null : values;
}

export function formatCoordinate(degrees: number): string {
  return degrees.toFixed(COORDINATE_DECIMALS);
}

/** Accepts a decimal comma and digit grouping with spaces. Returns NaN for anything else. */
export function parseDecimal(value: string): number {
  const normalizedValue = value.replace(/\s/g, '').replace(',', '.');
  return /^-?\d+(\.\d+)?$/.test(normalizedValue) ? Number(normalizedValue) : NaN;
}
