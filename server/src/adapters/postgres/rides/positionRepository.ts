import type { PositionRepository } from '../../../ports/PresenceRepositories';
import type { SqlClient } from '../sqlClient';

export const TRACE_COLUMNS = 'lat, lng, accuracy_meters, recorded_at';

// LIMIT keeps each lateral subquery an index lookup per user, whatever the planner assumes about the batch size.
const STORE_FIXES = `
  WITH fixes AS (
    SELECT user_id, lat, lng, heading, accuracy_meters, to_timestamp(recorded_at_ms / 1000) AS recorded_at, ordinal
    FROM unnest($1::uuid[], $2::float8[], $3::float8[], $4::float8[], $5::float8[], $6::float8[])
      WITH ORDINALITY AS fix (user_id, lat, lng, heading, accuracy_meters, recorded_at_ms, ordinal)
  ), senders AS (
    SELECT newest.*, ride.*
    FROM (SELECT DISTINCT ON (user_id) * FROM fixes ORDER BY user_id, recorded_at DESC, ordinal DESC) newest
    LEFT JOIN LATERAL (
      SELECT id AS ride_id, status, rider_id, driver_id, dropoff, dropoff_phase
      FROM rides WHERE driver_id = newest.user_id AND ended_at IS NULL
      UNION ALL
      SELECT id, status, rider_id, driver_id, dropoff, dropoff_phase
      FROM rides WHERE rider_id = newest.user_id AND ended_at IS NULL AND (
        status <> 'searching'
        OR NOT (SELECT share_location_only_in_ride FROM privacy_prefs WHERE privacy_prefs.user_id = rider_id)
      )
      LIMIT 1
    ) ride ON true
    WHERE ride.ride_id IS NOT NULL
      OR (SELECT true FROM driver_availability WHERE driver_availability.driver_id = newest.user_id)
  ), advanced AS (
    INSERT INTO positions (user_id, lat, lng, heading, recorded_at)
    SELECT user_id, lat, lng, heading, recorded_at FROM senders ORDER BY user_id
    ON CONFLICT (user_id) DO UPDATE
    SET lat = excluded.lat, lng = excluded.lng, heading = coalesce(excluded.heading, positions.heading),
      recorded_at = excluded.recorded_at
    WHERE excluded.recorded_at >= positions.recorded_at
    RETURNING user_id, heading
  ), traced AS (
    INSERT INTO trace_points (ride_id, driver_id, lat, lng, accuracy_meters, recorded_at)
    SELECT ride_id, driver_id, fixes.lat, fixes.lng, fixes.accuracy_meters, fixes.recorded_at
    FROM fixes JOIN senders ON senders.driver_id = fixes.user_id AND senders.user_id = fixes.user_id
  )
  SELECT user_id, lat, lng, advanced.heading, recorded_at, ride_id, status, rider_id, driver_id, dropoff_phase,
    dropoff - 'label' - 'secondaryLabel' AS dropoff,
    ARRAY(SELECT token FROM share_links WHERE share_links.ride_id = senders.ride_id AND NOT revoked) AS share_tokens
  FROM advanced JOIN senders USING (user_id)
  WHERE ride_id IS NOT NULL`;

export const createPositionRepository = (sql: SqlClient): PositionRepository => ({
  storeFixes: (fixes) =>
    sql.queryRows(STORE_FIXES, [
      fixes.map((fix) => fix.userId),
      fixes.map((fix) => fix.lat),
      fixes.map((fix) => fix.lng),
      fixes.map((fix) => fix.heading),
      fixes.map((fix) => fix.accuracyMeters),
      fixes.map((fix) => fix.recordedAt.getTime()),
    ]),
  listByUsers: (userIds) =>
    sql.queryRows('SELECT user_id, lat, lng, heading, recorded_at FROM positions WHERE user_id = ANY($1)', [
      userIds,
    ]),
  listTrace: ({ rideId, driverId, start, end }) =>
    sql.queryRows(
      `SELECT DISTINCT ON (date_trunc('second', recorded_at)) ${TRACE_COLUMNS} FROM trace_points
       WHERE ride_id = $1 AND driver_id = $2 AND recorded_at BETWEEN $3 AND $4
       ORDER BY date_trunc('second', recorded_at), recorded_at DESC`,
      [rideId, driverId, start, end],
    ),
  findLastTracePosition: (rideId, driverId) =>
    sql.queryRow(
      `SELECT driver_id AS user_id, lat, lng, NULL AS heading, recorded_at FROM trace_points
       WHERE ride_id = $1 AND driver_id = $2 ORDER BY recorded_at DESC LIMIT 1`,
      [rideId, driverId],
    ),
  deleteUnused: async () => {
    await sql.execute(
      'DELETE FROM trace_points WHERE NOT EXISTS (SELECT FROM rides WHERE id = ride_id AND ended_at IS NULL)',
    );
    // SKIP LOCKED: waiting for a batch of fixes, which locks rows in another order, could deadlock.
    await sql.execute(
      `DELETE FROM positions WHERE user_id IN (
         SELECT user_id FROM positions
         WHERE NOT EXISTS (SELECT FROM driver_availability WHERE driver_id = user_id)
           AND NOT EXISTS (SELECT FROM rides WHERE rider_id = user_id AND ended_at IS NULL)
         FOR UPDATE SKIP LOCKED)`,
    );
  },
});
