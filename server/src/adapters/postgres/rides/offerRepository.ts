import type { OfferRepository } from '../../../ports/OfferRepository';
import type { SqlClient } from '../sqlClient';

const SUMMARY_COLUMNS = 'id, ride_id, driver_id, sent_at, expires_at, response';
const SELECT_OFFERS = `SELECT ${SUMMARY_COLUMNS}, pickup_route FROM offers`;
export const SELECT_OFFER_SUMMARIES = `SELECT ${SUMMARY_COLUMNS} FROM offers`;

export const createOfferRepository = (sql: SqlClient): OfferRepository => ({
  insert: (offer) => sql.insertRow('offers', offer),
  findById: (id) => sql.queryRow(`${SELECT_OFFERS} WHERE id = $1`, [id]),
  findPendingByDriver: (driverId) =>
    sql.queryRow(`${SELECT_OFFERS} WHERE driver_id = $1 AND response = 'pending'`, [driverId]),
  listByRides: (rideIds) => sql.queryRows(`${SELECT_OFFER_SUMMARIES} WHERE ride_id = ANY($1)`, [rideIds]),
  setPickupRoute: async (id, pickupRoute) => {
    const updatedOffer = await sql.queryRow(
      `UPDATE offers SET pickup_route = $2 WHERE id = $1 AND response = 'pending' RETURNING id`,
      [id, pickupRoute],
    );
    return updatedOffer !== null;
  },
  close: (id, outcome) => sql.updateRow('offers', id, { response: outcome, pickupRoute: null }),
});
