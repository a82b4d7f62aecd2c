import { encodePolyline, measureDistanceKm, measurePathKm } from '@sameway/contracts';
import type { RoutingService } from '@sameway/server/ports/RoutingService';

const SPEED_KM_PER_MIN = 0.5;

/** Routes along a straight line at 30 km/h, and needs no city data. */
export const createStraightLineRouting = (): RoutingService => ({
  findRoute: ({ city, origin, destination }) => {
    const distanceKm = measureDistanceKm(origin, destination);
    return Promise.resolve({
      polyline: encodePolyline([origin, destination]),
      distanceKm,
      durationMin: (distanceKm / SPEED_KM_PER_MIN) * city.durationFactor,
      maneuvers: [
        { type: 'depart', instruction: 'Drive toward your destination.', pointIndex: 0 },
        { type: 'arrive', instruction: 'You have arrived at your destination.', pointIndex: 1 },
      ],
    });
  },
  matchTrace: (_city, points) => Promise.resolve({ distanceKm: measurePathKm(points), points }),
  findStreetName: () => Promise.resolve(null),
});
