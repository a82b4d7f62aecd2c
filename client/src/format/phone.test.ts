import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from './phone';

test('groups the digits of an E.164 number', () => {
  assert.equal(formatPhone('+46701234567'), '+46 70 123 45 67');
});
