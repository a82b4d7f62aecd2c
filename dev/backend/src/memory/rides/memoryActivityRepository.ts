import type { ActivityRepository, EndedRide } from '@sameway/server/ports/ActivityRepository';
import type { RideRecord } from '@sameway/server/ports/RideRepository';
import { findRow } from '../tableOperations';
import { findActiveRide, type RideTables } from './rideTables';

const toEndedRide = (tables: RideTables, ride: RideRecord, userId: string): EndedRide | null => {
  const isRider = ride.riderId === userId;
  const assignment = findRow(tables.assignments, (row) => row.rideId === ride.id && row.driverId === userId);
  const endedAt = assignment?.cancelledAt ?? ride.endedAt;
  if (!endedAt || (!isRider && !assignment)) return null;
  const payment = findRow(tables.payments, (row) => row.rideId === ride.id && row.driverId === userId);
  const rating = findRow(tables.ratings, (row) => row.rideId === ride.id && row.raterId === userId);
  return {
    rideId: ride.id,
    endedAt,
    isCompleted: ride.status === 'completed' && !assignment?.cancelledAt,
    isAwaitingPaymentConfirmation: payment?.status === 'pending',
    isRatedOrSkipped:
      rating !== null || (isRider ? ride.isRatingSkippedByRider : ride.isRatingSkippedByDriver),
  };
};

export const createMemoryActivityRepository = (tables: RideTables): ActivityRepository => ({
  getCurrent: async (userId) => {
    const availability = tables.users.get(userId)?.suspendedAt ? undefined : tables.availability.get(userId);
    const offer = findRow(tables.offers, (row) => row.driverId === userId && row.response === 'pending');
    return {
      isOnline: availability !== undefined,
      destinationFilter: availability?.destinationFilter ?? null,
      hasPendingOffer: offer !== null,
      hasActiveRide: findActiveRide(tables, userId) !== null,
    };
  },
  findLastEndedRide: async (userId) =>
    [...tables.rides.values()]
      .flatMap((ride) => toEndedRide(tables, ride, userId) ?? [])
      .sort((first, second) => first.endedAt.getTime() - second.endedAt.getTime())
      .at(-1) ?? null,
});
