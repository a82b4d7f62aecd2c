import {
  coarsenCoordinates,
  POSITION_INTERVAL_MS,
  type Coordinates,
  type Quote,
  type Ride,
  type RideRequest,
  type RouteResponse,
  type SearchProgress,
} from '@sameway/contracts';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useApi, useRuntime } from '../../../runtime/runtimeContext';
import { toCoordinates } from '../../addresses/core/addresses';

const QUOTES_KEY = ['quotes'];
const QUOTE_REFRESH_INTERVAL_MS = 10_000;

/** Polls while the calling screen is focused. With a null `position`, the query stays pending. */
export const useNearbyDrivers = (
  position: Coordinates | null,
): UseQueryResult<RouteResponse<'listNearbyDrivers'>> => {
  const api = useApi();
  const query = position && coarsenCoordinates(position);
  return useQuery({
    queryKey: ['nearbyDrivers', query],
    queryFn: query ? ({ signal }) => api('listNearbyDrivers', { query, signal }) : skipToken,
    enabled: useIsFocused(),
    staleTime: 0,
    refetchInterval: POSITION_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
};

/** Polls while the calling screen is focused. */
export const useQuote = (pickup: Coordinates, dropoff: Coordinates): UseQueryResult<Quote> => {
  const api = useApi();
  const body = { pickup: toCoordinates(pickup), dropoff: toCoordinates(dropoff) };
  return useQuery({
    queryKey: [...QUOTES_KEY, body],
    queryFn: ({ signal }) => api('createQuote', { body, signal }),
    enabled: useIsFocused(),
    staleTime: 0,
    // Without a quote, each poll would replace the failure on screen with the loading state.
    refetchInterval: ({ state }) => state.data !== undefined && QUOTE_REFRESH_INTERVAL_MS,
  });
};

export const useSearchProgress = (ride: Ride): UseQueryResult<SearchProgress> => {
  const api = useApi();
  return useQuery({
    // A new version means a wider radius or a restarted search, which the next poll would show late.
    queryKey: ['searchProgress', ride.id, ride.version],
    queryFn: ({ signal }) => api('getSearchProgress', { params: { id: ride.id }, signal }),
    enabled: ride.status === 'searching',
    staleTime: 0,
    refetchInterval: POSITION_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
};

export const useRequestRide = (): UseMutationResult<Ride, Error, RideRequest> => {
  const { api, rides } = useRuntime();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RideRequest) => api('requestRide', { body }),
    onSuccess: (ride) => rides.applyRide(ride),
    onError: () => {
      // After a timeout the ride may exist; after a refusal the quote may be outdated.
      void rides.resynchronize();
      void queryClient.invalidateQueries({ queryKey: QUOTES_KEY });
    },
  });
};

/** Accepts no fee, so the server refuses when a driver accepted long enough ago for one to apply. */
export const useCancelSearch = (): UseMutationResult<void, Error, string> => {
  const { api, rides } = useRuntime();
  return useMutation({
    mutationFn: (id: string) => api('cancelRide', { params: { id }, body: { acceptedFee: 0 } }),
    onSettled: () => void rides.resynchronize(),
  });
};
