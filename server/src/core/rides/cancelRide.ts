import { ApiError, getCancellationFee, isRideActive, SEARCH_RADII_KM } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { RideRecord } from '../../ports/RideRepository';
import { closePendingOffer, publishClosedOffer, type ClosedOffer } from '../dispatch/closeOffer';
import { dispatchRide } from '../dispatch/dispatchRides';
import { createStatusDelivery, publishRideChange, type RideChange } from './publishRide';
import { createStatusError, requireParticipant, type RideCommand } from './rideAccess';
import { loadRideContext } from './rideContext';
import type { RideDependencies } from './rideDependencies';
import { endRide, relistDriver, updateRide } from './rideUpdates';
import { loadRideView, toRide } from './rideView';

type CancelRideInput = RideCommand & { acceptedFee?: number };
type Cancellation = RideChange & { closedOffer: ClosedOffer | null };

const cancelAsRider = async (
  dependencies: RideDependencies,
  repositories: Repositories,
  { ride, acceptedFee }: { ride: RideRecord; acceptedFee: number },
): Promise<Cancellation> => {
  const now = dependencies.time.getNow();
  const view = toRide(dependencies, await loadRideContext(repositories, ride), ride.riderId);
  const fee = getCancellationFee(view, now.getTime());
  if (fee > acceptedFee) {
    throw new ApiError('cancellation_fee_changed', `fee ${fee} exceeds acceptedFee ${acceptedFee}`, { fee });
  }
  const closedOffer = await closePendingOffer(
    repositories,
    await repositories.offers.listByRides([ride.id]),
    'withdrawn',
  );
  const current = await endRide(repositories, ride, {
    changes: { status: 'cancelled', cancelledBy: 'rider', endedAt: now },
    charge: fee > 0 ? { kind: 'cancellation_fee', amount: fee } : undefined,
    now,
  });
  return { previous: ride, current, closedOffer };
};

const restartSearch = async (
  repositories: Repositories,
  ride: RideRecord,
  now: Date,
): Promise<Cancellation> => {
  if (ride.assignmentId === null || ride.driverId === null)
    throw createStatusError(ride, 'cancel as the driver');
  await repositories.assignments.cancel(ride.assignmentId, now);
  await relistDriver(repositories, ride.driverId, now);
  const current = await updateRide(repositories, ride, {
    status: 'searching',
    driverId: null,
    assignmentId: null,
    vehicle: null,
    navigation: null,
    pickupPin: null,
    failedPinCount: 0,
    acceptedAt: null,
    arrivedAt: null,
    searchRadiusKm: SEARCH_RADII_KM[0],
    searchStartedAt: now,
    isReplacementSearch: true,
  });
  return { previous: ride, current, closedOffer: null };
};

/** Resolves to null when the cancellation has already taken effect. */
const applyCancellation = async (
  dependencies: RideDependencies,
  repositories: Repositories,
  input: CancelRideInput,
): Promise<Cancellation | null> => {
  const lockedRide = await repositories.rides.lockById(input.rideId);
  const assignment = await repositories.assignments.find(input.rideId, input.userId);
  if (assignment?.cancelledAt) return null;
  const ride = requireParticipant(lockedRide, input);
  if (ride.startedAt) throw createStatusError(ride, 'cancel');
  if (!isRideActive(ride.status)) return null;
  return ride.riderId === input.userId
    ? cancelAsRider(dependencies, repositories, { ride, acceptedFee: input.acceptedFee ?? 0 })
    : restartSearch(repositories, ride, dependencies.time.getNow());
};

/** The last event that a driver who cancelled receives about the ride. */
const publishDriverRemoval = async (
  dependencies: RideDependencies,
  { previous, current }: RideChange,
  driverId: string,
): Promise<void> => {
  const cancelledRide: RideRecord = {
    ...previous,
    version: current.version,
    status: 'cancelled',
    cancelledBy: 'driver',
    endedAt: current.searchStartedAt,
    assignmentId: null,
    navigation: null,
    pickupNote: null,
  };
  dependencies.events.publish([
    createStatusDelivery(driverId, await loadRideView(dependencies, cancelledRide, driverId)),
  ]);
};

export const cancelRide = async (dependencies: RideDependencies, input: CancelRideInput): Promise<void> => {
  const cancellation = await dependencies.database.runTransaction((repositories) =>
    applyCancellation(dependencies, repositories, input),
  );
  if (!cancellation) return;
  publishClosedOffer(dependencies.events, cancellation.closedOffer);
  await publishRideChange(dependencies, cancellation, input.userId);
  if (cancellation.current.status === 'searching') {
    await publishDriverRemoval(dependencies, cancellation, input.userId);
    await dispatchRide(dependencies, input.rideId);
  }
};
