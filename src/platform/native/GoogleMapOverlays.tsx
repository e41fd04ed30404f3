import { useMemo, type ReactElement } from 'react';
import { Circle, Polygon } from 'react-native-maps';
import { mapSize } from '../../theme/map';
import type { MapViewProps } from '../map';
import { PinSymbol, PositionSymbol } from '../MapSymbols';
import { BitmapMarker } from './BitmapMarker';
import { convertToCoordinates, convertToLatLng, convertToPolygons } from './mapGeometry';

const PIN_ANCHOR = { x: 0.5, y: 1 };

type GoogleMapOverlaysProps = Pick<
  MapViewProps,
  'boundary' | 'markers' | 'zones' | 'userPosition' | 'pin' | 'colors' | 'onMarkerPress'
>;

export function GoogleMapOverlays({
  boundary,
  markers = [],
  zones = [],
  userPosition,
  pin,
  colors,
  onMarkerPress,
}: GoogleMapOverlaysProps): ReactElement {
  const polygons = useMemo(() => (boundary ? convertToPolygons(boundary) : []), [boundary]);
  return (
    <>
      {polygons.map(({ outline, holes }, index) => (
        <Polygon
          key={index}
          coordinates={outline}
          holes={holes}
          tappable={false}
          fillColor={colors.boundaryFill}
          strokeColor={colors.primary}
          strokeWidth={mapSize.boundaryStroke}
        />
      ))}
      {zones.map(({ id, center, radiusMeters }) => (
        <Circle
          key={id}
          center={convertToLatLng(center)}
          radius={radiusMeters}
          fillColor={colors.zoneFill}
          strokeColor={colors.zoneStroke}
          strokeWidth={mapSize.zoneStroke}
          zIndex={1}
        />
      ))}
      {userPosition && (
        <BitmapMarker coordinate={convertToLatLng(userPosition)} tappable={false} zIndex={0}>
          <PositionSymbol color={colors.primary} />
        </BitmapMarker>
      )}
      {markers.map((marker, index) => (
        <BitmapMarker
          key={`${marker.id}:${marker.appearanceKey}`}
          coordinate={convertToLatLng(marker.coordinates)}
          accessibilityLabel={marker.accessibilityLabel}
          zIndex={index + 1}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          {marker.view}
        </BitmapMarker>
      ))}
      {pin && (
        <BitmapMarker
          coordinate={convertToLatLng(pin.coordinates)}
          accessibilityLabel={pin.accessibilityLabel}
          anchor={PIN_ANCHOR}
          zIndex={markers.length + 1}
          draggable={pin.onDragEnd !== undefined}
          onDragEnd={event => pin.onDragEnd?.(convertToCoordinates(event.nativeEvent.coordinate))}
        >
          <PinSymbol color={colors.primary} />
        </BitmapMarker>
      )}
    </>
  );
}
