import { waitUntil } from '@sameway/dev-app/src/testing/asyncControl';
import { buildOffer } from '@sameway/dev-app/src/testing/fixtures';
import { startScriptedSocketServer } from '@sameway/dev-backend/testing/scriptedSocketServer';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import type { RealtimeStatus } from '../../ports/RealtimeClient';
import { createSocketClient } from './createSocketClient';

const FIX = { lat: 51.34, lng: 12.37 };
const HOUR_MS = 3_600_000;
const EXPIRED_TOKEN = { code: 'unauthenticated', message: 'The access token has expired' } as const;
const SERVER_BUSY = { code: 'service_unavailable', message: 'The database is unavailable' } as const;

const createFixture = async (
  context: TestContext,
  { retryDelayMs = 0, acknowledgementTimeoutMs = HOUR_MS } = {},
) => {
  const server = await startScriptedSocketServer();
  let tokenSerial = 1;
  const client = createSocketClient({
    apiUrl: server.url,
    acknowledgementTimeoutMs,
    getDelayMs: () => retryDelayMs,
    credentials: {
      getAccessToken: () => `token-${tokenSerial}`,
      renewAccessToken: () => Promise.resolve((tokenSerial += 1)),
    },
  });
  const statuses: RealtimeStatus[] = [];
  client.onStatusChange((status) => statuses.push(status));
  context.after(() => {
    client.stop();
    return server.stop();
  });

  const waitForStatus = (status: RealtimeStatus) =>
    waitUntil(client.onStatusChange, () => client.getStatus() === status);
  const connect = () => {
    client.start();
    return waitForStatus('connected');
  };
  const waitForReconnection = async () => {
    await waitForStatus('connecting');
    await waitForStatus('connected');
  };
  return { server, client, statuses, waitForStatus, connect, waitForReconnection };
};

test('resolves an emit with its acknowledgement', async (context) => {
  const { server, client, connect } = await createFixture(context);
  server.acknowledgements['offer:respond'] = { ok: true, ride: null };
  await connect();

  const result = await client.emit('offer:respond', { offerId: 'offer', response: 'declined' });

  assert.equal(result.ride, null);
});

test('rejects a refused emit with its code', async (context) => {
  const { server, client, connect } = await createFixture(context);
  server.acknowledgements['offer:respond'] = {
    ok: false,
    error: { code: 'offer_closed', message: 'Closed' },
  };
  await connect();

  await assert.rejects(client.emit('offer:respond', { offerId: 'offer', response: 'accepted' }), {
    name: 'ApiError',
    code: 'offer_closed',
  });
});

test('replaces the connection after an acknowledgement times out', async (context) => {
  const { server, client, connect, waitForStatus } = await createFixture(context, {
    acknowledgementTimeoutMs: 20,
  });
  await connect();

  await assert.rejects(client.emit('presence:update', FIX), { reason: 'timeout' });
  await waitForStatus('connected');

  assert.equal(server.handshakeTokens.length, 2);
});

test('rejects an emit whose connection drops before the acknowledgement', async (context) => {
  const { server, client, connect } = await createFixture(context);
  await connect();

  const emission = client.emit('presence:update', FIX);
  server.dropConnections();

  await assert.rejects(emission, { reason: 'unreachable' });
});

test('does not replay an emit that was made while disconnected', async (context) => {
  const { server, client, waitForStatus } = await createFixture(context);
  server.acknowledgements['ride:join'] = { ok: true };
  client.start();
  await assert.rejects(client.emit('presence:update', FIX), { reason: 'unreachable' });

  await waitForStatus('connected');
  await client.emit('ride:join', { rideId: 'ride' });

  assert.deepEqual(server.receivedEvents, [{ name: 'ride:join', payload: { rideId: 'ride' } }]);
});

test('reconnects after the connection drops', async (context) => {
  const { server, connect, waitForReconnection } = await createFixture(context);
  await connect();

  server.dropConnections();
  await waitForReconnection();

  assert.equal(server.handshakeTokens.length, 2);
});

test('reconnects after the server disconnects it', async (context) => {
  const { server, connect, waitForReconnection } = await createFixture(context);
  await connect();

  server.disconnectClients();
  await waitForReconnection();

  assert.equal(server.handshakeTokens.length, 2);
});

test('keeps its subscriptions across a reconnection', async (context) => {
  const { server, client, connect, waitForReconnection } = await createFixture(context);
  const offer = buildOffer();
  const receivedOffer = new Promise((resolve) => client.on('offer:new', resolve));
  await connect();
  server.dropConnections();
  await waitForReconnection();

  server.sendEvent('offer:new', offer);

  assert.deepEqual(await receivedOffer, offer);
});

test('renews the token after a handshake rejects it', async (context) => {
  const { server, connect } = await createFixture(context);
  server.checkToken = (token) => (token === 'token-1' ? EXPIRED_TOKEN : null);

  await connect();

  assert.deepEqual(server.handshakeTokens, ['token-1', 'token-2']);
});

test('does not report an expired token as an interruption', async (context) => {
  const { server, statuses, connect } = await createFixture(context);
  server.checkToken = (token) => (token === 'token-1' ? EXPIRED_TOKEN : null);

  await connect();

  assert.deepEqual(statuses, ['connecting', 'connected']);
});

test('retries with the same token after a handshake fails for another reason', async (context) => {
  const { server, connect } = await createFixture(context);
  server.checkToken = () => (server.handshakeTokens.length < 3 ? SERVER_BUSY : null);

  await connect();

  assert.deepEqual(server.handshakeTokens, ['token-1', 'token-1', 'token-1']);
});

test('skips the backoff on reconnectNow', async (context) => {
  const { server, client, waitForStatus } = await createFixture(context, { retryDelayMs: HOUR_MS });
  server.checkToken = () => (server.handshakeTokens.length === 1 ? SERVER_BUSY : null);
  client.start();
  await waitForStatus('interrupted');

  client.reconnectNow();
  await waitForStatus('connected');

  assert.equal(server.handshakeTokens.length, 2);
});
