import type {
  EventCategory,
  Hazard,
  Instruction,
  ThemeKey,
  WarningKind,
  WarningLevel,
} from '../api/schema';

export const THEME_ICONS = {
  natural: 'image-filter-hdr',
  technological: 'factory',
  health: 'heart-pulse',
  other: 'transmission-tower-off',
} as const satisfies Record<ThemeKey, string>;

export const CATEGORY_ICONS = {
  weather: 'weather-pouring',
  technological: THEME_ICONS.technological,
  natural: THEME_ICONS.natural,
  health: THEME_ICONS.health,
} as const satisfies Record<EventCategory, string>;

/** For a kind whose every hazard is green. */
export const WARNING_KIND_ICONS = {
  weather: 'weather-sunny',
  forestFire: 'pine-tree',
} as const satisfies Record<WarningKind, string>;

export const HAZARD_ICONS = {
  wind: 'weather-windy',
  rainFlood: 'weather-pouring',
  thunderstorm: 'weather-lightning-rainy',
  riverFlood: 'home-flood',
  snowIce: 'weather-snowy-heavy',
  heatwave: 'sun-thermometer',
  extremeCold: 'snowflake-thermometer',
  avalanche: 'landslide',
  coastalFlood: 'waves-arrow-up',
  forestFire: 'pine-tree-fire',
  other: 'weather-cloudy-alert',
} as const satisfies Record<Hazard, string>;

export const INSTRUCTION_ICONS = {
  stayInformed: 'radio',
  avoidArea: 'map-marker-off',
  shelterIndoors: 'home-import-outline',
  moveToHighGround: 'stairs-up',
  prepareToEvacuate: 'bag-personal',
  evacuate: 'exit-run',
  avoidTapWater: 'water-off',
} as const satisfies Record<Instruction, string>;

export const LEVEL_ICONS = {
  green: 'check-circle',
  yellow: 'alert-circle',
  orange: 'alert',
  red: 'alert-octagon',
} as const satisfies Record<WarningLevel, string>;

export const CRISIS_ICON = 'alarm-light';

export const EXERCISE_ICON = 'school';
