import { randomUUID } from 'node:crypto';
import {
  ApiError,
  vehicleInputSchema,
  type PrivacyPrefs,
  type Role,
  type User,
  type Vehicle,
  type VehicleInput,
} from '@sameway/contracts';
import { redeemCode, type CodeAttempt } from '../auth/signInCodes';
import { changeAccount, changeAccountOutsideRide, getAccount, requireAccount } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';
import { toUser, toVehicle } from './toUser';

export const getUser = async (dependencies: AccountDependencies, userId: string): Promise<User> =>
  toUser(dependencies.publicUrl, await getAccount(dependencies, userId));

export const updateProfile = async (
  dependencies: AccountDependencies,
  userId: string,
  { displayName, role }: { displayName?: string; role?: Role },
): Promise<User> => {
  const isRoleChange = role !== undefined && role !== (await getAccount(dependencies, userId)).role;
  if (isRoleChange) {
    await changeAccountOutsideRide(dependencies, userId, ({ users }) =>
      users.update(userId, { displayName, role }),
    );
  } else {
    await changeAccount(dependencies, userId, ({ users }) => users.update(userId, { displayName }));
  }
  return getUser(dependencies, userId);
};

export const changePhone = async (
  dependencies: AccountDependencies,
  userId: string,
  attempt: CodeAttempt,
): Promise<User> => {
  const user = await getUser(dependencies, userId);
  // A retry after a lost response carries a code that is already used.
  if (user.phone === attempt.phone) return user;

  // Only the holder of the code learns that the number has an account.
  await redeemCode(dependencies, attempt, async ({ users }) => {
    requireAccount(await users.lockById(userId));
    if (await users.findByPhone(attempt.phone))
      throw new ApiError('phone_in_use', 'phone belongs to another account');
    await users.update(userId, { phone: attempt.phone });
  });
  return getUser(dependencies, userId);
};

export const updatePrivacyPrefs = (
  dependencies: AccountDependencies,
  userId: string,
  changes: Partial<PrivacyPrefs>,
): Promise<PrivacyPrefs> =>
  changeAccount(dependencies, userId, async ({ users }, user) => {
    const privacy = { ...user.privacy, ...changes };
    await users.savePrivacy(userId, privacy);
    return privacy;
  });

const isSameVehicle = (first: VehicleInput, second: VehicleInput): boolean =>
  vehicleInputSchema.keyof().options.every((field) => first[field] === second[field]);

export const saveVehicle = async (
  dependencies: AccountDependencies,
  userId: string,
  input: VehicleInput,
): Promise<Vehicle> => {
  const { vehicle: currentVehicle } = await getAccount(dependencies, userId);
  if (currentVehicle && isSameVehicle(currentVehicle, input))
    return toVehicle(dependencies.publicUrl, currentVehicle);

  return changeAccountOutsideRide(dependencies, userId, async ({ users }, user) => {
    const vehicle = { id: randomUUID(), driverId: userId, photoId: null, ...user.vehicle, ...input };
    await users.saveVehicle(vehicle);
    return toVehicle(dependencies.publicUrl, vehicle);
  });
};
