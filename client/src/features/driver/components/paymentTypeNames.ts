import type { PaymentType } from '@sameway/contracts';

/** A driver sees the type of a payment method, never the rider's label for it. */
export const PAYMENT_TYPE_NAMES: Record<PaymentType, string> = { cash: 'Cash', card_label: 'Card' };
