import { type ApiClient, createApiClient } from '../api/client';
import type { BackgroundTask } from '../platform/backgroundTasks';
import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/types';
import { networkStatusChanged } from '../store/slices/systemSlice';
import { type AppStore, createPersistentStore, type PersistentStore } from '../store/store';
import { AgentService } from './agent/AgentService';
import { startClock, tickClock } from './clock';
import { ContentService } from './ContentService';
import { DeliveryService } from './DeliveryService';
import { DeviceService } from './DeviceService';
import { LocationService } from './LocationService';
import { logUnexpectedError } from './logging';
import { ReportService } from './reports/ReportService';
import { waitForAll } from './scheduling/concurrency';
import type { ServiceContext } from './ServiceContext';
import { SnapshotService } from './SnapshotService';
import { refreshSystemStatus } from './systemStatus';

/** The process's one store and its services, shared by the screens and the headless task. */
export class Runtime implements ServiceContext {
  readonly api: ApiClient;
  readonly store: AppStore;
  readonly flushStore: PersistentStore['flushStore'];
  /** Resolves when the stored state and the permissions are in the store. Never rejects. */
  readonly ready: Promise<void>;

  readonly device: DeviceService;
  readonly delivery: DeliveryService;
  readonly snapshots: SnapshotService;
  readonly content: ContentService;
  readonly location: LocationService;
  readonly reports: ReportService;
  readonly agent: AgentService;

  private isStopped = false;
  private listenerCleanups: Unsubscribe[] = [];
  private foregroundCleanups: Unsubscribe[] = [];

  constructor(readonly platform: Platform) {
    const { store, flushStore, rehydrated } = createPersistentStore(platform.storage);
    this.api = createApiClient(platform);
    this.store = store;
    this.flushStore = flushStore;
    this.ready = waitForAll([rehydrated, refreshSystemStatus(this)]);

    this.device = new DeviceService(this);
    this.delivery = new DeliveryService(this, this.device);
    this.snapshots = new SnapshotService(this, () => this.delivery.requestSync());
    this.content = new ContentService(this);
    this.location = new LocationService(this);
    this.reports = new ReportService(this, this.device);
    this.agent = new AgentService(this, this.snapshots);
  }

  /** Call it once, synchronously at startup and outside React: a headless task mounts nothing. */
  start(): void {
    this.platform.backgroundTasks.registerHandler(task => this.runBackgroundTask(task));
    void this.ready.then(() => this.startServices());
  }

  /** Stops every timer, stream and listener. */
  stop(): void {
    this.isStopped = true;
    this.listenerCleanups.forEach(cleanup => cleanup());
    this.stopForegroundServices();
    this.delivery.stop();
  }

  /** Resolves the municipality, re-registers, and shows what is in force. Never rejects. */
  private async runBackgroundTask(task: BackgroundTask): Promise<void> {
    await this.ready;
    tickClock(this.store);
    await refreshSystemStatus(this);
    await this.location.runBackgroundTask(task).catch(logUnexpectedError);
    await waitForAll([
      this.flushStore('location'),
      this.delivery.syncNotifications(),
      this.snapshots.refreshAll(),
      this.reports.runBackgroundTask(),
    ]).catch(logUnexpectedError);
    await this.flushStore().catch(logUnexpectedError);
  }

  /**
   * Deletes the user's data on the server and on the phone, and starts again with a new device id.
   * Rejects, and erases nothing, when the server cannot be reached.
   */
  async eraseData(): Promise<void> {
    this.delivery.stop();
    try {
      await this.device.eraseIdentity();
      await waitForAll([
        this.delivery.cancelAllNotifications(),
        this.reports.eraseData(),
        this.agent.eraseData(),
        this.flushStore(),
      ]);
    } finally {
      if (!this.isStopped) {
        this.delivery.start();
      }
    }
  }

  private startServices(): void {
    if (this.isStopped) {
      return;
    }
    this.listenerCleanups = [
      this.platform.appState.onChange(status => {
        if (status === 'active') {
          void refreshSystemStatus(this);
        } else {
          this.flushStore().catch(logUnexpectedError);
        }
        this.restartForegroundServices();
      }),
      this.platform.network.onChange(isOnline => {
        this.store.dispatch(networkStatusChanged(isOnline));
        this.restartForegroundServices();
      }),
    ];
    this.restartForegroundServices();
  }

  /** A service does its work when it starts, so a restart also polls, syncs and reconnects. */
  private restartForegroundServices(): void {
    this.stopForegroundServices();
    if (this.platform.appState.getStatus() !== 'active') {
      return;
    }
    this.foregroundCleanups = [
      startClock(this.store),
      this.location.start(),
      this.snapshots.start(),
      this.content.start(),
      this.reports.start(),
      this.agent.start(),
    ];
    // Delivery continues in the background, for as long as the system lets the process run.
    this.delivery.start();
  }

  private stopForegroundServices(): void {
    this.foregroundCleanups.forEach(cleanup => cleanup());
    this.foregroundCleanups = [];
  }
}

export function createRuntime(platform: Platform): Runtime {
  return new Runtime(platform);
}
