import type { Payment, Ride } from '@sameway/contracts';
import { formatMoney } from '../../../format/money';
import { formatDate, formatTime } from '../../../format/time';
import { formatVehicle, VEHICLE_CLASS_NAMES } from '../../../format/vehicle';
import { listChargeLines } from '../../payments/core/chargeLines';
import { formatPaymentMethod, PAYMENT_STATUSES } from '../../payments/core/paymentWording';

export const formatReceipt = (ride: Ride, payment: Payment): string => {
  const { driver, vehicle } = ride;
  const formatLine = (label: string, amount: number): string =>
    `${label}: ${formatMoney(amount, payment.currency)}`;

  return [
    'Sameway receipt',
    `${formatDate(ride.requestedAt)}, ${formatTime(ride.requestedAt)} · ${VEHICLE_CLASS_NAMES[ride.class]}`,
    '',
    `From: ${ride.pickup.label}`,
    `To: ${ride.dropoff.label}`,
    ...(driver ? [`Driver: ${driver.displayName}`] : []),
    ...(vehicle ? [`Car: ${formatVehicle(vehicle)}, ${vehicle.plate}`] : []),
    '',
    ...listChargeLines(ride, payment).map(({ label, amount }) => formatLine(label, amount)),
    formatLine('Total', payment.amount),
    '',
    `Payment method: ${formatPaymentMethod(payment.method, ride.paymentMethod.label)}`,
    `Status: ${PAYMENT_STATUSES[payment.status].label}`,
    `Ride: ${ride.id}`,
  ].join('\n');
};
