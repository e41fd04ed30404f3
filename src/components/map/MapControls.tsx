import { type ReactElement, type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePosition } from '../../hooks/useSystem';
import { useRootNavigation } from '../../navigation/routes';
import type { MapViewHandle } from '../../platform/map';
import type { Bounds } from '../../services/rules/geometry';
import { radius, shadow, spacing } from '../../theme';
import { Button, IconButton } from '../common';

interface MapControlsProps {
  mapRef: RefObject<MapViewHandle | null>;
  bounds: Bounds;
  canReport: boolean;
}

export function MapControls({ mapRef, bounds, canReport }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const position = usePosition();
  const [isCenteredOnPosition, setIsCenteredOnPosition] = useState(false);
  const nextCenter = isCenteredOnPosition ? null : position;

  function moveCamera(): void {
    if (nextCenter) {
      mapRef.current?.centerOn(nextCenter);
    } else {
      mapRef.current?.fitBounds(bounds);
    }
    setIsCenteredOnPosition(nextCenter !== null);
  }

  return (
    <View style={styles.row}>
      <IconButton
        variant="floating"
        icon={nextCenter ? 'crosshairs-gps' : 'fit-to-screen-outline'}
        label={t(nextCenter ? 'map.centerOnPosition' : 'map.fitMunicipality')}
        onPress={moveCamera}
      />
      {canReport && (
        <Button
          icon="camera-plus-outline"
          label={t('map.report')}
          onPress={() => navigation.navigate('Report')}
          style={styles.reportButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: 'auto',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  reportButton: {
    flexShrink: 1,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});
