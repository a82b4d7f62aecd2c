import { DELETED_USER_NAME, getFirstName, type Participant } from '@sameway/contracts';
import type { UserRecord } from '../../ports/UserRepository';
import { buildPhotoUrl } from '../accounts/photoUrl';

export const getUserFirstName = (user: Pick<UserRecord, 'displayName'>): string =>
  getFirstName(user.displayName ?? DELETED_USER_NAME);

/** The name that the other party sees. */
export const getVisibleName = (user: UserRecord): string =>
  user.privacy.firstNameOnly || user.displayName === null ? getUserFirstName(user) : user.displayName;

export const toParticipant = (user: UserRecord, publicUrl: string): Participant => ({
  id: user.id,
  displayName: getVisibleName(user),
  photoUrl: buildPhotoUrl(publicUrl, user.photoId),
  ratingAvg: user.ratingAvg,
  ratingCount: user.ratingCount,
});
