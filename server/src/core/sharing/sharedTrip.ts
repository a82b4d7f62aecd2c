import type { SharedTrip } from '@sameway/contracts';
import { loadRideContext, type RideContext } from '../rides/rideContext';
import type { RideDependencies } from '../rides/rideDependencies';
import { getUserFirstName } from '../rides/participantView';

export const ENDED_TRIP: SharedTrip = { status: 'ended' };

export const toSharedTrip = ({ ride, driver, driverPosition }: RideContext, now: Date): SharedTrip => {
  const { status } = ride;
  if (status === 'completed' || status === 'cancelled' || status === 'expired') return ENDED_TRIP;
  return {
    status,
    version: ride.version,
    serverTime: now.toISOString(),
    driverFirstName: driver && getUserFirstName(driver),
    vehicle: ride.vehicle,
    position: driverPosition,
  };
};

/** An unknown, revoked or expired token is indistinguishable from a trip that has ended. */
export const getSharedTrip = async (
  { database, time }: RideDependencies,
  token: string,
): Promise<SharedTrip> => {
  const link = await database.shareLinks.findByToken(token);
  const ride = link && !link.revoked ? await database.rides.findById(link.rideId) : null;
  return ride ? toSharedTrip(await loadRideContext(database, ride), time.getNow()) : ENDED_TRIP;
};
