import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useParams } from 'react-router';
import { useAccount } from '../../hooks/useAccount';
import { useLiveUpdates } from '../../hooks/useLiveUpdates';
import {
  MunicipalityContext,
  useMunicipalities,
  useMunicipality,
} from '../../hooks/useMunicipality';
import { ForbiddenPage, NotFoundPage } from '../../pages/ErrorPages';
import { Button } from '../ui/Button';
import { MobileHeader } from './MobileHeader';
import { Sidebar } from './Sidebar';
import { StandaloneLayout } from './StandaloneLayout';
import { StatusStrips } from './StatusStrips';

function Shell(): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const mainRef = useRef<HTMLElement>(null);
  useLiveUpdates(municipality.id);

  return (
    <div className="lg:pl-62">
      <aside className="fixed inset-y-0 left-0 w-62 border-r bg-surface max-lg:hidden">
        <Button
          onClick={() => mainRef.current?.focus()}
          className="absolute top-4 left-4 z-10 not-focus:-top-20"
        >
          {t('navigation.skipToContent')}
        </Button>
        <Sidebar />
      </aside>
      <header className="sticky top-0 z-30">
        <MobileHeader />
        <StatusStrips />
      </header>
      <main
        ref={mainRef}
        tabIndex={-1}
        className="mx-auto flex max-w-360 flex-col gap-4 p-4 outline-none sm:px-7 sm:py-6"
      >
        {/* The key keeps one municipality's filters and dialogs from reaching another. */}
        <Outlet key={municipality.id} />
      </main>
    </div>
  );
}

export function MunicipalityLayout(): ReactElement {
  const { municipalityId } = useParams();
  const account = useAccount();
  const municipality = useMunicipalities().find(({ id }) => id === municipalityId);
  const isAllowed = account.role === 'admin' || account.municipalityId === municipalityId;

  if (!municipality || !isAllowed) {
    return (
      <StandaloneLayout>{municipality ? <ForbiddenPage /> : <NotFoundPage />}</StandaloneLayout>
    );
  }
  return (
    <MunicipalityContext value={municipality}>
      <Shell />
    </MunicipalityContext>
  );
}
