import type { PermissionStatus } from '../platform/types';
import {
  blockedChannelsChanged,
  locationPermissionChanged,
  networkStatusChanged,
  notificationPermissionChanged,
  systemLanguagesChanged,
} from '../store/slices/systemSlice';
import { logUnexpectedError } from './logging';
import { waitForAll } from './scheduling/concurrency';
import type { ServiceContext } from './ServiceContext';

/** Reads what the user can change outside the app. Never rejects. */
export async function refreshSystemStatus({ platform, store }: ServiceContext): Promise<void> {
  store.dispatch(systemLanguagesChanged(platform.getSystemLanguages()));
  store.dispatch(networkStatusChanged(platform.network.isOnline()));
  await waitForAll([
    platform.location.getPermission().then(locationPermissionChanged).then(store.dispatch),
    platform.notifications.getPermission().then(notificationPermissionChanged).then(store.dispatch),
    platform.notifications.getBlockedChannels().then(blockedChannelsChanged).then(store.dispatch),
  ]).catch(logUnexpectedError);
}

export async function requestNotificationPermission({
  platform,
  store,
}: ServiceContext): Promise<PermissionStatus> {
  const permission = await platform.notifications.requestPermission();
  store.dispatch(notificationPermissionChanged(permission));
  return permission;
}
