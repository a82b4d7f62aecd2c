import { randomUUID } from 'node:crypto';
import { MAX_SAVED_ADDRESS_COUNT, type SavedAddress } from '@sameway/contracts';
import { assertBelowLimit, changeAccount, requireItem } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';

type SavedAddressInput = Omit<SavedAddress, 'id'>;

/** `home` and `work` are replaced by kind. An identical `other` is too, so a retry creates no duplicate. */
const isReplacedBy = (saved: SavedAddress, { kind, name, address }: SavedAddressInput): boolean => {
  if (saved.kind !== kind) return false;
  return (
    kind !== 'other' ||
    (saved.name === name && saved.address.lat === address.lat && saved.address.lng === address.lng)
  );
};

export const addSavedAddress = (
  dependencies: AccountDependencies,
  userId: string,
  input: SavedAddressInput,
): Promise<SavedAddress> =>
  changeAccount(dependencies, userId, async ({ savedAddresses }) => {
    const addresses = await savedAddresses.listByUser(userId);
    const replacedAddress = addresses.find((saved) => isReplacedBy(saved, input));
    const address = { id: replacedAddress?.id ?? randomUUID(), ...input };
    if (replacedAddress) {
      await savedAddresses.update(userId, address);
    } else {
      assertBelowLimit(addresses, MAX_SAVED_ADDRESS_COUNT, 'saved addresses');
      await savedAddresses.insert(userId, address);
    }
    return address;
  });

export const updateSavedAddress = (
  dependencies: AccountDependencies,
  userId: string,
  address: SavedAddress,
): Promise<SavedAddress> =>
  changeAccount(dependencies, userId, async ({ savedAddresses }) => {
    const addresses = await savedAddresses.listByUser(userId);
    requireItem(addresses, address.id);
    const replacedAddress = addresses.find(
      (saved) => saved.id !== address.id && isReplacedBy(saved, address),
    );
    if (replacedAddress) await savedAddresses.remove(userId, replacedAddress.id);
    await savedAddresses.update(userId, address);
    return address;
  });

export const removeSavedAddress = (
  dependencies: AccountDependencies,
  userId: string,
  id: string,
): Promise<void> =>
  changeAccount(dependencies, userId, async ({ savedAddresses }) => {
    requireItem(await savedAddresses.listByUser(userId), id);
    await savedAddresses.remove(userId, id);
  });
