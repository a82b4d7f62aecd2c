import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { sendRouteRequest } from '@sameway/dev-backend/api/apiClient';
import { createSocket, openSocket } from '@sameway/dev-backend/api/socketClient';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { createRideFixture } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import { ACCESS_TOKEN_LIFETIME_MS, SESSION_IDLE_TIMEOUT_MS } from '../../src/core/auth/sessions';

let server: TestServer;
let otherServer: TestServer;
before(async () => {
  server = await startTestServer();
  otherServer = await startTestServer({ databaseUrl: server.databaseUrl, time: server.time });
});
after(async () => {
  await otherServer.stop();
  await server.stop();
});

const refreshTokens = (refreshToken: string) =>
  server.anonymous.call('refreshTokens', { body: { refreshToken } });
const signOut = (user: TestUser) =>
  server.anonymous.call('signOut', { body: { refreshToken: user.getTokens().refreshToken } });
const getAccessStatus = async (accessToken: string, baseUrl = server.url) =>
  (await sendRouteRequest(baseUrl, 'getUser', {}, accessToken)).status;

describe('an access token', () => {
  test('expires after 15 minutes, although it is cached', async () => {
    const { accessToken } = (await server.createRider()).getTokens();
    server.time.advance(ACCESS_TOKEN_LIFETIME_MS - 1_000);
    assert.equal(await getAccessStatus(accessToken), 200);

    server.time.advance(1_000);

    assert.equal(await getAccessStatus(accessToken), 401);
  });

  test('is refused when another secret signed it', async (context) => {
    const env = { AUTH_SECRET: 'another-secret-of-sufficient-length' };
    const foreignServer = await startTestServer({ databaseUrl: server.databaseUrl, time: server.time, env });
    context.after(foreignServer.stop);

    const { accessToken } = (await foreignServer.createRider()).getTokens();

    assert.equal(await getAccessStatus(accessToken), 401);
  });

  test('is looked up in the database once', async (context) => {
    const rider = await server.createRider();
    const findSession = context.mock.method(otherServer.database.sessions, 'findById');

    for (let index = 0; index < 3; index++)
      await getAccessStatus(rider.getTokens().accessToken, otherServer.url);

    assert.equal(findSession.mock.callCount(), 1);
  });

  test('is required by the socket handshake', async () => {
    await assertRefusal(openSocket(createSocket(server.url, () => undefined)), 'unauthenticated');
  });

  test('is refused by the socket handshake once it has expired', async () => {
    const { accessToken } = (await server.createRider()).getTokens();
    server.time.advance(ACCESS_TOKEN_LIFETIME_MS);

    await assertRefusal(openSocket(createSocket(server.url, () => accessToken)), 'unauthenticated');
  });
});

describe('a refresh token', () => {
  test('is exchanged for a different, working pair', async () => {
    const { refreshToken } = (await server.createRider()).getTokens();

    const tokens = await refreshTokens(refreshToken);

    assert.notEqual(tokens.refreshToken, refreshToken);
    assert.equal(await getAccessStatus(tokens.accessToken), 200);
  });

  test('yields the same successor on a retry, however late', async () => {
    const { refreshToken } = (await server.createRider()).getTokens();
    const lostResponse = await refreshTokens(refreshToken);
    server.time.advance(SESSION_IDLE_TIMEOUT_MS / 2);

    const retriedResponse = await refreshTokens(refreshToken);

    assert.equal(retriedResponse.refreshToken, lostResponse.refreshToken);
  });

  test('is refused once its successor has been used', async () => {
    const { refreshToken } = (await server.createRider()).getTokens();
    await refreshTokens((await refreshTokens(refreshToken)).refreshToken);

    await assertRefusal(refreshTokens(refreshToken), 'invalid_refresh_token');
  });

  test('is refused with an edited generation', async () => {
    const { refreshToken } = (await server.createRider()).getTokens();

    await assertRefusal(refreshTokens(refreshToken.replace('.0.', '.1.')), 'invalid_refresh_token');
  });

  test('expires after 90 days without use', async () => {
    const { refreshToken } = (await server.createRider()).getTokens();
    server.time.advance(SESSION_IDLE_TIMEOUT_MS);

    await assertRefusal(refreshTokens(refreshToken), 'invalid_refresh_token');
  });

  test('extends the session with each use', async () => {
    const rider = await server.createRider();
    server.time.advance(SESSION_IDLE_TIMEOUT_MS - 1);
    await rider.refreshTokens();
    server.time.advance(SESSION_IDLE_TIMEOUT_MS - 1);

    assert.equal((await rider.call('getUser', {})).id, rider.id);
  });
});

describe('signing out', () => {
  test('invalidates both tokens at once', async () => {
    const rider = await server.createRider();

    await signOut(rider);

    assert.equal(await getAccessStatus(rider.getTokens().accessToken), 401);
    await assertRefusal(rider.refreshTokens(), 'invalid_refresh_token');
  });

  test('closes the socket and drops the cached token on another process', async () => {
    const rider = await server.createRider();
    const socket = await rider.connect(otherServer.url);

    await signOut(rider);

    assert.equal(await socket.waitForDisconnect(), 'io server disconnect');
    assert.equal(await getAccessStatus(rider.getTokens().accessToken, otherServer.url), 401);
  });

  test("keeps the user's other session and its socket", async () => {
    const firstDevice = await server.createRider();
    const secondDevice = await server.createRider({ phone: firstDevice.phone });
    const secondSocket = await secondDevice.connect();

    await signOut(firstDevice);

    assert.equal(await getAccessStatus(secondDevice.getTokens().accessToken), 200);
    assert.deepEqual(await secondSocket.emit('presence:update', server.city.center), { ok: true });
  });

  test('succeeds when it is repeated', async () => {
    const rider = await server.createRider();
    await signOut(rider);

    await assert.doesNotReject(signOut(rider));
  });

  test('sets a driver offline', async () => {
    const driver = await createRideFixture(server).addOnlineDriver();

    await signOut(driver);

    assert.equal(await server.database.availability.find(driver.id), null);
  });

  test('is refused to a driver during a ride', async () => {
    const { driver } = await createRideFixture(server).createRide('accepted');

    await assertRefusal(signOut(driver), 'ride_active');

    assert.equal(await getAccessStatus(driver.getTokens().accessToken), 200);
  });
});

describe('the session cleanup', () => {
  test('removes an expired session and closes its socket', async () => {
    const rider = await server.createRider();
    const socket = await rider.connect();
    server.time.advance(SESSION_IDLE_TIMEOUT_MS);

    await server.cleanUpSessions();

    assert.deepEqual(await server.database.sessions.listByUser(rider.id), []);
    assert.equal(await socket.waitForDisconnect(), 'io server disconnect');
  });

  test('keeps the socket of a session whose access token has expired', async () => {
    const socket = await (await server.createRider()).connect();
    server.time.advance(ACCESS_TOKEN_LIFETIME_MS);

    await server.cleanUpSessions();

    assert.deepEqual(await socket.emit('presence:update', server.city.center), { ok: true });
  });
});
