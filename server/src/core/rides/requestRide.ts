import { randomUUID } from 'node:crypto';
import {
  ApiError,
  SEARCH_RADII_KM,
  type PaymentMethod,
  type Ride,
  type RideRequest,
} from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { RideRecord } from '../../ports/RideRepository';
import { dispatchRide } from '../dispatch/dispatchRides';
import { getLateCancellationFee, getFareRange } from '../fares/fareRules';
import { planTrip } from '../fares/quoteTrip';
import { lockActiveUser } from './lockActiveUser';
import { publishRide } from './publishRide';
import type { RideDependencies } from './rideDependencies';
import { loadRideView, toRide } from './rideView';

type RequestRideInput = RideRequest & { userId: string };

const findPaymentMethod = async (
  repositories: Repositories,
  input: RequestRideInput,
): Promise<PaymentMethod> => {
  const methods = await repositories.paymentMethods.listByUser(input.userId);
  const method = methods.find(({ id }) => id === input.paymentMethodId);
  if (method) return method;
  throw new ApiError('payment_method_unavailable', `paymentMethodId ${input.paymentMethodId} not found`);
};

const buildRide = async (dependencies: RideDependencies, input: RequestRideInput): Promise<RideRecord> => {
  const { city, route } = await planTrip(dependencies, input);
  const fareRates = city.fareRates[input.class];
  if (!fareRates)
    throw new ApiError('class_unavailable', `city ${city.id} has no fares for class ${input.class}`);
  const { fareLow, fareHigh } = getFareRange(fareRates, route, city.currency);
  if (fareHigh > input.acceptedFareHigh) {
    throw new ApiError(
      'fare_changed',
      `fareHigh ${fareHigh} exceeds acceptedFareHigh ${input.acceptedFareHigh}`,
      { fareHigh },
    );
  }
  const paymentMethod = await findPaymentMethod(dependencies.database, input);
  const now = dependencies.time.getNow();

  return {
    id: randomUUID(),
    clientId: input.clientId,
    version: 1,
    status: 'searching',
    cityId: city.id,
    riderId: input.userId,
    driverId: null,
    assignmentId: null,
    vehicle: null,
    class: input.class,
    pickup: input.pickup,
    dropoff: input.dropoff,
    pickupNote: input.pickupNote?.length ? input.pickupNote : null,
    route,
    navigation: null,
    currency: city.currency,
    fareRates,
    fareLow,
    fareHigh,
    fareFinal: null,
    fareBreakdown: null,
    drivenRoute: null,
    lateCancellationFee: getLateCancellationFee(city),
    paymentMethodId: paymentMethod.id,
    paymentType: paymentMethod.type,
    paymentLabel: paymentMethod.label,
    searchRadiusKm: SEARCH_RADII_KM[0],
    searchStartedAt: now,
    isReplacementSearch: false,
    pickupPin: null,
    failedPinCount: 0,
    dropoffPhase: 'approaching',
    isRatingSkippedByRider: false,
    isRatingSkippedByDriver: false,
    requestedAt: now,
    acceptedAt: null,
    arrivedAt: null,
    startedAt: null,
    endedAt: null,
    cancelledBy: null,
  };
};

/** Returns the ride that a concurrent request with the same clientId stored first, or else `ride`. */
const insertRide = async (repositories: Repositories, ride: RideRecord): Promise<RideRecord> => {
  await lockActiveUser(repositories, ride.riderId, 'rider');
  const duplicateRide = await repositories.rides.findByClientId(ride.riderId, ride.clientId);
  if (duplicateRide) return duplicateRide;
  const activeRide = await repositories.rides.findActiveByUser(ride.riderId);
  if (activeRide) throw new ApiError('ride_active', `ride ${activeRide.id} is still active`);
  await repositories.rides.insert(ride);
  return ride;
};

export const requestRide = async (dependencies: RideDependencies, input: RequestRideInput): Promise<Ride> => {
  const { database } = dependencies;
  // A retry must succeed even if the fare or the service area changed after the first attempt.
  const existingRide = await database.rides.findByClientId(input.userId, input.clientId);
  if (existingRide) return loadRideView(dependencies, existingRide, input.userId);

  const newRide = await buildRide(dependencies, input);
  const ride = await database.runTransaction((repositories) => insertRide(repositories, newRide));
  const [context] = await Promise.all([publishRide(dependencies, ride), dispatchRide(dependencies, ride.id)]);
  return toRide(dependencies, context, input.userId);
};
