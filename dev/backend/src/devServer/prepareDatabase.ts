import { runMigrations } from '@sameway/server/adapters/postgres/runMigrations';
import { describeError } from '@sameway/server/cli/describeError';
import pg from 'pg';
import { replaceDatabaseName } from '../testing/databaseUrl';

const CONNECTION_TIMEOUT_MS = 5_000;
const UNKNOWN_DATABASE_CODE = '3D000';

const ADVICE = [
  'Start PostgreSQL and set DATABASE_URL to a role that may create databases and extensions, for example',
  '  export DATABASE_URL=postgres://sameway:sameway@localhost:5432/sameway_dev',
  'README.md shows how to create the role. `npm run dev:memory` needs no database.',
].join('\n');

const queryOnce = async (databaseUrl: string, statement: string): Promise<pg.QueryResult> => {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return await client.query(statement);
  } finally {
    await client.end();
  }
};

const createDatabaseIfMissing = async (databaseUrl: string): Promise<void> => {
  try {
    await queryOnce(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE_CODE)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await queryOnce(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `CREATE DATABASE ${pg.escapeIdentifier(name)}`,
    );
  }
};

/** Creates the database if it is missing, and migrates it. Each failure says what to set or install. */
export const prepareDatabase = async (databaseUrl: string): Promise<void> => {
  const url = URL.parse(databaseUrl);
  if (!url) throw new Error(`DATABASE_URL is not a URL.\n${ADVICE}`);
  const address = `${url.host}${url.pathname}`;

  await createDatabaseIfMissing(databaseUrl).catch((error: unknown) => {
    throw new Error(`Cannot use PostgreSQL at ${address}: ${describeError(error)}\n${ADVICE}`);
  });
  const postgis = await queryOnce(databaseUrl, "SELECT FROM pg_available_extensions WHERE name = 'postgis'");
  if (postgis.rowCount === 0) {
    throw new Error(
      `PostgreSQL at ${address} has no PostGIS. Install the package that README.md names, or set DATABASE_URL to a server with PostGIS.`,
    );
  }
  await queryOnce(databaseUrl, 'CREATE EXTENSION IF NOT EXISTS postgis').catch((error: unknown) => {
    throw new Error(`Cannot enable PostGIS at ${address}: ${describeError(error)}\n${ADVICE}`);
  });
  await runMigrations(databaseUrl);
};
