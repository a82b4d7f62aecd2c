import {
  coarsenCoordinates,
  POSITION_INTERVAL_MS,
  type Coordinates,
  type GeocodingResult,
} from '@sameway/contracts';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi, useRuntime } from '../../../runtime/runtimeContext';

/**
 * Asks for a new route while `isEnabled`. The request repeats, because the server's position of the driver
 * can be one report behind the device's. As a query, it is shared by every caller for `rideId`.
 */
export const useRerouting = (rideId: string, isEnabled: boolean): void => {
  const { api, rides } = useRuntime();
  useQuery({
    queryKey: ['reroute', rideId],
    queryFn: async () => {
      rides.applyRide(await api('rerouteRide', { params: { id: rideId } }));
      return null;
    },
    enabled: isEnabled,
    staleTime: POSITION_INTERVAL_MS,
    refetchInterval: POSITION_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
};

/** The address near a moving position. It is fetched again about every 100 m. */
export const useNearbyAddress = (position: Coordinates | null): UseQueryResult<GeocodingResult | null> => {
  const api = useApi();
  return useQuery({
    queryKey: ['nearbyAddress', position && coarsenCoordinates(position)],
    queryFn: position
      ? async ({ signal }) => {
          const query = { lat: position.lat, lng: position.lng };
          return (await api('reverseGeocode', { query, signal })).items[0] ?? null;
        }
      : skipToken,
    placeholderData: keepPreviousData,
  });
};
