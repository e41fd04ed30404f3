export const TONE_CLASSES = {
  neutral: 'bg-neutral-soft text-neutral',
  info: 'bg-info-soft text-info',
  success: 'bg-success-soft text-success',
  caution: 'bg-caution-soft text-caution',
  warning: 'bg-warning-soft text-warning',
  danger: 'bg-danger-soft text-danger',
  natural: 'bg-natural-soft text-natural',
  technological: 'bg-technological-soft text-technological',
  health: 'bg-health-soft text-health',
  exercise: 'bg-exercise text-white',
  green: 'bg-success-soft text-success',
  yellow: 'bg-level-yellow text-ink',
  orange: 'bg-level-orange text-ink',
  red: 'bg-level-red text-white',
};

export type Tone = keyof typeof TONE_CLASSES;
