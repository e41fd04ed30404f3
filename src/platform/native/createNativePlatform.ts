import { SsePushGateway } from '../../services/SsePushGateway';
import type { BackgroundTaskScheduler } from '../backgroundTasks';
import type { Platform } from '../Platform';
import { appStateMonitor } from './appState';
import { registerPeriodicFetch } from './backgroundFetch';
import { BackgroundLocationUpdates } from './backgroundLocation';
import { enableBackgroundTimers } from './backgroundTimers';
import { readConfig } from './config';
import { eventStreamClient } from './eventStreams';
import { FileDirectory } from './FileDirectory';
import { createFileCache } from './files';
import { GoogleMapView } from './GoogleMapView';
import { pickImage } from './imagePicker';
import { resizeToJpeg } from './imageResizer';
import { createKeychain } from './keychain';
import { getSystemLanguages } from './languages';
import { createLinkHandler } from './links';
import { createLocationProvider } from './location';
import { NativePdfView } from './NativePdfView';
import { createNetworkMonitor, refreshNetworkStatus } from './network';
import { createNotificationCenter } from './notifications';
import {
  locationPermissions,
  notificationPermissions,
  openNotificationSettings,
  requestCameraPermission,
} from './permissions';
import { createPhotoStore } from './photos';
import { getRandomBytes } from './random';
import { hideSplashScreen } from './splashScreen';
import { createStorage } from './storage';

function createBackgroundTaskScheduler(): BackgroundTaskScheduler {
  const locationUpdates = new BackgroundLocationUpdates(locationPermissions, appStateMonitor);
  return {
    registerHandler(handler) {
      const runTask = enableBackgroundTimers(async task => {
        await refreshNetworkStatus();
        await handler(task);
      });
      registerPeriodicFetch(runTask);
      locationUpdates.registerHandler(runTask);
    },
    setLocationUpdatesEnabled: isEnabled => locationUpdates.setEnabled(isEnabled),
  };
}

/** Subscribes to native events for the life of the process: call it once. */
export function createNativePlatform(): Platform {
  const storage = createStorage();
  const platform: Platform = {
    config: readConfig(),
    fetch: (input, init) => fetch(input, init),
    eventStreams: eventStreamClient,
    createPushGateway: credentials => new SsePushGateway(platform, credentials),
    appState: appStateMonitor,
    network: createNetworkMonitor(),
    location: createLocationProvider(locationPermissions),
    backgroundTasks: createBackgroundTaskScheduler(),
    notifications: createNotificationCenter(notificationPermissions),
    storage,
    keychain: createKeychain(storage),
    photos: createPhotoStore({
      directory: new FileDirectory('photos'),
      requestCameraPermission,
      pickImage,
      resizeToJpeg,
    }),
    files: createFileCache(new FileDirectory('downloads')),
    links: createLinkHandler(openNotificationSettings),
    getSystemLanguages,
    getRandomBytes,
    hideSplashScreen,
    MapView: GoogleMapView,
    PdfView: NativePdfView,
  };
  appStateMonitor.onChange(() => void refreshNetworkStatus());
  return platform;
}
