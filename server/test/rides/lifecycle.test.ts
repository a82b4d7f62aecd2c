import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import { describeRides } from '@sameway/dev-backend/testing/rideFixture';

/** Fixes 5 s and 50 m apart, northward from the pickup, the last one `finalAgeMs` old. */
const buildTrace = (distanceKm: number, finalAgeMs = 0) => {
  const stepCount = distanceKm / 0.05;
  return Array.from({ length: stepCount + 1 }, (_fix, step) => ({
    ...offsetFromCenter({ northKm: step * 0.05 }),
    ageMs: finalAgeMs + (stepCount - step) * 5_000,
  }));
};

describeRides('ride:join', (fixture) => {
  test('omits a ride that is still at knownVersion', async () => {
    const { rider, params } = await fixture.createRide('accepted');
    const { version } = await rider.call('getRide', { params });

    const { ride } = await rider.socket.emit('ride:join', { rideId: params.id, knownVersion: version });

    assert.equal(ride, null);
  });

  test('returns a ride that has changed since knownVersion', async () => {
    const { rider, driver, params } = await fixture.createRide('accepted');
    const { version } = await rider.call('getRide', { params });
    await driver.call('arriveAtPickup', { params, body: {} });

    const { ride } = await rider.socket.emit('ride:join', { rideId: params.id, knownVersion: version });

    assert.equal(ride?.status, 'arrived');
  });

  test('refuses an outsider who names the current version', async () => {
    const { rider, params } = await fixture.createRide('accepted');
    const { version } = await rider.call('getRide', { params });
    const outsider = await (await fixture.server.createRider()).connect();

    await assertRefusal(
      outsider.emit('ride:join', { rideId: params.id, knownVersion: version }),
      'not_found',
    );
  });
});

describeRides('transitions', (fixture) => {
  test('the rider receives each status in order', async () => {
    const { rider } = await fixture.createRide('completed');

    await rider.socket.waitForEvent('ride:status', ({ status }) => status === 'completed');

    assert.deepEqual(
      rider.socket.listEvents('ride:status').map(({ status }) => status),
      ['searching', 'accepted', 'arrived', 'in_progress', 'completed'],
    );
  });

  test('repeating a transition changes nothing', async () => {
    const { driver, params } = await fixture.createRide('completed');
    const ride = await driver.call('getRide', { params });

    for (const route of ['arriveAtPickup', 'startRide', 'completeRide'] as const) {
      assert.deepEqual(await driver.call(route, { params, body: {} }), ride);
    }
  });

  for (const route of ['startRide', 'completeRide'] as const) {
    test(`${route} is refused before the arrival`, async () => {
      const { driver, params } = await fixture.createRide('accepted');

      await assertRefusal(driver.call(route, { params, body: {} }), 'invalid_ride_status');
    });
  }

  test("the rider cannot make the driver's transitions", async () => {
    const { rider, params } = await fixture.createRide('accepted');

    await assertRefusal(rider.call('arriveAtPickup', { params, body: {} }), 'wrong_role');
  });

  test('a driver cannot go offline during a ride', async () => {
    const { driver } = await fixture.createRide('accepted');

    await assertRefusal(driver.call('setAvailability', { body: { online: false } }), 'ride_active');
  });

  test('the route changes once the driver leaves it', async () => {
    const { rider, driver, params } = await fixture.createRide('accepted');
    await fixture.moveDriver(driver, offsetFromCenter({ northKm: 2 }));

    const { navigation } = await rider.call('rerouteRide', { params });

    assert.equal(navigation?.distanceKm.toFixed(1), '2.0');
  });

  test('the route stays while the driver is on it', async () => {
    const { rider, driver, params } = await fixture.createRide('accepted');
    await fixture.moveDriver(driver, offsetFromCenter({ eastKm: 0.5 }));

    assert.equal((await rider.call('rerouteRide', { params })).version, 2);
  });
});

describeRides('the final fare', (fixture) => {
  test('follows the driven distance and time', async () => {
    const { driver, params } = await fixture.createRide('in_progress');
    fixture.server.time.advance(400_000);

    const ride = await driver.call('completeRide', { params, body: { positions: buildTrace(4) } });

    assert.equal(ride.fareFinal, 7.67);
  });

  test('uses the quoted distance without a trace', async () => {
    const { driver, params } = await fixture.createRide('completed');

    assert.equal((await driver.call('getRide', { params })).fareBreakdown?.distanceKm, 6);
  });

  test('leaves out the delay of Start and Complete tapped without signal', async () => {
    const { driver, params } = await fixture.createRide('arrived');
    fixture.server.time.advance(1_000_000);
    await driver.call('uploadPositions', { body: { positions: buildTrace(4, 500_000) } });

    await driver.call('startRide', { params, body: { ageMs: 900_000 } });
    const ride = await driver.call('completeRide', { params, body: { ageMs: 500_000 } });

    assert.equal(ride.fareFinal, 7.67);
  });

  test('does not start before the arrival, whatever age the tap claims', async () => {
    const { driver, params } = await fixture.createRide('arrived');

    const ride = await driver.call('startRide', { params, body: { ageMs: 3_600_000 } });

    assert.equal(ride.startedAt, ride.arrivedAt);
  });
});

describeRides('the pickup PIN', (fixture) => {
  const createRideWithPin = async () => {
    const rider = await fixture.addRider();
    await rider.call('updatePrivacyPrefs', { body: { requirePickupPin: true } });
    const { driver, params } = await fixture.createRide('arrived', { rider });
    const pin = (await rider.call('getRide', { params })).pickupPin ?? '';
    const startWith = (enteredPin?: string) =>
      driver.call('startRide', { params, body: { pin: enteredPin } });
    return { driver, params, pin, wrongPin: pin === '0000' ? '1111' : '0000', startWith };
  };

  test('is hidden from the driver', async () => {
    const { driver, params } = await createRideWithPin();

    assert.equal((await driver.call('getRide', { params })).pickupPin, null);
  });

  test('is required to start', async () => {
    const { startWith } = await createRideWithPin();

    await assertRefusal(startWith(), 'wrong_pin');
  });

  test('starts the ride when it matches', async () => {
    const { pin, startWith } = await createRideWithPin();

    assert.equal((await startWith(pin)).status, 'in_progress');
  });

  test('locks after five wrong entries', async () => {
    const { pin, wrongPin, startWith } = await createRideWithPin();

    for (let attempt = 0; attempt < 5; attempt += 1) await assertRefusal(startWith(wrongPin), 'wrong_pin');

    await assertRefusal(startWith(pin), 'pin_locked');
  });
});

describeRides('a ride that does not end', (fixture) => {
  test('cannot be ended by the rider while it runs normally', async () => {
    const { rider, params } = await fixture.createRide('in_progress');
    await fixture.advanceTime(38 * 60_000);

    await assertRefusal(rider.call('completeRide', { params, body: {} }), 'invalid_ride_status');
  });

  test('can be ended by the rider after twice its quoted duration plus 15 min', async () => {
    const { rider, params } = await fixture.createRide('in_progress');
    await fixture.advanceTime(39 * 60_000 + 1_000);

    assert.equal((await rider.call('completeRide', { params, body: {} })).status, 'completed');
  });

  test("is billed up to the last position when the driver's phone dies", async () => {
    const { rider, driver, params } = await fixture.createRide('in_progress');
    fixture.server.time.advance(400_000);
    await driver.call('uploadPositions', { body: { positions: buildTrace(4) } });
    fixture.server.time.advance(300_000);

    assert.equal((await rider.call('completeRide', { params, body: {} })).fareFinal, 7.67);
  });

  for (const [status, expectedStatus] of [
    ['accepted', 'cancelled'],
    ['in_progress', 'completed'],
  ] as const) {
    test(`goes from ${status} to ${expectedStatus} after 6 h`, async () => {
      const { rider, params } = await fixture.createRide(status);

      await fixture.server.advanceTime(6 * 3_600_000);

      assert.equal((await rider.call('getRide', { params })).status, expectedStatus);
    });
  }

  test('reminds a driver who leaves the drop-off', async () => {
    const { driver } = await fixture.createRide('in_progress');
    await fixture.moveDriver(driver, offsetFromCenter({ northKm: 6 }));

    await fixture.moveDriver(driver, offsetFromCenter({ northKm: 6.5 }));

    const push = await driver.socket.waitForEvent('push:message', ({ kind }) => kind === 'ride_status');
    assert.equal(push.title, 'Did you finish the ride?');
  });
});
