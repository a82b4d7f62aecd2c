import type { Payment } from '@sameway/contracts';
import type { PageQuery } from './RideRepository';

export type PaymentRecord = Omit<Payment, 'createdAt' | 'paidAt'> & {
  riderId: string;
  driverId: string;
  createdAt: Date;
  paidAt: Date | null;
};

export type PaymentEntryRecord = PaymentRecord & { dropoffLabel: string; paymentLabel: string | null };

export type PaymentRepository = {
  insert: (payment: PaymentRecord) => Promise<void>;
  update: (id: string, changes: Pick<PaymentRecord, 'status' | 'paidAt'>) => Promise<void>;
  listByRides: (rideIds: string[]) => Promise<PaymentRecord[]>;
  /** Ordered by `createdAt`. */
  listByRider: (riderId: string, page: PageQuery) => Promise<PaymentEntryRecord[]>;
  /** Payments created from `start` inclusive to `end` exclusive, newest first. */
  listByDriver: (driverId: string, period: { start: Date; end: Date }) => Promise<PaymentEntryRecord[]>;
};
