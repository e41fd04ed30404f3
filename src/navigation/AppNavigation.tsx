import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { NotificationHost } from '../components/notifications/NotificationHost';
import { ReportDraftRestorer } from '../components/reports/ReportDraftRestorer';
import { useAppSelector } from '../hooks/useStore';
import { useTheme } from '../theme';
import { alertScreens } from './alertScreens';
import { DeepLinkHandler } from './DeepLinkHandler';
import { mainScreens } from './mainScreens';
import { onboardingScreens } from './onboardingScreens';
import { reportScreens } from './reportScreens';
import { RootStack } from './routes';
import { useStackOptions } from './screenOptions';

function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [isDark, colors],
  );
}

export function AppNavigation(): ReactElement {
  const hasCompletedOnboarding = useAppSelector(state => state.settings.hasCompletedOnboarding);
  const theme = useNavigationTheme();
  const stackOptions = useStackOptions();
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <RootStack.Navigator screenOptions={stackOptions}>
        {hasCompletedOnboarding ? (
          <>
            {mainScreens}
            {alertScreens}
            {reportScreens}
          </>
        ) : (
          onboardingScreens
        )}
      </RootStack.Navigator>
      {isReady && hasCompletedOnboarding && (
        <>
          <DeepLinkHandler />
          <ReportDraftRestorer />
          <NotificationHost />
        </>
      )}
    </NavigationContainer>
  );
}
