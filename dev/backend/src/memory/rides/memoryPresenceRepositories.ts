import { randomUUID } from 'node:crypto';
import type {
  AvailabilityRepository,
  AvailableDriver,
  FixRecord,
  PositionRepository,
  RidePosition,
  TraceFix,
} from '@sameway/server/ports/PresenceRepositories';
import { deleteRows, filterRows, findRow, updateRows } from '../tableOperations';
import { findActiveRide, type RideTables } from './rideTables';

const findAvailableDriver = (tables: RideTables, driverId: string): AvailableDriver | null => {
  const availability = tables.availability.get(driverId);
  const user = tables.users.get(driverId);
  const position = tables.positions.get(driverId);
  if (!availability || !position || !user?.vehicle || user.suspendedAt || findActiveRide(tables, driverId))
    return null;
  const pendingOffer = findRow(
    tables.offers,
    (offer) => offer.driverId === driverId && offer.response === 'pending',
  );
  return {
    driverId,
    listingId: availability.listingId,
    destinationFilter: availability.destinationFilter,
    lastRideEndedAtMs: availability.lastRideEndedAt?.getTime() ?? null,
    displayName: user.displayName ?? '',
    ratingAvg: user.ratingAvg,
    ratingCount: user.ratingCount,
    class: user.vehicle.class,
    make: user.vehicle.make,
    model: user.vehicle.model,
    colour: user.vehicle.colour,
    lat: position.lat,
    lng: position.lng,
    heading: position.heading,
    recordedAtMs: position.recordedAt.getTime(),
    hasPendingOffer: pendingOffer !== null,
  };
};

export const createMemoryAvailabilityRepository = (tables: RideTables): AvailabilityRepository => {
  const { availability } = tables;
  const listAvailable = (driverIds: string[]): AvailableDriver[] =>
    driverIds.flatMap((driverId) => findAvailableDriver(tables, driverId) ?? []);

  return {
    find: async (driverId) => availability.get(driverId) ?? null,
    save: async (record) => void availability.set(record.driverId, record),
    remove: async (driverId) => void availability.delete(driverId),
    relist: async (driverId, listing) =>
      updateRows(availability, (record) => record.driverId === driverId, listing),
    listAvailableDrivers: async (positionRecordedAfter) =>
      listAvailable([...availability.keys()]).filter(
        (driver) => driver.recordedAtMs > positionRecordedAfter.getTime(),
      ),
    lockFirstFreeDriver: async (driverIds, vehicleClass) =>
      listAvailable(driverIds).find((driver) => driver.class === vehicleClass && !driver.hasPendingOffer)
        ?.driverId ?? null,
  };
};

const storeFix = (tables: RideTables, { accuracyMeters, ...fix }: FixRecord): RidePosition | null => {
  const { userId, lat, lng, recordedAt } = fix;
  const ride = findActiveRide(tables, userId);
  const isPrivate = ride?.status === 'searching' && tables.users.get(userId)?.privacy.shareLocationOnlyInRide;
  if (ride ? isPrivate : !tables.availability.has(userId)) return null;
  if (ride?.driverId === userId) {
    tables.tracePoints.set(randomUUID(), {
      rideId: ride.id,
      driverId: userId,
      lat,
      lng,
      accuracyMeters,
      recordedAt,
    });
  }

  const previousPosition = tables.positions.get(userId);
  if (previousPosition && previousPosition.recordedAt > recordedAt) return null;
  const position = { ...fix, heading: fix.heading ?? previousPosition?.heading ?? null };
  tables.positions.set(userId, position);
  if (!ride) return null;

  const { id: rideId, status, riderId, driverId, dropoff, dropoffPhase } = ride;
  const links = filterRows(tables.shareLinks, (link) => link.rideId === rideId && !link.revoked);
  const shareTokens = links.map((link) => link.token);
  return { ...position, rideId, status, riderId, driverId, dropoff, dropoffPhase, shareTokens };
};

const listTraceFixes = (tables: RideTables, rideId: string, driverId: string): TraceFix[] =>
  filterRows(tables.tracePoints, (fix) => fix.rideId === rideId && fix.driverId === driverId).sort(
    (first, second) => first.recordedAt.getTime() - second.recordedAt.getTime(),
  );

export const createMemoryPositionRepository = (tables: RideTables): PositionRepository => ({
  storeFixes: async (fixes) => {
    const positions = fixes.flatMap((fix) => storeFix(tables, fix) ?? []);
    return [...new Map(positions.map((position) => [position.userId, position])).values()];
  },
  listByUsers: async (userIds) =>
    filterRows(tables.positions, (position) => userIds.includes(position.userId)),
  listTrace: async ({ rideId, driverId, start, end }) => {
    const fixes = listTraceFixes(tables, rideId, driverId).filter(
      (fix) => fix.recordedAt >= start && fix.recordedAt <= end,
    );
    return [...new Map(fixes.map((fix) => [Math.floor(fix.recordedAt.getTime() / 1_000), fix])).values()];
  },
  findLastTracePosition: async (rideId, driverId) => {
    const fix = listTraceFixes(tables, rideId, driverId).at(-1);
    return fix
      ? { userId: driverId, lat: fix.lat, lng: fix.lng, heading: null, recordedAt: fix.recordedAt }
      : null;
  },
  deleteUnused: async () => {
    deleteRows(tables.tracePoints, (point) => tables.rides.get(point.rideId)?.endedAt !== null);
    deleteRows(
      tables.positions,
      ({ userId }) => !tables.availability.has(userId) && !findActiveRide(tables, userId),
    );
  },
});
