import { mdiImageFilterHdr, mdiMinusCircleOutline, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import type { Risk, StaffArticle } from '../../../../src/api/schema';
import { createRisk, deleteArticle, deleteRisk, useArticlesQuery } from '../../api/articles';
import { useContentQuery } from '../../api/content';
import { PageHeader } from '../../components/layout/PageHeader';
import { OrderedList } from '../../components/lists/OrderedList';
import { Button } from '../../components/ui/Button';
import { SectionTitle } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { List, ListRow } from '../../components/ui/List';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { DeleteButton } from '../../components/ui/RowActions';
import { useAction } from '../../hooks/useAction';
import { useMunicipality } from '../../hooks/useMunicipality';
import { ArticleLink, ArticleSummary, getArticleTitle } from './ArticleSummary';

function UnusedArticleRow({ article }: { article: StaffArticle }): ReactElement {
  const { t } = useTranslation();
  const municipality = useMunicipality();
  const { runAction, isPending } = useAction();
  const name = getArticleTitle(article);

  function addRisk(): void {
    runAction({
      execute: () => createRisk(municipality.id, article.id),
      successMessage: t('risks.added', { name }),
    });
  }

  return (
    <ListRow
      actions={
        <>
          {article.municipalityId !== null && (
            <DeleteButton
              name={name}
              consequence={t('risks.deleteArticleConsequence')}
              onDelete={() => deleteArticle(article.id)}
            />
          )}
          <ArticleLink article={article} />
          <Button
            variant="outline"
            icon={mdiPlus}
            aria-label={t('risks.addItem', { name })}
            isPending={isPending}
            onClick={addRisk}
          >
            {t('risks.add')}
          </Button>
        </>
      }
    >
      <ArticleSummary article={article} />
    </ListRow>
  );
}

function RiskLists({ risks, articles }: { risks: Risk[]; articles: StaffArticle[] }): ReactElement {
  const { t } = useTranslation();
  const rows = risks.flatMap(({ id, articleId }) => {
    const article = articles.find(candidate => candidate.id === articleId);
    return article ? [{ id, article }] : [];
  });
  // A copy stands for its source, so the source is not offered beside it.
  const usedIds = new Set([
    ...risks.map(risk => risk.articleId),
    ...articles.map(article => article.sourceArticleId),
  ]);
  const unusedArticles = articles.filter(article => !usedIds.has(article.id));

  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          icon={mdiImageFilterHdr}
          title={t('risks.empty.title')}
          description={t('risks.empty.description')}
        />
      ) : (
        <OrderedList
          label={t('risks.list')}
          collection="risks"
          items={rows}
          getName={({ article }) => getArticleTitle(article)}
          renderSummary={({ article }) => <ArticleSummary article={article} />}
          renderActions={({ id, article }) => (
            <>
              <ArticleLink article={article} />
              <DeleteButton
                name={getArticleTitle(article)}
                verb="withdraw"
                icon={mdiMinusCircleOutline}
                consequence={t('risks.removeConsequence')}
                onDelete={() => deleteRisk(id)}
              />
            </>
          )}
        />
      )}
      {unusedArticles.length > 0 && (
        <>
          <div className="mt-4">
            <SectionTitle>{t('risks.unused')}</SectionTitle>
            <p className="text-secondary">{t('risks.unusedDescription')}</p>
          </div>
          <List label={t('risks.unused')}>
            {unusedArticles.map(article => (
              <UnusedArticleRow key={article.id} article={article} />
            ))}
          </List>
        </>
      )}
    </>
  );
}

export function RisksPage(): ReactElement {
  const { t } = useTranslation();
  const { id } = useMunicipality();
  const contentQuery = useContentQuery(id);
  const articlesQuery = useArticlesQuery(id);

  return (
    <>
      <PageHeader title={t('navigation.risks')} description={t('risks.description')}>
        <Button asChild icon={mdiPlus}>
          <Link to="article">{t('article.create')}</Link>
        </Button>
      </PageHeader>
      <QueryBoundary query={contentQuery}>
        {({ risks }) => (
          <QueryBoundary query={articlesQuery} hideStaleNotice>
            {articles => <RiskLists risks={risks} articles={articles} />}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </>
  );
}
