import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { toGeoJsonPosition } from '@sameway/contracts';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { CityRecord } from '../../src/ports/CityRepository';
import { createImportFixture, type ImportFixture } from './importFixture';
import { getGridPoint, renderTown } from './townFixture';

let fixture: ImportFixture;
let city: CityRecord;

before(async () => {
  fixture = await createImportFixture();
  city = await fixture.importTown();
});
after(() => fixture.close());

const isServed = ({ polygon }: CityRecord, column: number, row: number) =>
  booleanPointInPolygon(toGeoJsonPosition(getGridPoint(column, row)), polygon);

const createPolygon = (corners: [number, number][]) => ({
  type: 'Polygon',
  coordinates: [
    [...corners, ...corners.slice(0, 1)].map((corner) => toGeoJsonPosition(getGridPoint(...corner))),
  ],
});

const createColumnsFeature = (west: number, east: number) => ({
  type: 'Feature',
  properties: {},
  geometry: createPolygon([
    [west, -1],
    [east, -1],
    [east, 6],
    [west, 6],
  ]),
});

describe('a first import', () => {
  test('creates an inactive city without fares', () => {
    assert.deepEqual([city.active, city.fareRates], [false, {}]);
  });

  test('encloses the road network in the service area', () => {
    assert.deepEqual([isServed(city, 0, 0), isServed(city, 5, 5), isServed(city, 9, 9)], [true, true, false]);
  });

  test('dissolves the adjacent districts of a FeatureCollection into one service area', async () => {
    const collection = {
      type: 'FeatureCollection',
      features: [createColumnsFeature(-1, 1), createColumnsFeature(1, 2.5)],
    };
    const polygonPath = await fixture.writeInput('districts.geojson', JSON.stringify(collection));

    const westTown = await fixture.importTown({ name: 'West Gridton', polygonPath });

    assert.deepEqual(
      [0, 2, 4].map((column) => isServed(westTown, column, 2)),
      [true, true, false],
    );
  });

  test('resolves a relative path against the directory where npm was started', async () => {
    const script = join(import.meta.dirname, '../../src/cli/importCity.ts');
    const options = '--name Relative --currency eur --time-zone UTC --emergency-number 112'.split(' ');
    const env = {
      ...process.env,
      INIT_CWD: fixture.directory,
      DATABASE_URL: fixture.databaseUrl,
      CITY_DATA_DIRECTORY: fixture.cityDataDirectory,
    };

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', script, 'town.osm', ...options],
      { env },
    );

    assert.match(stdout, /Building routing tiles[^]*Imported Relative/);
  });
});

describe('a failed import names its cause and changes nothing', () => {
  const assertFailure = async (
    overrides: Parameters<ImportFixture['importTown']>[0],
    expectedMessage: RegExp,
  ) => {
    const readState = async () => [await fixture.cities.listAll(), await fixture.listTileDirectories()];
    const expectedState = await readState();

    await assert.rejects(fixture.importTown(overrides), expectedMessage);

    assert.deepEqual(await readState(), expectedState);
  };

  test('with a missing file', () =>
    assertFailure({ filePath: join(fixture.directory, 'absent.osm.pbf') }, /no such file.*absent\.osm\.pbf/));

  for (const [description, fileName, content, expectedMessage] of [
    ['an empty file', 'empty.osm.pbf', '', /is empty/],
    ['truncated XML', 'cut.osm', renderTown().slice(0, -200), /is truncated/],
    ['a web page saved as PBF', 'page.osm.pbf', '<html>Not Found</html>', /not OpenStreetMap data/],
    ['a roadless file', 'paths.osm', renderTown().replaceAll('residential', 'footway'), /no road/],
    [
      'an unsorted file',
      'unsorted.osm',
      renderTown().replace('node id="2"', 'node id="900"'),
      /must be sorted/,
    ],
    [
      'an extract of another area',
      'elsewhere.osm',
      renderTown().replaceAll('lat="48', 'lat="52'),
      /no road inside/,
    ],
    [
      'a file that only the tile builder rejects',
      'old.osm',
      renderTown().replace('"0.6"', '"0.5"'),
      /valhalla_build_tiles failed/,
    ],
  ] as const) {
    test(`with ${description}`, async () =>
      assertFailure({ filePath: await fixture.writeInput(fileName, content) }, expectedMessage));
  }

  test('with an unknown currency', () => assertFailure({ currency: 'EURO' }, /ISO 4217.*"EURO"/));

  test('with an unknown time zone', () => assertFailure({ timeZone: 'Berlin' }, /IANA.*"Berlin"/));

  test('with a self-intersecting service area', async () => {
    const bowTie = createPolygon([
      [0, 0],
      [5, 5],
      [5, 0],
      [0, 5],
    ]);
    await assertFailure(
      { polygonPath: await fixture.writeInput('crossed.geojson', JSON.stringify(bowTie)) },
      /Self-intersection/,
    );
  });

  test('with a database error after the tiles are built', async (context) => {
    await fixture.pool.query(
      'ALTER TABLE geocoding_addresses ADD CONSTRAINT refuses_rows CHECK (false) NOT VALID',
    );
    context.after(() => fixture.pool.query('ALTER TABLE geocoding_addresses DROP CONSTRAINT refuses_rows'));

    await assertFailure({}, /refuses_rows/);
  });
});

describe('a repeated import', () => {
  test('keeps the id, settings, service area and fares', async () => {
    await fixture.pool.query("INSERT INTO fare_tables VALUES ($1, 'economy', 2, 1, 0.25, 5)", [city.id]);
    await fixture.pool.query(
      'UPDATE cities SET active = true, duration_factor = 1.3, polygon = $2 WHERE id = $1',
      [city.id, createColumnsFeature(-1, 6).geometry],
    );
    const editedCity = await fixture.getCity(city.name);

    const reimportedCity = await fixture.importTown({ currency: 'USD' });

    assert.deepEqual(reimportedCity, { ...editedCity, dataVersion: reimportedCity.dataVersion });
  });

  test('keeps only the current and the previous data version', async () => {
    const oldest = await fixture.getCity(city.name);
    const previous = await fixture.importTown();
    const current = await fixture.importTown();

    const directories = await fixture.listTileDirectories();
    const retention = [oldest, previous, current].map(async ({ dataVersion }) => ({
      hasTiles: directories.includes(dataVersion),
      hasAddresses: (await fixture.cities.listVocabulary(dataVersion)).length > 0,
    }));

    assert.deepEqual(
      await Promise.all(retention),
      [false, true, true].map((isKept) => ({ hasTiles: isKept, hasAddresses: isKept })),
    );
  });

  test('lets a running router serve the old map until it is given the new version', async () => {
    const routing = fixture.createRouting();
    const measureRouteKm = async (version: CityRecord) => {
      const route = await routing.findRoute({
        city: version,
        origin: getGridPoint(2, 1),
        destination: getGridPoint(2, 2),
        priority: 'ride',
      });
      return route?.distanceKm.toFixed(1);
    };
    const oldCity = await fixture.getCity(city.name);
    const distanceBeforeImport = await measureRouteKm(oldCity);

    const newCity = await fixture.importTown({
      filePath: await fixture.writeInput('sparse.osm', renderTown({ hasCrossStreets: false })),
    });

    assert.deepEqual(
      [distanceBeforeImport, await measureRouteKm(oldCity), await measureRouteKm(newCity)],
      ['0.2', '0.2', '1.0'],
    );
  });
});
