import {
  measureDistanceKm,
  POSITION_MAX_AGE_MS,
  type Coordinates,
  type VehicleClass,
} from '@sameway/contracts';
import type { AvailableDriver } from '../../ports/PresenceRepositories';
import type { RideDependencies } from '../rides/rideDependencies';

const MAX_DETOUR_FACTOR = 1.5;
const DETOUR_ALLOWANCE_KM = 2;

/** Home has no drop-off yet, and only a requested ride has a class. */
type EligibilityQuery = {
  pickup: Coordinates;
  dropoff?: Coordinates;
  class?: VehicleClass;
  radiusKm: number;
  limit?: number;
  isExcluded?: (driver: AvailableDriver) => boolean;
};

const isHeadingSameWay = (driver: AvailableDriver, pickup: Coordinates, dropoff: Coordinates): boolean => {
  const destination = driver.destinationFilter;
  if (!destination) return true;
  const directKm = measureDistanceKm(driver, destination);
  const remainingKm = measureDistanceKm(dropoff, destination);
  const detourKm = measureDistanceKm(driver, pickup) + measureDistanceKm(pickup, dropoff) + remainingKm;
  return remainingKm < directKm && detourKm <= MAX_DETOUR_FACTOR * directKm + DETOUR_ALLOWANCE_KM;
};

/** The one definition of eligibility, for Home, quotes and dispatch. Nearest first. */
export const findEligibleDrivers = (
  { driverIndex, time }: Pick<RideDependencies, 'driverIndex' | 'time'>,
  { pickup, dropoff, class: vehicleClass, radiusKm, limit = Infinity, isExcluded }: EligibilityQuery,
): AvailableDriver[] => {
  const nowMs = time.getNow().getTime();
  return driverIndex.findNearest({
    center: pickup,
    radiusKm,
    limit,
    filter: (driver) =>
      nowMs - driver.recordedAtMs < POSITION_MAX_AGE_MS &&
      (vehicleClass === undefined || driver.class === vehicleClass) &&
      !isExcluded?.(driver) &&
      (dropoff === undefined || isHeadingSameWay(driver, pickup, dropoff)),
  });
};
