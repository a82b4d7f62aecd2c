import { randomUUID } from 'node:crypto';
import { MAX_TRUSTED_CONTACT_COUNT, type TrustedContact } from '@sameway/contracts';
import { assertBelowLimit, changeAccount, requireItem } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';

/** Adding a contact again returns the existing one, so a retry creates no duplicate. */
export const addTrustedContact = (
  dependencies: AccountDependencies,
  userId: string,
  input: Omit<TrustedContact, 'id'>,
): Promise<TrustedContact> =>
  changeAccount(dependencies, userId, async ({ trustedContacts }) => {
    const contacts = await trustedContacts.listByUser(userId);
    const existingContact = contacts.find(({ name, phone }) => name === input.name && phone === input.phone);
    if (existingContact) return existingContact;

    assertBelowLimit(contacts, MAX_TRUSTED_CONTACT_COUNT, 'trusted contacts');
    const contact = { id: randomUUID(), ...input };
    await trustedContacts.insert(userId, contact);
    return contact;
  });

export const updateTrustedContact = (
  dependencies: AccountDependencies,
  userId: string,
  contact: TrustedContact,
): Promise<TrustedContact> =>
  changeAccount(dependencies, userId, async ({ trustedContacts }) => {
    requireItem(await trustedContacts.listByUser(userId), contact.id);
    await trustedContacts.update(userId, contact);
    return contact;
  });

export const removeTrustedContact = (
  dependencies: AccountDependencies,
  userId: string,
  id: string,
): Promise<void> =>
  changeAccount(dependencies, userId, async ({ trustedContacts }) => {
    requireItem(await trustedContacts.listByUser(userId), id);
    await trustedContacts.remove(userId, id);
  });
