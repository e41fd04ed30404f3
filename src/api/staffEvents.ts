import { requestJson } from './client';
import type {
  CloseEventRequest,
  CreateEventRequest,
  Event,
  EventUpdateRequest,
  NotificationPreview,
} from './schema';
import { eventSchema } from './schemas/snapshot';
import { notificationPreviewSchema } from './schemas/staff';
import { createStaffOptions, type StaffClient } from './sessions';

/** With `isReplay`, `body.id` was already published, and `event` is that earlier version. */
export async function postEvent(
  { api, token }: StaffClient,
  municipalityId: string,
  body: CreateEventRequest,
): Promise<{ event: Event; isReplay: boolean }> {
  let isReplay = false;
  const event = await requestJson(eventSchema, async signal => {
    const options = { ...createStaffOptions(token, municipalityId, signal), body };
    const result = await api.POST('/staff/municipalities/{id}/events', options);
    isReplay = result.response.status === 200;
    return result;
  });
  return { event, isReplay };
}

export function previewEvent(
  { api, token }: StaffClient,
  municipalityId: string,
  body: CreateEventRequest,
): Promise<NotificationPreview> {
  return requestJson(notificationPreviewSchema, signal =>
    api.POST('/staff/municipalities/{id}/events/preview', {
      ...createStaffOptions(token, municipalityId, signal),
      body,
    }),
  );
}

export function postEventUpdate(
  { api, token }: StaffClient,
  eventId: string,
  body: EventUpdateRequest,
): Promise<Event> {
  return requestJson(eventSchema, signal =>
    api.POST('/staff/events/{id}/updates', { ...createStaffOptions(token, eventId, signal), body }),
  );
}

export function previewEventUpdate(
  { api, token }: StaffClient,
  eventId: string,
  body: EventUpdateRequest,
): Promise<NotificationPreview> {
  return requestJson(notificationPreviewSchema, signal =>
    api.POST('/staff/events/{id}/updates/preview', {
      ...createStaffOptions(token, eventId, signal),
      body,
    }),
  );
}

export function postEventClosure(
  { api, token }: StaffClient,
  eventId: string,
  body: CloseEventRequest,
): Promise<Event> {
  return requestJson(eventSchema, signal =>
    api.POST('/staff/events/{id}/close', { ...createStaffOptions(token, eventId, signal), body }),
  );
}

export function previewEventClosure(
  { api, token }: StaffClient,
  eventId: string,
  body: CloseEventRequest,
): Promise<NotificationPreview> {
  return requestJson(notificationPreviewSchema, signal =>
    api.POST('/staff/events/{id}/close/preview', {
      ...createStaffOptions(token, eventId, signal),
      body,
    }),
  );
}
