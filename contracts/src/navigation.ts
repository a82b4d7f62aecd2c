import { z } from 'zod';
import { measureDistanceKm, measureHeading, polylineSchema, type Coordinates } from './geometry';

export const OFF_ROUTE_DISTANCE_KM = 0.06;

// Where a route passes a point twice, the earlier pass wins unless the later one is nearer by this margin.
const LATER_SEGMENT_MARGIN_KM = 0.005;

const maneuverSchema = z.object({
  type: z.enum([
    'depart',
    'straight',
    'slight_left',
    'left',
    'sharp_left',
    'slight_right',
    'right',
    'sharp_right',
    'u_turn',
    'merge',
    'roundabout',
    'ferry',
    'arrive',
  ]),
  instruction: z.string(),
  /** Index of the polyline point at which the maneuver begins. */
  pointIndex: z.number(),
});
export type Maneuver = z.infer<typeof maneuverSchema>;

export const roadRouteSchema = z.object({
  polyline: polylineSchema,
  distanceKm: z.number(),
  durationMin: z.number(),
  maneuvers: z.array(maneuverSchema),
});
export type RoadRoute = z.infer<typeof roadRouteSchema>;

export type RouteProgress = {
  /** The point on the route nearest to the position. */
  snappedPoint: Coordinates;
  /** `snappedPoint` lies between the points at `segmentIndex` and `segmentIndex + 1`. */
  segmentIndex: number;
  segmentHeading: number;
  offsetKm: number;
  travelledKm: number;
  remainingKm: number;
};

const projectOntoSegment = (position: Coordinates, start: Coordinates, end: Coordinates): Coordinates => {
  const lngScale = Math.cos((position.lat * Math.PI) / 180);
  const deltaX = (end.lng - start.lng) * lngScale;
  const deltaY = end.lat - start.lat;
  const dotProduct = (position.lng - start.lng) * lngScale * deltaX + (position.lat - start.lat) * deltaY;
  const fraction = Math.min(1, Math.max(0, dotProduct / (deltaX ** 2 + deltaY ** 2) || 0));
  return { lat: start.lat + fraction * deltaY, lng: start.lng + fraction * (end.lng - start.lng) };
};

export const measureRouteProgress = (
  points: readonly Coordinates[],
  position: Coordinates,
): RouteProgress => {
  let nearest: Omit<RouteProgress, 'remainingKm'> | undefined;
  let lengthKm = 0;
  for (const [segmentIndex, start] of points.entries()) {
    const end = points[segmentIndex + 1] ?? start;
    const snappedPoint = projectOntoSegment(position, start, end);
    const offsetKm = measureDistanceKm(position, snappedPoint);
    const marginKm = nearest?.segmentIndex === segmentIndex - 1 ? 0 : LATER_SEGMENT_MARGIN_KM;
    if (!nearest || (end !== start && offsetKm + marginKm < nearest.offsetKm)) {
      const travelledKm = lengthKm + measureDistanceKm(start, snappedPoint);
      nearest = {
        snappedPoint,
        segmentIndex,
        segmentHeading: measureHeading(start, end),
        offsetKm,
        travelledKm,
      };
    }
    lengthKm += measureDistanceKm(start, end);
  }
  if (!nearest) throw new RangeError('points must contain at least one point, received 0');
  return { ...nearest, remainingKm: Math.max(0, lengthKm - nearest.travelledKm) };
};

export const estimateRemainingMin = (route: RoadRoute, progress: RouteProgress): number =>
  route.durationMin * (progress.remainingKm / (progress.travelledKm + progress.remainingKm) || 0);
