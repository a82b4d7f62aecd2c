import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDuration, formatElapsedTime } from './duration';

for (const [durationMin, expected] of [
  [0.2, '1 min'],
  [14.4, '14 min'],
  [59.7, '1 h'],
  [65, '1 h 5 min'],
] as const) {
  test(`formats a duration of ${durationMin} minutes as ${expected}`, () => {
    assert.equal(formatDuration(durationMin), expected);
  });
}

for (const [elapsedMs, expected] of [
  [-500, '0:00'],
  [42_900, '0:42'],
  [725_000, '12:05'],
  [3_723_000, '1:02:03'],
] as const) {
  test(`formats ${elapsedMs} elapsed milliseconds as ${expected}`, () => {
    assert.equal(formatElapsedTime(elapsedMs), expected);
  });
}
