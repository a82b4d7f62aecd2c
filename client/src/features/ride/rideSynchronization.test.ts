import { ApiError, type UserState } from '@sameway/contracts';
import { createDeferred } from '@sameway/dev-app/src/testing/asyncControl';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildOffer, buildRide, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { ConnectionError } from '../../ports/Transport';

const RIDE_ID = buildRide().id;
const IDLE_STATE = {
  availability: { online: false },
  activeRide: null,
  pendingOffer: null,
  completedRide: null,
};

const createFixture = async (context: TestContext, state: Partial<UserState> = {}) => {
  context.mock.timers.enable({ apis: ['setInterval', 'Date'], now: Date.now() });
  const server = createFakeServer({ user: RIDER, state });
  const runtime = await startCoreRuntime(context, { transport: server.transport });

  const advanceTime = async (durationMs: number) => {
    context.mock.timers.tick(durationMs);
    await setImmediate();
  };

  /** Runs `action` between a request for the user state and its response, which holds `staleState`. */
  const resynchronizeAround = async (staleState: Partial<UserState>, action: () => void) => {
    const response = createDeferred<UserState>();
    server.routes.getUserState = () => response.promise;
    const resynchronization = runtime.rides.resynchronize();
    await setImmediate();
    action();
    response.resolve({ ...IDLE_STATE, serverTime: new Date().toISOString(), ...staleState });
    await resynchronization;
  };

  return { ...runtime, server, advanceTime, resynchronizeAround };
};

test('polls the active ride every 10 s', async (context) => {
  const { server, rides, advanceTime } = await createFixture(context, { activeRide: buildRide() });
  server.setRide(buildRide({ status: 'accepted' }));

  await advanceTime(10_000);

  assert.equal(rides.getActiveRide()?.status, 'accepted');
});

test('polls the active ride over HTTP when the socket does not answer', async (context) => {
  const { server, rides, advanceTime } = await createFixture(context, { activeRide: buildRide() });
  server.events['ride:join'] = () => Promise.reject(new ConnectionError('timeout', 'ride:join'));
  server.setRide(buildRide({ status: 'accepted' }));

  await advanceTime(10_000);

  assert.equal(rides.getActiveRide()?.status, 'accepted');
});

test('polls once a minute for an idle online driver', async (context) => {
  const { server, advanceTime } = await createFixture(context, { availability: { online: true } });
  const initialCount = server.listRequests('getUserState').length;

  for (let tickIndex = 0; tickIndex < 12; tickIndex += 1) await advanceTime(10_000);

  assert.equal(server.listRequests('getUserState').length - initialCount, 2);
});

test('does not poll for an idle rider', async (context) => {
  const { server, advanceTime } = await createFixture(context);
  const initialCount = server.listRequests('getUserState').length;

  await advanceTime(120_000);

  assert.equal(server.listRequests('getUserState').length, initialCount);
});

test('resynchronises on returning to the foreground', async (context) => {
  const { server, rides, setIsForeground } = await createFixture(context);
  server.setRide(buildRide());

  setIsForeground(true);
  await setImmediate();

  assert.equal(rides.getActiveRide()?.id, RIDE_ID);
});

test('keeps the active ride when a request fails', async (context) => {
  const { server, rides } = await createFixture(context, { activeRide: buildRide() });
  server.setIsReachable(false);

  await rides.resynchronize();

  assert.equal(rides.getActiveRide()?.id, RIDE_ID);
});

test('fetches the ending of a ride that has left the user state', async (context) => {
  const { server, rides } = await createFixture(context, { activeRide: buildRide() });
  server.setRide(buildRide({ status: 'expired' }));

  await rides.resynchronize();

  assert.equal(rides.getRide(RIDE_ID)?.status, 'expired');
});

test('ends the ride of a driver who has lost access to it', async (context) => {
  const activeRide = buildRide({ status: 'accepted', viewerRole: 'driver' });
  const { server, rides, advanceTime } = await createFixture(context, { activeRide });
  const refuseAccess = () => Promise.reject(new ApiError('not_found', 'No such ride'));
  server.events['ride:join'] = refuseAccess;
  server.routes.getRide = refuseAccess;

  await advanceTime(10_000);

  assert.equal(rides.getUserState()?.activeRideId, null);
  assert.equal(rides.getRide(RIDE_ID)?.cancelledBy, 'driver');
});

test('does not let a stale response remove a ride that has just begun', async (context) => {
  const { server, rides, resynchronizeAround } = await createFixture(context);

  await resynchronizeAround({ activeRide: null }, () => server.sendRide(buildRide()));

  assert.equal(rides.getActiveRide()?.id, RIDE_ID);
});

test('does not let a stale response revive a ride that has just ended', async (context) => {
  const activeRide = buildRide();
  const { server, rides, resynchronizeAround } = await createFixture(context, { activeRide });

  await resynchronizeAround({ activeRide }, () => server.sendRide(buildRide({ status: 'cancelled' })));

  assert.equal(rides.getUserState()?.activeRideId, null);
});

test('does not let a stale response remove a new offer', async (context) => {
  const { server, rides, resynchronizeAround } = await createFixture(context);
  const offer = buildOffer();

  await resynchronizeAround({ pendingOffer: null }, () => server.sendEvent('offer:new', offer));

  assert.deepEqual(rides.getUserState()?.pendingOffer, offer);
});

test('does not let a stale response set a driver offline', async (context) => {
  const { rides, resynchronizeAround } = await createFixture(context);

  await resynchronizeAround({ availability: { online: false } }, () =>
    rides.applyAvailability({ online: true }),
  );

  assert.equal(rides.getUserState()?.availability.online, true);
});
