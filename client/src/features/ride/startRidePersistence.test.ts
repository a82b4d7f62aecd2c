import type { Ride } from '@sameway/contracts';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildRide, DRIVER } from '@sameway/dev-app/src/testing/fixtures';
import { createMemoryStorage } from '@sameway/dev-app/src/testing/memoryStorage';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { getServerNowMs } from '../connectivity/serverClock';

const HOUR_MS = 3_600_000;

const buildDriverRide = (status: Ride['status']) => buildRide({ status, viewerRole: 'driver' });

/** Launches the app with a ride in progress. */
const createFixture = async (context: TestContext) => {
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const server = createFakeServer({ user: DRIVER, state: { activeRide: buildDriverRide('in_progress') } });
  const storage = createMemoryStorage();
  const launchRuntime = () => startCoreRuntime(context, { transport: server.transport, storage });
  const firstLaunch = await launchRuntime();

  const restartOffline = () => {
    firstLaunch.stop();
    server.setIsReachable(false);
    return launchRuntime();
  };

  return { server, storage, firstLaunch, launchRuntime, restartOffline };
};

test('restores the active ride without a connection', async (context) => {
  const { restartOffline } = await createFixture(context);

  const { rides } = await restartOffline();

  assert.equal(rides.getActiveRide()?.status, 'in_progress');
});

test('does not set the server clock back to the time of the stored ride', async (context) => {
  const { restartOffline } = await createFixture(context);
  context.mock.timers.tick(HOUR_MS);

  await restartOffline();

  assert.equal(getServerNowMs(), Date.now());
});

test('replaces the restored ride once the server answers', async (context) => {
  const { server, restartOffline } = await createFixture(context);
  const { rides } = await restartOffline();
  server.setRide(buildDriverRide('completed'));

  server.setIsReachable(true);
  await setImmediate();

  assert.equal(rides.getActiveRide(), null);
});

test('does not restore the ride while the server is reachable', async (context) => {
  const { server, firstLaunch, launchRuntime } = await createFixture(context);
  const cancelledRide = buildDriverRide('cancelled');
  firstLaunch.stop();
  server.setRide(cancelledRide);

  const { rides } = await launchRuntime();

  assert.equal(rides.getRide(cancelledRide.id), undefined);
});

test('does not restore a ride that ended before the restart', async (context) => {
  const { server, restartOffline } = await createFixture(context);
  server.sendRide(buildDriverRide('completed'));

  const { rides } = await restartOffline();

  assert.equal(rides.getActiveRide(), null);
});

test('does not restore a ride that was stored 6 h ago', async (context) => {
  const { restartOffline } = await createFixture(context);
  context.mock.timers.tick(6 * HOUR_MS);

  const { rides } = await restartOffline();

  assert.equal(rides.getActiveRide(), null);
});

test('removes the stored ride on sign-out', async (context) => {
  const { storage, firstLaunch } = await createFixture(context);
  const storageKey = `ride.active.${DRIVER.id}`;
  assert.notEqual(await storage.getItem(storageKey), null);

  await firstLaunch.session.clear();

  assert.equal(await storage.getItem(storageKey), null);
});
