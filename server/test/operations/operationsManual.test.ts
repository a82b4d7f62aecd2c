import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { FREE_CANCELLATION_MS } from '@sameway/contracts';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { createRideFixture, type RideFixture } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer } from '@sameway/dev-backend/testing/startTestServer';
import { readSqlExamples } from './readSqlExamples';

const EXAMPLE_RIDE_ID = '5b0c7f0e-3d52-4c1a-9a57-0f6f3c1d2e84';
const EXAMPLE_PHONE = '+4915112345678';

let fixture: RideFixture;
before(async () => {
  fixture = createRideFixture(await startTestServer());
});
after(() => fixture.server.stop());

const createUnpaidCancellation = async () => {
  const ride = await fixture.createRide('accepted');
  await fixture.advanceTime(FREE_CANCELLATION_MS + 1);
  await ride.rider.call('cancelRide', { params: ride.params, body: { acceptedFee: 1_000 } });
  await ride.driver.call('setAvailability', { body: { online: false } });
  return ride;
};

test('the SQL in docs/operations.md lists unsettled payments and settles one of them', async () => {
  const [listSql = '', settleSql = ''] = await readSqlExamples('operations.md', 'Settle payments');
  const listRideIds = async () =>
    (await fixture.server.sql.queryRows<{ rideId: string }>(listSql)).map(({ rideId }) => rideId);
  const [settledRide, otherRide] = [await createUnpaidCancellation(), await createUnpaidCancellation()];
  assert.deepEqual(await listRideIds(), [settledRide.id, otherRide.id]);

  await fixture.server.sql.execute(settleSql.replace(EXAMPLE_RIDE_ID, settledRide.id));

  const { payment } = await settledRide.rider.call('getRide', { params: settledRide.params });
  assert.equal(payment?.status, 'paid');
  assert.deepEqual(await listRideIds(), [otherRide.id]);
});

test('the SQL in docs/operations.md suspends a user and lifts the suspension', async () => {
  const [suspendSql = '', reinstateSql = ''] = await readSqlExamples('operations.md', 'Suspend a user');
  const rider = await fixture.server.createRider({ phone: EXAMPLE_PHONE });

  await fixture.server.sql.execute(suspendSql);
  await assertRefusal(fixture.requestRide(rider), 'account_suspended');

  await fixture.server.sql.execute(reinstateSql);
  assert.equal((await fixture.requestRide(rider)).status, 'searching');
});
