import type { ArticleTranslation, StaffArticle, ThemeKey } from '../../../../src/api/schema';

export const PHASES = ['before', 'during', 'after'] as const;

interface TranslationValues extends Omit<ArticleTranslation, 'reflexSheet'> {
  /** One action per line. */
  reflexSheet: Record<(typeof PHASES)[number], string>;
}

export interface ArticleValues {
  /** Whether the save applies to the current municipality or to all of them. */
  scope: 'municipality' | 'shared';
  themeId: ThemeKey;
  icon: string;
  fr: TranslationValues;
  en: TranslationValues;
}

export type ArticleContent = Pick<StaffArticle, 'themeId' | 'icon' | 'fr' | 'en'>;

/** Drops blank lines, and the bullets that come with a pasted list. */
export function parseActions(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.replace(/^\s*[-*•·]\s/, '').trim())
    .filter(line => line !== '');
}

export function isTranslationEmpty({ reflexSheet, ...texts }: TranslationValues): boolean {
  return Object.values({ ...texts, ...reflexSheet }).every(text => text.trim() === '');
}

function toTranslationValues(translation?: ArticleTranslation | null): TranslationValues {
  const { title = '', summary = '', bodyMarkdown = '' } = translation ?? {};
  const { before = [], during = [], after = [] } = translation?.reflexSheet ?? {};
  return {
    title,
    summary,
    bodyMarkdown,
    reflexSheet: { before: before.join('\n'), during: during.join('\n'), after: after.join('\n') },
  };
}

function toTranslation({
  reflexSheet: { before, during, after },
  ...texts
}: TranslationValues): ArticleTranslation {
  return {
    ...texts,
    reflexSheet: {
      before: parseActions(before),
      during: parseActions(during),
      after: parseActions(after),
    },
  };
}

export function toArticleValues(article?: StaffArticle): ArticleValues {
  return {
    scope: 'municipality',
    themeId: article?.themeId ?? 'natural',
    icon: article?.icon ?? 'alert',
    fr: toTranslationValues(article?.fr),
    en: toTranslationValues(article?.en),
  };
}

export function toArticleContent({ themeId, icon, fr, en }: ArticleValues): ArticleContent {
  return {
    themeId,
    icon,
    fr: toTranslation(fr),
    en: isTranslationEmpty(en) ? null : toTranslation(en),
  };
}
