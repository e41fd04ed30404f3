import { mdiAlertCircleOutline, mdiLockOutline, mdiMapMarkerQuestionOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StandaloneLayout } from '../components/layout/StandaloneLayout';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { useDocumentTitle } from '../hooks/useDocumentTitle';

interface ErrorPageProps {
  kind: 'notFound' | 'forbidden' | 'crash' | 'noMunicipality';
  icon: string;
}

export function ErrorPage({ kind, icon }: ErrorPageProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`errorPages.${kind}.title`);
  useDocumentTitle(title);
  return (
    <EmptyState
      role="alert"
      icon={icon}
      title={title}
      description={t(`errorPages.${kind}.description`)}
      action={
        <Button asChild>
          <a href={import.meta.env.BASE_URL}>{t('errorPages.backHome')}</a>
        </Button>
      }
    />
  );
}

export function NotFoundPage(): ReactElement {
  return <ErrorPage kind="notFound" icon={mdiMapMarkerQuestionOutline} />;
}

export function ForbiddenPage(): ReactElement {
  return <ErrorPage kind="forbidden" icon={mdiLockOutline} />;
}

export function CrashPage(): ReactElement {
  return (
    <StandaloneLayout>
      <ErrorPage kind="crash" icon={mdiAlertCircleOutline} />
    </StandaloneLayout>
  );
}
