import type { Coordinates } from '@sameway/contracts';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DEMO_CITY } from '../demoCity/demoCity';
import { writeDemoCityFile } from '../demoCity/writeDemoCityFile';
import { CACHE_DIRECTORY } from './directories';
import { hashFiles } from './hashFiles';
import { writeIfMissing } from './writeIfMissing';

/** A map file with the settings that an operator would give it. */
export type DevCity = Pick<
  typeof DEMO_CITY,
  'name' | 'currency' | 'timeZone' | 'emergencyNumber' | 'durationFactor' | 'fareRates'
> & {
  filePath: string;
  fileHash: string;
  /** Without one, the service area encloses the road network. */
  polygonPath?: string;
  /** Without one, the simulated GPS starts at the city's centre. */
  defaultPosition?: Coordinates;
};

/** Generates the demo city once for each version of its generator. */
export const loadDemoCity = async (): Promise<DevCity> => {
  const fileHash = await hashFiles(['dev/backend/src/demoCity']);
  const filePath = path.join(CACHE_DIRECTORY, 'demo-city', `${fileHash}.osm`);
  const polygonPath = path.join(CACHE_DIRECTORY, 'demo-city', `${fileHash}.geojson`);
  await writeIfMissing(filePath, writeDemoCityFile);
  await writeIfMissing(polygonPath, (draftPath) => writeFile(draftPath, JSON.stringify(DEMO_CITY.polygon)));
  return { ...DEMO_CITY, filePath, fileHash, polygonPath };
};

const describeCityFile = async (filePath: string): Promise<DevCity> => {
  if (!existsSync(filePath)) throw new Error(`CITY_FILE does not exist: ${filePath}`);
  const { currency, emergencyNumber, durationFactor, fareRates } = DEMO_CITY;
  return {
    name: path
      .basename(filePath)
      .replace(/\.osm(\.pbf)?$/, '')
      .replace(/^./, (initial) => initial.toUpperCase()),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    currency,
    emergencyNumber,
    durationFactor,
    fareRates,
    filePath,
    fileHash: await hashFiles([filePath]),
  };
};

/** The extract that CITY_FILE names, with the demo city's fares, or else the demo city. */
export const loadDevCity = (): Promise<DevCity> =>
  process.env.CITY_FILE ? describeCityFile(path.resolve(process.env.CITY_FILE)) : loadDemoCity();
