import type { ServerOptions } from '@sameway/server/composition/serverOptions';
import { createMemoryDatabase } from '../memory/createMemoryDatabase';
import { importMemoryCity } from '../memory/importMemoryCity';
import { createMemoryStore } from '../memory/memoryStore';
import { createStraightLineRouting } from '../standIns/straightLineRouting';
import { getDatabaseUrl } from '../testing/databaseUrl';
import type { DevCity } from './devCity';
import { importDevCity } from './importDevCity';
import { prepareDatabase } from './prepareDatabase';

export type DevStorage = {
  /** Imports the city, and returns the server options that select this storage. */
  loadCity: (city: DevCity) => Promise<Pick<ServerOptions, 'database' | 'routing'>>;
};

export const openPostgresStorage = async (): Promise<DevStorage> => {
  await prepareDatabase(getDatabaseUrl());
  return {
    loadCity: async (city) => {
      await importDevCity(getDatabaseUrl(), city, (message) => console.log(`  ${message}`));
      return {};
    },
  };
};

export const openMemoryStorage = async (): Promise<DevStorage> => ({
  loadCity: async ({ filePath, name, currency, timeZone, emergencyNumber, fareRates }) => {
    const store = createMemoryStore();
    await importMemoryCity(store, { filePath, name, currency, timeZone, emergencyNumber, fareRates });
    return { database: createMemoryDatabase(store), routing: createStraightLineRouting() };
  },
});
