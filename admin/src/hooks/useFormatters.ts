import { useTranslation } from 'react-i18next';
import type { Event, Warning } from '../../../src/api/schema';
import { createFormatters, type Formatters } from '../../../src/i18n/formatters';
import { capitalizeText } from '../../../src/i18n/formatText';
import { getWarningPhase } from '../../../src/services/rules/warnings';
import { getLanguage } from '../i18n';
import { useServerTime } from './useServerTime';
import { useSettings } from './useSettings';

type WarningPeriod = Pick<Warning, 'kind' | 'hazard' | 'level' | 'validFrom' | 'validTo'>;

interface AdminFormatters extends Formatters {
  formatList: (items: string[]) => string;
  /** The title, prefixed for an exercise. */
  formatEventTitle: (event: Event) => string;
  formatValidity: (warning: WarningPeriod) => string;
}

/** Formatters for the current language, the territory's time zone and the server's clock. */
export function useFormatters(): AdminFormatters {
  const { t } = useTranslation();
  const { timeZone } = useSettings();
  const now = useServerTime();
  const formatters = createFormatters({ lang: getLanguage(), timeZone, now });
  const { lang, localize, formatTimePhrase } = formatters;

  function formatValidity(warning: WarningPeriod): string {
    const start = formatTimePhrase('from', warning.validFrom);
    const end = formatTimePhrase('until', warning.validTo);
    return getWarningPhase(warning, now) === 'upcoming'
      ? t('warnings.upcoming', { start, end })
      : capitalizeText(end);
  }

  return {
    ...formatters,
    formatValidity,
    formatList: items => new Intl.ListFormat(lang).format(items),
    formatEventTitle: ({ title, isExercise }) =>
      isExercise ? t('common.exerciseText', { text: localize(title) }) : localize(title),
  };
}
