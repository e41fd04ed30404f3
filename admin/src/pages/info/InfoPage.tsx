import {
  mdiBullhornOutline,
  mdiFilePdfBox,
  mdiImageOutline,
  mdiInformationOutline,
  mdiOpenInNew,
  mdiPlus,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { InfoItem, InfoItemType } from '../../../../src/api/schema';
import { useContentQuery } from '../../api/content';
import { deleteInfoItem } from '../../api/infoItems';
import { UntranslatedBadge } from '../../components/alerts/Badges';
import type { TileSymbol } from '../../components/alerts/symbols';
import { PageHeader } from '../../components/layout/PageHeader';
import { OrderedList } from '../../components/lists/OrderedList';
import { Badge } from '../../components/ui/Badge';
import { Button, IconButton } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { DeleteButton, EditButton } from '../../components/ui/RowActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useMunicipality } from '../../hooks/useMunicipality';
import { InfoItemDialog } from './InfoItemDialog';

const INFO_SYMBOLS: Record<InfoItemType, TileSymbol> = {
  riskDocument: { icon: mdiFilePdfBox, tone: 'technological' },
  image: { icon: mdiImageOutline, tone: 'natural' },
  notice: { icon: mdiBullhornOutline, tone: 'info' },
};

function InfoItemSummary({ item }: { item: InfoItem }): ReactElement {
  const { t } = useTranslation();
  const { localize, formatFileSize } = useFormatters();
  const name = localize(item.title);
  return (
    <div className="flex min-w-0 flex-1 items-center gap-2">
      <ItemSummary
        {...INFO_SYMBOLS[item.type]}
        imageUrl={item.type === 'image' ? item.url : null}
        title={name}
        badges={
          <>
            <Badge>{t(`info.types.${item.type}`)}</Badge>
            {(item.title.en === null || item.text?.en === null) && <UntranslatedBadge />}
          </>
        }
        description={item.text ? localize(item.text) : formatFileSize(item.sizeBytes ?? 0)}
      />
      {item.url && (
        <IconButton asChild icon={mdiOpenInNew} label={t('info.openFile', { name })}>
          <a href={item.url} target="_blank" rel="noreferrer" />
        </IconButton>
      )}
    </div>
  );
}

export function InfoPage(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const query = useContentQuery(useMunicipality().id);
  const { dialogProps, openEditor } = useItemEditor(query.data?.infoItems);

  return (
    <>
      <PageHeader title={t('navigation.info')} description={t('info.description')}>
        <Button icon={mdiPlus} onClick={() => openEditor(null)}>
          {t('info.add')}
        </Button>
      </PageHeader>
      <QueryBoundary query={query}>
        {({ infoItems }) =>
          infoItems.length === 0 ? (
            <EmptyState
              icon={mdiInformationOutline}
              title={t('info.empty.title')}
              description={t('info.empty.description')}
            />
          ) : (
            <OrderedList
              label={t('navigation.info')}
              collection="info-items"
              items={infoItems}
              getName={item => localize(item.title)}
              renderSummary={item => <InfoItemSummary item={item} />}
              renderActions={item => (
                <>
                  <EditButton name={localize(item.title)} onClick={() => openEditor(item)} />
                  <DeleteButton
                    name={localize(item.title)}
                    consequence={t('info.deleteConsequence')}
                    onDelete={() => deleteInfoItem(item.id)}
                  />
                </>
              )}
            />
          )
        }
      </QueryBoundary>
      {dialogProps && <InfoItemDialog {...dialogProps} />}
    </>
  );
}
