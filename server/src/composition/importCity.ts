import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { toGeoJsonPosition } from '@sameway/contracts';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Pool } from 'pg';
import { readCityExtract } from '../adapters/osm/readCityExtract';
import {
  checkCitySettings,
  dissolvePolygons,
  findCityByName,
  saveCityImport,
  type CitySettings,
} from '../adapters/postgres/cities/cityImportQueries';
import { runSqlTransaction } from '../adapters/postgres/runSqlTransaction';
import { createSqlClient, type SqlClient } from '../adapters/postgres/sqlClient';
import { buildTiles } from '../adapters/valhalla/buildTiles';
import { getTileDirectory } from '../adapters/valhalla/tileDirectory';
import { buildGeocodingData } from '../core/cityImport/buildGeocodingData';
import { parsePolygons } from '../core/cityImport/parsePolygons';
import { enclosePoints, findCentralPoint } from '../core/cityImport/pointSets';
import type { ServiceArea } from '../ports/CityRepository';

type Dependencies = {
  /** From `createImportPool`. */
  pool: Pool;
  cityDataDirectory: string;
  reportProgress?: (message: string) => void;
  signal?: AbortSignal;
};

export type CityImportInput = CitySettings & { filePath: string; polygonPath?: string };

const PROGRESS_STEP_PERCENT = 20;

const parseSettings = (input: CitySettings): CitySettings => {
  const name = input.name.trim().normalize();
  const emergencyNumber = input.emergencyNumber.replace(/[\s-]/g, '');
  if (name === '') throw new Error('name must not be blank');
  if (!/^\+?\d{2,15}$/.test(emergencyNumber)) {
    throw new Error(`emergency number must be 2 to 15 digits, received "${input.emergencyNumber}"`);
  }
  return {
    name,
    emergencyNumber,
    currency: input.currency.trim().toUpperCase(),
    timeZone: input.timeZone.trim(),
  };
};

const readServiceArea = async (sql: SqlClient, polygonPath: string): Promise<ServiceArea> => {
  const text = new TextDecoder().decode(await readFile(polygonPath));
  try {
    return await dissolvePolygons(sql, parsePolygons(JSON.parse(text)));
  } catch (error) {
    throw new Error(`${polygonPath} is not a valid GeoJSON service area: ${(error as Error).message}`, {
      cause: error,
    });
  }
};

/**
 * Imports an extract as a new data version of the city called `name`. An existing city keeps its
 * settings and fares, and its service area unless `polygonPath` is given. A failure changes nothing.
 */
export const importCity = async (
  { pool, cityDataDirectory, reportProgress, signal }: Dependencies,
  input: CityImportInput,
): Promise<{ cityId: string; dataVersion: string; isNewCity: boolean }> => {
  const { filePath, polygonPath } = input;
  const sql = createSqlClient(pool);
  const startStep = (message: string): void => {
    signal?.throwIfAborted();
    reportProgress?.(message);
  };

  const settings = parseSettings(input);
  await checkCitySettings(sql, settings);
  const newArea = polygonPath === undefined ? null : await readServiceArea(sql, polygonPath);
  const existingCity = await findCityByName(sql, settings.name);
  for (const key of ['currency', 'timeZone', 'emergencyNumber'] as const) {
    if (existingCity && existingCity[key] !== settings[key]) {
      startStep(
        `Keeping the city's ${key} ${existingCity[key]} instead of ${settings[key]}; edit the cities table to change it`,
      );
    }
  }

  let reportedPercent = -1;
  const extract = await readCityExtract(filePath, (fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    if (percent > reportedPercent) startStep(`Reading the extract: ${percent}%`);
    reportedPercent = percent;
  });

  const polygon = newArea ?? existingCity?.polygon ?? enclosePoints(extract.roadPoints);
  const servedRoadPoints = extract.roadPoints.filter((point) =>
    booleanPointInPolygon(toGeoJsonPosition(point), polygon),
  );
  if (servedRoadPoints.length === 0) {
    throw new Error(
      `${filePath} has no road inside the service area of ${polygonPath ?? settings.name}. ` +
        'Check the extract, and that the positions are [longitude, latitude].',
    );
  }

  startStep('Indexing streets, addresses and points of interest');
  const geocodingData = buildGeocodingData(extract, settings.name);
  const dataVersion = randomUUID();
  const removeTiles = (version: string): Promise<void> =>
    rm(getTileDirectory(cityDataDirectory, version), { recursive: true, force: true });

  const commit = { isSent: false };
  try {
    startStep('Building routing tiles');
    await buildTiles({ filePath, tileDirectory: getTileDirectory(cityDataDirectory, dataVersion), signal });
    const { features, addresses } = geocodingData;
    startStep(`Saving ${features.length} streets and locations, and ${addresses.length} addresses`);
    const roadCenter = findCentralPoint(servedRoadPoints);
    const cityImport = {
      settings,
      dataVersion,
      polygon,
      isPolygonReplaced: newArea !== null,
      roadCenter,
      geocodingData,
    };
    const { cityId, deletedDataVersions } = await runSqlTransaction(pool, async (transaction) => {
      const result = await saveCityImport(transaction, cityImport);
      signal?.throwIfAborted();
      commit.isSent = true;
      return result;
    });
    await Promise.all(deletedDataVersions.map(removeTiles));
    return { cityId, dataVersion, isNewCity: existingCity === null };
  } finally {
    // A COMMIT whose response is lost may have succeeded, and then the city needs these tiles.
    if (!commit.isSent) await removeTiles(dataVersion);
  }
};
