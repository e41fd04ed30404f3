import type { CreateContactRequest, UpdateContactRequest } from '../../../src/api/schema';
import { api, readBody } from './client';

export async function createContact(
  municipalityId: string,
  body: CreateContactRequest,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.POST('/staff/municipalities/{id}/contacts', { params, body }));
}

export async function updateContact(id: string, body: UpdateContactRequest): Promise<void> {
  await readBody(api.PUT('/staff/contacts/{id}', { params: { path: { id } }, body }));
}

export async function deleteContact(id: string): Promise<void> {
  await readBody(api.DELETE('/staff/contacts/{id}', { params: { path: { id } } }));
}
