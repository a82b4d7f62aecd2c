import type { Ride, UserState } from '@sameway/contracts';
import { findPendingOffer } from '../dispatch/offerView';
import { getRide } from './getRide';
import type { RideDependencies } from './rideDependencies';
import { loadRideView } from './rideView';

const RATING_PROMPT_MS = 3_600_000;

const findCompletedRideToFinish = async (
  dependencies: RideDependencies,
  userId: string,
): Promise<Ride | null> => {
  const { database, time } = dependencies;
  const ride = await database.activity.findLastEndedRide(userId);
  if (!ride?.isCompleted) return null;
  const isRecent = time.getNow().getTime() - ride.endedAt.getTime() <= RATING_PROMPT_MS;
  const isUnfinished = ride.isAwaitingPaymentConfirmation || (isRecent && !ride.isRatedOrSkipped);
  return isUnfinished ? getRide(dependencies, { rideId: ride.rideId, userId }) : null;
};

export const getUserState = async (dependencies: RideDependencies, userId: string): Promise<UserState> => {
  const { database, time } = dependencies;
  const { isOnline, destinationFilter, hasPendingOffer, hasActiveRide } =
    await database.activity.getCurrent(userId);
  // The offer is read first: one that is accepted in between then shows up as the active ride.
  const pendingOffer = isOnline && hasPendingOffer ? await findPendingOffer(dependencies, userId) : null;
  const activeRide = hasPendingOffer || hasActiveRide ? await database.rides.findActiveByUser(userId) : null;
  return {
    availability: { online: isOnline || activeRide?.driverId === userId, destinationFilter },
    pendingOffer: activeRide ? null : pendingOffer,
    activeRide: activeRide && (await loadRideView(dependencies, activeRide, userId)),
    completedRide: activeRide ? null : await findCompletedRideToFinish(dependencies, userId),
    serverTime: time.getNow().toISOString(),
  };
};
