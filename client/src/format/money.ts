import { getCurrencyDigits } from '@sameway/contracts';

const FIRST_DIGIT_PATTERN = /\p{Nd}/u;

// Constructing an Intl.NumberFormat on Hermes calls into the platform, which is too slow for every list row.
const formattersByKey = new Map<string, Intl.NumberFormat>();

const getCurrencyFormatter = (currency: string, digitCount: number, locale?: string): Intl.NumberFormat => {
  const key = [currency, digitCount, locale].join();
  const formatter =
    formattersByKey.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  formattersByKey.set(key, formatter);
  return formatter;
};

/** "€12.40". `amount` is in major units, and `locale` defaults to the device's. */
export const formatMoney = (amount: number, currency: string, locale?: string): string =>
  getCurrencyFormatter(currency, getCurrencyDigits(currency), locale).format(amount);

/** "€11–14", in whole units. Hermes has neither `formatRange` nor, on iOS, `formatToParts`. */
export const formatFareRange = (
  fareLow: number,
  fareHigh: number,
  currency: string,
  locale?: string,
): string => {
  const highText = getCurrencyFormatter(currency, 0, locale).format(fareHigh);
  if (fareLow === fareHigh) return highText;
  return highText.replace(FIRST_DIGIT_PATTERN, (digit) => `${fareLow.toLocaleString(locale)}–${digit}`);
};
