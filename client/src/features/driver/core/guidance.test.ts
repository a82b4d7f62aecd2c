import { measureDistanceKm, measureRouteProgress, type Maneuver } from '@sameway/contracts';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findUpcomingManeuver, truncatePath } from './guidance';

// 0.009 degrees are 1 km at the equator: 1 km north, 1 km east, 1 km north.
const POINTS = [
  { lat: 0, lng: 0 },
  { lat: 0.009, lng: 0 },
  { lat: 0.009, lng: 0.009 },
  { lat: 0.018, lng: 0.009 },
];
const MANEUVERS: Maneuver[] = [
  { type: 'depart', instruction: 'Drive north.', pointIndex: 0 },
  { type: 'left', instruction: 'Turn left.', pointIndex: 2 },
  { type: 'arrive', instruction: 'You have arrived.', pointIndex: 3 },
];

const findManeuverAt = (lat: number, lng: number) =>
  findUpcomingManeuver(MANEUVERS, POINTS, measureRouteProgress(POINTS, { lat, lng }));

test('measures the distance to the next maneuver along the road', () => {
  const upcoming = findManeuverAt(0.0045, 0);

  assert.deepEqual([upcoming?.maneuver.type, upcoming?.distanceKm.toFixed(2)], ['left', '1.50']);
});

test('skips a maneuver that the car has passed', () => {
  assert.equal(findManeuverAt(0.01, 0.009)?.maneuver.type, 'arrive');
});

test('truncates a path inside the segment that crosses the limit', () => {
  const [, corner, end, ...rest] = truncatePath(POINTS, 1.25);

  assert.deepEqual([measureDistanceKm(corner!, end!).toFixed(2), rest], ['0.25', []]);
});

test('keeps a path that is shorter than the limit', () => {
  assert.deepEqual(truncatePath(POINTS, 5), POINTS);
});
