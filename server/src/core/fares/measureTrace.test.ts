import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError } from '@sameway/contracts';
import { createStraightLineRouting } from '@sameway/dev-backend/standIns/straightLineRouting';
import { FIXTURE_CITY, offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import type { TraceFix } from '../../ports/PresenceRepositories';
import type { RoutingService } from '../../ports/RoutingService';
import { measureTrace } from './measureTrace';

const createFix = (seconds: number, eastKm: number, northKm = 0): TraceFix => ({
  ...offsetFromCenter({ eastKm, northKm }),
  accuracyMeters: 10,
  recordedAt: new Date(seconds * 1000),
});

/** Eastward at 36 km/h with a fix every 5 s. `getNorthKm` displaces single fixes. */
const createDrive = (distanceKm: number, getNorthKm: (index: number) => number = () => 0) =>
  Array.from({ length: distanceKm * 20 + 1 }, (_value, index) =>
    createFix(index * 5, index / 20, getNorthKm(index)),
  );

const measureKm = async (fixes: TraceFix[], overrides: Partial<RoutingService> = {}) => {
  const trace = await measureTrace(
    { ...createStraightLineRouting(), ...overrides },
    { city: FIXTURE_CITY, fixes },
  );
  return trace && Number(trace.distanceKm.toFixed(2));
};

const createFixedRoute = (distanceKm: number) => ({
  findRoute: () => Promise.resolve({ polyline: '', distanceKm, durationMin: 1, maneuvers: [] }),
});

test('has no result for a single fix', async () => {
  assert.equal(await measureKm([createFix(0, 0)]), null);
});

test('has no result when every fix is imprecise', async () => {
  assert.equal(await measureKm(createDrive(1).map((fix) => ({ ...fix, accuracyMeters: 900 }))), null);
});

test('measures nothing for an hour of jitter', async () => {
  const fixes = Array.from({ length: 720 }, (_value, index) =>
    createFix(index * 5, 0.02 * Math.sin(index * 2), 0.02 * Math.sin(index * 2.7)),
  );

  assert.equal(await measureKm(fixes), 0);
});

test('drops a jump', async () => {
  assert.equal(await measureKm(createDrive(2, (index) => (index === 10 ? 3 : 0))), 2);
});

test('drops a spike that is within reach at motorway speed', async () => {
  assert.equal(await measureKm(createDrive(2, (index) => (index === 10 ? 0.15 : 0))), 2);
});

test('drops a run of displaced fixes', async () => {
  assert.equal(await measureKm(createDrive(2, (index) => (index >= 15 && index < 19 ? 0.5 : 0))), 2);
});

for (const delaySeconds of [1, 6, 12, 25]) {
  test(`counts fixes once when their first upload arrived ${delaySeconds} s late and was repeated`, async () => {
    const fixes = createDrive(2);
    const lateCopies = fixes
      .slice(5, 30)
      .map((fix) => ({ ...fix, recordedAt: new Date(fix.recordedAt.getTime() + delaySeconds * 1000) }));

    const trace = [...fixes, ...lateCopies].sort(
      (first, second) => first.recordedAt.getTime() - second.recordedAt.getTime(),
    );

    assert.equal(await measureKm(trace), 2);
  });
}

test('measures nothing for a car that repeats one position', async () => {
  assert.equal(await measureKm([createFix(0, 0), createFix(5, 0)]), 0);
});

test('keeps the ride when its first fix is wrong', async () => {
  assert.equal(await measureKm(createDrive(2, (index) => (index === 0 ? 30 : 0))), 1.95);
});

test('uses the matched length when it is close to the filtered one', async () => {
  assert.equal(
    await measureKm(createDrive(2), { matchTrace: () => Promise.resolve({ distanceKm: 2.1, points: [] }) }),
    2.1,
  );
});

test('ignores a match that adds a detour', async () => {
  assert.equal(
    await measureKm(createDrive(2), { matchTrace: () => Promise.resolve({ distanceKm: 2.5, points: [] }) }),
    2,
  );
});

test('routes across a gap that spans the whole ride', async () => {
  assert.equal(await measureKm([createFix(0, 0), createFix(600, 4)], createFixedRoute(5.2)), 5.2);
});

test('ignores a route that is too long to drive during the gap', async () => {
  assert.equal(await measureKm([createFix(0, 0), createFix(60, 0.5)], createFixedRoute(9)), 0.5);
});

test('measures straight lines when routing is unavailable', async () => {
  const reject = () => Promise.reject(new ApiError('service_unavailable', 'overloaded'));

  assert.equal(
    await measureKm([...createDrive(2), createFix(400, 3)], { findRoute: reject, matchTrace: reject }),
    3,
  );
});

test('measures a ride of six hours', async () => {
  assert.equal(await measureKm(createDrive(216)), 216);
});
