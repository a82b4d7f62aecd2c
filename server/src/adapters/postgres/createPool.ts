import pg, { type Pool, type PoolConfig } from 'pg';
import type { Logger } from '../../ports/Logger';

const CONNECTION_TIMEOUT_MS = 3_000;
const STATEMENT_TIMEOUT_MS = 5_000;
// The client-side limit covers a connection that no longer answers, where statement_timeout cannot report.
const QUERY_TIMEOUT_MS = 6_000;
// Releases the row locks of a process that has stopped without closing its connections.
const IDLE_TRANSACTION_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_TIMEOUT_MS = 60_000;

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export const createPool = (databaseUrl: string, logger: Logger, overrides: PoolConfig = {}): Pool => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'sameway',
    types: typeParsers,
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    ...overrides,
  });

  // An 'error' event without a listener ends the process. The client's listener also covers a client that
  // is checked out, which the pool's does not.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost')),
  );
  pool.on('error', () => undefined);
  return pool;
};
