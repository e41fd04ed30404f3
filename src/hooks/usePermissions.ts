import type { LocationPermission } from '../platform/location';
import type { PermissionStatus } from '../platform/types';
import { requestNotificationPermission } from '../services/systemStatus';
import { selectEffectiveLocationMode } from '../store/selectors';
import type { LocationMode } from '../store/slices/settingsSlice';
import { useRuntime } from './useRuntime';
import { useAppSelector } from './useStore';

interface Permissions {
  notificationPermission: PermissionStatus;
  locationPermission: LocationPermission;
  /** The mode in effect, which the permission can hold below the requested one. */
  locationMode: LocationMode;
  /** Only prompts, as onboarding needs. */
  requestNotifications: () => Promise<PermissionStatus>;
  requestLocationMode: (mode: LocationMode) => Promise<LocationPermission>;
  /** Prompts, and opens the system settings when the permission is blocked. */
  enableNotifications: () => Promise<void>;
  enableLocationMode: (mode: LocationMode) => Promise<void>;
}

export function usePermissions(): Permissions {
  const runtime = useRuntime();
  const { location, platform } = runtime;

  return {
    notificationPermission: useAppSelector(state => state.system.notificationPermission),
    locationPermission: useAppSelector(state => state.system.locationPermission),
    locationMode: useAppSelector(selectEffectiveLocationMode),
    requestNotifications: () => requestNotificationPermission(runtime),
    requestLocationMode: mode => location.requestLocationMode(mode),
    enableNotifications: async () => {
      if ((await requestNotificationPermission(runtime)) === 'blocked') {
        await platform.links.openSystemSettings('notifications');
      }
    },
    enableLocationMode: async mode => {
      const permission = await location.requestLocationMode(mode);
      if (mode !== 'off' && [permission.foreground, permission[mode]].includes('blocked')) {
        await platform.links.openSystemSettings('app');
      }
    },
  };
}
