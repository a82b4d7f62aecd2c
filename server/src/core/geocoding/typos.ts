const MIN_CORRECTED_LENGTH = 3;
// A shorter prefix is within one edit of too many words.
const MIN_CORRECTED_PREFIX_LENGTH = 5;

/**
 * The length of the longest prefix of `term` that is one edit from `word`, or 0.
 * An edit inserts, deletes or replaces a character, or swaps two adjacent ones.
 */
const measureCorrectedPrefix = (word: string, term: string): number => {
  let index = 0;
  while (index < word.length && word[index] === term[index]) index += 1;
  if (index === word.length) return Math.min(term.length, word.length + 1);

  const remainder = word.slice(index + 1);
  if (word[index] === term[index + 1]) {
    if (term.startsWith(remainder, index + 2)) return word.length + 1;
    if (word[index + 1] === term[index] && term.startsWith(remainder.slice(1), index + 2)) return word.length;
  }
  if (term.length >= word.length && term.startsWith(remainder, index + 1)) return word.length;
  return term.startsWith(remainder, index) ? word.length - 1 : 0;
};

/** Whether a word is one edit from the whole of a term or from a prefix of it. */
export type TypoKind = 'whole' | 'prefix';

const classifyTypo = (word: string, term: string): TypoKind | null => {
  if (word.length < MIN_CORRECTED_LENGTH || term.length < word.length - 1) return null;
  const prefixLength = measureCorrectedPrefix(word, term);
  if (prefixLength === term.length) return 'whole';
  return prefixLength > 0 && word.length >= MIN_CORRECTED_PREFIX_LENGTH ? 'prefix' : null;
};

export type VocabularyIndex = Map<string, string[]>;

// Texts that are one edit apart still share two of their first three characters, in order.
const listIndexKeys = (text: string): string[] => [
  ...new Set([text.slice(0, 2), text.slice(1, 3), text.charAt(0) + text.charAt(2)]),
];

export const indexVocabulary = (vocabulary: string[]): VocabularyIndex => {
  const index: VocabularyIndex = new Map();
  for (const term of vocabulary) {
    for (const key of listIndexKeys(term)) {
      const terms = index.get(key) ?? [];
      terms.push(term);
      index.set(key, terms);
    }
  }
  return index;
};

/** The terms that `word` may be a misspelling of, without those that it is a prefix of. */
export const findCorrections = (index: VocabularyIndex, word: string): Map<string, TypoKind> => {
  const corrections = new Map<string, TypoKind>();
  // A different number is a different street, not a typo.
  if (/^\d+$/.test(word)) return corrections;
  for (const key of listIndexKeys(word)) {
    for (const term of index.get(key) ?? []) {
      const kind = classifyTypo(word, term);
      if (kind && !term.startsWith(word)) corrections.set(term, kind);
    }
  }
  return corrections;
};
