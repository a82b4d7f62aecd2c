import { measureDistanceKm, measureHeading, toGeoJsonPosition, type Coordinates } from '@sameway/contracts';
import { destination } from '@turf/destination';

export type DemoLeg = 'pickup' | 'trip';

const MIN_DEMO_SPEED_KM_PER_SECOND = 0.022;
const MAX_LEG_SECONDS: Record<DemoLeg, number> = { pickup: 18, trip: 45 };

/**
 * Demo speeds exceed what the server accepts from a car, so it would measure only fragments of the trace.
 * It discards every fix with this accuracy instead, and charges for the quoted distance.
 */
export const DEMO_FIX_ACCURACY_METERS = 150;

/** The speed at which a leg of `lengthKm` takes a time that suits a demo. */
export const getDemoSpeedKmPerSecond = (leg: DemoLeg, lengthKm: number): number =>
  Math.max(MIN_DEMO_SPEED_KM_PER_SECOND, lengthKm / MAX_LEG_SECONDS[leg]);

export const movePoint = (origin: Coordinates, distanceKm: number, heading: number): Coordinates => {
  const [lng = origin.lng, lat = origin.lat] = destination(toGeoJsonPosition(origin), distanceKm, heading)
    .geometry.coordinates;
  return { lat, lng };
};

export type RouteLocation = Coordinates & { heading: number; isAtEnd: boolean };

/** The point `distanceKm` along `points`, or the last point when the route is shorter. */
export const locateAlongRoute = (points: readonly Coordinates[], distanceKm: number): RouteLocation => {
  let start = points[0];
  if (!start) throw new RangeError('points must contain at least one point, received 0');
  let remainingKm = distanceKm;
  let heading = 0;
  for (const end of points) {
    const segmentKm = measureDistanceKm(start, end);
    if (segmentKm > 0) heading = measureHeading(start, end);
    if (remainingKm < segmentKm)
      return { ...movePoint(start, remainingKm, heading), heading, isAtEnd: false };
    remainingKm -= segmentKm;
    start = end;
  }
  return { lat: start.lat, lng: start.lng, heading, isAtEnd: true };
};
