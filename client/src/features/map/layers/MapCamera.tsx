import type { Coordinates } from '@sameway/contracts';
import type { ReactElement } from 'react';
import { encloseCoordinates, type CameraTarget, type MapZoom } from '../core/camera';
import { useCameraRequest } from '../hooks/useCameraRequest';

type MapCameraProps = {
  /** One point is centred and followed; several are fitted. Absent points are ignored. */
  points: readonly (Coordinates | null | undefined)[];
  /** The closest that the camera comes. */
  zoom?: MapZoom;
};

const CameraRequester = (target: Omit<CameraTarget, 'radiusKm'>): null => {
  useCameraRequest({ ...target, radiusKm: 0, hasPulse: false });
  return null;
};

/** Keeps `points` in the viewport until the user pans. A map has at most one MapCamera or SearchRing. */
export const MapCamera = ({ points, zoom = 'neighborhood' }: MapCameraProps): ReactElement | null => {
  const knownPoints = points.filter((point) => point !== null && point !== undefined);
  return knownPoints.length > 0 ? (
    <CameraRequester bounds={encloseCoordinates(knownPoints)} zoom={zoom} />
  ) : null;
};
