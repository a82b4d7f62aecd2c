import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { createTestStorage, STORAGE_KINDS, type TestStorage } from '@sameway/dev-backend/testing/testStorage';
import { createUniquePhone, TEST_VEHICLE } from '@sameway/dev-backend/testing/testUsers';
import { createAccount } from '../../src/core/accounts/createAccount';
import type { Database } from '../../src/ports/Database';

const NOW = new Date('2026-03-01T12:00:00Z');
const LATER = new Date('2026-03-02T12:00:00Z');

for (const kind of STORAGE_KINDS) {
  describe(`account repositories in ${kind}`, () => {
    let storage: TestStorage;
    let database: Database;
    before(async () => {
      storage = await createTestStorage(kind);
      database = storage.database;
    });
    after(() => storage.close());

    const insertUser = () => createAccount(database, createUniquePhone(), NOW);
    const insertContact = async (userId: string, name: string) => {
      const contact = { id: randomUUID(), name, phone: createUniquePhone() };
      await database.trustedContacts.insert(userId, contact);
      return contact;
    };
    const insertSession = async (expiresAt = LATER) => {
      const session = {
        id: randomUUID(),
        userId: (await insertUser()).id,
        generation: 3,
        createdAt: NOW,
        expiresAt,
      };
      await database.sessions.insert(session);
      return session;
    };

    test('find an inserted user by id, by ids, by phone and under a lock', async () => {
      const user = await insertUser();

      assert.deepEqual(await database.users.findById(user.id), user);
      assert.deepEqual(await database.users.findByIds([user.id, user.id, randomUUID()]), [user]);
      assert.deepEqual(await database.users.findByPhone(user.phone!), user);
      assert.deepEqual(await database.runTransaction(({ users }) => users.lockById(user.id)), user);
    });

    test('return null for an unknown user', async () => {
      assert.equal(await database.users.findById(randomUUID()), null);
      assert.equal(await database.users.findByPhone(createUniquePhone()), null);
    });

    test("clear a user's null members and keep the undefined ones", async () => {
      const user = await insertUser();
      await database.users.update(user.id, { role: 'driver' });

      await database.users.update(user.id, { role: undefined, phone: null });

      assert.deepEqual(await database.users.findById(user.id), { ...user, role: 'driver', phone: null });
    });

    test('store the rating and the privacy settings', async () => {
      const user = await insertUser();
      const privacy = { ...user.privacy, firstNameOnly: false, requirePickupPin: true };
      const rating = { ratingAvg: 13 / 3, ratingCount: 3 };

      await database.users.setRating(user.id, rating);
      await database.users.savePrivacy(user.id, privacy);

      assert.deepEqual(await database.users.findById(user.id), { ...user, ...rating, privacy });
    });

    test('replace and remove the vehicle', async () => {
      const { id: driverId } = await insertUser();
      const vehicle = { ...TEST_VEHICLE, id: randomUUID(), driverId, photoId: null };
      await database.users.saveVehicle(vehicle);

      await database.users.saveVehicle({ ...vehicle, plate: 'NEW 1' });
      assert.deepEqual((await database.users.findById(driverId))?.vehicle, { ...vehicle, plate: 'NEW 1' });

      await database.users.removeVehicle(driverId);
      assert.equal((await database.users.findById(driverId))?.vehicle, null);
    });

    test('keep the order of a list after an update', async () => {
      const user = await insertUser();
      const [first, second] = [await insertContact(user.id, 'B'), await insertContact(user.id, 'A')];

      await database.trustedContacts.update(user.id, { ...first, name: 'C' });

      assert.deepEqual(await database.trustedContacts.listByUser(user.id), [{ ...first, name: 'C' }, second]);
    });

    test("leave another user's list unchanged", async () => {
      const [owner, otherUser] = [await insertUser(), await insertUser()];
      const contact = await insertContact(owner.id, 'A');

      await database.trustedContacts.update(otherUser.id, { ...contact, name: 'B' });
      await database.trustedContacts.remove(otherUser.id, contact.id);
      await database.trustedContacts.removeByUser(otherUser.id);

      assert.deepEqual(await database.trustedContacts.listByUser(owner.id), [contact]);
    });

    test('return a saved address as it was stored', async () => {
      const user = await insertUser();
      const address = {
        id: randomUUID(),
        kind: 'home' as const,
        name: 'Home',
        address: { lat: 1.5, lng: -2.25, label: 'Straße "1"' },
      };

      await database.savedAddresses.insert(user.id, address);

      assert.deepEqual(await database.savedAddresses.listByUser(user.id), [address]);
    });

    test("store a photo's bytes until its user's photos are removed", async () => {
      const photo = { id: randomUUID(), userId: (await insertUser()).id, jpeg: Buffer.from([0, 255, 7]) };
      await database.photos.insert(photo);
      assert.deepEqual(await database.photos.findJpeg(photo.id), photo.jpeg);

      await database.photos.removeByUser(photo.userId);

      assert.equal(await database.photos.findJpeg(photo.id), null);
    });

    test('create a code record on the first lock and keep it on the next', async () => {
      const phone = createUniquePhone();
      const record = await database.signInCodes.lockByPhone(phone, NOW);
      await database.signInCodes.update({ ...record, failureCount: 2 });

      assert.deepEqual(await database.signInCodes.lockByPhone(phone, LATER), {
        phone,
        codeHash: null,
        expiresAt: null,
        failureCount: 2,
        lockedUntil: null,
        updatedAt: LATER,
      });
    });

    test('remove only the code records updated before the cutoff', async () => {
      const staleRecord = await database.signInCodes.lockByPhone(createUniquePhone(), NOW);
      const recentRecord = await database.signInCodes.lockByPhone(createUniquePhone(), LATER);

      await database.signInCodes.removeUpdatedBefore(LATER);

      assert.equal(await database.signInCodes.findByPhone(staleRecord.phone), null);
      assert.deepEqual(await database.signInCodes.findByPhone(recentRecord.phone), recentRecord);
    });

    test("never lower a session's generation", async () => {
      const session = await insertSession();

      await database.sessions.advanceGeneration(session.id, 5, LATER);
      await database.sessions.advanceGeneration(session.id, 4, NOW);

      assert.deepEqual(await database.sessions.findById(session.id), { ...session, generation: 5 });
    });

    test('remove only the expired sessions', async () => {
      const [expiredSession, liveSession] = [await insertSession(NOW), await insertSession(LATER)];

      await database.sessions.removeExpired(NOW);

      assert.deepEqual(await database.sessions.listMissingIds([expiredSession.id, liveSession.id]), [
        expiredSession.id,
      ]);
    });

    test('roll a rejected transaction back', async () => {
      const phone = createUniquePhone();

      const transaction = database.runTransaction(async (repositories) => {
        await createAccount(repositories, phone, NOW);
        throw new Error('rejected');
      });

      await assert.rejects(transaction, /rejected/);
      assert.equal(await database.users.findByPhone(phone), null);
    });
  });
}
