import {
  keepPreviousData,
  useQuery,
  type DefinedUseQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Lang,
  ReportStatus,
  ReviewRequest,
  StaffReport,
  StaffReportPage,
  ThemeKey,
} from '../../../src/api/schema';
import { api, fetchLargeBody, readBody } from './client';
import { POLL_INTERVAL_MS } from './queryClient';

interface ReportFilter {
  status?: ReportStatus;
  themeId?: ThemeKey;
  from?: string;
  to?: string;
}

export function useReportsQuery(
  municipalityId: string,
  query: ReportFilter & { cursor?: string },
): UseQueryResult<StaffReportPage> {
  const params = { path: { id: municipalityId }, query };
  return useQuery({
    queryKey: ['reports', params],
    queryFn: () => readBody(api.GET('/staff/municipalities/{id}/reports', { params })),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useReportQuery(listedReport: StaffReport): DefinedUseQueryResult<StaffReport> {
  const params = { path: { id: listedReport.id } };
  return useQuery({
    queryKey: ['report', params],
    queryFn: () => readBody(api.GET('/staff/reports/{id}', { params })),
    initialData: listedReport,
    gcTime: 0,
  });
}

export function exportReports(
  municipalityId: string,
  query: ReportFilter & { lang: Lang },
): Promise<Blob> {
  return readBody(
    api.GET('/staff/municipalities/{id}/reports.csv', {
      params: { path: { id: municipalityId }, query },
      parseAs: 'blob',
      fetch: fetchLargeBody,
    }),
  );
}

export async function reviewReport(id: string, body: ReviewRequest): Promise<void> {
  await readBody(api.POST('/staff/reports/{id}/review', { params: { path: { id } }, body }));
}

export async function withdrawReport(id: string, rejectReason: string): Promise<void> {
  const body = { rejectReason };
  await readBody(api.POST('/staff/reports/{id}/withdraw', { params: { path: { id } }, body }));
}
