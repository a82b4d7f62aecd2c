import { isAwaitingPickup, type Ride, type RideVehicle } from '@sameway/contracts';
import type { RideRecord } from '../../ports/RideRepository';
import { buildPhotoUrl } from '../accounts/photoUrl';
import { toParticipant } from './participantView';
import { getRideCity } from './rideAccess';
import { loadRideContext, type RideContext } from './rideContext';
import type { RideDependencies } from './rideDependencies';
import { formatTime, toRideSummary } from './rideSummaryView';

export const MAX_PIN_ATTEMPT_COUNT = 5;

const toRideVehicle = ({ ride, driver }: RideContext, publicUrl: string): RideVehicle | null => {
  if (!ride.vehicle) return null;
  // After a change of car, the driver's current photo no longer shows this ride's vehicle.
  const photoId = driver?.vehicle?.plate === ride.vehicle.plate ? driver.vehicle.photoId : null;
  return { ...ride.vehicle, photoUrl: buildPhotoUrl(publicUrl, photoId) };
};

export const toRide = (dependencies: RideDependencies, context: RideContext, viewerId: string): Ride => {
  const { ride, rider, driver } = context;
  const { publicUrl } = dependencies;
  const now = dependencies.time.getNow();
  const city = getRideCity(dependencies.cityCatalog, ride);
  const isRider = viewerId === ride.riderId;
  return {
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
    ...toRideSummary(context, viewerId, now),
  };
};

export const loadRideView = async (
  dependencies: RideDependencies,
  ride: RideRecord,
  viewerId: string,
): Promise<Ride> => toRide(dependencies, await loadRideContext(dependencies.database, ride), viewerId);
