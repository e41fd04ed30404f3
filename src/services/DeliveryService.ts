import { fetchActiveNotifications, postTestNotification } from '../api/devices';
import type { PushMessage } from '../platform/pushGateway';
import type { Unsubscribe } from '../platform/types';
import { isSameJson } from '../store/isSameJson';
import { selectIsDeliveryEnabled, selectRegistration } from '../store/selectors';
import { watchStore } from '../store/watchStore';
import type { DeviceService } from './DeviceService';
import { logUnexpectedError } from './logging';
import { NotificationPresenter } from './NotificationPresenter';
import { retryWithBackoff } from './scheduling/backoff';
import { SerialQueue } from './scheduling/SerialQueue';
import type { ServiceContext } from './ServiceContext';

const MAINTENANCE_INTERVAL_MS = 30_000;

/** Keeps the device registered, and passes the gateway's and the fetch's lists to the presenter. */
export class DeliveryService {
  private readonly presenter: NotificationPresenter;
  private readonly fetchQueue = new SerialQueue();
  private lastMessage: PushMessage | null = null;
  private stopWatching: Unsubscribe | null = null;
  private stopListening: Unsubscribe | null = null;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    private readonly context: ServiceContext,
    private readonly device: DeviceService,
  ) {
    this.presenter = new NotificationPresenter(context);
  }

  /** Calling it again reconnects the gateway at once, with no backoff. */
  start(): void {
    this.stop();
    const unwatch = watchStore(
      this.context.store,
      state => selectIsDeliveryEnabled(state) && JSON.stringify(selectRegistration(state)),
      () => this.requestSync(),
    );
    const timer = setInterval(() => this.runMaintenance(), MAINTENANCE_INTERVAL_MS);
    this.stopWatching = () => {
      unwatch();
      clearInterval(timer);
    };
    this.requestSync();
  }

  stop(): void {
    this.stopWatching?.();
    this.stopListening?.();
    this.cancelRetry?.();
    this.stopWatching = null;
    this.stopListening = null;
  }

  /** Runs `syncNotifications` until it succeeds. Does nothing while the service is stopped. */
  requestSync(): void {
    if (this.stopWatching) {
      this.cancelRetry?.();
      this.cancelRetry = retryWithBackoff(() => this.syncNotifications());
    }
  }

  /** Registers, then fetches and shows the active notifications. */
  async syncNotifications(): Promise<void> {
    await this.presenter.cancelObsoleteNotifications();
    if (!selectIsDeliveryEnabled(this.context.store.getState())) {
      return;
    }
    try {
      await this.device.ensureRegistered();
    } finally {
      // The server can hold an earlier registration, which still delivers.
      await this.listenToGateway();
      await this.fetchQueue.enqueue(() => this.fetchAndShowNotifications());
    }
  }

  /** Resolves with the notification's id. The notification itself arrives as a real alert does. */
  async sendTestNotification(): Promise<string> {
    await this.device.ensureRegistered();
    const { id } = await this.device.sendRequest(credentials =>
      postTestNotification(this.context.api, credentials),
    );
    return id;
  }

  cancelAllNotifications(): Promise<void> {
    return this.presenter.showNotifications([]);
  }

  private runMaintenance(): void {
    this.presenter.cancelObsoleteNotifications().catch(logUnexpectedError);
    if (this.context.store.getState().identity.registrationStatus === 'registered') {
      this.device.ensureRegistered().catch(() => this.requestSync());
    }
  }

  private async listenToGateway(): Promise<void> {
    const gateway = await this.device.getGateway();
    if (this.stopWatching) {
      this.stopListening ??= gateway.onMessage(message => this.handleMessage(message));
    }
  }

  private handleMessage(message: PushMessage): void {
    this.lastMessage = message;
    this.presenter.showNotifications(message).catch(logUnexpectedError);
  }

  private async fetchAndShowNotifications(): Promise<void> {
    const initialMessage = this.lastMessage;
    const notifications = await this.device.sendRequest(credentials =>
      fetchActiveNotifications(this.context.api, credentials),
    );
    // A message that arrived meanwhile can be newer than this list, which would then cancel it.
    return this.lastMessage === initialMessage || isSameJson(this.lastMessage, notifications)
      ? this.presenter.showNotifications(notifications)
      : this.fetchAndShowNotifications();
  }
}
