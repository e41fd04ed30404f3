import type { Coordinates } from '../services/rules/geometry';
import type { PermissionStatus, Unsubscribe } from './types';

export interface Position extends Coordinates {
  accuracyMeters: number;
}

export interface LocationPermission {
  foreground: PermissionStatus;
  background: PermissionStatus;
  /** The user granted only an approximate position, which can be kilometres off. */
  isApproximate: boolean;
}

export type PositionFailure = 'permissionDenied' | 'servicesDisabled' | 'unavailable';

export type PositionResult =
  { status: 'success'; position: Position } | { status: PositionFailure };

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  requestForegroundPermission(): Promise<LocationPermission>;
  /** Requests the foreground permission first when it is missing. */
  requestBackgroundPermission(): Promise<LocationPermission>;
  /** Never prompts and never rejects. A timeout gives `unavailable`. */
  getCurrentPosition(): Promise<PositionResult>;
  /** Foreground updates, starting with the current position. Subscribe again after a permission change. */
  watchPosition(listener: (result: PositionResult) => void): Unsubscribe;
}
