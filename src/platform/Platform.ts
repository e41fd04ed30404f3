import type { ComponentType } from 'react';
import type { AppStateMonitor } from './appState';
import type { BackgroundTaskScheduler } from './backgroundTasks';
import type { AppConfig } from './config';
import type { EventStreamClient } from './eventStreams';
import type { FileCache } from './files';
import type { LinkHandler } from './links';
import type { LocationProvider } from './location';
import type { MapViewProps } from './map';
import type { NetworkMonitor } from './network';
import type { NotificationCenter } from './notifications';
import type { PdfViewProps } from './pdf';
import type { PhotoStore } from './photos';
import type { PushGatewayFactory } from './pushGateway';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device. Each entry point builds one. */
export interface Platform {
  config: AppConfig;
  /** Has no timeout on Android: give the request an abort signal. */
  fetch: (input: Request | string, init?: RequestInit) => Promise<Response>;
  eventStreams: EventStreamClient;
  createPushGateway: PushGatewayFactory;
  appState: AppStateMonitor;
  network: NetworkMonitor;
  location: LocationProvider;
  backgroundTasks: BackgroundTaskScheduler;
  notifications: NotificationCenter;
  /** Keep each value under 1 MB. Excluded from backups. */
  storage: KeyValueStorage;
  /** For secrets. Readable in background tasks, excluded from backups, empty after a reinstall. */
  keychain: KeyValueStorage;
  photos: PhotoStore;
  files: FileCache;
  links: LinkHandler;
  /** ISO 639 codes such as `fr`, in order of preference. */
  getSystemLanguages: () => string[];
  /** From a cryptographically secure generator. */
  getRandomBytes: (byteCount: number) => Uint8Array;
  hideSplashScreen: () => void;
  MapView: ComponentType<MapViewProps>;
  PdfView: ComponentType<PdfViewProps>;
}
