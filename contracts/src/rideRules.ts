import type { Ride, RideStatus } from './rides';

export const FREE_CANCELLATION_MS = 120_000;
export const DRIVER_UNREACHABLE_MS = 300_000;
export const MAX_RIDE_DURATION_MS = 6 * 3_600_000;
const OVERDUE_MARGIN_MIN = 15;

export const isRideAssigned = (status: RideStatus): boolean =>
  status === 'accepted' || status === 'arrived' || status === 'in_progress';

export const isRideActive = (status: RideStatus): boolean => status === 'searching' || isRideAssigned(status);

export const isAwaitingPickup = (status: RideStatus): boolean =>
  status === 'accepted' || status === 'arrived';

type RideTiming = Pick<
  Ride,
  'status' | 'acceptedAt' | 'startedAt' | 'durationMin' | 'driverPosition' | 'lateCancellationFee'
>;

export const isDriverUnreachable = (ride: RideTiming, nowMs: number): boolean => {
  if (!isRideAssigned(ride.status) || ride.acceptedAt === null) return false;
  const lastContactAt = ride.driverPosition?.recordedAt ?? ride.acceptedAt;
  return nowMs - Date.parse(lastContactAt) >= DRIVER_UNREACHABLE_MS;
};

/** The fee that the rider owes for cancelling at `nowMs`. */
export const getCancellationFee = (ride: RideTiming, nowMs: number): number => {
  if (!isAwaitingPickup(ride.status) || ride.acceptedAt === null) return 0;
  const isLate = nowMs - Date.parse(ride.acceptedAt) > FREE_CANCELLATION_MS;
  return isLate && !isDriverUnreachable(ride, nowMs) ? ride.lateCancellationFee : 0;
};

export const canRiderEndRide = (ride: RideTiming, nowMs: number): boolean => {
  if (ride.status !== 'in_progress' || ride.startedAt === null) return false;
  const elapsedMin = (nowMs - Date.parse(ride.startedAt)) / 60_000;
  return isDriverUnreachable(ride, nowMs) || elapsedMin >= 2 * ride.durationMin + OVERDUE_MARGIN_MIN;
};
