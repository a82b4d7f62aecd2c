import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import { describeRides, DROPOFF } from '@sameway/dev-backend/testing/rideFixture';

const DAY_MS = 24 * 3_600_000;

describeRides('ratings', (fixture) => {
  test('a second rating of the same ride is refused', async () => {
    const { rider, params } = await fixture.createRide('completed');
    await rider.call('rateRide', { params, body: { stars: 4 } });

    await assertRefusal(rider.call('rateRide', { params, body: { stars: 1 } }), 'already_rated');
  });

  test('a ride can be rated for 7 days and no longer', async () => {
    const { rider, driver, params } = await fixture.createRide('completed');
    fixture.server.time.advance(7 * DAY_MS);
    await rider.call('rateRide', { params, body: { stars: 4 } });

    fixture.server.time.advance(1);

    await assertRefusal(driver.call('rateRide', { params, body: { stars: 4 } }), 'rating_closed');
  });

  test('a ride in progress cannot be rated', async () => {
    const { rider, params } = await fixture.createRide('in_progress');

    await assertRefusal(rider.call('rateRide', { params, body: { stars: 4 } }), 'invalid_ride_status');
  });

  test('the average counts every concurrent rating', async () => {
    const driver = await fixture.addOnlineDriver();
    const rides = [];
    for (let index = 0; index < 5; index += 1) rides.push(await fixture.createRide('completed', { driver }));

    await Promise.all(
      rides.map(({ rider, params }, index) => rider.call('rateRide', { params, body: { stars: index + 1 } })),
    );

    const { ratingAvg, ratingCount } = await driver.call('getUser', {});
    assert.deepEqual({ ratingAvg, ratingCount }, { ratingAvg: 3, ratingCount: 5 });
  });
});

describeRides('the state after a restart', (fixture) => {
  test('prompts for a rating for one hour', async () => {
    const { id, rider } = await fixture.createRide('completed');
    fixture.server.time.advance(3_600_000);
    assert.equal((await rider.call('getUserState', {})).completedRide?.id, id);

    fixture.server.time.advance(1);

    assert.equal((await rider.call('getUserState', {})).completedRide, null);
  });

  test('does not prompt for a skipped rating', async () => {
    const { rider, params } = await fixture.createRide('completed');

    await rider.call('skipRating', { params });

    assert.equal((await rider.call('getUserState', {})).completedRide, null);
  });

  test('asks the driver about an unconfirmed payment a day later', async () => {
    const { id, driver } = await fixture.createRide('completed');

    fixture.server.time.advance(DAY_MS);

    assert.equal((await driver.call('getUserState', {})).completedRide?.id, id);
  });
});

describeRides("a driver's last ride, requested before their previous one,", (fixture) => {
  const completeRidesOutOfOrder = async () => {
    const driver = await fixture.addOnlineDriver({ distanceKm: 4 });
    const params = { id: (await fixture.requestRide(await fixture.addRider())).id };
    fixture.server.time.advance(1_000);
    const pickup = { ...offsetFromCenter({ eastKm: 4 }), label: 'Market Square 1' };
    const laterRequest = await fixture.createRide('accepted', { driver, request: { pickup } });
    await laterRequest.rider.call('cancelRide', { params: laterRequest.params, body: {} });
    // The radius of the earlier search now reaches the driver.
    await fixture.advanceTime(60_000);
    await fixture.respondToOffer(driver, 'accepted');
    for (const route of ['arriveAtPickup', 'startRide', 'completeRide'] as const) {
      await driver.call(route, { params, body: {} });
    }
    return { driver, pickup, params };
  };

  test('awaits their payment confirmation', async () => {
    const { driver, params } = await completeRidesOutOfOrder();

    assert.equal((await driver.call('getUserState', {})).completedRide?.id, params.id);
  });

  test('keeps them off the map when they go offline and online', async () => {
    const { driver, pickup } = await completeRidesOutOfOrder();

    await driver.call('setAvailability', { body: { online: false } });
    await driver.call('setAvailability', { body: { online: true } });
    await fixture.advanceTime(1_000);

    assert.deepEqual((await driver.call('listNearbyDrivers', { query: pickup })).drivers, []);
  });
});

describeRides('payments', (fixture) => {
  for (const [isPaymentReceived, expectedStatus] of [
    [true, 'paid'],
    [false, 'disputed'],
  ] as const) {
    test(`the rider sees a payment become ${expectedStatus}`, async () => {
      const { rider, driver, params } = await fixture.createRide('completed');

      const { version } = await driver.call('confirmPayment', { params, body: { isPaymentReceived } });

      const { ride } = await rider.socket.waitForEvent('ride:status', (event) => event.version === version);
      assert.equal(ride.payment?.status, expectedStatus);
    });
  }

  test('the rider cannot confirm a payment', async () => {
    const { rider, params } = await fixture.createRide('completed');

    await assertRefusal(
      rider.call('confirmPayment', { params, body: { isPaymentReceived: true } }),
      'wrong_role',
    );
  });

  test('a past charge keeps a label that was removed', async () => {
    const rider = await fixture.addRider();
    const card = await rider.call('addCardLabel', { body: { label: 'Work Visa' } });
    await fixture.createRide('completed', { rider, request: { paymentMethodId: card.id } });

    await rider.call('removeCardLabel', { params: { id: card.id } });

    assert.equal((await rider.call('listPayments', { query: {} })).items[0]?.methodLabel, 'Work Visa');
  });
});

describeRides('History', (fixture) => {
  test('pages through every ride once, even with equal request times', async () => {
    const rider = await fixture.addRider();
    const rideIds = [];
    for (let index = 0; index < 30; index += 1) {
      const { id } = await fixture.requestRide(rider);
      await rider.call('cancelRide', { params: { id }, body: {} });
      rideIds.push(id);
    }

    const firstPage = await rider.call('listRides', { query: {} });
    const secondPage = await rider.call('listRides', { query: { cursor: firstPage.nextCursor ?? '' } });

    assert.deepEqual([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort(), rideIds.sort());
    assert.equal(secondPage.nextCursor, null);
  });

  test('lists a repeated destination once', async () => {
    const { rider, driver } = await fixture.createRide('completed');
    await fixture.createRide('completed', { rider, driver });

    assert.deepEqual((await rider.call('listRecentDestinations', {})).items, [DROPOFF]);
  });
});
