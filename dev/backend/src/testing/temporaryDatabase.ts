import { createHash, randomBytes } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MIGRATIONS_DIRECTORY, runMigrations } from '@sameway/server/adapters/postgres/runMigrations';
import pg, { type Client } from 'pg';
import { getDatabaseUrl, replaceDatabaseName } from './databaseUrl';

const TEMPLATE_PREFIX = 'sameway_template_';
const TEMPLATE_LOCK_ID = 7_263_929;

export type TemporaryDatabase = { url: string; drop: () => Promise<void> };

const getUrlOf = (databaseName: string): string => replaceDatabaseName(getDatabaseUrl(), databaseName);

export const runAsAdministrator = async (operation: (client: Client) => Promise<unknown>): Promise<void> => {
  const client = new pg.Client(getUrlOf('postgres'));
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      'cannot connect to PostgreSQL; set DATABASE_URL to a server where the role can create databases',
      { cause },
    );
  });
  try {
    await operation(client);
  } finally {
    await client.end();
  }
};

const hashMigrations = async (): Promise<string> => {
  const hash = createHash('sha256');
  for (const fileName of (await readdir(MIGRATIONS_DIRECTORY)).sort()) {
    hash.update(fileName).update(await readFile(join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
};

/** One migrated template stays on the server between runs, until the migrations change. */
const prepareTemplate = async (client: Client): Promise<string> => {
  const templateName = TEMPLATE_PREFIX + (await hashMigrations());
  const { rows } = await client.query<{ name: string }>(
    'SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1)',
    [TEMPLATE_PREFIX],
  );
  if (rows.some(({ name }) => name === templateName)) return templateName;

  for (const { name } of rows) await client.query(`DROP DATABASE ${pg.escapeIdentifier(name)} WITH (FORCE)`);
  // The final name is given last, so that an interrupted run leaves no incomplete template.
  const draftName = `${TEMPLATE_PREFIX}draft`;
  await client.query(`CREATE DATABASE ${draftName}`);
  await runMigrations(getUrlOf(draftName));
  await client.query(`ALTER DATABASE ${draftName} RENAME TO ${templateName}`);
  return templateName;
};

type TemporaryDatabaseOptions = {
  isMigrated?: boolean;
  /** Copies this database, which must be on the same server and have no open connection. */
  sourceUrl?: string;
};

const getSourceName = async (
  client: Client,
  { isMigrated = true, sourceUrl }: TemporaryDatabaseOptions,
): Promise<string> => {
  if (sourceUrl !== undefined) return decodeURIComponent(new URL(sourceUrl).pathname.slice(1));
  if (!isMigrated) return 'template0';
  // Held until the connection closes, so that no other test process replaces the template during the copy.
  await client.query('SELECT pg_advisory_lock($1)', [TEMPLATE_LOCK_ID]);
  return prepareTemplate(client);
};

/** Creates a database on the server that `DATABASE_URL` names. */
export const createTemporaryDatabase = async (
  options: TemporaryDatabaseOptions = {},
): Promise<TemporaryDatabase> => {
  const name = `sameway_test_${randomBytes(6).toString('hex')}`;
  await runAsAdministrator(async (client) => {
    const sourceName = await getSourceName(client, options);
    await client.query(`CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(sourceName)}`);
    await client.query(`ALTER DATABASE ${name} SET synchronous_commit = off`);
  });

  return {
    url: getUrlOf(name),
    drop: () => runAsAdministrator((client) => client.query(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`)),
  };
};
