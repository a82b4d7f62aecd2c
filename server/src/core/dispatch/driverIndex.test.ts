import assert from 'node:assert/strict';
import { test } from 'node:test';
import { measureDistanceKm, SEARCH_RADII_KM, type Coordinates } from '@sameway/contracts';
import fc from 'fast-check';
import type { AvailableDriver } from '../../ports/PresenceRepositories';
import { createDriverIndex } from './driverIndex';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const ORDER_TOLERANCE = 1.005;

const createDegrees = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((microdegrees) => microdegrees / 1e6);

const searches = fc.record({
  center: fc.record({ lat: createDegrees(70), lng: createDegrees(179) }),
  offsets: fc.array(fc.record({ lat: createDegrees(0.1), lng: createDegrees(0.2) }), {
    maxLength: 300,
    size: 'max',
  }),
  radiusKm: fc.constantFrom(...SEARCH_RADII_KM),
});

const runSearch = async ({
  center,
  offsets,
  radiusKm,
}: {
  center: Coordinates;
  offsets: Coordinates[];
  radiusKm: number;
}) => {
  const drivers = offsets.map(
    ({ lat, lng }) => ({ lat: center.lat + lat, lng: center.lng + lng }) as AvailableDriver,
  );
  const index = createDriverIndex(
    { listAvailableDrivers: async () => drivers },
    { getNow: () => new Date() },
  );
  await index.refresh();
  return { drivers, results: index.findNearest({ center, radiusKm, limit: Infinity, filter: () => true }) };
};

test('finds exactly the drivers inside the radius', () =>
  fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const { drivers, results } = await runSearch(search);

      const expected = drivers.filter(
        (driver) => measureDistanceKm(search.center, driver) <= search.radiusKm,
      );
      assert.deepEqual(new Set(results), new Set(expected));
    }),
    PROPERTY_OPTIONS,
  ));

test('lists the nearest driver first', () =>
  fc.assert(
    fc.asyncProperty(searches, async (search) => {
      const { results } = await runSearch(search);

      const distancesKm = results.map((driver) => measureDistanceKm(search.center, driver));
      assert.ok(
        distancesKm
          .slice(1)
          .every((distanceKm, index) => distanceKm * ORDER_TOLERANCE >= distancesKm[index]!),
      );
    }),
    PROPERTY_OPTIONS,
  ));
