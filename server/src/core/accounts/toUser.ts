import type { User, Vehicle } from '@sameway/contracts';
import type { UserRecord, VehicleRecord } from '../../ports/UserRepository';
import { buildPhotoUrl } from './photoUrl';

export const toVehicle = (publicUrl: string, { photoId, ...vehicle }: VehicleRecord): Vehicle => ({
  ...vehicle,
  photoUrl: buildPhotoUrl(publicUrl, photoId),
});

/** The account as its owner sees it. */
export const toUser = (publicUrl: string, user: UserRecord): User => ({
  id: user.id,
  role: user.role,
  displayName: user.displayName,
  phone: user.phone ?? '',
  photoUrl: buildPhotoUrl(publicUrl, user.photoId),
  ratingAvg: user.ratingAvg,
  ratingCount: user.ratingCount,
  isSuspended: user.suspendedAt !== null,
  vehicle: user.vehicle && toVehicle(publicUrl, user.vehicle),
  createdAt: user.createdAt.toISOString(),
});
