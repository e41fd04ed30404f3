import { countCharacters } from './limits';

it.each([
  ['an accented letter', 'é', 1],
  ['an emoji outside the basic plane', '\u{1F525}', 1],
  ['a letter and its combining accent', 'e\u0301', 2],
])('counts %s in Unicode scalar values', (_name, text, expected) => {
  expect(countCharacters(text)).toBe(expected);
});
