import { isDriverUnreachable, POSITION_MAX_AGE_MS, type Ride } from '@sameway/contracts';

export type DriverSignal = 'live' | 'stale' | 'unreachable';

/** The time of the driver's last position, or of their acceptance when they have sent none since. */
export const getLastContactTime = (ride: Ride): string =>
  ride.driverPosition?.recordedAt ?? ride.acceptedAt ?? ride.requestedAt;

export const getDriverSignal = (ride: Ride, nowMs: number): DriverSignal => {
  if (isDriverUnreachable(ride, nowMs)) return 'unreachable';
  return nowMs - Date.parse(getLastContactTime(ride)) > POSITION_MAX_AGE_MS ? 'stale' : 'live';
};
