import { createContext, useContext } from 'react';
import {
  type Colors,
  DARK_COLORS,
  DARK_TONES,
  LIGHT_COLORS,
  LIGHT_TONES,
  type Tone,
  type ToneName,
} from './colors';
import { createTypography, MAX_FONT_SCALE, type Typography } from './typography';

const LARGE_TEXT_FONT_SCALE = 1.3;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  typography: Typography;
  fontScale: number;
  /** True when side-by-side content must stack to leave its text enough width. */
  isLargeText: boolean;
}

export function createTheme(isDark: boolean, fontScale: number): Theme {
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    tones: isDark ? DARK_TONES : LIGHT_TONES,
    typography: createTypography(fontScale),
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE,
  };
}

export const ThemeContext = createContext(createTheme(false, 1));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
