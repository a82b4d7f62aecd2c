import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGeocodingData } from './buildGeocodingData';
import type { CityExtract, StreetWay } from './cityExtract';

const ROAD_POINT = { lat: 51, lng: 12 };

const createWay = (name: string, lng: number): StreetWay => ({
  names: [name],
  points: [
    { lat: 51, lng },
    { lat: 51, lng: lng + 0.001 },
  ],
});

const buildData = (extract: Partial<CityExtract>) =>
  buildGeocodingData(
    { roadPoints: [ROAD_POINT], streetWays: [], addresses: [], locations: [], ...extract },
    'Leipzig',
  );

test('puts the house number last where streets have German names', () => {
  const { addresses } = buildData({
    addresses: [{ ...ROAD_POINT, street: 'Ritterstraße', houseNumber: '18' }],
  });

  assert.equal(addresses[0]?.label, 'Ritterstraße 18');
});

test('keeps distant streets of one name separate', () => {
  const { features } = buildData({
    streetWays: [12, 12.001, 12.1].map((lng) => createWay('Hauptstraße', lng)),
  });

  assert.equal(features.length, 2);
});

test('moves a location that is far from every road to the nearest one', () => {
  const { features } = buildData({
    locations: [{ lat: 51.02, lng: 12, names: ['Auwald'], category: 'park', prominence: 1, address: null }],
  });

  assert.deepEqual({ lat: features[0]?.lat, lng: features[0]?.lng }, ROAD_POINT);
});
