import type {
  AssignmentRepository,
  PageQuery,
  RideRecord,
  RideRepository,
} from '../../../ports/RideRepository';
import type { SqlClient } from '../sqlClient';

const SUMMARY_COLUMNS = `rides.id, status, city_id, rider_id, class, pickup, dropoff, currency, fare_low, fare_high,
  fare_final, rides.requested_at, ended_at, cancelled_by`;

export const SELECT_RIDES = `SELECT ${SUMMARY_COLUMNS}, client_id, version, driver_id, assignment_id, vehicle,
  pickup_note, route, navigation, fare_rates, fare_breakdown, driven_route, late_cancellation_fee,
  payment_method_id, payment_type, payment_label, search_radius_km, search_started_at, is_replacement_search,
  pickup_pin, failed_pin_count, dropoff_phase, is_rating_skipped_by_rider, is_rating_skipped_by_driver,
  accepted_at, arrived_at, started_at FROM rides`;

export const SELECT_ASSIGNMENTS =
  'SELECT id, ride_id, driver_id, requested_at, accepted_at, cancelled_at FROM ride_assignments';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** The time, id and limit parameters of a keyset query. The first page starts above every row. */
export const toPageValues = ({ cursor, limit }: PageQuery): unknown[] => [
  cursor?.time ?? 'infinity',
  cursor?.id ?? MAX_UUID,
  limit,
];

export const createRideRepository = (sql: SqlClient): RideRepository => ({
  insert: (ride) => sql.insertRow('rides', ride),
  update: (id, changes) => sql.updateRow('rides', id, changes),
  findById: (id) => sql.queryRow(`${SELECT_RIDES} WHERE id = $1`, [id]),
  lockById: (id) => sql.queryRow(`${SELECT_RIDES} WHERE id = $1 FOR NO KEY UPDATE`, [id]),
  tryLockById: (id) => sql.queryRow(`${SELECT_RIDES} WHERE id = $1 FOR NO KEY UPDATE SKIP LOCKED`, [id]),
  findByClientId: (riderId, clientId) =>
    sql.queryRow(`${SELECT_RIDES} WHERE rider_id = $1 AND client_id = $2`, [riderId, clientId]),
  findActiveByUser: (userId) =>
    sql.queryRow(`${SELECT_RIDES} WHERE (rider_id = $1 OR driver_id = $1) AND ended_at IS NULL`, [userId]),
  listVersions: (ids) =>
    sql.queryRows('SELECT id, version, rider_id, driver_id FROM rides WHERE id = ANY($1)', [ids]),
  listSearches: () =>
    sql.queryRows(
      `SELECT id, class, pickup, dropoff, search_radius_km, search_started_at
       FROM rides WHERE status = 'searching' ORDER BY search_started_at`,
    ),
  listActiveIdsRequestedBefore: async (time) => {
    const rides = await sql.queryRows<Pick<RideRecord, 'id'>>(
      'SELECT id FROM rides WHERE ended_at IS NULL AND requested_at <= $1',
      [time],
    );
    return rides.map((ride) => ride.id);
  },
  listHistory: (userId, page) =>
    sql.queryRows(
      `(SELECT ${SUMMARY_COLUMNS}, NULL::timestamptz AS assignment_cancelled_at
        FROM rides
        WHERE rider_id = $1 AND (requested_at, id) < ($2, $3)
        ORDER BY requested_at DESC, id DESC LIMIT $4)
       UNION ALL
       (SELECT ${SUMMARY_COLUMNS}, assignments.cancelled_at
        FROM ride_assignments assignments JOIN rides ON rides.id = assignments.ride_id
        WHERE assignments.driver_id = $1 AND (assignments.requested_at, ride_id) < ($2, $3)
        ORDER BY assignments.requested_at DESC, ride_id DESC LIMIT $4)
       ORDER BY requested_at DESC, id DESC LIMIT $4`,
      [userId, ...toPageValues(page)],
    ),
});

export const createAssignmentRepository = (sql: SqlClient): AssignmentRepository => ({
  insert: (assignment) => sql.insertRow('ride_assignments', assignment),
  cancel: (id, cancelledAt) => sql.updateRow('ride_assignments', id, { cancelledAt }),
  find: (rideId, driverId) =>
    sql.queryRow(`${SELECT_ASSIGNMENTS} WHERE ride_id = $1 AND driver_id = $2`, [rideId, driverId]),
});
