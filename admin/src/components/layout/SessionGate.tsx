import type { ReactElement } from 'react';
import { Outlet } from 'react-router';
import { useSessionQuery } from '../../api/session';
import { useMunicipalitiesQuery } from '../../api/territory';
import { AccountContext } from '../../hooks/useAccount';
import { MunicipalitiesContext } from '../../hooks/useMunicipality';
import { SessionExpiredDialog } from '../../pages/session/SessionExpiredDialog';
import { SignInPage } from '../../pages/session/SignInPage';
import { StartupBoundary } from './StandaloneLayout';

function TerritoryOutlet(): ReactElement {
  const municipalitiesQuery = useMunicipalitiesQuery();
  return (
    <StartupBoundary query={municipalitiesQuery}>
      {municipalities => (
        <MunicipalitiesContext value={municipalities}>
          <Outlet />
        </MunicipalitiesContext>
      )}
    </StartupBoundary>
  );
}

/** Shows the sign-in page at the requested URL, so that a link works once the user has signed in. */
export function SessionGate(): ReactElement {
  const sessionQuery = useSessionQuery();
  return (
    <StartupBoundary query={sessionQuery}>
      {session =>
        session ? (
          <AccountContext value={session.account}>
            <TerritoryOutlet />
            {session.isExpired && <SessionExpiredDialog />}
          </AccountContext>
        ) : (
          <SignInPage />
        )
      }
    </StartupBoundary>
  );
}
