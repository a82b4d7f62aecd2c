import type { MapSurfaceProps, MapView } from '@sameway/client/src/ports/MapView';
import { setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { ReactElement } from 'react';
import { PreviewMarker } from './PreviewMarker';
import { PreviewCircle, PreviewLine } from './PreviewShapes';
import { PreviewSurface } from './PreviewSurface';

/** `mapUrl` is the absolute URL of the development backend's map tile router. */
export const createPreviewMapView = ({ mapUrl }: { mapUrl: string }): MapView => {
  setWorkerUrl(`${mapUrl}/maplibre/maplibre-gl-worker.mjs`);

  const Surface = (props: MapSurfaceProps): ReactElement => (
    <PreviewSurface {...props} styleUrl={`${mapUrl}/styles/${props.colorScheme}.json`} />
  );

  return { Surface, Marker: PreviewMarker, Line: PreviewLine, Circle: PreviewCircle };
};
