import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { getDevicePosition, getLocationStatus, locationStore } from './locationStore';
import { createPositionMonitor } from './positionMonitor';

const createFix = (ageMs = 0) => ({
  lat: 49.28,
  lng: -123.12,
  heading: null,
  accuracyMeters: 5,
  timestampMs: Date.now() - ageMs,
});
const getStatus = () => getLocationStatus(locationStore.getState());

const startMonitor = () => {
  const monitor = createPositionMonitor(() => mock.fn(), mock.fn());
  monitor.setWatching(true);
  return monitor;
};

beforeEach(() => {
  mock.timers.enable({ apis: ['Date', 'setTimeout'], now: 1_800_000_000_000 });
  locationStore.setState({ permission: 'precise', fix: null, isSignalLost: false });
});
afterEach(() => mock.timers.reset());

test('reports location as unavailable 60 s after the last fix was taken', () => {
  startMonitor().recordFix(createFix(10_000));

  mock.timers.tick(49_999);
  assert.equal(getStatus(), 'available');
  mock.timers.tick(1);
  assert.equal(getStatus(), 'unavailable');
});

test('reports location as unavailable when no first fix arrives within 60 s', () => {
  startMonitor();

  mock.timers.tick(60_000);

  assert.equal(getStatus(), 'unavailable');
});

test('recovers with the next fix', () => {
  const monitor = startMonitor();
  mock.timers.tick(60_000);

  monitor.recordFix(createFix());

  assert.equal(getStatus(), 'available');
});

test('does not count time in the background toward the signal timeout', () => {
  startMonitor().setWatching(false);

  mock.timers.tick(600_000);

  assert.equal(getStatus(), 'available');
});

test('ignores a cached fix that is older than the signal timeout', () => {
  startMonitor().recordFix(createFix(3_600_000));

  assert.equal(getDevicePosition(), null);
});

test('keeps the newer fix when an older one arrives late', () => {
  const monitor = startMonitor();
  const newerFix = createFix();

  monitor.recordFix(newerFix);
  monitor.recordFix(createFix(3_000));

  assert.equal(getDevicePosition(), newerFix);
});
