import type { EventCategory } from '../api/schema';
import type { MapColors } from '../platform/map';
import { DARK_COLORS, LIGHT_COLORS, LIGHT_TONES, type Tone } from './colors';

export const LIGHT_MAP_COLORS: MapColors = {
  primary: LIGHT_COLORS.primary,
  boundaryFill: 'rgba(37, 99, 235, 0.12)',
  zoneStroke: '#DC2626',
  zoneFill: 'rgba(220, 38, 38, 0.16)',
};

export const DARK_MAP_COLORS: MapColors = {
  primary: DARK_COLORS.primary,
  boundaryFill: 'rgba(96, 165, 250, 0.14)',
  zoneStroke: '#F87171',
  zoneFill: 'rgba(248, 113, 113, 0.22)',
};

export type MarkerVariant =
  EventCategory | 'exercise' | 'shelter' | 'exerciseShelter' | 'report' | 'exerciseReport';

function createSolidTone(background: string): Tone {
  return { background, foreground: LIGHT_COLORS.onSolid };
}

/** The same in both schemes: the white ring separates a marker from any map. */
export const MARKER_TONES: Record<MarkerVariant, Tone> = {
  weather: createSolidTone(LIGHT_TONES.weather.foreground),
  technological: createSolidTone(LIGHT_TONES.technological.foreground),
  natural: createSolidTone(LIGHT_TONES.natural.foreground),
  health: createSolidTone(LIGHT_TONES.health.foreground),
  exercise: LIGHT_TONES.exercise,
  shelter: LIGHT_TONES.confirm,
  exerciseShelter: LIGHT_TONES.exercise,
  report: { background: LIGHT_COLORS.surface, foreground: LIGHT_TONES.neutral.foreground },
  exerciseReport: LIGHT_TONES.exercise,
};

export const MAP_SYMBOL_OUTLINE_COLOR = LIGHT_COLORS.onSolid;

export const markerShadow = '0 1px 4px rgba(15, 23, 42, 0.4)';

export const mapSize = {
  marker: 40,
  reportMarker: 34,
  markerRing: 3,
  pin: 48,
  position: 32,
  boundaryStroke: 2.5,
  zoneStroke: 1.5,
  staticMapHeight: 150,
  statusCardHeight: 94,
} as const;

/** The list sheet's height, as a share of the map's. */
export const sheetHeightRatio = { collapsed: 0.26, expanded: 0.66 } as const;

/** Shares of the window's height. They leave the camera an area to fit under a very tall header. */
export const maxPaddingRatio = { top: 0.3, bottom: 0.4 } as const;
