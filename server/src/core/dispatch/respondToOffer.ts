import { randomUUID } from 'node:crypto';
import { ApiError, PICKUP_PIN_LENGTH, type OfferResponse, type Ride } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { OfferRecord } from '../../ports/OfferRepository';
import type { RideRecord } from '../../ports/RideRepository';
import { createDigitCode } from '../auth/createDigitCode';
import { lockActiveUser } from '../rides/lockActiveUser';
import { publishRideChange } from '../rides/publishRide';
import type { RideDependencies } from '../rides/rideDependencies';
import { updateRide } from '../rides/rideUpdates';
import { toRide } from '../rides/rideView';
import { closePendingOffer, publishClosedOffer } from './closeOffer';
import { dispatchRide } from './dispatchRides';

type OfferCommand = { offerId: string; userId: string };
type LockedOffer = { offer: OfferRecord; ride: RideRecord };

const createClosedError = (offer: OfferRecord): ApiError =>
  new ApiError('offer_closed', `offer ${offer.id} can no longer be accepted`);

const lockOffer = async (
  repositories: Repositories,
  { offerId, userId }: OfferCommand,
): Promise<LockedOffer> => {
  const unlockedOffer = await repositories.offers.findById(offerId);
  const ride =
    unlockedOffer?.driverId === userId ? await repositories.rides.lockById(unlockedOffer.rideId) : null;
  // The ride's lock guards its offers, so the offer is read again.
  const offer = ride && (await repositories.offers.findById(offerId));
  if (!ride || !offer) throw new ApiError('not_found', `offer ${offerId} not found`);
  return { offer, ride };
};

const assignDriver = async (
  repositories: Repositories,
  { offer, ride }: LockedOffer,
  now: Date,
): Promise<RideRecord> => {
  const { driverId } = offer;
  const { vehicle } = await lockActiveUser(repositories, driverId, 'driver');
  const availability = await repositories.availability.find(driverId);
  if (!availability || vehicle?.class !== ride.class) throw createClosedError(offer);
  const rider = await repositories.users.findById(ride.riderId);

  const assignmentId = randomUUID();
  await repositories.assignments.insert({
    id: assignmentId,
    rideId: ride.id,
    driverId,
    requestedAt: ride.requestedAt,
    acceptedAt: now,
    cancelledAt: null,
  });
  const { make, model, colour, plate } = vehicle;
  return updateRide(repositories, ride, {
    status: 'accepted',
    driverId,
    assignmentId,
    vehicle: { make, model, colour, plate, class: vehicle.class },
    navigation: offer.pickupRoute,
    pickupPin: rider?.privacy.requirePickupPin ? createDigitCode(PICKUP_PIN_LENGTH) : null,
    acceptedAt: now,
  });
};

const acceptOffer = async (dependencies: RideDependencies, input: OfferCommand): Promise<Ride> => {
  const result = await dependencies.database.runTransaction(async (repositories) => {
    const { offer, ride } = await lockOffer(repositories, input);
    const isRepeat = offer.response === 'accepted' && ride.driverId === input.userId;
    if (isRepeat) return { previous: ride, current: ride, closedOffer: null };
    const now = dependencies.time.getNow();
    if (offer.response !== 'pending' || offer.expiresAt <= now) throw createClosedError(offer);
    const current = await assignDriver(repositories, { offer, ride }, now);
    return {
      previous: ride,
      current,
      closedOffer: await closePendingOffer(repositories, [offer], 'accepted'),
    };
  });
  const context = await publishRideChange(dependencies, result, input.userId);
  publishClosedOffer(dependencies.events, result.closedOffer);
  return toRide(dependencies, context, input.userId);
};

const releaseOffer = async (
  dependencies: RideDependencies,
  input: OfferCommand,
  outcome: 'declined' | 'withdrawn',
): Promise<void> => {
  const closedOffer = await dependencies.database.runTransaction(async (repositories) => {
    const { offer } = await lockOffer(repositories, input);
    return closePendingOffer(repositories, [offer], outcome);
  });
  publishClosedOffer(dependencies.events, closedOffer);
  if (closedOffer) await dispatchRide(dependencies, closedOffer.rideId);
};

export const respondToOffer = async (
  dependencies: RideDependencies,
  input: OfferCommand & OfferResponse,
): Promise<Ride | null> => {
  if (input.response === 'accepted') return acceptOffer(dependencies, input);
  await releaseOffer(dependencies, input, 'declined');
  return null;
};

export const withdrawPendingOffer = async (
  dependencies: RideDependencies,
  driverId: string,
): Promise<void> => {
  const offer = await dependencies.database.offers.findPendingByDriver(driverId);
  if (offer) await releaseOffer(dependencies, { offerId: offer.id, userId: driverId }, 'withdrawn');
};
