import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { createLocationProvider } from './location';

jest.mock('react-native-geolocation-service', () => ({
  PositionError: { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2 },
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 7),
  clearWatch: jest.fn(),
}));

const NATIVE_POSITION = { coords: { latitude: 43.64, longitude: 5.1, accuracy: 12 } };
const SUCCESS = { status: 'success', position: { lat: 43.64, lng: 5.1, accuracyMeters: 12 } };
const SERVICES_DISABLED_MESSAGE = Platform.select({
  android: 'No location provider available.',
  ios: 'Location service is turned off',
});

function createProvider(foreground = 'granted') {
  return createLocationProvider({ getPermission: async () => ({ foreground }) });
}

function failSingleRequests(error) {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError(error));
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(NATIVE_POSITION));
});

test('returns the position with its accuracy', async () => {
  expect(await createProvider().getCurrentPosition()).toEqual(SUCCESS);
});

test('reads no position before the permission is requested', async () => {
  expect(await createProvider('denied').getCurrentPosition()).toEqual({
    status: 'permissionDenied',
  });
});

test.each([
  [{ code: 1 }, 'permissionDenied'],
  [{ code: 2, message: SERVICES_DISABLED_MESSAGE }, 'servicesDisabled'],
  [{ code: 3 }, 'unavailable'],
])('converts the error %j to %s', async (error, status) => {
  failSingleRequests(error);

  expect(await createProvider().getCurrentPosition()).toEqual({ status });
});

test('starts a watch with the current position', async () => {
  const result = await new Promise(resolve => createProvider().watchPosition(resolve));

  expect(result).toEqual(SUCCESS);
});

test('drops an initial timeout that arrives after a watched position', async () => {
  const listener = jest.fn();
  failSingleRequests({ code: 3 });

  createProvider().watchPosition(listener);
  Geolocation.watchPosition.mock.lastCall[0](NATIVE_POSITION);
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[SUCCESS]]);
});

test('delivers nothing after unsubscribing', async () => {
  const listener = jest.fn();

  const unsubscribe = createProvider().watchPosition(listener);
  unsubscribe();
  await new Promise(setImmediate);

  expect(listener).not.toHaveBeenCalled();
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
});
