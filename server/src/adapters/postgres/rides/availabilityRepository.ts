import type { AvailabilityRepository, AvailableDriver } from '../../../ports/PresenceRepositories';
import type { SqlClient } from '../sqlClient';

const AVAILABLE_DRIVERS = `driver_availability availability
  JOIN users ON users.id = availability.driver_id AND users.suspended_at IS NULL
    AND NOT EXISTS (SELECT FROM rides WHERE rides.driver_id = users.id AND rides.ended_at IS NULL)
  JOIN vehicles ON vehicles.driver_id = availability.driver_id`;

const HAS_PENDING_OFFER = `EXISTS (
  SELECT FROM offers WHERE offers.driver_id = availability.driver_id AND offers.response = 'pending')`;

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
    listAvailableDrivers: (positionRecordedAfter) =>
      sql.queryRows<AvailableDriver>(
        `SELECT availability.driver_id, listing_id, destination_filter, display_name, rating_avg, rating_count,
           class, make, model, colour, lat, lng, heading,
           round(date_part('epoch', recorded_at) * 1000) AS recorded_at_ms,
           round(date_part('epoch', last_ride_ended_at) * 1000) AS last_ride_ended_at_ms,
           ${HAS_PENDING_OFFER} AS has_pending_offer
         FROM ${AVAILABLE_DRIVERS}
         JOIN positions ON positions.user_id = availability.driver_id AND recorded_at > $1`,
        [positionRecordedAfter],
      ),
    lockFirstFreeDriver: async (driverIds, vehicleClass) => {
      const driverId = await lockFirstMatch(driverIds, vehicleClass);
      // The first statement's snapshot predates its lock, so it can miss an offer committed in between.
      return driverId === null ? null : lockFirstMatch([driverId], vehicleClass);
    },
  };
};
