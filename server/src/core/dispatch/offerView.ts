import type { Offer } from '@sameway/contracts';
import type { OfferRecord } from '../../ports/OfferRepository';
import type { RideRecord } from '../../ports/RideRepository';
import { loadRideContext } from '../rides/rideContext';
import type { RideDependencies } from '../rides/rideDependencies';
import { getUserFirstName } from '../rides/participantView';

export const loadOfferView = async (
  { database, time }: RideDependencies,
  { pickupRoute, ...offer }: OfferRecord,
  ride: RideRecord,
): Promise<Offer> => {
  const { rider } = await loadRideContext(database, ride);
  return {
    id: offer.id,
    rideId: ride.id,
    sentAt: offer.sentAt.toISOString(),
    expiresAt: offer.expiresAt.toISOString(),
    serverTime: time.getNow().toISOString(),
    class: ride.class,
    pickup: ride.pickup,
    dropoff: ride.dropoff,
    distanceKm: ride.route.distanceKm,
    durationMin: ride.route.durationMin,
    currency: ride.currency,
    fareLow: ride.fareLow,
    fareHigh: ride.fareHigh,
    paymentType: ride.paymentType,
    rider: { firstName: getUserFirstName(rider), ratingAvg: rider.ratingAvg, ratingCount: rider.ratingCount },
    pickupRoute: pickupRoute && {
      polyline: pickupRoute.polyline,
      distanceKm: pickupRoute.distanceKm,
      durationMin: pickupRoute.durationMin,
    },
  };
};

export const findPendingOffer = async (
  dependencies: RideDependencies,
  driverId: string,
): Promise<Offer | null> => {
  const { database, time } = dependencies;
  const offer = await database.offers.findPendingByDriver(driverId);
  if (!offer || offer.expiresAt <= time.getNow()) return null;
  const ride = await database.rides.findById(offer.rideId);
  return ride && loadOfferView(dependencies, offer, ride);
};
