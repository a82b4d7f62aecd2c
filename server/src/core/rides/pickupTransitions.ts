import { ApiError, type Ride, type RideTransition } from '@sameway/contracts';
import { recordFixes } from '../presence/recordFixes';
import { changeRide } from './publishRide';
import { createStatusError, requireRole, type RideCommand } from './rideAccess';
import type { RideDependencies } from './rideDependencies';
import { getTapTime, updateRide } from './rideUpdates';
import { MAX_PIN_ATTEMPT_COUNT } from './rideView';

export type TransitionInput = RideCommand & RideTransition;

export const arriveAtPickup = async (
  dependencies: RideDependencies,
  input: TransitionInput,
): Promise<Ride> => {
  const now = dependencies.time.getNow();
  await recordFixes(dependencies, input);
  return changeRide(dependencies, input, async (repositories, ride) => {
    requireRole(ride, input.userId, 'driver');
    if (ride.arrivedAt && ride.status !== 'cancelled') return ride;
    if (ride.status !== 'accepted') throw createStatusError(ride, 'arrive');
    const arrivedAt = getTapTime(now, input.ageMs, ride.acceptedAt);
    return updateRide(repositories, ride, { status: 'arrived', arrivedAt, navigation: ride.route });
  });
};

export const startRide = async (dependencies: RideDependencies, input: TransitionInput): Promise<Ride> => {
  const now = dependencies.time.getNow();
  await recordFixes(dependencies, input);
  const result = await changeRide(dependencies, input, async (repositories, ride) => {
    requireRole(ride, input.userId, 'driver');
    if (ride.startedAt) return ride;
    if (ride.status !== 'arrived') throw createStatusError(ride, 'start');
    if (ride.failedPinCount >= MAX_PIN_ATTEMPT_COUNT) {
      throw new ApiError('pin_locked', `pin was wrong ${ride.failedPinCount} times`);
    }
    if (ride.pickupPin !== null && input.pin === undefined) return ride;
    if (ride.pickupPin !== null && input.pin !== ride.pickupPin) {
      return updateRide(repositories, ride, { failedPinCount: ride.failedPinCount + 1 });
    }
    return updateRide(repositories, ride, {
      status: 'in_progress',
      startedAt: getTapTime(now, input.ageMs, ride.arrivedAt),
    });
  });

  // Refusing inside the transaction would roll back the failure count.
  if (result.status === 'arrived') {
    const remainingAttemptCount = result.remainingPinAttemptCount ?? 0;
    throw new ApiError('wrong_pin', 'pin is missing or does not match', { remainingAttemptCount });
  }
  return result;
};
