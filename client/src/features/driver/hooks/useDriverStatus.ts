import { POSITION_MAX_AGE_MS } from '@sameway/contracts';
import { useSyncExternalStore } from 'react';
import { useConnectionStatus } from '../../connectivity/connectivityHooks';
import { getFixAgeMs } from '../../location/core/fixes';
import { useLocationPermission } from '../../location/hooks/useLocationPermission';
import { getDevicePosition, locationStore } from '../../location/state/locationStore';
import { useActiveRide, useAvailability } from '../../ride/rideQueries';
import { useCurrentUser } from '../../session/sessionHooks';
import { useIsInServiceArea } from '../api/availabilityQueries';
import { getDriverStatus, type DriverStatus } from '../core/driverStatus';

const FRESHNESS_CHECK_INTERVAL_MS = 1_000;

const watchPositionAge = (listener: () => void): (() => void) => {
  const timer = setInterval(listener, FRESHNESS_CHECK_INTERVAL_MS);
  const unsubscribe = locationStore.subscribe(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
};

/** Dispatch skips a driver at this age, which comes before the "Location unavailable" banner. */
const isPositionFresh = (): boolean => {
  const fix = getDevicePosition();
  return fix !== null && getFixAgeMs(fix) < POSITION_MAX_AGE_MS;
};

export const useDriverStatus = (): DriverStatus => {
  const { isSuspended, vehicle } = useCurrentUser();
  const hasActiveRide = useActiveRide() !== null;
  const hasFreshPosition = useSyncExternalStore(watchPositionAge, isPositionFresh);

  return getDriverStatus({
    isOnline: useAvailability()?.online,
    hasActiveRide,
    isSuspended,
    hasVehicle: vehicle !== null,
    locationPermission: useLocationPermission().permission,
    hasFreshPosition,
    // Offers arrive over the realtime connection, so `reconnecting` is not enough.
    isConnected: useConnectionStatus() === 'online',
    isInServiceArea: useIsInServiceArea({ isEnabled: hasFreshPosition && !hasActiveRide }),
  });
};
