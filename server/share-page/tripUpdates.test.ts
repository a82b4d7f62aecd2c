import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyPosition, applyTrip, getPosition } from './tripUpdates';

const EARLIER_POSITION = { lat: 51, lng: 12, heading: null, recordedAt: '2030-01-01T10:00:00.000Z' };
const LATER_POSITION = { lat: 52, lng: 13, heading: null, recordedAt: '2030-01-01T10:00:05.000Z' };
const TRIP = {
  status: 'accepted',
  version: 3,
  serverTime: LATER_POSITION.recordedAt,
  driverFirstName: 'Daniel',
  vehicle: { make: 'Toyota', model: 'Yaris', colour: 'Green', plate: 'KM 482 TX', class: 'economy' },
  position: LATER_POSITION,
} as const;

test('ignores a lower version', () => {
  assert.equal(applyTrip(TRIP, { ...TRIP, status: 'searching', version: 2 }), TRIP);
});

test('keeps an ended trip ended', () => {
  assert.deepEqual(applyTrip({ status: 'ended' }, TRIP), { status: 'ended' });
});

test('keeps the newer position when a new version carries an older one', () => {
  const trip = applyTrip(TRIP, { ...TRIP, status: 'arrived', version: 4, position: EARLIER_POSITION });

  assert.deepEqual(trip, { ...TRIP, status: 'arrived', version: 4 });
});

test("drops the previous driver's position when another car takes over", () => {
  const vehicle = { ...TRIP.vehicle, plate: 'B 1' };

  const trip = applyTrip(TRIP, { ...TRIP, version: 5, vehicle, position: EARLIER_POSITION });

  assert.equal(getPosition(trip), EARLIER_POSITION);
});

test('ignores an older position', () => {
  assert.equal(applyPosition(TRIP, EARLIER_POSITION), TRIP);
});

test('ignores a position that arrives after the driver has cancelled', () => {
  const trip = applyPosition({ ...TRIP, status: 'searching', vehicle: null, position: null }, LATER_POSITION);

  assert.equal(getPosition(trip), null);
});
