import { ApiError, type Role } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { UserRecord } from '../../ports/UserRepository';

/** Locks the user row and checks that the account may request rides, or drive, at this moment. */
export const lockActiveUser = async (
  repositories: Repositories,
  userId: string,
  role: Role,
): Promise<UserRecord> => {
  const user = await repositories.users.lockById(userId);
  if (!user || user.deletedAt) throw new ApiError('unauthenticated', `user ${userId} is deleted`);
  if (user.suspendedAt) throw new ApiError('account_suspended', `user ${userId} is suspended`);
  if (user.role === null || user.displayName === null) {
    throw new ApiError('profile_incomplete', 'role and displayName must be set first');
  }
  if (user.role !== role) throw new ApiError('wrong_role', `role must be ${role}, received ${user.role}`);
  return user;
};
