import type { AvailabilityRepository } from '../../../ports/PresenceRepositories';
import type { SqlClient } from '../sqlClient';
import { AVAILABLE_DRIVERS, createAvailableDriverReader, HAS_PENDING_OFFER } from './availableDrivers';

export const createAvailabilityRepository = (sql: SqlClient): AvailabilityRepository => {
  const lockFirstMatch: AvailabilityRepository['lockFirstFreeDriver'] = async (driverIds, vehicleClass) => {
    const driver = await sql.queryRow<{ id: string }>(
      `SELECT users.id FROM ${AVAILABLE_DRIVERS}
       WHERE availability.driver_id = ANY($1) AND vehicles.class = $2 AND NOT ${HAS_PENDING_OFFER}
       ORDER BY array_position($1, availability.driver_id)
       LIMIT 1 FOR NO KEY UPDATE OF users SKIP LOCKED`,
      [driverIds, vehicleClass],
    );
    return driver?.id ?? null;
  };

  return {
    find: (driverId) =>
      sql.queryRow(
        `SELECT driver_id, listing_id, destination_filter, last_ride_ended_at
         FROM driver_availability WHERE driver_id = $1`,
        [driverId],
      ),
    save: ({ driverId, listingId, destinationFilter, lastRideEndedAt }) =>
      sql.execute(
        `INSERT INTO driver_availability (driver_id, listing_id, destination_filter, last_ride_ended_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (driver_id) DO UPDATE SET listing_id = $2, destination_filter = $3, last_ride_ended_at = $4`,
        [driverId, listingId, destinationFilter, lastRideEndedAt],
      ),
    remove: (driverId) => sql.execute('DELETE FROM driver_availability WHERE driver_id = $1', [driverId]),
    relist: (driverId, { listingId, lastRideEndedAt }) =>
      sql.execute(
        'UPDATE driver_availability SET listing_id = $2, last_ride_ended_at = $3 WHERE driver_id = $1',
        [driverId, listingId, lastRideEndedAt],
      ),
    listAvailableDrivers: createAvailableDriverReader(sql),
    lockFirstFreeDriver: async (driverIds, vehicleClass) => {
      const driverId = await lockFirstMatch(driverIds, vehicleClass);
      // The first statement's snapshot predates its lock, so it can miss an offer committed in between.
      return driverId === null ? null : lockFirstMatch([driverId], vehicleClass);
    },
  };
};
