import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Article } from '../../api/schema';
import {
  EmergencyCall,
  Header,
  Notice,
  parseIconName,
  Screen,
  Section,
  ShareButton,
} from '../../components/common';
import { ContentPlaceholder } from '../../components/info/ContentPlaceholder';
import { ArticleBody } from '../../components/risks/ArticleBody';
import { PageTitle } from '../../components/risks/PageTitle';
import { getReflexActions, REFLEX_PHASES, ReflexSheet } from '../../components/risks/ReflexSheet';
import { useArticle } from '../../hooks/useContent';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/routes';

/** The whole reflex sheet, so that the recipient needs neither the app nor a connection. */
function buildShareMessage(t: TFunction, article: Article): string {
  const sections = REFLEX_PHASES.flatMap(phase => {
    const lines = getReflexActions(article, phase).map(
      (action, index) => `${index + 1}. ${action}`,
    );
    return lines.length > 0 ? [t(`risks.phase.${phase}`), ...lines].join('\n') : [];
  });
  return [t('risks.shareTitle', { title: article.title }), ...sections].join('\n\n');
}

export function ArticleScreen({ route }: RootScreenProps<'Article'>): ReactElement {
  const { t } = useTranslation();
  const { lang, formatDate } = useFormatters();
  const { municipalityId, articleId } = route.params;
  const article = useArticle(articleId, municipalityId);
  // A deep link can carry any value.
  const phase = REFLEX_PHASES.find(value => value === route.params.phase) ?? 'before';

  if (article === null) {
    return (
      <Screen header={<Header />} footer={<EmergencyCall />}>
        <ContentPlaceholder
          municipalityId={municipalityId}
          errorTitle={t('risks.missing.title')}
          errorMessage={t('risks.missing.message')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <Header
          actions={<ShareButton title={article.title} message={buildShareMessage(t, article)} />}
        />
      }
      footer={<EmergencyCall />}
    >
      <PageTitle
        icon={parseIconName(article.icon)}
        tone={article.themeId}
        title={article.title}
        subtitle={t('risks.updatedOn', { date: formatDate(article.updatedAt) })}
      />
      {article.lang !== lang && (
        <Notice icon="translate" title={t('common.inFrench')} message={t('risks.notTranslated')} />
      )}
      <ReflexSheet key={`${articleId}:${phase}`} article={article} initialPhase={phase} />
      {article.bodyMarkdown !== '' && (
        <Section title={t('risks.understand')}>
          <ArticleBody markdown={article.bodyMarkdown} />
        </Section>
      )}
    </Screen>
  );
}
