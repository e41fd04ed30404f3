import { getSystemLanguages } from './languages';

jest.mock('react-native-localize', () => ({
  getLocales: () => [
    { languageCode: 'it', languageTag: 'it-CH' },
    { languageCode: 'fr', languageTag: 'fr-CH' },
  ],
}));

test('returns language codes without regions, in order of preference', () => {
  expect(getSystemLanguages()).toEqual(['it', 'fr']);
});
