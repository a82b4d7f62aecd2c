import type { PaymentMethod, SavedAddress, TrustedContact } from '@sameway/contracts';
import type { SessionRepository, SignInCodeRepository } from './AuthRepositories';
import type { UserRepository } from './UserRepository';

/** A short list that belongs to one user. Another user's item is never read or changed. */
export type UserListRepository<Item extends { id: string }> = {
  /** Oldest first. */
  listByUser: (userId: string) => Promise<Item[]>;
  insert: (userId: string, item: Item) => Promise<void>;
  update: (userId: string, item: Item) => Promise<void>;
  remove: (userId: string, id: string) => Promise<void>;
  removeByUser: (userId: string) => Promise<void>;
};

export type PhotoRecord = { id: string; userId: string; jpeg: Uint8Array };

export type PhotoRepository = {
  findJpeg: (id: string) => Promise<Uint8Array | null>;
  insert: (photo: PhotoRecord) => Promise<void>;
  remove: (id: string) => Promise<void>;
  removeByUser: (userId: string) => Promise<void>;
};

export type AccountRepositories = {
  users: UserRepository;
  paymentMethods: UserListRepository<PaymentMethod>;
  trustedContacts: UserListRepository<TrustedContact>;
  savedAddresses: UserListRepository<SavedAddress>;
  photos: PhotoRepository;
  signInCodes: SignInCodeRepository;
  sessions: SessionRepository;
};
