import {
  measureDistanceKm,
  measureHeading,
  measureRouteProgress,
  OFF_ROUTE_DISTANCE_KM,
  type Coordinates,
  type RouteProgress,
} from '@sameway/contracts';

// A shorter move is GPS noise and says nothing about the direction of travel.
const MIN_TRAVEL_KM = 0.005;
const MAX_GLIDE_KM = 1;

export type CarFix = Coordinates & { heading?: number | null };
export type CarPose = Coordinates & { heading: number };

/** A constant-speed move through `waypoints`. Each waypoint's heading applies on the way to it. */
export type Glide = { start: CarPose; waypoints: CarPose[]; end: CarPose };

const findRouteProgress = (route: readonly Coordinates[], position: Coordinates): RouteProgress | null => {
  if (route.length < 2) return null;
  const progress = measureRouteProgress(route, position);
  return progress.offsetKm <= OFF_ROUTE_DISTANCE_KM ? progress : null;
};

const toRoutePose = ({ snappedPoint, segmentHeading }: RouteProgress): CarPose => ({
  ...snappedPoint,
  heading: segmentHeading,
});

const getReportedHeading = ({ heading }: CarFix): number | null =>
  typeof heading === 'number' && heading >= 0 ? heading : null;

/** Where to draw a car: on the route when it is near it, otherwise at the fix. */
export const resolvePose = (fix: CarFix, route: readonly Coordinates[]): CarPose => {
  const progress = findRouteProgress(route, fix);
  return progress
    ? toRoutePose(progress)
    : { lat: fix.lat, lng: fix.lng, heading: getReportedHeading(fix) ?? 0 };
};

const planRoadGlide = (
  start: CarPose,
  route: readonly Coordinates[],
  from: RouteProgress,
  to: RouteProgress,
): Glide => {
  const corners = route.slice(from.segmentIndex + 1, to.segmentIndex + 1);
  const waypoints = corners.map((corner, index) => ({
    ...corner,
    heading: measureHeading(route[from.segmentIndex + index] ?? start, corner),
  }));
  const end = toRoutePose(to);
  return { start, waypoints: [...waypoints, end], end };
};

export const planGlide = (start: CarPose, fix: CarFix, route: readonly Coordinates[]): Glide => {
  const distanceKm = measureDistanceKm(start, fix);
  if (distanceKm > MAX_GLIDE_KM) return { start, waypoints: [], end: resolvePose(fix, route) };

  const from = findRouteProgress(route, start);
  const to = findRouteProgress(route, fix);
  if (from && to) return planRoadGlide(start, route, from, to);

  const travelHeading = distanceKm < MIN_TRAVEL_KM ? start.heading : measureHeading(start, fix);
  const end = to
    ? toRoutePose(to)
    : { lat: fix.lat, lng: fix.lng, heading: getReportedHeading(fix) ?? travelHeading };
  return { start, waypoints: [end], end };
};

/** The pose after `fraction` (0 to 1) of the glide's length. */
export const interpolateGlide = ({ start, waypoints, end }: Glide, fraction: number): CarPose => {
  const legs = waypoints.map((to, index) => {
    const from = waypoints[index - 1] ?? start;
    return { from, to, lengthKm: measureDistanceKm(from, to) };
  });
  let remainingKm = fraction * legs.reduce((sum, { lengthKm }) => sum + lengthKm, 0);
  for (const { from, to, lengthKm } of legs) {
    if (fraction < 1 && remainingKm < lengthKm) {
      const legFraction = remainingKm / lengthKm;
      return {
        lat: from.lat + (to.lat - from.lat) * legFraction,
        lng: from.lng + (to.lng - from.lng) * legFraction,
        heading: to.heading,
      };
    }
    remainingKm -= lengthKm;
  }
  return end;
};

/** Turns `heading` the shorter way toward `targetHeading`, by at most `maxDegrees`. */
export const turnToward = (heading: number, targetHeading: number, maxDegrees: number): number => {
  const difference = ((targetHeading - heading + 540) % 360) - 180;
  if (Math.abs(difference) <= maxDegrees) return targetHeading;
  return (heading + Math.sign(difference) * maxDegrees + 360) % 360;
};

/** The part of the route from the point nearest to `position` onward. */
export const sliceRouteAhead = (route: readonly Coordinates[], position: Coordinates): Coordinates[] => {
  if (route.length < 2) return [];
  const { snappedPoint, segmentIndex } = measureRouteProgress(route, position);
  return [snappedPoint, ...route.slice(segmentIndex + 1)];
};
