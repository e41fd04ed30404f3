import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { BoundaryGeometry } from '../api/schema';
import type { Bounds, Coordinates } from '../services/rules/geometry';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const NO_MAP_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

/** The gap, in points, that the camera leaves between fitted bounds and the padding. */
export const MAP_FIT_MARGIN = 16;

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** A static, fixed-size view, centred on `coordinates`. Anything outside its box is clipped. */
  view: ReactElement;
  /** The native map draws `view` into a bitmap, and again only when this key changes. */
  appearanceKey: string;
}

export interface MapZone {
  id: string;
  center: Coordinates;
  radiusMeters: number;
}

export interface MapPin {
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** Makes the pin draggable. */
  onDragEnd?: (coordinates: Coordinates) => void;
}

export interface MapColors {
  /** The boundary's outline, the pin and the user's position. */
  primary: string;
  /** Fills need an alpha channel, or they hide the streets. */
  boundaryFill: string;
  zoneStroke: string;
  zoneFill: string;
}

export interface MapViewHandle {
  fitBounds(bounds: Bounds): void;
  /** Keeps the zoom level. */
  centerOn(coordinates: Coordinates): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  /** The camera fits these on mount and when their values change. */
  bounds: Bounds;
  /** The space that overlays cover, in points. The camera and the Google logo stay clear of it. */
  padding?: MapPadding;
  boundary?: BoundaryGeometry | null;
  /** Later markers are drawn above earlier ones. */
  markers?: readonly MapMarker[];
  zones?: readonly MapZone[];
  userPosition?: Coordinates | null;
  pin?: MapPin | null;
  colors: MapColors;
  isDark: boolean;
  /** False gives a static map that leaves touches to its parent. Defaults to true. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  onPress?: (coordinates: Coordinates) => void;
  onMarkerPress?: (markerId: string) => void;
  style?: StyleProp<ViewStyle>;
}
