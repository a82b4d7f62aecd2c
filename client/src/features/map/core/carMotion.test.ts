import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureDistanceKm, type Coordinates } from '@sameway/contracts';
import { interpolateGlide, planGlide, resolvePose, sliceRouteAhead, turnToward } from './carMotion';

const START = { lat: 0, lng: 0, heading: 0 };
const CORNER = { lat: 0.002, lng: 0 };
const END = { lat: 0.002, lng: 0.002 };
const ROUTE = [START, CORNER, END];

const assertNear = (actual: Coordinates, expected: Coordinates) => {
  assert.ok(measureDistanceKm(actual, expected) < 0.001, `${actual.lat}, ${actual.lng} is not within 1 m`);
};

test('glides in a straight line without a route', () => {
  assertNear(interpolateGlide(planGlide(START, END, []), 0.5), { lat: 0.001, lng: 0.001 });
});

test('passes through the corner of a route', () => {
  assertNear(interpolateGlide(planGlide(START, END, ROUTE), 0.5), CORNER);
});

test('faces along each segment of a route in turn', () => {
  const glide = planGlide(START, END, ROUTE);

  const headings = [0.25, 0.75].map((fraction) => Math.round(interpolateGlide(glide, fraction).heading));
  assert.deepEqual(headings, [0, 90]);
});

test('faces its direction of travel when the fix has no heading', () => {
  assert.equal(planGlide(START, { lat: 0, lng: 0.002, heading: -1 }, []).end.heading, 90);
});

test('keeps its heading through GPS noise', () => {
  assert.equal(planGlide(START, { lat: 0, lng: 0.00002, heading: null }, []).end.heading, 0);
});

test('jumps to a fix more than 1 km away', () => {
  const distantFix = { lat: 0.02, lng: 0 };

  assertNear(interpolateGlide(planGlide(START, distantFix, []), 0), distantFix);
});

test('snaps a fix beside the route onto it', () => {
  assertNear(resolvePose({ lat: 0.001, lng: 0.0002 }, ROUTE), { lat: 0.001, lng: 0 });
});

test('leaves a fix far from the route where it is', () => {
  const fix = { lat: 0.001, lng: -0.002 };

  assertNear(resolvePose(fix, ROUTE), fix);
});

test('turns the shorter way across north', () => {
  assert.equal(turnToward(355, 40, 12), 7);
});

test('drops the part of the route behind the position', () => {
  const position = { lat: 0.002, lng: 0.001 };

  assert.deepEqual(sliceRouteAhead(ROUTE, position), [position, END]);
});
