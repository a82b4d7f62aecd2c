import {
  measureDistanceKm,
  measurePathKm,
  type Coordinates,
  type Maneuver,
  type RouteProgress,
} from '@sameway/contracts';

type RoutePosition = Pick<RouteProgress, 'snappedPoint' | 'segmentIndex'>;

export type UpcomingManeuver = { maneuver: Maneuver; distanceKm: number };

/** The first maneuver ahead of the car, with its distance along the road. */
export const findUpcomingManeuver = (
  maneuvers: readonly Maneuver[],
  points: readonly Coordinates[],
  { snappedPoint, segmentIndex }: RoutePosition,
): UpcomingManeuver | null => {
  const maneuver = maneuvers.find(({ pointIndex }) => pointIndex > segmentIndex);
  if (!maneuver) return null;
  const path = [snappedPoint, ...points.slice(segmentIndex + 1, maneuver.pointIndex + 1)];
  return { maneuver, distanceKm: measurePathKm(path) };
};

/** The first `maxLengthKm` of `path`. The last point is interpolated, so that a camera on it moves steadily. */
export const truncatePath = (path: readonly Coordinates[], maxLengthKm: number): Coordinates[] => {
  let remainingKm = maxLengthKm;
  for (const [index, end] of path.entries()) {
    const start = path[index - 1] ?? end;
    const segmentKm = measureDistanceKm(start, end);
    if (segmentKm > remainingKm) {
      const fraction = remainingKm / segmentKm;
      const lat = start.lat + fraction * (end.lat - start.lat);
      const lng = start.lng + fraction * (end.lng - start.lng);
      return [...path.slice(0, index), { lat, lng }];
    }
    remainingKm -= segmentKm;
  }
  return [...path];
};
