import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeRides, type ConnectedUser } from '@sameway/dev-backend/testing/rideFixture';

describeRides('earnings', (fixture) => {
  const setClock = (time: string) =>
    fixture.advanceTime(Date.parse(time) - fixture.server.time.getNow().getTime());

  const completeRidesAt = async (times: string[]) => {
    const driver = await fixture.addOnlineDriver();
    for (const time of times) {
      await setClock(time);
      await fixture.createRide('completed', { driver });
    }
    return driver;
  };

  const getRideCounts = async (driver: ConnectedUser, weekOffset = 0) => {
    const { days } = await driver.call('getEarnings', { query: { weekOffset } });
    return days.map((day) => day.payments.length);
  };

  // Sessions last 90 days, so each test creates its driver after the jump to its year.
  test("split at midnight in the city's time zone", async () => {
    await setClock('2090-01-03T00:00:00Z');
    const driver = await completeRidesAt(['2090-01-03T23:59:00+01:00', '2090-01-04T00:01:00+01:00']);

    assert.deepEqual(await getRideCounts(driver), [0, 1, 1, 0, 0, 0, 0]);
  });

  test('cover all 25 hours of the day on which daylight saving ends', async () => {
    await setClock('2090-10-28T00:00:00Z');
    const driver = await completeRidesAt([
      '2090-10-29T00:01:00+02:00',
      '2090-10-29T23:59:00+01:00',
      '2090-10-30T00:01:00+01:00',
    ]);

    assert.deepEqual(await getRideCounts(driver, 1), [0, 0, 0, 0, 0, 0, 2]);
  });

  test('keep paid, pending and disputed amounts apart', async () => {
    await setClock('2091-01-03T12:00:00Z');
    const driver = await fixture.addOnlineDriver();
    for (const isPaymentReceived of [true, true, false, null]) {
      const { params } = await fixture.createRide('completed', { driver });
      if (isPaymentReceived !== null)
        await driver.call('confirmPayment', { params, body: { isPaymentReceived } });
    }

    const { totals } = await driver.call('getEarnings', { query: {} });

    assert.deepEqual(totals, [{ currency: 'EUR', paid: 16, pending: 8, disputed: 8, rideCount: 4 }]);
  });
});

describeRides(
  'earnings in two currencies',
  (fixture) => {
    test('are never summed', async () => {
      const { driver } = await fixture.createRide('completed');
      await fixture.server.sql.execute("UPDATE cities SET currency = 'SEK'");
      await fixture.server.refreshCities();
      await fixture.createRide('completed', { driver });

      const { totals } = await driver.call('getEarnings', { query: {} });

      assert.deepEqual(totals.map(({ currency, pending }) => `${pending} ${currency}`).sort(), [
        '8 EUR',
        '8 SEK',
      ]);
    });
  },
  ['postgres'],
);
