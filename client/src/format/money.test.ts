import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatFareRange, formatMoney } from './money';

for (const [currency, amount, expected] of [
  ['EUR', 12.4, '€12.40'],
  ['JPY', 1240, '¥1,240'],
  ['KWD', 1.25, 'KWD\u00a01.250'],
] as const) {
  test(`formats ${currency} with its own number of digits`, () => {
    assert.equal(formatMoney(amount, currency, 'en-US'), expected);
  });
}

test('writes a leading currency symbol once in a fare range', () => {
  assert.equal(formatFareRange(11, 14, 'EUR', 'en-GB'), '€11–14');
});

test('writes a trailing currency symbol once in a fare range', () => {
  assert.equal(formatFareRange(11, 14, 'EUR', 'de-DE'), '11–14\u00a0€');
});

test('groups the thousands of both ends of a fare range', () => {
  assert.equal(formatFareRange(1100, 1400, 'JPY', 'en-US'), '¥1,100–1,400');
});

test('formats a fare range in a locale with its own digits', () => {
  assert.match(formatFareRange(11, 14, 'EGP', 'ar-EG'), /١١–١٤/);
});

test('collapses a fare range whose ends are equal', () => {
  assert.equal(formatFareRange(5, 5, 'EUR', 'en-GB'), '€5');
});
