import type { Coordinates, RoadRoute } from '@sameway/contracts';
import type { CityRecord } from './CityRepository';

export type RouteQuery = {
  city: CityRecord;
  origin: Coordinates & { heading?: number | null };
  destination: Coordinates;
  /** In rising order. A full queue refuses `quote` first, so that a quote once begun still gets its ETAs. */
  priority: 'quote' | 'eta' | 'ride';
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
