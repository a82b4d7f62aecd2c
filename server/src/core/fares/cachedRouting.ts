import type { RoadRoute } from '@sameway/contracts';
import { LRUCache } from 'lru-cache';
import type { RoutingService } from '../../ports/RoutingService';

const MAX_CACHED_POLYLINE_CHARACTERS = 8_000_000;
const MAX_CACHED_ROUTE_COUNT = 5_000;

/** An open quote is refreshed every few seconds and then requested, each time with the same route. */
export const createCachedRouting = (routing: RoutingService): RoutingService => {
  const routes = new LRUCache<string, RoadRoute>({
    max: MAX_CACHED_ROUTE_COUNT,
    maxSize: MAX_CACHED_POLYLINE_CHARACTERS,
    sizeCalculation: (route) => route.polyline.length + 1,
  });

  return {
    ...routing,
    findRoute: async (query) => {
      const { city, origin, destination } = query;
      const key = [
        city.id,
        city.dataVersion,
        city.durationFactor,
        origin.lat,
        origin.lng,
        origin.heading,
        destination.lat,
        destination.lng,
      ].join();
      const route = routes.get(key) ?? (await routing.findRoute(query));
      if (route) routes.set(key, route);
      return route;
    },
  };
};
