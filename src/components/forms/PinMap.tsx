import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBoundary } from '../../hooks/useMunicipality';
import { usePendingAction } from '../../hooks/usePendingAction';
import type { PositionFailure } from '../../platform/location';
import type { MapViewHandle } from '../../platform/map';
import { usePlatform } from '../../platform/PlatformContext';
import { type Coordinates, getGeometryBounds } from '../../services/rules/geometry';
import { createStyles, size, spacing } from '../../theme';
import { Card, IconButton, Notice } from '../common';
import { createZones } from '../map/markers';
import { ThemedMap } from '../map/ThemedMap';

interface PinMapProps {
  /** The outlined municipality. The camera fits only the first one, and then follows the user. */
  municipalityId: string | null;
  location: Coordinates | null;
  radiusMeters?: number | null;
  onChange: (location: Coordinates) => void;
}

/** A map whose pin is set by a tap, a drag or the phone's position. */
export function PinMap({
  municipalityId,
  location,
  radiusMeters = null,
  onChange,
}: PinMapProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const platform = usePlatform();
  const mapRef = useRef<MapViewHandle>(null);
  const boundary = useBoundary(municipalityId);
  const [initialBoundary] = useState(boundary);
  const bounds = useMemo(
    () => initialBoundary && getGeometryBounds(initialBoundary),
    [initialBoundary],
  );
  const [failure, setFailure] = useState<PositionFailure | null>(null);

  function movePin({ lat, lng }: Coordinates): void {
    setFailure(null);
    onChange({ lat, lng });
  }

  // A single reading, which leaves the location mode of the settings as it is.
  const [isLocating, locateUser] = usePendingAction(async () => {
    await platform.location.requestForegroundPermission();
    const result = await platform.location.getCurrentPosition();
    if (result.status === 'success') {
      movePin(result.position);
      mapRef.current?.centerOn(result.position);
    } else {
      setFailure(result.status);
    }
  });

  function openSettings(): void {
    void platform.links.openSystemSettings(
      failure === 'permissionDenied' ? 'app' : 'locationServices',
    );
  }

  return (
    <>
      <Card isPadded={false} style={styles.card}>
        {bounds && (
          <ThemedMap
            ref={mapRef}
            accessibilityLabel={t('reports.pin.mapLabel')}
            bounds={bounds}
            boundary={boundary}
            zones={createZones(location ? [{ id: 'pin', ...location, radiusMeters }] : [])}
            pin={
              location && {
                coordinates: location,
                accessibilityLabel: t('reports.pin.label'),
                onDragEnd: movePin,
              }
            }
            onPress={movePin}
            style={StyleSheet.absoluteFill}
          />
        )}
        <IconButton
          icon="crosshairs-gps"
          label={t('reports.pin.usePosition')}
          variant="floating"
          color="primary"
          isDisabled={isLocating}
          onPress={locateUser}
          style={styles.locateButton}
        />
      </Card>
      {failure && (
        <Notice
          role="alert"
          tone="neutral"
          icon="crosshairs-off"
          message={t(`reports.pin.failure.${failure}`)}
          action={
            failure === 'unavailable'
              ? undefined
              : { label: t('common.openSystemSettings'), onPress: openSettings }
          }
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ isShort }) => ({
  card: { flexGrow: 1, minHeight: isShort ? size.shortPinMap : size.pinMap },
  locateButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
}));
