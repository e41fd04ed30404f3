import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AdminSettings, BoundaryCollection, Municipality } from '../../../src/api/schema';
import { api, readBody } from './client';
import { POLL_INTERVAL_MS } from './queryClient';

export function useSettingsQuery(): UseQueryResult<AdminSettings> {
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => readBody(api.GET('/admin-settings')),
    staleTime: 'static',
  });
}

export function useBoundariesQuery(): UseQueryResult<BoundaryCollection> {
  return useQuery({
    queryKey: ['boundaries'],
    queryFn: () => readBody(api.GET('/boundaries')),
    staleTime: 'static',
  });
}

export function useMunicipalitiesQuery(): UseQueryResult<Municipality[]> {
  return useQuery({
    queryKey: ['municipalities'],
    queryFn: async () => {
      const municipalities = await readBody(api.GET('/municipalities'));
      return municipalities.toSorted((left, right) =>
        left.name.fr.localeCompare(right.name.fr, 'fr'),
      );
    },
    refetchInterval: POLL_INTERVAL_MS,
  });
}
