import { ApiError, type Page, type PaymentEntry, type Ride } from '@sameway/contracts';
import { buildNextCursor, parsePageQuery } from '../history/pagination';
import { changeRide } from '../rides/publishRide';
import { createStatusError, requireRole, type RideCommand } from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { updateRide } from '../rides/rideUpdates';
import { toPaymentEntry } from './paymentView';

/** A disputed fare can still become paid. Only the operator can reverse a paid one. */
export const confirmPayment = (
  dependencies: RideDependencies,
  input: RideCommand & { isPaymentReceived: boolean },
): Promise<Ride> =>
  changeRide(dependencies, input, async (repositories, ride) => {
    requireRole(ride, input.userId, 'driver');
    const [payment] = await repositories.payments.listByRides([ride.id]);
    if (payment?.kind !== 'fare') throw createStatusError(ride, 'confirm the payment');
    const status = input.isPaymentReceived ? 'paid' : 'disputed';
    if (payment.status === status) return ride;
    if (payment.status === 'paid')
      throw new ApiError('invalid_ride_status', `payment ${payment.id} is already paid`);
    await repositories.payments.update(payment.id, {
      status,
      paidAt: status === 'paid' ? dependencies.time.getNow() : null,
    });
    return updateRide(repositories, ride, {});
  });

export const listPayments = async (
  { database }: RideDependencies,
  { userId, cursor }: { userId: string; cursor?: string },
): Promise<Page<PaymentEntry>> => {
  const records = await database.payments.listByRider(userId, parsePageQuery(cursor));
  return {
    items: records.map((record) => toPaymentEntry(record, 'rider')),
    nextCursor: buildNextCursor(records, (record) => record.createdAt),
  };
};
