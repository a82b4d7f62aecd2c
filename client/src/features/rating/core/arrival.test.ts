import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPayment, buildRide } from '@sameway/dev-app/src/testing/fixtures';
import { describeArrivalPayment } from './arrival';

test('a pending fare is not asked for again a day after the ride', () => {
  const ride = buildRide({
    status: 'completed',
    endedAt: '2027-01-08T12:00:00.000Z',
    serverTime: '2027-01-09T12:00:00.000Z',
  });

  assert.equal(describeArrivalPayment(ride, buildPayment()), 'Payment not confirmed yet');
});
