export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const borderWidth = { thin: 1, thick: 2 } as const;

export const iconSize = { xs: 14, sm: 20, md: 24, lg: 32, xl: 48 } as const;

export const size = {
  touchTarget: 48,
  control: 52,
  header: 56,
  multilineInput: 108,
  tile: 44,
  tileLarge: 64,
  thumbnail: 56,
  stepNumber: 28,
  emptyStateIcon: 96,
  illustration: 276,
  heroCard: 150,
  pinMap: 280,
  shortPinMap: 176,
  reviewMap: 200,
  indicatorWidth: 40,
  indicatorHeight: 4,
  toggleWidth: 50,
  toggleThumb: 26,
} as const;

export const logoSize = { sm: 38, md: 64, lg: 104 } as const;

export const aspectRatio = { photo: 3 / 2, reportPhoto: 16 / 9 } as const;

export const opacity = { pressed: 0.6, disabled: 0.4 } as const;

export const durationMs = { short: 150, medium: 250, pulse: 900 } as const;

export const shadow = {
  card: '0 1px 3px rgba(15, 23, 42, 0.06)',
  floating: '0 4px 12px rgba(15, 23, 42, 0.18)',
} as const;
