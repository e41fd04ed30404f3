import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { AuditAction, AuditPage, Lang } from '../../../src/api/schema';
import { api, fetchLargeBody, readBody } from './client';
import { POLL_INTERVAL_MS } from './queryClient';

interface AuditFilter {
  action?: AuditAction;
  actor?: string;
  from?: string;
  to?: string;
}

export function useAuditLogQuery(
  municipalityId: string,
  query: AuditFilter & { cursor?: string; limit?: number },
): UseQueryResult<AuditPage> {
  const params = { path: { id: municipalityId }, query };
  return useQuery({
    queryKey: ['auditLog', params],
    queryFn: () => readBody(api.GET('/staff/municipalities/{id}/audit-log', { params })),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function exportAuditLog(
  municipalityId: string,
  query: AuditFilter & { lang: Lang },
): Promise<Blob> {
  return readBody(
    api.GET('/staff/municipalities/{id}/audit-log.csv', {
      params: { path: { id: municipalityId }, query },
      parseAs: 'blob',
      fetch: fetchLargeBody,
    }),
  );
}
