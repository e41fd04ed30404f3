import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type { LocationPermission, LocationProvider } from '../location';
import type { NotificationCenter } from '../notifications';
import type { PermissionStatus } from '../types';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PERMISSIONS.ANDROID;
const { CAMERA, LOCATION_ALWAYS, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

const IS_IOS = Platform.OS === 'ios';
const FOREGROUND_LOCATION = IS_IOS ? LOCATION_WHEN_IN_USE : ACCESS_COARSE_LOCATION;
const BACKGROUND_LOCATION = IS_IOS ? LOCATION_ALWAYS : ACCESS_BACKGROUND_LOCATION;

export type LocationPermissions = Omit<LocationProvider, 'getCurrentPosition' | 'watchPosition'>;
export type NotificationPermissions = Pick<
  NotificationCenter,
  'getPermission' | 'requestPermission'
>;

function convertStatus(status: LibraryStatus): PermissionStatus {
  return status === 'granted' || status === 'denied' ? status : 'blocked';
}

/** Before Android 10 the permission is `unavailable`, and the foreground one covers the background. */
function convertBackgroundStatus(status: LibraryStatus): PermissionStatus {
  return !IS_IOS && status === 'unavailable' ? 'granted' : convertStatus(status);
}

async function isLocationApproximate(): Promise<boolean> {
  return IS_IOS
    ? (await checkLocationAccuracy()) === 'reduced'
    : (await check(ACCESS_FINE_LOCATION)) !== 'granted';
}

async function requestForegroundLocation(): Promise<LibraryStatus> {
  if (IS_IOS) {
    return request(LOCATION_WHEN_IN_USE);
  }
  // Android 12 ignores a request for the fine permission alone.
  const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return statuses[ACCESS_COARSE_LOCATION];
}

async function resolveLocationPermission(
  foregroundStatus: LibraryStatus,
  getBackgroundStatus: typeof check,
): Promise<LocationPermission> {
  const foreground = convertStatus(foregroundStatus);
  if (foreground !== 'granted') {
    return { foreground, background: foreground, isApproximate: false };
  }
  const background = convertBackgroundStatus(await getBackgroundStatus(BACKGROUND_LOCATION));
  return { foreground, background, isApproximate: await isLocationApproximate() };
}

export const locationPermissions: LocationPermissions = {
  getPermission: async () => resolveLocationPermission(await check(FOREGROUND_LOCATION), check),
  requestForegroundPermission: async () =>
    resolveLocationPermission(await requestForegroundLocation(), check),
  requestBackgroundPermission: async () =>
    resolveLocationPermission(await requestForegroundLocation(), request),
};

export const notificationPermissions: NotificationPermissions = {
  getPermission: async () => convertStatus((await checkNotifications()).status),
  requestPermission: async () =>
    convertStatus((await requestNotifications(['alert', 'sound'])).status),
};

/**
 * On iOS the image picker does not check the permission, and shows a black viewfinder without it.
 * Android delegates to the camera app, which needs none.
 */
export async function requestCameraPermission(): Promise<PermissionStatus> {
  return IS_IOS ? convertStatus(await request(CAMERA)) : 'granted';
}

export function openNotificationSettings(): Promise<void> {
  return openSettings('notifications');
}
