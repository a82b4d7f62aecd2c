import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { extractMapData, type MapData } from './extractMapData';

// Increment when extractMapData's output changes, so that cached extractions are not reused.
const FORMAT_VERSION = 1;

/** Extracts the city's map features once per file content. */
export const loadMapData = async (cityFile: string, cacheDirectory: string): Promise<MapData> => {
  const contentHash = createHash('sha256')
    .update(await readFile(cityFile))
    .digest('hex');
  const cacheFile = path.join(cacheDirectory, `map-${FORMAT_VERSION}-${contentHash.slice(0, 16)}.json`);
  if (existsSync(cacheFile)) return JSON.parse(await readFile(cacheFile, 'utf8')) as MapData;

  const mapData = await extractMapData(cityFile);
  // The rename keeps a concurrent process from reading a partial file.
  const temporaryFile = `${cacheFile}.${randomUUID()}`;
  await mkdir(cacheDirectory, { recursive: true });
  await writeFile(temporaryFile, JSON.stringify(mapData));
  await rename(temporaryFile, cacheFile);
  return mapData;
};
