import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Runtime } from '../services/runtime';
import { useRuntime } from './useRuntime';

const DEDUPLICATION_WINDOW_MS = 10_000;

interface Announcement {
  source: string;
  time: number;
}

const announcementsByRuntime = new WeakMap<Runtime, Map<string, Announcement>>();

/**
 * Returns a function that reads `message` to a screen reader. One alert reaches both Home and the
 * in-app banner, so it is dropped when another `source` has just announced the same `alertId`.
 */
export function useAnnouncer(
  source: 'home' | 'banner' = 'banner',
): (alertId: string, message: string) => void {
  const runtime = useRuntime();
  return useCallback(
    (alertId, message) => {
      const announcements = announcementsByRuntime.get(runtime) ?? new Map<string, Announcement>();
      announcementsByRuntime.set(runtime, announcements);
      const previous = announcements.get(alertId);
      const time = Date.now();
      if (
        previous &&
        previous.source !== source &&
        time - previous.time < DEDUPLICATION_WINDOW_MS
      ) {
        return;
      }
      announcements.set(alertId, { source, time });
      AccessibilityInfo.announceForAccessibility(message);
    },
    [runtime, source],
  );
}
