import { requestJson } from './client';
import type { Shelter, ShelterStatus } from './schema';
import { shelterSchema } from './schemas/snapshot';
import { createStaffOptions, type StaffClient } from './sessions';

export function putShelterStatus(
  { api, token }: StaffClient,
  shelterId: string,
  status: ShelterStatus,
): Promise<Shelter> {
  return requestJson(shelterSchema, signal =>
    api.PUT('/staff/shelters/{id}/status', {
      ...createStaffOptions(token, shelterId, signal),
      body: { status },
    }),
  );
}
