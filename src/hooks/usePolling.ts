import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { logUnexpectedError } from '../services/logging';
import { useIsOnline } from './useSystem';

const SCREEN_POLL_INTERVAL_MS = 5000;

interface Polling {
  /** The last call to `task` rejected. */
  hasFailed: boolean;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

/** Runs `task` on focus, resume and reconnection, and at intervals while the screen is visible. */
export function usePolling(task: () => Promise<unknown>): Polling {
  const { appState } = usePlatform();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [hasFailed, setHasFailed] = useState(false);

  const refresh = useCallback(async () => {
    try {
      await task();
      setHasFailed(false);
    } catch (error) {
      logUnexpectedError(error);
      setHasFailed(true);
    }
  }, [task]);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let isPending = false;
    function runPoll(): void {
      if (!isPending && appState.getStatus() === 'active') {
        isPending = true;
        void refresh().then(() => (isPending = false));
      }
    }
    runPoll();
    const timer = setInterval(runPoll, SCREEN_POLL_INTERVAL_MS);
    const unsubscribe = appState.onChange(runPoll);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [appState, isFocused, isOnline, refresh]);

  return { hasFailed, refresh };
}
