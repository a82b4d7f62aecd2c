import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { createApiClient } from '@sameway/dev-backend/api/apiClient';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { TEST_ENVIRONMENT } from '@sameway/dev-backend/testing/startTestServer';
import { createJpegBody } from '../accounts/createImage';
import { createDeployment, type DeployedServer, type Deployment } from './deployment';
import { acceptOffer, createAcceptedRide, goOnline, requestRide, TRIP } from './rideSteps';
import { waitUntil } from './waitUntil';

let deployment: Deployment;
let riderServer: DeployedServer;
let driverServer: DeployedServer;
let viewerServer: DeployedServer;

before(async () => {
  deployment = await createDeployment();
  [riderServer, driverServer, viewerServer] = await Promise.all([
    deployment.startServer(),
    deployment.startServer(),
    // The test environment's directory holds no tiles, which a share viewer does not need.
    deployment.startServer({ CITY_DATA_DIRECTORY: TEST_ENVIRONMENT.CITY_DATA_DIRECTORY }),
  ]);
});
beforeEach(() => deployment.removeOnlineDrivers());
after(() => deployment.stop());

const createUsers = async () => {
  const [rider, driver] = [await riderServer.createRider(), await driverServer.createDriver()];
  return { rider, driver, riderSocket: await rider.connect(), driverSocket: await driver.connect() };
};

test('a rider and a share viewer follow a whole ride that a driver on another process drives', async () => {
  const { rider, driver, riderSocket, driverSocket } = await createUsers();
  const params = { id: (await requestRide(rider)).id };
  const { token } = await rider.call('createShareLink', { params, body: {} });
  const viewer = await viewerServer.connectShareViewer(token);
  await viewer.waitForEvent('share:trip');

  await goOnline(driver);
  await acceptOffer(driver, await driverSocket.waitForEvent('offer:new'));
  await driver.call('arriveAtPickup', { params, body: {} });
  await driver.call('startRide', { params, body: {} });
  await driverSocket.emit('presence:update', TRIP.dropoff);
  await riderSocket.waitForEvent('ride:driver_position', ({ lat }) => lat === TRIP.dropoff.lat);
  await viewer.waitForEvent('share:position', ({ lat }) => lat === TRIP.dropoff.lat);
  await driver.call('completeRide', { params, body: {} });
  await riderSocket.waitForEvent('ride:status', ({ status }) => status === 'completed');
  await viewer.waitForDisconnect();

  // A change such as reaching the drop-off repeats the status under a new version.
  const listStatuses = (events: { status: string }[]) =>
    [...new Set(events.map(({ status }) => status))].filter((status) => status !== 'searching');
  assert.deepEqual(listStatuses(riderSocket.listEvents('ride:status')), [
    'accepted',
    'arrived',
    'in_progress',
    'completed',
  ]);
  assert.deepEqual(listStatuses(viewer.listEvents('share:trip')), [
    'accepted',
    'arrived',
    'in_progress',
    'ended',
  ]);
});

test('chat messages cross between processes in both directions', async () => {
  const { rider, driver, riderSocket, driverSocket } = await createUsers();
  const ride = await createAcceptedRide(rider, driver);
  const conversation = { rideId: ride.id, assignmentId: ride.assignmentId! };

  await riderSocket.emit('chat:send', { ...conversation, clientId: 'question', text: 'Where are you?' });
  await driverSocket.emit('chat:send', { ...conversation, clientId: 'answer', text: '2 minutes' });

  const question = await driverSocket.waitForEvent('chat:message', ({ senderId }) => senderId === rider.id);
  const answer = await riderSocket.waitForEvent('chat:message', ({ senderId }) => senderId === driver.id);
  assert.deepEqual([question.text, answer.text], ['Where are you?', '2 minutes']);
});

test("the rider's process serves a photo that the driver uploaded to another", async () => {
  const { rider, driver } = await createUsers();
  await driver.call('uploadUserPhoto', { body: await createJpegBody() });
  const ride = await createAcceptedRide(rider, driver);

  const response = await fetch(riderServer.url + new URL(ride.driver!.photoUrl!).pathname);

  assert.deepEqual([response.status, response.headers.get('content-type')], [200, 'image/jpeg']);
});

describe("a process without the city's tiles", () => {
  test('refuses a quote as unavailable and logs the cause', async () => {
    const rider = await viewerServer.createRider();

    await assertRefusal(rider.call('createQuote', { body: TRIP }), 'service_unavailable');

    await waitUntil('the cause is logged', async () =>
      viewerServer.logMessages.includes('routing tiles are missing'),
    );
  });

  test('completes a ride that is under way', async () => {
    const { rider, driver } = await createUsers();
    const params = { id: (await createAcceptedRide(rider, driver)).id };
    const client = createApiClient(viewerServer.url, driver.getTokens());

    await client.call('arriveAtPickup', { params, body: {} });
    await client.call('startRide', { params, body: {} });
    const ride = await client.call('completeRide', { params, body: {} });

    assert.deepEqual([ride.status, ride.fareFinal], ['completed', 7]);
  });
});
