import type { Unsubscribe } from './types';

export interface EventStreamRequest {
  url: string;
  headers?: Record<string, string>;
  /** The SSE event names to receive. */
  eventNames: readonly string[];
  onEvent: (eventName: string, data: string) => void;
  /**
   * Called once when the stream fails or the server ends it, and never after the caller closes it.
   * `httpStatus` is the status of a refused request, otherwise null.
   */
  onClose: (httpStatus: number | null) => void;
}

export interface EventStreamClient {
  /** Opens one SSE connection and returns the function that closes it. It never reconnects. */
  open(request: EventStreamRequest): Unsubscribe;
}
