import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatInitials } from './name';

for (const [name, expected] of [
  ['daniel', 'D'],
  [' Maya Elin Lindgren ', 'ML'],
  ['𠮷田 花子', '𠮷花'],
  ['', ''],
] as const) {
  test(`abbreviates "${name}" to "${expected}"`, () => {
    assert.equal(formatInitials(name), expected);
  });
}
