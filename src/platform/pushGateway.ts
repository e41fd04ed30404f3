import type { Notification, Topic } from '../api/schema';
import type { Unsubscribe } from './types';

/** Every notification that is active for this device. */
export type PushMessage = Notification[];

export interface PushGateway {
  /** Resolves with the push token. */
  register(): Promise<string>;
  /** A gateway holds a connection only while it has a listener. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  setTopics(topics: Topic[]): void;
}

export interface DeviceCredentials {
  deviceId: string;
  deviceSecret: string;
}

export type PushGatewayFactory = (credentials: DeviceCredentials) => PushGateway;
