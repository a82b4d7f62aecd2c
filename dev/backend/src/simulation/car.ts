import type { Coordinates } from '@sameway/contracts';
import { locateAlongRoute, type RouteLocation } from './routeMotion';

/** Each simulated user acts once per step. */
export const STEP_SECONDS = 1;

type Route = { id: string; points: Coordinates[]; speedKmPerSecond: number };

export type Car = {
  /** Null until the first route. */
  getLocation: () => RouteLocation | null;
  getRouteId: () => string | null;
  /** Puts the car at the start of `route`. */
  setRoute: (route: Route) => void;
  /** Drives one step along the route. */
  advance: () => void;
};

export const createCar = (): Car => {
  let route: Route | null = null;
  let travelledKm = 0;

  return {
    getLocation: () => route && locateAlongRoute(route.points, travelledKm),
    getRouteId: () => route?.id ?? null,
    setRoute: (nextRoute) => {
      route = nextRoute;
      travelledKm = 0;
    },
    advance: () => {
      travelledKm += (route?.speedKmPerSecond ?? 0) * STEP_SECONDS;
    },
  };
};
