import { buildArticle } from '../../../dev/testing/builders';
import { resolveArticle } from './articles';

const french = buildArticle({ id: 'flood', lang: 'fr' });
const english = buildArticle({ id: 'flood', lang: 'en' });

it('resolves a shared article in the requested language', () => {
  expect(resolveArticle('flood', 'en', [], [french, english])).toBe(english);
});

it('falls back to French when the translation is missing', () => {
  expect(resolveArticle('flood', 'en', [], [french])).toBe(french);
});

it('prefers the municipality’s untranslated copy to the shared translation', () => {
  const copy = buildArticle({ sourceArticleId: 'flood', lang: 'fr' });

  expect(resolveArticle('flood', 'en', [copy], [french, english])).toBe(copy);
});

it('resolves an unknown id to null', () => {
  expect(resolveArticle('unknown', 'fr', [], [french])).toBeNull();
});
