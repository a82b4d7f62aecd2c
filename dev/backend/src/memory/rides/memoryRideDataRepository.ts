import type { RideDataRepository } from '@sameway/server/ports/RideDataRepository';
import { deleteRows, filterRows, updateRows } from '../tableOperations';
import type { RideTables } from './rideTables';

export const createMemoryRideDataRepository = (tables: RideTables): RideDataRepository => {
  const isRiderOf = (userId: string, { rideId }: { rideId: string }): boolean =>
    tables.rides.get(rideId)?.riderId === userId;

  return {
    findByUser: async (userId) => ({
      rides: filterRows(tables.rides, (ride) => ride.riderId === userId || ride.driverId === userId),
      assignments: filterRows(tables.assignments, (assignment) => assignment.driverId === userId),
      offers: filterRows(tables.offers, (offer) => offer.driverId === userId),
      payments: filterRows(
        tables.payments,
        (payment) => payment.riderId === userId || payment.driverId === userId,
      ),
      ratings: filterRows(tables.ratings, (rating) => rating.raterId === userId || rating.rateeId === userId),
      sentMessages: filterRows(tables.messages, (message) => message.senderId === userId),
      shareLinks: filterRows(tables.shareLinks, (link) => isRiderOf(userId, link)),
      availability: tables.availability.get(userId) ?? null,
      position: tables.positions.get(userId) ?? null,
      tracePoints: filterRows(tables.tracePoints, (point) => point.driverId === userId),
    }),
    eraseByUser: async (userId) => {
      updateRows(tables.rides, (ride) => ride.riderId === userId, {
        pickupNote: null,
        paymentLabel: null,
        pickupPin: null,
        drivenRoute: null,
      });
      updateRows(tables.rides, (ride) => ride.driverId === userId, { vehicle: null, drivenRoute: null });
      deleteRows(
        tables.messages,
        (message) =>
          isRiderOf(userId, message) || tables.assignments.get(message.assignmentId)?.driverId === userId,
      );
      updateRows(tables.ratings, (rating) => rating.raterId === userId || rating.rateeId === userId, {
        comment: null,
        tags: [],
      });
      deleteRows(tables.shareLinks, (link) => isRiderOf(userId, link));
      deleteRows(tables.tracePoints, (point) => point.driverId === userId || isRiderOf(userId, point));
      tables.availability.delete(userId);
      tables.positions.delete(userId);
    },
  };
};
