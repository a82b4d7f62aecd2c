import type { Pool, PoolClient } from 'pg';
import type { Logger } from '../../ports/Logger';
import { startPeriodicTask } from '../system/startPeriodicTask';
import { createPool } from './createPool';

const PROBE_INTERVAL_MS = 2_000;

/** Socket.IO's adapter listens on the client from `connect`, and publishes through `query`. */
type AdapterPool = Pick<Pool, 'query'> & { connect: () => Promise<PoolClient>; close: () => Promise<void> };

/** One connection listens. The other publishes, which keeps notifications in order. */
export const createAdapterPool = (databaseUrl: string, logger: Logger): AdapterPool => {
  const pool = createPool(databaseUrl, logger, { max: 2 });
  let listener: PoolClient | null = null;
  pool.on('release', (_error, client) => {
    if (client === listener) listener = null;
  });

  // The adapter never releases a lost connection, and it reconnects twice when one is lost during LISTEN.
  // Without its 'end' handler, a discarded connection causes no further reconnection.
  const discardListener = (): void => listener?.removeAllListeners('end').release(true);

  // A LISTEN connection sends nothing, so it would never notice a database that has silently gone, as in a
  // failover. Ending it makes the adapter reconnect.
  const probeListener = async (): Promise<void> => {
    const client = listener;
    try {
      await client?.query('SELECT');
    } catch (error) {
      await client?.end();
      throw error;
    }
  };
  const stopProbing = startPeriodicTask({
    name: 'probe LISTEN connection',
    intervalMs: PROBE_INTERVAL_MS,
    run: probeListener,
    logger,
  });

  return {
    query: pool.query.bind(pool),
    connect: async () => {
      const client = await pool.connect();
      discardListener();
      listener = client;
      return client;
    },
    close: async () => {
      await stopProbing();
      discardListener();
      await pool.end();
    },
  };
};
