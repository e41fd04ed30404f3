export type { Colors, Tone, ToneName } from './colors';
export { createStyles } from './createStyles';
export * from './icons';
export { type Theme, useTheme } from './theme';
export * from './tokens';
export * from './tones';
export { FONT_FAMILIES, type TextVariant } from './typography';
