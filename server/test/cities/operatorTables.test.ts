import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { readSqlExamples } from '../operations/readSqlExamples';
import { createImportFixture, type ImportFixture } from './importFixture';

let fixture: ImportFixture;

before(async () => {
  fixture = await createImportFixture();
  await fixture.importTown({ name: 'Leipzig' });
});
after(() => fixture.close());

const toPolygonJson = (ring: unknown[]) => JSON.stringify({ type: 'Polygon', coordinates: [ring] });

const INVALID_CITY_VALUES = [
  [
    'a self-intersecting polygon',
    'polygon',
    toPolygonJson([
      [0, 0],
      [1, 1],
      [1, 0],
      [0, 1],
      [0, 0],
    ]),
  ],
  [
    'an unclosed polygon',
    'polygon',
    toPolygonJson([
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ]),
  ],
  [
    'a polygon in metres',
    'polygon',
    toPolygonJson([
      [0, 0],
      [5000, 0],
      [5000, 5000],
      [0, 0],
    ]),
  ],
  [
    'a polygon with text for a number',
    'polygon',
    toPolygonJson([
      [0, 0],
      ['1', 0],
      [1, 1],
      [0, 0],
    ]),
  ],
  ['an empty polygon', 'polygon', '{"type":"Polygon","coordinates":[]}'],
  ['a point as the polygon', 'polygon', '{"type":"Point","coordinates":[0,0]}'],
  ['JSON that is not GeoJSON', 'polygon', '{}'],
  ['an unknown currency', 'currency', 'EUX'],
  ['an unknown time zone', 'time_zone', 'Europe/Leipzig'],
  ['a time zone file that is not a zone', 'time_zone', 'posixrules'],
  ['an emergency number with letters', 'emergency_number', 'police'],
  ['a duration factor of zero', 'duration_factor', '0'],
] as const;

for (const [description, column, value] of INVALID_CITY_VALUES) {
  test(`rejects ${description}`, () =>
    assert.rejects(
      fixture.pool.query(`UPDATE cities SET ${column} = $1`, [value]),
      new RegExp(`check constraint "${column}_is_`),
    ));
}

for (const amount of ['-0.01', 'NaN']) {
  test(`rejects a fare of ${amount}`, () =>
    assert.rejects(
      fixture.pool.query("INSERT INTO fare_tables SELECT id, 'xl', 1, $1, 1, 1 FROM cities", [amount]),
      /fare_is_from_0/,
    ));
}

test('the SQL in docs/cities.md configures and activates a city', async () => {
  for (const statement of await readSqlExamples('cities.md')) await fixture.pool.query(statement);

  const { active, durationFactor, fareRates, center } = await fixture.getCity('Leipzig');
  assert.deepEqual(
    { active, durationFactor, economy: fareRates.economy, centerLat: center.lat.toFixed(1) },
    {
      active: true,
      durationFactor: 1.3,
      economy: { base: 3, perKm: 1.4, perMin: 0.3, minimum: 7 },
      centerLat: '51.3',
    },
  );
});
