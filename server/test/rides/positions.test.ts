import assert from 'node:assert/strict';
import { test } from 'node:test';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import { describeRides, PICKUP } from '@sameway/dev-backend/testing/rideFixture';

const POINT = offsetFromCenter({ eastKm: 0.5 });

describeRides('positions', (fixture) => {
  const findStoredPosition = async (userId: string) =>
    (await fixture.server.database.positions.listByUsers([userId]))[0];

  test("a driver's fix reaches the rider", async () => {
    const { rider, driver } = await fixture.createRide('accepted');

    await driver.socket.emit('presence:update', { ...POINT, heading: 270 });

    const { lat, lng, heading } = await rider.socket.waitForEvent('ride:driver_position');
    assert.deepEqual({ lat, lng, heading }, { ...POINT, heading: 270 });
  });

  test('an older fix does not replace a newer position', async () => {
    const { driver } = await fixture.createRide('accepted');
    await driver.socket.emit('presence:update', POINT);

    await driver.socket.emit('presence:update', { ...offsetFromCenter({ eastKm: 2 }), ageMs: 10_000 });

    assert.equal((await findStoredPosition(driver.id))?.lng, POINT.lng);
  });

  test('an unknown heading keeps the previous one', async () => {
    const driver = await fixture.addOnlineDriver();
    await fixture.moveDriver(driver, { ...POINT, heading: 90 });

    await fixture.moveDriver(driver, { ...POINT, heading: -1 });

    assert.equal((await findStoredPosition(driver.id))?.heading, 90);
  });

  test('a trace keeps one fix per second, however many are uploaded', async () => {
    const { id: rideId, driver } = await fixture.createRide('in_progress');
    const start = fixture.server.time.getNow();
    fixture.server.time.advance(1_000);

    await driver.call('uploadPositions', {
      body: { positions: Array.from({ length: 1_000 }, (_fix, ageMs) => ({ ...POINT, ageMs })) },
    });

    const end = fixture.server.time.getNow();
    const trace = await fixture.server.database.positions.listTrace({
      rideId,
      driverId: driver.id,
      start,
      end,
    });
    assert.ok(trace.length === 1 || trace.length === 2, `trace has ${trace.length} fixes`);
  });

  test("an offline driver's fix is not stored", async () => {
    const driver = await fixture.server.createDriver();

    await fixture.moveDriver(driver, POINT);

    assert.equal(await findStoredPosition(driver.id), undefined);
  });

  for (const shareLocationOnlyInRide of [true, false]) {
    test(`a searching rider's fix is ${shareLocationOnlyInRide ? 'dropped' : 'stored'} with shareLocationOnlyInRide ${shareLocationOnlyInRide}`, async () => {
      const rider = await fixture.addRider();
      await rider.call('updatePrivacyPrefs', { body: { shareLocationOnlyInRide } });
      await fixture.requestRide(rider);

      await rider.socket.emit('presence:update', PICKUP);

      assert.equal((await findStoredPosition(rider.id)) === undefined, shareLocationOnlyInRide);
    });
  }

  test("the driver sees the rider's position until pickup", async () => {
    const { rider, driver, params } = await fixture.createRide('arrived');
    await rider.socket.emit('presence:update', PICKUP);
    await driver.call('startRide', { params, body: {} });

    await rider.socket.emit('presence:update', POINT);

    const { ride } = await driver.socket.emit('ride:join', { rideId: params.id });
    assert.equal(ride!.riderPosition, null);
    assert.deepEqual(
      driver.socket.listEvents('ride:rider_position').map(({ lng }) => lng),
      [PICKUP.lng],
    );
  });

  test("the rider no longer sees the driver's position after the ride", async () => {
    const { rider, driver, params } = await fixture.createRide('completed');

    await driver.socket.emit('presence:update', POINT);

    const { ride } = await rider.socket.emit('ride:join', { rideId: params.id });
    assert.deepEqual([ride!.driverPosition, rider.socket.listEvents('ride:driver_position')], [null, []]);
  });

  test("the trace and the rider's position are deleted after the ride", async () => {
    const { rider, driver, params } = await fixture.createRide('in_progress');
    await Promise.all([rider, driver].map((user) => user.socket.emit('presence:update', POINT)));
    await driver.call('completeRide', { params, body: {} });

    await fixture.server.runBackgroundTasks();

    const { tracePoints } = await fixture.server.database.rideData.findByUser(driver.id);
    assert.deepEqual([tracePoints, await findStoredPosition(rider.id)], [[], undefined]);
  });
});

describeRides(
  'after a PostgreSQL crash',
  (fixture) => {
    test("the driver's last position comes from the trace", async () => {
      const { rider, driver, params } = await fixture.createRide('in_progress');
      await fixture.moveDriver(driver, POINT);

      await fixture.server.sql.execute('TRUNCATE positions');

      assert.equal((await rider.call('getRide', { params })).driverPosition?.lng, POINT.lng);
    });
  },
  ['postgres'],
);
