import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  CloseEventRequest,
  CreateEventRequest,
  EventPage,
  EventStatus,
  EventUpdateRequest,
  EventWordingRequest,
  NotificationPreview,
} from '../../../src/api/schema';
import { api, readBody } from './client';
import { POLL_INTERVAL_MS } from './queryClient';

export function useEventsQuery(
  municipalityId: string,
  query: { status: EventStatus; cursor?: string },
): UseQueryResult<EventPage> {
  const params = { path: { id: municipalityId }, query };
  return useQuery({
    queryKey: ['events', params],
    queryFn: () => readBody(api.GET('/staff/municipalities/{id}/events', { params })),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function previewEvent(
  municipalityId: string,
  body: CreateEventRequest,
): Promise<NotificationPreview> {
  const params = { path: { id: municipalityId } };
  return readBody(api.POST('/staff/municipalities/{id}/events/preview', { params, body }));
}

export async function createEvent(municipalityId: string, body: CreateEventRequest): Promise<void> {
  const params = { path: { id: municipalityId } };
  await readBody(api.POST('/staff/municipalities/{id}/events', { params, body }));
}

export async function updateEventWording(id: string, body: EventWordingRequest): Promise<void> {
  await readBody(api.PUT('/staff/events/{id}', { params: { path: { id } }, body }));
}

export function previewEventUpdate(
  id: string,
  body: EventUpdateRequest,
): Promise<NotificationPreview> {
  return readBody(
    api.POST('/staff/events/{id}/updates/preview', { params: { path: { id } }, body }),
  );
}

export async function createEventUpdate(id: string, body: EventUpdateRequest): Promise<void> {
  await readBody(api.POST('/staff/events/{id}/updates', { params: { path: { id } }, body }));
}

export function previewEventClosing(
  id: string,
  body: CloseEventRequest,
): Promise<NotificationPreview> {
  return readBody(api.POST('/staff/events/{id}/close/preview', { params: { path: { id } }, body }));
}

export async function closeEvent(id: string, body: CloseEventRequest): Promise<void> {
  await readBody(api.POST('/staff/events/{id}/close', { params: { path: { id } }, body }));
}
