import { startSmtpSink } from '@sameway/dev-backend/standIns/smtpSink';
import { createTestUserFactory, type TestUserFactory } from '@sameway/dev-backend/testing/testUsers';
import type { Pool } from 'pg';
import { createImportFixture } from '../cities/importFixture';
import { spawnServer, type ServerProcess } from './serverProcess';

/** Users created through a server send their requests to it. */
export type DeployedServer = ServerProcess & TestUserFactory;

export type Deployment = {
  pool: Pool;
  databaseUrl: string;
  startServer: (env?: Record<string, string>) => Promise<DeployedServer>;
  /** Sets every driver offline, so that those of an earlier test get no offer. */
  removeOnlineDrivers: () => Promise<unknown>;
  stop: () => Promise<void>;
};

/** A database with one active town, its routing tiles and an SMTP sink, for any number of server processes. */
export const createDeployment = async (): Promise<Deployment> => {
  const importFixture = await createImportFixture();
  const { pool, databaseUrl, cityDataDirectory } = importFixture;
  const city = await importFixture.importTown();
  await pool.query('UPDATE cities SET active = true');
  await pool.query(
    `INSERT INTO fare_tables (city_id, class, base, per_km, per_min, minimum) VALUES ($1, 'economy', 3, 1, 0.3, 7)`,
    [city.id],
  );
  const smtpSink = await startSmtpSink();
  const cleanupFunctions: (() => unknown)[] = [];

  return {
    pool,
    databaseUrl,
    startServer: async (env = {}) => {
      const server = await spawnServer({
        DATABASE_URL: databaseUrl,
        CITY_DATA_DIRECTORY: cityDataDirectory,
        SMTP_URL: smtpSink.url,
        ...env,
      });
      const { closeSockets, ...userFactory } = createTestUserFactory(server.url, smtpSink);
      cleanupFunctions.push(closeSockets, server.kill);
      return { ...server, ...userFactory };
    },
    removeOnlineDrivers: () => pool.query('DELETE FROM driver_availability'),
    stop: async () => {
      await Promise.all(cleanupFunctions.map((cleanUp) => cleanUp()));
      await smtpSink.stop();
      await importFixture.close();
    },
  };
};
