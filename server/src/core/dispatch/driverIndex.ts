import { measureDistanceKm, POSITION_MAX_AGE_MS, type Coordinates } from '@sameway/contracts';
import { degreesToRadians, lengthToRadians } from '@turf/helpers';
import Flatbush from 'flatbush';
import type { AvailabilityRepository, AvailableDriver } from '../../ports/PresenceRepositories';
import type { TimeProvider } from '../../ports/TimeProvider';

// Covers the change of Mercator's scale across the largest search radius, up to 85° of latitude.
const PROJECTION_MARGIN = 1.01;
// A query filters every driver in each leaf that it visits, so small leaves are faster.
const TREE_NODE_SIZE = 4;

type NearestQuery = {
  center: Coordinates;
  radiusKm: number;
  limit: number;
  filter: (driver: AvailableDriver) => boolean;
};

/** A spatial snapshot of the available drivers, as of the last `refresh`. */
export type DriverIndex = {
  refresh: () => Promise<void>;
  /** Nearest first, by straight-line distance. */
  findNearest: (query: NearestQuery) => AvailableDriver[];
};

/** Mercator has one scale in every direction from a point, so a planar search needs no trigonometry per driver. */
const toMercator = ({ lat, lng }: Coordinates): [x: number, y: number] => [
  degreesToRadians(lng),
  Math.asinh(Math.tan(degreesToRadians(lat))),
];

const buildTree = (drivers: AvailableDriver[]): Flatbush | null => {
  if (drivers.length === 0) return null;
  const tree = new Flatbush(drivers.length, TREE_NODE_SIZE);
  for (const driver of drivers) tree.add(...toMercator(driver));
  tree.finish();
  return tree;
};

/** `candidates` are in Mercator order, so only the last few can lie outside the exact radius. */
const removeOutsideRadius = (
  candidates: AvailableDriver[],
  center: Coordinates,
  radiusKm: number,
): AvailableDriver[] => {
  const lastInnerIndex = candidates.findLastIndex(
    (driver) => measureDistanceKm(center, driver) * PROJECTION_MARGIN <= radiusKm,
  );
  return candidates.filter(
    (driver, index) => index <= lastInnerIndex || measureDistanceKm(center, driver) <= radiusKm,
  );
};

export const createDriverIndex = (
  availability: Pick<AvailabilityRepository, 'listAvailableDrivers'>,
  time: TimeProvider,
): DriverIndex => {
  let drivers: AvailableDriver[] = [];
  let tree = buildTree(drivers);

  return {
    refresh: async () => {
      drivers = await availability.listAvailableDrivers(
        new Date(time.getNow().getTime() - POSITION_MAX_AGE_MS),
      );
      tree = buildTree(drivers);
    },
    findNearest: ({ center, radiusKm, limit, filter }) => {
      const matchesFilter = (index: number): boolean => {
        const driver = drivers[index];
        return driver !== undefined && filter(driver);
      };
      const mercatorRadius =
        (PROJECTION_MARGIN * lengthToRadians(radiusKm)) / Math.cos(degreesToRadians(center.lat));
      const indices = tree?.neighbors(...toMercator(center), limit, mercatorRadius, matchesFilter) ?? [];
      const candidates = indices.map((index) => drivers[index]).filter((driver) => driver !== undefined);
      return removeOutsideRadius(candidates, center, radiusKm);
    },
  };
};
