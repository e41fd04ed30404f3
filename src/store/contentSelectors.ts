import { createSelector } from '@reduxjs/toolkit';
import type { Article, MunicipalityContent, SharedContent } from '../api/schema';
import { loadBundledContent } from '../services/bundledContent';
import { getArticleRisks, resolveArticle } from '../services/rules/articles';
import { selectLanguage } from './selectors';
import type { RootState } from './store';

export const selectSharedContent = createSelector(
  [(state: RootState) => state.content.shared],
  (shared): SharedContent => shared?.data ?? loadBundledContent(),
);

export function selectMunicipalityContent(
  state: RootState,
  id: string | null,
): MunicipalityContent | undefined {
  return id === null ? undefined : state.content.byMunicipalityId[id]?.data;
}

/** One entry per shared article, for a municipality whose own risks are not known yet. */
export const selectGeneralRisks = createSelector(
  [selectSharedContent, (_state: RootState, municipalityId: string) => municipalityId],
  ({ articles }, municipalityId) => getArticleRisks(articles, municipalityId),
);

export function selectArticle(
  state: RootState,
  articleId: string,
  municipalityId: string | null,
): Article | null {
  return resolveArticle(
    articleId,
    selectLanguage(state),
    selectMunicipalityContent(state, municipalityId)?.articles ?? [],
    selectSharedContent(state).articles,
  );
}

function selectAllContents(state: RootState): MunicipalityContent[] {
  return Object.values(state.content.byMunicipalityId).map(({ data }) => data);
}

export function selectArticleImagePaths(state: RootState): string[] {
  const articles = [selectSharedContent(state), ...selectAllContents(state)].flatMap(
    content => content.articles,
  );
  return [...new Set(articles.flatMap(article => article.imageUrls))];
}

export function selectInfoFilePaths(state: RootState): string[] {
  return selectAllContents(state)
    .flatMap(content => content.infoItems)
    .flatMap(item => item.url ?? []);
}
