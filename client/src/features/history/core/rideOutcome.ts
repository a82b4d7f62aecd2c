import { isRideActive, type RideSummary } from '@sameway/contracts';
import { formatFareRange, formatMoney } from '../../../format/money';

type RideStatusLabel = { label: string; tone: 'accent' | 'neutral' | 'warning' | 'danger' };

export const getStatusLabel = ({ status }: RideSummary): RideStatusLabel => {
  if (isRideActive(status)) return { label: 'In progress', tone: 'warning' };
  if (status === 'completed') return { label: 'Completed', tone: 'accent' };
  if (status === 'cancelled') return { label: 'Cancelled', tone: 'danger' };
  return { label: 'No driver found', tone: 'neutral' };
};

/** The estimate of an active ride, else the fare or fee. Null when nothing is owed. */
export const formatRideAmount = ({
  status,
  payment,
  fareLow,
  fareHigh,
  currency,
}: RideSummary): string | null => {
  if (isRideActive(status)) return formatFareRange(fareLow, fareHigh, currency);
  return payment && formatMoney(payment.amount, payment.currency);
};

/** A word or two beside the status of a cancelled ride. */
export const getCancellationNote = ({ payment, viewerRole, cancelledBy }: RideSummary): string => {
  if (payment) return 'Fee';
  if (viewerRole === 'rider' || cancelledBy === 'system') return 'No fee';
  return cancelledBy === 'driver' ? 'By you' : 'By the rider';
};

/** Why a cancelled or expired ride did not take place. */
export const explainEarlyEnd = ({ status, payment, viewerRole, cancelledBy }: RideSummary): string => {
  if (status === 'expired') return 'No driver accepted in time. There is nothing to pay.';
  const feeText = payment ? 'A late cancellation fee applies.' : 'There is no fee.';
  if (cancelledBy === 'system') return `This ride never started, so it was cancelled. ${feeText}`;
  return `${cancelledBy === viewerRole ? 'You' : 'The rider'} cancelled this ride. ${feeText}`;
};

/** The server no longer serves a ride to the driver who cancelled it. */
export const isRideReadable = ({ cancelledBy }: RideSummary): boolean => cancelledBy !== 'driver';
