import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import type { Bounds } from '../../services/rules/geometry';
import { MAP_FIT_MARGIN, NO_MAP_PADDING, type MapViewProps } from '../map';
import { GoogleMapOverlays } from './GoogleMapOverlays';
import {
  convertToCoordinates,
  convertToCorners,
  convertToLatLng,
  convertToRegion,
} from './mapGeometry';

const MAX_ZOOM_LEVEL = 18;
const FIT_EDGE_PADDING = {
  top: MAP_FIT_MARGIN,
  right: MAP_FIT_MARGIN,
  bottom: MAP_FIT_MARGIN,
  left: MAP_FIT_MARGIN,
};

function GoogleMap({
  ref,
  bounds,
  padding = NO_MAP_PADDING,
  isDark,
  isInteractive = true,
  accessibilityLabel,
  onPress,
  style,
  ...overlayProps
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const hasCameraMoved = useRef(false);
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Android throws when it pads a map that is not ready, or fits one that has no size.
  const isReady = isMapReady && hasSize;

  function fitCamera(targetBounds: Bounds, animated: boolean): void {
    mapRef.current?.fitToCoordinates(convertToCorners(targetBounds), {
      edgePadding: FIT_EDGE_PADDING,
      animated,
    });
  }

  function moveCamera(move: (isAnimated: boolean) => void): void {
    if (isReady) {
      hasCameraMoved.current = true;
      void AccessibilityInfo.isReduceMotionEnabled().then(isReduced => move(!isReduced));
    }
  }

  function handlePress({ action, coordinate }: { action?: string; coordinate: LatLng }): void {
    // Android also reports a marker press to the map.
    if (action !== 'marker-press') {
      onPress?.(convertToCoordinates(coordinate));
    }
  }

  const boundsKey = JSON.stringify(bounds);
  const paddingKey = JSON.stringify(padding);
  const fitInitialBounds = useEffectEvent(() => fitCamera(bounds, false));
  useEffect(() => {
    hasCameraMoved.current = false;
  }, [boundsKey]);
  useEffect(() => {
    if (isReady && !hasCameraMoved.current) {
      fitInitialBounds();
    }
  }, [isReady, boundsKey, paddingKey]);

  useImperativeHandle(ref, () => ({
    fitBounds: targetBounds => moveCamera(isAnimated => fitCamera(targetBounds, isAnimated)),
    centerOn(coordinates) {
      const camera = { center: convertToLatLng(coordinates) };
      moveCamera(isAnimated =>
        isAnimated ? mapRef.current?.animateCamera(camera) : mapRef.current?.setCamera(camera),
      );
    },
  }));

  return (
    <View
      style={style}
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={({ nativeEvent: { layout } }) => setHasSize(layout.width > 0 && layout.height > 0)}
    >
      <MapView
        ref={mapRef}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        initialRegion={convertToRegion(bounds)}
        mapPadding={isReady ? padding : undefined}
        paddingAdjustmentBehavior="never"
        maxZoomLevel={MAX_ZOOM_LEVEL}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsMyLocationButton={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(_region, { isGesture = false }) => {
          hasCameraMoved.current ||= isGesture;
        }}
        onPress={event => handlePress(event.nativeEvent)}
        onPoiClick={event => handlePress(event.nativeEvent)}
      >
        {isReady && <GoogleMapOverlays {...overlayProps} />}
      </MapView>
    </View>
  );
}

/** Android reads `userInterfaceStyle` only when it creates the map, so a theme change remounts it. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  return <GoogleMap key={String(props.isDark)} {...props} />;
}
