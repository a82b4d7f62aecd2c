const MAX_WORD_LENGTH = 60;

// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters.
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c7]|[\u064b-\u065f]|\u0640/g;
const APOSTROPHE_PATTERN = /['’‘ʼʻ`´]/g;
// "ß" and "ss" both become one letter, so that they are equal and a mistyped "ß" is one edit.
const DOUBLE_S_PATTERN = /s{2,}/g;
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
// The unit that follows a house number in Chinese, Japanese and Korean.
const HOUSE_NUMBER_UNIT_PATTERN = /(?<=\d)(号|號|番地|번지)/g;
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}`;
const UNSPACED_SCRIPT_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'u');
// Separates "Ritterstraße18" and "18中山路", but not "12a", "4th" or "B2".
const NUMBER_BOUNDARY_PATTERN = new RegExp(
  String.raw`(?<=\p{L}{3}|[${UNSPACED_SCRIPTS}])(?=\d)|(?<=\d)(?=[${UNSPACED_SCRIPTS}])`,
  'gu',
);
const WORD_PATTERN = new RegExp(String.raw`[\p{L}\p{M}\p{N}]{1,${MAX_WORD_LENGTH}}`, 'gu');

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS: Record<string, string> = {
  ß: 's',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };

const replaceLetters = (text: string, replacements: Record<string, string>): string =>
  text.replace(/\P{ASCII}/gu, (letter) => replacements[letter] ?? letter);

/** The words of `text` in lower case, without accents or punctuation. Names and queries both pass through it. */
export const splitWords = (text: string): string[] => {
  const unaccentedText = text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARK_PATTERN, '')
    .normalize('NFC');
  const spacedText = replaceLetters(unaccentedText, BASE_LETTERS)
    .replace(DOUBLE_S_PATTERN, 's')
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(HOUSE_NUMBER_UNIT_PATTERN, ' ')
    .replace(NUMBER_BOUNDARY_PATTERN, ' ');
  return spacedText.match(WORD_PATTERN) ?? [];
};

/** The spelling used on keyboards without the letters: "Böhlitz" gives "boehlitz". */
export const spellWithDigraphs = (text: string): string =>
  replaceLetters(text.normalize().toLowerCase(), DIGRAPHS);

export const isUnspacedScript = (word: string): boolean => UNSPACED_SCRIPT_PATTERN.test(word);

/** The words of "12 A" give `12a`; those of "12/14" and "12-14" give `12-14`. */
export const joinHouseNumber = (words: string[]): string => words.join('-').replace(/-(?=\D)/g, '');
