import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Event } from '../../api/schema';
import { usePosition } from '../../hooks/useSystem';
import { useFormatters } from '../../i18n/useFormatters';
import { getDistanceMeters } from '../../services/rules/geometry';
import { spacing } from '../../theme';
import { AppText } from '../common';
import { getMarkerVariant } from '../map/markers';
import { StaticMap } from '../map/StaticMap';

/** The event's map, with its zone and distance in words too. */
export function EventLocation({ event }: { event: Event }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const position = usePosition();
  const radiusMeters = event.status === 'open' ? event.radiusMeters : null;
  const caption = [
    radiusMeters && t('alerts.event.zone', { distance: formatDistance(radiusMeters) }),
    position &&
      t('alerts.event.distance', { distance: formatDistance(getDistanceMeters(position, event)) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View style={styles.container}>
      <StaticMap
        municipalityId={event.municipalityId}
        center={event}
        markerVariant={getMarkerVariant(event)}
        radiusMeters={radiusMeters}
        userPosition={position}
        label={t('alerts.event.location')}
      />
      {caption ? <AppText variant="caption">{caption}</AppText> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
