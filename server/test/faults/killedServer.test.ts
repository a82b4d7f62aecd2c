import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import type { Offer } from '@sameway/contracts';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import type { TestUser } from '@sameway/dev-backend/testing/testUsers';
import { createDeployment, type DeployedServer, type Deployment } from './deployment';
import { acceptOffer, goOnline, requestRide, waitForOffer } from './rideSteps';
import { waitUntil } from './waitUntil';

let deployment: Deployment;
let server: DeployedServer;

before(async () => {
  deployment = await createDeployment();
  server = await deployment.startServer();
});
beforeEach(() => deployment.removeOnlineDrivers());
after(() => deployment.stop());

const restartServer = async () => {
  server = await deployment.startServer({ PORT: String(server.port) });
};

// The processes use the real clock, so a test moves a stored deadline instead of waiting for it.
const setOfferDeadline = (offer: Offer, interval: string) =>
  deployment.pool.query('UPDATE offers SET expires_at = now() + $2 WHERE id = $1', [offer.id, interval]);

const createOfferedRide = async () => {
  const [rider, driver] = [await server.createRider(), await server.createDriver()];
  await goOnline(driver);
  const { id } = await requestRide(rider);
  return { rider, driver, params: { id }, offer: await waitForOffer(driver) };
};

/** Kills the server inside the transaction of `sendCommand`, which a lock holds at its write to `table`. */
const killDuringWrite = async (table: string, sendCommand: () => Promise<unknown>) => {
  const client = await deployment.pool.connect();
  try {
    await client.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);
    const commandFailure = assert.rejects(sendCommand());
    await waitUntil(`a write waits for ${table}`, async () => {
      const { rowCount } = await client.query(
        'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
      return rowCount;
    });
    await server.kill();
    await commandFailure;
  } finally {
    client.release(true);
  }
};

const readRideState = async (rideId: string) => {
  const { rows } = await deployment.pool.query<object>(
    `SELECT status,
       (SELECT count(*) FROM ride_assignments WHERE ride_id = $1) AS "assignmentCount",
       ARRAY(SELECT status FROM payments WHERE ride_id = $1) AS payments
     FROM rides WHERE id = $1`,
    [rideId],
  );
  return rows[0];
};

test('a search whose deadline passes during the downtime expires', async () => {
  const rider = await server.createRider();
  const { id } = await requestRide(rider);

  await server.kill();
  await deployment.pool.query(`UPDATE rides SET search_started_at = now() - interval '5 min' WHERE id = $1`, [
    id,
  ]);
  await restartServer();

  const ride = await waitUntil('the search has ended', async () => {
    const currentRide = await rider.call('getRide', { params: { id } });
    return currentRide.status !== 'searching' && currentRide;
  });
  assert.equal(ride.status, 'expired');
});

test('an offer whose deadline passes during the downtime goes to the next driver only', async () => {
  const nextDriver = await server.createDriver();
  const { driver, offer, params } = await createOfferedRide();

  await server.kill();
  await setOfferDeadline(offer, '0 s');
  await restartServer();
  await goOnline(nextDriver);
  await acceptOffer(nextDriver, await waitForOffer(nextDriver));

  await assertRefusal(acceptOffer(driver, offer), 'offer_closed');
  assert.deepEqual(await readRideState(params.id), { status: 'accepted', assignmentCount: 1, payments: [] });
});

type StepInput = { driver: TestUser; offer: Offer; params: { id: string } };

// `table` is one that the step writes to after any other, so that the kill leaves a partial transaction.
const STEPS = [
  {
    name: 'accepting an offer',
    table: 'offers',
    send: ({ driver, offer }: StepInput) => acceptOffer(driver, offer),
    expectedState: { status: 'accepted', assignmentCount: 1, payments: [] },
  },
  {
    name: 'arriving',
    table: 'rides',
    send: ({ driver, params }: StepInput) => driver.call('arriveAtPickup', { params, body: {} }),
    expectedState: { status: 'arrived', assignmentCount: 1, payments: [] },
  },
  {
    name: 'starting the ride',
    table: 'rides',
    send: ({ driver, params }: StepInput) => driver.call('startRide', { params, body: {} }),
    expectedState: { status: 'in_progress', assignmentCount: 1, payments: [] },
  },
  {
    name: 'completing the ride',
    table: 'payments',
    send: ({ driver, params }: StepInput) => driver.call('completeRide', { params, body: {} }),
    expectedState: { status: 'completed', assignmentCount: 1, payments: ['pending'] },
  },
  {
    name: 'confirming the payment',
    table: 'payments',
    send: ({ driver, params }: StepInput) =>
      driver.call('confirmPayment', { params, body: { isPaymentReceived: true } }),
    expectedState: { status: 'completed', assignmentCount: 1, payments: ['paid'] },
  },
];

for (const [stepIndex, step] of STEPS.entries()) {
  test(`SIGKILL while ${step.name} rolls the step back, and retries apply it once`, async () => {
    const ride = await createOfferedRide();
    await setOfferDeadline(ride.offer, '5 min');
    for (const earlierStep of STEPS.slice(0, stepIndex)) await earlierStep.send(ride);
    const stateBeforeStep = await readRideState(ride.params.id);

    await killDuringWrite(step.table, () => step.send(ride));
    await restartServer();
    assert.deepEqual(await readRideState(ride.params.id), stateBeforeStep);

    await Promise.all([step.send(ride), step.send(ride)]);
    assert.deepEqual(await readRideState(ride.params.id), step.expectedState);
  });
}
