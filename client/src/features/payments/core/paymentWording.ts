import type { Payment, PaymentType, Role } from '@sameway/contracts';

// No money moves through the app, so no text here says that a card was charged.

type TextByStatus = Record<Payment['status'], string>;

export const PAYMENT_STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  paid: { label: 'Paid', tone: 'accent' },
  disputed: { label: 'Disputed', tone: 'danger' },
} as const;

const FARE_SUMMARIES: Record<Role, Record<PaymentType, TextByStatus>> = {
  rider: {
    cash: { pending: 'Pay your driver in cash', paid: 'Paid in cash', disputed: 'Payment not received' },
    card_label: {
      pending: 'Pay your driver by card',
      paid: 'Driver confirmed your card payment',
      disputed: 'Payment not received',
    },
  },
  driver: {
    cash: { pending: 'Collect in cash', paid: 'Paid in cash', disputed: 'Payment not received' },
    card_label: {
      pending: 'Collect by card',
      paid: 'Card payment received',
      disputed: 'Payment not received',
    },
  },
};

const FARE_EXPLANATIONS: Record<Role, TextByStatus> = {
  rider: {
    pending: 'Your driver hasn’t confirmed the payment yet.',
    paid: 'Your driver confirmed the payment.',
    disputed: 'Your driver says this wasn’t paid. If you did pay, contact support from Settings.',
  },
  driver: {
    pending: 'You haven’t confirmed the payment yet.',
    paid: 'You confirmed the payment.',
    disputed: 'You reported this as not paid. You can still confirm it if it’s paid later.',
  },
};

const FEE_EXPLANATIONS: TextByStatus = {
  pending: 'This fee hasn’t been settled yet.',
  paid: 'This fee has been settled.',
  disputed: 'This fee is disputed.',
};

/** A few words for the end of the ride: what to do, or what was done. */
export const summarizeFarePayment = ({ method, status }: Payment, viewerRole: Role): string =>
  FARE_SUMMARIES[viewerRole][method][status];

export const explainPaymentStatus = ({ kind, status }: Payment, viewerRole: Role): string =>
  kind === 'fare' ? FARE_EXPLANATIONS[viewerRole][status] : FEE_EXPLANATIONS[status];

/** `label` is null for a driver, and after the rider has deleted their account. */
export const formatPaymentMethod = (type: PaymentType, label: string | null): string =>
  type === 'cash' ? 'Cash' : (label ?? 'Card');
