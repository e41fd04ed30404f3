import { millisecondsInMinute } from 'date-fns/constants';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useTimeZone } from './hooks/useMunicipality';
import { RuntimeProvider } from './hooks/useRuntime';
import { useAppSelector } from './hooks/useStore';
import { useLanguage } from './hooks/useSystem';
import { LocaleProvider } from './i18n/LocaleProvider';
import { AppNavigation } from './navigation/AppNavigation';
import { usePlatform } from './platform/PlatformContext';
import { ErrorBoundary } from './screens/recovery/ErrorBoundary';
import type { Runtime } from './services/runtime';
import { selectNow } from './store/selectors';
import { useTheme } from './theme';
import { ThemeProvider } from './theme/ThemeProvider';

function PreferencesProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(state => state.settings.appearance);
  const lang = useLanguage();
  const timeZone = useTimeZone();
  // Times are shown to the minute, so formatted text needs no more than one render a minute.
  const minuteIndex = useAppSelector(state => Math.floor(selectNow(state) / millisecondsInMinute));
  return (
    <ThemeProvider appearance={appearance}>
      <LocaleProvider lang={lang} timeZone={timeZone} now={minuteIndex * millisecondsInMinute}>
        {children}
      </LocaleProvider>
    </ThemeProvider>
  );
}

function AppContent(): ReactElement {
  const { hideSplashScreen } = usePlatform();
  const { isDark } = useTheme();

  useEffect(() => {
    hideSplashScreen();
  }, [hideSplashScreen]);

  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <AppNavigation />
      </ErrorBoundary>
    </>
  );
}

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  return (
    <RuntimeProvider runtime={runtime}>
      <PreferencesProvider>
        <AppContent />
      </PreferencesProvider>
    </RuntimeProvider>
  );
}
