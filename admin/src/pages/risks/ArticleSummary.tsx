import { mdiPencilOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { ArticleTranslation, StaffArticle } from '../../../../src/api/schema';
import { UntranslatedBadge } from '../../components/alerts/Badges';
import { getArticleSymbol } from '../../components/alerts/symbols';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/Button';
import { ItemSummary } from '../../components/ui/ItemSummary';
import { getLanguage } from '../../i18n';
import { PHASES } from '../article/articleValues';

function getTranslation(article: StaffArticle): ArticleTranslation {
  return article[getLanguage()] ?? article.fr;
}

export function getArticleTitle(article: StaffArticle): string {
  return getTranslation(article).title;
}

function isTranslationIncomplete({ fr, en }: StaffArticle): boolean {
  return (
    en === null ||
    (fr.bodyMarkdown !== '' && en.bodyMarkdown === '') ||
    PHASES.some(phase => en.reflexSheet[phase].length < fr.reflexSheet[phase].length)
  );
}

export function OwnershipBadge({ article }: { article: StaffArticle }): ReactElement {
  const { t } = useTranslation();
  if (article.municipalityId === null) {
    return <Badge>{t('article.ownership.shared')}</Badge>;
  }
  return (
    <Badge tone="info">
      {t(article.sourceArticleId ? 'article.ownership.copy' : 'article.ownership.own')}
    </Badge>
  );
}

export function ArticleSummary({ article }: { article: StaffArticle }): ReactElement {
  const { title, summary } = getTranslation(article);
  return (
    <ItemSummary
      {...getArticleSymbol(article)}
      title={title}
      description={summary}
      badges={
        <>
          <OwnershipBadge article={article} />
          {isTranslationIncomplete(article) && <UntranslatedBadge />}
        </>
      }
    />
  );
}

export function ArticleLink({ article }: { article: StaffArticle }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      asChild
      icon={mdiPencilOutline}
      label={t('common.editItem', { name: getArticleTitle(article) })}
    >
      <Link to={`article/${article.id}`} />
    </IconButton>
  );
}
