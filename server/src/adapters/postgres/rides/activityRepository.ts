import assert from 'node:assert/strict';
import type { ActivityRepository, CurrentActivity } from '../../../ports/ActivityRepository';
import type { SqlClient } from '../sqlClient';

const SELECT_CURRENT_ACTIVITY = `
  SELECT driver_id IS NOT NULL AS is_online, destination_filter,
    EXISTS (SELECT FROM offers WHERE offers.driver_id = $1 AND response = 'pending') AS has_pending_offer,
    EXISTS (
      SELECT FROM rides WHERE (rider_id = $1 OR rides.driver_id = $1) AND ended_at IS NULL
    ) AS has_active_ride
  FROM users LEFT JOIN driver_availability ON driver_id = users.id AND suspended_at IS NULL
  WHERE users.id = $1`;

// The indexes are in request order, and a driver may accept a ride that was requested before their previous ones.
const EXAMINED_RIDE_COUNT = 10;

const SELECT_LAST_ENDED_RIDE = `
  SELECT ride_id, ended_at, is_completed,
    EXISTS (
      SELECT FROM payments WHERE payments.ride_id = recent.ride_id AND driver_id = $1 AND status = 'pending'
    ) AS is_awaiting_payment_confirmation,
    is_rating_skipped OR EXISTS (
      SELECT FROM ratings WHERE ratings.ride_id = recent.ride_id AND rater_id = $1
    ) AS is_rated_or_skipped
  FROM (
    (SELECT id AS ride_id, requested_at, ended_at, status = 'completed' AS is_completed,
       is_rating_skipped_by_rider AS is_rating_skipped
     FROM rides WHERE rider_id = $1
     ORDER BY requested_at DESC, id DESC LIMIT ${EXAMINED_RIDE_COUNT})
    UNION ALL
    (SELECT ride_id, assignments.requested_at, coalesce(cancelled_at, ended_at),
       status = 'completed' AND cancelled_at IS NULL, is_rating_skipped_by_driver
     FROM ride_assignments assignments JOIN rides ON rides.id = ride_id WHERE assignments.driver_id = $1
     ORDER BY assignments.requested_at DESC, ride_id DESC LIMIT ${EXAMINED_RIDE_COUNT})
  ) recent
  WHERE ended_at IS NOT NULL
  ORDER BY ended_at DESC, requested_at DESC LIMIT 1`;

export const createActivityRepository = (sql: SqlClient): ActivityRepository => ({
  getCurrent: async (userId) => {
    const activity = await sql.queryRow<CurrentActivity>(SELECT_CURRENT_ACTIVITY, [userId]);
    assert(activity, `user ${userId} does not exist`);
    return activity;
  },
  findLastEndedRide: (userId) => sql.queryRow(SELECT_LAST_ENDED_RIDE, [userId]),
});
