import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { describeRides, type FixtureRide } from '@sameway/dev-backend/testing/rideFixture';

const buildMessage = async ({ rider, params }: FixtureRide, text = 'I’m here') => {
  const { assignmentId } = await rider.call('getRide', { params });
  return { rideId: params.id, assignmentId: assignmentId ?? '', clientId: crypto.randomUUID(), text };
};

describeRides('chat', (fixture) => {
  test('delivers text exactly as typed', async () => {
    const ride = await fixture.createRide('accepted');
    const text = '<b>مرحبا</b> 👋🏽 "; DROP TABLE messages';

    await ride.rider.socket.emit('chat:send', await buildMessage(ride, text));

    assert.equal((await ride.driver.socket.waitForEvent('chat:message')).text, text);
  });

  test('counts length in code points after trimming', async () => {
    const ride = await fixture.createRide('accepted');
    const text = '👋'.repeat(500);

    const { message } = await ride.rider.socket.emit('chat:send', await buildMessage(ride, ` ${text} `));

    assert.equal(message.text, text);
  });

  for (const [description, text] of [
    ['501 characters', 'a'.repeat(501)],
    ['only spaces', '  '],
  ]) {
    test(`refuses a message of ${description}`, async () => {
      const ride = await fixture.createRide('accepted');

      await assertRefusal(
        ride.rider.socket.emit('chat:send', await buildMessage(ride, text)),
        'invalid_request',
      );
    });
  }

  test('stores a resent message once, even after the ride has ended', async () => {
    const ride = await fixture.createRide('in_progress');
    const input = await buildMessage(ride);
    const { message } = await ride.rider.socket.emit('chat:send', input);
    await ride.driver.call('completeRide', { params: ride.params, body: {} });

    await ride.rider.socket.emit('chat:send', input);

    assert.deepEqual((await ride.driver.call('listMessages', { params: ride.params, query: {} })).items, [
      message,
    ]);
  });

  test('is read-only after the ride', async () => {
    const ride = await fixture.createRide('completed');

    await assertRefusal(ride.rider.socket.emit('chat:send', await buildMessage(ride)), 'chat_closed');
  });

  test('is no longer served 24 h after the ride', async () => {
    const { rider, params } = await fixture.createRide('completed');

    fixture.server.time.advance(24 * 3_600_000);

    await assertRefusal(rider.call('listMessages', { params, query: {} }), 'not_found');
  });

  test('keeps sent and queued messages from a replacement driver', async () => {
    const ride = await fixture.createRide('accepted');
    await ride.rider.socket.emit('chat:send', await buildMessage(ride));
    const queuedMessage = await buildMessage(ride);
    await ride.driver.call('cancelRide', { params: ride.params, body: {} });
    const secondDriver = await fixture.addOnlineDriver();
    await fixture.respondToOffer(secondDriver, 'accepted');

    await assertRefusal(ride.rider.socket.emit('chat:send', queuedMessage), 'chat_closed');

    assert.deepEqual((await secondDriver.call('listMessages', { params: ride.params, query: {} })).items, []);
  });

  test("marks only the other party's messages as read", async () => {
    const ride = await fixture.createRide('accepted');
    await ride.rider.socket.emit('chat:send', await buildMessage(ride));
    const { message } = await ride.driver.socket.emit('chat:send', await buildMessage(ride));

    await ride.driver.socket.emit('chat:read', message);

    const { items } = await ride.rider.call('listMessages', { params: ride.params, query: {} });
    assert.deepEqual(
      items.map(({ readAt }) => readAt !== null),
      [true, false],
    );
  });
});

describeRides('pushes', (fixture) => {
  const listPushKinds = (userId: string) =>
    fixture.server.pushes.filter((push) => push.userId === userId).map((push) => push.payload.kind);

  test('tell the rider about each status that the driver causes', async () => {
    const { rider } = await fixture.createRide('arrived');

    const titles = fixture.server.pushes
      .filter(({ userId }) => userId === rider.id)
      .map(({ payload }) => payload.title);

    assert.deepEqual(titles, ['Daniel is on the way', 'Daniel has arrived']);
  });

  for (const [privacyChange, expectedKinds] of [
    [{ pushRideUpdates: false }, ['offer', 'chat']],
    [{ pushChat: false }, ['offer', 'ride_status']],
  ] as const) {
    test(`with ${JSON.stringify(privacyChange)} a driver gets ${expectedKinds.join(' and ')}`, async () => {
      const driver = await fixture.addOnlineDriver();
      await driver.call('updatePrivacyPrefs', { body: privacyChange });
      const ride = await fixture.createRide('accepted', { driver });

      await ride.rider.socket.emit('chat:send', await buildMessage(ride));
      await ride.rider.call('cancelRide', { params: ride.params, body: {} });

      assert.deepEqual(listPushKinds(driver.id), expectedKinds);
    });
  }
});
