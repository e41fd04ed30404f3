import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { StaffReport } from '../../api/schema';
import { Card } from '../../components/common';
import { getEventLabel } from '../../components/map/mapItems';
import { createMarker, getMarkerVariant } from '../../components/map/markers';
import { ThemedMap } from '../../components/map/ThemedMap';
import { useBoundary } from '../../hooks/useMunicipality';
import { useAlerts } from '../../hooks/useSituation';
import { joinLabels } from '../../i18n/formatText';
import { useFormatters } from '../../i18n/useFormatters';
import { getGeometryBounds } from '../../services/rules/geometry';
import { size } from '../../theme';

/** The report's pin among the open events and accepted reports, so that a duplicate stands out. */
export function ReviewMap({ report }: { report: StaffReport }): ReactElement | null {
  const { t } = useTranslation();
  const { lang } = useFormatters();
  const { openEvents, reports } = useAlerts(report.municipalityId);
  const boundary = useBoundary(report.municipalityId);
  const bounds = useMemo(() => boundary && getGeometryBounds(boundary), [boundary]);
  const markers = [
    ...reports.map(accepted =>
      createMarker(
        getMarkerVariant(accepted),
        accepted,
        joinLabels(
          accepted.isExercise && t('vocabulary.exercise'),
          t('agent.review.acceptedMarker'),
          accepted.note,
        ),
      ),
    ),
    ...openEvents.map(event =>
      createMarker(getMarkerVariant(event), event, getEventLabel(t, lang, event)),
    ),
  ];

  return (
    bounds && (
      <Card isPadded={false}>
        <ThemedMap
          accessibilityLabel={t('reports.detail.mapLabel')}
          bounds={bounds}
          boundary={boundary}
          markers={markers}
          pin={{ coordinates: report, accessibilityLabel: t('reports.pin.label') }}
          style={styles.map}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({ map: { height: size.reviewMap } });
