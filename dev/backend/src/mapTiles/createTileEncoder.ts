import GeoJSONVT from 'geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { MapLayerName } from './classifyTags';
import type { MapData } from './extractMapData';

export const MAX_TILE_ZOOM = 14;

const TILE_EXTENT = 4096;
const MIN_ZOOM_BY_LAYER: Partial<Record<MapLayerName, number>> = { buildings: 13 };

export type TileAddress = { z: number; x: number; y: number };

/** Returns a function that encodes one Mapbox Vector Tile. A tile outside the city has no bytes. */
export const createTileEncoder = ({ layers }: MapData): ((address: TileAddress) => Buffer) => {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    minZoom: MIN_ZOOM_BY_LAYER[name as MapLayerName] ?? 0,
    index: new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: MAX_TILE_ZOOM, indexMaxZoom: 0, extent: TILE_EXTENT },
    ),
  }));

  return ({ z, x, y }) => {
    const tileEntries = indexes.flatMap(({ name, minZoom, index }) => {
      const tile = z >= minZoom ? index.getTile(z, x, y) : null;
      return tile ? [[name, tile] as const] : [];
    });
    return Buffer.from(fromGeojsonVt(Object.fromEntries(tileEntries), { version: 2, extent: TILE_EXTENT }));
  };
};
