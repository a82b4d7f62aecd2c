import { isRideActive, type Availability, type CallRoute, type Offer, type Ride } from '@sameway/contracts';
import { QueryObserver, type QueryClient, type QueryObserverOptions } from '@tanstack/react-query';
import { hasErrorCode } from '../connectivity/errorMessages';
import { synchronizeServerClock } from '../connectivity/serverClock';
import { createPositionStore, recordRidePositions, type PositionStore } from './livePositions';
import { getRideKey, RIDE_RECORDS_KEY, RIDE_STATE_KEY, USER_STATE_KEY } from './rideKeys';
import {
  hasOutcomeChanged,
  inferUserState,
  isOlderSnapshot,
  toCancelledByDriver,
  withAvailability,
  withOffer,
  withoutOffer,
  withRide,
  type CachedUserState,
} from './rideStateRules';

type StateUpdate = (state: CachedUserState) => CachedUserState;

export type RideState = {
  positions: PositionStore;
  userStateQuery: QueryObserverOptions<CachedUserState>;
  /** Undefined until the server has answered once or a stored ride has been applied. */
  getUserState: () => CachedUserState | undefined;
  getRide: (rideId: string) => Ride | undefined;
  getActiveRide: () => Ride | null;
  /** Reports every write of the user state or a ride. Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Takes a ride from a response or an event, unless a newer snapshot is cached. */
  applyRide: (ride: Ride) => void;
  /** Takes the active ride of an earlier launch, unless the server has answered since. */
  applyStoredRide: (ride: Ride) => void;
  applyAvailability: (availability: Availability) => void;
  applyOffer: (offer: Offer) => void;
  closeOffer: (offerId: string) => void;
  fetchRide: (rideId: string) => Promise<Ride>;
  /** Fetches the user state, superseding a request in flight. Never rejects. */
  resynchronize: () => Promise<void>;
  /** Forgets the per-user data that is held outside the query cache. */
  reset: () => void;
};

export const createRideState = (api: CallRoute, queryClient: QueryClient): RideState => {
  const positions = createPositionStore();
  const closedOfferIds = new Set<string>();
  /** For each `GET /me/state` in flight, the updates since it was sent. They are replayed on its response. */
  const updateLogs = new Set<StateUpdate[]>();

  // The location task reads these entries while no component observes them.
  queryClient.setQueryDefaults(RIDE_STATE_KEY, { gcTime: Infinity });

  const getUserState = (): CachedUserState | undefined => queryClient.getQueryData(USER_STATE_KEY);
  const getRide = (rideId: string): Ride | undefined => queryClient.getQueryData(getRideKey(rideId));

  const getActiveRide = (): Ride | null => {
    const rideId = getUserState()?.activeRideId;
    const ride = rideId ? getRide(rideId) : undefined;
    return ride && isRideActive(ride.status) ? ride : null;
  };

  const invalidateRecords = (): void => void queryClient.invalidateQueries({ queryKey: RIDE_RECORDS_KEY });

  const updateUserState = (update: StateUpdate): void => {
    for (const updateLog of updateLogs) updateLog.push(update);
    const state = getUserState();
    if (state) queryClient.setQueryData(USER_STATE_KEY, update(state));
    else void resynchronize();
  };

  /** Returns the newest snapshot, which is `ride` unless that is outdated. */
  const cacheRide = (ride: Ride): Ride => {
    const cachedRide = getRide(ride.id);
    if (cachedRide && isOlderSnapshot(ride, cachedRide)) return cachedRide;
    if (ride.serverTime !== cachedRide?.serverTime) synchronizeServerClock(ride.serverTime);
    recordRidePositions(positions, ride, cachedRide);
    queryClient.setQueryData(getRideKey(ride.id), ride);
    if (cachedRide && hasOutcomeChanged(ride, cachedRide)) invalidateRecords();
    return ride;
  };

  const trackRide = (ride: Ride): Ride => {
    const newestRide = cacheRide(ride);
    updateUserState((state) => withRide(state, getRide(ride.id) ?? newestRide));
    return newestRide;
  };

  // `cacheRide` would set the server clock back to the stored `serverTime`.
  const applyStoredRide = (ride: Ride): void => {
    if (getUserState() !== undefined) return;
    if (getRide(ride.id) === undefined) {
      recordRidePositions(positions, ride);
      queryClient.setQueryData(getRideKey(ride.id), ride);
    }
    queryClient.setQueryData(USER_STATE_KEY, inferUserState(getRide(ride.id) ?? ride));
  };

  const fetchRide = async (id: string): Promise<Ride> => {
    const ride = await api('getRide', { params: { id } }).catch((error: unknown) => {
      const cachedRide = getRide(id);
      if (!hasErrorCode(error, 'not_found') || !cachedRide || !isRideActive(cachedRide.status)) throw error;
      return toCancelledByDriver(cachedRide);
    });
    return trackRide(ride);
  };

  const fetchUserState = async (): Promise<CachedUserState> => {
    const updateLog: StateUpdate[] = [];
    updateLogs.add(updateLog);
    try {
      const { serverTime, availability, activeRide, completedRide, pendingOffer } = await api(
        'getUserState',
        {},
      );
      synchronizeServerClock(serverTime);
      if (activeRide) cacheRide(activeRide);
      if (completedRide) cacheRide(completedRide);
      // The response omits a ride that was cancelled or has expired, and its screen needs the ending.
      const missingRide = getActiveRide();
      if (missingRide && missingRide.id !== activeRide?.id) await fetchRide(missingRide.id);
      const responseState: CachedUserState = {
        availability,
        activeRideId: activeRide?.id ?? null,
        completedRideId: completedRide?.id ?? null,
        pendingOffer: pendingOffer && !closedOfferIds.has(pendingOffer.id) ? pendingOffer : null,
      };
      const newestRide = activeRide && getRide(activeRide.id);
      const state = newestRide ? withRide(responseState, newestRide) : responseState;
      return updateLog.reduce((updatedState, update) => update(updatedState), state);
    } finally {
      updateLogs.delete(updateLog);
    }
  };

  // `startRideSynchronization` decides when to fetch, so observers never do once there is data.
  const userStateQuery = {
    queryKey: USER_STATE_KEY,
    queryFn: fetchUserState,
    staleTime: Infinity,
    retry: false,
  };

  const resynchronize = async (): Promise<void> => {
    await new QueryObserver(queryClient, userStateQuery).refetch();
  };

  return {
    positions,
    userStateQuery,
    getUserState,
    getRide,
    getActiveRide,
    applyStoredRide,
    fetchRide,
    resynchronize,
    subscribe: (listener) =>
      queryClient.getQueryCache().subscribe((event) => {
        const [keyPrefix] = event.query.queryKey as unknown[];
        const isWrite =
          event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
        if (isWrite && keyPrefix === RIDE_STATE_KEY[0]) listener();
      }),
    applyRide: (ride) => {
      if (!getRide(ride.id)) invalidateRecords();
      trackRide(ride);
    },
    applyAvailability: (availability) => updateUserState((state) => withAvailability(state, availability)),
    applyOffer: (offer) => {
      if (closedOfferIds.has(offer.id) || offer.id === getUserState()?.pendingOffer?.id) return;
      synchronizeServerClock(offer.serverTime);
      updateUserState((state) => withOffer(state, offer));
    },
    closeOffer: (offerId) => {
      closedOfferIds.add(offerId);
      updateUserState((state) => withoutOffer(state, offerId));
    },
    reset: () => {
      closedOfferIds.clear();
      positions.setState(positions.getInitialState());
    },
  };
};
