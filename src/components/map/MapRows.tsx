import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Event, PublicReport, Shelter, Warning } from '../../api/schema';
import { usePosition } from '../../hooks/useSystem';
import { capitalizeText, joinLabels } from '../../i18n/formatText';
import { getLevelLabel, getSeverityLabel } from '../../i18n/labels';
import { useFormatters } from '../../i18n/useFormatters';
import { type Coordinates, getDistanceMeters } from '../../services/rules/geometry';
import { getSeverityTone, HAZARD_ICONS } from '../../theme';
import { Badge, BadgeRow, ExerciseBadge, FrenchLabel, ListRow } from '../common';
import { getEventLabel, getReportLabel, getShelterLabel, type MapItem } from './mapItems';
import { getMarkerVariant, MARKER_ICONS } from './markers';

interface RowProps<Value> {
  value: Value;
  onPress?: () => void;
}

/** "900 m away · `detail`", or `detail` alone without a position. */
function useSubtitle(target: Coordinates, detail: string): string {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const position = usePosition();
  if (!position) {
    return capitalizeText(detail);
  }
  const distance = formatDistance(getDistanceMeters(position, target));
  return `${t('map.distance', { distance })} · ${detail}`;
}

function EventRow({ value: event, onPress }: RowProps<Event>): ReactElement {
  const { t } = useTranslation();
  const { lang, localize, isTranslationMissing, formatRelativeTime } = useFormatters();
  const subtitle = useSubtitle(event, formatRelativeTime(event.closedAt ?? event.updatedAt));
  const isOpen = event.status === 'open';
  const isInFrench = isTranslationMissing(event.title);
  return (
    <ListRow
      icon={MARKER_ICONS[getMarkerVariant(event)]}
      iconTone={event.isExercise ? 'exercise' : event.category}
      title={localize(event.title)}
      subtitle={subtitle}
      badge={
        isOpen
          ? {
              label: getSeverityLabel(t, event.severity),
              tone: getSeverityTone(event.severity),
              icon: 'alert',
            }
          : { label: t('alerts.event.status.closed') }
      }
      trailing={null}
      aria-label={joinLabels(getEventLabel(t, lang, event), subtitle)}
      onPress={onPress}
    >
      {(event.isExercise || isInFrench) && (
        <BadgeRow>
          {event.isExercise && <ExerciseBadge />}
          {isInFrench && <FrenchLabel />}
        </BadgeRow>
      )}
    </ListRow>
  );
}

export function ShelterRow({ value: shelter, onPress }: RowProps<Shelter>): ReactElement {
  const { t } = useTranslation();
  const subtitle = useSubtitle(shelter, shelter.address);
  const accessLabel = shelter.isWheelchairAccessible && t('map.shelter.wheelchairAccessible');
  return (
    <ListRow
      icon={MARKER_ICONS.shelter}
      iconTone={shelter.isExercise ? 'exercise' : 'success'}
      title={shelter.name}
      subtitle={subtitle}
      trailing={null}
      aria-label={onPress && joinLabels(getShelterLabel(t, shelter), subtitle, accessLabel)}
      onPress={onPress}
    >
      {(shelter.isExercise || accessLabel) && (
        <BadgeRow>
          {shelter.isExercise && <ExerciseBadge />}
          {accessLabel && <Badge icon="wheelchair-accessibility" label={accessLabel} />}
        </BadgeRow>
      )}
    </ListRow>
  );
}

function ReportRow({ value: report, onPress }: RowProps<PublicReport>): ReactElement {
  const { t } = useTranslation();
  const subtitle = useSubtitle(report, useFormatters().formatRelativeTime(report.createdAt));
  return (
    <ListRow
      icon={MARKER_ICONS.report}
      iconTone={report.isExercise ? 'exercise' : 'neutral'}
      title={getReportLabel(t, report)}
      subtitle={subtitle}
      onPress={onPress}
    />
  );
}

function WarningRow({ value: warning, onPress }: RowProps<Warning>): ReactElement {
  const { t } = useTranslation();
  const validity = useFormatters().formatTimePhrase('until', warning.validTo);
  return (
    <ListRow
      icon={HAZARD_ICONS[warning.hazard]}
      iconTone={warning.level}
      title={t(`vocabulary.hazard.${warning.hazard}`)}
      subtitle={`${getLevelLabel(t, warning.kind, warning.level)} · ${validity}`}
      onPress={onPress}
    />
  );
}

export function MapItemRow({ value: item, onPress }: RowProps<MapItem>): ReactElement {
  switch (item.type) {
    case 'event':
      return <EventRow value={item.value} onPress={onPress} />;
    case 'shelter':
      return <ShelterRow value={item.value} onPress={onPress} />;
    case 'report':
      return <ReportRow value={item.value} onPress={onPress} />;
    case 'warning':
      return <WarningRow value={item.value} onPress={onPress} />;
  }
}
