import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { DELETED_USER_NAME, type Role } from '@sameway/contracts';
import { sendRouteRequest } from '@sameway/dev-backend/api/apiClient';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import {
  createRideFixture,
  DROPOFF,
  PICKUP,
  type ConnectedUser,
} from '@sameway/dev-backend/testing/rideFixture';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import { createUniquePhone, type TestUser } from '@sameway/dev-backend/testing/testUsers';
import { createJpegBody } from './createImage';

let server: TestServer;
before(async () => (server = await startTestServer()));
after(() => server.stop());

const ROLES: Role[] = ['rider', 'driver'];
const getOtherRole = (role: Role) => (role === 'rider' ? 'driver' : 'rider');

let nextUserNumber = 100;

/** Every text is unique to the user, so a search for it cannot match anything else. */
const createUserWithData = async (role: Role) => {
  const suffix = `X${nextUserNumber++}`;
  const texts = {
    firstName: `First${suffix}`,
    surname: `Surname${suffix}`,
    contactName: `Contact${suffix}`,
    contactPhone: createUniquePhone().slice(1),
    addressName: `Address${suffix}`,
    cardLabel: `Card${suffix}`,
    message: `Message${suffix}`,
    comment: `Comment${suffix}`,
    noteOrPlate: `Detail${suffix}`,
  };
  const displayName = `${texts.firstName} ${texts.surname}`;
  const user = await (role === 'rider'
    ? server.createRider({ displayName })
    : server.createDriver({ displayName, vehicle: { plate: texts.noteOrPlate } }));

  const { photoUrl } = await user.call('uploadUserPhoto', { body: await createJpegBody() });
  if (role === 'driver') await user.call('uploadVehiclePhoto', { body: await createJpegBody() });
  const contact = await user.call('addTrustedContact', {
    body: { name: texts.contactName, phone: `+${texts.contactPhone}` },
  });
  await user.call('addSavedAddress', {
    body: { kind: 'home', name: texts.addressName, address: { ...PICKUP, label: 'Market Square 1' } },
  });
  const card = await user.call('addCardLabel', { body: { label: texts.cardLabel } });
  await user.call('setDefaultPaymentMethod', { params: { id: card.id } });
  await user.call('updatePrivacyPrefs', { body: { requirePickupPin: true } });
  await server.anonymous.call('requestCode', { body: { phone: user.phone } });

  return { user, card, contact, photoUrl: photoUrl!, texts: { ...texts, phone: user.phone.slice(1) } };
};

const connectAndRecord = async (user: TestUser, responses: unknown[]): Promise<ConnectedUser> => ({
  ...user,
  socket: await user.connect(),
  call: async (name, request) => {
    const response = await user.call(name, request);
    responses.push(response);
    return response;
  },
});

/** Runs a ride that uses every feature, and records what each party and a share viewer receive. */
const runRideWithEveryFeature = async () => {
  const parties = { rider: await createUserWithData('rider'), driver: await createUserWithData('driver') };
  const responses = { rider: [] as unknown[], driver: [] as unknown[] };
  const users = {
    rider: await connectAndRecord(parties.rider.user, responses.rider),
    driver: await connectAndRecord(parties.driver.user, responses.driver),
  };

  const sockets = { rider: users.rider.socket, driver: users.driver.socket };

  const fixture = createRideFixture(server);
  await users.driver.call('setAvailability', { body: { online: true } });
  await fixture.moveDriver(users.driver, PICKUP);
  const request = { pickupNote: parties.rider.texts.noteOrPlate, paymentMethodId: parties.rider.card.id };
  const { params } = await fixture.createRide('arrived', { ...users, request });
  const { id: rideId, assignmentId, pickupPin } = await users.rider.call('getRide', { params });
  const link = await users.rider.call('createShareLink', {
    params,
    body: { contactId: parties.rider.contact.id },
  });
  const viewer = await server.connectShareViewer(link.token);
  await viewer.waitForEvent('share:trip');

  for (const role of ROLES) {
    await sockets[role].emit('presence:update', PICKUP);
    const message = {
      rideId,
      assignmentId: assignmentId!,
      clientId: role,
      text: parties[role].texts.message,
    };
    responses[role].push(
      await sockets[role].emit('chat:send', message),
      await sockets[role].emit('ride:join', { rideId }),
    );
    await users[role].call('getUserState', {});
    await users[role].call('listNearbyDrivers', { query: PICKUP });
  }
  await users.driver.call('startRide', { params, body: { pin: pickupPin! } });
  server.time.advance(720_000);
  await sockets.driver.emit('presence:update', DROPOFF);
  await users.driver.call('completeRide', { params, body: {} });
  await users.driver.call('confirmPayment', { params, body: { isPaymentReceived: true } });
  await viewer.waitForDisconnect();

  for (const role of ROLES) {
    await sockets[role].waitForEvent('ride:status', ({ status }) => status === 'completed');
    await users[role].call('rateRide', { params, body: { stars: 5, comment: parties[role].texts.comment } });
  }
  for (const role of ROLES) {
    await users[role].call('getRide', { params });
    await users[role].call('listMessages', { params, query: {} });
    await users[role].call('listRides', { query: {} });
    await users[role].call('listPayments', { query: {} });
    await users[role].call('getEarnings', { query: {} });
  }

  const getReceivedText = (role: Role) => JSON.stringify([responses[role], sockets[role].events]);
  return { parties, sockets, params, getReceivedText, viewerText: JSON.stringify(viewer.events) };
};

const listMatches = (text: string, candidates: string[]) =>
  candidates.filter((candidate) => text.includes(candidate));

const readAllTables = async () => {
  const tables = await server.sql.queryRows<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'spatial_ref_sys'",
  );
  const rows = [];
  for (const { name } of tables)
    rows.push(await server.sql.queryRows(`SELECT row::text FROM ${name} AS row`));
  return JSON.stringify(rows);
};

describe('over a whole ride', () => {
  let ride: Awaited<ReturnType<typeof runRideWithEveryFeature>>;
  before(async () => (ride = await runRideWithEveryFeature()));

  for (const role of ROLES) {
    test(`the ${role} receives the other party's first name, and no surname, number or private list`, () => {
      const { firstName, surname, phone, contactName, contactPhone, addressName, cardLabel } =
        ride.parties[getOtherRole(role)].texts;

      const matches = listMatches(ride.getReceivedText(role), [
        firstName,
        surname,
        phone,
        contactName,
        contactPhone,
        addressName,
        cardLabel,
      ]);

      assert.deepEqual(matches, [firstName]);
    });

    test(`the ${role}'s export holds all of their own texts`, async () => {
      const { user, texts } = ride.parties[role];

      const exportText = JSON.stringify(await user.call('exportData', {}));

      assert.deepEqual(listMatches(exportText, Object.values(texts)), Object.values(texts));
    });

    test(`the ${role}'s export holds nothing of the other party`, async () => {
      const otherParty = ride.parties[getOtherRole(role)];

      const exportText = JSON.stringify(await ride.parties[role].user.call('exportData', {}));

      assert.deepEqual(listMatches(exportText, [...Object.values(otherParty.texts), otherParty.user.id]), []);
    });
  }

  test("a share viewer receives the driver's first name and plate, and no other text", () => {
    const { rider, driver } = ride.parties;

    const matches = listMatches(ride.viewerText, [
      ...Object.values(rider.texts),
      ...Object.values(driver.texts),
    ]);

    assert.deepEqual(matches, [driver.texts.firstName, driver.texts.noteOrPlate]);
  });
});

for (const role of ROLES) {
  describe(`after a ${role} deletes the account`, () => {
    let ride: Awaited<ReturnType<typeof runRideWithEveryFeature>>;
    let tablesBeforeDeletion: string;
    before(async () => {
      ride = await runRideWithEveryFeature();
      tablesBeforeDeletion = await readAllTables();
      await ride.parties[role].user.call('deleteAccount', {});
    });

    test('no table holds its name, phone, plate or texts', async () => {
      const texts = Object.values(ride.parties[role].texts);
      assert.deepEqual(listMatches(tablesBeforeDeletion, texts), texts);

      assert.deepEqual(listMatches(await readAllTables(), texts), []);
    });

    test('its photos are gone', async () => {
      const { user, photoUrl } = ride.parties[role];

      assert.equal((await fetch(photoUrl)).status, 404);
      assert.deepEqual(await server.sql.queryRows('SELECT id FROM photos WHERE user_id = $1', [user.id]), []);
    });

    test('the other party still sees the paid ride, with "Deleted user"', async () => {
      const remainingRide = await ride.parties[getOtherRole(role)].user.call('getRide', {
        params: ride.params,
      });

      assert.deepEqual(
        [remainingRide[role]?.displayName, remainingRide.payment?.status],
        [DELETED_USER_NAME, 'paid'],
      );
    });

    test('its tokens and its socket no longer work', async () => {
      const { user } = ride.parties[role];

      assert.equal(
        (await sendRouteRequest(server.url, 'listRides', {}, user.getTokens().accessToken)).status,
        401,
      );
      await assertRefusal(user.refreshTokens(), 'invalid_refresh_token');
      assert.equal(await ride.sockets[role].waitForDisconnect(), 'io server disconnect');
    });

    test('its number signs up as a new account', async () => {
      const { user } = ride.parties[role];

      const newUser = await server.createRider({ phone: user.phone });

      assert.notEqual(newUser.id, user.id);
      assert.deepEqual((await newUser.call('listRides', { query: {} })).items, []);
    });
  });
}

test('neither party can delete the account during a ride', async () => {
  const { rider, driver } = await createRideFixture(server).createRide('accepted');

  await assertRefusal(rider.call('deleteAccount', {}), 'ride_active');
  await assertRefusal(driver.call('deleteAccount', {}), 'ride_active');
});
