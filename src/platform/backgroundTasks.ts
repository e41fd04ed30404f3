import type { Position } from './location';

export type BackgroundTask =
  { type: 'locationChange'; position: Position } | { type: 'periodicFetch' };

/** The system can suspend the process as soon as the promise settles, or after about 30 s. */
export type BackgroundTaskHandler = (task: BackgroundTask) => Promise<void>;

export interface BackgroundTaskScheduler {
  /**
   * Registers `handler`, headless tasks included, and schedules the periodic fetch. Call it once,
   * synchronously at startup and outside React: a headless task mounts no component.
   */
  registerHandler(handler: BackgroundTaskHandler): void;
  /** Starts or stops significant-change updates. Does not start without the background permission. */
  setLocationUpdatesEnabled(isEnabled: boolean): Promise<void>;
}
