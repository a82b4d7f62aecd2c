import assert from 'node:assert/strict';
import type {
  SessionRepository,
  SignInCodeRecord,
  SignInCodeRepository,
} from '../../../ports/AuthRepositories';
import type { SqlClient } from '../sqlClient';

export const createPostgresSignInCodeRepository = (sql: SqlClient): SignInCodeRepository => ({
  findByPhone: (phone) => sql.queryRow('SELECT * FROM sign_in_codes WHERE phone = $1', [phone]),
  lockByPhone: async (phone, now) => {
    const record = await sql.queryRow<SignInCodeRecord>(
      `INSERT INTO sign_in_codes (phone, updated_at) VALUES ($1, $2)
       ON CONFLICT (phone) DO UPDATE SET updated_at = $2
       RETURNING *`,
      [phone, now],
    );
    assert(record, 'the upsert into sign_in_codes returned no row');
    return record;
  },
  update: ({ phone, codeHash, expiresAt, failureCount, lockedUntil, updatedAt }) =>
    sql.execute(
      `UPDATE sign_in_codes
       SET code_hash = $2, expires_at = $3, failure_count = $4, locked_until = $5, updated_at = $6
       WHERE phone = $1`,
      [phone, codeHash, expiresAt, failureCount, lockedUntil, updatedAt],
    ),
  remove: (phone) => sql.execute('DELETE FROM sign_in_codes WHERE phone = $1', [phone]),
  removeUpdatedBefore: (cutoff) => sql.execute('DELETE FROM sign_in_codes WHERE updated_at < $1', [cutoff]),
});

export const createPostgresSessionRepository = (sql: SqlClient): SessionRepository => ({
  findById: (id) => sql.queryRow('SELECT * FROM sessions WHERE id = $1', [id]),
  listByUser: (userId) =>
    sql.queryRows('SELECT * FROM sessions WHERE user_id = $1 ORDER BY created_at', [userId]),
  listMissingIds: async (ids) => {
    const rows = await sql.queryRows<{ id: string }>(
      `SELECT id FROM unnest($1::uuid[]) AS requested (id)
       WHERE NOT EXISTS (SELECT FROM sessions WHERE sessions.id = requested.id)`,
      [ids],
    );
    return rows.map((row) => row.id);
  },
  insert: (session) => sql.insertRow('sessions', session),
  advanceGeneration: (id, generation, expiresAt) =>
    sql.execute('UPDATE sessions SET generation = $2, expires_at = $3 WHERE id = $1 AND generation < $2', [
      id,
      generation,
      expiresAt,
    ]),
  remove: (id) => sql.execute('DELETE FROM sessions WHERE id = $1', [id]),
  removeByUser: (userId) => sql.execute('DELETE FROM sessions WHERE user_id = $1', [userId]),
  removeExpired: (now) => sql.execute('DELETE FROM sessions WHERE expires_at <= $1', [now]),
});
