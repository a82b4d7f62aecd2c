import { createContext, use } from 'react';

export const MapScaleContext = createContext<number | null>(null);

/** Kilometres per screen point of the enclosing map. Null while the user controls the camera. */
export const useMapScale = (): number | null => use(MapScaleContext);
