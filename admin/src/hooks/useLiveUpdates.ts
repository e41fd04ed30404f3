import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useSnapshotQuery } from '../api/situation';

function subscribeToVisibility(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}

/** Refetches the page's data as soon as the municipality's stream reports a change. */
export function useLiveUpdates(municipalityId: string): void {
  const queryClient = useQueryClient();
  // HTTP/1.1 allows six connections per host, which hidden tabs would exhaust.
  const isVisible = useSyncExternalStore(subscribeToVisibility, () => focusManager.isFocused());
  // EventSource gives up after an HTTP error, so the next successful poll opens a new one.
  const isReachable = useSnapshotQuery(municipalityId).isSuccess;

  useEffect(() => {
    if (!isVisible || !isReachable) {
      return;
    }
    const stream = new EventSource(`/municipalities/${municipalityId}/events/stream`);
    stream.addEventListener('snapshot', () => void queryClient.invalidateQueries());
    return () => stream.close();
  }, [municipalityId, isVisible, isReachable, queryClient]);
}
