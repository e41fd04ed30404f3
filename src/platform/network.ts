import type { Unsubscribe } from './types';

export interface NetworkMonitor {
  /** True until the system reports no connection. The server can be unreachable while it is true. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
