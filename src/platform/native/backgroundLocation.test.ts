import { Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { BackgroundLocationUpdates } from './backgroundLocation';

const mockState = { enabled: false };

jest.mock('react-native-background-geolocation', () => ({
  PersistMode: { None: 0 },
  LogLevel: { Off: 0 },
  ready: jest.fn(async () => {}),
  onLocation: jest.fn(),
  registerHeadlessTask: jest.fn(),
  startBackgroundTask: async () => 3,
  stopBackgroundTask: jest.fn(),
  getState: async () => mockState,
  start: async () => Object.assign(mockState, { enabled: true }),
  stop: async () => Object.assign(mockState, { enabled: false }),
}));

const LOCATION = { coords: { latitude: 43.47, longitude: 5.16, accuracy: 500 } };
const EXPECTED_TASK = {
  type: 'locationChange',
  position: { lat: 43.47, lng: 5.16, accuracyMeters: 500 },
};

function registerHandler(backgroundLocationPermission = 'granted') {
  const { location, appState, device } = createFakePlatform({
    deviceState: { locationPermission: 'granted', backgroundLocationPermission },
  });
  const handler = jest.fn(async () => {});
  const updates = new BackgroundLocationUpdates(location, appState);
  updates.registerHandler(handler);
  const [runHeadlessTask] = BackgroundGeolocation.registerHeadlessTask.mock.lastCall;
  return { updates, handler, device, runHeadlessTask };
}

async function emitLocation() {
  BackgroundGeolocation.onLocation.mock.lastCall[0](LOCATION);
  await new Promise(setImmediate);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockState.enabled = false;
});

test('configures the library to store and send no position', async () => {
  await registerHandler().updates.setEnabled(true);

  const [config] = BackgroundGeolocation.ready.mock.lastCall;
  expect(config.persistence).toEqual({ persistMode: BackgroundGeolocation.PersistMode.None });
  expect(config.http).toBeUndefined();
});

test('passes a location to the handler', async () => {
  const { handler } = registerHandler();

  await emitLocation();

  expect(handler.mock.calls).toEqual([[EXPECTED_TASK]]);
});

test('releases the extra time that it requests on iOS', async () => {
  registerHandler();

  await emitLocation();

  expect(BackgroundGeolocation.stopBackgroundTask.mock.calls).toEqual(
    Platform.select({ ios: [[3]], android: [] }),
  );
});

test('passes only final locations from the headless task', async () => {
  const { handler, runHeadlessTask } = registerHandler();

  await runHeadlessTask({ name: 'terminate', params: {} });
  await runHeadlessTask({ name: 'location', params: { ...LOCATION, sample: true } });
  await runHeadlessTask({ name: 'location', params: LOCATION });

  expect(handler.mock.calls).toEqual([[EXPECTED_TASK]]);
});

test.each([
  ['granted', true],
  ['denied', false],
])('with the permission %s, enabling sets enabled to %s', async (permission, expected) => {
  await registerHandler(permission).updates.setEnabled(true);

  expect(mockState.enabled).toBe(expected);
});

test('applies overlapping changes in order', async () => {
  const { updates } = registerHandler();

  await Promise.all([updates.setEnabled(true), updates.setEnabled(false)]);

  expect(mockState.enabled).toBe(false);
});

test('calls ready again on resume only on Android', async () => {
  const { device } = registerHandler();

  device.update({ appState: 'background' });
  device.update({ appState: 'active' });
  await new Promise(setImmediate);

  expect(BackgroundGeolocation.ready).toHaveBeenCalledTimes(
    Platform.select({ android: 2, ios: 1 }),
  );
});
