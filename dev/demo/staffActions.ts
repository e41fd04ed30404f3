import { addHours, subMinutes } from 'date-fns';

import type {
  CreateEventRequest,
  CreateShelterRequest,
  CreateWarningRequest,
  CrisisRequest,
  Event,
  EventUpdateRequest,
  Shelter,
  Snapshot,
  StaffWarning,
} from '../../src/api/schema';
import { getResponseBody, type StaffClient } from './staffClient';

interface MunicipalityLocation {
  id: string;
  position: { lat: number; lng: number };
}

/** Publishes an orange rain warning that is in force for 12 hours, unless `overrides` differ. */
export async function publishWarning(
  client: StaffClient,
  municipalityIds: string[],
  overrides: Partial<CreateWarningRequest> = {},
): Promise<StaffWarning> {
  const now = new Date();
  const body: CreateWarningRequest = {
    municipalityIds,
    kind: 'weather',
    hazard: 'rainFlood',
    level: 'orange',
    validFrom: subMinutes(now, 1).toISOString(),
    validTo: addHours(now, 12).toISOString(),
    ...overrides,
  };
  return getResponseBody(await client.POST('/staff/warnings', { body }));
}

export async function setCrisis(
  client: StaffClient,
  municipalityId: string,
  body: CrisisRequest,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await client.PUT('/staff/municipalities/{id}/crisis', { params, body });
}

export async function setReporting(
  client: StaffClient,
  municipalityId: string,
  enabled: boolean,
): Promise<void> {
  const params = { path: { id: municipalityId } };
  await client.PUT('/staff/municipalities/{id}/reporting', { params, body: { enabled } });
}

/** Publishes a severity 4 gas leak at the municipality's position, unless `overrides` differ. */
export async function publishEvent(
  client: StaffClient,
  municipality: MunicipalityLocation,
  overrides: Partial<CreateEventRequest> = {},
): Promise<Event> {
  const body: CreateEventRequest = {
    id: crypto.randomUUID(),
    category: 'technological',
    severity: 4,
    title: { fr: 'Fuite de gaz (démo)', en: 'Gas leak (demo)' },
    description: {
      fr: 'Un nuage irritant se déplace vers le sud.',
      en: 'An irritant cloud is moving south.',
    },
    instruction: 'shelterIndoors',
    radiusMeters: 2000,
    articleId: 'industrial-accident',
    ...municipality.position,
    ...overrides,
  };
  const params = { path: { id: municipality.id } };
  return getResponseBody(await client.POST('/staff/municipalities/{id}/events', { params, body }));
}

export async function updateEvent(
  client: StaffClient,
  eventId: string,
  body: EventUpdateRequest,
): Promise<void> {
  await client.POST('/staff/events/{id}/updates', { params: { path: { id: eventId } }, body });
}

export async function closeEvent(client: StaffClient, eventId: string): Promise<void> {
  await client.POST('/staff/events/{id}/close', { params: { path: { id: eventId } }, body: {} });
}

export async function createOpenShelter(
  client: StaffClient,
  municipalityId: string,
  body: CreateShelterRequest,
): Promise<Shelter> {
  const { id } = getResponseBody(
    await client.POST('/staff/municipalities/{id}/shelters', {
      params: { path: { id: municipalityId } },
      body,
    }),
  );
  return getResponseBody(
    await client.PUT('/staff/shelters/{id}/status', {
      params: { path: { id } },
      body: { status: 'open' },
    }),
  );
}

export async function fetchSnapshot(
  client: StaffClient,
  municipalityId: string,
): Promise<Snapshot> {
  const params = { path: { id: municipalityId } };
  return getResponseBody(await client.GET('/municipalities/{id}/events', { params }));
}
