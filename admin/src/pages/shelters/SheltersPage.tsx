import { mdiHomeGroup, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageHeader } from '../../components/layout/PageHeader';
import { MunicipalityMap } from '../../components/map/MunicipalityMap';
import { ShelterPin } from '../../components/map/ShelterPin';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { List } from '../../components/ui/List';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useHasRole } from '../../hooks/useAccount';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useSituation } from '../../hooks/useSituation';
import { ShelterDialog } from './ShelterDialog';
import { ShelterRow } from './ShelterRow';

export function SheltersPage(): ReactElement {
  const { t } = useTranslation();
  const isEditor = useHasRole('editor');
  const { query } = useSituation();
  const { dialogProps, openEditor } = useItemEditor(query.data?.shelters);

  return (
    <>
      <PageHeader title={t('navigation.shelters')} description={t('shelters.description')}>
        {isEditor && (
          <Button icon={mdiPlus} onClick={() => openEditor(null)}>
            {t('shelters.add')}
          </Button>
        )}
      </PageHeader>
      <QueryBoundary query={query}>
        {({ shelters }) =>
          shelters.length === 0 ? (
            <EmptyState
              icon={mdiHomeGroup}
              title={t('shelters.empty.title')}
              description={t(isEditor ? 'shelters.empty.editor' : 'shelters.empty.agent')}
            />
          ) : (
            <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-2">
              <List label={t('navigation.shelters')}>
                {shelters.map(shelter => (
                  <ShelterRow
                    key={shelter.id}
                    shelter={shelter}
                    onEdit={() => openEditor(shelter)}
                  />
                ))}
              </List>
              <MunicipalityMap className="h-96 xl:sticky xl:top-12 xl:h-128">
                {shelters.map(shelter => (
                  <ShelterPin key={shelter.id} shelter={shelter} />
                ))}
              </MunicipalityMap>
            </div>
          )
        }
      </QueryBoundary>
      {dialogProps && <ShelterDialog {...dialogProps} />}
    </>
  );
}
