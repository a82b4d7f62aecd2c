import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { offsetFromCenter } from '@sameway/dev-backend/testing/fixtureCity';
import { describeRides } from '@sameway/dev-backend/testing/rideFixture';

describeRides('share links', (fixture) => {
  const createSharedRide = async (status: 'accepted' | 'in_progress') => {
    const ride = await fixture.createRide(status);
    const { token } = await ride.rider.call('createShareLink', { params: ride.params, body: {} });
    const viewer = await fixture.server.connectShareViewer(token);
    await viewer.waitForEvent('share:trip');
    return { ...ride, token, viewer };
  };

  test("relay the car's position", async () => {
    const { driver, viewer } = await createSharedRide('in_progress');
    const point = offsetFromCenter({ northKm: 1 });

    await fixture.moveDriver(driver, point);

    assert.equal((await viewer.waitForEvent('share:position')).lat, point.lat);
  });

  test('stop relaying the moment that they are revoked', async () => {
    const { rider, driver, token, viewer } = await createSharedRide('in_progress');

    await rider.call('revokeShareLink', { params: { token } });
    await fixture.moveDriver(driver, offsetFromCenter({ northKm: 1 }));

    await viewer.waitForDisconnect();
    assert.deepEqual(viewer.events.slice(1), [{ name: 'share:trip', payload: { status: 'ended' } }]);
  });

  test('end with the ride', async () => {
    const { driver, params, viewer } = await createSharedRide('in_progress');

    await driver.call('completeRide', { params, body: {} });

    await viewer.waitForDisconnect();
    assert.deepEqual(viewer.listEvents('share:trip').at(-1), { status: 'ended' });
  });

  test('follow the ride to a replacement driver', async () => {
    const { driver, params, viewer } = await createSharedRide('accepted');
    await driver.call('cancelRide', { params, body: {} });

    await fixture.respondToOffer(await fixture.addOnlineDriver({ displayName: 'Ines Duarte' }), 'accepted');

    const trip = await viewer.waitForEvent(
      'share:trip',
      (update) => update.status === 'accepted' && update.version > 2,
    );
    assert.equal(trip.status === 'accepted' && trip.driverFirstName, 'Ines');
  });

  test('are reused when the rider shares again', async () => {
    const { rider, params, token } = await createSharedRide('accepted');

    assert.equal((await rider.call('createShareLink', { params, body: {} })).token, token);
  });

  test('are limited to five', async () => {
    const { rider, params } = await fixture.createRide('accepted');
    for (let index = 0; index < 5; index += 1) {
      const contact = await rider.call('addTrustedContact', {
        body: { name: 'Contact', phone: `+4670123456${index}` },
      });
      await rider.call('createShareLink', { params, body: { contactId: contact.id } });
    }

    await assertRefusal(rider.call('createShareLink', { params, body: {} }), 'limit_reached');
  });

  test('can all be revoked at once', async () => {
    const { rider, params } = await createSharedRide('accepted');

    await rider.call('revokeAllShareLinks', { params });

    assert.deepEqual((await rider.call('listShareLinks', { params })).items, []);
  });

  test('cannot be revoked by the driver', async () => {
    const { driver, token } = await createSharedRide('accepted');

    await assertRefusal(driver.call('revokeShareLink', { params: { token } }), 'not_found');
  });
});
