import { measureDistanceKm, type Coordinates, type GeocodingResult } from '@sameway/contracts';
import { LRUCache } from 'lru-cache';
import type { GeocodingRepository } from '../../ports/GeocodingRepository';
import type { CityCatalog } from '../cities/cityCatalog';
import { searchCity } from './searchCity';
import { indexVocabulary, type VocabularyIndex } from './typos';

/** Searches the active city at `position`. Without one, it searches every active city. */
export type AddressSearch = (input: {
  query: string;
  position: Coordinates | null;
}) => Promise<GeocodingResult[]>;

const MAX_RESULT_COUNT = 8;
const MAX_CACHED_VOCABULARY_COUNT = 32;
// OpenStreetMap often has a node and an outline for one thing.
const DUPLICATE_DISTANCE_KM = 0.2;
const POSTCODE_PATTERN = /(?<=\S.*[\s,])(\d{5,6}|[a-z]\d[a-z] ?\d[a-z]\d|[a-z]{1,2}\d[a-z\d]? \d[a-z]{2})\b/i;

const isDuplicate = (first: GeocodingResult, second: GeocodingResult): boolean =>
  first.label.toLowerCase() === second.label.toLowerCase() &&
  (first.secondaryLabel === second.secondaryLabel ||
    measureDistanceKm(first, second) < DUPLICATE_DISTANCE_KM);

/** A pasted postal address ends in parts that the city's data lacks, such as a postcode or country. */
const listFallbackQueries = (query: string): string[] => {
  const parts = query.replace(POSTCODE_PATTERN, '').split(',');
  return [parts.slice(0, 2).join(','), parts.slice(0, 1).join(',')];
};

export const createAddressSearch = ({
  cityCatalog,
  cities,
}: {
  cityCatalog: CityCatalog;
  cities: GeocodingRepository;
}): AddressSearch => {
  const vocabularies = new LRUCache<string, VocabularyIndex>({
    max: MAX_CACHED_VOCABULARY_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async (dataVersion) => indexVocabulary(await cities.listVocabulary(dataVersion)),
  });

  const searchCities = async (query: string, position: Coordinates | null): Promise<GeocodingResult[]> => {
    const localCity = position && cityCatalog.findActiveCityAt(position);
    const searches = (localCity ? [localCity] : cityCatalog.listActive()).map(
      async ({ dataVersion, center }) => {
        const vocabulary = await vocabularies.forceFetch(dataVersion);
        return searchCity(cities, { dataVersion, vocabulary, query, origin: position ?? center });
      },
    );
    const rankedResults = (await Promise.all(searches))
      .flat()
      .sort((first, second) => first.cost - second.cost);

    const results: GeocodingResult[] = [];
    for (const { result } of rankedResults) {
      if (results.length === MAX_RESULT_COUNT) break;
      const { label, secondaryLabel, category, lat, lng } = result;
      if (!results.some((other) => isDuplicate(other, result)))
        results.push({ label, secondaryLabel, category, lat, lng });
    }
    return results;
  };

  return async ({ query, position }) => {
    for (const text of new Set([query, ...listFallbackQueries(query)])) {
      const results = await searchCities(text, position);
      if (results.length > 0) return results;
    }
    return [];
  };
};
