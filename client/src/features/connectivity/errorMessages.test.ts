import { ApiError } from '@sameway/contracts';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getErrorMessage } from './errorMessages';

test('rounds a lockout up to whole minutes', () => {
  const error = new ApiError('sign_in_locked', 'Locked', { retryAfterSeconds: 841 });

  assert.equal(getErrorMessage(error), 'Too many wrong codes. Try again in 15 minutes.');
});

test('counts the remaining attempts', () => {
  const error = new ApiError('wrong_pin', 'Wrong PIN', { remainingAttemptCount: 1 });

  assert.equal(getErrorMessage(error), 'That PIN is wrong. 1 try left.');
});

test('hides the message of an unexpected error', () => {
  assert.equal(
    getErrorMessage(new TypeError('ride is undefined')),
    'Something went wrong. Please try again.',
  );
});
