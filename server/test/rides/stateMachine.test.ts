import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ApiError, HTTP_STATUS_BY_ERROR_CODE, type RideStatus } from '@sameway/contracts';
import { describeRides, type ConnectedUser } from '@sameway/dev-backend/testing/rideFixture';
import fc from 'fast-check';

const ALLOWED_TRANSITIONS: Record<RideStatus, RideStatus[]> = {
  searching: ['accepted', 'cancelled', 'expired'],
  accepted: ['arrived', 'searching', 'cancelled'],
  arrived: ['in_progress', 'searching', 'cancelled'],
  in_progress: ['completed'],
  completed: [],
  cancelled: [],
  expired: [],
};

const INVARIANT_VIOLATIONS = `
  SELECT 'two active rides' FROM rides, unnest(ARRAY[rider_id, driver_id]) user_id
    WHERE ended_at IS NULL AND user_id IS NOT NULL GROUP BY user_id HAVING count(*) > 1
  UNION ALL SELECT 'two pending offers' FROM offers, unnest(ARRAY[ride_id, driver_id]) owner_id
    WHERE response = 'pending' GROUP BY owner_id HAVING count(*) > 1
  UNION ALL SELECT 'offer for a ride that is not searching' FROM offers JOIN rides ON rides.id = ride_id
    WHERE response = 'pending' AND status <> 'searching'
  UNION ALL SELECT 'offer to a driver on a ride' FROM offers JOIN rides USING (driver_id)
    WHERE response = 'pending' AND ended_at IS NULL
  UNION ALL SELECT 'offline driver on a ride' FROM rides LEFT JOIN driver_availability USING (driver_id)
    WHERE ended_at IS NULL AND rides.driver_id IS NOT NULL AND listing_id IS NULL
  UNION ALL SELECT 'completed ride without a payment' FROM rides LEFT JOIN payments ON ride_id = rides.id
    WHERE rides.status = 'completed' AND payments.id IS NULL`;

const RECORD_TRANSITIONS = [
  'CREATE TABLE transitions (previous_status text, next_status text)',
  `CREATE FUNCTION record_transition() RETURNS trigger LANGUAGE plpgsql AS $$
   BEGIN INSERT INTO transitions VALUES (OLD.status, NEW.status); RETURN NEW; END $$`,
  `CREATE TRIGGER record_transition AFTER UPDATE ON rides FOR EACH ROW
   WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_transition()`,
];

const commandArbitrary = fc.record({
  name: fc.constantFrom(
    ...(['request', 'request', 'accept', 'accept', 'decline', 'progress', 'progress', 'progress'] as const),
    ...(['cancelAsRider', 'cancelAsDriver', 'goOffline', 'goOnline', 'goOnline', 'wait'] as const),
  ),
  userIndex: fc.constantFrom(0 as const, 1 as const),
  durationMs: fc.constantFrom(1_000, 20_000, 60_000, 300_000),
});

describeRides(
  'the ride state machine',
  (fixture) => {
    const callOnActiveRide = async (user: ConnectedUser, isCancellation: boolean) => {
      const { activeRide } = await user.call('getUserState', {});
      if (!activeRide) return;
      const params = { id: activeRide.id };
      const nextRoutes = { accepted: 'arriveAtPickup', arrived: 'startRide' } as const;
      const { status } = activeRide;
      if (isCancellation) await user.call('cancelRide', { params, body: { acceptedFee: 5 } });
      else
        await user.call(status === 'accepted' || status === 'arrived' ? nextRoutes[status] : 'completeRide', {
          params,
          body: {},
        });
    };

    const respondIfOffered = async (driver: ConnectedUser, response: 'accepted' | 'declined') => {
      const offer = await fixture.findOffer(driver);
      if (offer) await driver.socket.emit('offer:respond', { offerId: offer.id, response });
    };

    const ignoreRefusal = (error: unknown) => {
      if (!(error instanceof ApiError) || HTTP_STATUS_BY_ERROR_CODE[error.code] >= 500) throw error;
    };

    test('holds its invariants under random concurrent commands', async () => {
      const { sql } = fixture.server;
      for (const statement of RECORD_TRANSITIONS) await sql.execute(statement);
      const riders = [await fixture.addRider(), await fixture.addRider()] as const;
      const drivers = [
        await fixture.addOnlineDriver(),
        await fixture.addOnlineDriver({ distanceKm: 2 }),
      ] as const;
      const createCommands = (userIndex: 0 | 1, durationMs: number) => ({
        request: () => fixture.requestRide(riders[userIndex]),
        accept: () => respondIfOffered(drivers[userIndex], 'accepted'),
        decline: () => respondIfOffered(drivers[userIndex], 'declined'),
        progress: () => callOnActiveRide(drivers[userIndex], false),
        cancelAsRider: () => callOnActiveRide(riders[userIndex], true),
        cancelAsDriver: () => callOnActiveRide(drivers[userIndex], true),
        goOffline: () => drivers[userIndex].call('setAvailability', { body: { online: false } }),
        goOnline: () => drivers[userIndex].call('setAvailability', { body: { online: true } }),
        wait: () => fixture.advanceTime(durationMs),
      });
      const batchesArbitrary = fc.array(fc.array(commandArbitrary, { minLength: 1, maxLength: 4 }), {
        minLength: 20,
        maxLength: 20,
      });

      await fc.assert(
        fc.asyncProperty(batchesArbitrary, async (batches) => {
          for (const batch of batches) {
            await Promise.all(
              batch.map(({ name, userIndex, durationMs }) =>
                createCommands(userIndex, durationMs)[name]().catch(ignoreRefusal),
              ),
            );
            await fixture.advanceTime(1);
            assert.deepEqual(await sql.queryRows(INVARIANT_VIOLATIONS), []);
          }
        }),
        { seed: 20270110, numRuns: 10, endOnFailure: true },
      );

      const transitions = await sql.queryRows<{ previousStatus: RideStatus; nextStatus: RideStatus }>(
        'SELECT DISTINCT previous_status, next_status FROM transitions',
      );
      assert.ok(transitions.some(({ nextStatus }) => nextStatus === 'completed'));
      assert.deepEqual(
        transitions.filter((row) => !ALLOWED_TRANSITIONS[row.previousStatus].includes(row.nextStatus)),
        [],
      );
    });
  },
  ['postgres'],
);
