import { setImmediate } from 'node:timers/promises';

/** The fakes resolve through microtasks alone, so this waits for all work that needs no timer. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

/** Requires `jest.useFakeTimers()`. With a rendered app, wrap it in `act`. */
export async function advanceTime(durationMs: number): Promise<void> {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}
