import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { PushPayload } from '@sameway/contracts';
import { readConfig } from '@sameway/server/composition/config';
import type { ServerOptions } from '@sameway/server/composition/serverOptions';
import { startServer, type RunningServer } from '@sameway/server/composition/startServer';
import type { CityRecord } from '@sameway/server/ports/CityRepository';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { createControllableTime, type ControllableTime } from '../standIns/controllableTime';
import { startSmtpSink, type SmtpSink } from '../standIns/smtpSink';
import { createStraightLineRouting } from '../standIns/straightLineRouting';
import { UNLIMITED_RATE_LIMITS } from '../standIns/unlimitedRateLimits';
import { FIXTURE_CITY } from './fixtureCity';
import { createTestStorage, openTestStorage, type StorageKind, type TestStorage } from './testStorage';
import { createTestUserFactory, type TestUserFactory } from './testUsers';

/** Every required variable except DATABASE_URL and SMTP_URL. */
export const TEST_ENVIRONMENT = {
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://sameway.test',
  AUTH_SECRET: 'test-secret-that-no-deployment-uses',
  SMS_GATEWAY_DOMAIN: 'sms.test',
  SMS_FROM_ADDRESS: 'codes@sameway.test',
  CITY_DATA_DIRECTORY: join(tmpdir(), 'sameway-no-city-data'),
  MAPBOX_PUBLIC_TOKEN: 'pk.test',
};

export type TestServerOptions = Omit<ServerOptions, 'config' | 'time' | 'database'> & {
  storage?: StorageKind;
  /** Uses this database as it is, such as that of another test server, and leaves it in place. */
  databaseUrl?: string;
  time?: ControllableTime;
  /** Without PUBLIC_URL here, links use the server's own address. */
  env?: Record<string, string>;
};

export type TestServer = RunningServer &
  TestUserFactory &
  Pick<TestStorage, 'databaseUrl' | 'sql'> & {
    time: ControllableTime;
    smtpSink: SmtpSink;
    /** The database's first city. */
    city: CityRecord;
    pushes: { userId: string; payload: PushPayload }[];
    anonymous: ApiClient;
    /** Advances the clock, then runs the background tasks once. */
    advanceTime: (durationMs: number) => Promise<void>;
  };

/** By default: a temporary database, a frozen clock, no background loops, no rate limits and straight routes. */
export const startTestServer = async ({
  storage: storageKind = 'postgres',
  databaseUrl,
  time = createControllableTime({ isFrozen: true }),
  env = {},
  wrapPushSender = (push) => push,
  ...serverOptions
}: TestServerOptions = {}): Promise<TestServer> => {
  const storage =
    databaseUrl === undefined ? await createTestStorage(storageKind) : openTestStorage(databaseUrl);
  const smtpSink = await startSmtpSink();
  // Pooled, because the sink delays the greeting of each new connection by 100 ms.
  const smtpUrl = `${smtpSink.url}?pool=true&socketTimeout=600000`;
  const config = readConfig({
    ...TEST_ENVIRONMENT,
    DATABASE_URL: storage.databaseUrl,
    SMTP_URL: smtpUrl,
    LOG_LEVEL: 'error',
    ...env,
  });
  const pushes: TestServer['pushes'] = [];

  const server = await startServer({
    config: { ...config, publicUrl: env.PUBLIC_URL },
    time,
    database: storageKind === 'memory' ? storage.database : undefined,
    routing: createStraightLineRouting(),
    rateLimits: UNLIMITED_RATE_LIMITS,
    runsBackgroundTasks: false,
    wrapPushSender: (push) =>
      wrapPushSender({
        send: (userId, payload) => {
          pushes.push({ userId, payload });
          push.send(userId, payload);
        },
      }),
    ...serverOptions,
  });
  const { closeSockets, ...userFactory } = createTestUserFactory(server.url, smtpSink);
  const [city = FIXTURE_CITY] = await server.database.cities.listAll();

  return {
    ...server,
    ...userFactory,
    databaseUrl: storage.databaseUrl,
    sql: storage.sql,
    time,
    smtpSink,
    city,
    pushes,
    anonymous: createApiClient(server.url),
    advanceTime: (durationMs) => {
      time.advance(durationMs);
      return server.runBackgroundTasks();
    },
    stop: async () => {
      closeSockets();
      await server.stop();
      await Promise.all([smtpSink.stop(), storage.close()]);
    },
  };
};
