import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { toMajorUnits, toMinorUnits } from '@sameway/contracts';
import fc from 'fast-check';
import { calculateFinalFare, getFareRange } from './fareRules';

const RATES = { base: 2.5, perKm: 1, perMin: 0.25, minimum: 5 };

test('the range is the estimate times 0.9 to 1.15 in whole units', () => {
  assert.deepEqual(getFareRange(RATES, { distanceKm: 6.4, durationMin: 14 }, 'EUR'), {
    fareLow: 11,
    fareHigh: 14,
  });
});

test('the range of a short trip starts from the minimum fare', () => {
  assert.deepEqual(getFareRange(RATES, { distanceKm: 0.2, durationMin: 1 }, 'EUR'), {
    fareLow: 5,
    fareHigh: 6,
  });
});

test('half a minor unit rounds up, although its binary product is slightly less', () => {
  const terms = { fareRates: RATES, fareHigh: 20, currency: 'EUR' };

  const { lines } = calculateFinalFare(terms, { distanceKm: 1.005, durationMin: 10 });

  assert.deepEqual(lines[1], { kind: 'distance', amount: 1.01 });
});

test('fareHigh is at least 1', () => {
  const rates = { base: 0.1, perKm: 0.05, perMin: 0, minimum: 0.25 };
  assert.equal(getFareRange(rates, { distanceKm: 1, durationMin: 2 }, 'KWD').fareHigh, 1);
});

for (const currency of ['EUR', 'JPY', 'KWD']) {
  describe(`the final fare in ${currency}`, () => {
    const toMinor = (amount: number) => toMinorUnits(amount, currency);
    const amountArbitrary = fc.nat(3_000).map((minorAmount) => toMajorUnits(minorAmount, currency));
    const tripArbitrary = fc.record({
      distanceKm: fc.nat(80_000).map((meters) => meters / 1_000),
      durationMin: fc.nat(12_000).map((hundredths) => hundredths / 100),
    });
    const fareArbitrary = fc
      .record({
        fareRates: fc.record({
          base: amountArbitrary,
          perKm: amountArbitrary,
          perMin: amountArbitrary,
          minimum: amountArbitrary,
        }),
        quotedTrip: tripArbitrary,
        trip: fc.oneof(tripArbitrary, fc.constant({ distanceKm: 0, durationMin: 0 })),
      })
      .map(({ fareRates, quotedTrip, trip }) => {
        const { fareHigh } = getFareRange(fareRates, quotedTrip, currency);
        return { fareRates, trip, fareHigh, ...calculateFinalFare({ fareRates, fareHigh, currency }, trip) };
      });
    const options = { seed: 20270110, numRuns: 500 };

    test('equals the sum of its lines', () => {
      fc.assert(
        fc.property(fareArbitrary, ({ total, lines }) => {
          assert.equal(
            lines.reduce((sum, line) => sum + toMinor(line.amount), 0),
            toMinor(total),
          );
        }),
        options,
      );
    });

    test('is the metered fare between the minimum and 1.2 times fareHigh', () => {
      fc.assert(
        fc.property(fareArbitrary, ({ fareRates, trip, fareHigh, total }) => {
          const meteredFare =
            fareRates.base + fareRates.perKm * trip.distanceKm + fareRates.perMin * trip.durationMin;
          const expectedFare = Math.min(1.2 * fareHigh, Math.max(fareRates.minimum, meteredFare));
          // Two lines are each rounded to a minor unit.
          assert.ok(Math.abs(toMinor(total) - toMinor(expectedFare)) <= 1);
          assert.ok(toMinor(total) * 10 <= toMinor(fareHigh) * 12);
        }),
        options,
      );
    });
  });
}
