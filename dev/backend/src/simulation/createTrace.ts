import { decodePolyline, POSITION_INTERVAL_MS, type PositionFix } from '@sameway/contracts';
import { locateAlongRoute } from './routeMotion';

const FIX_ACCURACY_METERS = 5;

type Leg = { polyline: string; distanceKm: number; durationMin: number };

/** The fixes of a car that has just driven `leg` from `startFraction` to `endFraction`, at the route's speed. */
export const createTrace = (leg: Leg, startFraction = 0, endFraction = 1): PositionFix[] => {
  const points = decodePolyline(leg.polyline);
  const durationMs = (endFraction - startFraction) * leg.durationMin * 60_000;
  const intervalCount = Math.max(1, Math.ceil(durationMs / POSITION_INTERVAL_MS));
  return Array.from({ length: intervalCount + 1 }, (_value, index) => {
    const progress = index / intervalCount;
    const fraction = startFraction + progress * (endFraction - startFraction);
    const { lat, lng, heading } = locateAlongRoute(points, fraction * leg.distanceKm);
    return {
      lat,
      lng,
      heading,
      accuracyMeters: FIX_ACCURACY_METERS,
      ageMs: Math.round((1 - progress) * durationMs),
    };
  });
};
