import { mdiBinoculars, mdiShieldOutline } from '@mdi/js';
import type { TFunction } from 'i18next';
import type {
  CrisisLevel,
  EventCategory,
  Hazard,
  ShelterStatus,
  Snapshot,
  ThemeKey,
  WarningLevel,
} from '../../../../src/api/schema';
import {
  CATEGORY_ICONS,
  CRISIS_ICON,
  EXERCISE_ICON,
  HAZARD_ICONS,
  LEVEL_ICONS,
  THEME_ICONS,
} from '../../../../src/theme/icons';
import type { Tone } from '../ui/tones';
import { getArticleIconPath, ICON_PATHS } from './iconPaths';

export interface TileSymbol {
  /** An SVG path. */
  icon: string;
  tone: Tone;
}

export type CrisisState = CrisisLevel | 'exercise';

export const CRISIS_SYMBOLS: Record<CrisisState, TileSymbol> = {
  none: { icon: mdiShieldOutline, tone: 'neutral' },
  watch: { icon: mdiBinoculars, tone: 'info' },
  active: { icon: ICON_PATHS[CRISIS_ICON], tone: 'red' },
  exercise: { icon: ICON_PATHS[EXERCISE_ICON], tone: 'exercise' },
};

export const SHELTER_TONES: Record<ShelterStatus, Tone> = {
  open: 'success',
  full: 'warning',
  closed: 'neutral',
};

const SEVERITY_TONES: Tone[] = ['info', 'caution', 'warning', 'danger'];

export function getSeverityTone(severity: number): Tone {
  return SEVERITY_TONES[severity - 1] ?? 'danger';
}

export function getCrisisState({
  crisisLevel,
  isExercise,
}: Pick<Snapshot, 'crisisLevel' | 'isExercise'>): CrisisState {
  return isExercise ? 'exercise' : crisisLevel;
}

export function getCrisisStateLabel(t: TFunction, state: CrisisState): string {
  return t(state === 'exercise' ? 'crisis.exerciseRunning' : `vocabulary.crisisLevel.${state}`);
}

export function getCategorySymbol(category: EventCategory): TileSymbol {
  return {
    icon: ICON_PATHS[CATEGORY_ICONS[category]],
    tone: category === 'weather' ? 'info' : category,
  };
}

export function getThemeSymbol(themeId: ThemeKey): TileSymbol {
  return {
    icon: ICON_PATHS[THEME_ICONS[themeId]],
    tone: themeId === 'other' ? 'neutral' : themeId,
  };
}

export function getArticleSymbol({
  themeId,
  icon,
}: {
  themeId: ThemeKey;
  icon: string;
}): TileSymbol {
  return { ...getThemeSymbol(themeId), icon: getArticleIconPath(icon) };
}

export function getLevelSymbol(level: WarningLevel): TileSymbol {
  return { icon: ICON_PATHS[LEVEL_ICONS[level]], tone: level };
}

export function getHazardIcon(hazard: Hazard): string {
  return ICON_PATHS[HAZARD_ICONS[hazard]];
}
