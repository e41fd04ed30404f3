import type { UnknownAction } from '@reduxjs/toolkit';
import type { LocalNotification } from '../../src/platform/notifications';
import { createRuntime, type Runtime } from '../../src/services/runtime';
import { SsePushGateway } from '../../src/services/SsePushGateway';
import {
  type LocationMode,
  locationModeChanged,
  manualMunicipalityChanged,
  onboardingCompleted,
} from '../../src/store/slices/settingsSlice';
import type { RootState } from '../../src/store/store';
import { BERRE } from '../demo/municipalities';
import { createFakePlatform, type FakePlatform } from '../fakes/createFakePlatform';
import type { FakeDeviceState } from '../fakes/FakeDevice';
import { FakeServer } from './FakeServer';
import { flushPromises } from './time';

/** Every field of the device state is an option too: `position`, `isOnline`, the permissions… */
export interface TestPhoneOptions extends Partial<FakeDeviceState> {
  server?: FakeServer;
  /** False gives a first launch. By default onboarding is complete and notifications are allowed. */
  isOnboarded?: boolean;
  /** The manual choice: Berre-l’Étang by default, and none with a `locationMode`. */
  municipalityId?: string | null;
  /** Also grants the permissions that the mode needs. */
  locationMode?: LocationMode;
  /** Dispatched before the services start. */
  actions?: UnknownAction[];
}

const startedRuntimes: Runtime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach(runtime => runtime.stop()));

/** The real runtime and push gateway on a fake device, in English by default. */
export class TestPhone {
  readonly server: FakeServer;
  readonly platform: FakePlatform;
  runtime!: Runtime;
  private readonly initialActions: UnknownAction[];

  constructor({
    server = new FakeServer(),
    isOnboarded = true,
    locationMode = 'off',
    municipalityId = locationMode === 'off' ? BERRE.id : null,
    actions = [],
    ...deviceState
  }: TestPhoneOptions = {}) {
    this.server = server;
    this.platform = createFakePlatform({
      handleRequest: server.handleRequest,
      deviceState: {
        systemLanguages: ['en'],
        ...(isOnboarded && { notificationPermission: 'granted' }),
        ...(locationMode !== 'off' && { locationPermission: 'granted' }),
        ...(locationMode === 'background' && { backgroundLocationPermission: 'granted' }),
        ...deviceState,
      },
    });
    this.platform.createPushGateway = credentials => new SsePushGateway(this.platform, credentials);
    const onboardingActions = [
      locationModeChanged(locationMode),
      manualMunicipalityChanged(municipalityId),
      onboardingCompleted(),
    ];
    this.initialActions = [...(isOnboarded ? onboardingActions : []), ...actions];
  }

  /** Starts a process on the stored state. */
  async launch(): Promise<void> {
    this.runtime = createRuntime(this.platform);
    startedRuntimes.push(this.runtime);
    await this.runtime.ready;
    this.initialActions.splice(0).forEach(action => this.runtime.store.dispatch(action));
    this.runtime.start();
    await flushPromises();
  }

  /** Stores the pending changes, stops the process, applies `changes` and starts a new one. */
  async restart(changes: Partial<FakeDeviceState> = {}): Promise<void> {
    await this.runtime.flushStore();
    this.runtime.stop();
    this.platform.device.update(changes);
    await this.launch();
  }

  async updateDevice(changes: Partial<FakeDeviceState>): Promise<void> {
    this.platform.device.update(changes);
    await flushPromises();
  }

  async dispatch(action: UnknownAction): Promise<void> {
    this.runtime.store.dispatch(action);
    await flushPromises();
  }

  getState(): RootState {
    return this.runtime.store.getState();
  }

  getDisplayedNotifications(): LocalNotification[] {
    return this.platform.device.state.displayedNotifications;
  }

  /** Every notification ever displayed, oldest first. */
  getNotificationHistory(): LocalNotification[] {
    return this.platform.device.state.notificationHistory;
  }
}

/** For service tests: mounts no component. */
export async function launchPhone(options?: TestPhoneOptions): Promise<TestPhone> {
  const phone = new TestPhone(options);
  await phone.launch();
  return phone;
}
