import type { Unsubscribe } from '../platform/types';
import { clockOffsetChanged, clockTicked } from '../store/slices/clockSlice';
import type { AppStore } from '../store/store';

const TICK_INTERVAL_MS = 1000;
const DATE_HEADER_RESOLUTION_MS = 1000;

export function tickClock(store: AppStore): void {
  store.dispatch(clockTicked(Date.now()));
}

/** Advances the store's time, so that warnings start and expire and data turns stale with no fetch. */
export function startClock(store: AppStore): Unsubscribe {
  tickClock(store);
  const timer = setInterval(() => tickClock(store), TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * The server read `serverTime` between `requestStartTime` and now, which bounds the offset. An
 * offset outside those bounds becomes the upper one: data then looks older, never fresher.
 */
export function correctClock(store: AppStore, serverTime: number, requestStartTime: number): void {
  const minOffsetMs = serverTime - Date.now();
  const maxOffsetMs = serverTime + DATE_HEADER_RESOLUTION_MS - requestStartTime;
  const { offsetMs } = store.getState().clock;
  if (offsetMs < minOffsetMs || offsetMs > maxOffsetMs) {
    store.dispatch(clockOffsetChanged(maxOffsetMs));
  }
}
