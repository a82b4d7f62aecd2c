import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import type { CityRecord } from '../../src/ports/CityRepository';
import type { RouteQuery, RoutingService } from '../../src/ports/RoutingService';
import { createImportFixture, type ImportFixture } from './importFixture';
import { getGridPoint } from './townFixture';

const OVERLOAD_CALL_COUNT = 60;
const OFF_MAP_POINT = getGridPoint(20, 20);

let fixture: ImportFixture;
let city: CityRecord;
let routing: RoutingService;

before(async () => {
  fixture = await createImportFixture();
  city = await fixture.importTown();
  routing = fixture.createRouting();
});
after(() => fixture.close());

const findRoute = (overrides: Partial<RouteQuery> = {}) =>
  routing.findRoute({
    city,
    origin: getGridPoint(0.5, 1),
    destination: getGridPoint(2, 1.5),
    priority: 'quote',
    ...overrides,
  });

const copyTiles = async (dataVersion: string) => {
  const tileDirectory = join(fixture.cityDataDirectory, dataVersion);
  await cp(join(fixture.cityDataDirectory, city.dataVersion), tileDirectory, { recursive: true });
  return tileDirectory;
};

test('measures a route along the roads', async () => {
  assert.equal((await findRoute())?.distanceKm.toFixed(1), '0.4');
});

test('describes each turn', async () => {
  const maneuvers = (await findRoute())?.maneuvers ?? [];

  assert.deepEqual(
    maneuvers.map(({ type }) => type),
    ['depart', 'left', 'arrive'],
  );
  assert.equal(maneuvers[1]?.instruction, 'Turn left onto Böhlitzer Weg.');
});

test('multiplies the duration by the duration factor', async () => {
  const [route, slowRoute] = [await findRoute(), await findRoute({ city: { ...city, durationFactor: 2 } })];

  assert.equal(slowRoute?.durationMin, 2 * (route?.durationMin ?? 0));
});

test('departs in the direction of the origin heading', async () => {
  const route = await findRoute({ origin: { ...getGridPoint(0.5, 1), heading: 270 } });

  assert.match(route?.maneuvers[0]?.instruction ?? '', /^Drive west/);
});

test('finds no route to a point far from every road', async () => {
  assert.equal(await findRoute({ destination: OFF_MAP_POINT }), null);
});

test('matches a noisy trace to the road', async () => {
  const points = [0.5, 1.2, 1.7, 2.3, 2.8, 3.5].map((column, index) =>
    getGridPoint(column, index % 2 === 0 ? 1.05 : 0.95),
  );

  const trace = await routing.matchTrace(city, points);

  assert.deepEqual(
    new Set(trace?.points.map(({ lat }) => lat.toFixed(4))),
    new Set([getGridPoint(0, 1).lat.toFixed(4)]),
  );
});

test('matches no road to a trace off the map', async () => {
  assert.equal(await routing.matchTrace(city, [OFF_MAP_POINT, getGridPoint(21, 20)]), null);
});

test('names the nearest street', async () => {
  assert.equal(await routing.findStreetName(city, getGridPoint(2.5, 1.1)), 'Main Street');
});

test('is unavailable while the tiles are missing, and recovers when they are restored', async () => {
  const otherCity = { ...city, dataVersion: randomUUID() };
  await assertRefusal(findRoute({ city: otherCity }), 'service_unavailable');

  await copyTiles(otherCity.dataVersion);

  assert.notEqual(await findRoute({ city: otherCity }), null);
});

test('does not report "no route" after the tiles are deleted', async () => {
  const otherCity = { ...city, dataVersion: randomUUID() };
  const tileDirectory = await copyTiles(otherCity.dataVersion);
  await findRoute({ city: otherCity });

  await rm(tileDirectory, { recursive: true });

  await assertRefusal(findRoute({ city: otherCity, destination: OFF_MAP_POINT }), 'service_unavailable');
});

test('refuses a quote when the queue is full', async () => {
  const quotes = Promise.allSettled(Array.from({ length: OVERLOAD_CALL_COUNT }, () => findRoute()));

  await assertRefusal(findRoute(), 'service_unavailable');
  await quotes;
});

test('runs a ride call before the quotes that fill the queue', async () => {
  let answeredQuoteCount = 0;
  const quotes = Promise.allSettled(
    Array.from({ length: OVERLOAD_CALL_COUNT }, () => findRoute().then(() => (answeredQuoteCount += 1))),
  );

  await findRoute({ priority: 'ride' });
  const earlierQuoteCount = answeredQuoteCount;
  await quotes;

  assert.ok(earlierQuoteCount < answeredQuoteCount, `all ${answeredQuoteCount} quotes were answered first`);
});
