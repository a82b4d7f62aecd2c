import { randomUUID } from 'node:crypto';
import { ApiError, type Availability, type DestinationFilter } from '@sameway/contracts';
import { withdrawPendingOffer } from '../dispatch/respondToOffer';
import { lockActiveUser } from '../rides/lockActiveUser';
import type { RideDependencies } from '../rides/rideDependencies';

const OFFLINE: Availability = { online: false, destinationFilter: null };

const takeDriverOnline = (
  { database }: RideDependencies,
  driverId: string,
  destinationFilter: DestinationFilter | null,
): Promise<void> =>
  database.runTransaction(async (repositories) => {
    const driver = await lockActiveUser(repositories, driverId, 'driver');
    if (!driver.vehicle) throw new ApiError('vehicle_required', `driver ${driverId} has no vehicle`);
    const availability = await repositories.availability.find(driverId);
    const lastRide = await repositories.activity.findLastEndedRide(driverId);
    await repositories.availability.save({
      driverId,
      destinationFilter,
      listingId: availability?.listingId ?? randomUUID(),
      lastRideEndedAt: availability?.lastRideEndedAt ?? lastRide?.endedAt ?? null,
    });
  });

export const takeDriverOffline = async (dependencies: RideDependencies, driverId: string): Promise<void> => {
  await dependencies.database.runTransaction(async (repositories) => {
    await repositories.users.lockById(driverId);
    const activeRide = await repositories.rides.findActiveByUser(driverId);
    if (activeRide?.driverId === driverId)
      throw new ApiError('ride_active', `ride ${activeRide.id} is still active`);
    await repositories.availability.remove(driverId);
  });
  // A second transaction, because a ride is always locked before a user.
  await withdrawPendingOffer(dependencies, driverId);
};

export const setAvailability = async (
  dependencies: RideDependencies,
  { userId, online, destinationFilter = null }: Availability & { userId: string },
): Promise<Availability> => {
  if (!online) {
    await takeDriverOffline(dependencies, userId);
    return OFFLINE;
  }
  await takeDriverOnline(dependencies, userId, destinationFilter);
  return { online, destinationFilter };
};
