import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatDate, formatDayHeading, formatTime } from './time';

const NOW = new Date(2027, 0, 10, 0, 5);

test('formats a time on the clock of the locale', () => {
  assert.equal(formatTime(new Date(2027, 0, 10, 18, 28).toISOString(), 'en-GB'), '18:28');
});

test('formats a date with a short month', () => {
  assert.equal(formatDate(NOW), '10 Jan 2027');
});

test('names the current day Today', () => {
  assert.equal(formatDayHeading(new Date(2027, 0, 10, 0, 1), NOW), 'Today');
});

test('names a time just before midnight Yesterday', () => {
  assert.equal(formatDayHeading(new Date(2027, 0, 9, 23, 59), NOW), 'Yesterday');
});

test('omits the current year from a day heading', () => {
  assert.equal(formatDayHeading(new Date(2027, 0, 8), NOW), 'Friday 8 January');
});

test('includes another year in a day heading', () => {
  assert.equal(formatDayHeading(new Date(2026, 11, 31), NOW), 'Thursday 31 December 2026');
});
