import { measureDistanceKm, type GeocodingResult } from '@sameway/contracts';
import type { CityRecord, CityRepository } from '@sameway/server/ports/CityRepository';
import type { GeocodingData, TermCondition } from '@sameway/server/ports/GeocodingRepository';
import type { MemoryStore } from './memoryStore';

const EMPTY_GEOCODING_DATA: GeocodingData = { features: [], addresses: [], vocabulary: [] };

const satisfiesCondition = (featureTerms: string[], { terms, prefixes }: TermCondition): boolean =>
  featureTerms.some((term) => terms.includes(term) || prefixes.some((prefix) => term.startsWith(prefix)));

/** Inserts or replaces a city. Without `geocodingData`, the data of its version stays as it is. */
export const saveMemoryCity = (store: MemoryStore, city: CityRecord, geocodingData?: GeocodingData): void => {
  store.getTable<CityRecord>('cities').set(city.id, city);
  if (geocodingData) store.getTable<GeocodingData>('cityImports').set(city.dataVersion, geocodingData);
};

export const createMemoryCityRepository = (store: MemoryStore): CityRepository => {
  const getData = (dataVersion: string): GeocodingData =>
    store.getTable<GeocodingData>('cityImports').get(dataVersion) ?? EMPTY_GEOCODING_DATA;

  return {
    listAll: () => {
      const cities = [...store.getTable<CityRecord>('cities').values()];
      return Promise.resolve(cities.sort((first, second) => first.name.localeCompare(second.name)));
    },

    listVocabulary: (dataVersion) => Promise.resolve(getData(dataVersion).vocabulary),

    findFeatures: (dataVersion, { filters, origin, limitPerFilter }) => {
      const features = filters.flatMap((conditions) =>
        getData(dataVersion)
          .features.filter(({ terms }) =>
            conditions.every((condition) => satisfiesCondition(terms, condition)),
          )
          .map((feature) => ({ feature, cost: measureDistanceKm(origin, feature) / feature.prominence }))
          .sort((first, second) => first.cost - second.cost)
          .slice(0, limitPerFilter)
          .map(({ feature }) => feature),
      );
      return Promise.resolve([...new Set(features)]);
    },

    findAddresses: (dataVersion, { streetIds, houseNumberPrefix, limitPerStreet }) => {
      const addresses = getData(dataVersion)
        .addresses.filter(({ houseNumber }) => houseNumber.startsWith(houseNumberPrefix))
        .sort((first, second) => (first.houseNumber < second.houseNumber ? -1 : 1));
      return Promise.resolve(
        streetIds.flatMap((id) =>
          addresses.filter(({ streetId }) => streetId === id).slice(0, limitPerStreet),
        ),
      );
    },

    listResultsInBox: (dataVersion, { southWest, northEast }) => {
      const { addresses, features } = getData(dataVersion);
      return Promise.resolve(
        [...addresses, ...features]
          .filter(({ lat }) => lat >= southWest.lat && lat <= northEast.lat)
          .filter(({ lng }) => lng >= southWest.lng && lng <= northEast.lng)
          .map((row): GeocodingResult => {
            const { label, secondaryLabel, lat, lng } = row;
            return {
              label,
              secondaryLabel,
              category: 'category' in row ? row.category : 'address',
              lat,
              lng,
            };
          }),
      );
    },
  };
};
