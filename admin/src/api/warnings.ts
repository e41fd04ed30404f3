import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  BulletinSourceStatus,
  CreateWarningRequest,
  NotificationPreview,
  StaffWarning,
  UpdateWarningRequest,
  WarningImportResult,
} from '../../../src/api/schema';
import { api, createUploadOptions, readBody } from './client';
import { POLL_INTERVAL_MS } from './queryClient';

const SOURCE_POLL_INTERVAL_MS = 60_000;

export function useWarningsQuery(municipalityId: string): UseQueryResult<StaffWarning[]> {
  const params = { query: { municipalityId } };
  return useQuery({
    queryKey: ['warnings', params],
    queryFn: () => readBody(api.GET('/staff/warnings', { params })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useWarningSourcesQuery(
  municipalityId: string,
): UseQueryResult<BulletinSourceStatus[]> {
  const params = { query: { municipalityId } };
  return useQuery({
    queryKey: ['warningSources', params],
    queryFn: () => readBody(api.GET('/staff/warning-sources', { params })),
    refetchInterval: SOURCE_POLL_INTERVAL_MS,
  });
}

export function previewWarning(body: CreateWarningRequest): Promise<NotificationPreview> {
  return readBody(api.POST('/staff/warnings/preview', { body }));
}

export async function createWarning(body: CreateWarningRequest): Promise<void> {
  await readBody(api.POST('/staff/warnings', { body }));
}

export function previewWarningUpdate(
  id: string,
  body: UpdateWarningRequest,
): Promise<NotificationPreview> {
  return readBody(api.POST('/staff/warnings/{id}/preview', { params: { path: { id } }, body }));
}

export async function updateWarning(id: string, body: UpdateWarningRequest): Promise<void> {
  await readBody(api.PUT('/staff/warnings/{id}', { params: { path: { id } }, body }));
}

export async function withdrawWarning(id: string): Promise<void> {
  await readBody(api.DELETE('/staff/warnings/{id}', { params: { path: { id } } }));
}

export function importBulletin(
  file: File,
  query: { dryRun: boolean },
): Promise<WarningImportResult> {
  return readBody(
    api.POST('/staff/warning-imports', { params: { query }, ...createUploadOptions(file) }),
  );
}
