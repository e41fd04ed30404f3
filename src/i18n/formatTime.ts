import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Lang } from '../api/schema';
import { capitalizeText, LOCALES, NO_BREAK_SPACE } from './formatText';

/** An RFC 3339 string or epoch milliseconds. */
export type Timestamp = string | number;

export interface TimeContext {
  lang: Lang;
  /** The territory's IANA time zone. */
  timeZone: string;
  /** Epoch milliseconds. */
  now: number;
}

const WORDS = {
  fr: {
    adjacentDays: ['hier', 'aujourd’hui', 'demain'],
    justNow: 'à l’instant',
    midnight: 'minuit',
    dayUnit: 'j',
    formatElapsed: (duration: string): string => `il y a ${duration}`,
    zoneNote: 'heure locale en France',
  },
  en: {
    adjacentDays: ['yesterday', 'today', 'tomorrow'],
    justNow: 'just now',
    midnight: 'midnight',
    dayUnit: 'd',
    formatElapsed: (duration: string): string => `${duration} ago`,
    zoneNote: 'local time in France',
  },
};

/** On Hermes each constructor call crosses into the platform's ICU, which is slow in a list. */
const formatCache = new Map<string, Intl.DateTimeFormat>();

function formatWithIntl(
  time: Timestamp,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = JSON.stringify([locale, options]);
  const format = formatCache.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatCache.set(key, format);
  return format.format(new Date(time));
}

/**
 * A date whose UTC fields are the wall-clock time in `timeZone`, to the minute. It parses `format`
 * because `formatToParts` differs between Hermes's platforms.
 */
function getWallClock(time: Timestamp, timeZone: string): Date {
  const text = formatWithIntl(time, 'en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  // With `hour12: false`, some engines print midnight as 24.
  return new Date(Date.UTC(year, month - 1, day, hour % 24, minute));
}

/** Calendar days from today to `time` in the territory: 1 is tomorrow. */
export function getDayOffset(time: Timestamp, { timeZone, now }: TimeContext): number {
  const getDayIndex = (value: Timestamp): number =>
    Math.floor(getWallClock(value, timeZone).getTime() / millisecondsInDay);
  return getDayIndex(time) - getDayIndex(now);
}

/** "18:00", with a note when the device's own clock shows another time at that instant. */
export function formatClockTime(time: Timestamp, { lang, timeZone }: TimeContext): string {
  const wallClock = getWallClock(time, timeZone);
  const instant = new Date(time);
  const zoneOffsetMinutes = Math.floor(
    (instant.getTime() - wallClock.getTime()) / millisecondsInMinute,
  );
  const isDeviceInZone = instant.getTimezoneOffset() === zoneOffsetMinutes;
  const text = [wallClock.getUTCHours(), wallClock.getUTCMinutes()]
    .map(field => String(field).padStart(2, '0'))
    .join(':');
  return isDeviceInZone ? text : `${text} (${WORDS[lang].zoneNote})`;
}

function formatCalendarDate(time: Timestamp, context: TimeContext, hasYear: boolean): string {
  const text = formatWithIntl(time, LOCALES[context.lang], {
    timeZone: context.timeZone,
    day: 'numeric',
    month: 'long',
    ...(hasYear && { year: 'numeric' }),
  });
  return context.lang === 'fr' ? text.replace(/^1\b/, '1er') : text;
}

/** "12 December 2026". */
export function formatDate(time: Timestamp, context: TimeContext): string {
  return formatCalendarDate(time, context, true);
}

/** "today", "tomorrow", "yesterday" or "3 January", with the year when it is not the current one. */
export function formatDay(time: Timestamp, context: TimeContext): string {
  const getYear = (value: Timestamp): number =>
    getWallClock(value, context.timeZone).getUTCFullYear();
  return (
    WORDS[context.lang].adjacentDays[getDayOffset(time, context) + 1] ??
    formatCalendarDate(time, context, getYear(time) !== getYear(context.now))
  );
}

/** For use inside a sentence: "22:00" today, otherwise "tomorrow 06:00". */
export function formatTime(time: Timestamp, context: TimeContext): string {
  const clockTime = formatClockTime(time, context);
  return getDayOffset(time, context) === 0 ? clockTime : `${formatDay(time, context)} ${clockTime}`;
}

/** "Today 14:50". */
export function formatDayAndTime(time: Timestamp, context: TimeContext): string {
  return `${capitalizeText(formatDay(time, context))} ${formatClockTime(time, context)}`;
}

/** French changes the preposition before a time, an adjacent day and a date. */
const PREPOSITIONS = {
  fr: {
    at: { time: 'à', adjacentDay: '', date: 'le' },
    since: { time: 'depuis', adjacentDay: 'depuis', date: 'depuis le' },
    from: { time: 'à partir de', adjacentDay: 'à partir de', date: 'à partir du' },
    until: { time: 'jusqu’à', adjacentDay: 'jusqu’à', date: 'jusqu’au' },
  },
  en: {
    at: { time: 'at', adjacentDay: '', date: 'on' },
    since: { time: 'since', adjacentDay: 'since', date: 'since' },
    from: { time: 'from', adjacentDay: 'from', date: 'from' },
    until: { time: 'until', adjacentDay: 'until', date: 'until' },
  },
};

export type TimePreposition = keyof typeof PREPOSITIONS.fr;

const MIDNIGHT_CLOCK_TIME = '00:00';

/** "until 22:00", "until midnight", "until tomorrow 06:00", "jusqu’au 3 janvier 06:00". */
export function formatTimePhrase(
  preposition: TimePreposition,
  time: Timestamp,
  context: TimeContext,
): string {
  const clockTime = formatClockTime(time, context);
  // Bulletins end at midnight, and "until tomorrow 00:00" would be read as tomorrow night.
  const isEndOfDay = preposition === 'until' && clockTime.startsWith(MIDNIGHT_CLOCK_TIME);
  const day = isEndOfDay ? new Date(time).getTime() - millisecondsInMinute : time;
  const dayDistance = Math.abs(getDayOffset(day, context));
  const forms = PREPOSITIONS[context.lang][preposition];
  const parts = [
    [forms.time, forms.adjacentDay][dayDistance] ?? forms.date,
    dayDistance > 0 && formatDay(day, context),
    isEndOfDay ? clockTime.replace(MIDNIGHT_CLOCK_TIME, WORDS[context.lang].midnight) : clockTime,
  ];
  return parts.filter(Boolean).join(' ');
}

/** "just now", "4 min ago", "2 h ago". Hermes has no `Intl.RelativeTimeFormat`. */
export function formatRelativeTime(time: Timestamp, { lang, now }: TimeContext): string {
  const { justNow, dayUnit, formatElapsed } = WORDS[lang];
  const elapsedMs = now - new Date(time).getTime();
  const unit = [
    { symbol: dayUnit, durationMs: millisecondsInDay },
    { symbol: 'h', durationMs: millisecondsInHour },
    { symbol: 'min', durationMs: millisecondsInMinute },
  ].find(({ durationMs }) => elapsedMs >= durationMs);
  return unit
    ? formatElapsed(`${Math.floor(elapsedMs / unit.durationMs)}${NO_BREAK_SPACE}${unit.symbol}`)
    : justNow;
}
