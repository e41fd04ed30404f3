import type { BoundaryGeometry } from '../../api/schema';
import { containsPoint, type Coordinates, getDistanceMeters, getGeometryBounds } from './geometry';

const GRID_RATIOS = Array.from({ length: 19 }, (_, index) => (index + 1) / 20);

/** A point inside `geometry` near the centre of its bounds, which can lie outside a concave shape. */
export function findInteriorPoint(geometry: BoundaryGeometry): Coordinates {
  const { south, north, west, east } = getGeometryBounds(geometry);
  const getPoint = (latRatio: number, lngRatio: number): Coordinates => ({
    lat: south + (north - south) * latRatio,
    lng: west + (east - west) * lngRatio,
  });
  const center = getPoint(0.5, 0.5);
  const candidates = GRID_RATIOS.flatMap(latRatio =>
    GRID_RATIOS.map(lngRatio => getPoint(latRatio, lngRatio)),
  ).sort((left, right) => getDistanceMeters(center, left) - getDistanceMeters(center, right));
  return candidates.find(point => containsPoint(geometry, point)) ?? center;
}
