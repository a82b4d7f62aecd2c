import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findNearbyStop, selectUserPosition } from './emergencyLocation';

const devicePosition = { lat: 51.34, lng: 12.37 };
const carPosition = { lat: 51.35, lng: 12.38 };
const WAITING = { status: 'accepted', viewerRole: 'rider' } as const;
const RIDING = { status: 'in_progress', viewerRole: 'rider' } as const;
const STOPS = {
  pickup: { ...devicePosition, label: '18 Linden Avenue' },
  dropoff: { lat: 51.36, lng: 12.4, label: 'Central Station' },
};

test('prefers the position of the device', () => {
  const position = selectUserPosition(RIDING, { devicePosition, isSignalLost: false, carPosition });

  assert.equal(position, devicePosition);
});

test('uses the position of the car when a passenger has no GPS signal', () => {
  const position = selectUserPosition(RIDING, { devicePosition, isSignalLost: true, carPosition });

  assert.equal(position, carPosition);
});

test('never uses the position of the car for a rider who is waiting', () => {
  const position = selectUserPosition(WAITING, { devicePosition: null, isSignalLost: false, carPosition });

  assert.equal(position, null);
});

test('finds the stop at a position', () => {
  assert.equal(findNearbyStop(STOPS, devicePosition), STOPS.pickup);
});

test('finds no stop between the pickup and the drop-off', () => {
  assert.equal(findNearbyStop(STOPS, carPosition), undefined);
});
