import type { Platform } from '../platform/Platform';
import type { Unsubscribe } from '../platform/types';
import { getBackoffDelayMs } from '../services/scheduling/backoff';

/** Longer than two of the server's heartbeat intervals. */
export const STREAM_IDLE_TIMEOUT_MS = 60_000;

export type StreamPlatform = Pick<Platform, 'config' | 'eventStreams'>;

interface EventStreamOptions {
  path: string;
  headers?: Record<string, string>;
  /** By SSE event name. A handler receives the parsed JSON, and throws when it is invalid. */
  handlers: Record<string, (data: unknown) => void>;
}

/** Keeps an SSE stream open: it reconnects after a failure, invalid data or an idle timeout. */
export function openEventStream(
  platform: StreamPlatform,
  { path, headers, handlers }: EventStreamOptions,
): Unsubscribe {
  let closeConnection: Unsubscribe | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    closeConnection?.();
    closeConnection = undefined;
  }

  function scheduleReconnection(): void {
    disconnect();
    failureCount += 1;
    setTimer(connect, getBackoffDelayMs(failureCount));
  }

  function handleEvent(eventName: string, data: string): void {
    setTimer(scheduleReconnection, STREAM_IDLE_TIMEOUT_MS);
    try {
      handlers[eventName]?.(JSON.parse(data));
    } catch {
      scheduleReconnection();
      return;
    }
    failureCount = 0;
  }

  function connect(): void {
    setTimer(scheduleReconnection, STREAM_IDLE_TIMEOUT_MS);
    closeConnection = platform.eventStreams.open({
      url: platform.config.apiUrl + path,
      headers,
      eventNames: [...new Set([...Object.keys(handlers), 'heartbeat'])],
      onEvent: handleEvent,
      onClose: scheduleReconnection,
    });
  }

  connect();
  return disconnect;
}
