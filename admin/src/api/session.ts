import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  Account,
  ChangePasswordRequest,
  SetPasswordRequest,
  SignInRequest,
} from '../../../src/api/schema';
import { api, hasErrorCode, readBody } from './client';

export const SESSION_QUERY_KEY = ['session'];

interface SessionState {
  account: Account;
  isExpired: boolean;
}

/** Null when signed out. An expired session keeps its account, so that the page stays mounted. */
export function useSessionQuery(): UseQueryResult<SessionState | null> {
  return useQuery({
    queryKey: SESSION_QUERY_KEY,
    queryFn: async ({ client }) => {
      try {
        const { account } = await readBody(api.GET('/sessions/current'));
        return { account, isExpired: false };
      } catch (error) {
        if (!hasErrorCode(error, 'unauthorized')) {
          throw error;
        }
        const previousState = client.getQueryData<SessionState | null>(SESSION_QUERY_KEY);
        return previousState ? { ...previousState, isExpired: true } : null;
      }
    },
  });
}

export async function signIn(body: SignInRequest): Promise<void> {
  await readBody(api.POST('/sessions/cookie', { body }));
}

/** Reloads the document, which drops every cached response and open form. */
export async function signOut(): Promise<void> {
  try {
    await readBody(api.DELETE('/sessions/current'));
  } catch (error) {
    if (!hasErrorCode(error, 'unauthorized')) {
      throw error;
    }
  }
  window.location.assign(import.meta.env.BASE_URL);
}

export async function changePassword(body: ChangePasswordRequest): Promise<void> {
  await readBody(api.PUT('/staff/password', { body }));
}

export async function requestPasswordReset(identifier: string): Promise<void> {
  await readBody(api.POST('/password-resets', { body: { identifier } }));
}

export async function setPassword(body: SetPasswordRequest): Promise<void> {
  await readBody(api.POST('/password-resets/confirm', { body }));
}
