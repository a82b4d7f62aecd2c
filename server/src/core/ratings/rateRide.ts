import { ApiError, type RatingInput, type Ride } from '@sameway/contracts';
import { createStatusError, getCounterpartId, loadRide, type RideCommand } from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { isRatingWindowOpen } from '../rides/rideSummaryView';
import { loadRideView } from '../rides/rideView';

export const rateRide = async (
  dependencies: RideDependencies,
  input: RideCommand & RatingInput,
): Promise<Ride> => {
  const { rideId, userId: raterId, stars, tags = [], comment } = input;
  const ratedRide = await dependencies.database.runTransaction(async (repositories) => {
    const ride = await loadRide(repositories, input);
    const rateeId = getCounterpartId(ride, raterId);
    if (ride.status !== 'completed' || rateeId === null) throw createStatusError(ride, 'rate');
    // The ratee's lock serialises repeated ratings and the average. The ride is not locked: `completed` is
    // final, and account deletion updates rides while it holds the user's lock, which would deadlock.
    await repositories.users.lockById(rateeId);
    const [existingRating] = await repositories.ratings.list([raterId], [rideId]);
    if (existingRating) throw new ApiError('already_rated', `ride ${rideId} is already rated by this user`);
    const now = dependencies.time.getNow();
    if (!isRatingWindowOpen(ride, now))
      throw new ApiError('rating_closed', `ride ${rideId} ended more than 7 days ago`);

    await repositories.ratings.insert({
      rideId,
      raterId,
      rateeId,
      stars,
      tags: [...new Set(tags)],
      comment: comment?.length ? comment : null,
      createdAt: now,
    });
    await repositories.users.setRating(rateeId, await repositories.ratings.summarizeByRatee(rateeId));
    return ride;
  });
  return loadRideView(dependencies, ratedRide, raterId);
};

export const skipRating = async ({ database }: RideDependencies, command: RideCommand): Promise<void> => {
  const ride = await loadRide(database, command);
  if (ride.status !== 'completed') throw createStatusError(ride, 'skip the rating');
  const isRider = ride.riderId === command.userId;
  await database.rides.update(
    ride.id,
    isRider ? { isRatingSkippedByRider: true } : { isRatingSkippedByDriver: true },
  );
};
