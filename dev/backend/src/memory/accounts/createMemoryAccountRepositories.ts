import type {
  AccountRepositories,
  PhotoRecord,
  PhotoRepository,
  UserListRepository,
} from '@sameway/server/ports/AccountRepositories';
import type {
  SessionRecord,
  SessionRepository,
  SignInCodeRecord,
  SignInCodeRepository,
} from '@sameway/server/ports/AuthRepositories';
import type { MemoryStore } from '../memoryStore';
import { deleteRows } from '../tableOperations';
import { createMemoryUserRepository } from './createMemoryUserRepository';

const createUserListRepository = <Item extends { id: string }>(
  itemsByUser: Map<string, Item[]>,
): UserListRepository<Item> => {
  const changeItems = async (userId: string, change: (items: Item[]) => Item[]): Promise<void> => {
    itemsByUser.set(userId, change(itemsByUser.get(userId) ?? []));
  };

  return {
    listByUser: async (userId) => [...(itemsByUser.get(userId) ?? [])],
    insert: (userId, item) => changeItems(userId, (items) => [...items, item]),
    update: (userId, item) =>
      changeItems(userId, (items) => items.map((other) => (other.id === item.id ? item : other))),
    remove: (userId, id) => changeItems(userId, (items) => items.filter((item) => item.id !== id)),
    removeByUser: async (userId) => void itemsByUser.delete(userId),
  };
};

const createPhotoRepository = (photos: Map<string, PhotoRecord>): PhotoRepository => ({
  findJpeg: async (id) => photos.get(id)?.jpeg ?? null,
  insert: async (photo) => void photos.set(photo.id, photo),
  remove: async (id) => void photos.delete(id),
  removeByUser: async (userId) => deleteRows(photos, (photo) => photo.userId === userId),
});

const createSignInCodeRepository = (records: Map<string, SignInCodeRecord>): SignInCodeRepository => ({
  findByPhone: async (phone) => records.get(phone) ?? null,
  lockByPhone: async (phone, now) => {
    const emptyRecord = { phone, codeHash: null, expiresAt: null, failureCount: 0, lockedUntil: null };
    const record = { ...(records.get(phone) ?? emptyRecord), updatedAt: now };
    records.set(phone, record);
    return record;
  },
  update: async (record) => void records.set(record.phone, record),
  remove: async (phone) => void records.delete(phone),
  removeUpdatedBefore: async (cutoff) => deleteRows(records, (record) => record.updatedAt < cutoff),
});

const createSessionRepository = (sessions: Map<string, SessionRecord>): SessionRepository => ({
  findById: async (id) => sessions.get(id) ?? null,
  listByUser: async (userId) => [...sessions.values()].filter((session) => session.userId === userId),
  listMissingIds: async (ids) => ids.filter((id) => !sessions.has(id)),
  insert: async (session) => void sessions.set(session.id, session),
  advanceGeneration: async (id, generation, expiresAt) => {
    const session = sessions.get(id);
    if (session && session.generation < generation) sessions.set(id, { ...session, generation, expiresAt });
  },
  remove: async (id) => void sessions.delete(id),
  removeByUser: async (userId) => deleteRows(sessions, (session) => session.userId === userId),
  removeExpired: async (now) => deleteRows(sessions, (session) => session.expiresAt <= now),
});

export const createMemoryAccountRepositories = (store: MemoryStore): AccountRepositories => ({
  users: createMemoryUserRepository(store),
  paymentMethods: createUserListRepository(store.getTable('paymentMethods')),
  trustedContacts: createUserListRepository(store.getTable('trustedContacts')),
  savedAddresses: createUserListRepository(store.getTable('savedAddresses')),
  photos: createPhotoRepository(store.getTable('photos')),
  signInCodes: createSignInCodeRepository(store.getTable('signInCodes')),
  sessions: createSessionRepository(store.getTable('sessions')),
});
