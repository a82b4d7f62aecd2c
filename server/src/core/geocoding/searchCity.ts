import { measureDistanceKm, type Coordinates, type GeocodingResult } from '@sameway/contracts';
import type { GeocodingFeature, GeocodingRepository, TermCondition } from '../../ports/GeocodingRepository';
import { measureTextCost, type QueryWord } from './measureTextCost';
import { parseQuery } from './parseQuery';
import { STREET_TERM, toContextTerm } from './searchTerms';
import { listSynonyms } from './synonyms';
import { findCorrections, type VocabularyIndex } from './typos';

type RankedResult = { result: GeocodingResult; cost: number };

type CitySearch = { dataVersion: string; vocabulary: VocabularyIndex; query: string; origin: Coordinates };
type RankedFeature = { result: GeocodingFeature; cost: number };

const CANDIDATES_PER_FILTER = 30;
const MAX_STREETS_PER_HOUSE_NUMBER = 20;
const ADDRESSES_PER_STREET = 4;
const DISTANCE_COST_FACTOR = 0.25;
const HOUSE_NUMBER_PREFIX_COST = 1;
const UNKNOWN_HOUSE_NUMBER_COST = 1.1;

const measureDistanceCost = (origin: Coordinates, point: Coordinates, prominence: number): number =>
  DISTANCE_COST_FACTOR * Math.log((1 + measureDistanceKm(origin, point)) / prominence);

/** From strict to loose. Each filter has its own limit, so near loose matches cannot displace a far exact one. */
const listFilters = (words: QueryWord[]): TermCondition[][] => {
  const wholeWords = words.map(({ synonyms }) => ({ terms: synonyms, prefixes: [] }));
  const prefixes = words.map(({ text, synonyms }) => ({ terms: synonyms, prefixes: [text] }));
  const typos = words.map(({ text, synonyms, corrections }) => ({
    terms: [...synonyms, ...corrections.keys()],
    prefixes: [text],
  }));
  const nameOrContext = words.map(({ text, synonyms }) => ({
    terms: [...synonyms, ...synonyms.map(toContextTerm)],
    prefixes: [text, toContextTerm(text)],
  }));
  const anyWordInName = { terms: words.flatMap(({ synonyms }) => synonyms), prefixes: [] };
  return [
    wholeWords,
    prefixes,
    ...(words.some(({ corrections }) => corrections.size > 0) ? [typos] : []),
    ...(words.length > 1 ? [[...nameOrContext, anyWordInName]] : []),
  ];
};

const rankAddresses = async (
  repository: GeocodingRepository,
  { dataVersion, origin }: CitySearch,
  { streets, houseNumber }: { streets: RankedFeature[]; houseNumber: string },
): Promise<RankedResult[]> => {
  if (streets.length === 0) return [];
  const addresses = await repository.findAddresses(dataVersion, {
    streetIds: streets.map(({ result }) => result.id),
    houseNumberPrefix: houseNumber,
    limitPerStreet: ADDRESSES_PER_STREET,
  });
  return streets.flatMap(({ result: street, cost }): RankedResult[] => {
    const textCost = cost - measureDistanceCost(origin, street, street.prominence);
    const rankedAddresses = addresses
      .filter(({ streetId }) => streetId === street.id)
      .map((address) => ({
        result: { ...address, category: 'address' as const },
        cost:
          textCost +
          measureDistanceCost(origin, address, street.prominence) +
          (address.houseNumber === houseNumber ? 0 : HOUSE_NUMBER_PREFIX_COST),
      }));
    const hasHouseNumber = rankedAddresses.some(({ result }) => result.houseNumber === houseNumber);
    return hasHouseNumber
      ? rankedAddresses
      : [...rankedAddresses, { result: street, cost: cost + UNKNOWN_HOUSE_NUMBER_COST }];
  });
};

/** The matches in one city's data, unordered. A lower cost is a better result. */
export const searchCity = async (
  repository: GeocodingRepository,
  search: CitySearch,
): Promise<RankedResult[]> => {
  const { dataVersion, vocabulary, query, origin } = search;
  const interpretations = parseQuery(query).map(({ words, houseNumber }) => ({
    houseNumber,
    words: words.map((text) => ({
      text,
      synonyms: listSynonyms(text),
      corrections: findCorrections(vocabulary, text),
    })),
  }));
  const filters = interpretations.flatMap(({ words, houseNumber }) =>
    listFilters(words).map((filter) =>
      houseNumber === null ? filter : [...filter, { terms: [STREET_TERM], prefixes: [] }],
    ),
  );
  const candidates = await repository.findFeatures(dataVersion, {
    filters,
    origin,
    limitPerFilter: CANDIDATES_PER_FILTER,
  });

  const results: RankedResult[] = [];
  for (const { words, houseNumber } of interpretations) {
    const features = candidates
      .filter(({ category }) => houseNumber === null || category === 'street')
      .map((feature) => ({
        result: feature,
        cost: measureTextCost(words, feature) + measureDistanceCost(origin, feature, feature.prominence),
      }))
      .filter(({ cost }) => cost < Infinity)
      .sort((first, second) => first.cost - second.cost);
    const streets = features.slice(0, MAX_STREETS_PER_HOUSE_NUMBER);
    results.push(
      ...(houseNumber === null
        ? features
        : await rankAddresses(repository, search, { streets, houseNumber })),
    );
  }
  return results;
};
