import type { NotificationChannel } from '../../src/api/schema';
import type { AppStateStatus } from '../../src/platform/appState';
import type { ShareContent, SystemSettingsPage } from '../../src/platform/links';
import { ListenerSet } from '../../src/platform/ListenerSet';
import type { LocalNotification, NotificationData } from '../../src/platform/notifications';
import type { PhotoResult } from '../../src/platform/photos';
import type { PermissionStatus, Unsubscribe } from '../../src/platform/types';
import type { Coordinates } from '../../src/services/rules/geometry';

/** `grantOnRequest` reads as `denied` until the app requests it. `denied` refuses every request. */
export type FakePermission = PermissionStatus | 'grantOnRequest';

export interface FakePermissions {
  locationPermission: FakePermission;
  backgroundLocationPermission: FakePermission;
  notificationPermission: FakePermission;
}

export interface FakeDeviceState extends FakePermissions {
  appState: AppStateStatus;
  isOnline: boolean;
  systemLanguages: string[];
  /** Null when the device has no fix. */
  position: Coordinates | null;
  isLocationApproximate: boolean;
  areLocationServicesEnabled: boolean;
  areBackgroundLocationUpdatesEnabled: boolean;
  /** With `pending`, the camera or the gallery stays open. */
  photoPickerOutcome: PhotoResult['status'] | 'pending';
  blockedChannels: NotificationChannel[];
  displayedNotifications: LocalNotification[];
  /** Every call to `display`, oldest first. */
  notificationHistory: LocalNotification[];
  notificationGroupTitle: string | null;
  initialNotificationPress: NotificationData | null;
  initialUrl: string | null;
  canOpenUrls: boolean;
  openedUrls: string[];
  openedSettingsPages: SystemSettingsPage[];
  sharedContents: ShareContent[];
}

const DEFAULT_STATE: FakeDeviceState = {
  appState: 'active',
  isOnline: true,
  systemLanguages: ['fr'],
  locationPermission: 'grantOnRequest',
  backgroundLocationPermission: 'grantOnRequest',
  notificationPermission: 'grantOnRequest',
  position: null,
  isLocationApproximate: false,
  areLocationServicesEnabled: true,
  areBackgroundLocationUpdatesEnabled: false,
  photoPickerOutcome: 'success',
  blockedChannels: [],
  displayedNotifications: [],
  notificationHistory: [],
  notificationGroupTitle: null,
  initialNotificationPress: null,
  initialUrl: null,
  canOpenUrls: true,
  openedUrls: [],
  openedSettingsPages: [],
  sharedContents: [],
};

/** The operating system's state, which the fake adapters share. It is serializable as JSON. */
export class FakeDevice {
  state: Readonly<FakeDeviceState>;
  private readonly listeners = new ListenerSet<FakeDeviceState>();

  constructor(initialState: Partial<FakeDeviceState> = {}) {
    this.state = { ...DEFAULT_STATE, ...initialState };
  }

  update(changes: Partial<FakeDeviceState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.emit(this.state);
  }

  onUpdate(listener: (state: FakeDeviceState) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  onChange<Key extends keyof FakeDeviceState>(
    key: Key,
    listener: (value: FakeDeviceState[Key]) => void,
  ): Unsubscribe {
    let lastValue = this.state[key];
    return this.onUpdate(() => {
      if (this.state[key] !== lastValue) {
        lastValue = this.state[key];
        listener(lastValue);
      }
    });
  }

  getPermission(name: keyof FakePermissions): PermissionStatus {
    const permission = this.state[name];
    return permission === 'grantOnRequest' ? 'denied' : permission;
  }

  requestPermission(name: keyof FakePermissions): PermissionStatus {
    if (this.state[name] === 'grantOnRequest') {
      this.update({ [name]: 'granted' });
    }
    return this.getPermission(name);
  }
}
