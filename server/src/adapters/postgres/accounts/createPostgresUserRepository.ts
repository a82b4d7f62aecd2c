import type { UserRecord, UserRepository } from '../../../ports/UserRepository';
import type { SqlClient } from '../sqlClient';

const SELECT_USERS = `
  SELECT u.id, u.role, u.display_name, u.phone, u.photo_id, u.rating_avg, u.rating_count,
    u.created_at, u.suspended_at, u.deleted_at,
    json_build_object(
      'firstNameOnly', p.first_name_only, 'shareLocationOnlyInRide', p.share_location_only_in_ride,
      'requirePickupPin', p.require_pickup_pin, 'pushRideUpdates', p.push_ride_updates, 'pushChat', p.push_chat
    ) AS privacy,
    CASE WHEN v.id IS NOT NULL THEN json_build_object(
      'id', v.id, 'driverId', v.driver_id, 'make', v.make, 'model', v.model, 'colour', v.colour,
      'plate', v.plate, 'class', v.class, 'photoId', v.photo_id
    ) END AS vehicle
  FROM users u
  JOIN privacy_prefs p ON p.user_id = u.id
  LEFT JOIN vehicles v ON v.driver_id = u.id`;

export const createPostgresUserRepository = (sql: SqlClient): UserRepository => {
  const findById = (id: string): Promise<UserRecord | null> =>
    sql.queryRow(`${SELECT_USERS} WHERE u.id = $1`, [id]);

  return {
    findById,
    findByIds: (ids) => sql.queryRows(`${SELECT_USERS} WHERE u.id = ANY ($1::uuid[])`, [ids]),
    findByPhone: (phone) => sql.queryRow(`${SELECT_USERS} WHERE u.auth_subject = 'phone:' || $1`, [phone]),
    lockById: async (id) => {
      // Two statements: one that waited for the lock would join the vehicle from its earlier snapshot.
      await sql.execute('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [id]);
      return findById(id);
    },
    insert: async ({ privacy, ...user }) => {
      await sql.insertRow('users', user);
      await sql.insertRow('privacy_prefs', { userId: user.id, ...privacy });
    },
    update: (id, changes) => sql.updateRow('users', id, changes),
    setRating: (id, { ratingAvg, ratingCount }) => sql.updateRow('users', id, { ratingAvg, ratingCount }),
    savePrivacy: (id, privacy) =>
      sql.execute(
        `UPDATE privacy_prefs SET first_name_only = $2, share_location_only_in_ride = $3,
           require_pickup_pin = $4, push_ride_updates = $5, push_chat = $6
         WHERE user_id = $1`,
        [
          id,
          privacy.firstNameOnly,
          privacy.shareLocationOnlyInRide,
          privacy.requirePickupPin,
          privacy.pushRideUpdates,
          privacy.pushChat,
        ],
      ),
    saveVehicle: (vehicle) =>
      sql.execute(
        `INSERT INTO vehicles (id, driver_id, make, model, colour, plate, class, photo_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
         ON CONFLICT (driver_id) DO UPDATE
         SET id = $1, make = $3, model = $4, colour = $5, plate = $6, class = $7, photo_id = $8`,
        [
          vehicle.id,
          vehicle.driverId,
          vehicle.make,
          vehicle.model,
          vehicle.colour,
          vehicle.plate,
          vehicle.class,
          vehicle.photoId,
        ],
      ),
    removeVehicle: (driverId) => sql.execute('DELETE FROM vehicles WHERE driver_id = $1', [driverId]),
  };
};
