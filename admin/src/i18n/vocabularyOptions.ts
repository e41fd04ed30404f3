import { getLanguage } from '.';
import { en } from './locales/en';
import { fr } from './locales/fr';

type Vocabulary = Omit<typeof fr.vocabulary, 'exercise'>;

interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns a map of values to labels into the options of a control, in the map's order. */
export function toOptions<Labels extends Record<string, string>>(
  labels: Labels,
): Option<keyof Labels & string>[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

export function getVocabularyOptions<Group extends keyof Vocabulary>(
  group: Group,
): Option<keyof Vocabulary[Group] & string>[] {
  const vocabulary: Vocabulary = { fr, en }[getLanguage()].vocabulary;
  return toOptions(vocabulary[group]);
}
