import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stabilizePosition } from './currentPosition';

const POSITION = { lat: 51.34, lng: 12.37 };

test('ignores a movement of 11 metres', () => {
  assert.equal(stabilizePosition(POSITION, { lat: 51.3401, lng: 12.37 }), POSITION);
});

test('follows a movement of 55 metres', () => {
  const fix = { lat: 51.3405, lng: 12.37 };

  assert.deepEqual(stabilizePosition(POSITION, fix), fix);
});
