import type { Ride, UserState } from '@sameway/contracts';
import { findPendingOffer } from '../dispatch/offerView';
import { findLastEndedRide } from '../history/findLastEndedRide';
import { getAvailability } from '../presence/availability';
import type { RideDependencies } from './rideDependencies';
import { loadRideView } from './rideView';

const RATING_PROMPT_MS = 3_600_000;

const findCompletedRideToFinish = async (
  dependencies: RideDependencies,
  userId: string,
): Promise<Ride | null> => {
  const { database, time } = dependencies;
  const latest = (await findLastEndedRide(database.rides, userId))?.record;
  if (latest?.status !== 'completed' || latest.assignmentCancelledAt) return null;
  const ride = await database.rides.findById(latest.id);
  if (!ride?.endedAt) return null;

  const view = await loadRideView(dependencies, ride, userId);
  const isDriver = view.viewerRole === 'driver';
  const isRatingSkipped = isDriver ? ride.isRatingSkippedByDriver : ride.isRatingSkippedByRider;
  const isRecent = time.getNow().getTime() - ride.endedAt.getTime() <= RATING_PROMPT_MS;
  const isAwaitingConfirmation = isDriver && view.payment?.status === 'pending';
  return isAwaitingConfirmation || (view.canRate && isRecent && !isRatingSkipped) ? view : null;
};

export const getUserState = async (dependencies: RideDependencies, userId: string): Promise<UserState> => {
  const availability = await getAvailability(dependencies, userId);
  // The offer is read first: one that is accepted in between then shows up as the active ride.
  const pendingOffer = availability.online ? await findPendingOffer(dependencies, userId) : null;
  const activeRide = await dependencies.database.rides.findActiveByUser(userId);
  return {
    availability: activeRide?.driverId === userId ? { ...availability, online: true } : availability,
    pendingOffer: activeRide ? null : pendingOffer,
    activeRide: activeRide && (await loadRideView(dependencies, activeRide, userId)),
    completedRide: activeRide ? null : await findCompletedRideToFinish(dependencies, userId),
    serverTime: dependencies.time.getNow().toISOString(),
  };
};
