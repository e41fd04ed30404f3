import { type ApiClient, createBearerHeaders, requestJson, requestNoContent } from './client';
import type { Session, SignInRequest } from './schema';
import { sessionSchema } from './schemas/staff';

/** The first argument of every staff request. */
export interface StaffClient {
  api: ApiClient;
  token: string;
}

type StaffRequestOptions = {
  params: { path: { id: string } };
  headers: Record<string, string>;
  signal: AbortSignal;
};

/** `id` fills the route's `{id}` parameter. */
export function createStaffOptions(
  token: string,
  id: string,
  signal: AbortSignal,
): StaffRequestOptions {
  return { params: { path: { id } }, headers: createBearerHeaders(token), signal };
}

export function postSession(api: ApiClient, body: SignInRequest): Promise<Session> {
  return requestJson(sessionSchema, signal => api.POST('/sessions', { body, signal }));
}

export function deleteSession({ api, token }: StaffClient): Promise<void> {
  return requestNoContent(signal =>
    api.DELETE('/sessions/current', { headers: createBearerHeaders(token), signal }),
  );
}
