import { mdiFileImportOutline, mdiPlus, mdiWeatherPouring } from '@mdi/js';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWarningsQuery } from '../../api/warnings';
import { PageHeader } from '../../components/layout/PageHeader';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useHasRole } from '../../hooks/useAccount';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { BulletinImportDialog } from './BulletinImportDialog';
import { BulletinSources } from './BulletinSources';
import { WarningDialog } from './WarningDialog';
import { WarningTable } from './WarningTable';

export function WarningsPage(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const query = useWarningsQuery(useMunicipality().id);
  const { dialogProps, openEditor } = useItemEditor(query.data);
  const [isImportOpen, setIsImportOpen] = useState(false);

  return (
    <>
      <PageHeader title={t('navigation.warnings')} description={t('warnings.description')}>
        {isAdmin && (
          <Button
            variant="outline"
            icon={mdiFileImportOutline}
            onClick={() => setIsImportOpen(true)}
          >
            {t('bulletins.import')}
          </Button>
        )}
        <Button icon={mdiPlus} onClick={() => openEditor(null)}>
          {t('warnings.publish')}
        </Button>
      </PageHeader>
      <BulletinSources />
      <QueryBoundary query={query}>
        {warnings =>
          warnings.length > 0 ? (
            <WarningTable warnings={warnings} onEdit={openEditor} />
          ) : (
            !query.isError && (
              <EmptyState
                icon={mdiWeatherPouring}
                title={t('warnings.empty.title')}
                description={t('warnings.empty.description')}
              />
            )
          )
        }
      </QueryBoundary>
      {dialogProps && <WarningDialog {...dialogProps} />}
      {isImportOpen && <BulletinImportDialog onClose={() => setIsImportOpen(false)} />}
    </>
  );
}
