import { loadDemoCity } from '@sameway/dev-backend/devServer/devCity';
import { exportPreview } from '@sameway/dev-backend/devServer/expo';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createCityDatabase } from './createCityDatabase';

/** Workers inherit the E2E_ variables. With METRO_URL, the tests use that Metro instead of an export. */
export default async (): Promise<() => Promise<void>> => {
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'sameway-preview-'));
  const database = await createCityDatabase(await loadDemoCity());
  const tearDown = async (): Promise<void> => {
    await Promise.all([database.drop(), rm(exportDirectory, { recursive: true, force: true })]);
  };

  if (!process.env.METRO_URL) {
    await exportPreview(exportDirectory).catch(async (error: unknown) => {
      await tearDown();
      throw error;
    });
  }

  process.env.E2E_CITY_DATABASE_URL = database.url;
  process.env.E2E_EXPORT_DIRECTORY = exportDirectory;
  return tearDown;
};
