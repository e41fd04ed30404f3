import { getTranslator } from './i18n';
import { en } from './locales/en';
import { fr } from './locales/fr';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

it('uses the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(en)).toEqual(getPlaceholdersByKey(fr));
});

it('writes French with typographic apostrophes and no-break spaces', () => {
  const violations = flattenMessages(fr).filter(([, text]) => /'| [:;?!»]|« /.test(text));

  expect(violations).toEqual([]);
});

it('treats zero as singular in French only', () => {
  expect(getTranslator('fr')('risks.articleCount', { count: 0 })).toBe('0 fiche');
  expect(getTranslator('en')('risks.articleCount', { count: 0 })).toBe('0 sheets');
});
