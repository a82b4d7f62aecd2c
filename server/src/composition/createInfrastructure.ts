import { createLogger } from '../adapters/logging/createLogger';
import { createMetrics, type Metrics } from '../adapters/metrics/createMetrics';
import { createPool } from '../adapters/postgres/createPool';
import { createPostgresDatabase } from '../adapters/postgres/createPostgresDatabase';
import { createAddressKeyReader, type ReadAddressKey } from '../adapters/rateLimit/createAddressKeyReader';
import { createRateLimiter, type RateLimiter } from '../adapters/rateLimit/createRateLimiter';
import { DEFAULT_RATE_LIMITS } from '../adapters/rateLimit/rateLimits';
import { createEventPublisher } from '../adapters/realtime/createEventPublisher';
import { createSocketPushSender } from '../adapters/realtime/createSocketPushSender';
import { createSocketServer, type SocketServer } from '../adapters/realtime/createSocketServer';
import { createValhallaRouting } from '../adapters/valhalla/createValhallaRouting';
import { createAuthenticator, type Authenticator } from '../core/auth/authenticator';
import { createCredentials, type Credentials } from '../core/auth/credentials';
import { createCityCatalog, type CityCatalog } from '../core/cities/cityCatalog';
import type { Database } from '../ports/Database';
import type { EventPublisher } from '../ports/EventPublisher';
import type { Logger } from '../ports/Logger';
import type { PushSender } from '../ports/PushSender';
import type { RoutingService } from '../ports/RoutingService';
import type { TimeProvider } from '../ports/TimeProvider';
import type { ServerOptions } from './serverOptions';

/** The adapters and process-wide services that the account, city and ride modules share. */
export type Infrastructure = {
  logger: Logger;
  time: TimeProvider;
  database: Database;
  checkDatabase: () => Promise<unknown>;
  routing: RoutingService;
  cityCatalog: CityCatalog;
  io: SocketServer;
  events: EventPublisher;
  push: PushSender;
  credentials: Credentials;
  authenticator: Authenticator;
  rateLimiter: RateLimiter;
  readAddressKey: ReadAddressKey;
  metrics: Metrics;
  /** Call after `io` is closed. */
  closePools: () => Promise<unknown>;
};

export const createInfrastructure = async (options: ServerOptions): Promise<Infrastructure> => {
  const { config, logger = createLogger(config.logLevel), time = { getNow: () => new Date() } } = options;

  // A pool connects on first use, so this one costs nothing when `options.database` replaces it.
  const pool = createPool(config.databaseUrl, logger, { max: config.databasePoolSize });
  const usedPool = options.database ? null : pool;
  const database = options.database ?? createPostgresDatabase(pool);

  const cityCatalog = createCityCatalog(database.cities);
  await cityCatalog.refresh();

  const credentials = createCredentials(config.authSecret);
  const authenticator = createAuthenticator({ credentials, sessions: database.sessions, time });
  const { io, closeAdapterPool } = await createSocketServer(usedPool && config.databaseUrl, logger);
  const events = createEventPublisher({
    io,
    onRevocation: authenticator.revoke,
    isClustered: usedPool !== null,
    logger,
  });
  const socketPushSender = createSocketPushSender(events);

  return {
    logger,
    time,
    database,
    checkDatabase: async () => usedPool?.query('SELECT'),
    routing:
      options.routing ?? createValhallaRouting({ cityDataDirectory: config.cityDataDirectory, logger }),
    cityCatalog,
    io,
    events,
    push: options.wrapPushSender?.(socketPushSender) ?? socketPushSender,
    credentials,
    authenticator,
    rateLimiter: createRateLimiter(options.rateLimits ?? DEFAULT_RATE_LIMITS, usedPool, config.authSecret),
    readAddressKey: createAddressKeyReader(config.trustedProxies),
    metrics: createMetrics({ pool: usedPool, getSocketCount: () => io.of('/').sockets.size }),
    closePools: () => Promise.all([pool.end(), closeAdapterPool()]),
  };
};
