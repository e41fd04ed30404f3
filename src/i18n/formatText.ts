import type { Lang, LocalizedText } from '../api/schema';

export const LOCALES: Record<Lang, string> = { fr: 'fr-FR', en: 'en-GB' };

export const NO_BREAK_SPACE = '\u00A0';

/** Falls back to French when `text` has no translation in `lang`. */
export function localizeText(text: LocalizedText, lang: Lang): string {
  return text[lang] ?? text.fr;
}

export function isTranslationMissing(text: LocalizedText, lang: Lang): boolean {
  return text[lang] === null && text.fr !== '';
}

/** "in Rognac" or "à Rognac". French contracts the article: "Le Rove" gives "au Rove". */
export function formatPlace(name: string, lang: Lang): string {
  return lang === 'fr'
    ? `à ${name}`.replace(/^à Le /, 'au ').replace(/^à Les /, 'aux ')
    : `in ${name}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Builds an accessibility label from the parts that are present, with a pause between them. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
