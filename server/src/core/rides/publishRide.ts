import type { Ride } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { Delivery } from '../../ports/EventPublisher';
import type { RideRecord } from '../../ports/RideRepository';
import { toSharedTrip } from '../sharing/sharedTrip';
import { lockRide, type RideCommand } from './rideAccess';
import { loadRideContext, type RideContext } from './rideContext';
import type { RideDependencies } from './rideDependencies';
import { notifyStatusChange } from './rideNotifications';
import { toRide } from './rideView';

/** A committed ride, and the same ride before the transaction. They are one object when nothing changed. */
export type RideChange = { previous: RideRecord; current: RideRecord };

export const createStatusDelivery = (userId: string, ride: Ride): Delivery => ({
  userId,
  event: 'ride:status',
  payload: { rideId: ride.id, status: ride.status, version: ride.version, ride },
});

/** Sends a committed ride to its participants and share viewers. */
export const publishRide = async (dependencies: RideDependencies, ride: RideRecord): Promise<RideContext> => {
  const { database, events, time } = dependencies;
  const [context, shareLinks] = await Promise.all([
    loadRideContext(database, ride),
    database.shareLinks.listUnrevoked(ride.id),
  ]);
  const participantIds = [ride.riderId, ride.driverId].filter((userId) => userId !== null);
  const trip = toSharedTrip(context, time.getNow());
  events.publish([
    ...participantIds.map((userId) => createStatusDelivery(userId, toRide(dependencies, context, userId))),
    ...shareLinks.map(({ token }): Delivery => ({ shareToken: token, event: 'share:trip', payload: trip })),
  ]);
  return context;
};

/** `actorId` is the user who caused the change, or null for the server. */
export const publishRideChange = async (
  dependencies: RideDependencies,
  { previous, current }: RideChange,
  actorId: string | null,
): Promise<RideContext> => {
  if (current === previous) return loadRideContext(dependencies.database, current);
  const context = await publishRide(dependencies, current);
  if (current.status !== previous.status) notifyStatusChange(dependencies.push, context, actorId);
  return context;
};

/** Locks the ride, applies a participant's change, commits, then publishes. `apply` returns its argument for a no-op. */
export const changeRide = async (
  dependencies: RideDependencies,
  command: RideCommand,
  apply: (repositories: Repositories, ride: RideRecord) => Promise<RideRecord>,
): Promise<Ride> => {
  const change = await dependencies.database.runTransaction(async (repositories) => {
    const previous = await lockRide(repositories, command);
    return { previous, current: await apply(repositories, previous) };
  });
  return toRide(dependencies, await publishRideChange(dependencies, change, command.userId), command.userId);
};
