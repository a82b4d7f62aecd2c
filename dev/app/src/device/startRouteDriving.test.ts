import { encodePolyline, measureDistanceKm, type Ride } from '@sameway/contracts';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSimulatedDevice } from './simulatedDevice';
import { startRouteDriving } from './startRouteDriving';

const START = { lat: 52, lng: 4 };
const END = { lat: 52.01, lng: 4 };
const navigation = { polyline: encodePolyline([START, END]), distanceKm: measureDistanceKm(START, END) };

const getPositionAfterOneMinute = (ride: Pick<Ride, 'status' | 'viewerRole'>) => {
  const device = createSimulatedDevice({ position: START });
  startRouteDriving(
    device,
    () => ({ ...ride, navigation }) as Ride,
    (listener) => {
      for (let second = 0; second < 60; second++) listener();
    },
  );
  return device.store.getState().position;
};

test('drives a driver to the end of the leg', () => {
  assert.deepEqual(getPositionAfterOneMinute({ status: 'in_progress', viewerRole: 'driver' }), END);
});

test('keeps a driver at the pickup until the ride starts', () => {
  assert.deepEqual(getPositionAfterOneMinute({ status: 'arrived', viewerRole: 'driver' }), START);
});

test('does not move a rider', () => {
  assert.deepEqual(getPositionAfterOneMinute({ status: 'accepted', viewerRole: 'rider' }), START);
});
