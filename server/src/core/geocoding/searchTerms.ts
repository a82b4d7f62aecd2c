import type { GeocodingFeature } from '../../ports/GeocodingRepository';
import { isUnspacedScript, spellWithDigraphs, splitWords } from './normalizeText';
import { splitStreetSuffix } from './synonyms';

/** Indexed for every street. Normalised words contain neither this term's `#` nor a context term's `@`. */
export const STREET_TERM = '#street';

export const toContextTerm = (word: string): string => `@${word}`;

/** Text that a query word can match, and the indexes of the name's words that it spans. */
export type NameTerm = { text: string; wordIndexes: number[] };

export const toSearchNames = (names: string[]): string[] => {
  const spellings = names.flatMap((name) => [name, spellWithDigraphs(name)]);
  const searchNames = spellings.map((name) => splitWords(name).flatMap(splitStreetSuffix).join(' '));
  return [...new Set(searchNames)].filter((searchName) => searchName !== '');
};

const listSuffixes = (word: string): string[] => {
  const characters = Array.from(word);
  return characters.slice(1, -1).map((_character, index) => characters.slice(index + 1).join(''));
};

/**
 * Each word, and each word joined to the next one or two, so that "Ritter Straße" and "Ritterstraße" match each other.
 * In a script without spaces, a word may start at any character.
 */
export const listNameTerms = (words: string[]): NameTerm[] =>
  words.flatMap((word, index) => {
    const spans = [[index], [index, index + 1], [index, index + 1, index + 2]].filter(
      (wordIndexes) => index + wordIndexes.length <= words.length,
    );
    const suffixes = isUnspacedScript(word) ? listSuffixes(word) : [];
    return [
      ...spans.map((wordIndexes) => ({
        text: words.slice(index, index + wordIndexes.length).join(''),
        wordIndexes,
      })),
      ...suffixes.map((text) => ({ text, wordIndexes: [] })),
    ];
  });

export const listNameTexts = (searchName: string): string[] =>
  listNameTerms(searchName.split(' ')).map(({ text }) => text);

export const toSearchContext = (labels: string[]): string => {
  const words = labels.flatMap(splitWords);
  return [...new Set([...words, ...words.flatMap(splitStreetSuffix)])].join(' ');
};

export const listIndexedTerms = ({ searchNames, searchContext, category }: GeocodingFeature): string[] => [
  ...new Set([
    ...searchNames.flatMap(listNameTexts),
    ...searchContext.split(' ').map(toContextTerm),
    ...(category === 'street' ? [STREET_TERM] : []),
  ]),
];
