import type { Topic } from '../src/api/schema';
import { ListenerSet } from '../src/platform/ListenerSet';
import type { PushGateway, PushMessage } from '../src/platform/pushGateway';
import type { Unsubscribe } from '../src/platform/types';

export interface PushScriptStep {
  /** Counted from the subscription. */
  delaySeconds: number;
  message: PushMessage;
}

/** Emits the messages of a script, and those that a test passes to `emitMessage`. */
export class FakePushGateway implements PushGateway {
  /** Null until the app calls `setTopics`: every notification is then delivered. */
  topics: Topic[] | null = null;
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
    const isSubscribed = (topic: Topic): boolean => this.topics?.includes(topic) ?? true;
    return message.filter(({ kind, topics }) => kind === 'test' || topics.some(isSubscribed));
  }
}
