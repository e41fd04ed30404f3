import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
} from 'react-native-geolocation-service';
import type { LocationProvider, PositionResult } from '../location';
import type { LocationPermissions } from './permissions';

const COMMON_OPTIONS = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  // Without these, Android shows Google's accuracy dialog on each request and fails if it is refused.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;
// A background task has about 30 s, and must still reach the server after this timeout.
const SINGLE_REQUEST_OPTIONS = { ...COMMON_OPTIONS, timeout: 10_000, maximumAge: 30_000 };
const WATCH_OPTIONS = { ...COMMON_OPTIONS, distanceFilter: 25, interval: 10_000 };

const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';

function convertPosition({ coords }: GeoPosition): PositionResult {
  const position = { lat: coords.latitude, lng: coords.longitude, accuracyMeters: coords.accuracy };
  return { status: 'success', position };
}

function convertError({ code, message }: GeoError): PositionResult {
  if (code === PositionError.PERMISSION_DENIED) {
    return { status: 'permissionDenied' };
  }
  // iOS also uses POSITION_UNAVAILABLE for a missing fix, so only the message tells them apart.
  const areServicesDisabled =
    Platform.OS === 'ios'
      ? message === IOS_SERVICES_DISABLED_MESSAGE
      : code === PositionError.POSITION_UNAVAILABLE;
  return { status: areServicesDisabled ? 'servicesDisabled' : 'unavailable' };
}

export function createLocationProvider(permissions: LocationPermissions): LocationProvider {
  async function getCurrentPosition(): Promise<PositionResult> {
    // Before the first permission request, iOS reports nothing until the timeout.
    if ((await permissions.getPermission()).foreground === 'denied') {
      return { status: 'permissionDenied' };
    }
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        error => resolve(convertError(error)),
        SINGLE_REQUEST_OPTIONS,
      );
    });
  }

  return {
    ...permissions,
    getCurrentPosition,

    watchPosition(listener) {
      let needsInitialResult = true;
      const emitResult = (result: PositionResult): void => {
        needsInitialResult = false;
        listener(result);
      };
      const watchId = Geolocation.watchPosition(
        position => emitResult(convertPosition(position)),
        error => emitResult(convertError(error)),
        WATCH_OPTIONS,
      );
      // A watch has no timeout and ignores the cached position.
      void getCurrentPosition().then(result => {
        if (needsInitialResult) {
          emitResult(result);
        }
      });
      return () => {
        needsInitialResult = false;
        Geolocation.clearWatch(watchId);
      };
    },
  };
}
