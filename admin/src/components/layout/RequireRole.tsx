import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import type { Role } from '../../../../src/api/schema';
import { useHasRole } from '../../hooks/useAccount';
import { ForbiddenPage } from '../../pages/ErrorPages';

export function RequireRole({ minimumRole }: { minimumRole: Role }): ReactElement {
  return useHasRole(minimumRole) ? <Outlet /> : <ForbiddenPage />;
}
