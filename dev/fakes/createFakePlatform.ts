import type { Platform } from '../../src/platform/Platform';
import { FakePushGateway } from '../FakePushGateway';
import { FakeBackgroundTaskScheduler } from './FakeBackgroundTaskScheduler';
import { FakeDevice, type FakeDeviceState } from './FakeDevice';
import { FakeEventStreamClient } from './FakeEventStreamClient';
import { FakeFileCache } from './FakeFileCache';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLinkHandler } from './FakeLinkHandler';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetwork, rejectRequest, type RequestHandler } from './FakeNetwork';
import { FakeNotificationCenter } from './FakeNotificationCenter';
import { FakePhotoStore } from './FakePhotoStore';

export interface FakePlatformOptions {
  apiUrl?: string;
  /** Answers requests, streams and downloads while the device is online. By default they fail. */
  handleRequest?: RequestHandler;
  deviceState?: Partial<FakeDeviceState>;
}

export interface FakePlatform extends Platform {
  device: FakeDevice;
  backgroundTasks: FakeBackgroundTaskScheduler;
  notifications: FakeNotificationCenter;
  storage: FakeKeyValueStorage;
  keychain: FakeKeyValueStorage;
  files: FakeFileCache;
  links: FakeLinkHandler;
}

/**
 * Loads in plain Node, so its two components render nothing. A caller that renders screens replaces
 * them with `FakeMapView` and `FakePdfView`.
 */
export function createFakePlatform({
  apiUrl = 'https://api.example',
  handleRequest = rejectRequest,
  deviceState,
}: FakePlatformOptions = {}): FakePlatform {
  const device = new FakeDevice(deviceState);
  // The browser's `fetch` throws when it is called as a method of another object.
  const network = new FakeNetwork(device, request => handleRequest(request));
  return {
    device,
    config: { apiUrl, appVersion: '1.0.0' },
    fetch: network.fetch,
    eventStreams: new FakeEventStreamClient(network),
    createPushGateway: () => new FakePushGateway(),
    appState: {
      getStatus: () => device.state.appState,
      onChange: listener => device.onChange('appState', listener),
    },
    network,
    location: new FakeLocationProvider(device),
    backgroundTasks: new FakeBackgroundTaskScheduler(device),
    notifications: new FakeNotificationCenter(device),
    storage: new FakeKeyValueStorage(),
    keychain: new FakeKeyValueStorage(),
    photos: new FakePhotoStore(device),
    files: new FakeFileCache(network.fetch),
    links: new FakeLinkHandler(device),
    getSystemLanguages: () => device.state.systemLanguages,
    getRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    hideSplashScreen: () => {},
    MapView: () => null,
    PdfView: () => null,
  };
}
