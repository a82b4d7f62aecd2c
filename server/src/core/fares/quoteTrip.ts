import {
  ApiError,
  MAX_TRIP_DISTANCE_KM,
  measureDistanceKm,
  MIN_TRIP_DISTANCE_KM,
  SEARCH_RADII_KM,
  VEHICLE_CLASSES,
  type Quote,
  type QuoteOption,
  type QuoteRequest,
  type RoadRoute,
  type VehicleClass,
} from '@sameway/contracts';
import type { CityRecord } from '../../ports/CityRepository';
import { findEligibleDrivers } from '../dispatch/eligibility';
import { estimatePickupMin } from '../dispatch/nearbyDrivers';
import type { RideDependencies } from '../rides/rideDependencies';
import { getFareRange } from './fareRules';

type TripPlan = { city: CityRecord; route: RoadRoute };

export const planTrip = async (
  { cityCatalog, routing }: RideDependencies,
  { pickup, dropoff }: QuoteRequest,
): Promise<TripPlan> => {
  const city = cityCatalog.findActiveCityAt(pickup);
  if (!city) throw new ApiError('outside_service_area', 'pickup lies outside every active city');
  const distanceKm = measureDistanceKm(pickup, dropoff);
  const distanceText = `dropoff is ${distanceKm.toFixed(2)} km from pickup`;
  if (distanceKm > MAX_TRIP_DISTANCE_KM) {
    throw new ApiError('dropoff_too_far', `${distanceText}, the maximum is ${MAX_TRIP_DISTANCE_KM} km`);
  }
  if (distanceKm < MIN_TRIP_DISTANCE_KM) {
    throw new ApiError('dropoff_too_close', `${distanceText}, the minimum is ${MIN_TRIP_DISTANCE_KM} km`);
  }
  const route = await routing.findRoute({ city, origin: pickup, destination: dropoff, priority: 'quote' });
  if (!route) throw new ApiError('no_route', 'no road connects pickup and dropoff');
  return { city, route };
};

export const quoteTrip = async (dependencies: RideDependencies, trip: QuoteRequest): Promise<Quote> => {
  const { city, route } = await planTrip(dependencies, trip);
  const { pickup, dropoff } = trip;
  const eligibleDrivers = findEligibleDrivers(dependencies, {
    pickup,
    dropoff,
    radiusKm: SEARCH_RADII_KM[0],
  });

  const quoteClass = async (vehicleClass: VehicleClass): Promise<QuoteOption | null> => {
    const rates = city.fareRates[vehicleClass];
    if (!rates) return null;
    const drivers = eligibleDrivers.filter((driver) => driver.class === vehicleClass);
    return {
      class: vehicleClass,
      ...getFareRange(rates, route, city.currency),
      driverCount: drivers.length,
      etaMin: await estimatePickupMin(dependencies, { city, drivers, pickup }),
    };
  };

  const options = await Promise.all(VEHICLE_CLASSES.map(quoteClass));
  return {
    distanceKm: route.distanceKm,
    durationMin: route.durationMin,
    route: route.polyline,
    currency: city.currency,
    options: options.filter((option) => option !== null),
  };
};
