import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const { fontScale, width, height } = useWindowDimensions();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, fontScale, width, height),
    [isDark, fontScale, width, height],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
