import type { PaymentRepository } from '../../../ports/PaymentRepository';
import type { SqlClient } from '../sqlClient';
import { toPageValues } from './rideRepository';

const PAYMENT_COLUMNS = `payments.id, ride_id, payments.rider_id, payments.driver_id, kind, amount,
  payments.currency, method, payments.status, created_at, paid_at`;

export const SELECT_PAYMENTS = `SELECT ${PAYMENT_COLUMNS} FROM payments`;

const SELECT_ENTRIES = `SELECT ${PAYMENT_COLUMNS}, dropoff ->> 'label' AS dropoff_label, payment_label
  FROM payments JOIN rides ON rides.id = ride_id`;

export const createPaymentRepository = (sql: SqlClient): PaymentRepository => ({
  insert: (payment) => sql.insertRow('payments', payment),
  update: (id, changes) => sql.updateRow('payments', id, changes),
  listByRides: (rideIds) => sql.queryRows(`${SELECT_PAYMENTS} WHERE ride_id = ANY($1)`, [rideIds]),
  listByRider: (riderId, page) =>
    sql.queryRows(
      `${SELECT_ENTRIES} WHERE payments.rider_id = $1 AND (created_at, payments.id) < ($2, $3)
       ORDER BY created_at DESC, payments.id DESC LIMIT $4`,
      [riderId, ...toPageValues(page)],
    ),
  listByDriver: (driverId, { start, end }) =>
    sql.queryRows(
      `${SELECT_ENTRIES} WHERE payments.driver_id = $1 AND created_at >= $2 AND created_at < $3
       ORDER BY created_at DESC`,
      [driverId, start, end],
    ),
});
