import type { Topic } from '../src/api/schema';
import { TOPICS } from '../src/api/schemas/notifications';
import { ListenerSet } from '../src/platform/ListenerSet';
import type { PushGateway, PushMessage } from '../src/platform/pushGateway';
import type { Unsubscribe } from '../src/platform/types';
import { matchesTopics } from '../src/services/rules/notifications';

export interface PushScriptStep {
  /** Counted from the subscription. */
  delaySeconds: number;
  message: PushMessage;
}

/** Emits the messages of a script, and those that a test passes to `emitMessage`. */
export class FakePushGateway implements PushGateway {
  topics: readonly Topic[] = TOPICS;
  private readonly token = `fake-${Math.random().toString(36).slice(2)}`;
  private readonly listeners = new ListenerSet<PushMessage>();

  constructor(private readonly script: readonly PushScriptStep[] = []) {}

  register(): Promise<string> {
    return Promise.resolve(this.token);
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    const removeListener = this.listeners.add(listener);
    const timers = this.script.map(({ delaySeconds, message }) =>
      setTimeout(() => listener(this.filterByTopics(message)), delaySeconds * 1000),
    );
    return () => {
      removeListener();
      timers.forEach(timer => clearTimeout(timer));
    };
  }

  setTopics(topics: Topic[]): void {
    this.topics = topics;
  }

  emitMessage(message: PushMessage): void {
    this.listeners.emit(this.filterByTopics(message));
  }

  private filterByTopics(message: PushMessage): PushMessage {
    return message.filter(notification => matchesTopics(notification, this.topics));
  }
}
