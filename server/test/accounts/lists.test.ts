import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import {
  MAX_CARD_LABEL_COUNT,
  MAX_SAVED_ADDRESS_COUNT,
  MAX_TRUSTED_CONTACT_COUNT,
  type SavedAddress,
} from '@sameway/contracts';
import { assertRefusal } from '@sameway/dev-backend/testing/assertRefusal';
import { startTestServer, type TestServer } from '@sameway/dev-backend/testing/startTestServer';
import { createUniquePhone, type TestUser } from '@sameway/dev-backend/testing/testUsers';

let server: TestServer;
let rider: TestUser;
before(async () => (server = await startTestServer()));
beforeEach(async () => (rider = await server.createRider()));
after(() => server.stop());

describe('payment methods', () => {
  const listMethods = async () => (await rider.call('listPaymentMethods', {})).items;
  const listDefaultLabels = async () =>
    (await listMethods()).filter((method) => method.isDefault).map((method) => method.label);
  const addCard = (label: string) => rider.call('addCardLabel', { body: { label } });

  test('start with cash as the default', async () => {
    assert.deepEqual(await listDefaultLabels(), ['Cash']);
  });

  test('list cash first, then the labels in the order they were added', async () => {
    await addCard('Visa 4242');
    await addCard('Amex');

    assert.deepEqual(
      (await listMethods()).map((method) => method.label),
      ['Cash', 'Visa 4242', 'Amex'],
    );
  });

  test('refuse the removal of cash', async () => {
    const [cash] = await listMethods();

    await assertRefusal(rider.call('removeCardLabel', { params: { id: cash!.id } }), 'invalid_request');
  });

  test('refuse a full card number', async () => {
    await assertRefusal(addCard('Visa 4242 4242 4242 4242'), 'invalid_request');
  });

  test('store a label once when it is added twice', async () => {
    assert.deepEqual(await addCard('Visa'), await addCard('Visa'));
  });

  test('have exactly one default', async () => {
    const { id } = await addCard('Visa');

    await rider.call('setDefaultPaymentMethod', { params: { id } });
    await rider.call('setDefaultPaymentMethod', { params: { id } });

    assert.deepEqual(await listDefaultLabels(), ['Visa']);
  });

  test('default to cash again when the default label is removed', async () => {
    const { id } = await addCard('Visa');
    await rider.call('setDefaultPaymentMethod', { params: { id } });

    await rider.call('removeCardLabel', { params: { id } });

    assert.deepEqual(await listDefaultLabels(), ['Cash']);
  });

  test('refuse an eleventh label', async () => {
    for (let index = 0; index < MAX_CARD_LABEL_COUNT; index++) await addCard(`Card ${index}`);

    await assertRefusal(addCard('Excess card'), 'limit_reached');
  });
});

describe('trusted contacts', () => {
  const listContacts = async () => (await rider.call('listTrustedContacts', {})).items;
  const addContact = (phone = createUniquePhone()) =>
    rider.call('addTrustedContact', { body: { name: 'Mum', phone } });

  test('store the number in E.164 form', async () => {
    assert.equal((await addContact('0046 70-123 45 67')).phone, '+46701234567');
  });

  test('store a contact once when it is added twice', async () => {
    assert.deepEqual(await addContact('+46701234567'), await addContact('+46 70 123 45 67'));
  });

  test('can be edited', async () => {
    const { id } = await addContact();
    const body = { name: 'Dad', phone: createUniquePhone() };

    await rider.call('updateTrustedContact', { params: { id }, body });

    assert.deepEqual(await listContacts(), [{ id, ...body }]);
  });

  test('can be removed', async () => {
    const { id } = await addContact();

    await rider.call('removeTrustedContact', { params: { id } });

    assert.deepEqual(await listContacts(), []);
  });

  test('stop at five, even when added in parallel', async () => {
    await Promise.allSettled(Array.from({ length: 8 }, () => addContact()));

    assert.equal((await listContacts()).length, MAX_TRUSTED_CONTACT_COUNT);
    await assertRefusal(addContact(), 'limit_reached');
  });
});

describe('saved addresses', () => {
  const listAddresses = async () => (await rider.call('listSavedAddresses', {})).items;
  const createBody = (kind: SavedAddress['kind'], name: string) => ({
    kind,
    name,
    address: { ...server.city.center, label: `${name} Street 1` },
  });
  const addAddress = (kind: SavedAddress['kind'], name: string) =>
    rider.call('addSavedAddress', { body: createBody(kind, name) });

  test('replace the previous home', async () => {
    await addAddress('home', 'Old');

    const newHome = await addAddress('home', 'New');

    assert.deepEqual(await listAddresses(), [newHome]);
  });

  test('replace the previous work when another address becomes work', async () => {
    await addAddress('work', 'Old');
    const { id } = await addAddress('other', 'New');

    const newWork = await rider.call('updateSavedAddress', {
      params: { id },
      body: createBody('work', 'New'),
    });

    assert.deepEqual(await listAddresses(), [newWork]);
  });

  test('store an address once when it is added twice', async () => {
    assert.deepEqual(await addAddress('other', 'Gym'), await addAddress('other', 'Gym'));
  });

  test('can be removed', async () => {
    const { id } = await addAddress('other', 'Gym');

    await rider.call('removeSavedAddress', { params: { id } });

    assert.deepEqual(await listAddresses(), []);
  });

  describe('at the limit', () => {
    const addMaxAddressCount = async () => {
      await addAddress('home', 'Old');
      for (let index = 1; index < MAX_SAVED_ADDRESS_COUNT; index++)
        await addAddress('other', `Address ${index}`);
    };

    test('refuse another address', async () => {
      await addMaxAddressCount();

      await assertRefusal(addAddress('other', 'Excess'), 'limit_reached');
    });

    test('still replace home', async () => {
      await addMaxAddressCount();

      assert.equal((await addAddress('home', 'New')).name, 'New');
    });
  });
});
