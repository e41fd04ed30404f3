import { useState, type ReactElement } from 'react';
import { Navigate, useParams } from 'react-router';
import type { StaffArticle } from '../../../../src/api/schema';
import { useArticlesQuery } from '../../api/articles';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useMunicipality } from '../../hooks/useMunicipality';
import { NotFoundPage } from '../ErrorPages';
import { ArticleForm } from './ArticleForm';

interface ArticleEditorProps {
  /** Undefined for a new article. */
  articleId: string | undefined;
  articles: StaffArticle[];
}

function ArticleEditor({ articleId, articles }: ArticleEditorProps): ReactElement {
  const listPath = `/${useMunicipality().id}/risks`;
  const [opened] = useState(articles.find(({ id }) => id === articleId));
  const [isDone, setIsDone] = useState(false);

  if (articleId !== undefined && !opened) {
    return <NotFoundPage />;
  }
  // The form unmounts first, so that its guard does not block this navigation.
  if (isDone) {
    return <Navigate to={listPath} replace />;
  }
  return (
    <ArticleForm
      opened={opened}
      articles={articles}
      listPath={listPath}
      onDone={() => setIsDone(true)}
    />
  );
}

export function ArticlePage(): ReactElement {
  const { articleId } = useParams();
  const query = useArticlesQuery(useMunicipality().id);
  return (
    <QueryBoundary query={query} hideStaleNotice>
      {articles => <ArticleEditor key={articleId} articleId={articleId} articles={articles} />}
    </QueryBoundary>
  );
}
