import { type ApiClient, type Cached, DOWNLOAD_TIMEOUT_MS, requestConditional } from './client';
import type { MunicipalityContent, SharedContent } from './schema';
import { municipalityContentSchema, sharedContentSchema } from './schemas/content';

export async function fetchSharedContent(
  api: ApiClient,
  cached: Cached<SharedContent> | null,
): Promise<Cached<SharedContent>> {
  const { resource } = await requestConditional(
    sharedContentSchema,
    cached,
    options => api.GET('/content', options),
    DOWNLOAD_TIMEOUT_MS,
  );
  return resource;
}

export async function fetchMunicipalityContent(
  api: ApiClient,
  id: string,
  cached: Cached<MunicipalityContent> | null,
): Promise<Cached<MunicipalityContent>> {
  const { resource } = await requestConditional(
    municipalityContentSchema,
    cached,
    options => api.GET('/municipalities/{id}/content', { ...options, params: { path: { id } } }),
    DOWNLOAD_TIMEOUT_MS,
  );
  return resource;
}
