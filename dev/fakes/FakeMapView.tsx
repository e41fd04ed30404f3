import { useImperativeHandle, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MapViewProps } from '../../src/platform/map';

/**
 * Renders the markers and the pin as labelled elements, with no geometry. A test taps the map with
 * `fireEvent.press(map, coordinates)` and drags the pin with `fireEvent(pin, 'dragEnd', coordinates)`.
 */
export function FakeMapView({
  ref,
  markers = [],
  pin,
  accessibilityLabel,
  onMarkerPress,
  style,
}: MapViewProps): ReactElement {
  useImperativeHandle(ref, () => ({ fitBounds: () => {}, centerOn: () => {} }));
  return (
    <View testID="map" aria-label={accessibilityLabel} style={style}>
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID="map-marker"
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          {marker.view}
        </Pressable>
      ))}
      {pin && <View testID="map-pin" accessible {...pin} />}
    </View>
  );
}
