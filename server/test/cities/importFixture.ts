import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '@sameway/dev-backend/testing/temporaryDatabase';
import type { Pool } from 'pg';
import { createLogger } from '../../src/adapters/logging/createLogger';
import { createImportPool } from '../../src/adapters/postgres/cities/createImportPool';
import { createPostgresCityRepository } from '../../src/adapters/postgres/cities/createPostgresCityRepository';
import { createSqlClient } from '../../src/adapters/postgres/sqlClient';
import { createValhallaRouting } from '../../src/adapters/valhalla/createValhallaRouting';
import { importCity, type CityImportInput } from '../../src/composition/importCity';
import type { CityRecord, CityRepository } from '../../src/ports/CityRepository';
import type { RoutingService } from '../../src/ports/RoutingService';
import { renderTown } from './townFixture';

export const TOWN_SETTINGS = {
  name: 'Gridton',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
  emergencyNumber: '112',
};

export type ImportFixture = {
  pool: Pool;
  cities: CityRepository;
  directory: string;
  cityDataDirectory: string;
  townPath: string;
  databaseUrl: string;
  /** Writes a file into `directory` and returns its path. */
  writeInput: (fileName: string, content: string) => Promise<string>;
  getCity: (name: string) => Promise<CityRecord>;
  createRouting: () => RoutingService;
  listTileDirectories: () => Promise<string[]>;
  importTown: (overrides?: Partial<CityImportInput>) => Promise<CityRecord>;
  close: () => Promise<void>;
};

/** An empty, migrated database and a temporary directory that holds the town's extract. */
export const createImportFixture = async (): Promise<ImportFixture> => {
  const logger = createLogger('silent');
  const database = await createTemporaryDatabase();
  const pool = createImportPool(database.url, logger);
  const directory = await mkdtemp(join(tmpdir(), 'sameway-import-'));
  const cityDataDirectory = join(directory, 'tiles');
  const cities = createPostgresCityRepository(createSqlClient(pool));

  const writeInput = async (fileName: string, content: string): Promise<string> => {
    await writeFile(join(directory, fileName), content);
    return join(directory, fileName);
  };
  const townPath = await writeInput('town.osm', renderTown());

  const getCity = async (name: string): Promise<CityRecord> => {
    const city = (await cities.listAll()).find((candidate) => candidate.name === name);
    assert.ok(city, `expected a city named ${name}`);
    return city;
  };

  return {
    pool,
    cities,
    directory,
    cityDataDirectory,
    townPath,
    writeInput,
    getCity,
    databaseUrl: database.url,
    createRouting: () => createValhallaRouting({ cityDataDirectory, logger }),
    listTileDirectories: () => readdir(cityDataDirectory),
    importTown: async (overrides = {}) => {
      const input = { ...TOWN_SETTINGS, filePath: townPath, ...overrides };
      await importCity({ pool, cityDataDirectory }, input);
      return getCity(input.name);
    },
    close: async () => {
      await pool.end();
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
};
