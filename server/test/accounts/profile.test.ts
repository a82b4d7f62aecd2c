import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { createRideFixture } from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import { createUniquePhone, TEST_VEHICLE, type TestUser } from '@sameway/dev-backend/testing/testUsers';
import { createJpegBody } from './createImage';

let server: TestServer;
before(async () => (server = await startTestServer({ env: { SUPPORT_URL: 'mailto:help@sameway.test' } })));
after(() => server.stop());

const isOnline = async (driver: TestUser) => (await driver.call('getUserState', {})).availability.online;

test('the operator links list the configured ones', async () => {
  assert.deepEqual(await server.anonymous.call('getOperatorLinks', {}), {
    supportUrl: 'mailto:help@sameway.test',
    privacyPolicyUrl: null,
    termsUrl: null,
  });
});

describe('the profile', () => {
  test('stores a trimmed name and keeps the role', async () => {
    const rider = await server.createRider();

    const user = await rider.call('updateProfile', { body: { displayName: '  Åsa O’Neil ' } });

    assert.deepEqual([user.displayName, user.role], ['Åsa O’Neil', 'rider']);
  });

  test('refuses a blank name', async () => {
    const rider = await server.createRider();

    await assertRefusal(rider.call('updateProfile', { body: { displayName: '  ' } }), 'invalid_request');
  });

  test('sets a driver offline when the role changes', async () => {
    const driver = await createRideFixture(server).addOnlineDriver();

    await driver.call('updateProfile', { body: { role: 'rider' } });

    assert.equal(await isOnline(driver), false);
  });

  test('refuses a role change to a rider who is searching, and saves nothing', async () => {
    const rider = await server.createRider({ displayName: 'Before' });
    const ride = await createRideFixture(server).requestRide(rider);

    await assertRefusal(
      rider.call('updateProfile', { body: { role: 'driver', displayName: 'After' } }),
      'ride_active',
    );

    assert.equal((await rider.call('getUser', {})).displayName, 'Before');
    await rider.call('cancelRide', { params: { id: ride.id }, body: {} });
  });

  test('accepts a new name with the unchanged role during a ride', async () => {
    const { driver } = await createRideFixture(server).createRide('accepted');

    const user = await driver.call('updateProfile', { body: { role: 'driver', displayName: 'Renamed' } });

    assert.equal(user.displayName, 'Renamed');
  });
});

describe('the vehicle', () => {
  test('keeps its id and photo when its details change', async () => {
    const driver = await server.createDriver();
    const original = await driver.call('uploadVehiclePhoto', { body: await createJpegBody() });

    await driver.call('saveVehicle', { body: { ...TEST_VEHICLE, colour: 'Blue' } });

    assert.deepEqual((await driver.call('getUser', {})).vehicle, { ...original, colour: 'Blue' });
  });

  test('sets the driver offline when it changes', async () => {
    const driver = await createRideFixture(server).addOnlineDriver();

    await driver.call('saveVehicle', { body: { ...TEST_VEHICLE, class: 'xl' } });

    assert.equal(await isOnline(driver), false);
  });

  test('keeps the driver online when it is saved unchanged', async () => {
    const driver = await createRideFixture(server).addOnlineDriver();

    await driver.call('saveVehicle', { body: TEST_VEHICLE });

    assert.equal(await isOnline(driver), true);
    await driver.call('setAvailability', { body: { online: false } });
  });

  test('cannot change during a ride', async () => {
    const { driver } = await createRideFixture(server).createRide('accepted');

    await assertRefusal(
      driver.call('saveVehicle', { body: { ...TEST_VEHICLE, plate: 'NEW 1' } }),
      'ride_active',
    );
  });

  test('cannot get a new photo during a ride', async () => {
    const { driver } = await createRideFixture(server).createRide('accepted');

    await assertRefusal(driver.call('uploadVehiclePhoto', { body: await createJpegBody() }), 'ride_active');
  });
});

describe('a phone change', () => {
  const requestCodeBody = async (phone: string) => {
    await server.anonymous.call('requestCode', { body: { phone } });
    return { phone, code: server.smtpSink.getLatestMessage(phone)!.code };
  };

  test('moves the account to the new number and frees the old one', async () => {
    const rider = await server.createRider();
    const newPhone = createUniquePhone();

    await rider.call('changePhone', { body: await requestCodeBody(newPhone) });

    assert.equal((await server.createRider({ phone: newPhone })).id, rider.id);
    assert.notEqual((await server.createRider({ phone: rider.phone })).id, rider.id);
  });

  test('needs the code that was sent to the new number', async () => {
    const rider = await server.createRider();
    const { code } = await requestCodeBody(rider.phone);

    await assertRefusal(
      rider.call('changePhone', { body: { phone: createUniquePhone(), code } }),
      'wrong_code',
    );
  });

  test("is refused for another account's number", async () => {
    const [rider, otherRider] = [await server.createRider(), await server.createRider()];

    await assertRefusal(
      rider.call('changePhone', { body: await requestCodeBody(otherRider.phone) }),
      'phone_in_use',
    );
  });

  test('does not reveal, without the code, that a number has an account', async () => {
    const [rider, otherRider] = [await server.createRider(), await server.createRider()];

    await assertRefusal(
      rider.call('changePhone', { body: { phone: otherRider.phone, code: '123456' } }),
      'wrong_code',
    );
  });

  test('succeeds when it is retried', async () => {
    const rider = await server.createRider();
    const body = await requestCodeBody(createUniquePhone());
    await rider.call('changePhone', { body });

    assert.equal((await rider.call('changePhone', { body })).phone, body.phone);
  });
});

describe('the privacy settings', () => {
  test('start with everything on except the pickup PIN', async () => {
    const rider = await server.createRider();

    assert.deepEqual(await rider.call('getPrivacyPrefs', {}), {
      firstNameOnly: true,
      shareLocationOnlyInRide: true,
      requirePickupPin: false,
      pushRideUpdates: true,
      pushChat: true,
    });
  });

  test('keep both of two parallel changes', async () => {
    const rider = await server.createRider();

    await Promise.all([
      rider.call('updatePrivacyPrefs', { body: { pushChat: false } }),
      rider.call('updatePrivacyPrefs', { body: { requirePickupPin: true } }),
    ]);

    const { pushChat, requirePickupPin } = await rider.call('getPrivacyPrefs', {});
    assert.deepEqual({ pushChat, requirePickupPin }, { pushChat: false, requirePickupPin: true });
  });
});
