import { Router } from 'express';
import { createMapTileRouter } from '../mapTiles/createMapTileRouter';
import { MAP_PATH } from './devApi';
import type { DevCity } from './devCity';
import { CACHE_DIRECTORY } from './directories';

export const createMapRouter = async (city: DevCity): Promise<Router> =>
  Router().use(
    MAP_PATH,
    await createMapTileRouter({ cityFile: city.filePath, cacheDirectory: CACHE_DIRECTORY }),
  );
