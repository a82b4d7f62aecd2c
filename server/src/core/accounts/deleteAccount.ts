import { changeAccountOutsideRide } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';
import { DEFAULT_PRIVACY_PREFS } from './createAccount';

/** The user's row remains, without personal data, because rides and payments refer to it. */
export const deleteAccount = async (dependencies: AccountDependencies, userId: string): Promise<void> => {
  const phone = await changeAccountOutsideRide(dependencies, userId, async (repositories, user) => {
    await repositories.rideData.eraseByUser(userId);
    await repositories.sessions.removeByUser(userId);
    await repositories.photos.removeByUser(userId);
    await repositories.paymentMethods.removeByUser(userId);
    await repositories.savedAddresses.removeByUser(userId);
    await repositories.trustedContacts.removeByUser(userId);
    await repositories.users.removeVehicle(userId);
    await repositories.users.savePrivacy(userId, DEFAULT_PRIVACY_PREFS);
    await repositories.users.update(userId, {
      displayName: null,
      phone: null,
      photoId: null,
      deletedAt: dependencies.time.getNow(),
    });
    return user.phone;
  });
  dependencies.events.disconnectUser(userId);
  // Outside the transaction, because sign-in locks the code's row before the user's.
  if (phone !== null) await dependencies.database.signInCodes.remove(phone);
};
