import type { Article, Lang, Risk } from '../../api/schema';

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

/** Describes each article as a risk of `municipalityId`. */
export function getArticleRisks(articles: readonly Article[], municipalityId: string): Risk[] {
  return articles
    .filter(article => article.lang === 'fr')
    .map(({ id, themeId, icon, title, summary }) => {
      const english = articles.find(article => article.id === id && article.lang === 'en');
      return {
        id,
        municipalityId,
        themeId,
        icon,
        title: { fr: title, en: english?.title ?? null },
        summary: { fr: summary, en: english?.summary ?? null },
        articleId: id,
      };
    });
}
