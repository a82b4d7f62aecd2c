import {
  coarsenCoordinates,
  MAX_NEARBY_DRIVER_COUNT,
  SEARCH_RADII_KM,
  type Coordinates,
  type NearbyDriver,
  type RouteResponse,
  type SearchProgress,
} from '@sameway/contracts';
import type { CityRecord } from '../../ports/CityRepository';
import type { AvailableDriver } from '../../ports/PresenceRepositories';
import { toCity } from '../cities/toCity';
import { getRideCity, loadRide, requireRole, type RideCommand } from '../rides/rideAccess';
import type { RideDependencies } from '../rides/rideDependencies';
import { getUserFirstName } from '../rides/participantView';
import { findEligibleDrivers } from './eligibility';
import { memoizeByObject } from './memoizeByObject';
import { findSearchDrivers } from './searchRules';

const HIDDEN_AFTER_RIDE_MS = 60_000;
const WAIT_MARGIN_MIN = 1;
const MAX_ETA_ATTEMPT_COUNT = 3;

/** Listing such a driver would reveal where their last rider got out. */
const hasJustEndedRide = (driver: AvailableDriver, now: Date): boolean =>
  driver.lastRideEndedAtMs !== null && now.getTime() - driver.lastRideEndedAtMs < HIDDEN_AFTER_RIDE_MS;

const toNearbyDriver = memoizeByObject((driver: AvailableDriver): NearbyDriver => ({
  id: driver.listingId,
  firstName: getUserFirstName(driver),
  ratingAvg: driver.ratingAvg,
  ratingCount: driver.ratingCount,
  class: driver.class,
  make: driver.make,
  model: driver.model,
  colour: driver.colour,
  lat: driver.lat,
  lng: driver.lng,
  heading: driver.heading,
}));

/** Whole minutes by road for the nearest of `drivers` who can reach the pickup. */
export const estimatePickupMin = async (
  { routing }: RideDependencies,
  { city, drivers, pickup }: { city: CityRecord; drivers: AvailableDriver[]; pickup: Coordinates },
): Promise<number | null> => {
  for (const driver of drivers.slice(0, MAX_ETA_ATTEMPT_COUNT)) {
    const route = await routing.findRoute({ city, origin: driver, destination: pickup, priority: 'eta' });
    if (route) return Math.max(1, Math.round(route.durationMin));
  }
  return null;
};

export const listNearbyDrivers = (
  dependencies: RideDependencies,
  point: Coordinates,
): RouteResponse<'listNearbyDrivers'> => {
  const pickup = coarsenCoordinates(point);
  const city = dependencies.cityCatalog.findActiveCityAt(pickup);
  if (!city) return { city: null, drivers: [] };
  const now = dependencies.time.getNow();
  const drivers = findEligibleDrivers(dependencies, {
    pickup,
    radiusKm: SEARCH_RADII_KM[0],
    limit: MAX_NEARBY_DRIVER_COUNT,
    isExcluded: (driver) => hasJustEndedRide(driver, now) || !city.fareRates[driver.class],
  });
  return { city: toCity(city), drivers: drivers.map(toNearbyDriver) };
};

export const getSearchProgress = async (
  dependencies: RideDependencies,
  command: RideCommand,
): Promise<SearchProgress> => {
  const { database, cityCatalog, time } = dependencies;
  const ride = await loadRide(database, command);
  requireRole(ride, command.userId, 'rider');
  if (ride.status !== 'searching') return { radiusKm: ride.searchRadiusKm, waitMin: null, drivers: [] };

  const drivers = findSearchDrivers(dependencies, {
    ride,
    offers: await database.offers.listByRides([ride.id]),
  });
  const city = getRideCity(cityCatalog, ride);
  const pickupMin = await estimatePickupMin(dependencies, { city, drivers, pickup: ride.pickup });
  const visibleDrivers = drivers.filter((driver) => !hasJustEndedRide(driver, time.getNow()));
  return {
    radiusKm: ride.searchRadiusKm,
    waitMin: pickupMin === null ? null : pickupMin + WAIT_MARGIN_MIN,
    drivers: visibleDrivers.slice(0, MAX_NEARBY_DRIVER_COUNT).map(toNearbyDriver),
  };
};
