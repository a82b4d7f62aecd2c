import type {
  AccountRepositories,
  PhotoRepository,
  UserListRepository,
} from '../../../ports/AccountRepositories';
import type { SqlClient } from '../sqlClient';
import {
  createPostgresSessionRepository,
  createPostgresSignInCodeRepository,
} from './createPostgresAuthRepositories';
import { createPostgresUserRepository } from './createPostgresUserRepository';

const createUserListRepository = <Item extends { id: string }>(
  sql: SqlClient,
  table: string,
  columns: string,
): UserListRepository<Item> => ({
  listByUser: (userId) =>
    sql.queryRows(`SELECT ${columns} FROM ${table} WHERE user_id = $1 ORDER BY sequence`, [userId]),
  insert: (userId, item) => sql.insertRow(table, { userId, ...item }),
  update: async (userId, { id, ...changes }) => {
    const ownedRow = await sql.queryRow(`SELECT id FROM ${table} WHERE user_id = $1 AND id = $2`, [
      userId,
      id,
    ]);
    if (ownedRow !== null) await sql.updateRow(table, id, changes);
  },
  remove: (userId, id) => sql.execute(`DELETE FROM ${table} WHERE user_id = $1 AND id = $2`, [userId, id]),
  removeByUser: (userId) => sql.execute(`DELETE FROM ${table} WHERE user_id = $1`, [userId]),
});

const createPhotoRepository = (sql: SqlClient): PhotoRepository => ({
  findJpeg: async (id) =>
    (await sql.queryRow<{ jpeg: Buffer }>('SELECT jpeg FROM photos WHERE id = $1', [id]))?.jpeg ?? null,
  insert: (photo) => sql.insertRow('photos', photo),
  remove: (id) => sql.execute('DELETE FROM photos WHERE id = $1', [id]),
  removeByUser: (userId) => sql.execute('DELETE FROM photos WHERE user_id = $1', [userId]),
});

export const createPostgresAccountRepositories = (sql: SqlClient): AccountRepositories => ({
  users: createPostgresUserRepository(sql),
  paymentMethods: createUserListRepository(sql, 'payment_methods', 'id, type, label, is_default'),
  trustedContacts: createUserListRepository(sql, 'trusted_contacts', 'id, name, phone'),
  savedAddresses: createUserListRepository(sql, 'saved_addresses', 'id, kind, name, address'),
  photos: createPhotoRepository(sql),
  signInCodes: createPostgresSignInCodeRepository(sql),
  sessions: createPostgresSessionRepository(sql),
});
