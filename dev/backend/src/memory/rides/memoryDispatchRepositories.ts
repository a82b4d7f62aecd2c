import type { OfferRepository } from '@sameway/server/ports/OfferRepository';
import type { AssignmentRepository, RideRecord, RideRepository } from '@sameway/server/ports/RideRepository';
import { filterRows, findRow, selectPage, updateRows } from '../tableOperations';
import { findActiveRide, type RideTables } from './rideTables';

export const createMemoryRideRepository = (tables: RideTables): RideRepository => {
  const { rides, assignments } = tables;
  const findById = async (id: string): Promise<RideRecord | null> => rides.get(id) ?? null;

  return {
    insert: async (ride) => void rides.set(ride.id, ride),
    update: async (id, changes) => updateRows(rides, (ride) => ride.id === id, changes),
    findById,
    lockById: findById,
    tryLockById: findById,
    findByClientId: async (riderId, clientId) =>
      findRow(rides, (ride) => ride.riderId === riderId && ride.clientId === clientId),
    findActiveByUser: async (userId) => findActiveRide(tables, userId),
    listVersions: async (ids) => ids.flatMap((id) => rides.get(id) ?? []),
    listSearches: async () =>
      filterRows(rides, (ride) => ride.status === 'searching').sort(
        (first, second) => first.searchStartedAt.getTime() - second.searchStartedAt.getTime(),
      ),
    listActiveIdsRequestedBefore: async (time) =>
      filterRows(rides, (ride) => ride.endedAt === null && ride.requestedAt <= time).map((ride) => ride.id),
    listHistory: async (userId, page) => {
      const cancellationTimes = new Map(
        filterRows(assignments, ({ driverId }) => driverId === userId).map((row) => [
          row.rideId,
          row.cancelledAt,
        ]),
      );
      const records = filterRows(
        rides,
        (ride) => ride.riderId === userId || cancellationTimes.has(ride.id),
      ).map((ride) => ({ ...ride, assignmentCancelledAt: cancellationTimes.get(ride.id) ?? null }));
      return selectPage(records, (record) => record.requestedAt, page);
    },
  };
};

export const createMemoryAssignmentRepository = ({ assignments }: RideTables): AssignmentRepository => ({
  insert: async (assignment) => void assignments.set(assignment.id, assignment),
  cancel: async (id, cancelledAt) =>
    updateRows(assignments, (assignment) => assignment.id === id, { cancelledAt }),
  find: async (rideId, driverId) =>
    findRow(assignments, (row) => row.rideId === rideId && row.driverId === driverId),
});

export const createMemoryOfferRepository = ({ offers }: RideTables): OfferRepository => ({
  insert: async (offer) => void offers.set(offer.id, offer),
  findById: async (id) => offers.get(id) ?? null,
  findPendingByDriver: async (driverId) =>
    findRow(offers, (offer) => offer.driverId === driverId && offer.response === 'pending'),
  listByRides: async (rideIds) => filterRows(offers, (offer) => rideIds.includes(offer.rideId)),
  setPickupRoute: async (id, pickupRoute) => {
    const offer = offers.get(id);
    if (offer?.response !== 'pending') return false;
    offers.set(id, { ...offer, pickupRoute });
    return true;
  },
  close: async (id, outcome) =>
    updateRows(offers, (offer) => offer.id === id, { response: outcome, pickupRoute: null }),
});
