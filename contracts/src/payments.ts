import { z } from 'zod';
import { amountSchema, createTextSchema, idSchema, timestampSchema } from './primitives';

export const MAX_CARD_LABEL_COUNT = 10;

const CARD_NUMBER_PATTERN = /(?:\d[\s./_–-]*){12,}/;

export const paymentTypeSchema = z.enum(['cash', 'card_label']);
export type PaymentType = z.infer<typeof paymentTypeSchema>;

export const cardLabelInputSchema = z.object({
  label: createTextSchema(40, 'Enter a label').refine(
    (label) => !CARD_NUMBER_PATTERN.test(label.normalize('NFKC')),
    'Don’t enter the full card number. The last four digits are enough.',
  ),
});

export const paymentMethodSchema = z.object({
  id: idSchema,
  type: paymentTypeSchema,
  label: z.string(),
  isDefault: z.boolean(),
});
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const paymentSchema = z.object({
  id: idSchema,
  rideId: idSchema,
  kind: z.enum(['fare', 'cancellation_fee']),
  amount: amountSchema,
  currency: z.string(),
  method: paymentTypeSchema,
  status: z.enum(['pending', 'paid', 'disputed']),
  createdAt: timestampSchema,
  paidAt: timestampSchema.nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** A payment as listed to the rider who owes it or the driver who earned it. */
export const paymentEntrySchema = paymentSchema.extend({
  dropoffLabel: z.string(),
  /** The rider's label for the method; null for the driver and for cash. */
  methodLabel: z.string().nullable(),
});
export type PaymentEntry = z.infer<typeof paymentEntrySchema>;

const earningsTotalSchema = z.object({
  currency: z.string(),
  paid: amountSchema,
  pending: amountSchema,
  disputed: amountSchema,
  rideCount: z.number(),
});
export type EarningsTotal = z.infer<typeof earningsTotalSchema>;

export const earningsQuerySchema = z.object({
  /** 0 is the current week, 1 the week before it. */
  weekOffset: z.coerce.number<number>().int().min(0).max(520).default(0),
});

/** One week, Monday first. Dates are in the time zone of the driver's city; totals are per currency. */
export const earningsSchema = z.object({
  timeZone: z.string(),
  /** The currency of the driver's city, for showing a zero. Null while no city is active. */
  currency: z.string().nullable(),
  today: z.iso.date(),
  totals: z.array(earningsTotalSchema),
  days: z.array(
    z.object({
      date: z.iso.date(),
      totals: z.array(earningsTotalSchema),
      payments: z.array(paymentEntrySchema),
    }),
  ),
});
export type Earnings = z.infer<typeof earningsSchema>;
