import { decodePolyline, type Coordinates } from '@sameway/contracts';
import { useMemo } from 'react';

/** The polyline's points, with one identity per polyline. Empty without a polyline. */
export const useRoutePoints = (polyline: string | null | undefined): Coordinates[] =>
  useMemo(() => (polyline ? decodePolyline(polyline) : []), [polyline]);
