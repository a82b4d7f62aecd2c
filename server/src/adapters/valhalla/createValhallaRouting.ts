import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ApiError, decodePolyline, measurePathKm, type Coordinates } from '@sameway/contracts';
import { Actor } from '@valhallajs/valhallajs';
import PQueue from 'p-queue';
import type { CityRecord } from '../../ports/CityRepository';
import type { Logger } from '../../ports/Logger';
import type { RouteQuery, RoutingService } from '../../ports/RoutingService';
import { getTileDirectory } from './tileDirectory';
import { createValhallaConfig } from './valhallaConfig';
import {
  toRoadRoute,
  toStreetName,
  type LocateResponse,
  type RouteResponse,
  type TraceResponse,
} from './valhallaResponses';

// Calls run on libuv's four threads, which token verification shares.
const MAX_CONCURRENT_CALL_COUNT = 2;
const QUEUE_POLICIES = {
  quote: { priority: 0, maxWaitingCount: 48 },
  eta: { priority: 1, maxWaitingCount: 128 },
  ride: { priority: 2, maxWaitingCount: 512 },
};
// Without a cutoff, Valhalla snaps a point that is far off the map to its edge.
const MAX_SNAP_DISTANCE_METERS = 500;
const STREET_NAME_RADIUS_METERS = 100;
const TRACE_ACCURACY_METERS = 15;
// Too far apart, unconnected, no road near a point, no path, and two kinds of failed match.
const NO_ROAD_ERROR_CODES: unknown[] = [154, 170, 171, 442, 443, 444];

const toLocation = ({ lat, lng }: Coordinates): { lat: number; lon: number } => ({ lat, lon: lng });

export const createValhallaRouting = ({
  cityDataDirectory,
  logger,
}: {
  cityDataDirectory: string;
  logger: Logger;
}): RoutingService => {
  const queue = new PQueue({ concurrency: MAX_CONCURRENT_CALL_COUNT });
  const actorsByDataVersion = new Map<string, Actor>();
  const reportedDataVersions = new Set<string>();

  const requireTiles = ({ id, dataVersion }: CityRecord): string => {
    const tileDirectory = getTileDirectory(cityDataDirectory, dataVersion);
    // Every build has a directory for hierarchy level 2, the local roads.
    if (existsSync(join(tileDirectory, '2'))) return tileDirectory;
    if (!reportedDataVersions.has(dataVersion))
      logger.error({ cityId: id, tileDirectory }, 'routing tiles are missing');
    reportedDataVersions.add(dataVersion);
    throw new ApiError('service_unavailable', `Routing tiles are missing for city ${id}`);
  };

  const getActor = (city: CityRecord): Actor => {
    const actor =
      actorsByDataVersion.get(city.dataVersion) ?? new Actor(createValhallaConfig(requireTiles(city)));
    actorsByDataVersion.set(city.dataVersion, actor);
    return actor;
  };

  const callActor = async <Response>(
    city: CityRecord,
    kind: RouteQuery['priority'],
    call: (actor: Actor) => Promise<unknown>,
  ): Promise<Response | null> => {
    const { priority, maxWaitingCount } = QUEUE_POLICIES[kind];
    if (queue.size >= maxWaitingCount) {
      throw new ApiError('service_unavailable', `The routing queue is full with ${queue.size} calls`, {
        retryAfterSeconds: 1,
      });
    }
    const actor = getActor(city);
    try {
      return (await queue.add(() => call(actor), { priority })) as Response;
    } catch (error) {
      if (!NO_ROAD_ERROR_CODES.includes((error as { code?: unknown }).code)) throw error;
      // Valhalla reports deleted tiles with the same code as a point far from any road.
      requireTiles(city);
      return null;
    }
  };

  return {
    findRoute: async ({ city, origin, destination, priority }) => {
      const heading = origin.heading ?? -1;
      const locations = [
        { ...toLocation(origin), ...(heading >= 0 && { heading: Math.round(heading) % 360 }) },
        toLocation(destination),
      ].map((location) => ({ ...location, search_cutoff: MAX_SNAP_DISTANCE_METERS }));
      const response = await callActor<RouteResponse>(city, priority, (actor) =>
        actor.route({ costing: 'auto', locations }),
      );
      return response && toRoadRoute(response, city.durationFactor);
    },

    matchTrace: async (city, points) => {
      const response = await callActor<TraceResponse>(city, 'ride', (actor) =>
        actor.traceAttributes({
          costing: 'auto',
          shape: points.map(toLocation),
          shape_match: 'map_snap',
          trace_options: { gps_accuracy: TRACE_ACCURACY_METERS },
          filters: { action: 'include', attributes: ['shape'] },
        }),
      );
      const matchedPoints = response && decodePolyline(response.shape);
      return matchedPoints && { distanceKm: measurePathKm(matchedPoints), points: matchedPoints };
    },

    findStreetName: async (city, point) => {
      const location = {
        ...toLocation(point),
        radius: STREET_NAME_RADIUS_METERS,
        search_cutoff: STREET_NAME_RADIUS_METERS,
        minimum_reachability: 0,
      };
      const response = await callActor<LocateResponse>(city, 'quote', (actor) =>
        actor.locate({ costing: 'auto', locations: [location], verbose: true }),
      );
      return response && toStreetName(response);
    },
  };
};
