import { tz } from '@date-fns/tz';
import { addDays, format, parseISO } from 'date-fns';

/** Without a maximum, a date input accepts six-digit years, which RFC 3339 cannot express. */
export const MAX_DAY = '9998-12-31';

/** Values of two `date` inputs; an empty string leaves that side open. */
export interface DayRange {
  firstDay: string;
  lastDay: string;
}

function formatUtc(date: Date): string {
  return new Date(date.getTime()).toISOString();
}

/** Formats an instant as the value of a `datetime-local` input in `timeZone`. */
export function formatDateTimeInput(instant: string | number, timeZone: string): string {
  return format(instant, "yyyy-MM-dd'T'HH:mm", { in: tz(timeZone) });
}

/** Reads a `date` or `datetime-local` value as wall-clock time in `timeZone`. */
export function parseDateTimeInput(value: string, timeZone: string): string {
  return formatUtc(parseISO(value, { in: tz(timeZone) }));
}

/** Converts inclusive days in `timeZone` to the API's half-open interval. */
export function parseDayRange(
  { firstDay, lastDay }: DayRange,
  timeZone: string,
): { from?: string; to?: string } {
  return {
    from: firstDay ? parseDateTimeInput(firstDay, timeZone) : undefined,
    to: lastDay ? formatUtc(addDays(parseISO(lastDay, { in: tz(timeZone) }), 1)) : undefined,
  };
}
