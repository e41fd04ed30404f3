import type { BackgroundTask } from '../platform/backgroundTasks';
import type { LocationPermission, Position, PositionResult } from '../platform/location';
import type { Unsubscribe } from '../platform/types';
import { selectBoundaries, selectEffectiveLocationMode } from '../store/selectors';
import { positionLost, positionReceived } from '../store/slices/locationSlice';
import { type LocationMode, locationModeChanged } from '../store/slices/settingsSlice';
import { locationPermissionChanged } from '../store/slices/systemSlice';
import { runStoreEffect, watchStore } from '../store/watchStore';
import { logUnexpectedError } from './logging';
import { findMunicipalityIdAt } from './rules/geometry';
import type { ServiceContext } from './ServiceContext';

/** Resolves positions to a municipality on the phone. A position stays in memory only. */
export class LocationService {
  constructor(private readonly context: ServiceContext) {}

  /** The permission must be in the store first, or the background updates would be switched off. */
  start(): Unsubscribe {
    const { store } = this.context;
    const cleanups = [
      runStoreEffect(store, selectEffectiveLocationMode, mode => this.applyMode(mode)),
      watchStore(store, selectBoundaries, () => {
        const { position } = store.getState().location;
        if (position) {
          this.storePosition(position);
        }
      }),
    ];
    return () => cleanups.forEach(cleanup => cleanup());
  }

  /**
   * Saves `mode` and requests the permission that it needs. A refused mode stays saved, so that it
   * takes effect when the user grants the permission in the system settings.
   */
  async requestLocationMode(mode: LocationMode): Promise<LocationPermission> {
    const { platform, store } = this.context;
    const requests = {
      off: () => platform.location.getPermission(),
      foreground: () => platform.location.requestForegroundPermission(),
      background: () => platform.location.requestBackgroundPermission(),
    };
    store.dispatch(locationModeChanged(mode));
    const permission = await requests[mode]();
    store.dispatch(locationPermissionChanged(permission));
    return permission;
  }

  /** Reads the position once. It never prompts, and reads nothing while the mode is `off`. */
  async refreshPosition(): Promise<PositionResult> {
    if (this.getMode() === 'off') {
      return { status: 'permissionDenied' };
    }
    const result = await this.context.platform.location.getCurrentPosition();
    this.storeResult(result);
    return result;
  }

  async runBackgroundTask(task: BackgroundTask): Promise<void> {
    if (this.getMode() !== 'background') {
      return;
    }
    if (task.type === 'locationChange') {
      this.storePosition(task.position);
    } else {
      await this.refreshPosition();
    }
  }

  private getMode(): LocationMode {
    return selectEffectiveLocationMode(this.context.store.getState());
  }

  private applyMode(mode: LocationMode): Unsubscribe | undefined {
    const { platform, store } = this.context;
    platform.backgroundTasks
      .setLocationUpdatesEnabled(mode === 'background')
      .catch(logUnexpectedError);
    if (mode === 'off') {
      store.dispatch(positionLost(null));
      return undefined;
    }
    return platform.location.watchPosition(result => this.storeResult(result));
  }

  private storeResult(result: PositionResult): void {
    if (result.status !== 'success') {
      this.context.store.dispatch(positionLost(result.status));
    } else if (this.getMode() !== 'off') {
      this.storePosition(result.position);
    }
  }

  private storePosition(position: Position): void {
    const { store } = this.context;
    const municipalityId = findMunicipalityIdAt(selectBoundaries(store.getState()), position);
    store.dispatch(positionReceived({ position, municipalityId }));
  }
}
