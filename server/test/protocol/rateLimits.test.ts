import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { sendRouteRequest } from '@sameway/dev-backend/api/apiClient';
import { UNLIMITED_RATE_LIMITS } from '@sameway/dev-backend/standIns/unlimitedRateLimits';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { createRideFixture, PICKUP } from '@sameway/dev-backend/testing/rideFixture';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '@sameway/dev-backend/testing/startTestServer';
import { createUniquePhone } from '@sameway/dev-backend/testing/testUsers';
import { DEFAULT_RATE_LIMITS, type RateLimitName } from '../../src/adapters/rateLimit/rateLimits';

// Limiters follow the system clock, so the window outlasts any test.
const createLimits = (name: RateLimitName, points: number) => ({
  ...UNLIMITED_RATE_LIMITS,
  [name]: { points, duration: 3_600 },
});

const startServer = async (context: TestContext, options: TestServerOptions) => {
  const server = await startTestServer({ storage: 'memory', ...options });
  context.after(server.stop);
  return server;
};

const requestCode = (server: TestServer, forwardedFor: string, phone = createUniquePhone()) =>
  sendRouteRequest(server.url, 'requestCode', {
    body: { phone },
    headers: { 'x-forwarded-for': forwardedFor },
  });

const listStatuses = async (server: TestServer, forwardedForValues: string[]) => {
  const statuses = [];
  for (const forwardedFor of forwardedForValues)
    statuses.push((await requestCode(server, forwardedFor)).status);
  return statuses;
};

test('the limit per number covers every spelling and address, and sets Retry-After', async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('codeRequestsPerPhone', 1) });
  await requestCode(server, '192.0.2.1', '+46701234567');

  const response = await requestCode(server, '192.0.2.2', '0046 70 123 45 67');

  assert.equal(response.status, 429);
  assert.ok(Number(response.headers.get('retry-after')) > 0);
});

test('the limit per number holds across processes, without storing the number', async (context) => {
  const rateLimits = createLimits('codeRequestsPerPhone', 1);
  const firstServer = await startTestServer({ rateLimits });
  const secondServer = await startTestServer({ rateLimits, databaseUrl: firstServer.databaseUrl });
  context.after(() => secondServer.stop().then(firstServer.stop));
  await requestCode(firstServer, '192.0.2.1', '+46701234567');

  assert.equal((await requestCode(secondServer, '192.0.2.1', '+46701234567')).status, 429);
  assert.doesNotMatch(
    JSON.stringify(await firstServer.sql.queryRows('SELECT key FROM rate_limits')),
    /46701234567|192\.0/,
  );
});

test('a code that was not sent does not count against the number', async (context) => {
  const server = await startServer(context, {
    rateLimits: createLimits('codeRequestsPerPhone', 1),
    env: { LOG_LEVEL: 'silent' },
  });
  await server.smtpSink.stop();
  const body = { phone: createUniquePhone() };
  await assertRefusal(server.anonymous.call('requestCode', { body }), 'code_not_sent');

  await assertRefusal(server.anonymous.call('requestCode', { body }), 'code_not_sent');
});

test('behind a trusted proxy, each forwarded address has its own limit', async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('codeRequestsPerAddress', 1) });

  assert.deepEqual(await listStatuses(server, ['192.0.2.1', '192.0.2.2', '192.0.2.1']), [204, 204, 429]);
});

test('an address that the client puts before the one added by the proxy is ignored', async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('codeRequestsPerAddress', 1) });

  assert.deepEqual(await listStatuses(server, ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9']), [204, 429]);
});

test('X-Forwarded-For from an untrusted peer is ignored', async (context) => {
  const server = await startServer(context, {
    rateLimits: createLimits('codeRequestsPerAddress', 1),
    env: { TRUST_PROXY: '10.0.0.0/8' },
  });

  assert.deepEqual(await listStatuses(server, ['192.0.2.1', '192.0.2.2']), [204, 429]);
});

test('the addresses of one IPv6 /64 share a limit', async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('codeRequestsPerAddress', 1) });

  assert.deepEqual(
    await listStatuses(server, ['2001:db8::1', '2001:db8:0:1::1', '2001:db8::2']),
    [204, 204, 429],
  );
});

test('the default limits let 50 users behind one address sign in', async (context) => {
  const server = await startServer(context, { rateLimits: DEFAULT_RATE_LIMITS });

  const riders = await Promise.all(Array.from({ length: 50 }, () => server.createRider()));

  assert.equal(new Set(riders.map((rider) => rider.id)).size, 50);
});

test("one user's requests do not use up the limit of another behind the same address", async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('requestsPerUser', 2) });
  const [busyRider, otherRider] = [await server.createRider(), await server.createRider()];
  await busyRider.call('getUser', {});

  await assertRefusal(busyRider.call('getUser', {}), 'rate_limited');

  assert.equal((await otherRider.call('getUser', {})).id, otherRider.id);
});

test('chat flooding is refused across sockets, and positions still get through', async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('chatMessagesPerUser', 1) });
  const { params, driver } = await createRideFixture(server).createRide('accepted');
  const ride = await driver.call('getRide', { params });
  const message = { rideId: ride.id, assignmentId: ride.assignmentId!, text: 'Hello' };
  await driver.socket.emit('chat:send', { ...message, clientId: 'first' });
  const secondSocket = await driver.connect();

  await assertRefusal(secondSocket.emit('chat:send', { ...message, clientId: 'second' }), 'rate_limited');

  assert.deepEqual(await secondSocket.emit('presence:update', PICKUP), { ok: true });
});

test('a handshake past the connection limit is refused', async (context) => {
  const server = await startServer(context, { rateLimits: createLimits('socketConnectionsPerUser', 1) });
  const rider = await server.createRider();
  await rider.connect();

  await assertRefusal(rider.connect(), 'rate_limited');
});
