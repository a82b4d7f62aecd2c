import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import { createRideFixture, DROPOFF } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer } from '@sameway/dev-backend/testing/startTestServer';

const startFixture = async (context: TestContext) => {
  const server = await startTestServer({ storage: 'memory', env: { LOG_LEVEL: 'silent' } });
  context.after(server.stop);
  return createRideFixture(server);
};

const rejectQuery = () => Promise.reject(new Error('query failed'));

test('an overdue ride that fails to end does not block the next one', async (context) => {
  const { server, createRide } = await startFixture(context);
  await createRide('in_progress');
  const { rider, params } = await createRide('accepted');
  context.mock.method(server.database.positions, 'listTrace', rejectQuery);

  await server.advanceTime(6 * 3_600_000);

  assert.equal((await rider.call('getRide', { params })).status, 'cancelled');
});

test('a failed drop-off reminder does not refuse a fix that was stored', async (context) => {
  const { server, createRide, moveDriver } = await startFixture(context);
  const { driver } = await createRide('in_progress');
  await moveDriver(driver, DROPOFF);
  context.mock.method(server.database, 'runTransaction', rejectQuery);

  await assert.doesNotReject(driver.socket.emit('presence:update', offsetFromCenter({ northKm: 6.5 })));
});
