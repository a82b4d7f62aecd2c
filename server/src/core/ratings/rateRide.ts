import { ApiError, type RatingInput, type Ride } from '@sameway/contracts';
import {
  createStatusError,
  getCounterpartId,
  loadRide,
  lockRide,
  type RideCommand,
} from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { isRatingWindowOpen, loadRideView } from '../rides/rideView';

export const rateRide = async (
  dependencies: RideDependencies,
  input: RideCommand & RatingInput,
): Promise<Ride> => {
  const { rideId, userId: raterId, stars, tags = [], comment } = input;
  const ratedRide = await dependencies.database.runTransaction(async (repositories) => {
    const ride = await lockRide(repositories, input);
    const rateeId = getCounterpartId(ride, raterId);
    if (ride.status !== 'completed' || rateeId === null) throw createStatusError(ride, 'rate');
    const [existingRating] = await repositories.ratings.list([raterId], [rideId]);
    if (existingRating) throw new ApiError('already_rated', `ride ${rideId} is already rated by this user`);
    const now = dependencies.time.getNow();
    if (!isRatingWindowOpen(ride, now))
      throw new ApiError('rating_closed', `ride ${rideId} ended more than 7 days ago`);

    // The lock makes each concurrent rating recompute the average from every earlier one.
    await repositories.users.lockById(rateeId);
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
