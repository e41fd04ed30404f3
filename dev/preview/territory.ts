import territory from '../../content/municipalities.geo.json';
import type { BoundaryGeometry } from '../../src/api/schema';
import {
  containsPoint,
  getGeometryBounds,
  type Coordinates,
} from '../../src/services/rules/geometry';

const SAMPLE_COUNT = 50;

/** The centre of the bounds can be outside a concave boundary, so this samples their middle latitude. */
function findInteriorPoint(geometry: BoundaryGeometry): Coordinates {
  const { north, south, east, west } = getGeometryBounds(geometry);
  const interiorPoints = Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    lat: (north + south) / 2,
    lng: west + ((east - west) * index) / SAMPLE_COUNT,
  })).filter(point => containsPoint(geometry, point));
  const medianPoint = interiorPoints[Math.floor(interiorPoints.length / 2)];
  if (medianPoint === undefined) {
    throw new Error('geometry has no interior point at its middle latitude.');
  }
  return medianPoint;
}

export const MUNICIPALITIES = territory.features.map(feature => {
  const geometry = feature.geometry as BoundaryGeometry;
  return { name: feature.properties.nom, geometry, position: findInteriorPoint(geometry) };
});
