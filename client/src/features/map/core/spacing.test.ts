import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KM_PER_LATITUDE_DEGREE } from './camera';
import { selectSpacedPoints } from './spacing';

const createPoint = (northKm: number) => ({ lat: 59 + northKm / KM_PER_LATITUDE_DEGREE, lng: 18 });

test('omits a candidate that is too close to a fixed point', () => {
  const candidates = [createPoint(0.2), createPoint(2)];

  assert.deepEqual(selectSpacedPoints(candidates, [createPoint(0)], 0.5), [candidates[1]]);
});

test('keeps the first of two close candidates', () => {
  const candidates = [createPoint(2), createPoint(2.2)];

  assert.deepEqual(selectSpacedPoints(candidates, [], 0.5), [candidates[0]]);
});

test('keeps a candidate that is close only to an omitted one', () => {
  const candidates = [createPoint(0.4), createPoint(0.8)];

  assert.deepEqual(selectSpacedPoints(candidates, [createPoint(0)], 0.5), [candidates[1]]);
});
