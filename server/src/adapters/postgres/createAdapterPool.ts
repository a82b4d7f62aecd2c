import type { Pool, PoolClient } from 'pg';
import type { Logger } from '../../ports/Logger';
import { startPeriodicTask } from '../system/startPeriodicTask';
import { createPool } from './createPool';

const PROBE_INTERVAL_MS = 2_000;

/** The pool of Socket.IO's adapter. One connection listens. The other publishes, which keeps notifications in order. */
export const createAdapterPool = (
  databaseUrl: string,
  logger: Logger,
): { pool: Pool; close: () => Promise<void> } => {
  const pool = createPool(databaseUrl, logger, { max: 2 });
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));

  // The adapter replaces a lost LISTEN connection without releasing it, which would fill the pool.
  pool.on('connect', (client) =>
    client.once('end', () => setImmediate(() => acquiredClients.has(client) && client.release(true))),
  );

  // A LISTEN connection sends nothing, so it would never notice a database that has silently gone, as in a
  // failover. Ending it makes the adapter reconnect.
  const probeListener = async (): Promise<void> => {
    const listener = [...acquiredClients].find((client) => client.listenerCount('notification') > 0);
    try {
      await listener?.query('SELECT');
    } catch (error) {
      await listener?.end();
      throw error;
    }
  };
  const stopProbing = startPeriodicTask({
    name: 'probe LISTEN connection',
    intervalMs: PROBE_INTERVAL_MS,
    run: probeListener,
    logger,
  });

  return { pool, close: () => stopProbing().then(() => pool.end()) };
};
