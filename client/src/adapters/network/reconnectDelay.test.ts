import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReconnectDelayMs } from './reconnectDelay';

test('doubles the delay up to 30 s', () => {
  const delaysMs = [0, 1, 2, 3, 4, 5, 2_000].map((failureCount) => getReconnectDelayMs(failureCount, 1));

  assert.deepEqual(delaysMs, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('keeps the jitter at the maximum delay', () => {
  assert.equal(getReconnectDelayMs(10, 0), 15_000);
});
