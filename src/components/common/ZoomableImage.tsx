import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ImageSource } from '../../platform/files';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';

const MIN_ZOOM = 1;
const MAX_ZOOM = 6;

interface ZoomableImageProps {
  source: ImageSource;
  /** Describes the image to screen readers. */
  label: string;
  onError?: () => void;
}

/** Fills its parent. Zooms by pinch, by double tap, or with buttons for one-handed use. */
export function ZoomableImage({ source, label, onError }: ZoomableImageProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const viewRef = useRef<ReactNativeZoomableView>(null);
  const zoomLevelRef = useRef(MIN_ZOOM);

  function changeZoom(delta: number): void {
    const zoomLevel = Math.min(Math.max(zoomLevelRef.current + delta, MIN_ZOOM), MAX_ZOOM);
    void viewRef.current?.zoomTo(zoomLevel);
  }

  return (
    <View style={styles.container}>
      <ReactNativeZoomableView
        ref={viewRef}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        zoomStep={1}
        visualTouchFeedbackEnabled={false}
        onTransform={({ zoomLevel }) => {
          zoomLevelRef.current = zoomLevel;
        }}
      >
        <Image
          accessible
          role="img"
          aria-label={label}
          source={source}
          resizeMode="contain"
          onError={onError}
          style={styles.image}
        />
      </ReactNativeZoomableView>
      <View style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
        <IconButton
          icon="plus"
          label={t('common.image.zoomIn')}
          variant="floating"
          onPress={() => changeZoom(1)}
        />
        <IconButton
          icon="minus"
          label={t('common.image.zoomOut')}
          variant="floating"
          onPress={() => changeZoom(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  controls: { position: 'absolute', right: spacing.lg, gap: spacing.sm },
});
