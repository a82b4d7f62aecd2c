import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIXTURE_CITY } from '@sameway/dev-backend/testing/fixtureCity';
import type { CityRecord } from '../../ports/CityRepository';
import { createCityCatalog } from './cityCatalog';

const createCatalog = async (city: CityRecord) => {
  const repository = { listAll: () => Promise.resolve([city]) };
  const catalog = createCityCatalog(repository);
  await catalog.refresh();
  return { catalog, repository };
};

test('finds the active city that contains a point', async () => {
  const { catalog } = await createCatalog(FIXTURE_CITY);

  assert.equal(catalog.findActiveCityAt(FIXTURE_CITY.center), FIXTURE_CITY);
  assert.equal(catalog.findActiveCityAt({ lat: 0, lng: 0 }), null);
});

test('finds an inactive city only by id', async () => {
  const { catalog } = await createCatalog({ ...FIXTURE_CITY, active: false });

  assert.equal(catalog.findActiveCityAt(FIXTURE_CITY.center), null);
  assert.equal(catalog.findById(FIXTURE_CITY.id)?.name, FIXTURE_CITY.name);
});

test('ignores an outdated bbox in the polygon', async () => {
  const { catalog } = await createCatalog({
    ...FIXTURE_CITY,
    polygon: { ...FIXTURE_CITY.polygon, bbox: [0, 0, 1, 1] },
  });

  assert.equal(catalog.findActiveCityAt(FIXTURE_CITY.center)?.id, FIXTURE_CITY.id);
});

test('keeps the last snapshot when a refresh fails', async () => {
  const { catalog, repository } = await createCatalog(FIXTURE_CITY);
  repository.listAll = () => Promise.reject(new Error('connection lost'));

  await assert.rejects(catalog.refresh(), /connection lost/);

  assert.deepEqual(catalog.listActive(), [FIXTURE_CITY]);
});
