import * as v from 'valibot';
import type { Unsubscribe } from '../platform/types';
import { type ApiClient, type Cached, requestConditional } from './client';
import { openEventStream, type StreamPlatform } from './eventStream';
import type { Snapshot } from './schema';
import { timestampSchema } from './schemas/common';
import { heartbeatSchema, snapshotSchema } from './schemas/snapshot';

interface SnapshotResponse {
  snapshot: Cached<Snapshot>;
  /** The `Date` header in epoch milliseconds, truncated to the second. */
  serverTime: number | null;
}

function getTimestampHeader(headers: Headers, name: string): string | null {
  const value = headers.get(name);
  return v.is(timestampSchema, value) ? value : null;
}

export async function fetchSnapshot(
  api: ApiClient,
  id: string,
  cached: Cached<Snapshot> | null,
): Promise<SnapshotResponse> {
  const { resource, headers } = await requestConditional(snapshotSchema, cached, options =>
    api.GET('/municipalities/{id}/events', { ...options, params: { path: { id } } }),
  );
  // The body can come from a cache, ours or the system's. The header is always current.
  const confirmedAt = getTimestampHeader(headers, 'X-Confirmed-At') ?? resource.data.confirmedAt;
  const date = getTimestampHeader(headers, 'Date');
  return {
    snapshot: { data: { ...resource.data, confirmedAt }, etag: resource.etag },
    serverTime: date === null ? null : Date.parse(date),
  };
}

/** A heartbeat repeats the stream's last snapshot with its new `confirmedAt`. */
export function openSnapshotStream(
  platform: StreamPlatform,
  id: string,
  onSnapshot: (snapshot: Snapshot) => void,
): Unsubscribe {
  let lastSnapshot: Snapshot | null = null;
  return openEventStream(platform, {
    path: `/municipalities/${encodeURIComponent(id)}/events/stream`,
    handlers: {
      snapshot: data => {
        lastSnapshot = v.parse(snapshotSchema, data);
        onSnapshot(lastSnapshot);
      },
      heartbeat: data => {
        const { confirmedAt } = v.parse(heartbeatSchema, data);
        if (lastSnapshot) {
          onSnapshot({ ...lastSnapshot, confirmedAt });
        }
      },
    },
  });
}
