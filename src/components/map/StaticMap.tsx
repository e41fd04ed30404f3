import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBoundary } from '../../hooks/useMunicipality';
import { type Coordinates, getCircleBounds } from '../../services/rules/geometry';
import { mapSize, type MarkerVariant } from '../../theme/map';
import { Card } from '../common';
import { createMarker, createZones } from './markers';
import { ThemedMap } from './ThemedMap';

const MIN_VISIBLE_RADIUS_METERS = 500;
const ZONE_MARGIN_FACTOR = 1.3;

interface StaticMapProps {
  municipalityId: string | null;
  center: Coordinates;
  markerVariant: MarkerVariant;
  radiusMeters?: number | null;
  userPosition?: Coordinates | null;
  /** Read by screen readers. */
  label: string;
}

/** A small map of one point and its zone, which the user cannot move. */
export function StaticMap({
  municipalityId,
  center,
  markerVariant,
  radiusMeters = null,
  userPosition,
  label,
}: StaticMapProps): ReactElement {
  const boundary = useBoundary(municipalityId);
  const point = { id: 'center', lat: center.lat, lng: center.lng, radiusMeters };
  const visibleRadius = Math.max(
    MIN_VISIBLE_RADIUS_METERS,
    (radiusMeters ?? 0) * ZONE_MARGIN_FACTOR,
  );
  return (
    <Card isPadded={false} accessible role="img" aria-label={label}>
      <View aria-hidden>
        <ThemedMap
          isInteractive={false}
          accessibilityLabel={label}
          bounds={getCircleBounds(center, visibleRadius)}
          boundary={boundary}
          markers={[createMarker(markerVariant, point, label)]}
          zones={createZones([point])}
          userPosition={userPosition}
          style={styles.map}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: mapSize.staticMapHeight } });
