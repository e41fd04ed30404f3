import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArticle } from '../../hooks/useContent';
import { useRuntime } from '../../hooks/useRuntime';
import { useLanguage } from '../../hooks/useSystem';
import { type ReflexPhase, useRootNavigation } from '../../navigation/routes';
import { Button, EmergencyCall, Header, Screen, ShareButton } from '../common';
import { StaleNotice } from './StaleNotice';

interface AlertScreenProps {
  municipalityId: string;
  articleId: string | null;
  reflexPhase: ReflexPhase;
  /** The shared text is these two lines, then the link to the municipality's public page. */
  shareTitle: string;
  shareDetail: string;
  children: ReactNode;
}

/** The frame of Event detail and Warning detail: share, freshness and the reflex sheet. */
export function AlertScreen({
  municipalityId,
  articleId,
  reflexPhase,
  shareTitle,
  shareDetail,
  children,
}: AlertScreenProps): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useRootNavigation();
  const { platform, snapshots } = useRuntime();
  const article = useArticle(articleId, municipalityId);
  const publicPageUrl = `${platform.config.apiUrl}/alerts/${municipalityId}?lang=${lang}`;
  const shareMessage = [shareTitle, shareDetail, publicPageUrl].join('\n');

  const footer = article ? (
    <Button
      icon="clipboard-check-outline"
      label={t('alerts.openReflexSheet')}
      onPress={() =>
        navigation.navigate('Article', {
          municipalityId,
          articleId: article.id,
          phase: reflexPhase,
        })
      }
    />
  ) : (
    <EmergencyCall />
  );

  return (
    <Screen
      header={<Header actions={<ShareButton title={shareTitle} message={shareMessage} />} />}
      footer={footer}
      onRefresh={() => snapshots.refreshMunicipality(municipalityId)}
    >
      <StaleNotice municipalityId={municipalityId} />
      {children}
    </Screen>
  );
}
