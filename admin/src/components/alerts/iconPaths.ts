import * as mdi from '@mdi/js';

/** The icons offered for an article, by the Material Design Icons name that the API stores. */
export const ARTICLE_ICON_PATHS = {
  'home-flood': mdi.mdiHomeFlood,
  'waves-arrow-up': mdi.mdiWavesArrowUp,
  'pine-tree-fire': mdi.mdiPineTreeFire,
  pulse: mdi.mdiPulse,
  landslide: mdi.mdiLandslide,
  'weather-lightning-rainy': mdi.mdiWeatherLightningRainy,
  'weather-windy': mdi.mdiWeatherWindy,
  snowflake: mdi.mdiSnowflake,
  factory: mdi.mdiFactory,
  'tanker-truck': mdi.mdiTankerTruck,
  'hydro-power': mdi.mdiHydroPower,
  radioactive: mdi.mdiRadioactive,
  pickaxe: mdi.mdiPickaxe,
  'sun-thermometer': mdi.mdiSunThermometer,
  virus: mdi.mdiVirus,
  'water-off': mdi.mdiWaterOff,
  'transmission-tower-off': mdi.mdiTransmissionTowerOff,
  alert: mdi.mdiAlert,
};

/** Listing the names keeps the library's other 7,000 icons out of the bundle. */
export const ICON_PATHS = {
  ...ARTICLE_ICON_PATHS,
  'alarm-light': mdi.mdiAlarmLight,
  'alert-circle': mdi.mdiAlertCircle,
  'alert-octagon': mdi.mdiAlertOctagon,
  'check-circle': mdi.mdiCheckCircle,
  'heart-pulse': mdi.mdiHeartPulse,
  'image-filter-hdr': mdi.mdiImageFilterHdr,
  school: mdi.mdiSchool,
  'snowflake-thermometer': mdi.mdiSnowflakeThermometer,
  'weather-cloudy-alert': mdi.mdiWeatherCloudyAlert,
  'weather-pouring': mdi.mdiWeatherPouring,
  'weather-snowy-heavy': mdi.mdiWeatherSnowyHeavy,
};

/** An imported article may name any icon of the library, hence the fallback. */
export function getArticleIconPath(name: string): string {
  const paths: Record<string, string> = ICON_PATHS;
  return paths[name] ?? ICON_PATHS.alert;
}
