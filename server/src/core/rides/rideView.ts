import {
  DELETED_USER_NAME,
  getFirstName,
  isAwaitingPickup,
  RATING_WINDOW_MS,
  type Participant,
  type Ride,
  type RideSummary,
  type RideVehicle,
} from '@sameway/contracts';
import type { PaymentRecord } from '../../ports/PaymentRepository';
import type { RatingRecord } from '../../ports/RatingRepository';
import type { RideRecord, RideSummaryRecord } from '../../ports/RideRepository';
import type { UserRecord } from '../../ports/UserRepository';
import { buildPhotoUrl } from '../accounts/photoUrl';
import { toPayment } from '../payments/paymentView';
import { getParticipantRole, getRideCity, loadRide, type RideCommand } from './rideAccess';
import { loadRideContext, type RideContext } from './rideContext';
import type { RideDependencies } from './rideDependencies';

export const MAX_PIN_ATTEMPT_COUNT = 5;

const formatTime = (time: Date | null): string | null => time?.toISOString() ?? null;

export const getUserFirstName = (user: Pick<UserRecord, 'displayName'>): string =>
  getFirstName(user.displayName ?? DELETED_USER_NAME);

/** The name that the other party sees. */
export const getVisibleName = (user: UserRecord): string =>
  user.privacy.firstNameOnly || user.displayName === null ? getUserFirstName(user) : user.displayName;

export const isRatingWindowOpen = (ride: RideSummaryRecord, now: Date): boolean =>
  ride.status === 'completed' &&
  ride.endedAt !== null &&
  now.getTime() - ride.endedAt.getTime() <= RATING_WINDOW_MS;

const toParticipant = (user: UserRecord, publicUrl: string): Participant => ({
  id: user.id,
  displayName: getVisibleName(user),
  photoUrl: buildPhotoUrl(publicUrl, user.photoId),
  ratingAvg: user.ratingAvg,
  ratingCount: user.ratingCount,
});

const toRideVehicle = ({ ride, driver }: RideContext, publicUrl: string): RideVehicle | null => {
  if (!ride.vehicle) return null;
  // After a change of car, the driver's current photo no longer shows this ride's vehicle.
  const photoId = driver?.vehicle?.plate === ride.vehicle.plate ? driver.vehicle.photoId : null;
  return { ...ride.vehicle, photoUrl: buildPhotoUrl(publicUrl, photoId) };
};

type SummarySource = { ride: RideSummaryRecord; payment: PaymentRecord | null; ratings: RatingRecord[] };

export const toRideSummary = (
  { ride, payment, ratings }: SummarySource,
  viewerId: string,
  now: Date,
): RideSummary => {
  const rating = ratings.find(({ rideId, raterId }) => rideId === ride.id && raterId === viewerId);
  return {
    id: ride.id,
    status: ride.status,
    viewerRole: getParticipantRole(ride, viewerId),
    class: ride.class,
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    currency: ride.currency,
    fareLow: ride.fareLow,
    fareHigh: ride.fareHigh,
    fareFinal: ride.fareFinal,
    payment: payment && toPayment(payment),
    requestedAt: ride.requestedAt.toISOString(),
    endedAt: formatTime(ride.endedAt),
    cancelledBy: ride.cancelledBy,
    rating: rating ? { stars: rating.stars, tags: rating.tags, comment: rating.comment } : null,
    canRate: !rating && isRatingWindowOpen(ride, now),
  };
};

export const toRide = (dependencies: RideDependencies, context: RideContext, viewerId: string): Ride => {
  const { ride, rider, driver } = context;
  const { publicUrl } = dependencies;
  const now = dependencies.time.getNow();
  const city = getRideCity(dependencies.cityCatalog, ride);
  const isRider = viewerId === ride.riderId;
  return {
    ...toRideSummary(context, viewerId, now),
    version: ride.version,
    serverTime: now.toISOString(),
    riderId: ride.riderId,
    driverId: ride.driverId,
    assignmentId: ride.assignmentId,
    rider: toParticipant(rider, publicUrl),
    driver: driver && toParticipant(driver, publicUrl),
    vehicle: toRideVehicle(context, publicUrl),
    pickupNote: ride.pickupNote,
    route: ride.route.polyline,
    distanceKm: ride.route.distanceKm,
    durationMin: ride.route.durationMin,
    timeZone: city.timeZone,
    emergencyNumber: city.emergencyNumber,
    paymentMethodId: ride.paymentMethodId,
    paymentMethod: { type: ride.paymentType, label: isRider ? ride.paymentLabel : null },
    searchRadiusKm: ride.searchRadiusKm,
    searchStartedAt: ride.searchStartedAt.toISOString(),
    isReplacementSearch: ride.isReplacementSearch,
    acceptedAt: formatTime(ride.acceptedAt),
    arrivedAt: formatTime(ride.arrivedAt),
    startedAt: formatTime(ride.startedAt),
    navigation: ride.navigation,
    driverPosition: context.driverPosition,
    riderPosition: !isRider && isAwaitingPickup(ride.status) ? context.riderPosition : null,
    pickupPin: isRider ? ride.pickupPin : null,
    remainingPinAttemptCount: ride.pickupPin === null ? null : MAX_PIN_ATTEMPT_COUNT - ride.failedPinCount,
    lateCancellationFee: ride.lateCancellationFee,
    hasLeftDropoff: ride.status === 'in_progress' && ride.dropoffPhase === 'left',
    fareBreakdown: ride.fareBreakdown,
    drivenRoute: ride.drivenRoute,
  };
};

export const loadRideView = async (
  dependencies: RideDependencies,
  ride: RideRecord,
  viewerId: string,
): Promise<Ride> => toRide(dependencies, await loadRideContext(dependencies.database, ride), viewerId);

export const getRide = async (dependencies: RideDependencies, command: RideCommand): Promise<Ride> =>
  loadRideView(dependencies, await loadRide(dependencies.database, command), command.userId);
