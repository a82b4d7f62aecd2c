import { MAX_RIDE_DURATION_MS } from '@sameway/contracts';
import { applyCompletion, getUnattendedEndTime, measureCompletion } from './completeRide';
import { publishRideChange } from './publishRide';
import type { RideDependencies } from './rideDependencies';
import { endRide } from './rideUpdates';
import { loadRideView } from './rideView';

const endOverdueRide = async (dependencies: RideDependencies, rideId: string): Promise<void> => {
  const { database, time } = dependencies;
  const now = time.getNow();
  const ride = await database.rides.findById(rideId);
  // The dispatch loop expires searches.
  if (!ride || ride.endedAt || ride.status === 'searching') return;
  const view = await loadRideView(dependencies, ride, ride.riderId);
  const completion =
    ride.startedAt && (await measureCompletion(dependencies, ride, getUnattendedEndTime(view, now)));

  const current = await database.runTransaction(async (repositories) => {
    const lockedRide = await repositories.rides.tryLockById(rideId);
    if (lockedRide?.version !== ride.version) return null;
    return completion
      ? applyCompletion(repositories, lockedRide, { completion, now })
      : endRide(repositories, lockedRide, {
          changes: { status: 'cancelled', cancelledBy: 'system', endedAt: now },
          now,
        });
  });
  if (current) await publishRideChange(dependencies, { previous: ride, current }, null);
};

/** A ride that fails to end is tried again in the next pass, and does not block the others. */
export const endOverdueRides = async (dependencies: RideDependencies): Promise<void> => {
  const cutoff = new Date(dependencies.time.getNow().getTime() - MAX_RIDE_DURATION_MS);
  for (const rideId of await dependencies.database.rides.listActiveIdsRequestedBefore(cutoff)) {
    await endOverdueRide(dependencies, rideId).catch((error: unknown) =>
      dependencies.logger.error({ rideId, err: error }, 'overdue ride not ended'),
    );
  }
};
