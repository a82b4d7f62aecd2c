import { exportRideData } from '../history/exportRideData';
import { getAccount } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';
import { toUser } from './toUser';

export const exportAccount = async (
  dependencies: AccountDependencies,
  userId: string,
): Promise<Record<string, unknown>> => {
  const { database, time, publicUrl } = dependencies;
  const user = await getAccount(dependencies, userId);
  const sessions = await database.sessions.listByUser(userId);
  return {
    exportedAt: time.getNow(),
    user: { ...toUser(publicUrl, user), suspendedAt: user.suspendedAt },
    privacy: user.privacy,
    trustedContacts: await database.trustedContacts.listByUser(userId),
    savedAddresses: await database.savedAddresses.listByUser(userId),
    paymentMethods: await database.paymentMethods.listByUser(userId),
    sessions: sessions.map(({ createdAt, expiresAt }) => ({ createdAt, expiresAt })),
    ...(await exportRideData(database, userId)),
  };
};
