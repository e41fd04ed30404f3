import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  CrisisRequest,
  NotificationPreview,
  SituationStatistics,
  Snapshot,
} from '../../../src/api/schema';
import { api, readBody } from './client';
import { POLL_INTERVAL_MS } from './queryClient';

async function fetchSnapshot(id: string): Promise<Snapshot> {
  const request = api.GET('/municipalities/{id}/events', { params: { path: { id } } });
  const snapshot = await readBody(request);
  const { response } = await request;
  // After a 304 the body comes from the browser's cache, and only the header is current.
  return {
    ...snapshot,
    confirmedAt: response.headers.get('X-Confirmed-At') ?? snapshot.confirmedAt,
  };
}

export function useSnapshotQuery(municipalityId: string): UseQueryResult<Snapshot> {
  return useQuery({
    queryKey: ['snapshot', municipalityId],
    queryFn: () => fetchSnapshot(municipalityId),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useStatisticsQuery(municipalityId: string): UseQueryResult<SituationStatistics> {
  const params = { path: { id: municipalityId } };
  return useQuery({
    queryKey: ['statistics', params],
    queryFn: () => readBody(api.GET('/staff/municipalities/{id}/statistics', { params })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useCrisisPreviewQuery(
  municipalityId: string,
  body: CrisisRequest,
): UseQueryResult<NotificationPreview[]> {
  const params = { path: { id: municipalityId } };
  return useQuery({
    queryKey: ['crisisPreview', params, body],
    queryFn: () =>
      readBody(api.POST('/staff/municipalities/{id}/crisis/preview', { params, body })),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export async function setCrisisLevel(municipalityId: string, body: CrisisRequest): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.PUT('/staff/municipalities/{id}/crisis', { params, body }));
}

export async function setReporting(municipalityId: string, enabled: boolean): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.PUT('/staff/municipalities/{id}/reporting', { params, body: { enabled } }));
}
