import { countBy } from 'es-toolkit';
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { signIn, type SignedInClient } from '../api/signIn';
import { createControllableTime } from '../standIns/controllableTime';
import { createStraightLineRouting } from '../standIns/straightLineRouting';
import { startTestServer, type TestServer } from '../testing/startTestServer';
import { seedTestAccounts } from './seedTestAccounts';
import { TEST_DRIVER, TEST_RIDER } from './testAccounts';

const NOW = new Date('2027-03-12T17:00:00Z');

let server: TestServer;
let rider: SignedInClient;
let driver: SignedInClient;

const getConnection = () => ({ baseUrl: server.url, smtpSink: server.smtpSink });
const seedAccounts = () =>
  seedTestAccounts({ ...server, connection: getConnection(), center: server.city.center });
const listRides = async () => (await rider.call('listRides', { query: {} })).items;

const countRiderRecords = async () => ({
  addressCount: (await rider.call('listSavedAddresses', {})).items.length,
  paymentMethodCount: (await rider.call('listPaymentMethods', {})).items.length,
  contactCount: (await rider.call('listTrustedContacts', {})).items.length,
  rideCount: (await listRides()).length,
});

before(async () => {
  server = await startTestServer({
    storage: 'memory',
    time: createControllableTime({ startAt: NOW, isFrozen: true }),
    routing: { ...createStraightLineRouting(), findStreetName: () => Promise.resolve('Test Street') },
  });
  await seedAccounts();
  rider = await signIn({ ...getConnection(), ...TEST_RIDER });
  driver = await signIn({ ...getConnection(), ...TEST_DRIVER });
});

after(() => server.stop());

test('restores the clock', () => {
  assert.deepEqual(server.time.getNow(), NOW);
});

test('gives the rider completed, cancelled and expired rides', async () => {
  assert.deepEqual(
    countBy(await listRides(), ({ status }) => status),
    { completed: 5, cancelled: 1, expired: 1 },
  );
});

test('charges a fee for the cancelled ride', async () => {
  const cancelledRide = (await listRides()).find(({ status }) => status === 'cancelled');

  assert.equal(cancelledRide?.payment?.kind, 'cancellation_fee');
});

test('charges each completed ride within its quoted range', async () => {
  for (const { fareLow, fareFinal, fareHigh } of (await listRides()).filter(
    ({ status }) => status === 'completed',
  )) {
    assert.ok(
      fareLow <= fareFinal! && fareFinal! <= fareHigh,
      `${fareFinal} is outside ${fareLow}–${fareHigh}`,
    );
  }
});

test('gives the driver earnings today', async () => {
  const { today, days } = await driver.call('getEarnings', { query: {} });

  assert.equal(days.find(({ date }) => date === today)?.totals[0]?.rideCount, 2);
});

test('leaves both accounts offline, with no ride to finish', async () => {
  for (const client of [rider, driver]) {
    const { availability, activeRide, completedRide } = await client.call('getUserState', {});
    assert.deepEqual([availability.online, activeRide, completedRide], [false, null, null]);
  }
});

test('adds nothing on a second run', async () => {
  await seedAccounts();

  assert.deepEqual(await countRiderRecords(), {
    addressCount: 2,
    paymentMethodCount: 2,
    contactCount: 2,
    rideCount: 7,
  });
});
