import { measureDistanceKm } from '@sameway/contracts';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { locateAlongRoute, movePoint } from './routeMotion';

const start = { lat: 52, lng: 5 };
const corner = movePoint(start, 1, 0);
const end = movePoint(corner, 1, 90);

test('locates a point beyond a corner, with the heading of its segment', () => {
  const location = locateAlongRoute([start, corner, end], 1.25);

  assert.ok(measureDistanceKm(location, movePoint(corner, 0.25, 90)) < 0.001);
  assert.equal(Math.round(location.heading), 90);
});

test('stops at the last point of a route shorter than the distance', () => {
  const { lat, lng, isAtEnd } = locateAlongRoute([start, corner, end], 5);

  assert.deepEqual({ lat, lng, isAtEnd }, { ...end, isAtEnd: true });
});
