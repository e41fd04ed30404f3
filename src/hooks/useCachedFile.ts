import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from './useSystem';
import { useRuntime } from './useRuntime';

type FileState = { status: 'loading' | 'error'; uri: null } | { status: 'ready'; uri: string };

const LOADING: FileState = { status: 'loading', uri: null };

/**
 * The local copy of the server file at `path` (such as `/files/…`). It is downloaded once, and then
 * works offline. A failed download is retried when the network returns.
 */
export function useCachedFile(path: string): FileState & { retry: () => void } {
  const { content } = useRuntime();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ path: string; state: FileState } | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const setState = (state: FileState): void => {
      if (isCurrent) {
        setResult({ path, state });
      }
    };
    content.downloadFile(path).then(
      uri => setState({ status: 'ready', uri }),
      () => setState({ status: 'error', uri: null }),
    );
    return () => {
      isCurrent = false;
    };
  }, [content, path, isOnline, attemptCount]);

  const retry = useCallback(() => {
    setResult(null);
    setAttemptCount(count => count + 1);
  }, []);

  return { ...(result?.path === path ? result.state : LOADING), retry };
}
