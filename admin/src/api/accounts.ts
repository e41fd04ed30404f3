import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type {
  InviteRequest,
  ManagedAccount,
  PasswordLink,
  UpdateAccountRequest,
} from '../../../src/api/schema';
import { api, readBody } from './client';

/** Every account within the caller's scope. */
export function useAccountsQuery(): UseQueryResult<ManagedAccount[]> {
  return useQuery({ queryKey: ['accounts'], queryFn: () => readBody(api.GET('/staff/accounts')) });
}

export function inviteAccount(body: InviteRequest): Promise<PasswordLink> {
  return readBody(api.POST('/staff/accounts', { body }));
}

export async function updateAccount(id: string, body: UpdateAccountRequest): Promise<void> {
  await readBody(api.PUT('/staff/accounts/{id}', { params: { path: { id } }, body }));
}

export function createPasswordLink(id: string): Promise<PasswordLink> {
  return readBody(api.POST('/staff/accounts/{id}/password-link', { params: { path: { id } } }));
}
