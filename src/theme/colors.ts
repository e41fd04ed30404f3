export interface Tone {
  background: string;
  foreground: string;
}

const WHITE = '#FFFFFF';
const SLATE_900 = '#0F172A';

/** Solid fills that carry the same meaning, and so the same colour, in both schemes. */
const SOLID_TONES = {
  yellow: { background: '#FDE047', foreground: SLATE_900 },
  orange: { background: '#FB923C', foreground: SLATE_900 },
  red: { background: '#B91C1C', foreground: WHITE },
  confirm: { background: '#047857', foreground: WHITE },
  navy: { background: '#1E3A8A', foreground: WHITE },
  exercise: { background: '#155E75', foreground: WHITE },
};

export const LIGHT_TONES = {
  ...SOLID_TONES,
  primary: { background: '#2563EB', foreground: WHITE },
  green: { background: '#ECFDF5', foreground: '#065F46' },
  neutral: { background: '#E2E8F0', foreground: '#334155' },
  info: { background: '#DBEAFE', foreground: '#1D4ED8' },
  success: { background: '#D1FAE5', foreground: '#047857' },
  caution: { background: '#FEF9C3', foreground: '#854D0E' },
  warning: { background: '#FFEDD5', foreground: '#9A3412' },
  danger: { background: '#FEE2E2', foreground: '#991B1B' },
  natural: { background: '#CCFBF1', foreground: '#0F766E' },
  technological: { background: '#EDE9FE', foreground: '#6D28D9' },
  health: { background: '#FCE7F3', foreground: '#BE185D' },
  other: { background: '#E2E8F0', foreground: '#334155' },
  weather: { background: '#DBEAFE', foreground: '#1D4ED8' },
};

/** Every `WarningLevel`, `ThemeKey` and `EventCategory` is a tone name. */
export type ToneName = keyof typeof LIGHT_TONES;

export const DARK_TONES: Record<ToneName, Tone> = {
  ...SOLID_TONES,
  primary: { background: '#60A5FA', foreground: SLATE_900 },
  green: { background: '#064E3B', foreground: '#D1FAE5' },
  neutral: { background: '#334155', foreground: '#E2E8F0' },
  info: { background: '#1E3A8A', foreground: '#DBEAFE' },
  success: { background: '#065F46', foreground: '#D1FAE5' },
  caution: { background: '#544109', foreground: '#FEF08A' },
  warning: { background: '#6C3009', foreground: '#FED7AA' },
  danger: { background: '#7F1D1D', foreground: '#FEE2E2' },
  natural: { background: '#0F766E', foreground: '#CCFBF1' },
  technological: { background: '#6D28D9', foreground: '#EDE9FE' },
  health: { background: '#BE185D', foreground: '#FCE7F3' },
  other: { background: '#334155', foreground: '#E2E8F0' },
  weather: { background: '#1D4ED8', foreground: '#DBEAFE' },
};

export const LIGHT_COLORS = {
  background: '#F8FAFC',
  surface: WHITE,
  surfaceMuted: '#F1F5F9',
  surfaceSelected: '#EFF6FF',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  /** Outlines of inputs, unchecked controls and chevrons. */
  control: '#8190A6',
  track: '#E2E8F0',
  trackSelected: WHITE,
  text: SLATE_900,
  textSecondary: '#475569',
  textPlaceholder: '#5B6B82',
  primary: '#2563EB',
  danger: '#B91C1C',
  success: '#047857',
  /** Content on a solid fill that does not change with the scheme. */
  onSolid: WHITE,
  overlayDark: 'rgba(0, 0, 0, 0.28)',
  overlayLight: 'rgba(255, 255, 255, 0.5)',
  illustrationRing: 'rgba(96, 165, 250, 0.14)',
  scrim: 'rgba(15, 23, 42, 0.6)',
  transparent: 'transparent',
};

export type Colors = typeof LIGHT_COLORS;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: SLATE_900,
  surface: '#1E293B',
  surfaceMuted: '#273449',
  surfaceSelected: '#172554',
  border: '#334155',
  borderStrong: '#475569',
  track: '#273449',
  trackSelected: '#475569',
  text: '#F8FAFC',
  textSecondary: '#CBD5E1',
  textPlaceholder: '#94A3B8',
  primary: '#60A5FA',
  danger: '#FCA5A5',
  success: '#34D399',
  scrim: 'rgba(2, 6, 23, 0.75)',
};

export const LOGO_COLORS = { tile: '#2563EB', pin: WHITE, dot: '#F97316', waves: '#BFDBFE' };
