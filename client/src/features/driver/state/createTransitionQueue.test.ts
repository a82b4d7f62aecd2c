import { ApiError, type RideStatus, type RideTransition } from '@sameway/contracts';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryStorage, TOKENS } from '@sameway/dev-app/src/testing/memoryStorage';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { appendUnsentFixes, setTracedRideId } from '../../location/state/unsentFixes';
import { projectRide, type TransitionStatus } from '../core/transitions';
import { createTransitionQueue } from './createTransitionQueue';

const PIN = '4821';
const WRONG_PIN = '0000';

const buildDriverRide = (status: RideStatus) => buildRide({ status, viewerRole: 'driver' });
const RIDE_ID = buildRide().id;

const createFixture = async (context: TestContext, initialStatus: RideStatus) => {
  context.mock.timers.enable({ apis: ['Date', 'setTimeout'], now: Date.now() });
  const received: (RideTransition & { status: RideStatus })[] = [];
  const handleTransition =
    (status: RideStatus) =>
    ({ body }: { body: RideTransition }) => {
      if (body.pin === WRONG_PIN) throw new ApiError('wrong_pin', 'pin does not match');
      received.push({ status, ...body });
      server.setRide(buildDriverRide(status));
      return buildDriverRide(status);
    };
  const server = createFakeServer({
    user: DRIVER,
    state: { activeRide: buildDriverRide(initialStatus) },
    routes: {
      arriveAtPickup: handleTransition('arrived'),
      startRide: handleTransition('in_progress'),
      completeRide: handleTransition('completed'),
    },
  });
  const storage = createMemoryStorage();

  const launchApp = async () => {
    const runtime = await startCoreRuntime(context, { transport: server.transport, storage });
    const queue = createTransitionQueue(runtime, storage);
    context.after(queue.stop);
    await setImmediate();
    return { runtime, queue };
  };
  const { runtime, queue } = await launchApp();

  return {
    server,
    runtime,
    queue,
    received,
    launchApp,
    enqueue: (status: TransitionStatus, pin?: string) => queue.enqueue({ rideId: RIDE_ID, status, pin }),
    getProjectedStatus: () =>
      projectRide(runtime.rides.getRide(RIDE_ID)!, queue.store.getState().transitions).status,
    advanceDate: (durationMs: number) => context.mock.timers.setTime(Date.now() + durationMs),
    setConnected: async (isConnected: boolean) => {
      server.setIsReachable(isConnected);
      runtime.setHasNetwork(isConnected);
      await setImmediate();
    },
  };
};

test('caches the ride that the server returns', async (context) => {
  const fixture = await createFixture(context, 'accepted');

  await fixture.enqueue('arrived');

  assert.equal(fixture.runtime.rides.getRide(RIDE_ID)?.status, 'arrived');
});

test('projects the status of taps that the server has not received', async (context) => {
  const fixture = await createFixture(context, 'accepted');
  await fixture.setConnected(false);

  await fixture.enqueue('arrived');
  await fixture.enqueue('in_progress');

  assert.equal(fixture.getProjectedStatus(), 'in_progress');
});

test('sends delayed taps in order, each with its age', async (context) => {
  const fixture = await createFixture(context, 'accepted');
  await fixture.setConnected(false);
  for (const status of ['arrived', 'in_progress', 'completed'] as const) {
    await fixture.enqueue(status);
    fixture.advanceDate(1_000);
  }

  await fixture.setConnected(true);

  assert.deepEqual(
    fixture.received.map(({ status, ageMs }) => [status, ageMs]),
    [
      ['arrived', 3_000],
      ['in_progress', 2_000],
      ['completed', 1_000],
    ],
  );
});

test('sends the unsent fixes with the tap', async (context) => {
  const fixture = await createFixture(context, 'in_progress');
  setTracedRideId(RIDE_ID);
  appendUnsentFixes([{ lat: 51, lng: 12, heading: null, accuracyMeters: 5, timestampMs: Date.now() - 900 }]);

  await fixture.enqueue('completed');

  assert.deepEqual(fixture.received[0]?.positions, [
    { lat: 51, lng: 12, heading: null, accuracyMeters: 5, ageMs: 900 },
  ]);
});

test('omits an unsent fix whose age the server would refuse', async (context) => {
  const fixture = await createFixture(context, 'in_progress');
  setTracedRideId(RIDE_ID);
  appendUnsentFixes([{ lat: 51, lng: 12, heading: null, accuracyMeters: 5, timestampMs: 0 }]);

  await fixture.enqueue('completed');

  assert.deepEqual(fixture.received[0]?.positions, []);
});

test('retries after a server fault', async (context) => {
  const fixture = await createFixture(context, 'in_progress');
  const { completeRide } = fixture.server.routes;
  fixture.server.routes.completeRide = () => Promise.reject(new ApiError('service_unavailable', 'busy'));
  await fixture.enqueue('completed');
  fixture.server.routes.completeRide = completeRide;

  context.mock.timers.tick(5_000);
  await setImmediate();

  assert.equal(fixture.runtime.rides.getRide(RIDE_ID)?.status, 'completed');
});

test('sends a stored tap after a restart', async (context) => {
  const fixture = await createFixture(context, 'in_progress');
  await fixture.setConnected(false);
  await fixture.enqueue('completed');
  fixture.queue.stop();
  fixture.advanceDate(60_000);
  fixture.server.setIsReachable(true);

  await fixture.launchApp();

  assert.deepEqual(fixture.received, [{ status: 'completed', ageMs: 60_000, positions: [], pin: undefined }]);
});

test('discards the taps of a user who signs out', async (context) => {
  const fixture = await createFixture(context, 'in_progress');
  await fixture.setConnected(false);
  await fixture.enqueue('completed');

  await fixture.runtime.session.clear();
  await fixture.runtime.session.signIn({ ...TOKENS, user: DRIVER });
  await fixture.setConnected(true);
  await fixture.launchApp();

  assert.deepEqual(fixture.received, []);
});

test('discards the taps that follow a refused one', async (context) => {
  const fixture = await createFixture(context, 'accepted');
  fixture.server.routes.arriveAtPickup = () => Promise.reject(new ApiError('invalid_ride_status', 'ended'));
  await fixture.setConnected(false);
  await fixture.enqueue('arrived');
  await fixture.enqueue('in_progress');

  await fixture.setConnected(true);

  assert.deepEqual([fixture.received, fixture.queue.store.getState().transitions], [[], []]);
});

test('dates the start from the correct PIN when a wrong one was refused at once', async (context) => {
  const fixture = await createFixture(context, 'arrived');
  await fixture.enqueue('in_progress', WRONG_PIN);
  fixture.advanceDate(30_000);

  await fixture.enqueue('in_progress', PIN);

  assert.equal(fixture.received[0]?.ageMs, 0);
});

test('returns to arrived when a delayed PIN is refused', async (context) => {
  const fixture = await createFixture(context, 'arrived');
  await fixture.setConnected(false);
  await fixture.enqueue('in_progress', WRONG_PIN);

  await fixture.setConnected(true);

  assert.equal(fixture.getProjectedStatus(), 'arrived');
});

test('keeps the times of a ride that was driven before its PIN was refused', async (context) => {
  const fixture = await createFixture(context, 'arrived');
  await fixture.setConnected(false);
  await fixture.enqueue('in_progress', WRONG_PIN);
  fixture.advanceDate(300_000);
  await fixture.enqueue('completed');
  await fixture.setConnected(true);

  await fixture.enqueue('in_progress', PIN);

  assert.deepEqual(
    fixture.received.map(({ status, ageMs }) => [status, ageMs]),
    [
      ['in_progress', 300_000],
      ['completed', 0],
    ],
  );
});
