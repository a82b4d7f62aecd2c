import type { MapSurfaceProps, MapView } from '@sameway/client/src/ports/MapView';
import { setWorkerUrl, type StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import type { ReactElement } from 'react';
import { PreviewMarker } from './PreviewMarker';
import { PreviewCircle, PreviewLine } from './PreviewShapes';
import { PreviewSurface } from './PreviewSurface';

/** `mapUrl` is the absolute URL of the development backend's map tile router. */
export const createPreviewMapView = ({ mapUrl }: { mapUrl: string }): MapView => {
  setWorkerUrl(`${mapUrl}/maplibre/maplibre-gl-worker.mjs`);
  const fetchStyle = async (colorScheme: string): Promise<StyleSpecification> =>
    (await fetch(`${mapUrl}/styles/${colorScheme}.json`)).json() as Promise<StyleSpecification>;
  // Fetched at launch, so that a map that opens or changes scheme while offline still has its style.
  const styles = { light: fetchStyle('light'), dark: fetchStyle('dark') };

  const Surface = (props: MapSurfaceProps): ReactElement => (
    <PreviewSurface {...props} mapStyle={styles[props.colorScheme]} />
  );

  return { Surface, Marker: PreviewMarker, Line: PreviewLine, Circle: PreviewCircle };
};
