import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDirectionsUrl } from './directionsUrl';

test('hands iOS the destination for driving directions in Apple Maps', () => {
  const url = buildDirectionsUrl('ios', { lat: 51.34, lng: -0.12 });

  assert.equal(url, 'https://maps.apple.com/?daddr=51.340000,-0.120000&dirflg=d');
});

test('hands Android a geo URL', () => {
  const url = buildDirectionsUrl('android', { lat: 51.34, lng: 12.37 });

  assert.equal(url, 'geo:51.340000,12.370000?q=51.340000,12.370000');
});
