import { hasErrorCode } from '../api/ApiError';
import { deleteDevice, putRegistration } from '../api/devices';
import type { DeviceCredentials, PushGateway } from '../platform/pushGateway';
import { dataErased } from '../store/actions';
import { selectNow, selectRegistration } from '../store/selectors';
import {
  registrationFailed,
  registrationStarted,
  registrationSucceeded,
} from '../store/slices/identitySlice';
import { createCredentials, loadCredentials } from './credentials';
import { SerialQueue } from './scheduling/SerialQueue';
import type { ServiceContext } from './ServiceContext';

const RENEWAL_DELAY_MS = 60 * 60 * 1000;
/** A request that timed out can still reach the server after a later one, and overwrite it. */
export const RENEWAL_DELAY_AFTER_FAILURE_MS = 60 * 1000;

interface Identity {
  credentials: DeviceCredentials;
  gateway: PushGateway;
}

/** Owns the device's credentials and its registration on the server. */
export class DeviceService {
  /** One registration request at a time, so that a slow one never overwrites a later one. */
  private readonly queue = new SerialQueue();
  private identity: Promise<Identity> | null = null;
  private acknowledged: { json: string; renewAt: number } | null = null;
  private hasFailedAttempt = false;

  constructor(private readonly context: ServiceContext) {}

  async getCredentials(): Promise<DeviceCredentials> {
    return (await this.getIdentity()).credentials;
  }

  async getGateway(): Promise<PushGateway> {
    return (await this.getIdentity()).gateway;
  }

  /** Sends the current registration, unless the server has recently acknowledged the same one. */
  ensureRegistered(): Promise<void> {
    return this.queue.enqueue(async () => {
      try {
        await this.sendRegistration();
      } catch (error) {
        this.acknowledged = null;
        this.hasFailedAttempt = true;
        this.context.store.dispatch(registrationFailed());
        throw error;
      }
    });
  }

  /** Calls a device route. When the server does not know the device, registers and retries once. */
  async sendRequest<T>(send: (credentials: DeviceCredentials) => Promise<T>): Promise<T> {
    const credentials = await this.getCredentials();
    try {
      return await send(credentials);
    } catch (error) {
      const wasErased = credentials !== (await this.getCredentials());
      if (wasErased || !hasErrorCode(error, 'unknownDevice')) {
        throw error;
      }
      this.acknowledged = null;
      await this.ensureRegistered();
      return send(credentials);
    }
  }

  /**
   * Deletes the device on the server, then replaces the credentials and dispatches `dataErased`.
   * When the request fails nothing changes, since only the old secret can delete that data.
   */
  eraseIdentity(): Promise<void> {
    const { api, platform, store } = this.context;
    return this.queue.enqueue(async () => {
      this.acknowledged = null;
      try {
        await deleteDevice(api, await this.getCredentials());
      } catch (error) {
        if (!hasErrorCode(error, 'unknownDevice')) {
          throw error;
        }
      }
      this.identity = Promise.resolve(this.createIdentity(await createCredentials(platform)));
      store.dispatch(dataErased());
    });
  }

  private createIdentity(credentials: DeviceCredentials): Identity {
    return { credentials, gateway: this.context.platform.createPushGateway(credentials) };
  }

  private getIdentity(): Promise<Identity> {
    this.identity ??= loadCredentials(this.context.platform).then(
      credentials => this.createIdentity(credentials),
      (error: unknown) => {
        this.identity = null;
        throw error;
      },
    );
    return this.identity;
  }

  private async sendRegistration(): Promise<void> {
    const { api, store } = this.context;
    const { credentials, gateway } = await this.getIdentity();
    const registration = selectRegistration(store.getState());
    const json = JSON.stringify(registration);
    if (this.acknowledged?.json === json && Date.now() < this.acknowledged.renewAt) {
      return;
    }
    store.dispatch(registrationStarted());
    gateway.setTopics(registration.topics);
    await putRegistration(api, credentials, {
      ...registration,
      pushToken: await gateway.register(),
    });
    const delayMs = this.hasFailedAttempt ? RENEWAL_DELAY_AFTER_FAILURE_MS : RENEWAL_DELAY_MS;
    this.acknowledged = { json, renewAt: Date.now() + delayMs };
    this.hasFailedAttempt = false;
    store.dispatch(registrationSucceeded(new Date(selectNow(store.getState())).toISOString()));
  }
}
