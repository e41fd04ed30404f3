import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { BoundaryGeometry } from '../../api/schema';

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Boundary {
  id: string;
  geometry: BoundaryGeometry;
}

/** An event's position and the radius of the area that it affects, if it has one. */
export interface Zone extends Coordinates {
  radiusMeters: number | null;
}

/** Holes are excluded and edges are included. */
export function containsPoint(geometry: BoundaryGeometry, point: Coordinates): boolean {
  return booleanPointInPolygon([point.lng, point.lat], geometry);
}

/** A point on a shared edge belongs to the lowest id, as on the server. */
export function findMunicipalityIdAt(
  boundaries: readonly Boundary[],
  point: Coordinates,
): string | null {
  const ids = boundaries
    .filter(boundary => containsPoint(boundary.geometry, point))
    .map(boundary => boundary.id);
  return ids.sort()[0] ?? null;
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const angle = haversine(to.lat - from.lat) + latitudeFactor * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(angle)));
}

export function isInsideZone(zone: Zone, point: Coordinates): boolean {
  return zone.radiusMeters !== null && getDistanceMeters(zone, point) <= zone.radiusMeters;
}

export function getGeometryBounds(geometry: BoundaryGeometry): Bounds {
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lng = 0, lat = 0] of rings.flat()) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

export function getCircleBounds(center: Coordinates, radiusMeters: number): Bounds {
  const latitudeSpan = radiusMeters / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const longitudeSpan = latitudeSpan / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return {
    south: center.lat - latitudeSpan,
    west: center.lng - longitudeSpan,
    north: center.lat + latitudeSpan,
    east: center.lng + longitudeSpan,
  };
}
