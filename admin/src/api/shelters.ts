import type {
  CreateShelterRequest,
  ShelterStatus,
  UpdateShelterRequest,
} from '../../../src/api/schema';
import { api, readBody } from './client';

export async function createShelter(
  municipalityId: string,
  body: CreateShelterRequest,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.POST('/staff/municipalities/{id}/shelters', { params, body }));
}

export async function updateShelter(id: string, body: UpdateShelterRequest): Promise<void> {
  await readBody(api.PUT('/staff/shelters/{id}', { params: { path: { id } }, body }));
}

export async function setShelterStatus(id: string, status: ShelterStatus): Promise<void> {
  const body = { status };
  await readBody(api.PUT('/staff/shelters/{id}/status', { params: { path: { id } }, body }));
}

export async function deleteShelter(id: string): Promise<void> {
  await readBody(api.DELETE('/staff/shelters/{id}', { params: { path: { id } } }));
}
