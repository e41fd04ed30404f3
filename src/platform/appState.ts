import type { Unsubscribe } from './types';

export type AppStateStatus = 'active' | 'background';

export interface AppStateMonitor {
  /** `background` in a headless task. */
  getStatus(): AppStateStatus;
  onChange(listener: (status: AppStateStatus) => void): Unsubscribe;
}
