import { ApiError, measureDistanceKm, type Coordinates, type GeocodingResult } from '@sameway/contracts';
import type { BoundingBox, GeocodingRepository } from '../../ports/GeocodingRepository';
import type { RoutingService } from '../../ports/RoutingService';
import type { CityCatalog } from '../cities/cityCatalog';

type Dependencies = { cityCatalog: CityCatalog; cities: GeocodingRepository; routing: RoutingService };

const ADDRESS_RADIUS_KM = 0.05;
const POINT_OF_INTEREST_RADIUS_KM = 0.025;
const FALLBACK_RADIUS_KM = 0.3;
const KM_PER_DEGREE = 111.2;

const createBox = ({ lat, lng }: Coordinates, radiusKm: number): BoundingBox => {
  const latRadius = radiusKm / KM_PER_DEGREE;
  const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return {
    southWest: { lat: lat - latRadius, lng: lng - lngRadius },
    northEast: { lat: lat + latRadius, lng: lng + lngRadius },
  };
};

const sortByDistance = <Item>(
  items: Item[],
  point: Coordinates,
  getPoint: (item: Item) => Coordinates,
): Item[] =>
  items
    .map((item) => ({ item, distanceKm: measureDistanceKm(point, getPoint(item)) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ item }) => item);

const ignoreUnavailable = (error: unknown): null => {
  if (error instanceof ApiError && error.code === 'service_unavailable') return null;
  throw error;
};

/** The address or point of interest at `point`, else its street, else whatever is nearest within 300 m. */
export const reverseGeocode = async (
  { cityCatalog, cities, routing }: Dependencies,
  point: Coordinates,
): Promise<GeocodingResult | null> => {
  // A drop-off may lie outside the service area and still inside the nearest city's extract.
  const city =
    cityCatalog.findActiveCityAt(point) ??
    sortByDistance(cityCatalog.listActive(), point, ({ center }) => center)[0];
  if (!city) return null;

  const listNearby = async (radiusKm: number): Promise<GeocodingResult[]> => {
    const results = await cities.listResultsInBox(city.dataVersion, createBox(point, radiusKm));
    return sortByDistance(results, point, (result) => result);
  };

  const adjacentResults = await listNearby(ADDRESS_RADIUS_KM);
  const adjacentResult =
    adjacentResults.find(({ category }) => category === 'address') ??
    adjacentResults.find(
      (result) =>
        !['street', 'district'].includes(result.category) &&
        measureDistanceKm(point, result) <= POINT_OF_INTEREST_RADIUS_KM,
    );
  if (adjacentResult) return adjacentResult;

  const streetName = await routing.findStreetName(city, point).catch(ignoreUnavailable);
  const nearbyResults = await listNearby(FALLBACK_RADIUS_KM);
  if (streetName === null) return nearbyResults[0] ?? null;
  // The secondary label of an address or street is its district.
  const district = nearbyResults.find(
    ({ category }) => category === 'address' || category === 'street',
  )?.secondaryLabel;
  return {
    label: streetName,
    secondaryLabel: district ?? null,
    category: 'street',
    lat: point.lat,
    lng: point.lng,
  };
};
