import { randomUUID } from 'node:crypto';
import { ApiError, type User, type Vehicle } from '@sameway/contracts';
import type { PhotoRepository } from '../../ports/AccountRepositories';
import { assertNoActiveRide, changeAccount } from './accountAccess';
import type { AccountDependencies } from './accountDependencies';
import { toUser, toVehicle } from './toUser';

const USER_PHOTO_MAX_SIDE_PX = 640;
const VEHICLE_PHOTO_MAX_SIDE_PX = 1_280;

type PhotoReplacement = { userId: string; previousId: string | null; jpeg: Uint8Array | null };

/** Returns the new photo's id. It is random, and so makes the photo's URL unguessable. */
const replacePhoto = async (
  photos: PhotoRepository,
  { userId, previousId, jpeg }: PhotoReplacement,
): Promise<string | null> => {
  if (previousId !== null) await photos.remove(previousId);
  if (jpeg === null) return null;
  const id = randomUUID();
  await photos.insert({ id, userId, jpeg });
  return id;
};

/** A null `imageBytes` removes the photo. */
export const setUserPhoto = async (
  dependencies: AccountDependencies,
  userId: string,
  imageBytes: Uint8Array | null,
): Promise<User> => {
  const jpeg = imageBytes && (await dependencies.photoEncoder.encodeJpeg(imageBytes, USER_PHOTO_MAX_SIDE_PX));
  return changeAccount(dependencies, userId, async ({ users, photos }, user) => {
    const photoId = await replacePhoto(photos, { userId, previousId: user.photoId, jpeg });
    await users.update(userId, { photoId });
    return toUser(dependencies.publicUrl, { ...user, photoId });
  });
};

/** A null `imageBytes` removes the photo. */
export const setVehiclePhoto = async (
  dependencies: AccountDependencies,
  userId: string,
  imageBytes: Uint8Array | null,
): Promise<Vehicle> => {
  const jpeg =
    imageBytes && (await dependencies.photoEncoder.encodeJpeg(imageBytes, VEHICLE_PHOTO_MAX_SIDE_PX));
  return changeAccount(dependencies, userId, async (repositories, { vehicle }) => {
    if (vehicle === null) throw new ApiError('vehicle_required', 'The account has no vehicle');
    await assertNoActiveRide(repositories, userId);
    const photoId = await replacePhoto(repositories.photos, { userId, previousId: vehicle.photoId, jpeg });
    await repositories.users.saveVehicle({ ...vehicle, photoId });
    return toVehicle(dependencies.publicUrl, { ...vehicle, photoId });
  });
};
