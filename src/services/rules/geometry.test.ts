import { BERRE, SALON } from '../../../dev/demo/municipalities';
import fixture from '../../../server/tests/fixtures/containment.json';
import {
  findMunicipalityIdAt,
  getCircleBounds,
  getDistanceMeters,
  getGeometryBounds,
  isInsideZone,
} from './geometry';

describe('containment, on the fixture that the server is tested with', () => {
  it.each(fixture.points)('$name', ({ lat, lng, expectedMunicipalityId }) => {
    expect(findMunicipalityIdAt(fixture.territory.features, { lat, lng })).toBe(
      expectedMunicipalityId,
    );
  });
});

it('measures Paris to Marseille as 660 km', () => {
  const meters = getDistanceMeters({ lat: 48.8566, lng: 2.3522 }, { lat: 43.2965, lng: 5.3698 });

  expect(Math.round(meters / 1000)).toBe(660);
});

it.each([
  [20_000, true],
  [19_000, false],
])('a zone of %i m around Berre contains Salon: %s', (radiusMeters, expected) => {
  expect(isInsideZone({ ...BERRE.position, radiusMeters }, SALON.position)).toBe(expected);
});

it('puts nobody inside an event that has no radius', () => {
  expect(isInsideZone({ ...BERRE.position, radiusMeters: null }, BERRE.position)).toBe(false);
});

it('bounds every part of a MultiPolygon', () => {
  const createTriangle = (lng, lat) => [
    [
      [lng, lat],
      [lng + 1, lat],
      [lng, lat + 1],
      [lng, lat],
    ],
  ];

  const bounds = getGeometryBounds({
    type: 'MultiPolygon',
    coordinates: [createTriangle(1, 40), createTriangle(5, 43)],
  });

  expect(bounds).toEqual({ west: 1, south: 40, east: 6, north: 44 });
});

it('bounds a circle at its radius in both directions', () => {
  const { north, east } = getCircleBounds(BERRE.position, 2000);

  expect(getDistanceMeters(BERRE.position, { ...BERRE.position, lat: north })).toBeCloseTo(2000);
  expect(getDistanceMeters(BERRE.position, { ...BERRE.position, lng: east })).toBeCloseTo(2000);
});
