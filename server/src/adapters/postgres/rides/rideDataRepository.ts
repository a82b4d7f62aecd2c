import type { RideDataRepository } from '../../../ports/RideDataRepository';
import type { SqlClient } from '../sqlClient';
import { createAvailabilityRepository } from './availabilityRepository';
import { SELECT_MESSAGES } from './messageRepository';
import { SELECT_OFFER_SUMMARIES } from './offerRepository';
import { SELECT_PAYMENTS } from './paymentRepository';
import { createPositionRepository, TRACE_COLUMNS } from './positionRepository';
import { SELECT_RATINGS } from './ratingRepository';
import { SELECT_ASSIGNMENTS, SELECT_RIDES } from './rideRepository';
import { SELECT_SHARE_LINKS } from './shareLinkRepository';

const REQUESTED_RIDE_IDS = 'SELECT id FROM rides WHERE rider_id = $1';
const DRIVEN_RIDE_IDS = 'SELECT ride_id FROM ride_assignments WHERE driver_id = $1 AND cancelled_at IS NULL';
const ASSIGNED_RIDE_IDS = 'SELECT ride_id FROM ride_assignments WHERE driver_id = $1';

const ERASE_STATEMENTS = [
  'UPDATE rides SET pickup_note = NULL, payment_label = NULL, pickup_pin = NULL, driven_route = NULL WHERE rider_id = $1',
  `UPDATE rides SET vehicle = NULL, driven_route = NULL WHERE id IN (${DRIVEN_RIDE_IDS})`,
  // The other party's messages and comments may name the user, so whole conversations go.
  `DELETE FROM messages WHERE assignment_id IN (
     SELECT id FROM ride_assignments WHERE driver_id = $1
     UNION ALL SELECT id FROM ride_assignments WHERE ride_id IN (${REQUESTED_RIDE_IDS}))`,
  `UPDATE ratings SET comment = NULL, tags = '{}' WHERE rater_id = $1 OR ratee_id = $1`,
  `DELETE FROM share_links WHERE ride_id IN (${REQUESTED_RIDE_IDS})`,
  `DELETE FROM trace_points WHERE driver_id = $1 AND ride_id IN (${ASSIGNED_RIDE_IDS})`,
  `DELETE FROM trace_points WHERE ride_id IN (${REQUESTED_RIDE_IDS})`,
  'DELETE FROM driver_availability WHERE driver_id = $1',
  'DELETE FROM positions WHERE user_id = $1',
];

export const createRideDataRepository = (sql: SqlClient): RideDataRepository => ({
  findByUser: async (userId) => {
    const selectRows = <Row>(text: string): Promise<Row[]> => sql.queryRows<Row>(text, [userId]);
    const [position] = await createPositionRepository(sql).listByUsers([userId]);
    return {
      rides: await selectRows(
        `${SELECT_RIDES} WHERE id IN (${REQUESTED_RIDE_IDS} UNION ALL ${DRIVEN_RIDE_IDS}) ORDER BY requested_at`,
      ),
      assignments: await selectRows(`${SELECT_ASSIGNMENTS} WHERE driver_id = $1 ORDER BY accepted_at`),
      offers: await selectRows(`${SELECT_OFFER_SUMMARIES} WHERE driver_id = $1 ORDER BY sent_at`),
      payments: await selectRows(
        `${SELECT_PAYMENTS} WHERE rider_id = $1 OR driver_id = $1 ORDER BY created_at`,
      ),
      ratings: await selectRows(`${SELECT_RATINGS} WHERE rater_id = $1 OR ratee_id = $1 ORDER BY created_at`),
      sentMessages: await selectRows(`${SELECT_MESSAGES} WHERE sender_id = $1 ORDER BY sent_at`),
      shareLinks: await selectRows(`${SELECT_SHARE_LINKS} WHERE ride_id IN (${REQUESTED_RIDE_IDS})`),
      availability: await createAvailabilityRepository(sql).find(userId),
      position: position ?? null,
      tracePoints: await selectRows(
        `SELECT ${TRACE_COLUMNS} FROM trace_points
         WHERE driver_id = $1 AND ride_id IN (${ASSIGNED_RIDE_IDS}) ORDER BY recorded_at`,
      ),
    };
  },
  eraseByUser: async (userId) => {
    for (const statement of ERASE_STATEMENTS) await sql.execute(statement, [userId]);
  },
});
