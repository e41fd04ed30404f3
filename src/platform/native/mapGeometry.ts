import type { LatLng, Region } from 'react-native-maps';
import type { BoundaryGeometry } from '../../api/schema';
import type { Bounds, Coordinates } from '../../services/rules/geometry';

interface MapPolygon {
  outline: LatLng[];
  holes: LatLng[][];
}

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

export function convertToCorners({ north, south, east, west }: Bounds): LatLng[] {
  return [
    { latitude: south, longitude: west },
    { latitude: north, longitude: east },
  ];
}

export function convertToRegion({ north, south, east, west }: Bounds): Region {
  return {
    latitude: (north + south) / 2,
    longitude: (east + west) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToPolygons(geometry: BoundaryGeometry): MapPolygon[] {
  const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return parts.map(rings => {
    const [outline = [], ...holes] = rings.map(ring =>
      ring.map(([longitude = 0, latitude = 0]) => ({ latitude, longitude })),
    );
    return { outline, holes };
  });
}
