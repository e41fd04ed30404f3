import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationChannel } from '../../api/schema';
import type { LocationPermission } from '../../platform/location';
import type { PermissionStatus } from '../../platform/types';

/** What the operating system reports. It is read at launch and on resume, and not stored. */
interface SystemState {
  isOnline: boolean;
  languages: string[];
  locationPermission: LocationPermission;
  notificationPermission: PermissionStatus;
  blockedChannels: NotificationChannel[];
}

const initialState: SystemState = {
  isOnline: true,
  languages: [],
  locationPermission: { foreground: 'denied', background: 'denied', isApproximate: false },
  notificationPermission: 'denied',
  blockedChannels: [],
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    networkStatusChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    systemLanguagesChanged(state, action: PayloadAction<string[]>) {
      state.languages = action.payload;
    },
    locationPermissionChanged(state, action: PayloadAction<LocationPermission>) {
      state.locationPermission = action.payload;
    },
    notificationPermissionChanged(state, action: PayloadAction<PermissionStatus>) {
      state.notificationPermission = action.payload;
    },
    blockedChannelsChanged(state, action: PayloadAction<NotificationChannel[]>) {
      state.blockedChannels = action.payload;
    },
  },
});

export const {
  networkStatusChanged,
  systemLanguagesChanged,
  locationPermissionChanged,
  notificationPermissionChanged,
  blockedChannelsChanged,
} = systemSlice.actions;
