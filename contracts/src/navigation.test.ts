import assert from 'node:assert/strict';
import { test } from 'node:test';
import { estimateRemainingMin, measureRouteProgress } from './navigation';

// 0.01 degrees at the equator is 1.11 km.
const CORNER_ROUTE = [
  { lat: 0, lng: 0 },
  { lat: 0.01, lng: 0 },
  { lat: 0.01, lng: 0.01 },
];

test('snaps a position to the nearest segment', () => {
  const progress = measureRouteProgress(CORNER_ROUTE, { lat: 0.0101, lng: 0.005 });
  assert.deepEqual([progress.segmentIndex, progress.snappedPoint], [1, { lat: 0.01, lng: 0.005 }]);
});

test('scales the duration by the remaining share of the route', () => {
  const progress = measureRouteProgress(CORNER_ROUTE, { lat: 0.005, lng: 0 });
  const route = { polyline: '', distanceKm: 2.2, durationMin: 8, maneuvers: [] };
  assert.equal(estimateRemainingMin(route, progress).toFixed(2), '6.00');
});

test('prefers the earlier pass where the route returns along the same road', () => {
  const route = [...CORNER_ROUTE, ...CORNER_ROUTE.toReversed()];
  assert.equal(measureRouteProgress(route, { lat: 0.002, lng: 0 }).segmentIndex, 0);
});

test('has nothing remaining on a route of one point', () => {
  assert.equal(measureRouteProgress([{ lat: 0, lng: 0 }], { lat: 0.001, lng: 0 }).remainingKm, 0);
});
