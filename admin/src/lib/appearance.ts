export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const STORAGE_KEY = 'vigie.appearance';

export function getAppearance(): Appearance {
  return APPEARANCES.find(value => value === localStorage.getItem(STORAGE_KEY)) ?? 'system';
}

export function applyAppearance(appearance: Appearance): void {
  localStorage.setItem(STORAGE_KEY, appearance);
  document.documentElement.dataset.appearance = appearance;
}
