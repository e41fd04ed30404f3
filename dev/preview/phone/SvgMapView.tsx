import {
  useImperativeHandle,
  useMemo,
  useState,
  type CSSProperties,
  type ReactElement,
  type WheelEvent,
} from 'react';
import { View } from 'react-native';
import {
  MAP_FIT_MARGIN,
  NO_MAP_PADDING,
  type MapPin,
  type MapViewProps,
} from '../../../src/platform/map';
import { PinSymbol, PositionSymbol } from '../../../src/platform/MapSymbols';
import { mapSize } from '../../../src/theme/map';
import {
  centerCamera,
  createSvgPath,
  fitCamera,
  getCoordinatesAt,
  projectToPixels,
  type Camera,
  type Point,
} from './mapProjection';
import { getSvgTransform, SvgBaseMap } from './SvgBaseMap';
import { useDrag } from './useDrag';

const ZOOM_PER_WHEEL_PIXEL = 0.002;

function addPoints(first: Point, second: Point): Point {
  return { x: first.x + second.x, y: first.y + second.y };
}

function getPositionStyle({ x, y }: Point): CSSProperties {
  return { left: x, top: y };
}

function SvgPin({
  pin,
  camera,
  color,
}: {
  pin: MapPin;
  camera: Camera;
  color: string;
}): ReactElement {
  const pixel = projectToPixels(camera, pin.coordinates);
  const drag = useDrag(translation =>
    pin.onDragEnd?.(getCoordinatesAt(camera, addPoints(pixel, translation))),
  );
  return (
    <div
      className="map-pin"
      data-testid="map-pin"
      role="img"
      aria-label={pin.accessibilityLabel}
      style={getPositionStyle(addPoints(pixel, drag.translation))}
      onPointerDown={pin.onDragEnd && drag.onPointerDown}
    >
      <PinSymbol color={color} />
    </div>
  );
}

export function SvgMapView({
  ref,
  bounds,
  padding = NO_MAP_PADDING,
  boundary,
  markers = [],
  zones = [],
  userPosition,
  pin,
  colors,
  isDark,
  isInteractive = true,
  accessibilityLabel,
  onPress,
  onMarkerPress,
  style,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [cameraOverride, setCameraOverride] = useState<{ boundsKey: string; camera: Camera }>();
  const boundaryPath = useMemo(() => (boundary ? createSvgPath(boundary) : null), [boundary]);

  const viewport = {
    x: padding.left + MAP_FIT_MARGIN,
    y: padding.top + MAP_FIT_MARGIN,
    width: Math.max(1, size.width - padding.left - padding.right - 2 * MAP_FIT_MARGIN),
    height: Math.max(1, size.height - padding.top - padding.bottom - 2 * MAP_FIT_MARGIN),
  };
  const boundsKey = JSON.stringify(bounds);
  const { scale, offset } =
    cameraOverride?.boundsKey === boundsKey ? cameraOverride.camera : fitCamera(viewport, bounds);
  const moveCamera = (camera: Camera): void => setCameraOverride({ boundsKey, camera });

  const drag = useDrag(
    translation => moveCamera({ scale, offset: addPoints(offset, translation) }),
    pixel => onPress?.(getCoordinatesAt({ scale, offset }, pixel)),
  );
  const camera = { scale, offset: addPoints(offset, drag.translation) };

  function zoomCamera({ deltaY }: WheelEvent): void {
    const centerPixel = addPoints(viewport, { x: viewport.width / 2, y: viewport.height / 2 });
    const nextScale = scale * Math.exp(-deltaY * ZOOM_PER_WHEEL_PIXEL);
    moveCamera(centerCamera(viewport, getCoordinatesAt(camera, centerPixel), nextScale));
  }

  useImperativeHandle(ref, () => ({
    fitBounds: nextBounds => moveCamera(fitCamera(viewport, nextBounds)),
    centerOn: coordinates => moveCamera(centerCamera(viewport, coordinates, scale)),
  }));

  return (
    <View
      testID="map"
      role="group"
      aria-label={accessibilityLabel}
      style={style}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size.width > 0 && (
        <div
          className="map"
          inert={!isInteractive}
          style={{ colorScheme: isDark ? 'dark' : 'light' }}
        >
          <SvgBaseMap camera={camera} highlightedPath={boundaryPath} />
          <svg className="map-layer" aria-hidden>
            {boundaryPath && (
              <path
                className="map-boundary"
                d={boundaryPath}
                transform={getSvgTransform(camera)}
                fill={colors.boundaryFill}
                stroke={colors.primary}
                strokeWidth={mapSize.boundaryStroke}
              />
            )}
            {zones.map(({ id, center, radiusMeters }) => {
              const { x, y } = projectToPixels(camera, center);
              return (
                <circle
                  key={id}
                  className="map-zone"
                  data-testid="map-zone"
                  cx={x}
                  cy={y}
                  r={radiusMeters * scale}
                  fill={colors.zoneFill}
                  stroke={colors.zoneStroke}
                  strokeWidth={mapSize.zoneStroke}
                />
              );
            })}
          </svg>
          <div className="map-layer" onPointerDown={drag.onPointerDown} onWheel={zoomCamera} />
          {userPosition && (
            <div
              className="map-position"
              data-testid="map-position"
              style={getPositionStyle(projectToPixels(camera, userPosition))}
            >
              <PositionSymbol color={colors.primary} />
            </div>
          )}
          {markers.map(marker => (
            <button
              key={marker.id}
              className="map-marker"
              data-testid="map-marker"
              aria-label={marker.accessibilityLabel}
              style={getPositionStyle(projectToPixels(camera, marker.coordinates))}
              onClick={() => onMarkerPress?.(marker.id)}
            >
              {marker.view}
            </button>
          ))}
          {pin && <SvgPin pin={pin} camera={camera} color={colors.primary} />}
        </div>
      )}
    </View>
  );
}
