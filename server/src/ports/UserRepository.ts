import type { PrivacyPrefs, Role, VehicleInput } from '@sameway/contracts';

export type VehicleRecord = VehicleInput & { id: string; driverId: string; photoId: string | null };

export type UserRecord = {
  id: string;
  role: Role | null;
  /** Null before onboarding and after deletion. */
  displayName: string | null;
  /** Null after deletion. */
  phone: string | null;
  photoId: string | null;
  ratingAvg: number;
  ratingCount: number;
  createdAt: Date;
  suspendedAt: Date | null;
  deletedAt: Date | null;
  privacy: PrivacyPrefs;
  vehicle: VehicleRecord | null;
};

export type UserChanges = Partial<
  Pick<UserRecord, 'role' | 'displayName' | 'phone' | 'photoId' | 'deletedAt'>
>;

export type UserRepository = {
  /** Finds deleted users too. */
  findById: (id: string) => Promise<UserRecord | null>;
  findByIds: (ids: string[]) => Promise<UserRecord[]>;
  /** Like `findById`, holding the row (`FOR NO KEY UPDATE`) until the transaction ends. Lock a ride first. */
  lockById: (id: string) => Promise<UserRecord | null>;
  setRating: (id: string, rating: Pick<UserRecord, 'ratingAvg' | 'ratingCount'>) => Promise<void>;
  findByPhone: (phone: string) => Promise<UserRecord | null>;
  insert: (user: Omit<UserRecord, 'vehicle'>) => Promise<void>;
  /** Leaves undefined members unchanged. */
  update: (id: string, changes: UserChanges) => Promise<void>;
  savePrivacy: (id: string, privacy: PrivacyPrefs) => Promise<void>;
  saveVehicle: (vehicle: VehicleRecord) => Promise<void>;
  removeVehicle: (driverId: string) => Promise<void>;
};
