import type { CreateInfoItemRequest, UpdateInfoItemRequest } from '../../../src/api/schema';
import { api, readBody } from './client';

export async function createInfoItem(
  municipalityId: string,
  body: CreateInfoItemRequest,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.POST('/staff/municipalities/{id}/info-items', { params, body }));
}

export async function updateInfoItem(id: string, body: UpdateInfoItemRequest): Promise<void> {
  await readBody(api.PUT('/staff/info-items/{id}', { params: { path: { id } }, body }));
}

export async function deleteInfoItem(id: string): Promise<void> {
  await readBody(api.DELETE('/staff/info-items/{id}', { params: { path: { id } } }));
}
