import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assembleRings } from './assembleRings';

test('joins ways that run in opposite directions into one ring', () => {
  assert.deepEqual(
    assembleRings([
      [1, 4, 3],
      [1, 2, 3],
    ]),
    [[1, 2, 3, 4, 1]],
  );
});

test('drops a ring with a missing way', () => {
  assert.deepEqual(
    assembleRings([
      [1, 2],
      [2, 3, 4],
    ]),
    [],
  );
});
