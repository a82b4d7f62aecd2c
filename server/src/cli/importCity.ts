import { resolve } from 'node:path';
import { program } from 'commander';
import { createLogger } from '../adapters/logging/createLogger';
import { createImportPool } from '../adapters/postgres/cities/createImportPool';
import { readVariable } from '../composition/config';
import { importCity } from '../composition/importCity';
import { describeError } from './describeError';

type Options = {
  name: string;
  currency: string;
  timeZone: string;
  emergencyNumber: string;
  polygon?: string;
};

// npm runs a script in the project's root, and sets INIT_CWD to the directory where it was started.
const resolveArgumentPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

const runImport = async (file: string, { polygon, ...settings }: Options): Promise<void> => {
  const cityDataDirectory = readVariable('CITY_DATA_DIRECTORY', process.env);
  const pool = createImportPool(readVariable('DATABASE_URL', process.env), createLogger('warn'));
  const interruption = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => interruption.abort());

  try {
    const { cityId, isNewCity } = await importCity(
      { pool, cityDataDirectory, reportProgress: console.log, signal: interruption.signal },
      {
        ...settings,
        filePath: resolveArgumentPath(file),
        polygonPath: polygon && resolveArgumentPath(polygon),
      },
    );
    console.log(
      isNewCity
        ? `Imported ${settings.name} as city ${cityId}. It is inactive and has no fares: see docs/cities.md.`
        : `Updated the map data of ${settings.name}. Running servers switch to it within 5 s.`,
    );
  } finally {
    await pool.end();
  }
};

try {
  await program
    .name('npm run city:import --')
    .description(
      'Import an OpenStreetMap extract as a new city, or as new map data for the city with that name.',
    )
    .argument('<file>', 'a .osm.pbf or .osm extract')
    .requiredOption('--name <name>', 'the name that users see')
    .requiredOption('--currency <code>', 'an ISO 4217 code, such as EUR')
    .requiredOption('--time-zone <name>', 'an IANA name, such as Europe/Berlin')
    .requiredOption('--emergency-number <digits>', 'the number that the Emergency button dials, such as 112')
    .option('--polygon <file>', 'the service area as GeoJSON (default for a new city: around all roads)')
    .showHelpAfterError()
    .action(runImport)
    .parseAsync();
} catch (error) {
  console.error(`Import failed: ${describeError(error)}`);
  process.exitCode = 1;
}
