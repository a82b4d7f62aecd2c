import mapboxWordmark from '@iconify-icons/logos/mapbox';
import type { MapStyles } from '../../../../share-page/pageData';

const MAPBOX_ORIGIN = 'https://api.mapbox.com';
const TILE_SIZE = 512;

type Link = { label: string; url: string };

export type ShareMap = {
  styles: MapStyles;
  /** Origins, other than the server's own, from which the styles load. */
  origins: string[];
  credits: Link[];
  /** `svg` is inserted into the page as markup. */
  logo?: Link & { svg: string };
};

export const OPENSTREETMAP_CREDIT: Link = {
  label: '© OpenStreetMap',
  url: 'https://www.openstreetmap.org/copyright',
};

const createRasterStyle = (styleId: string, token: string): MapStyles['light'] => ({
  version: 8,
  sources: {
    mapbox: {
      type: 'raster',
      tileSize: TILE_SIZE,
      tiles: [
        `${MAPBOX_ORIGIN}/styles/v1/mapbox/${styleId}/tiles/${TILE_SIZE}/{z}/{x}/{y}{ratio}?access_token=${token}`,
      ],
    },
  },
  layers: [{ id: 'mapbox', type: 'raster', source: 'mapbox' }],
});

/** Mapbox raster tiles, with the wordmark and the links that Mapbox's terms require. */
export const createMapboxShareMap = (publicToken: string): ShareMap => {
  const { width = 0, height = 0, body } = mapboxWordmark;
  return {
    styles: {
      light: createRasterStyle('streets-v12', publicToken),
      dark: createRasterStyle('dark-v11', publicToken),
    },
    origins: [MAPBOX_ORIGIN],
    credits: [
      { label: '© Mapbox', url: 'https://www.mapbox.com/about/maps/' },
      OPENSTREETMAP_CREDIT,
      { label: 'Improve this map', url: 'https://apps.mapbox.com/feedback/' },
    ],
    logo: {
      label: 'Mapbox',
      url: 'https://www.mapbox.com/',
      svg: `<svg viewBox="0 0 ${width} ${height}">${body}</svg>`,
    },
  };
};
