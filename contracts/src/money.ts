import { code as findCurrency } from 'currency-codes';

const DEFAULT_CURRENCY_DIGITS = 2;

/** The number of minor-unit digits of an ISO 4217 currency: JPY 0, EUR 2, KWD 3. */
export const getCurrencyDigits = (currency: string): number =>
  findCurrency(currency)?.digits ?? DEFAULT_CURRENCY_DIGITS;

/** Rounds half up. `toFixed` first removes the binary error that makes 1.005 × 100 less than 100.5. */
export const toMinorUnits = (amount: number, currency: string): number =>
  Math.round(Number((amount * 10 ** getCurrencyDigits(currency)).toFixed(6)));

export const toMajorUnits = (minorAmount: number, currency: string): number =>
  minorAmount / 10 ** getCurrencyDigits(currency);
