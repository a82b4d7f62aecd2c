import { randomUUID } from 'node:crypto';
import type { PrivacyPrefs } from '@sameway/contracts';
import type { AccountRepositories } from '../../ports/AccountRepositories';
import type { UserRecord } from '../../ports/UserRepository';

export const DEFAULT_PRIVACY_PREFS: PrivacyPrefs = {
  firstNameOnly: true,
  shareLocationOnlyInRide: true,
  requirePickupPin: false,
  pushRideUpdates: true,
  pushChat: true,
};

export const createAccount = async (
  repositories: AccountRepositories,
  phone: string,
  now: Date,
): Promise<UserRecord> => {
  const user = {
    id: randomUUID(),
    role: null,
    displayName: null,
    phone,
    photoId: null,
    ratingAvg: 0,
    ratingCount: 0,
    createdAt: now,
    suspendedAt: null,
    deletedAt: null,
    privacy: DEFAULT_PRIVACY_PREFS,
  };
  await repositories.users.insert(user);
  await repositories.paymentMethods.insert(user.id, {
    id: randomUUID(),
    type: 'cash',
    label: 'Cash',
    isDefault: true,
  });
  return { ...user, vehicle: null };
};
