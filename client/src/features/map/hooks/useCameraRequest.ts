import { createContext, use, useEffect } from 'react';
import type { CameraTarget } from '../core/camera';

export type CameraRequest = CameraTarget & {
  /** Draws the search pulse out to `radiusKm` for as long as the camera frames this target. */
  hasPulse: boolean;
};

export const CameraRequestContext = createContext<((request: CameraRequest | null) => void) | null>(null);

/** Asks the enclosing map to frame a target. Equal values do not move the camera again. */
export const useCameraRequest = ({ bounds, radiusKm, zoom, hasPulse }: CameraRequest): void => {
  const setRequest = use(CameraRequestContext);
  if (!setRequest) throw new Error('A camera layer must be a child of MapCanvas or MapScreen');
  const { south, west, north, east } = bounds;

  useEffect(() => {
    setRequest({ bounds: { south, west, north, east }, radiusKm, zoom, hasPulse });
    return () => {
      setRequest(null);
    };
  }, [setRequest, south, west, north, east, radiusKm, zoom, hasPulse]);
};
