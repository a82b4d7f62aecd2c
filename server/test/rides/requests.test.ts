import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ApiError } from '@sameway/contracts';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import { describeRides, DROPOFF, PICKUP } from '@sameway/dev-backend/testing/rideFixture';

const trip = { pickup: PICKUP, dropoff: DROPOFF };

describeRides('quotes', (fixture) => {
  test('give a fare range, driver count and ETA per class', async () => {
    const rider = await fixture.addRider();
    await fixture.addOnlineDriver({ distanceKm: 2 });
    await fixture.addOnlineDriver({ distanceKm: 4 });

    const quote = await rider.call('createQuote', { body: trip });

    assert.deepEqual(quote.options, [
      { class: 'economy', fareLow: 10, fareHigh: 13, driverCount: 1, etaMin: 4 },
      { class: 'comfort', fareLow: 14, fareHigh: 18, driverCount: 0, etaMin: null },
      { class: 'xl', fareLow: 19, fareHigh: 24, driverCount: 0, etaMin: null },
    ]);
  });

  for (const [code, body] of [
    ['outside_service_area', { ...trip, pickup: offsetFromCenter({ eastKm: 30 }) }],
    ['dropoff_too_far', { ...trip, dropoff: offsetFromCenter({ eastKm: 81 }) }],
    ['dropoff_too_close', { ...trip, dropoff: offsetFromCenter({ eastKm: 0.09 }) }],
  ] as const) {
    test(`refuse with ${code}`, async () => {
      const rider = await fixture.addRider();
      await assertRefusal(rider.call('createQuote', { body }), code);
    });
  }
});

describeRides('requests', (fixture) => {
  test('a double tap yields one ride', async () => {
    const rider = await fixture.addRider();
    const body = await fixture.buildRequest(rider);

    const rides = await Promise.all([1, 2, 3].map(() => rider.call('requestRide', { body })));

    assert.equal(new Set(rides.map((ride) => ride.id)).size, 1);
  });

  test('of two different requests at once, one is refused', async () => {
    const rider = await fixture.addRider();

    const results = await Promise.allSettled([fixture.requestRide(rider), fixture.requestRide(rider)]);

    const codes = results.flatMap((result) =>
      result.status === 'rejected' ? [(result.reason as ApiError).code] : [],
    );
    assert.deepEqual(codes, ['ride_active']);
  });

  test('a fare above the accepted one is refused with the current fare', async () => {
    const rider = await fixture.addRider();

    const error = await assertRefusal(fixture.requestRide(rider, { acceptedFareHigh: 12 }), 'fare_changed');

    assert.equal(error.details.fareHigh, 13);
  });

  test("another user's payment method is refused", async () => {
    const { paymentMethodId } = await fixture.buildRequest(await fixture.addRider());
    const rider = await fixture.addRider();

    await assertRefusal(fixture.requestRide(rider, { paymentMethodId }), 'payment_method_unavailable');
  });

  test('a driver cannot request a ride', async () => {
    await assertRefusal(fixture.requestRide(await fixture.addOnlineDriver()), 'wrong_role');
  });

  test('the pickup note reaches the driver only after acceptance', async () => {
    const driver = await fixture.addOnlineDriver();
    await fixture.requestRide(await fixture.addRider(), { pickupNote: 'Blue door' });
    assert.doesNotMatch(JSON.stringify(await fixture.findOffer(driver)), /Blue door/);

    await fixture.respondToOffer(driver, 'accepted');

    const { activeRide } = await driver.call('getUserState', {});
    assert.equal(activeRide?.pickupNote, 'Blue door');
  });
});

describeRides('nearby drivers', (fixture) => {
  const listNearby = async () => {
    await fixture.server.runBackgroundTasks();
    const viewer = await fixture.server.createRider();
    return (await viewer.call('listNearbyDrivers', { query: PICKUP })).drivers;
  };

  test('expose no surname, plate or user id', async () => {
    const driver = await fixture.addOnlineDriver({ displayName: 'Daniel Okafor' });

    const drivers = await listNearby();

    assert.equal(drivers[0]?.firstName, 'Daniel');
    assert.doesNotMatch(JSON.stringify(drivers), new RegExp(`Okafor|plate|${driver.id}`));
  });

  test('follow a driver who moves', async () => {
    const driver = await fixture.addOnlineDriver();
    await listNearby();
    const position = offsetFromCenter({ eastKm: 0.5 });

    await fixture.moveDriver(driver, position);

    assert.equal((await listNearby())[0]?.lng, position.lng);
  });

  test('show a changed name before the driver’s next position', async () => {
    const driver = await fixture.addOnlineDriver({ displayName: 'Daniel Okafor' });
    await listNearby();

    await driver.call('updateProfile', { body: { displayName: 'Dan Okafor' } });

    assert.equal((await listNearby())[0]?.firstName, 'Dan');
  });

  test('leave out a position that is 30 s old', async () => {
    fixture.silenceDriver(await fixture.addOnlineDriver());
    await fixture.advanceTime(30_000);

    assert.deepEqual(await listNearby(), []);
  });

  test('leave out a driver for 60 s after a ride, even across going offline', async () => {
    const { driver } = await fixture.createRide('completed');
    await driver.call('setAvailability', { body: { online: false } });
    await driver.call('setAvailability', { body: { online: true } });
    await fixture.advanceTime(59_000);

    assert.deepEqual(await listNearby(), []);
  });

  test('list a driver under a new id after a ride', async () => {
    const driver = await fixture.addOnlineDriver();
    const [listingBefore] = await listNearby();
    await fixture.createRide('completed', { driver });
    await fixture.advanceTime(60_000);

    const [listingAfter] = await listNearby();

    assert.ok(listingBefore && listingAfter);
    assert.notEqual(listingAfter.id, listingBefore.id);
  });

  test('have no city outside the service area', async () => {
    const rider = await fixture.addRider();

    const nearby = await rider.call('listNearbyDrivers', { query: offsetFromCenter({ eastKm: 30 }) });

    assert.deepEqual(nearby, { city: null, drivers: [] });
  });
});

describeRides(
  'operator edits',
  (fixture) => {
    const suspendUser = (id: string) =>
      fixture.server.sql.execute('UPDATE users SET suspended_at = now() WHERE id = $1', [id]);

    test('a suspended rider cannot request', async () => {
      const rider = await fixture.addRider();
      await suspendUser(rider.id);

      await assertRefusal(fixture.requestRide(rider), 'account_suspended');
    });

    test('a suspended driver cannot go online', async () => {
      const driver = await fixture.server.createDriver();
      await suspendUser(driver.id);

      await assertRefusal(driver.call('setAvailability', { body: { online: true } }), 'account_suspended');
    });

    test('a driver suspended while online gets no offer', async () => {
      const driver = await fixture.addOnlineDriver();
      await suspendUser(driver.id);

      const ride = await fixture.requestRide(await fixture.addRider());

      assert.deepEqual(await fixture.server.database.offers.listByRides([ride.id]), []);
    });

    test('a class without fares is not offered', async () => {
      await fixture.server.sql.execute("DELETE FROM fare_tables WHERE class = 'xl'");
      await fixture.server.refreshCities();
      const rider = await fixture.addRider();

      const { options } = await rider.call('createQuote', { body: trip });

      assert.deepEqual(
        options.map((option) => option.class),
        ['economy', 'comfort'],
      );
    });

    test('a fare edit does not affect a ride that was already requested', async () => {
      const { driver, params } = await fixture.createRide('in_progress');
      await fixture.server.sql.execute('UPDATE fare_tables SET base = base + 1');
      await fixture.server.refreshCities();

      const ride = await driver.call('completeRide', { params, body: {} });

      assert.deepEqual(ride.fareBreakdown?.lines[0], { kind: 'base', amount: 2 });
    });
  },
  ['postgres'],
);
