import type { Earnings, EarningsTotal } from '@sameway/contracts';
import { formatMoney } from '../../../format/money';

/** The week's currencies, the city's first. A week without payments has the city's alone. */
export const listCurrencies = ({ totals, currency: cityCurrency }: Earnings): string[] => {
  if (totals.length === 0) return cityCurrency === null ? [] : [cityCurrency];
  return totals
    .map(({ currency }) => currency)
    .sort((first, second) => Number(second === cityCurrency) - Number(first === cityCurrency));
};

export const getTotal = (totals: EarningsTotal[], currency: string): EarningsTotal =>
  totals.find((total) => total.currency === currency) ?? {
    currency,
    paid: 0,
    pending: 0,
    disputed: 0,
    rideCount: 0,
  };

/** The confirmed fares of today: "€86.20", or "€86.20 + ¥1,200" in two currencies. */
export const formatTodayEarnings = ({ days, today, currency }: Earnings): string => {
  const totals = days.find(({ date }) => date === today)?.totals ?? [];
  if (totals.length > 0) return totals.map((total) => formatMoney(total.paid, total.currency)).join(' + ');
  return currency === null ? '0' : formatMoney(0, currency);
};
