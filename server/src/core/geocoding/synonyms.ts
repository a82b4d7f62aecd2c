import { splitWords } from './normalizeText';

// Each entry is a word followed by its abbreviations.
const STREET_TYPES = [
  'street st',
  'avenue ave av',
  'road rd',
  'boulevard blvd bd bvd',
  'drive dr',
  'lane ln',
  'place pl',
  'court ct crt',
  'crescent cres cr',
  'square sq',
  'terrace ter terr',
  'highway hwy',
  'parkway pkwy',
  'freeway fwy',
  'expressway expy',
  'circle cir',
  'close cl',
  'gardens gdns',
  'grove gr',
  'parade pde',
  'trail trl',
  'way wy',
  'alley aly',
  'bridge br',
  'strasse str',
  'platz pl',
  'allee al',
  'gasse g',
  'weg',
  'chaussee ch',
  'straat str',
  'laan ln',
  'plein pl',
  'gracht gr',
  'gatan g',
  'gata gt',
  'gate gt',
  'gade g',
  'vagen v',
  'veien vn',
  'vej',
  'katu k',
  'rue r',
  'chemin ch',
  'route rte',
  'impasse imp',
  'quai',
  'faubourg fbg',
  'calle c cl',
  'carrer c',
  'carrera cra kr',
  'avenida av avda ave',
  'plaza pl plz pza',
  'paseo po pso',
  'carretera ctra',
  'rua r',
  'praca pc',
  'travessa tv',
  'via v',
  'viale vle',
  'piazza pza pzza',
  'corso cso',
  'ulica ul',
  'ulice ul',
  'aleja al',
  'plac pl',
  'namesti nam',
  'utca u',
  'strada str',
  'bulevardul bd',
  'caddesi cd cad',
  'sokak sk sok',
  'bulvari blv',
  'jalan jl jln',
  'duong',
  'pho',
  'улица ул',
  'вулиця вул',
  'проспект пр просп',
  'переулок пер',
  'провулок пров',
  'площадь пл',
  'бульвар бул',
  'набережная наб',
  'шоссе ш',
  'οδός οδ',
  'λεωφόρος λεωφ λ',
  'πλατεία πλ',
];

const DIRECTIONS = [
  'north n',
  'south s',
  'east e',
  'west w',
  'northeast ne',
  'northwest nw',
  'southeast se',
  'southwest sw',
];

const OTHER_WORDS = [
  'saint st',
  'sainte ste',
  'sankt st',
  'santa sta',
  'santo sto',
  'mount mt',
  'fort ft',
  'point pt',
  'heights hts',
  'doctor dr',
  'doktor dr',
  'professor prof',
  'general gen gral',
  'centre center ctr',
  'station stn',
  'university univ',
  'international intl',
  'hauptbahnhof hbf',
  'bahnhof bf bhf',
  'first 1st',
  'second 2nd',
  'third 3rd',
  'fourth 4th',
  'fifth 5th',
  'sixth 6th',
  'seventh 7th',
  'eighth 8th',
  'ninth 9th',
  'tenth 10th',
];

// Street types that are written as the end of the name: "Ritterstraße", "Kungsgatan".
const STREET_SUFFIXES = splitWords(
  'straße str platz allee gasse weg chaussee straat laan plein gracht gatan gata gade vägen veien vej katu',
);
const STREET_SUFFIX_PATTERN = new RegExp(`^(.{3,})(${STREET_SUFFIXES.join('|')})$`);

const splitEntries = (entries: string[]): string[][] => entries.map(splitWords);

const GENERIC_WORDS = new Set(splitEntries([...STREET_TYPES, ...DIRECTIONS]).flat());

const SYNONYMS_BY_WORD = new Map<string, string[]>();
for (const words of splitEntries([...STREET_TYPES, ...DIRECTIONS, ...OTHER_WORDS])) {
  for (const word of words)
    SYNONYMS_BY_WORD.set(word, [...new Set([...(SYNONYMS_BY_WORD.get(word) ?? []), ...words])]);
}

/** `word` and its abbreviations or expansions: "st" gives "street" and "saint"; "marktpl" gives "marktplatz". */
export const listSynonyms = (word: string): string[] => {
  const compound = /^(.{3,})(str|pl|g|v)$/.exec(word);
  const [, stem = '', abbreviation = ''] = compound ?? [];
  const compounds = (SYNONYMS_BY_WORD.get(abbreviation) ?? []).map((synonym) => stem + synonym);
  return (
    SYNONYMS_BY_WORD.get(word) ?? [
      word,
      ...compounds.filter((synonym) => STREET_SUFFIX_PATTERN.test(synonym)),
    ]
  );
};

/** Whether `word` is a street type or direction, which people often omit. */
export const isGenericWord = (word: string): boolean => GENERIC_WORDS.has(word);

/** "lindenallee" gives "linden" and "allee". Any other word is returned alone. */
export const splitStreetSuffix = (word: string): string[] =>
  STREET_SUFFIX_PATTERN.exec(word)?.slice(1) ?? [word];

/** Equal for all spellings of a street's name, such as "W 4th Ave" and "West 4th Avenue". */
export const toStreetKey = (words: string[]): string =>
  words
    .flatMap(splitStreetSuffix)
    .map((word) => SYNONYMS_BY_WORD.get(word)?.[0] ?? word)
    .join('');
