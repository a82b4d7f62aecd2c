import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSearchStepProgress } from './searchSteps';

test('is halfway through the second step after 90 seconds', () => {
  assert.equal(getSearchStepProgress(5, 90_000), 1.5);
});

test('spreads the last step over the time until expiry', () => {
  assert.equal(getSearchStepProgress(8, 210_000), 2.5);
});

test('stays in a step until the server widens the radius', () => {
  assert.equal(Math.floor(getSearchStepProgress(3, 75_000)), 0);
});

test('starts a step when the server widens the radius ahead of the clock', () => {
  assert.equal(getSearchStepProgress(5, 59_000), 1);
});
