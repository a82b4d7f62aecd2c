import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ApiError } from '@sameway/contracts';
import { createRideFixture, describeRides } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer } from '@sameway/dev-backend/testing/startTestServer';

const ROUND_COUNT = 6;
const SELECT_BLOCKED_QUERIES =
  "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";

describeRides(
  'races',
  (fixture) => {
    const repeatRace = async (runRace: () => Promise<void>) => {
      for (let round = 0; round < ROUND_COUNT; round += 1) {
        await runRace();
        await fixture.server.advanceTime(7 * 3_600_000);
        Object.assign(fixture, createRideFixture(fixture.server));
      }
    };

    const createOffer = async ({ searchAgeMs = 0 } = {}) => {
      const rider = await fixture.addRider();
      const { id } = await fixture.requestRide(rider);
      await fixture.advanceTime(searchAgeMs);
      const driver = await fixture.addOnlineDriver();
      const offer = await driver.socket.waitForEvent('offer:new');
      const acceptOffer = () =>
        driver.socket.emit('offer:respond', { offerId: offer.id, response: 'accepted' }).then(
          () => 'accepted',
          (error: unknown) => (error as ApiError).code,
        );
      return { rider, driver, acceptOffer, params: { id } };
    };

    // One round trip lets the accept reach the server before the clock passes the deadline, in most rounds.
    const passDeadline = async (durationMs: number) => {
      await fixture.server.sql.execute('SELECT 1');
      await fixture.server.advanceTime(durationMs);
    };

    test('accept against cancel ends cancelled, with the driver free', () =>
      repeatRace(async () => {
        const { rider, driver, acceptOffer, params } = await createOffer();

        await Promise.all([acceptOffer(), rider.call('cancelRide', { params, body: {} })]);

        assert.equal((await rider.call('getRide', { params })).status, 'cancelled');
        const { activeRide, pendingOffer } = await driver.call('getUserState', {});
        assert.deepEqual([activeRide, pendingOffer], [null, null]);
      }));

    test('accept against timeout has exactly one winner', () =>
      repeatRace(async () => {
        const { rider, acceptOffer, params } = await createOffer();

        const [outcome] = await Promise.all([acceptOffer(), passDeadline(20_000)]);

        const { status } = await rider.call('getRide', { params });
        assert.match(`${outcome} ${status}`, /^(accepted accepted|offer_closed searching)$/);
      }));

    test('accept against expiry has exactly one winner', () =>
      repeatRace(async () => {
        const { rider, acceptOffer, params } = await createOffer({ searchAgeMs: 295_000 });

        const [outcome] = await Promise.all([acceptOffer(), passDeadline(5_000)]);
        await fixture.server.runBackgroundTasks();

        const { status } = await rider.call('getRide', { params });
        assert.match(`${outcome} ${status}`, /^(accepted accepted|offer_closed expired)$/);
      }));

    test('accept against going offline leaves no offline driver on a ride', () =>
      repeatRace(async () => {
        const { driver, acceptOffer } = await createOffer();

        const [outcome] = await Promise.all([
          acceptOffer(),
          driver.call('setAvailability', { body: { online: false } }).catch(() => null),
        ]);

        const availability = await fixture.server.database.availability.find(driver.id);
        assert.equal(availability !== null, outcome === 'accepted');
      }));

    test('rides competing for one driver produce one offer', () =>
      repeatRace(async () => {
        await fixture.addOnlineDriver();
        const riders = await Promise.all([fixture.addRider(), fixture.addRider(), fixture.addRider()]);

        const rides = await Promise.all(riders.map((rider) => fixture.requestRide(rider)));

        const offers = await fixture.server.database.offers.listByRides(rides.map((ride) => ride.id));
        assert.equal(offers.length, 1);
      }));

    test('both parties cancelling at once ends cancelled', () =>
      repeatRace(async () => {
        const { rider, driver, params } = await fixture.createRide('accepted');

        await Promise.all([driver, rider].map((user) => user.call('cancelRide', { params, body: {} })));

        assert.equal((await rider.call('getRide', { params })).status, 'cancelled');
      }));

    test('concurrent Complete taps create one payment', async () => {
      const { id, driver, params } = await fixture.createRide('in_progress');

      await Promise.all([1, 2, 3].map(() => driver.call('completeRide', { params, body: {} })));

      assert.equal((await fixture.server.database.payments.listByRides([id])).length, 1);
    });

    test("a rating does not deadlock with the deletion of the rated user's account", async () => {
      const { database, sql } = fixture.server;
      const { rider, driver, params } = await fixture.createRide('completed');

      const { rating } = await database.runTransaction(async ({ users, rideData }) => {
        await users.lockById(driver.id);
        const rating = rider.call('rateRide', { params, body: { stars: 4 } });
        while (!(await sql.queryRow(SELECT_BLOCKED_QUERIES)));
        await rideData.eraseByUser(driver.id);
        return { rating };
      });

      assert.equal((await rating).rating?.stars, 4);
    });

    test('a search outlives the server that started it', async (context) => {
      const { databaseUrl, time } = fixture.server;
      const firstServer = await startTestServer({ databaseUrl, time });
      const ride = await createRideFixture(firstServer).requestRide(await firstServer.createRider());
      await firstServer.stop();
      time.advance(60_000);

      const secondServer = await startTestServer({ databaseUrl, time });
      context.after(() => secondServer.stop());
      const driver = await createRideFixture(secondServer).addOnlineDriver({ distanceKm: 4 });

      assert.equal((await driver.socket.waitForEvent('offer:new')).rideId, ride.id);
    });
  },
  ['postgres'],
);
