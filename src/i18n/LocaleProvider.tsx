import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { TimeContext } from './formatTime';
import { createFormatters } from './formatters';
import { I18N_INSTANCES } from './i18n';
import { FormattersContext } from './useFormatters';

interface LocaleProviderProps extends TimeContext {
  children: ReactNode;
}

export function LocaleProvider({
  lang,
  timeZone,
  now,
  children,
}: LocaleProviderProps): ReactElement {
  const formatters = useMemo(
    () => createFormatters({ lang, timeZone, now }),
    [lang, timeZone, now],
  );
  return (
    <I18nextProvider i18n={I18N_INSTANCES[lang]}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
