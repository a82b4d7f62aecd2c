import { ApiError } from '@sameway/contracts';
import type { Repositories } from '../../ports/Database';
import type { UserRecord } from '../../ports/UserRepository';
import type { AccountDependencies } from './accountDependencies';

type AccountChange<Result> = (repositories: Repositories, user: UserRecord) => Promise<Result>;

export const requireAccount = (user: UserRecord | null): UserRecord => {
  if (user === null || user.deletedAt !== null)
    throw new ApiError('unauthenticated', 'The account has been deleted');
  return user;
};

export const getAccount = async ({ database }: AccountDependencies, userId: string): Promise<UserRecord> =>
  requireAccount(await database.users.findById(userId));

/** Runs `change` under the user's row lock, which serialises it with limit checks and with deletion. */
export const changeAccount = <Result>(
  { database }: AccountDependencies,
  userId: string,
  change: AccountChange<Result>,
): Promise<Result> =>
  database.runTransaction(async (repositories) =>
    change(repositories, requireAccount(await repositories.users.lockById(userId))),
  );

export const assertNoActiveRide = async ({ rides }: Repositories, userId: string): Promise<void> => {
  if (await rides.findActiveByUser(userId)) {
    throw new ApiError('ride_active', 'The account has an active ride; finish or cancel it first');
  }
};

/** Like `changeAccount`, for a change that an active ride forbids and that sets a driver offline. */
export const changeAccountOutsideRide = async <Result>(
  dependencies: AccountDependencies,
  userId: string,
  change: AccountChange<Result>,
): Promise<Result> => {
  await dependencies.takeDriverOffline(userId);
  return changeAccount(dependencies, userId, async (repositories, user) => {
    await assertNoActiveRide(repositories, userId);
    // The driver may have gone online again before the lock was granted.
    await repositories.availability.remove(userId);
    return change(repositories, user);
  });
};

export const requireItem = <Item extends { id: string }>(items: Item[], id: string): Item => {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) throw new ApiError('not_found', `The account has no item with id ${id}`);
  return item;
};

export const assertBelowLimit = (items: unknown[], maxCount: number, itemName: string): void => {
  if (items.length >= maxCount)
    throw new ApiError('limit_reached', `An account has at most ${maxCount} ${itemName}`);
};
