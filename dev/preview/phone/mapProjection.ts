import type { BoundaryGeometry } from '../../../src/api/schema';
import type { Bounds, Coordinates } from '../../../src/services/rules/geometry';

// An equirectangular projection in metres, accurate enough for the south of France.
const ORIGIN: Coordinates = { lat: 43.6, lng: 5.1 };
const METERS_PER_LATITUDE_DEGREE = 111_195;
const METERS_PER_LONGITUDE_DEGREE =
  METERS_PER_LATITUDE_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180);
const MAX_PIXELS_PER_METER = 1;

export interface Point {
  x: number;
  y: number;
}

/** The part of the map that no overlay covers, in pixels. */
export interface Viewport extends Point {
  width: number;
  height: number;
}

/** Maps metres to pixels: `pixel = meters * scale + offset`. */
export interface Camera {
  scale: number;
  offset: Point;
}

function projectToMeters({ lat, lng }: Coordinates): Point {
  return {
    x: (lng - ORIGIN.lng) * METERS_PER_LONGITUDE_DEGREE,
    y: (ORIGIN.lat - lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function projectToPixels({ scale, offset }: Camera, coordinates: Coordinates): Point {
  const { x, y } = projectToMeters(coordinates);
  return { x: x * scale + offset.x, y: y * scale + offset.y };
}

export function getCoordinatesAt({ scale, offset }: Camera, pixel: Point): Coordinates {
  return {
    lat: ORIGIN.lat - (pixel.y - offset.y) / scale / METERS_PER_LATITUDE_DEGREE,
    lng: ORIGIN.lng + (pixel.x - offset.x) / scale / METERS_PER_LONGITUDE_DEGREE,
  };
}

function getBoundsCenter({ north, south, east, west }: Bounds): Coordinates {
  return { lat: (north + south) / 2, lng: (east + west) / 2 };
}

export function centerCamera(viewport: Viewport, center: Coordinates, scale: number): Camera {
  const { x, y } = projectToMeters(center);
  const offset = {
    x: viewport.x + viewport.width / 2 - x * scale,
    y: viewport.y + viewport.height / 2 - y * scale,
  };
  return { scale, offset };
}

export function fitCamera(viewport: Viewport, bounds: Bounds): Camera {
  const scale = Math.min(
    MAX_PIXELS_PER_METER,
    viewport.width / ((bounds.east - bounds.west) * METERS_PER_LONGITUDE_DEGREE),
    viewport.height / ((bounds.north - bounds.south) * METERS_PER_LATITUDE_DEGREE),
  );
  return centerCamera(viewport, getBoundsCenter(bounds), scale);
}

/** An SVG path in metres. Holes need the even-odd fill rule. */
export function createSvgPath(geometry: BoundaryGeometry): string {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return rings
    .map(ring => ring.map(([lng = 0, lat = 0]) => projectToMeters({ lat, lng })))
    .map(points => `M${points.map(({ x, y }) => `${x.toFixed(0)} ${y.toFixed(0)}`).join(' ')}Z`)
    .join('');
}
