import type { Repositories } from '../../ports/Database';
import type { RideRecord } from '../../ports/RideRepository';
import { toPayment } from '../payments/paymentView';

const exportRide = (ride: RideRecord, userId: string): Record<string, unknown> => {
  const { id, status, pickup, dropoff, currency, fareLow, fareHigh, fareFinal, fareBreakdown, drivenRoute } =
    ride;
  const { requestedAt, acceptedAt, arrivedAt, startedAt, endedAt, cancelledBy, paymentType } = ride;
  const ownFields =
    ride.riderId === userId
      ? { role: 'rider', pickupNote: ride.pickupNote, paymentLabel: ride.paymentLabel }
      : { role: 'driver', vehicle: ride.vehicle };
  return {
    id,
    status,
    class: ride.class,
    pickup,
    dropoff,
    quotedRoute: ride.route.polyline,
    drivenRoute,
    currency,
    fareLow,
    fareHigh,
    fareFinal,
    fareBreakdown,
    paymentType,
    requestedAt,
    acceptedAt,
    arrivedAt,
    startedAt,
    endedAt,
    cancelledBy,
    ...ownFields,
  };
};

/** The ride tables' part of a user's export, without the other party's identity or texts. */
export const exportRideData = async (
  repositories: Repositories,
  userId: string,
): Promise<Record<string, unknown>> => {
  const data = await repositories.rideData.findByUser(userId);
  return {
    rides: data.rides.map((ride) => exportRide(ride, userId)),
    acceptedRides: data.assignments,
    offers: data.offers.map(({ rideId, sentAt, response }) => ({ rideId, sentAt, response })),
    payments: data.payments.map(toPayment),
    ratingsGiven: data.ratings
      .filter((rating) => rating.raterId === userId)
      .map(({ rideId, stars, tags, comment, createdAt }) => ({ rideId, stars, tags, comment, createdAt })),
    // Sorted by stars and without ride or time, which would identify the rater.
    ratingsReceived: data.ratings
      .filter((rating) => rating.rateeId === userId)
      .map(({ stars, tags }) => ({ stars, tags }))
      .sort((first, second) => second.stars - first.stars),
    messages: data.sentMessages.map(({ rideId, text, sentAt }) => ({ rideId, text, sentAt })),
    shareLinks: data.shareLinks.map(({ rideId, contactId, createdAt, revoked }) => ({
      rideId,
      contactId,
      createdAt,
      revoked,
    })),
    availability: data.availability,
    position: data.position,
    tracePoints: data.tracePoints,
  };
};
