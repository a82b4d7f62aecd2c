import { createMemoryStorage } from '@sameway/dev-app/src/testing/memoryStorage';
import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { MAX_FIXES_PER_UPLOAD, type PositionFix } from '@sameway/contracts';
import { createPositionPublisher } from './positionPublisher';
import { IDLE_PLAN, type ReportingPlan } from '../core/reportingPlan';
import { persistUnsentFixes, sendWithUnsentFixes, setTracedRideId } from './unsentFixes';

const ONLINE_PLAN: ReportingPlan = { trackingRole: 'driver', shouldUpload: true, tracedRideId: null };
const RIDE_PLAN: ReportingPlan = { ...ONLINE_PLAN, tracedRideId: 'ride-1' };

const createFix = (ageMs = 0) => ({
  lat: 49.28,
  lng: -123.12,
  heading: 90,
  accuracyMeters: 5,
  timestampMs: Date.now() - ageMs,
});
const getAges = (positions: PositionFix[]) => positions.map((position) => position.ageMs);
const takeUnsentAges = async () =>
  getAges(await sendWithUnsentFixes((positions) => Promise.resolve(positions)));

const createFixture = (plan: ReportingPlan | null) => {
  const network = { hasSignal: true };
  const uploads: PositionFix[][] = [];
  const publisher = createPositionPublisher((positions) =>
    network.hasSignal ? Promise.resolve(uploads.push(positions)) : Promise.reject(new Error('unreachable')),
  );
  if (plan) publisher.setPlan(plan, null);

  const publishFixes = async (fixCount: number, intervalMs = 5_000) => {
    for (let index = 0; index < fixCount; index += 1) {
      mock.timers.tick(intervalMs);
      publisher.publishFixes([createFix()]);
      await publisher.waitForUpload();
    }
  };
  return { network, uploads, publisher, publishFixes };
};

beforeEach(() => {
  mock.timers.enable({ apis: ['Date'], now: 1_800_000_000_000 });
  setTracedRideId(null);
});
afterEach(() => mock.timers.reset());

test('uploads one fix per 5 s when fixes arrive every second', async () => {
  const { uploads, publishFixes } = createFixture(ONLINE_PLAN);

  await publishFixes(20, 1_000);

  assert.equal(uploads.length, 4);
});

test('uploads every fix when they arrive slightly before the interval', async () => {
  const { uploads, publishFixes } = createFixture(ONLINE_PLAN);

  await publishFixes(4, 4_800);

  assert.equal(uploads.length, 4);
});

test('uploads the current fix with its age on going online', () => {
  const { uploads, publisher } = createFixture(IDLE_PLAN);

  publisher.setPlan(ONLINE_PLAN, createFix(700));

  assert.deepEqual(uploads, [[{ lat: 49.28, lng: -123.12, heading: 90, accuracyMeters: 5, ageMs: 700 }]]);
});

test('does not upload a stale current fix on going online', () => {
  const { uploads, publisher } = createFixture(IDLE_PLAN);

  publisher.setPlan(ONLINE_PLAN, createFix(45_000));

  assert.deepEqual(uploads, []);
});

test('uploads nothing while the plan forbids it', async () => {
  const { uploads, publishFixes } = createFixture({ ...IDLE_PLAN, trackingRole: 'rider' });

  await publishFixes(3);

  assert.deepEqual(uploads, []);
});

test('keeps uploading after the device clock is set back', async () => {
  const { uploads, publishFixes } = createFixture(ONLINE_PLAN);
  await publishFixes(1);

  mock.timers.setTime(Date.now() - 3_600_000);
  await publishFixes(2);

  assert.equal(uploads.length, 3);
});

test('discards failed uploads outside a ride', async () => {
  const { network, uploads, publishFixes } = createFixture(ONLINE_PLAN);
  network.hasSignal = false;
  await publishFixes(2);

  network.hasSignal = true;
  await publishFixes(1);

  assert.deepEqual(uploads.map(getAges), [[0]]);
});

test('uploads the fixes taken without signal during a ride once, oldest first', async () => {
  const { network, uploads, publishFixes } = createFixture(RIDE_PLAN);
  network.hasSignal = false;
  await publishFixes(2);

  network.hasSignal = true;
  await publishFixes(2);

  assert.deepEqual(uploads.map(getAges), [[10_000, 5_000, 0], [0]]);
});

test('thins a full buffer to one upload that still spans the ride', async () => {
  const { network, publishFixes } = createFixture(RIDE_PLAN);
  network.hasSignal = false;

  await publishFixes(MAX_FIXES_PER_UPLOAD + 10);

  const ages = await takeUnsentAges();
  assert.ok(ages.length <= MAX_FIXES_PER_UPLOAD);
  assert.deepEqual([ages[0], ages.at(-1)], [(MAX_FIXES_PER_UPLOAD + 9) * 5_000, 0]);
});

test('keeps the fixes for the retry of a failed ride transition', async () => {
  const { network, publishFixes } = createFixture(RIDE_PLAN);
  network.hasSignal = false;
  await publishFixes(2);

  await assert.rejects(sendWithUnsentFixes(() => Promise.reject(new Error('unreachable'))));
  mock.timers.tick(1_000);

  assert.deepEqual(await takeUnsentAges(), [6_000, 1_000]);
});

test('keeps a fix that arrives while a ride transition is in flight', async () => {
  const { network, publishFixes } = createFixture(RIDE_PLAN);
  network.hasSignal = false;
  await publishFixes(2);

  await sendWithUnsentFixes(() => publishFixes(1));

  assert.deepEqual(await takeUnsentAges(), [0]);
});

test('discards the fixes of a ride that has ended', async () => {
  const { network, publisher, publishFixes } = createFixture(RIDE_PLAN);
  network.hasSignal = false;
  await publishFixes(2);

  publisher.setPlan({ ...RIDE_PLAN, tracedRideId: 'ride-2' }, null);

  assert.deepEqual(await takeUnsentAges(), []);
});

test('continues the stored trace after a restart, before the ride state is known', async (context) => {
  const storage = createMemoryStorage();
  const stopPersisting = await persistUnsentFixes(storage);
  const firstLaunch = createFixture(RIDE_PLAN);
  firstLaunch.network.hasSignal = false;
  await firstLaunch.publishFixes(1);
  stopPersisting();
  setTracedRideId(null);

  context.after(await persistUnsentFixes(storage));
  const secondLaunch = createFixture(null);
  await secondLaunch.publishFixes(1);
  secondLaunch.publisher.setPlan(RIDE_PLAN, createFix());

  assert.deepEqual(secondLaunch.uploads.map(getAges), [[5_000, 0]]);
});

test('removes the stored fixes when reporting stops', async (context) => {
  const storage = createMemoryStorage();
  context.after(await persistUnsentFixes(storage));
  const { network, publisher, publishFixes } = createFixture(RIDE_PLAN);
  network.hasSignal = false;
  await publishFixes(1);

  publisher.setPlan(IDLE_PLAN, null);

  assert.equal(await storage.getItem('location.unsentFixes'), null);
});

test('starts with an empty buffer when the stored one is corrupt', async (context) => {
  context.after(
    await persistUnsentFixes({ ...createMemoryStorage(), getItem: () => Promise.resolve('{"fixes":') }),
  );

  assert.deepEqual(await takeUnsentAges(), []);
});
