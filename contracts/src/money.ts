import { code as findCurrency } from 'currency-codes';

const DEFAULT_CURRENCY_DIGITS = 2;

/** The number of minor-unit digits of an ISO 4217 currency: JPY 0, EUR 2, KWD 3. */
export const getCurrencyDigits = (currency: string): number =>
  findCurrency(currency)?.digits ?? DEFAULT_CURRENCY_DIGITS;

export const toMinorUnits = (amount: number, currency: string): number =>
  Math.round(amount * 10 ** getCurrencyDigits(currency));

export const toMajorUnits = (minorAmount: number, currency: string): number =>
  minorAmount / 10 ** getCurrencyDigits(currency);
