import type { Coordinates } from '@sameway/contracts';
import type { GeocodingAddress, GeocodingData, GeocodingFeature } from '../../ports/GeocodingRepository';
import { joinHouseNumber, splitWords } from '../geocoding/normalizeText';
import { listIndexedTerms, listNameTexts, toSearchContext, toSearchNames } from '../geocoding/searchTerms';
import { createAddressFormatter } from './addressFormat';
import type { CityExtract, NamedLocation } from './cityExtract';
import { mergeStreets } from './mergeStreets';
import { createNearestFinder } from './nearestFinder';
import { findCentralPoint } from './pointSets';

type Feature = Omit<GeocodingFeature, 'id'>;

const STREET_PROMINENCE = 2;
const DISTRICT_RADIUS_KM = 3;
const STREET_RADIUS_KM = 0.15;
// The centre of a park or airfield can be too far from a road to be routed to.
const MAX_ROAD_DISTANCE_KM = 0.25;
// A search for "airport" finds one in any language.
const LANDMARK_CATEGORIES: string[] = ['airport', 'station', 'hospital'];
const MAX_RANGE_NUMBER_COUNT = 10;

/** "16-22" covers 16, 18, 20 and 22, on one side of the street. "12-305" is a house and a flat. */
const expandNumberRange = (houseNumber: string): string[] => {
  const [first = NaN, last = NaN] = /^(\d+)-(\d+)$/.exec(houseNumber)?.slice(1).map(Number) ?? [];
  const step = (last - first) % 2 === 0 ? 2 : 1;
  const count = (last - first) / step + 1;
  if (!(count > 1 && count <= MAX_RANGE_NUMBER_COUNT)) return [];
  return Array.from({ length: count }, (_value, index) => String(first + index * step));
};

export const buildGeocodingData = (extract: CityExtract, cityName: string): GeocodingData => {
  const streets = mergeStreets(extract);
  const formatAddress = createAddressFormatter(streets.map(({ names }) => names[0]));
  const findRoadPoint = createNearestFinder(extract.roadPoints);
  const findDistrict = createNearestFinder(
    extract.locations.filter(({ category }) => category === 'district'),
  );
  const findStreet = createNearestFinder(
    streets.flatMap(({ names: [name], points }) => points.map(({ lat, lng }) => ({ lat, lng, name }))),
  );
  const getDistrictName = (point: Coordinates): string =>
    findDistrict(point, DISTRICT_RADIUS_KM)?.names[0] ?? cityName;

  const describeSurroundings = (location: NamedLocation): string[] => {
    if (location.category === 'district') return [];
    const street = location.address
      ? formatAddress(location.address)
      : findStreet(location, STREET_RADIUS_KM)?.name;
    return [...(street ? [street] : []), getDistrictName(location)];
  };

  const streetFeatures = streets.map(({ names, points }): Feature => {
    const center = findCentralPoint(points);
    return {
      ...center,
      label: names[0],
      secondaryLabel: getDistrictName(center),
      category: 'street',
      prominence: STREET_PROMINENCE,
      searchNames: toSearchNames(names),
      searchContext: toSearchContext([...new Set(points.map(getDistrictName)), cityName]),
    };
  });

  const locationFeatures = extract.locations.map((location): Feature => {
    const { names, category, prominence } = location;
    const { lat, lng } = findRoadPoint(location, MAX_ROAD_DISTANCE_KM)
      ? location
      : (findRoadPoint(location) ?? location);
    const surroundings = describeSurroundings(location);
    const isLandmark = LANDMARK_CATEGORIES.includes(category) && prominence > 1;
    return {
      lat,
      lng,
      label: names[0],
      secondaryLabel: surroundings.join(', ') || null,
      category,
      prominence,
      searchNames: toSearchNames(isLandmark ? [...names, `${names[0]} ${category}`] : names),
      searchContext: toSearchContext([...surroundings, cityName]),
    };
  });

  // A street's index in `streets` is its feature id. Shops in one building repeat its address.
  const addresses = streets.flatMap(({ names: [street], addresses: streetAddresses }, streetId) => {
    const addressesByNumber = new Map<string, GeocodingAddress>();
    for (const address of streetAddresses) {
      const { lat, lng } = address;
      const label = formatAddress({ street, houseNumber: address.houseNumber });
      const row = { streetId, label, secondaryLabel: getDistrictName(address), lat, lng };
      const ownNumber = joinHouseNumber(splitWords(address.houseNumber));
      const unusedNumbers = expandNumberRange(ownNumber).filter((number) => !addressesByNumber.has(number));
      for (const houseNumber of [ownNumber, ...unusedNumbers])
        addressesByNumber.set(houseNumber, { ...row, houseNumber });
    }
    return [...addressesByNumber.values()];
  });

  const features = [...streetFeatures, ...locationFeatures].map((feature, id) => ({ ...feature, id }));
  return {
    features: features.map((feature) => ({ ...feature, terms: listIndexedTerms(feature) })),
    addresses,
    vocabulary: [...new Set(features.flatMap(({ searchNames }) => searchNames.flatMap(listNameTexts)))],
  };
};
