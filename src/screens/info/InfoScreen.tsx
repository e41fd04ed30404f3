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
  Screen,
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

function hasFile(item: InfoItem): item is InfoItem & { url: string } {
  return item.url !== null;
}

function InfoItems({ municipalityId }: { municipalityId: string }): ReactElement {
  const { t } = useTranslation();
  const { localize, isTranslationMissing } = useFormatters();
  const { status, infoItems } = useContent(municipalityId);

  if (status !== 'ready') {
    return <ContentPlaceholder municipalityId={municipalityId} />;
  }
  if (infoItems.length === 0) {
    return (
      <EmptyState
        icon="information-outline"
        title={t('info.empty.title')}
        message={t('info.empty.message')}
      />
    );
  }

  const documents = infoItems.filter(hasFile).filter(item => item.type === 'riskDocument');
  const images = infoItems.filter(hasFile).filter(item => item.type === 'image');
  const notices = infoItems.filter(item => item.type === 'notice');
  return (
    <>
      {documents.map(item => (
        <DocumentCard key={item.id} item={item} path={item.url} />
      ))}
      {images.length > 0 && (
        <Section title={t('info.images')}>
          <Grid>
            {images.map(({ id, url, title, text }) => (
              <ImagePreview
                key={id}
                path={url}
                title={localize(title)}
                description={text ? localize(text) : undefined}
                isTranslationMissing={isTranslationMissing(title)}
              />
            ))}
          </Grid>
        </Section>
      )}
      {notices.length > 0 && (
        <Section title={t('info.notices')}>
          {notices.map(item => (
            <NoticeCard key={item.id} item={item} />
          ))}
        </Section>
      )}
    </>
  );
}

export function InfoScreen(): ReactElement {
  const { municipalityId } = useCurrentMunicipality();
  return (
    <Screen header={<MunicipalityHeader />} onRefresh={useRefresh(municipalityId)}>
      <CachedContentNotice municipalityId={municipalityId} />
      {municipalityId === null ? (
        <ChooseMunicipalityPrompt />
      ) : (
        <InfoItems municipalityId={municipalityId} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start', paddingVertical: 0 } });
