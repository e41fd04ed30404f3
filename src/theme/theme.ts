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
/** Window widths divided by the font scale. */
const MIN_ROW_LAYOUT_WIDTH = 310;
const MIN_REGULAR_WIDTH = 350;

const MIN_REGULAR_HEIGHT = 650;

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<ToneName, Tone>;
  typography: Typography;
  fontScale: number;
  /** True when side-by-side content must stack to leave its text enough width. */
  isLargeText: boolean;
  /** True when a row has no room for an icon, a title and a value together. */
  isNarrow: boolean;
  /** True when decoration must leave the window's height to the content. */
  isShort: boolean;
}

export function createTheme(
  isDark: boolean,
  fontScale: number,
  width: number,
  height: number,
): Theme {
  const scaledWidth = width / fontScale;
  return {
    isDark,
    colors: isDark ? DARK_COLORS : LIGHT_COLORS,
    tones: isDark ? DARK_TONES : LIGHT_TONES,
    typography: createTypography(fontScale, width),
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_TEXT_FONT_SCALE || scaledWidth < MIN_ROW_LAYOUT_WIDTH,
    isNarrow: scaledWidth < MIN_REGULAR_WIDTH,
    isShort: height < MIN_REGULAR_HEIGHT,
  };
}

export const ThemeContext = createContext(
  createTheme(false, 1, MIN_REGULAR_WIDTH, MIN_REGULAR_HEIGHT),
);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
