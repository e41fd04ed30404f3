import { useRuntime } from './useRuntime';

/** For pull to refresh and retry. It never rejects: a failure shows in the situation and content. */
export function useRefresh(municipalityId: string | null): () => Promise<unknown> {
  const { content, delivery, snapshots } = useRuntime();
  return () => {
    delivery.requestSync();
    return Promise.allSettled([snapshots.refreshAll(), content.refreshContent(municipalityId)]);
  };
}
