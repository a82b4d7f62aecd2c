import { joinHouseNumber, splitWords } from './normalizeText';

/** One reading of a query: "Highway 1" is a name, or number 1 of a street called "Highway". */
type Interpretation = { words: string[]; houseNumber: string | null };

const MAX_WORD_COUNT = 12;
const MAX_INTERPRETATION_COUNT = 5;
const HOUSE_NUMBER_PATTERN = /^\d+(\p{L}\d*|bis|ter)?$/u;
const HOUSE_NUMBER_CONTINUATION_PATTERN = /^(\d{1,4}\p{L}?|\p{L}\d*|bis|ter)$/u;
const MAX_HOUSE_NUMBER_WORD_COUNT = 4;

export const parseQuery = (query: string): Interpretation[] => {
  const words = splitWords(query).slice(0, MAX_WORD_COUNT);
  const interpretations: Interpretation[] = [{ words, houseNumber: null }];
  for (const [start, word] of words.entries()) {
    if (!HOUSE_NUMBER_PATTERN.test(word)) continue;
    for (let end = start + 1; end <= start + MAX_HOUSE_NUMBER_WORD_COUNT; end += 1) {
      interpretations.push({
        words: words.toSpliced(start, end - start),
        houseNumber: joinHouseNumber(words.slice(start, end)),
      });
      if (!HOUSE_NUMBER_CONTINUATION_PATTERN.test(words[end] ?? '')) break;
    }
  }
  return interpretations
    .filter((interpretation) => interpretation.words.length > 0)
    .slice(0, MAX_INTERPRETATION_COUNT);
};
