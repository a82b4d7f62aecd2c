import assert from 'node:assert/strict';
import { test } from 'node:test';
import { excludeAddresses, matchesQuery } from './addresses';

const CAFE = { lat: 51.34, lng: 12.37, label: 'Café Central' };

test('matches word prefixes in any order, case and accents', () => {
  assert.equal(matchesQuery(CAFE.label, 'CENT cafe'), true);
});

test('does not match the middle of a word', () => {
  assert.equal(matchesQuery(CAFE.label, 'tral'), false);
});

test('excludes an address that is already listed', () => {
  assert.deepEqual(excludeAddresses([CAFE], [{ ...CAFE, lat: 51.3401 }]), []);
});

test('keeps an address with the same label in another part of the city', () => {
  assert.deepEqual(excludeAddresses([CAFE], [{ ...CAFE, lat: 51.36 }]), [CAFE]);
});
