import type { Account, Role } from '../../../src/api/schema';

/** In ascending order of privilege. */
const ROLES: Role[] = ['agent', 'editor', 'admin'];

export function hasRole(account: Account, minimumRole: Role): boolean {
  return ROLES.indexOf(account.role) >= ROLES.indexOf(minimumRole);
}
