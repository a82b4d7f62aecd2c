import type { Payment, Ride } from '@sameway/contracts';
import { formatDate } from '../../../format/time';
import { summarizeFarePayment } from '../../payments/core/paymentWording';

const RECENT_ARRIVAL_MS = 3_600_000;

const isRecentArrival = ({ endedAt, serverTime }: Ride): boolean =>
  Date.parse(serverTime) - Date.parse(endedAt ?? serverTime) <= RECENT_ARRIVAL_MS;

export const describeArrival = (ride: Ride): string => {
  const { viewerRole, dropoff, requestedAt } = ride;
  if (!isRecentArrival(ride)) return `${formatDate(requestedAt)} · Ride to ${dropoff.label}`;
  return `${viewerRole === 'rider' ? 'You’ve arrived at' : 'Dropped off at'} ${dropoff.label}`;
};

/** Long after the ride, a pending fare has probably been paid, so the text must not ask for it again. */
export const describeArrivalPayment = (ride: Ride, payment: Payment): string =>
  payment.status === 'pending' && !isRecentArrival(ride)
    ? 'Payment not confirmed yet'
    : summarizeFarePayment(payment, ride.viewerRole);
