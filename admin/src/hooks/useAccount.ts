import { createContext } from 'react';
import type { Account, Role } from '../../../src/api/schema';
import { hasRole } from '../lib/roles';
import { useRequiredContext } from './useRequiredContext';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  return useRequiredContext(AccountContext);
}

export function useHasRole(minimumRole: Role): boolean {
  return hasRole(useAccount(), minimumRole);
}
