import { mdiMapOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { Navigate } from 'react-router';
import { StandaloneLayout } from '../components/layout/StandaloneLayout';
import { useAccount } from '../hooks/useAccount';
import { useMunicipalities } from '../hooks/useMunicipality';
import { ErrorPage } from './ErrorPages';

export function HomeRedirect(): ReactElement {
  const { municipalityId } = useAccount();
  const [firstMunicipality] = useMunicipalities();

  if (municipalityId !== null) {
    return <Navigate to={`/${municipalityId}`} replace />;
  }
  if (firstMunicipality) {
    return <Navigate to={`/${firstMunicipality.id}/territory`} replace />;
  }
  return (
    <StandaloneLayout>
      <ErrorPage kind="noMunicipality" icon={mdiMapOutline} />
    </StandaloneLayout>
  );
}
