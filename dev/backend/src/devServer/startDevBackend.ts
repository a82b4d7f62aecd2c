import { createLogger } from '@sameway/server/adapters/logging/createLogger';
import { readConfig, type Config } from '@sameway/server/composition/config';
import { startServer } from '@sameway/server/composition/startServer';
import { Router, type RequestHandler } from 'express';
import { randomBytes } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEV_SHARE_MAP } from '../mapTiles/devShareMap';
import { startSimulation } from '../simulation/startSimulation';
import { createControllableTime } from '../standIns/controllableTime';
import { startSmtpSink } from '../standIns/smtpSink';
import { UNLIMITED_RATE_LIMITS } from '../standIns/unlimitedRateLimits';
import { seedTestAccounts } from '../testAccounts/seedTestAccounts';
import { getDatabaseUrl } from '../testing/databaseUrl';
import { createDevRouter } from './createDevRouter';
import { createMapRouter } from './createMapRouter';
import { loadDevCity } from './devCity';
import type { DevStorage } from './devStorage';
import { CACHE_DIRECTORY, CITY_DATA_DIRECTORY } from './directories';
import type { RegisterCleanup } from './runDevCommand';
import { writeIfMissing } from './writeIfMissing';

type DevBackendOptions = {
  storage: DevStorage;
  host: string;
  publicUrl: string;
  middleware: RequestHandler[];
  registerCleanup: RegisterCleanup;
};

/** The secret is kept between runs, so that a restart signs nobody out. */
const loadAuthSecret = async (): Promise<string> => {
  const secretPath = path.join(CACHE_DIRECTORY, 'auth-secret');
  await writeIfMissing(secretPath, (draftPath) => writeFile(draftPath, randomBytes(32).toString('hex')));
  return readFile(secretPath, 'utf8');
};

const createConfig = async ({ host, publicUrl }: DevBackendOptions, smtpUrl: string): Promise<Config> =>
  readConfig({
    LOG_LEVEL: 'warn',
    MAPBOX_PUBLIC_TOKEN: 'pk.unset',
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    HOST: host,
    PORT: new URL(publicUrl).port,
    PUBLIC_URL: publicUrl,
    AUTH_SECRET: await loadAuthSecret(),
    SMTP_URL: smtpUrl,
    SMS_GATEWAY_DOMAIN: 'sms.test',
    SMS_FROM_ADDRESS: 'codes@sameway.test',
    CITY_DATA_DIRECTORY,
  });

/** Starts the real server with a city, the SMTP sink, the test accounts and the simulated users. */
export const startDevBackend = async (options: DevBackendOptions): Promise<void> => {
  const { storage, middleware, registerCleanup } = options;
  console.log('Loading the city');
  const city = await loadDevCity();
  const storageOptions = await storage.loadCity(city);

  const smtpSink = await startSmtpSink();
  registerCleanup(smtpSink.stop);
  const config = await createConfig(options, smtpSink.url);
  const logger = createLogger(config.logLevel);
  const time = createControllableTime();
  const devRouter = Router().use(await createMapRouter(city));
  const server = await startServer({
    ...storageOptions,
    config,
    logger,
    time,
    rateLimits: UNLIMITED_RATE_LIMITS,
    shareMap: DEV_SHARE_MAP,
    middleware: [devRouter, ...middleware],
  });
  registerCleanup(server.stop);

  const cityRecords = await server.database.cities.listAll();
  const center = city.defaultPosition ?? cityRecords.find(({ name }) => name === city.name)?.center;
  if (!center) throw new Error(`The database has no city named ${city.name}`);
  devRouter.use(createDevRouter({ defaultPosition: center, smtpSink }));

  console.log(`Starting the test accounts and simulated drivers in ${city.name}`);
  const connection = { baseUrl: server.url, smtpSink };
  await seedTestAccounts({ connection, center, time, runBackgroundTasks: server.runBackgroundTasks });
  const { availability } = server.database;
  registerCleanup((await startSimulation({ connection, center, availability, time, logger })).stop);
};
