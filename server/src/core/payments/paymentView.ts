import type { Payment, PaymentEntry, Role } from '@sameway/contracts';
import type { PaymentEntryRecord, PaymentRecord } from '../../ports/PaymentRepository';

export const toPayment = (record: PaymentRecord): Payment => ({
  id: record.id,
  rideId: record.rideId,
  kind: record.kind,
  amount: record.amount,
  currency: record.currency,
  method: record.method,
  status: record.status,
  createdAt: record.createdAt.toISOString(),
  paidAt: record.paidAt?.toISOString() ?? null,
});

export const toPaymentEntry = (record: PaymentEntryRecord, viewerRole: Role): PaymentEntry => ({
  ...toPayment(record),
  dropoffLabel: record.dropoffLabel,
  methodLabel: viewerRole === 'rider' && record.method === 'card_label' ? record.paymentLabel : null,
});
