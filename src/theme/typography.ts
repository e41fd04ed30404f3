/** PostScript names, which equal the file names: Android resolves a font by its file. */
export const FONT_FAMILIES = {
  title: 'Poppins-SemiBold',
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semiBold: 'Inter-SemiBold',
} as const;

export const MAX_FONT_SCALE = 2;
/** The window width from which a card holds a 17-letter word of `label` at `MAX_FONT_SCALE`. */
const MIN_FULL_SCALE_WIDTH = 360;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export type TextVariant =
  | 'readout'
  | 'display'
  | 'title'
  | 'heading'
  | 'barTitle'
  | 'label'
  | 'bodyLarge'
  | 'body'
  | 'secondary'
  | 'secondaryStrong'
  | 'caption'
  | 'captionStrong'
  | 'overline'
  | 'tab';

export type Typography = Record<TextVariant, TextVariantStyle>;

/**
 * Applies the system's `fontScale`. Large styles have a lower maximum, as in both platforms' own
 * type scales, so that a long French word still fits a 320-point screen.
 */
export function createTypography(fontScale: number, windowWidth: number): Typography {
  function scaleStyle(
    fontFamily: string,
    fontSize: number,
    lineHeight: number,
    maxScale = MAX_FONT_SCALE,
  ): TextVariantStyle {
    const scale = Math.min(fontScale, maxScale);
    return { fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  }

  const { title, regular, semiBold } = FONT_FAMILIES;
  const maxScales =
    windowWidth < MIN_FULL_SCALE_WIDTH
      ? { heading: 1.65, label: 1.75, body: 1.85 }
      : { heading: 1.8, label: MAX_FONT_SCALE, body: MAX_FONT_SCALE };
  return {
    readout: scaleStyle(semiBold, 44, 56, 1),
    display: { ...scaleStyle(title, 28, 36, 1.3), letterSpacing: -0.4 },
    title: { ...scaleStyle(title, 24, 32, 1.45), letterSpacing: -0.3 },
    heading: { ...scaleStyle(title, 18, 26, maxScales.heading), letterSpacing: -0.2 },
    barTitle: { ...scaleStyle(title, 18, 26, 1.4), letterSpacing: -0.2 },
    label: scaleStyle(semiBold, 16, 22, maxScales.label),
    bodyLarge: scaleStyle(regular, 16, 24, maxScales.label),
    body: scaleStyle(regular, 15, 22, maxScales.body),
    secondary: scaleStyle(regular, 14, 20),
    secondaryStrong: scaleStyle(semiBold, 14, 20),
    caption: scaleStyle(regular, 12, 16),
    captionStrong: scaleStyle(semiBold, 12, 16),
    overline: { ...scaleStyle(semiBold, 12, 16), letterSpacing: 0.4, textTransform: 'uppercase' },
    tab: scaleStyle(semiBold, 12, 16, 1.3),
  };
}
