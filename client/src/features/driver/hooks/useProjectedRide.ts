import type { Ride } from '@sameway/contracts';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../../runtime/runtimeContext';
import { projectRide } from '../core/transitions';

type ProjectedRide = {
  /** The ride after the driver's taps, including those that the server has yet to receive. */
  ride: Ride;
  /** The error with which the server refused the latest tap, or null. */
  refusal: unknown;
};

export const useProjectedRide = (serverRide: Ride): ProjectedRide => {
  const queue = useStore(useRuntime().transitionQueue.store);
  return useMemo(
    () =>
      queue.rideId === serverRide.id
        ? { ride: projectRide(serverRide, queue.transitions), refusal: queue.refusal }
        : { ride: serverRide, refusal: null },
    [queue, serverRide],
  );
};
