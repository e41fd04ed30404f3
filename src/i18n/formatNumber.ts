import type { Lang } from '../api/schema';
import { LOCALES, NO_BREAK_SPACE } from './formatText';

const SIZE_UNITS = {
  fr: { kilobyte: 'ko', megabyte: 'Mo' },
  en: { kilobyte: 'kB', megabyte: 'MB' },
};

export function formatNumber(value: number, lang: Lang, maximumFractionDigits = 0): string {
  return value.toLocaleString(LOCALES[lang], { maximumFractionDigits });
}

/** Rounds to 10 m, to 100 m from 1 km, and to 1 km from 10 km. */
export function formatDistance(meters: number, lang: Lang): string {
  const roundedMeters = Math.round(meters / 10) * 10;
  if (roundedMeters < 1000) {
    return `${roundedMeters}${NO_BREAK_SPACE}m`;
  }
  const kilometers = roundedMeters / 1000;
  return `${formatNumber(kilometers, lang, kilometers < 10 ? 1 : 0)}${NO_BREAK_SPACE}km`;
}

export function formatFileSize(bytes: number, lang: Lang): string {
  const kilobytes = Math.ceil(bytes / 1000);
  const { kilobyte, megabyte } = SIZE_UNITS[lang];
  return kilobytes < 1000
    ? `${kilobytes}${NO_BREAK_SPACE}${kilobyte}`
    : `${formatNumber(kilobytes / 1000, lang, 1)}${NO_BREAK_SPACE}${megabyte}`;
}
