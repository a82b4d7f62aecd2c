import type { Earnings, PaymentEntry } from '@sameway/contracts';
import { getTotal } from './earningsTotals';

type EarningsRow = {
  id: string;
  payment: PaymentEntry;
  date: string;
  dayPaidAmount: number;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
};

/** The payments of `days` in one currency, newest first. */
export const buildEarningsRows = (days: Earnings['days'], currency: string): EarningsRow[] =>
  [...days].reverse().flatMap(({ date, totals, payments }) =>
    payments
      .filter((payment) => payment.currency === currency)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
      .map((payment, index, dayPayments) => ({
        id: payment.id,
        payment,
        date,
        dayPaidAmount: getTotal(totals, currency).paid,
        isFirstOfDay: index === 0,
        isLastOfDay: index === dayPayments.length - 1,
      })),
  );
