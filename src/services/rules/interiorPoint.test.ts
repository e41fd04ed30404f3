import { loadBundledBoundaries } from '../bundledContent';
import { containsPoint, findMunicipalityIdAt } from './geometry';
import { findInteriorPoint } from './interiorPoint';

it('finds a point in each bundled municipality', () => {
  const boundaries = loadBundledBoundaries();

  const ids = boundaries.map(({ geometry }) =>
    findMunicipalityIdAt(boundaries, findInteriorPoint(geometry)),
  );

  expect(ids).toEqual(boundaries.map(({ id }) => id));
});

it('avoids a hole at the centre', () => {
  const createSquare = (min, max) => [
    [min, min],
    [max, min],
    [max, max],
    [min, max],
    [min, min],
  ];
  const geometry = {
    type: 'Polygon' as const,
    coordinates: [createSquare(0, 3), createSquare(1, 2)],
  };

  expect(containsPoint(geometry, findInteriorPoint(geometry))).toBe(true);
});
