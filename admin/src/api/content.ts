import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { MunicipalityContent, SharedContent, StoredFile } from '../../../src/api/schema';
import { api, createUploadOptions, readBody } from './client';

export type OrderedCollection = 'risks' | 'info-items' | 'contacts';

export function useContentQuery(municipalityId: string): UseQueryResult<MunicipalityContent> {
  const params = { path: { id: municipalityId } };
  return useQuery({
    queryKey: ['content', params],
    queryFn: () => readBody(api.GET('/municipalities/{id}/content', { params })),
  });
}

export function useSharedContentQuery(): UseQueryResult<SharedContent> {
  return useQuery({ queryKey: ['sharedContent'], queryFn: () => readBody(api.GET('/content')) });
}

export async function reorderCollection(
  municipalityId: string,
  collection: OrderedCollection,
  ids: string[],
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(
    api.PUT(`/staff/municipalities/{id}/${collection}/order`, { params, body: { ids } }),
  );
}

export function uploadFile(file: File): Promise<StoredFile> {
  return readBody(api.POST('/staff/files', createUploadOptions(file)));
}
