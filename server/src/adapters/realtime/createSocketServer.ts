import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import { Server, type DefaultEventsMap } from 'socket.io';
import type { Logger } from '../../ports/Logger';
import { createAdapterPool } from '../postgres/createAdapterPool';

const MAX_PACKET_BYTES = 64 * 1024;
const HANDSHAKE_TIMEOUT_MS = 15_000;
const HEARTBEAT_INTERVAL_MS = 2_000;
// Longer than a typical outage, so that processes still know each other when it ends.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const ATTACHMENT_RETENTION_MS = 5_000;

export type SocketData = { userId: string; sessionId: string };
export type SocketServer = Server<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, SocketData>;

/** With `databaseUrl`, the server exchanges messages with the other processes on that database. */
export const createSocketServer = async (
  databaseUrl: string | null,
  logger: Logger,
): Promise<{ io: SocketServer; closeAdapterPool: () => Promise<void> }> => {
  const io: SocketServer = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
  });
  if (databaseUrl === null) return { io, closeAdapterPool: () => Promise.resolve() };

  const pool = createAdapterPool(databaseUrl, logger);
  let isClosing = false;
  // Connected beforehand, so that the adapter is listening when other processes answer its first heartbeat.
  await pool.query('SELECT');

  io.adapter(
    createAdapter(pool as unknown as Pool, {
      heartbeatInterval: HEARTBEAT_INTERVAL_MS,
      heartbeatTimeout: HEARTBEAT_TIMEOUT_MS,
      cleanupInterval: ATTACHMENT_RETENTION_MS,
      errorHandler: (error) => {
        if (!isClosing) logger.warn({ err: error }, 'cross-process message failed');
      },
    }),
  );
  return {
    io,
    closeAdapterPool: () => {
      isClosing = true;
      return pool.close();
    },
  };
};
