import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { startDatabaseProxy, type DatabaseProxy } from '@sameway/dev-backend/testing/databaseProxy';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { createRideFixture, DROPOFF } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import type { PushSender } from '../../src/ports/PushSender';

let server: TestServer;
let remoteServer: TestServer;
let proxy: DatabaseProxy;
let push: PushSender;

before(async () => {
  server = await startTestServer({ wrapPushSender: (sender) => (push = sender) });
  proxy = await startDatabaseProxy(server.databaseUrl);
  remoteServer = await startTestServer({
    databaseUrl: proxy.url,
    time: server.time,
    env: { LOG_LEVEL: 'silent' },
  });
});
after(async () => {
  await remoteServer.stop();
  proxy.stop();
  await server.stop();
});

const sendPush = (user: TestUser, id: string, body = 'Body') =>
  push.send(user.id, { id, kind: 'chat', rideId: user.id, title: 'Title', body });

describe('an event', () => {
  test("reaches each of the user's sockets once, on both servers", async () => {
    const rider = await server.createRider();
    const sockets = [await rider.connect(), await rider.connect(remoteServer.url)];

    sendPush(rider, 'first');
    sendPush(rider, 'last');

    for (const socket of sockets) {
      await socket.waitForEvent('push:message', ({ id }) => id === 'last');
      assert.deepEqual(
        socket.listEvents('push:message').map(({ id }) => id),
        ['first', 'last'],
      );
    }
  });

  test('does not reach another user', async () => {
    const [rider, otherRider] = [await server.createRider(), await server.createRider()];
    const socket = await otherRider.connect(remoteServer.url);

    sendPush(rider, 'private');
    sendPush(otherRider, 'own');

    assert.equal((await socket.waitForEvent('push:message')).id, 'own');
  });

  test('reaches the other server when it is too large for NOTIFY', async () => {
    const rider = await server.createRider();
    const socket = await rider.connect(remoteServer.url);

    sendPush(rider, 'large', 'x'.repeat(20_000));

    assert.equal((await socket.waitForEvent('push:message')).body.length, 20_000);
  });
});

describe('a share viewer on the other server', () => {
  const createSharedRide = async () => {
    const acceptedRide = await createRideFixture(server).createRide('accepted');
    const { token } = await acceptedRide.rider.call('createShareLink', {
      params: acceptedRide.params,
      body: {},
    });
    return { ...acceptedRide, token };
  };

  test("receives the trip, then the driver's positions", async () => {
    const { token, driver } = await createSharedRide();
    const viewer = await remoteServer.connectShareViewer(token);
    assert.equal((await viewer.waitForEvent('share:trip')).status, 'accepted');
    server.time.advance(5_000);

    await driver.socket.emit('presence:update', DROPOFF);

    assert.equal((await viewer.waitForEvent('share:position')).lat, DROPOFF.lat);
  });

  test('is told that the trip has ended, and disconnected, when the link is revoked', async () => {
    const { token, rider } = await createSharedRide();
    const viewer = await remoteServer.connectShareViewer(token);
    await viewer.waitForEvent('share:trip');

    await rider.call('revokeShareLink', { params: { token } });

    await viewer.waitForDisconnect();
    assert.deepEqual(viewer.events.at(-1), { name: 'share:trip', payload: { status: 'ended' } });
  });

  for (const token of ['unknown-token', 'not a token\0']) {
    test(`gets an ended trip for the token ${JSON.stringify(token)}`, async () => {
      const viewer = await remoteServer.connectShareViewer(token);

      await viewer.waitForDisconnect();

      assert.deepEqual(viewer.listEvents('share:trip'), [{ status: 'ended' }]);
    });
  }
});

describe('a database outage', () => {
  const getHealthStatus = async () => (await fetch(`${remoteServer.url}/health`)).status;

  test('gets a 503 from routes, events and the health check, until it ends', async () => {
    const rider = await remoteServer.createRider();
    const socket = await rider.connect();

    proxy.cut();
    await assertRefusal(rider.call('getUser', {}), 'service_unavailable');
    await assertRefusal(rider.call('addCardLabel', { body: { label: 'Visa' } }), 'service_unavailable');
    await assertRefusal(rider.refreshTokens(), 'service_unavailable');
    await assertRefusal(socket.emit('ride:join', { rideId: rider.id }), 'service_unavailable');
    assert.equal(await getHealthStatus(), 503);

    proxy.restore();
    assert.equal((await rider.call('getUser', {})).id, rider.id);
    assert.equal(await getHealthStatus(), 200);
  });

  // Two outages would fill the adapter's pool if its lost connections were not released.
  test('does not stop cross-process events, even when it repeats', async (context) => {
    const rider = await server.createRider();
    const socket = await rider.connect(remoteServer.url);

    for (const outageId of ['first', 'second']) {
      proxy.cut();
      proxy.restore();
      // An event sent before the adapter has reconnected is lost.
      const timer = setInterval(() => sendPush(rider, outageId), 100);
      context.after(() => clearInterval(timer));
      await socket.waitForEvent('push:message', ({ id }) => id === outageId);
    }
  });
});
