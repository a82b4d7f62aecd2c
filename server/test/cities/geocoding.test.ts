import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import type { Coordinates } from '@sameway/contracts';
import { importMemoryCity } from '@sameway/dev-backend/memory/importMemoryCity';
import { createMemoryCityRepository } from '@sameway/dev-backend/memory/memoryCityRepository';
import { createMemoryStore } from '@sameway/dev-backend/memory/memoryStore';
import { createStraightLineRouting } from '@sameway/dev-backend/standIns/straightLineRouting';
import { startTestServer } from '@sameway/dev-backend/testing/startTestServer';
import { STORAGE_KINDS } from '@sameway/dev-backend/testing/testStorage';
import fc from 'fast-check';
import { createCityCatalog } from '../../src/core/cities/cityCatalog';
import { createAddressSearch, type AddressSearch } from '../../src/core/geocoding/createAddressSearch';
import { reverseGeocode } from '../../src/core/geocoding/reverseGeocode';
import { createImportFixture, TOWN_SETTINGS, type ImportFixture } from './importFixture';
import { getGridPoint } from './townFixture';

const FIRST_RESULTS = [
  ['a prefix', 'lind', 'Linden Avenue'],
  ['a prefix of a later word', 'auro', 'Café Aurora'],
  ['swapped letters', 'Mian St', 'Main Street'],
  ['a missing letter', 'Harbur Lane', 'Harbour Lane'],
  ['an extra letter', 'Quarrry Road', 'Quarry Road'],
  ['a wrong first letter', 'Kinden Avenue', 'Linden Avenue'],
  ['a mistyped ß', 'Ritterstrate', 'Ritterstraße'],
  ['a typo in a prefix', 'Rittre', 'Ritterstraße'],
  ['upper case', 'RITTERSTRASSE', 'Ritterstraße'],
  ['missing accents', "rue de l'eglise", 'Rue de l’Église'],
  ['a digraph for an umlaut', 'Boehlitzer Weg', 'Böhlitzer Weg'],
  ['abbreviations', 'w 4th ave', 'West 4th Avenue'],
  ['an abbreviated compound', 'Ritterstr.', 'Ritterstraße'],
  ['a split compound', 'Ritter Straße', 'Ritterstraße'],
  ['the house number first', '18 Linden Ave', '18 Linden Avenue'],
  ['the house number last', 'Linden Avenue 18', '18 Linden Avenue'],
  ['a house number with a separate letter', 'Linden Avenue 18 A', '18a Linden Avenue'],
  ['a house number inside a range', '32 Linden', '30-34 Linden Avenue'],
  ['a house number on a numbered street', '1200 West 4th', '1200 West 4th Avenue'],
  ['an unknown house number', '999 Linden Avenue', 'Linden Avenue'],
  ['a pasted postal address', '18 Linden Avenue, 80331 Gridton, Germany', '18 Linden Avenue'],
  ['Cyrillic', 'невский пр', 'Невский проспект'],
  ['the middle of a Chinese name', '东路', '中山东路'],
  ['a Chinese address', '中山东路88号', '88 中山东路'],
  ['a category', 'airport', 'Flughafen Ost'],
] as const;

let fixture: ImportFixture;

before(async () => {
  fixture = await createImportFixture();
  await fixture.importTown();
  await fixture.pool.query('UPDATE cities SET active = true');
});
after(() => fixture.close());

const createMemoryCities = async () => {
  const store = createMemoryStore();
  await importMemoryCity(store, { ...TOWN_SETTINGS, filePath: fixture.townPath, fareRates: {} });
  return createMemoryCityRepository(store);
};

for (const storage of STORAGE_KINDS) {
  describe(`geocoding on ${storage}`, () => {
    let dependencies: Parameters<typeof reverseGeocode>[0];
    let searchAddresses: AddressSearch;

    before(async () => {
      const cities = storage === 'memory' ? await createMemoryCities() : fixture.cities;
      const routing = { ...createStraightLineRouting(), findStreetName: () => Promise.resolve('Oak Drive') };
      dependencies = { cities, routing, cityCatalog: createCityCatalog(cities) };
      await dependencies.cityCatalog.refresh();
      searchAddresses = createAddressSearch(dependencies);
    });

    const listLabels = async (query: string, position: Coordinates | null = getGridPoint(0, 0)) =>
      (await searchAddresses({ query, position })).map(({ label }) => label);

    for (const [description, query, expectedLabel] of FIRST_RESULTS) {
      test(`finds a result by ${description}`, async () => {
        assert.equal((await listLabels(query))[0], expectedLabel);
      });
    }

    test('searches without a position', async () => {
      assert.deepEqual(await listLabels('Quarry', null), ['Quarry Road']);
    });

    test('lists a street of many ways once', async () => {
      assert.deepEqual(await listLabels('Linden Avenue'), ['Linden Avenue']);
    });

    test('lists a station and its building once', async () => {
      assert.deepEqual(await listLabels('Central Station'), ['Central Station']);
    });

    test('ranks the nearer of two namesakes first', async () => {
      const findNearestCafe = async (position: Coordinates) =>
        (await searchAddresses({ query: 'aurora', position }))[0]?.secondaryLabel;

      assert.equal(await findNearestCafe(getGridPoint(0, 0)), '3 Main Street, Southgate');
      assert.equal(await findNearestCafe(getGridPoint(5, 5)), 'Oak Drive, Northfield');
    });

    test('narrows namesakes by their street', async () => {
      const results = await searchAddresses({ query: 'aurora oak dr', position: getGridPoint(0, 0) });

      assert.deepEqual(
        results.map(({ secondaryLabel }) => secondaryLabel),
        ['Oak Drive, Northfield'],
      );
    });

    test('finds nothing for text-search operators', async () => {
      assert.deepEqual(await listLabels(String.raw`zzz' | !\ & :* (`), []);
    });

    test('answers any text with at most 8 results', () =>
      fc.assert(
        fc.asyncProperty(
          fc.string({ unit: 'binary', maxLength: 120 }),
          async (query) => (await listLabels(query)).length <= 8,
        ),
        { seed: 1, numRuns: 100 },
      ));

    test('names a point after the address beside it', async () => {
      const result = await reverseGeocode(dependencies, getGridPoint(1.5, 0));

      assert.deepEqual(
        [result?.label, result?.secondaryLabel, result?.category],
        ['18 Linden Avenue', 'Southgate', 'address'],
      );
    });

    test('names a point after its street when no address is near', async () => {
      assert.equal((await reverseGeocode(dependencies, getGridPoint(4, 1.5)))?.label, 'Oak Drive');
    });

    test('has no name for a point far from the city', async () => {
      assert.equal(
        await reverseGeocode({ ...dependencies, routing: fixture.createRouting() }, { lat: 0, lng: 0 }),
        null,
      );
    });
  });
}

test('serves cities, search and reverse geocoding through the API', async (context) => {
  const server = await startTestServer({ databaseUrl: fixture.databaseUrl });
  context.after(() => server.stop());
  const rider = await server.createRider();

  const cities = await rider.call('listCities', {});
  const search = await rider.call('searchAddresses', { query: { query: '18 linden' } });
  const reverse = await rider.call('reverseGeocode', { query: getGridPoint(1.5, 0) });

  assert.deepEqual(
    [cities.items[0]?.name, search.items[0]?.label, reverse.items[0]?.label],
    ['Gridton', '18 Linden Avenue', '18 Linden Avenue'],
  );
});
