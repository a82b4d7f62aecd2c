import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { hashFiles } from '../devServer/hashFiles';
import { writeIfMissing } from '../devServer/writeIfMissing';
import { extractMapData, type MapData } from './extractMapData';

// Increment when extractMapData's output changes, so that cached extractions are not reused.
const FORMAT_VERSION = 1;

/** Extracts the city's map features once per file content. */
export const loadMapData = async (cityFile: string, cacheDirectory: string): Promise<MapData> => {
  const cacheFile = path.join(cacheDirectory, `map-${FORMAT_VERSION}-${await hashFiles([cityFile])}.json`);
  await writeIfMissing(cacheFile, async (draftPath) =>
    writeFile(draftPath, JSON.stringify(await extractMapData(cityFile))),
  );
  return JSON.parse(await readFile(cacheFile, 'utf8')) as MapData;
};
