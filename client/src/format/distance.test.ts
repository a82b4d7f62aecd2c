import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDistance } from './distance';

for (const [distanceKm, expected] of [
  [0, '0 m'],
  [0.247, '250 m'],
  [0.996, '1.0 km'],
  [6.24, '6.2 km'],
  [104.4, '104 km'],
] as const) {
  test(`formats ${distanceKm} km as ${expected}`, () => {
    assert.equal(formatDistance(distanceKm), expected);
  });
}
