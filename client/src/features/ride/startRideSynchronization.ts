import { isAwaitingPickup, isRideAssigned, type RideStatus } from '@sameway/contracts';
import type { QueryClient } from '@tanstack/react-query';
import type { RealtimeClient } from '../../ports/RealtimeClient';
import type { RideState } from './createRideState';
import { recordPosition } from './livePositions';
import { getRideKey, RIDES_KEY, USER_STATE_KEY } from './rideKeys';

const RIDE_POLL_INTERVAL_MS = 10_000;
const IDLE_DRIVER_POLL_INTERVAL_MS = 60_000;

type Dependencies = { rides: RideState; realtime: RealtimeClient; queryClient: QueryClient };

/** Keeps the ride state of one session current. Returns the stop function. */
export const startRideSynchronization = ({ rides, realtime, queryClient }: Dependencies): (() => void) => {
  const hasRideStatus = (rideId: string, isMatch: (status: RideStatus) => boolean): boolean => {
    const ride = rides.getRide(rideId);
    return ride !== undefined && isMatch(ride.status);
  };

  const refreshActiveRide = (): void => {
    const ride = rides.getActiveRide();
    if (!ride) return;
    // An unacknowledged `ride:join` also reveals a half-open socket, which the client then replaces.
    realtime
      .emit('ride:join', { rideId: ride.id, knownVersion: ride.version })
      .then(
        (result) => result.ride && rides.applyRide(result.ride),
        () => rides.fetchRide(ride.id),
      )
      // After a failure the cached ride stays visible until the next poll.
      .catch(() => undefined);
  };

  const isUserStatePollDue = (): boolean => {
    const query = queryClient.getQueryState(USER_STATE_KEY);
    if (query?.fetchStatus === 'fetching') return false;
    if (query?.status !== 'success') return true;
    const isOnline = rides.getUserState()?.availability.online === true;
    return isOnline && Date.now() - query.dataUpdatedAt >= IDLE_DRIVER_POLL_INTERVAL_MS;
  };

  // Events can be lost, so the state is also polled while the server may change it.
  const pollTimer = setInterval(() => {
    if (isUserStatePollDue()) void rides.resynchronize();
    else refreshActiveRide();
  }, RIDE_POLL_INTERVAL_MS);

  const unsubscribers = [
    realtime.onStatusChange((status) => {
      if (status !== 'connected') return;
      void rides.resynchronize();
      void queryClient.invalidateQueries({ queryKey: RIDES_KEY });
    }),
    realtime.on('ride:status', ({ ride }) => rides.applyRide(ride)),
    realtime.on('search:radius', ({ rideId, radiusKm, version }) => {
      const ride = rides.getRide(rideId);
      // After a gap in `version`, other fields have changed too; the matching `ride:status` carries them.
      if (ride?.version !== version - 1) return;
      queryClient.setQueryData(getRideKey(rideId), { ...ride, searchRadiusKm: radiusKm, version });
    }),
    realtime.on('ride:driver_position', ({ rideId, ...position }) => {
      if (hasRideStatus(rideId, isRideAssigned)) recordPosition(rides.positions, 'driver', rideId, position);
    }),
    realtime.on('ride:rider_position', ({ rideId, ...position }) => {
      if (hasRideStatus(rideId, isAwaitingPickup)) recordPosition(rides.positions, 'rider', rideId, position);
    }),
    realtime.on('offer:new', rides.applyOffer),
    realtime.on('offer:closed', ({ offerId }) => rides.closeOffer(offerId)),
  ];

  void rides.resynchronize();

  return () => {
    clearInterval(pollTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
};
