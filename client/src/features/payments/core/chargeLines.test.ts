import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPayment } from '@sameway/dev-app/src/testing/fixtures';
import { listChargeLines } from './chargeLines';

test('a capped fare lists the reduction as its own line', () => {
  const lines = [
    { kind: 'distance', amount: 14 },
    { kind: 'cap', amount: -1.6 },
  ] as const;
  const fareBreakdown = { distanceKm: 6.4, durationMin: 14, lines: [...lines] };

  assert.deepEqual(listChargeLines({ fareBreakdown }, buildPayment()), [
    { label: 'Distance · 6.4 km', amount: 14 },
    { label: 'Fare cap', amount: -1.6 },
  ]);
});

test('a cancellation fee is a single line', () => {
  const fee = buildPayment({ kind: 'cancellation_fee', amount: 5 });

  assert.deepEqual(listChargeLines({ fareBreakdown: null }, fee), [{ label: 'Cancellation fee', amount: 5 }]);
});
