import type { Coordinates, RoadRoute } from '@sameway/contracts';
import type { CityRecord } from './CityRepository';

export type RouteQuery = {
  city: CityRecord;
  origin: Coordinates & { heading?: number | null };
  destination: Coordinates;
  /** `ride` calls run first. `quote` calls are refused first when the queue is full. */
  priority: 'quote' | 'ride';
};

export type MatchedTrace = { distanceKm: number; points: Coordinates[] };

/** Each method rejects with the `service_unavailable` ApiError when overloaded or without the city's tiles. */
export type RoutingService = {
  /** Null when no road connects the points. The duration includes the city's duration factor. */
  findRoute: (query: RouteQuery) => Promise<RoadRoute | null>;
  /** Null when the points match no road. */
  matchTrace: (city: CityRecord, points: Coordinates[]) => Promise<MatchedTrace | null>;
  findStreetName: (city: CityRecord, point: Coordinates) => Promise<string | null>;
};
