import { useCallback, useState } from 'react';
import { useRuntime } from './useRuntime';

interface Refresh {
  isRefreshing: boolean;
  refresh: () => void;
}

/** For pull to refresh and retry buttons. A failure shows in the situation and the content. */
export function useRefresh(municipalityId: string | null): Refresh {
  const { content, delivery, snapshots } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(() => {
    setIsRefreshing(true);
    delivery.requestSync();
    void Promise.allSettled([snapshots.refreshAll(), content.refreshContent(municipalityId)]).then(
      () => setIsRefreshing(false),
    );
  }, [content, delivery, snapshots, municipalityId]);

  return { isRefreshing, refresh };
}
