import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPayment, buildRide } from '@sameway/dev-app/src/testing/fixtures';
import { formatMoney } from '../../../format/money';
import { explainEarlyEnd, formatRideAmount, getCancellationNote } from './rideOutcome';

const LATE_CANCELLATION = buildRide({
  status: 'cancelled',
  payment: buildPayment({ kind: 'cancellation_fee', amount: 5 }),
});

test('the amount of a late cancellation is its fee', () => {
  assert.equal(formatRideAmount(LATE_CANCELLATION), formatMoney(5, 'EUR'));
});

test('an expired ride has no amount', () => {
  assert.equal(formatRideAmount(buildRide({ status: 'expired' })), null);
});

test('a free cancellation reads "No fee" for the rider', () => {
  assert.equal(getCancellationNote(buildRide({ status: 'cancelled' })), 'No fee');
});

test('the driver is told that the rider cancelled', () => {
  assert.equal(
    explainEarlyEnd({ ...LATE_CANCELLATION, viewerRole: 'driver' }),
    'The rider cancelled this ride. A late cancellation fee applies.',
  );
});

test('a cancellation by the server is attributed to neither party', () => {
  assert.equal(
    explainEarlyEnd(buildRide({ status: 'cancelled', cancelledBy: 'system' })),
    'This ride never started, so it was cancelled. There is no fee.',
  );
});
