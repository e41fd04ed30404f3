import * as v from 'valibot';
import {
  type ApiClient,
  type Cached,
  DOWNLOAD_TIMEOUT_MS,
  requestConditional,
  requestJson,
} from './client';
import type { BoundaryCollection, Municipality } from './schema';
import { boundaryCollectionSchema, municipalitySchema } from './schemas/territory';

export function fetchMunicipalities(api: ApiClient): Promise<Municipality[]> {
  return requestJson(v.array(municipalitySchema), signal => api.GET('/municipalities', { signal }));
}

export async function fetchBoundaries(
  api: ApiClient,
  cached: Cached<BoundaryCollection> | null,
): Promise<Cached<BoundaryCollection>> {
  const { resource } = await requestConditional(
    boundaryCollectionSchema,
    cached,
    options => api.GET('/boundaries', options),
    DOWNLOAD_TIMEOUT_MS,
  );
  return resource;
}
