import { Platform } from 'react-native';
import * as library from 'react-native-permissions';
import {
  locationPermissions,
  notificationPermissions,
  requestCameraPermission,
} from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ANDROID, IOS } = library.PERMISSIONS;

function setLocationStatuses({ foreground = 'granted', background = 'denied', isPrecise = true }) {
  const statuses = {
    [IOS.LOCATION_WHEN_IN_USE]: foreground,
    [IOS.LOCATION_ALWAYS]: background,
    [ANDROID.ACCESS_COARSE_LOCATION]: foreground,
    [ANDROID.ACCESS_FINE_LOCATION]: isPrecise ? foreground : 'denied',
    [ANDROID.ACCESS_BACKGROUND_LOCATION]: background,
  };
  library.check.mockImplementation(async permission => statuses[permission]);
  library.request.mockImplementation(async permission => statuses[permission]);
  library.requestMultiple.mockResolvedValue(statuses);
  library.checkLocationAccuracy.mockResolvedValue(isPrecise ? 'full' : 'reduced');
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('reads the location permission without prompting', async () => {
  setLocationStatuses({});

  expect(await locationPermissions.getPermission()).toEqual({
    foreground: 'granted',
    background: 'denied',
    isApproximate: false,
  });
  expect(library.request).not.toHaveBeenCalled();
});

test('reports an approximate location as granted', async () => {
  setLocationStatuses({ isPrecise: false });

  expect(await locationPermissions.requestForegroundPermission()).toMatchObject({
    foreground: 'granted',
    isApproximate: true,
  });
});

test.each([
  ['granted', 1],
  ['blocked', 0],
])(
  'with the foreground permission %s, makes %i background request',
  async (foreground, expectedCount) => {
    setLocationStatuses({ foreground, background: 'granted' });

    const { background } = await locationPermissions.requestBackgroundPermission();

    expect(background).toBe(foreground);
    expect(
      library.request.mock.calls.filter(([name]) => /ALWAYS|BACKGROUND/.test(name)),
    ).toHaveLength(expectedCount);
  },
);

test('treats an unavailable background permission as granted only on Android', async () => {
  setLocationStatuses({ background: 'unavailable' });

  const { background } = await locationPermissions.getPermission();

  expect(background).toBe(Platform.select({ android: 'granted', ios: 'blocked' }));
});

test('reports a blocked notification permission', async () => {
  library.requestNotifications.mockResolvedValue({ status: 'blocked' });

  expect(await notificationPermissions.requestPermission()).toBe('blocked');
});

test('needs the camera permission only on iOS', async () => {
  library.request.mockResolvedValue('blocked');

  expect(await requestCameraPermission()).toBe(
    Platform.select({ android: 'granted', ios: 'blocked' }),
  );
});
