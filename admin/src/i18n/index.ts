import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Lang } from '../../../src/api/schema';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

export const LANGUAGES: Lang[] = ['fr', 'en'];

const STORAGE_KEY = 'vigie.language';

function toSupportedLanguage(languageTag: string): Lang {
  return languageTag.startsWith('fr') ? 'fr' : 'en';
}

export function getLanguage(): Lang {
  return toSupportedLanguage(i18next.language);
}

export function changeLanguage(language: Lang): void {
  localStorage.setItem(STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

export function initializeI18n(): void {
  i18next.on('languageChanged', language => {
    document.documentElement.lang = language;
  });
  void i18next.use(initReactI18next).init({
    lng: toSupportedLanguage(localStorage.getItem(STORAGE_KEY) ?? navigator.language),
    resources: { fr: { translation: fr }, en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
}
