import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { startDatabaseProxy, type DatabaseProxy } from '@sameway/dev-backend/testing/databaseProxy';
import { createDeployment, type DeployedServer, type Deployment } from './deployment';
import { createAcceptedRide, requestRide, TRIP } from './rideSteps';
import { waitUntil } from './waitUntil';

let deployment: Deployment;
let proxy: DatabaseProxy;
let server: DeployedServer;

before(async () => {
  deployment = await createDeployment();
  proxy = await startDatabaseProxy(deployment.databaseUrl);
});
beforeEach(async () => {
  await deployment.removeOnlineDrivers();
  server = await deployment.startServer({ DATABASE_URL: proxy.url });
});
afterEach(() => server.kill());
after(async () => {
  proxy.stop();
  await deployment.stop();
});

const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

for (const [fault, description] of [
  ['cut', 'closes its connections'],
  ['stall', 'stops answering without closing its connections'],
] as const) {
  test(`after a database that ${description} is restored, dispatch resumes by itself`, async () => {
    const rider = await server.createRider();
    const riderSocket = await rider.connect();
    const { id } = await requestRide(rider);

    proxy[fault]();
    const [healthStatus] = await Promise.all([
      getHealthStatus(),
      assertRefusal(rider.call('getRide', { params: { id } }), 'service_unavailable'),
    ]);
    assert.equal(healthStatus, 503);
    await deployment.pool.query(
      `UPDATE rides SET search_started_at = now() - interval '5 min' WHERE id = $1`,
      [id],
    );
    proxy.restore();

    await waitUntil('the rider is told that the search has expired', async () =>
      riderSocket.listEvents('ride:status').some(({ status }) => status === 'expired'),
    );
  });
}

test('events from another process resume when the listening connection has stopped answering', async () => {
  const otherServer = await deployment.startServer();
  const [rider, driver] = [await server.createRider(), await otherServer.createDriver()];
  const riderSocket = await rider.connect();
  await createAcceptedRide(rider, driver);

  proxy.stall();
  proxy.restore();

  await waitUntil("the rider receives the driver's position", async () => {
    await driver.call('uploadPositions', { body: { positions: [TRIP.dropoff] } });
    return riderSocket.listEvents('ride:driver_position').some(({ lat }) => lat === TRIP.dropoff.lat);
  });
});
