import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Earnings, EarningsTotal } from '@sameway/contracts';
import { formatMoney } from '../../../format/money';
import { formatTodayEarnings } from './earningsTotals';

const buildEarnings = (totals: EarningsTotal[]): Earnings => ({
  timeZone: 'Europe/Berlin',
  currency: 'EUR',
  today: '2027-01-06',
  totals,
  days: [{ date: '2027-01-06', totals, payments: [] }],
});

const EUR_TOTAL = { currency: 'EUR', paid: 86.2, pending: 12, disputed: 9, rideCount: 8 };

test('today excludes pending and disputed fares', () => {
  assert.equal(formatTodayEarnings(buildEarnings([EUR_TOTAL])), formatMoney(86.2, 'EUR'));
});

test('today keeps two currencies separate', () => {
  const earnings = buildEarnings([EUR_TOTAL, { ...EUR_TOTAL, currency: 'JPY', paid: 1200 }]);
  assert.equal(formatTodayEarnings(earnings), `${formatMoney(86.2, 'EUR')} + ${formatMoney(1200, 'JPY')}`);
});

test('a day without rides is zero in the currency of the city', () => {
  assert.equal(formatTodayEarnings(buildEarnings([])), formatMoney(0, 'EUR'));
});
