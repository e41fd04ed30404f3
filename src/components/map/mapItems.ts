import type { TFunction } from 'i18next';
import type { Event, Lang, PublicReport, Shelter, Warning } from '../../api/schema';
import { joinLabels, localizeText } from '../../i18n/formatText';
import { getSeverityLabel } from '../../i18n/labels';
import type { MapMarker } from '../../platform/map';
import type { Coordinates } from '../../services/rules/geometry';
import { suggestShelters } from '../../services/rules/shelters';
import type { Alerts } from '../../services/rules/situation';
import { createMarker, getMarkerVariant } from './markers';

export type MapItem =
  | { type: 'event'; value: Event }
  | { type: 'shelter'; value: Shelter }
  | { type: 'report'; value: PublicReport }
  | { type: 'warning'; value: Warning };

export interface MapSection {
  key: 'openEvents' | 'shelters' | 'warnings' | 'reports' | 'endedEvents';
  data: MapItem[];
}

/** The sections that have items. There is none unless the Map's condition holds. */
export function getMapSections(alerts: Alerts, position: Coordinates | null): MapSection[] {
  if (!alerts.isMapActive) {
    return [];
  }
  const shelters = suggestShelters(alerts.safeShelters, alerts.openEvents, position);
  const sections: MapSection[] = [
    { key: 'openEvents', data: alerts.openEvents.map(value => ({ type: 'event', value })) },
    { key: 'shelters', data: shelters.map(value => ({ type: 'shelter', value })) },
    { key: 'warnings', data: alerts.warningsInForce.map(value => ({ type: 'warning', value })) },
    { key: 'reports', data: alerts.reports.map(value => ({ type: 'report', value })) },
    { key: 'endedEvents', data: alerts.endedEvents.map(value => ({ type: 'event', value })) },
  ];
  return sections.filter(section => section.data.length > 0);
}

export function getEventLabel(t: TFunction, lang: Lang, event: Event): string {
  return joinLabels(
    event.isExercise && t('vocabulary.exercise'),
    localizeText(event.title, lang),
    t(`vocabulary.category.${event.category}`),
    event.status === 'open' ? getSeverityLabel(t, event.severity) : t('alerts.event.status.closed'),
  );
}

export function getShelterLabel(t: TFunction, shelter: Shelter): string {
  return joinLabels(
    shelter.isExercise && t('vocabulary.exercise'),
    t('map.shelter.title'),
    shelter.name,
  );
}

export function getReportLabel(t: TFunction, report: PublicReport): string {
  const label = t('map.residentReport', { theme: t(`vocabulary.reportTheme.${report.themeId}`) });
  return report.isExercise ? `${t('vocabulary.exercise')} · ${label}` : label;
}

function createItemMarkers(t: TFunction, lang: Lang, { type, value }: MapItem): MapMarker[] {
  switch (type) {
    case 'event':
      return value.status === 'open'
        ? [createMarker(getMarkerVariant(value), value, getEventLabel(t, lang, value))]
        : [];
    case 'shelter':
      return [createMarker(getMarkerVariant(value), value, getShelterLabel(t, value))];
    case 'report':
      return [createMarker(getMarkerVariant(value), value, getReportLabel(t, value))];
    case 'warning':
      return [];
  }
}

/** In reverse list order, so that the most severe event is drawn on top. */
export function getMapMarkers(
  t: TFunction,
  lang: Lang,
  sections: readonly MapSection[],
): MapMarker[] {
  return sections
    .flatMap(section => section.data)
    .flatMap(item => createItemMarkers(t, lang, item))
    .reverse();
}
