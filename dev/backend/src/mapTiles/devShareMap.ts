import { OPENSTREETMAP_CREDIT, type ShareMap } from '@sameway/server/adapters/http/sharePage/shareMap';
import { MAP_PATH } from '../devServer/devApi';

/** Draws the share page's map from the city file instead of Mapbox. */
export const DEV_SHARE_MAP: ShareMap = {
  styles: { light: `${MAP_PATH}/styles/light.json`, dark: `${MAP_PATH}/styles/dark.json` },
  origins: [],
  credits: [OPENSTREETMAP_CREDIT],
};
