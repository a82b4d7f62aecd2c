import { toGeoJsonPosition, type Coordinates } from '@sameway/contracts';
import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use, useLayoutEffect } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);

const useMap = (): MapLibreMap => {
  const map = use(MapContext);
  if (!map) throw new Error('A map layer must be a child of the map surface');
  return map;
};

type ProjectPosition = (position: Coordinates) => { x: number; y: number };

/** Calls `draw` after each render and on each camera frame. Overlays are DOM, so they never repaint the canvas. */
export const useOverlayDrawing = (draw: (project: ProjectPosition) => void): void => {
  const map = useMap();
  useLayoutEffect(() => {
    const redraw = (): void => {
      draw((position) => map.project(toGeoJsonPosition(position)));
    };
    redraw();
    map.on('move', redraw);
    return () => {
      map.off('move', redraw);
    };
  });
};
