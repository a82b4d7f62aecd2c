import type { DevCity } from '@sameway/dev-backend/devServer/devCity';
import { hashFiles } from '@sameway/dev-backend/devServer/hashFiles';
import { importDevCity } from '@sameway/dev-backend/devServer/importDevCity';
import { prepareDatabase } from '@sameway/dev-backend/devServer/prepareDatabase';
import { getDatabaseUrl, replaceDatabaseName } from '@sameway/dev-backend/testing/databaseUrl';
import {
  createTemporaryDatabase,
  runAsAdministrator,
  type TemporaryDatabase,
} from '@sameway/dev-backend/testing/temporaryDatabase';

const TEMPLATE_PREFIX = 'sameway_city_template_';
const TEMPLATE_LOCK_ID = 7_263_930;

/** What the template's content depends on, besides the city file. */
const TEMPLATE_SOURCES = [
  'server/migrations',
  'server/src/adapters/osm',
  'server/src/adapters/valhalla',
  'server/src/core/cityImport',
  'server/src/core/geocoding',
];

/** Creates a database that holds only `city`, from a template that stays on the server between runs. */
export const createCityDatabase = async (city: DevCity): Promise<TemporaryDatabase> => {
  const templateName = TEMPLATE_PREFIX + (await hashFiles([city.filePath, ...TEMPLATE_SOURCES]));
  const templateUrl = replaceDatabaseName(getDatabaseUrl(), templateName);

  await runAsAdministrator(async (client) => {
    // Held until the connection closes, so that concurrent runs build the template once.
    await client.query('SELECT pg_advisory_lock($1)', [TEMPLATE_LOCK_ID]);
    const outdatedTemplates = await client.query<{ name: string }>(
      'SELECT datname AS name FROM pg_database WHERE starts_with(datname, $1) AND datname <> $2',
      [TEMPLATE_PREFIX, templateName],
    );
    for (const { name } of outdatedTemplates.rows) {
      await client.query(`DROP DATABASE ${client.escapeIdentifier(name)} WITH (FORCE)`);
    }
    await prepareDatabase(templateUrl);
    await importDevCity(templateUrl, city);
  });
  return createTemporaryDatabase({ sourceUrl: templateUrl });
};
