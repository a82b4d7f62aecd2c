import { coarsenCoordinates, type Availability, type CallRoute, type Coordinates } from '@sameway/contracts';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useApi, useRuntime } from '../../../runtime/runtimeContext';
import { getDevicePosition } from '../../location/state/locationStore';

const SERVICE_AREA_KEY = ['driver', 'isInServiceArea'];
const INSIDE_POLL_INTERVAL_MS = 60_000;
const OUTSIDE_POLL_INTERVAL_MS = 10_000;

const fetchIsInServiceArea = async (api: CallRoute, position: Coordinates | null): Promise<boolean> => {
  if (position === null) throw new Error('The service area query requires a device position');
  const { city } = await api('listNearbyDrivers', { query: coarsenCoordinates(position) });
  return city !== null;
};

/** The position is not part of the key, so a moving car causes neither a render nor a request per fix. */
export const useIsInServiceArea = ({ isEnabled }: { isEnabled: boolean }): boolean | undefined => {
  const api = useApi();
  return useQuery({
    queryKey: SERVICE_AREA_KEY,
    queryFn: () => fetchIsInServiceArea(api, getDevicePosition()),
    enabled: isEnabled,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? INSIDE_POLL_INTERVAL_MS : OUTSIDE_POLL_INTERVAL_MS),
  }).data;
};

export const useSetAvailability = (): UseMutationResult<Availability, Error, Availability> => {
  const { api, rides, session } = useRuntime();
  return useMutation({
    mutationFn: (body) => api('setAvailability', { body }),
    onSuccess: (availability) => rides.applyAvailability(availability),
    // A refusal means that the cached user is outdated, and a timeout leaves the outcome unknown.
    onError: () => {
      void session.refreshUser();
      void rides.resynchronize();
    },
  });
};
