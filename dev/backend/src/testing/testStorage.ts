import { createLogger } from '@sameway/server/adapters/logging/createLogger';
import { createPool } from '@sameway/server/adapters/postgres/createPool';
import { createPostgresDatabase } from '@sameway/server/adapters/postgres/createPostgresDatabase';
import { createSqlClient, type SqlClient } from '@sameway/server/adapters/postgres/sqlClient';
import type { Database } from '@sameway/server/ports/Database';
import { createMemoryDatabase } from '../memory/createMemoryDatabase';
import { saveMemoryCity } from '../memory/memoryCityRepository';
import { createMemoryStore } from '../memory/memoryStore';
import { DEFAULT_DATABASE_URL } from './databaseUrl';
import { FIXTURE_CITY, insertFixtureCity } from './fixtureCity';
import { createTemporaryDatabase } from './temporaryDatabase';

export const STORAGE_KINDS = ['postgres', 'memory'] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];

export type TestStorage = {
  database: Database;
  databaseUrl: string;
  /** Throws on use with in-memory storage. */
  sql: SqlClient;
  close: () => Promise<void>;
};

/** Connects to an existing database, which `close` leaves in place. */
export const openTestStorage = (databaseUrl: string): TestStorage => {
  const pool = createPool(databaseUrl, createLogger('silent'), { max: 4 });
  return {
    database: createPostgresDatabase(pool),
    databaseUrl,
    sql: createSqlClient(pool),
    close: () => pool.end(),
  };
};

const createMemoryStorage = (): TestStorage => {
  const store = createMemoryStore();
  saveMemoryCity(store, FIXTURE_CITY);
  const rejectSql = (): never => {
    throw new Error("sql needs storage: 'postgres'");
  };
  return {
    database: createMemoryDatabase(store),
    databaseUrl: DEFAULT_DATABASE_URL,
    sql: {
      queryRows: rejectSql,
      queryRow: rejectSql,
      execute: rejectSql,
      insertRow: rejectSql,
      updateRow: rejectSql,
    },
    close: () => Promise.resolve(),
  };
};

/** Creates storage that holds only FIXTURE_CITY, and that `close` deletes. */
export const createTestStorage = async (kind: StorageKind): Promise<TestStorage> => {
  if (kind === 'memory') return createMemoryStorage();
  const temporaryDatabase = await createTemporaryDatabase();
  const storage = openTestStorage(temporaryDatabase.url);
  await insertFixtureCity(storage.sql);
  return {
    ...storage,
    close: async () => {
      await storage.close();
      await temporaryDatabase.drop();
    },
  };
};
