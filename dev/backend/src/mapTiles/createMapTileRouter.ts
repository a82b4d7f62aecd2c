import cors from 'cors';
import { Router } from 'express';
import { createRequire } from 'node:module';
import { z } from 'zod';
import { createMapStyle } from './createMapStyle';
import { createTileEncoder, MAX_TILE_ZOOM } from './createTileEncoder';
import { loadMapData } from './loadMapData';

const WORKER_FILE = createRequire(import.meta.url).resolve('maplibre-gl/dist/maplibre-gl-worker.mjs');

const indexSchema = z.coerce.number().int().min(0);
const tileAddressSchema = z
  .object({ z: indexSchema.max(MAX_TILE_ZOOM), x: indexSchema, y: indexSchema })
  .refine((address) => Math.max(address.x, address.y) < 2 ** address.z);

type MapTileRouterOptions = { cityFile: string; cacheDirectory: string };

/** Serves a city file as vector tiles, with light and dark styles and MapLibre's worker. */
export const createMapTileRouter = async ({
  cityFile,
  cacheDirectory,
}: MapTileRouterOptions): Promise<Router> => {
  const mapData = await loadMapData(cityFile, cacheDirectory);
  const encodeTile = createTileEncoder(mapData);
  const router = Router().use(cors());

  for (const scheme of ['light', 'dark'] as const) {
    router.get(`/styles/${scheme}.json`, (request, response) => {
      const tileUrl = `${request.protocol}://${request.host}${request.baseUrl}/tiles/{z}/{x}/{y}.pbf`;
      response.json(createMapStyle({ scheme, tileUrl, center: mapData.center }));
    });
  }

  router.get('/tiles/:z/:x/:y.pbf', (request, response) => {
    const address = tileAddressSchema.safeParse(request.params);
    if (address.success) response.type('application/vnd.mapbox-vector-tile').send(encodeTile(address.data));
    else response.sendStatus(404);
  });

  router.get('/maplibre/maplibre-gl-worker.mjs', (_request, response) => {
    response.sendFile(WORKER_FILE, { dotfiles: 'allow' });
  });

  return router;
};
