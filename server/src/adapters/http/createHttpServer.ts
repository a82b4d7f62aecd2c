import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

// Longer than the 60 s after which common reverse proxies drop an idle connection, so the proxy closes first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 120_000;
// Every driver reconnects at once after a restart. The kernel caps the value at net.core.somaxconn.
const LISTEN_BACKLOG = 8_192;
const DRAIN_TIMEOUT_MS = 5_000;
const DRAIN_POLL_INTERVAL_MS = 20;

export const createHttpServer = (): Server =>
  createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS });

/** Returns the port, which the system chooses when `port` is 0. */
export const startListening = async (server: Server, port: number, host?: string): Promise<number> => {
  await once(server.listen({ port, host, backlog: LISTEN_BACKLOG }), 'listening');
  return (server.address() as AddressInfo).port;
};

/** Closes each connection after its current response, or at the timeout, until `closing` settles. */
export const drainConnections = async (server: Server, closing: Promise<unknown>): Promise<void> => {
  const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  try {
    await closing;
  } finally {
    clearInterval(pollTimer);
    clearTimeout(deadlineTimer);
  }
};
