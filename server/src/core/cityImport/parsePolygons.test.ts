import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePolygons } from './parsePolygons';

const RING = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 0],
];
const POLYGON = { type: 'Polygon', coordinates: [RING] };
const FEATURE = { type: 'Feature', properties: null, geometry: POLYGON };
const LABEL_FEATURE = { ...FEATURE, geometry: { type: 'Point', coordinates: [0, 0] } };

for (const [description, geoJson] of [
  ['a Polygon', POLYGON],
  ['a MultiPolygon', { type: 'MultiPolygon', coordinates: [[RING]] }],
  ['a Feature', FEATURE],
  [
    'a FeatureCollection with a label point',
    { type: 'FeatureCollection', features: [LABEL_FEATURE, FEATURE] },
  ],
  ['positions with an elevation', { ...POLYGON, coordinates: [RING.map((position) => [...position, 120])] }],
] as const) {
  test(`reads ${description}`, () => {
    assert.deepEqual(parsePolygons(geoJson), [POLYGON]);
  });
}

test('names the expected coordinate system for projected positions', () => {
  const coordinates = [RING.map((position) => position.map((value) => value * 300_000))];

  assert.throws(() => parsePolygons({ ...POLYGON, coordinates }), /EPSG:4326/);
});

test('rejects GeoJSON without a polygon', () => {
  assert.throws(() => parsePolygons(LABEL_FEATURE), /no Polygon/);
});
