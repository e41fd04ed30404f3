import type { Municipality } from '../api/schema';

type Searchable = Pick<Municipality, 'name' | 'postalCodes'>;

/** Lower-case words without accents or punctuation. */
function normalizeName(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/[^a-z0-9]+/g, ' ');
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}

/** The municipalities whose name contains `query` or whose postal code starts with it, by name. */
export function searchMunicipalities<Item extends Searchable>(
  municipalities: readonly Item[],
  query: string,
): Item[] {
  const words = normalizeName(query);
  const terms = [words, words.replace(/\bst(e?)\b/g, 'saint$1')].map(removeSpaces);
  return municipalities
    .filter(({ name, postalCodes }) =>
      terms.some(
        term =>
          [name.fr, name.en ?? ''].some(text => removeSpaces(normalizeName(text)).includes(term)) ||
          postalCodes.some(code => code.startsWith(term)),
      ),
    )
    .sort((left, right) => (normalizeName(left.name.fr) < normalizeName(right.name.fr) ? -1 : 1));
}
