import type { Ride } from '@sameway/contracts';
import { waitUntil } from '@sameway/dev-app/src/testing/asyncControl';
import { createFakeServer } from '@sameway/dev-app/src/testing/fakeServer';
import { buildOffer, buildPayment, buildRide, RIDER } from '@sameway/dev-app/src/testing/fixtures';
import { startCoreRuntime } from '@sameway/dev-app/src/testing/startCoreRuntime';
import { startScriptedSocketServer } from '@sameway/dev-backend/testing/scriptedSocketServer';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { createSocketClient } from '../../adapters/network/createSocketClient';
import { getServerNowMs } from '../connectivity/serverClock';
import { RIDE_RECORDS_KEY } from './rideKeys';

const RIDE_ID = buildRide().id;
const HISTORY_KEY = [...RIDE_RECORDS_KEY, 'history'];
const DAY_MS = 86_400_000;

const buildPosition = (lat: number, recordedAt: string) => ({ lat, lng: 12.37, heading: null, recordedAt });

const createFixture = async (context: TestContext, activeRide: Ride | null = null) => {
  const apiServer = createFakeServer({ user: RIDER, state: { activeRide } });
  const socketServer = await startScriptedSocketServer();
  socketServer.acknowledgements['presence:update'] = { ok: true };
  const { rides, realtime, queryClient } = await startCoreRuntime(context, {
    transport: {
      sendRequest: apiServer.transport.sendRequest,
      createRealtimeClient: (credentials) =>
        createSocketClient({ apiUrl: socketServer.url, credentials, getDelayMs: () => 0 }),
    },
  });
  context.after(socketServer.stop);

  // A socket delivers in order, so an acknowledgement follows every event that was sent before it.
  const waitForDelivery = () => realtime.emit('presence:update', { lat: 0, lng: 0 });
  await waitUntil(realtime.onStatusChange, () => realtime.getStatus() === 'connected');
  await waitForDelivery();

  const sendEvent = (...event: Parameters<typeof socketServer.sendEvent>) => {
    socketServer.sendEvent(...event);
    return waitForDelivery();
  };
  const sendRide = (ride: Ride) =>
    sendEvent('ride:status', { rideId: ride.id, status: ride.status, version: ride.version, ride });
  const getDriverPosition = () => rides.positions.getState().driver[RIDE_ID];
  return { apiServer, socketServer, rides, queryClient, sendEvent, sendRide, getDriverPosition };
};

test('keeps the newest status when events arrive out of order', async (context) => {
  const { rides, sendRide } = await createFixture(context, buildRide());

  await sendRide(buildRide({ status: 'arrived' }));
  await sendRide(buildRide({ status: 'accepted' }));

  assert.equal(rides.getActiveRide()?.status, 'arrived');
});

test('keeps the same cached object after a duplicate event', async (context) => {
  const { rides, sendRide } = await createFixture(context, buildRide());
  const acceptedRide = buildRide({ status: 'accepted' });
  await sendRide(acceptedRide);
  const cachedRide = rides.getActiveRide();

  await sendRide(acceptedRide);

  assert.equal(rides.getActiveRide(), cachedRide);
});

test('does not revive an ended ride on a late event', async (context) => {
  const { rides, sendRide } = await createFixture(context, buildRide());

  await sendRide(buildRide({ status: 'completed' }));
  await sendRide(buildRide({ status: 'in_progress' }));

  assert.equal(rides.getUserState()?.activeRideId, null);
  assert.equal(rides.getUserState()?.completedRideId, RIDE_ID);
});

test('accepts a later snapshot of the same version', async (context) => {
  const { rides, sendRide } = await createFixture(context);
  await sendRide(buildRide({ status: 'completed' }));

  await sendRide(buildRide({ status: 'completed', canRate: false }));

  assert.equal(rides.getRide(RIDE_ID)?.canRate, false);
});

test('fetches a status that changed while the socket was down', async (context) => {
  const { apiServer, socketServer, rides } = await createFixture(context, buildRide());

  apiServer.setRide(buildRide({ status: 'accepted' }));
  socketServer.dropConnections();
  await waitUntil(rides.subscribe, () => rides.getActiveRide()?.status !== 'searching');

  assert.equal(rides.getActiveRide()?.status, 'accepted');
});

test('widens the search radius and ignores an earlier radius', async (context) => {
  const { rides, sendEvent } = await createFixture(context, buildRide({ version: 2, searchRadiusKm: 5 }));

  await sendEvent('search:radius', { rideId: RIDE_ID, radiusKm: 8, version: 3 });
  await sendEvent('search:radius', { rideId: RIDE_ID, radiusKm: 5, version: 2 });

  assert.equal(rides.getActiveRide()?.searchRadiusKm, 8);
});

test('never replaces a position with an older one', async (context) => {
  const { sendEvent, getDriverPosition } = await createFixture(context, buildRide({ status: 'accepted' }));

  await sendEvent('ride:driver_position', { rideId: RIDE_ID, ...buildPosition(2, '2026-01-01T10:00:05Z') });
  await sendEvent('ride:driver_position', { rideId: RIDE_ID, ...buildPosition(1, '2026-01-01T10:00:00Z') });

  assert.equal(getDriverPosition()?.lat, 2);
});

test('discards the position of a driver who cancelled, late events included', async (context) => {
  const driverPosition = buildPosition(1, '2026-01-01T10:00:00Z');
  const fixture = await createFixture(context, buildRide({ status: 'accepted', driverPosition }));

  await fixture.sendRide(buildRide({ status: 'searching', version: 3 }));
  await fixture.sendEvent('ride:driver_position', { rideId: RIDE_ID, ...driverPosition });

  assert.equal(fixture.getDriverPosition(), undefined);
});

test('keeps the pending offer when an earlier offer closes', async (context) => {
  const { rides, sendEvent } = await createFixture(context);
  const offer = buildOffer();

  await sendEvent('offer:new', offer);
  await sendEvent('offer:closed', { offerId: 'earlier', rideId: RIDE_ID, response: 'timeout' });

  assert.deepEqual(rides.getUserState()?.pendingOffer, offer);
});

test('removes an offer that closes', async (context) => {
  const { rides, sendEvent } = await createFixture(context);
  const offer = buildOffer();

  await sendEvent('offer:new', offer);
  await sendEvent('offer:closed', { offerId: offer.id, rideId: RIDE_ID, response: 'withdrawn' });

  assert.equal(rides.getUserState()?.pendingOffer, null);
});

test('ignores an offer whose closing arrived first', async (context) => {
  const { rides, sendEvent } = await createFixture(context);
  const offer = buildOffer();

  await sendEvent('offer:closed', { offerId: offer.id, rideId: RIDE_ID, response: 'withdrawn' });
  await sendEvent('offer:new', offer);

  assert.equal(rides.getUserState()?.pendingOffer, null);
});

test('follows the server clock of an event', async (context) => {
  const { sendRide } = await createFixture(context);

  await sendRide(buildRide({ serverTime: new Date(Date.now() + 3 * DAY_MS).toISOString() }));

  assert.equal(Math.round((getServerNowMs() - Date.now()) / DAY_MS), 3);
});

test('invalidates the ride records when the ride ends', async (context) => {
  const { queryClient, sendRide } = await createFixture(context, buildRide());
  queryClient.setQueryData(HISTORY_KEY, []);

  await sendRide(buildRide({ status: 'expired' }));

  assert.equal(queryClient.getQueryState(HISTORY_KEY)?.isInvalidated, true);
});

test('invalidates the ride records when the payment changes', async (context) => {
  const { queryClient, sendRide } = await createFixture(context);
  await sendRide(buildRide({ status: 'completed' }));
  queryClient.setQueryData(HISTORY_KEY, []);

  await sendRide(buildRide({ status: 'completed', payment: buildPayment({ status: 'paid' }) }));

  assert.equal(queryClient.getQueryState(HISTORY_KEY)?.isInvalidated, true);
});
