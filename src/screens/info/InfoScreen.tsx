import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { InfoItem } from '../../api/schema';
import {
  Card,
  EmptyState,
  FrenchLabel,
  Grid,
  ListRow,
  ListScreen,
  Section,
} from '../../components/common';
import { CachedContentNotice } from '../../components/info/CachedContentNotice';
import { ContentPlaceholder } from '../../components/info/ContentPlaceholder';
import { DocumentCard } from '../../components/info/DocumentCard';
import { ImagePreview } from '../../components/info/ImagePreview';
import { ChooseMunicipalityPrompt } from '../../components/municipalities/ChooseMunicipalityPrompt';
import { MunicipalityHeader } from '../../components/municipalities/MunicipalityHeader';
import { useContent } from '../../hooks/useContent';
import { useCurrentMunicipality } from '../../hooks/useMunicipality';
import { useRefresh } from '../../hooks/useRefresh';
import { useFormatters } from '../../i18n/useFormatters';

type FileItem = InfoItem & { url: string };

function NoticeCard({ item: { title, text } }: { item: InfoItem }): ReactElement {
  const { localize, isTranslationMissing } = useFormatters();
  return (
    <Card>
      <ListRow
        icon="bullhorn"
        iconTone="info"
        title={localize(title)}
        subtitle={text ? localize(text) : undefined}
        style={styles.notice}
      >
        {[title, text ?? title].some(isTranslationMissing) && <FrenchLabel />}
      </ListRow>
    </Card>
  );
}

function ImageRow({ items }: { items: FileItem[] }): ReactElement {
  const { localize, isTranslationMissing } = useFormatters();
  return (
    <Grid>
      {items.map(({ id, url, title, text }) => (
        <ImagePreview
          key={id}
          path={url}
          title={localize(title)}
          description={text ? localize(text) : undefined}
          isTranslationMissing={isTranslationMissing(title)}
        />
      ))}
    </Grid>
  );
}

function hasFile(item: InfoItem): item is FileItem {
  return item.url !== null;
}

function splitIntoPairs(items: FileItem[]): FileItem[][] {
  const pairCount = Math.ceil(items.length / 2);
  return Array.from({ length: pairCount }, (_, index) => items.slice(2 * index, 2 * index + 2));
}

function prependHeading(title: string, rows: ReactElement[]): ReactElement[] {
  return rows.length > 0 ? [<Section key={title} title={title} />, ...rows] : [];
}

/** The list mounts a row, and so downloads its images, only as it nears the viewport. */
function buildRows(t: TFunction, items: readonly InfoItem[]): ReactElement[] {
  const documents = items.filter(hasFile).filter(item => item.type === 'riskDocument');
  const images = items.filter(hasFile).filter(item => item.type === 'image');
  const notices = items.filter(item => item.type === 'notice');
  return [
    ...documents.map(item => <DocumentCard key={item.id} item={item} path={item.url} />),
    ...prependHeading(
      t('info.images'),
      splitIntoPairs(images).map(pair => <ImageRow key={pair[0]?.id} items={pair} />),
    ),
    ...prependHeading(
      t('info.notices'),
      notices.map(item => <NoticeCard key={item.id} item={item} />),
    ),
  ];
}

function EmptyInfo({ municipalityId }: { municipalityId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { status } = useContent(municipalityId);

  if (municipalityId === null) {
    return <ChooseMunicipalityPrompt />;
  }
  if (status !== 'ready') {
    return <ContentPlaceholder municipalityId={municipalityId} />;
  }
  return (
    <EmptyState
      icon="information-outline"
      title={t('info.empty.title')}
      message={t('info.empty.message')}
    />
  );
}

export function InfoScreen(): ReactElement {
  const { t } = useTranslation();
  const { municipalityId } = useCurrentMunicipality();
  const { infoItems } = useContent(municipalityId);
  return (
    <ListScreen
      header={<MunicipalityHeader />}
      onRefresh={useRefresh(municipalityId)}
      data={buildRows(t, infoItems)}
      renderItem={({ item: row }) => row}
      notice={<CachedContentNotice municipalityId={municipalityId} />}
      ListEmptyComponent={<EmptyInfo municipalityId={municipalityId} />}
    />
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start', paddingVertical: 0 } });
