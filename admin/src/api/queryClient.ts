import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from './client';
import { SESSION_QUERY_KEY } from './session';

/** Refetch period of everything that can change during a crisis. */
export const POLL_INTERVAL_MS = 5_000;

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError: error => {
      if (hasErrorCode(error, 'unauthorized')) {
        void queryClient.invalidateQueries({ queryKey: SESSION_QUERY_KEY });
      }
    },
  }),
  mutationCache: new MutationCache({
    // A mutation stays pending until the page shows its result.
    onSuccess: () => queryClient.invalidateQueries(),
    // A refusal often means that the session expired or that someone else changed the data.
    onError: () => void queryClient.invalidateQueries(),
  }),
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: POLL_INTERVAL_MS,
      retry: (failureCount, error) => failureCount < 1 && !(error instanceof ApiError),
    },
    // The default mode would hold an offline publication and send it unannounced on reconnection.
    mutations: { networkMode: 'always' },
  },
});
