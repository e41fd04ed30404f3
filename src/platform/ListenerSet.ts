import type { Unsubscribe } from './types';

export class ListenerSet<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  get isEmpty(): boolean {
    return this.listeners.size === 0;
  }

  add(listener: (value: Value) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  }

  emit(value: Value): void {
    // Iterates over a copy, because a listener can add or remove listeners.
    for (const listener of [...this.listeners]) {
      if (this.listeners.has(listener)) {
        listener(value);
      }
    }
  }
}
