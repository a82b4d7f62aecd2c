import { POSITION_MAX_AGE_MS, type Coordinates } from '@sameway/contracts';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { AvailabilityRepository, AvailableDriver } from '../../ports/PresenceRepositories';
import type { TimeProvider } from '../../ports/TimeProvider';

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

const buildTree = (drivers: AvailableDriver[]): KDBush => {
  const tree = new KDBush(drivers.length);
  for (const driver of drivers) tree.add(driver.lng, driver.lat);
  return tree.finish();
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
      return around(tree, center.lng, center.lat, limit, radiusKm, matchesFilter).flatMap(
        (index) => drivers[index] ?? [],
      );
    },
  };
};
