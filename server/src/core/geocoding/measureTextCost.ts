import type { GeocodingFeature } from '../../ports/GeocodingRepository';
import { listNameTerms, type NameTerm } from './searchTerms';
import { isGenericWord } from './synonyms';
import type { TypoKind } from './typos';

export type QueryWord = { text: string; synonyms: string[]; corrections: Map<string, TypoKind> };

// Costs share one scale with the distance cost, where 10 km costs about 0.6.
const SYNONYM_COST = 0.05;
const LAST_PREFIX_COST = 0.3;
const EARLIER_PREFIX_COST = 0.7;
const TYPO_COSTS = { whole: 1.2, prefix: 1.8 };
const CONTEXT_COST = 0.9;
const OMITTED_WORD_COST = 0.4;
const OMITTED_GENERIC_WORD_COST = 0.15;
const OMITTED_FIRST_WORD_COST = 0.3;
const REORDERED_WORD_COST = 0.3;
const REUSED_WORD_COST = 1.5;
const MAX_OMISSION_COST = 1.1;

const measureTermCost = (word: QueryWord, term: string, isLastWord: boolean): number => {
  if (term === word.text) return 0;
  if (word.synonyms.includes(term)) return SYNONYM_COST;
  if (term.startsWith(word.text)) return isLastWord ? LAST_PREFIX_COST : EARLIER_PREFIX_COST;
  const typo = word.corrections.get(term);
  return typo ? TYPO_COSTS[typo] : Infinity;
};

const measureOmissionCost = (nameWords: string[], matchedIndexes: number[]): number => {
  const costs = nameWords.map((nameWord, index) => {
    if (matchedIndexes.includes(index)) return 0;
    if (isGenericWord(nameWord)) return OMITTED_GENERIC_WORD_COST;
    return OMITTED_WORD_COST + (index === 0 ? OMITTED_FIRST_WORD_COST : 0);
  });
  return Math.min(
    MAX_OMISSION_COST,
    costs.reduce((total, cost) => total + cost, 0),
  );
};

const measurePositionCost = ({ wordIndexes }: NameTerm, matchedIndexes: number[]): number => {
  if (wordIndexes.some((index) => matchedIndexes.includes(index))) return REUSED_WORD_COST;
  return wordIndexes.some((index) => index < Math.max(...matchedIndexes)) ? REORDERED_WORD_COST : 0;
};

const measureNameCost = (queryWords: QueryWord[], nameWords: string[], contextWords: string[]): number => {
  const terms = listNameTerms(nameWords);
  const matchedIndexes: number[] = [];
  let isNameMatched = false;
  let totalCost = 0;
  for (const word of queryWords) {
    const isLastWord = word === queryWords.at(-1);
    let bestTerm: NameTerm | undefined;
    let bestCost =
      CONTEXT_COST + Math.min(...contextWords.map((term) => measureTermCost(word, term, isLastWord)));
    for (const term of terms) {
      const cost = measureTermCost(word, term.text, isLastWord) + measurePositionCost(term, matchedIndexes);
      if (cost < bestCost) [bestTerm, bestCost] = [term, cost];
    }
    totalCost += bestCost;
    matchedIndexes.push(...(bestTerm?.wordIndexes ?? []));
    isNameMatched ||= bestTerm !== undefined;
  }
  return isNameMatched ? totalCost + measureOmissionCost(nameWords, matchedIndexes) : Infinity;
};

/** 0 when `queryWords` spell the feature's name exactly, and Infinity when they do not match it. */
export const measureTextCost = (queryWords: QueryWord[], feature: GeocodingFeature): number => {
  const contextWords = feature.searchContext.split(' ');
  return Math.min(
    ...feature.searchNames.map((name) => measureNameCost(queryWords, name.split(' '), contextWords)),
  );
};
