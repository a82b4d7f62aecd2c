import { isRideActive, type Availability, type Offer, type Ride } from '@sameway/contracts';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';
import { getServerNowMs, watchServerClock } from '../connectivity/serverClock';
import { getRideKey } from './rideKeys';
import type { CachedUserState } from './rideStateRules';

const OFFER_EXPIRY_CHECK_INTERVAL_MS = 250;

/** `data` is undefined until the state is known, and a later failure keeps it. */
export const useUserState = (): UseQueryResult<CachedUserState> =>
  useQuery(useRuntime().rides.userStateQuery);

const useUserStateField = <Field extends keyof CachedUserState>(
  field: Field,
): CachedUserState[Field] | undefined =>
  useQuery({ ...useRuntime().rides.userStateQuery, select: (state) => state[field] }).data;

/** With a null `rideId`, the query stays pending. */
export const useRide = (rideId: string | null): UseQueryResult<Ride> => {
  const { rides } = useRuntime();
  return useQuery({
    queryKey: getRideKey(rideId ?? ''),
    queryFn: rideId === null ? skipToken : () => rides.fetchRide(rideId),
  });
};

export const useActiveRide = (): Ride | null => {
  const { data: ride } = useRide(useUserStateField('activeRideId') ?? null);
  return ride && isRideActive(ride.status) ? ride : null;
};

export const useAvailability = (): Availability | undefined => useUserStateField('availability');

/** Becomes null at the offer's deadline, even when `offer:closed` is lost. */
export const usePendingOffer = (): Offer | null => {
  const offer = useUserStateField('pendingOffer');
  const watchExpiry = useCallback(
    (listener: () => void) =>
      offer ? watchServerClock(OFFER_EXPIRY_CHECK_INTERVAL_MS, listener) : () => undefined,
    [offer],
  );
  return useSyncExternalStore(watchExpiry, () =>
    offer && Date.parse(offer.expiresAt) > getServerNowMs() ? offer : null,
  );
};
