import { coarsenCoordinates, type City, type Coordinates, type GeocodingResult } from '@sameway/contracts';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi } from '../../../runtime/runtimeContext';
import { toCoordinates } from '../core/addresses';

const CITY_DATA_STALE_TIME_MS = 300_000;

export const useCities = (): UseQueryResult<City[]> => {
  const api = useApi();
  return useQuery({
    queryKey: ['cities'],
    queryFn: async () => (await api('listCities', {})).items,
    staleTime: CITY_DATA_STALE_TIME_MS,
  });
};

/** Each text has its own cache entry, so a slow response cannot replace the results of a newer text. */
export const useAddressSearch = (
  text: string,
  origin: Coordinates | null,
): UseQueryResult<GeocodingResult[]> => {
  const api = useApi();
  const query = { query: text, ...(origin && coarsenCoordinates(origin)) };
  return useQuery({
    queryKey: ['geocoding', 'search', query],
    queryFn: async ({ signal }) => (await api('searchAddresses', { query, signal })).items,
    placeholderData: keepPreviousData,
    staleTime: CITY_DATA_STALE_TIME_MS,
  });
};

/** With a null `position`, the query stays pending. `data` is null where the map has no name. */
export const useReverseGeocoding = (position: Coordinates | null): UseQueryResult<GeocodingResult | null> => {
  const api = useApi();
  const query = position && toCoordinates(position);
  return useQuery({
    queryKey: ['geocoding', 'reverse', query],
    queryFn: query ? async () => (await api('reverseGeocode', { query })).items[0] ?? null : skipToken,
    // Home stays mounted under a ride, when the device's position must not be looked up.
    enabled: useIsFocused(),
    staleTime: CITY_DATA_STALE_TIME_MS,
  });
};
