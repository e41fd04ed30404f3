import type { Article, Lang } from '../../api/schema';

/**
 * A municipality's own copy replaces the shared article in every language, since it can hold local
 * instructions. The French is the fallback for a missing translation.
 */
export function resolveArticle(
  articleId: string,
  lang: Lang,
  ownArticles: readonly Article[],
  sharedArticles: readonly Article[],
): Article | null {
  const ownTranslations = ownArticles.filter(
    article => article.id === articleId || article.sourceArticleId === articleId,
  );
  const translations =
    ownTranslations.length > 0
      ? ownTranslations
      : sharedArticles.filter(article => article.id === articleId);
  return (
    translations.find(article => article.lang === lang) ??
    translations.find(article => article.lang === 'fr') ??
    null
  );
}
