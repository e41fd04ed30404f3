import { useSyncExternalStore } from 'react';
import { getServerTime } from '../api/client';

const TICK_INTERVAL_MS = 5_000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

// Rounded up, so that a warning that starts "now" is never shown as upcoming.
function getRoundedTime(): number {
  return Math.ceil(getServerTime() / TICK_INTERVAL_MS) * TICK_INTERVAL_MS;
}

/** The server's time in milliseconds. The component re-renders as it advances. */
export function useServerTime(): number {
  return useSyncExternalStore(subscribeToTicks, getRoundedTime);
}
