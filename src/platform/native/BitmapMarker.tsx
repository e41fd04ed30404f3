import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';

/** Long enough for the children to be laid out and drawn. */
const TRACKING_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/**
 * Google Maps redraws a marker's children on every frame while it tracks them, so tracking stops
 * soon after mounting. Change the `key` to draw different children.
 */
export function BitmapMarker({ children, ...markerProps }: MapMarkerProps): ReactElement {
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      anchor={CENTER_ANCHOR}
      // Screen readers speak the title: the library passes no accessibility label to Google Maps.
      title={markerProps.accessibilityLabel}
      {...markerProps}
      tracksViewChanges={isTracking}
    >
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}
