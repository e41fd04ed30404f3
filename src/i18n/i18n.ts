// Hermes has no Intl.PluralRules, which i18next needs for "0 risque".
import 'intl-pluralrules';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Lang } from '../api/schema';
import { en } from './locales/en';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof fr };
  }
}

function createI18n(lang: Lang, translation: typeof fr): i18n {
  const instance = createInstance();
  void instance.init({
    lng: lang,
    fallbackLng: false,
    resources: { [lang]: { translation } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** One instance per language, so that the store alone holds the current language. */
export const I18N_INSTANCES: Record<Lang, i18n> = {
  fr: createI18n('fr', fr),
  en: createI18n('en', en),
};

/** For services, which run with no component mounted. Components use `useTranslation`. */
export function getTranslator(lang: Lang): TFunction {
  return I18N_INSTANCES[lang].getFixedT(lang);
}
