import { DRIVER_UNREACHABLE_MS, POSITION_MAX_AGE_MS } from '@sameway/contracts';
import { buildRide } from '@sameway/dev-app/src/testing/fixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDriverSignal } from './driverSignal';

const CONTACT_AT = '2027-01-10T14:00:00.000Z';
const CONTACT_MS = Date.parse(CONTACT_AT);
const ride = buildRide({
  status: 'accepted',
  driverPosition: { lat: 51.35, lng: 12.38, heading: null, recordedAt: CONTACT_AT },
});

test('a position is live for 30 seconds', () => {
  assert.equal(getDriverSignal(ride, CONTACT_MS + POSITION_MAX_AGE_MS), 'live');
});

test('a position older than 30 seconds is stale', () => {
  assert.equal(getDriverSignal(ride, CONTACT_MS + POSITION_MAX_AGE_MS + 1), 'stale');
});

test('a driver is unreachable after five minutes without a position', () => {
  assert.equal(getDriverSignal(ride, CONTACT_MS + DRIVER_UNREACHABLE_MS), 'unreachable');
});

test('without any position, the age counts from the acceptance', () => {
  const rideWithoutPosition = buildRide({ status: 'accepted', acceptedAt: CONTACT_AT });

  assert.equal(getDriverSignal(rideWithoutPosition, CONTACT_MS + POSITION_MAX_AGE_MS + 1), 'stale');
});
