import type { Lang, LocalizedText } from '../api/schema';
import { formatDistance, formatFileSize, formatNumber } from './formatNumber';
import { formatPlace, isTranslationMissing, localizeText } from './formatText';
import {
  formatClockTime,
  formatDate,
  formatDay,
  formatDayAndTime,
  formatRelativeTime,
  formatTime,
  formatTimePhrase,
  getDayOffset,
  type TimeContext,
  type TimePreposition,
  type Timestamp,
} from './formatTime';

/** The formatting functions, bound to one language, time zone and current time. */
export interface Formatters {
  lang: Lang;
  localize: (text: LocalizedText) => string;
  isTranslationMissing: (text: LocalizedText) => boolean;
  formatPlace: (name: LocalizedText) => string;
  getDayOffset: (time: Timestamp) => number;
  formatClockTime: (time: Timestamp) => string;
  formatDate: (time: Timestamp) => string;
  formatDay: (time: Timestamp) => string;
  formatTime: (time: Timestamp) => string;
  formatDayAndTime: (time: Timestamp) => string;
  formatTimePhrase: (preposition: TimePreposition, time: Timestamp) => string;
  formatRelativeTime: (time: Timestamp) => string;
  formatNumber: (value: number) => string;
  formatDistance: (meters: number) => string;
  formatFileSize: (bytes: number) => string;
}

export function createFormatters(context: TimeContext): Formatters {
  const { lang } = context;
  return {
    lang,
    localize: text => localizeText(text, lang),
    isTranslationMissing: text => isTranslationMissing(text, lang),
    formatPlace: name => formatPlace(localizeText(name, lang), lang),
    getDayOffset: time => getDayOffset(time, context),
    formatClockTime: time => formatClockTime(time, context),
    formatDate: time => formatDate(time, context),
    formatDay: time => formatDay(time, context),
    formatTime: time => formatTime(time, context),
    formatDayAndTime: time => formatDayAndTime(time, context),
    formatTimePhrase: (preposition, time) => formatTimePhrase(preposition, time, context),
    formatRelativeTime: time => formatRelativeTime(time, context),
    formatNumber: value => formatNumber(value, lang),
    formatDistance: meters => formatDistance(meters, lang),
    formatFileSize: bytes => formatFileSize(bytes, lang),
  };
}
