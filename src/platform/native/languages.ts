import { getLocales } from 'react-native-localize';

export function getSystemLanguages(): string[] {
  return getLocales().map(({ languageCode }) => languageCode);
}
