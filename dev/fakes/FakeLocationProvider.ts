import type {
  LocationPermission,
  LocationProvider,
  PositionResult,
} from '../../src/platform/location';
import type { Unsubscribe } from '../../src/platform/types';
import type { FakeDevice } from './FakeDevice';

const PRECISE_ACCURACY_METERS = 10;
const APPROXIMATE_ACCURACY_METERS = 3000;

export function readPosition({ state }: FakeDevice): PositionResult {
  if (state.locationPermission !== 'granted') {
    return { status: 'permissionDenied' };
  }
  if (!state.areLocationServicesEnabled) {
    return { status: 'servicesDisabled' };
  }
  if (state.position === null) {
    return { status: 'unavailable' };
  }
  const accuracyMeters = state.isLocationApproximate
    ? APPROXIMATE_ACCURACY_METERS
    : PRECISE_ACCURACY_METERS;
  return { status: 'success', position: { ...state.position, accuracyMeters } };
}

export class FakeLocationProvider implements LocationProvider {
  constructor(private readonly device: FakeDevice) {}

  getPermission(): Promise<LocationPermission> {
    const foreground = this.device.getPermission('locationPermission');
    const isGranted = foreground === 'granted';
    return Promise.resolve({
      foreground,
      background: isGranted
        ? this.device.getPermission('backgroundLocationPermission')
        : foreground,
      isApproximate: isGranted && this.device.state.isLocationApproximate,
    });
  }

  requestForegroundPermission(): Promise<LocationPermission> {
    this.device.requestPermission('locationPermission');
    return this.getPermission();
  }

  requestBackgroundPermission(): Promise<LocationPermission> {
    if (this.device.requestPermission('locationPermission') === 'granted') {
      this.device.requestPermission('backgroundLocationPermission');
    }
    return this.getPermission();
  }

  getCurrentPosition(): Promise<PositionResult> {
    return Promise.resolve(readPosition(this.device));
  }

  watchPosition(listener: (result: PositionResult) => void): Unsubscribe {
    let isWatching = true;
    const emitPosition = (): void => {
      if (isWatching && this.device.state.appState === 'active') {
        listener(readPosition(this.device));
      }
    };
    const subscriptions = (['position', 'areLocationServicesEnabled', 'appState'] as const).map(
      key => this.device.onChange(key, emitPosition),
    );
    void Promise.resolve().then(emitPosition);
    return () => {
      isWatching = false;
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }
}
