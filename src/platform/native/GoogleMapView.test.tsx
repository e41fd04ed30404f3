import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
  Polygon: 'Polygon',
  PROVIDER_GOOGLE: 'google',
}));

const BOUNDS = { south: 43, north: 44, west: 5, east: 6 };
const POINT = { lat: 43.5, lng: 5.5 };
const NATIVE_POINT = { latitude: 43.5, longitude: 5.5 };
const MARKER = { id: 'event', coordinates: POINT, appearanceKey: 'flood', view: <View /> };

const nativeMap = { fitToCoordinates: jest.fn(), animateCamera: jest.fn(), setCamera: jest.fn() };

function createMap(props) {
  return <GoogleMapView bounds={BOUNDS} colors={{ primary: 'blue' }} isDark={false} {...props} />;
}

function getNativeProps(type) {
  return screen.UNSAFE_getByType(type).props;
}

function renderMap(props = {}, layout = { width: 390, height: 600 }) {
  render(createMap(props), { createNodeMock: () => nativeMap });
  fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
  act(() => getNativeProps('MapView').onMapReady());
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('fits the camera once for equal bounds', () => {
  renderMap();

  screen.rerender(createMap({ bounds: { ...BOUNDS } }));

  expect(nativeMap.fitToCoordinates.mock.calls.map(([corners]) => corners)).toEqual([
    [
      { latitude: 43, longitude: 5 },
      { latitude: 44, longitude: 6 },
    ],
  ]);
});

test('does not fit a map that has no size', () => {
  renderMap({}, { width: 390, height: 0 });

  expect(nativeMap.fitToCoordinates).not.toHaveBeenCalled();
});

test.each([
  [
    'keeps the camera when the padding changes',
    { padding: { top: 0, right: 0, bottom: 200, left: 0 } },
    1,
  ],
  ['fits new bounds', { bounds: { ...BOUNDS, north: 45 } }, 2],
])('after a gesture, %s', (_name, nextProps, expectedFitCount) => {
  renderMap();
  getNativeProps('MapView').onRegionChangeComplete({}, { isGesture: true });

  screen.rerender(createMap(nextProps));

  expect(nativeMap.fitToCoordinates).toHaveBeenCalledTimes(expectedFitCount);
});

test.each([
  [false, 'animateCamera'],
  [true, 'setCamera'],
])('with reduced motion %s, recentres with %s', async (isReduced, expectedMethod) => {
  const ref = createRef();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(isReduced);
  renderMap({ ref });

  await act(async () => ref.current.centerOn(POINT));

  expect(nativeMap[expectedMethod]).toHaveBeenCalledWith({ center: NATIVE_POINT });
});

test('draws each part of a boundary with its holes', () => {
  const ring = [[5.5, 43.5]];

  renderMap({ boundary: { type: 'MultiPolygon', coordinates: [[ring, ring], [ring]] } });

  expect(screen.UNSAFE_getAllByType('Polygon').map(({ props }) => props)).toMatchObject([
    { coordinates: [NATIVE_POINT], holes: [[NATIVE_POINT]] },
    { coordinates: [NATIVE_POINT], holes: [] },
  ]);
});

test('redraws only the one of 200 markers whose appearance changes', () => {
  const markers = Array.from({ length: 200 }, (_, index) => ({ ...MARKER, id: String(index) }));
  renderMap({ markers });
  act(() => jest.runOnlyPendingTimers());

  screen.rerender(
    createMap({ markers: markers.with(0, { ...markers[0], appearanceKey: 'fire' }) }),
  );

  expect(
    screen.UNSAFE_getAllByType('Marker').filter(({ props }) => props.tracksViewChanges),
  ).toHaveLength(1);
});

test('gives a marker its label as the title, which screen readers speak', () => {
  renderMap({ markers: [{ ...MARKER, accessibilityLabel: 'Gas leak, Severe' }] });

  expect(getNativeProps('Marker').title).toBe('Gas leak, Severe');
});

test('reports a marker press by id', () => {
  const onMarkerPress = jest.fn();
  renderMap({ markers: [MARKER], onMarkerPress });

  getNativeProps('Marker').onPress();

  expect(onMarkerPress).toHaveBeenCalledWith('event');
});

test('does not report a marker press as a tap on the map', () => {
  const onPress = jest.fn();
  renderMap({ onPress });

  for (const action of ['marker-press', 'press']) {
    getNativeProps('MapView').onPress({ nativeEvent: { action, coordinate: NATIVE_POINT } });
  }

  expect(onPress.mock.calls).toEqual([[POINT]]);
});

test('reports where the pin is dropped', () => {
  const onDragEnd = jest.fn();
  renderMap({ pin: { coordinates: { lat: 43, lng: 5 }, onDragEnd } });

  getNativeProps('Marker').onDragEnd({ nativeEvent: { coordinate: NATIVE_POINT } });

  expect(onDragEnd).toHaveBeenCalledWith(POINT);
});

test('leaves touches to the parent when it is not interactive', () => {
  renderMap({ isInteractive: false });

  expect(screen.root).toHaveProp('pointerEvents', 'none');
});
