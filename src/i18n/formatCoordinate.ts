import type { Lang } from '../api/schema';
import { NO_BREAK_SPACE } from './formatText';

/** Unsigned, to about one metre: the caller names the hemisphere. */
export function formatDecimalDegrees(degrees: number, lang: Lang): string {
  const text = `${Math.abs(degrees).toFixed(5)}°`;
  return lang === 'fr' ? text.replace('.', ',') : text;
}

/** Unsigned degrees, minutes and seconds. */
export function formatSexagesimalDegrees(degrees: number): string {
  const seconds = Math.round(Math.abs(degrees) * 3600);
  return [
    `${Math.floor(seconds / 3600)}°`,
    `${Math.floor(seconds / 60) % 60}′`,
    `${seconds % 60}″`,
  ].join(NO_BREAK_SPACE);
}
