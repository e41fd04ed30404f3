import { searchMunicipalities } from './municipalitySearch';

const MUNICIPALITIES = [
  ['Sénas', '13560'],
  ['Saint-Chamas', '13250'],
  ['Berre-l’Étang', '13130'],
  ['Éguilles', '13510'],
].map(([name, postalCode]) => ({ name: { fr: name, en: null }, postalCodes: [postalCode] }));

function searchNames(query) {
  return searchMunicipalities(MUNICIPALITIES, query).map(({ name }) => name.fr);
}

it.each([
  ['SENAS', 'Sénas'],
  ["berre l'etang ", 'Berre-l’Étang'],
  ['etang', 'Berre-l’Étang'],
  ['saint chamas', 'Saint-Chamas'],
  ['St-Chamas', 'Saint-Chamas'],
  ['13 130', 'Berre-l’Étang'],
  ['1325', 'Saint-Chamas'],
])('matches "%s" to %s', (query, expected) => {
  expect(searchNames(query)).toEqual([expected]);
});

it('lists every municipality for an empty query, sorted without accents', () => {
  expect(searchNames('')).toEqual(['Berre-l’Étang', 'Éguilles', 'Saint-Chamas', 'Sénas']);
});

it('finds nothing for a name outside the territory', () => {
  expect(searchNames('Marseille')).toEqual([]);
});
