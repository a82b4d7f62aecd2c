import type { Ride } from '@sameway/contracts';
import { useEffect, useRef } from 'react';
import { useServices } from '../../../runtime/runtimeContext';
import { selectHaptic } from '../core/rideHaptics';

export const useRideHaptics = (ride: Ride | undefined): void => {
  const { device } = useServices();
  const previousRideRef = useRef(ride);

  useEffect(() => {
    const haptic = previousRideRef.current && ride && selectHaptic(previousRideRef.current, ride);
    previousRideRef.current = ride;
    if (haptic) device.playHaptic(haptic);
  }, [device, ride]);
};
