import type { Platform } from '../../../src/platform/Platform';
import { SsePushGateway } from '../../../src/services/SsePushGateway';
import { createFakePlatform, type FakePlatform } from '../../fakes/createFakePlatform';
import type { FakeDeviceState } from '../../fakes/FakeDevice';
import { FakePhotoStore } from '../../fakes/FakePhotoStore';
import { BrowserBlobStore, BrowserFileCache, BrowserKeyValueStorage } from './browserAdapters';
import { BrowserPdfView } from './BrowserPdfView';
import { createSamplePhoto } from './createSamplePhoto';
import { SvgMapView } from './SvgMapView';

const DEVICE_STATE_KEY = 'device';

export type PreviewPlatform = Platform &
  Pick<FakePlatform, 'device' | 'backgroundTasks' | 'notifications' | 'files' | 'links'>;

/** The stand-ins, connected to a real server, with state that survives a reload. */
export function createPreviewPlatform(apiUrl: string): PreviewPlatform {
  const deviceState = JSON.parse(
    localStorage.getItem(DEVICE_STATE_KEY) ?? '{}',
  ) as Partial<FakeDeviceState>;
  const fakes = createFakePlatform({
    apiUrl,
    handleRequest: fetch,
    deviceState: { ...deviceState, initialUrl: null },
  });
  fakes.device.onUpdate(state => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));

  const platform: PreviewPlatform = {
    ...fakes,
    createPushGateway: credentials => new SsePushGateway(platform, credentials),
    storage: new BrowserKeyValueStorage('storage:'),
    keychain: new BrowserKeyValueStorage('keychain:'),
    photos: new FakePhotoStore(fakes.device, new BrowserBlobStore('photos'), createSamplePhoto),
    files: new BrowserFileCache(fakes.fetch, new BrowserBlobStore('files')),
    MapView: SvgMapView,
    PdfView: BrowserPdfView,
  };
  return platform;
}
