import type { Ride } from '@sameway/contracts';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime/runtimeContext';
import { isRideOpen, openRide, openRideCompletion } from './navigationActions';

const wasEndedByOthers = (ride: Ride): boolean =>
  ride.status === 'expired' || (ride.status === 'cancelled' && ride.cancelledBy !== ride.viewerRole);

/** Opens each stage of a ride once, so the user stays free to leave its screen afterwards. */
export const useRideNavigation = (): void => {
  const { rides } = useRuntime();

  useEffect(() => {
    const completedRideIds = new Set<string>();
    let previousRideId: string | null = null;

    const followRideState = (): void => {
      const { activeRideId = null, completedRideId = null } = rides.getUserState() ?? {};
      const hasRideChanged = activeRideId !== previousRideId;
      const previousRide = previousRideId === null ? undefined : rides.getRide(previousRideId);
      previousRideId = activeRideId;

      if (activeRideId !== null) {
        if (hasRideChanged && !isRideOpen(activeRideId)) openRide(activeRideId);
      } else if (previousRide && wasEndedByOthers(previousRide)) {
        openRide(previousRide.id);
      } else if (completedRideId !== null && !completedRideIds.has(completedRideId)) {
        completedRideIds.add(completedRideId);
        openRideCompletion(completedRideId);
      }
    };

    followRideState();
    return rides.subscribe(followRideState);
  }, [rides]);
};
