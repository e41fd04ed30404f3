import * as v from 'valibot';
import { createBearerHeaders } from '../api/client';
import { openEventStream, type StreamPlatform } from '../api/eventStream';
import type { Topic } from '../api/schema';
import { notificationListSchema, TOPICS } from '../api/schemas/notifications';
import type { DeviceCredentials, PushGateway, PushMessage } from '../platform/pushGateway';
import type { Unsubscribe } from '../platform/types';
import { matchesTopics } from './rules/notifications';

/** The server addresses a stream by its device, so the token only names the transport. */
const PUSH_TOKEN = 'sse';

/** Receives notifications from the server's own stream, for as long as the process runs. */
export class SsePushGateway implements PushGateway {
  private topics: readonly Topic[] = TOPICS;

  constructor(
    private readonly platform: StreamPlatform,
    private readonly credentials: DeviceCredentials,
  ) {}

  register(): Promise<string> {
    return Promise.resolve(PUSH_TOKEN);
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    return openEventStream(this.platform, {
      path: `/devices/${this.credentials.deviceId}/notifications/stream`,
      headers: createBearerHeaders(this.credentials.deviceSecret),
      handlers: {
        notifications: data => {
          const notifications = v.parse(notificationListSchema, data);
          listener(notifications.filter(notification => matchesTopics(notification, this.topics)));
        },
      },
    });
  }

  setTopics(topics: Topic[]): void {
    this.topics = topics;
  }
}
