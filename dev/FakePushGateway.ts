import type { Topic } from '../src/api/schema';
import { TOPICS } from '../src/api/schemas/notifications';
import type { PushGateway, PushMessage } from '../src/platform/pushGateway';
import type { Unsubscribe } from '../src/platform/types';
import { matchesTopics } from '../src/services/rules/notifications';

interface PushScriptStep {
  /** Counted from the subscription. */
  delaySeconds: number;
  message: PushMessage;
}

/** Emits the messages of a script to each listener. */
export class FakePushGateway implements PushGateway {
  private topics: readonly Topic[] = TOPICS;
  private readonly token = `fake-${Math.random().toString(36).slice(2)}`;

  constructor(private readonly script: readonly PushScriptStep[] = []) {}

  register(): Promise<string> {
    return Promise.resolve(this.token);
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    const timers = this.script.map(({ delaySeconds, message }) =>
      setTimeout(() => listener(this.filterByTopics(message)), delaySeconds * 1000),
    );
    return () => timers.forEach(timer => clearTimeout(timer));
  }

  setTopics(topics: Topic[]): void {
    this.topics = topics;
  }

  private filterByTopics(message: PushMessage): PushMessage {
    return message.filter(notification => matchesTopics(notification, this.topics));
  }
}
