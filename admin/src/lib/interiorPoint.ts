import type { BoundaryGeometry } from '../../../src/api/schema';
import {
  containsPoint,
  getDistanceMeters,
  getGeometryBounds,
  type Coordinates,
} from '../../../src/services/rules/geometry';

const GRID_SIZE = 16;

function getGridValues(min: number, max: number): number[] {
  return Array.from(
    { length: GRID_SIZE },
    (_, index) => min + ((max - min) * (index + 0.5)) / GRID_SIZE,
  );
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The sampled point inside `geometry` that is nearest its centroid, which itself may be outside. */
export function getInteriorPoint(geometry: BoundaryGeometry): Coordinates {
  const { south, west, north, east } = getGeometryBounds(geometry);
  const points = getGridValues(south, north)
    .flatMap(lat => getGridValues(west, east).map(lng => ({ lat, lng })))
    .filter(point => containsPoint(geometry, point));
  const centroid = {
    lat: getMean(points.map(({ lat }) => lat)),
    lng: getMean(points.map(({ lng }) => lng)),
  };
  points.sort(
    (left, right) => getDistanceMeters(left, centroid) - getDistanceMeters(right, centroid),
  );
  return points[0] ?? { lat: getMean([south, north]), lng: getMean([west, east]) };
}
