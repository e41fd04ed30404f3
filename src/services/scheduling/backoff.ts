import type { Unsubscribe } from '../../platform/types';
import { logUnexpectedError } from '../logging';

const BASE_DELAY_MS = 1000;
export const MAX_BACKOFF_DELAY_MS = 30_000;

/**
 * Doubles with `failureCount`, which starts at 1. Half of the delay is random, so that phones do
 * not all retry at once after an outage.
 */
export function getBackoffDelayMs(failureCount: number, maxDelayMs = MAX_BACKOFF_DELAY_MS): number {
  const delayMs = Math.min(maxDelayMs, BASE_DELAY_MS * 2 ** (failureCount - 1));
  return (delayMs * (1 + Math.random())) / 2;
}

/** Runs `task` now, and again after each failure, until it succeeds or is cancelled. */
export function retryWithBackoff(task: () => Promise<void>, maxDelayMs?: number): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  function runAttempt(attemptNumber: number): void {
    task().catch((error: unknown) => {
      logUnexpectedError(error);
      if (!isCancelled) {
        const delayMs = getBackoffDelayMs(attemptNumber, maxDelayMs);
        timer = setTimeout(() => runAttempt(attemptNumber + 1), delayMs);
      }
    });
  }

  runAttempt(1);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
