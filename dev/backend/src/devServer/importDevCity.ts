import { createLogger } from '@sameway/server/adapters/logging/createLogger';
import { createImportPool } from '@sameway/server/adapters/postgres/cities/createImportPool';
import { getTileDirectory } from '@sameway/server/adapters/valhalla/tileDirectory';
import { importCity } from '@sameway/server/composition/importCity';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Pool } from 'pg';
import type { DevCity } from './devCity';
import { CITY_DATA_DIRECTORY } from './directories';

/** An empty file beside the routing tiles records which map file they were built from. */
const getSourceMarkerPath = (dataVersion: string, city: DevCity): string =>
  path.join(getTileDirectory(CITY_DATA_DIRECTORY, dataVersion), `source-${city.fileHash}`);

const isImported = async (pool: Pool, city: DevCity): Promise<boolean> => {
  const { rows } = await pool.query<{ data_version: string }>(
    'SELECT data_version FROM cities WHERE name = $1',
    [city.name],
  );
  return rows.some((row) => existsSync(getSourceMarkerPath(row.data_version, city)));
};

/** Does what an operator does in the database console after an import. */
const activateCity = async (pool: Pool, cityId: string, city: DevCity): Promise<void> => {
  for (const [vehicleClass, { base, perKm, perMin, minimum }] of Object.entries(city.fareRates)) {
    await pool.query(
      `INSERT INTO fare_tables (city_id, class, base, per_km, per_min, minimum)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
      [cityId, vehicleClass, base, perKm, perMin, minimum],
    );
  }
  await pool.query('UPDATE cities SET active = true, duration_factor = $2 WHERE id = $1', [
    cityId,
    city.durationFactor,
  ]);
};

/** Imports and activates the city, unless the database already holds this version of its file. */
export const importDevCity = async (
  databaseUrl: string,
  city: DevCity,
  reportProgress?: (message: string) => void,
): Promise<void> => {
  const pool = createImportPool(databaseUrl, createLogger('warn'));
  try {
    if (await isImported(pool, city)) return;
    const { cityId, dataVersion } = await importCity(
      { pool, cityDataDirectory: CITY_DATA_DIRECTORY, reportProgress },
      city,
    );
    await activateCity(pool, cityId, city);
    await writeFile(getSourceMarkerPath(dataVersion, city), '');
  } finally {
    await pool.end();
  }
};
