import type { GeocodingResult, NearbyDriver, Page, Quote, SavedAddress } from '@sameway/contracts';
import type { FakeServer } from './fakeServer';
import { buildRide } from './fixtures';

const { pickup, dropoff, route, paymentMethodId } = buildRide();

export const toPage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const buildGeocodingResult = (label: string): GeocodingResult => ({
  ...dropoff,
  label,
  secondaryLabel: null,
  category: 'address',
});

export const SAVED_GYM: SavedAddress = {
  id: '00000000-0000-4000-8000-000000000101',
  kind: 'other',
  name: 'Gym',
  address: { lat: 51.35, lng: 12.38, label: '7 Quay Street' },
};

const NEARBY_DRIVER: NearbyDriver = {
  id: 'listing-1',
  firstName: 'Daniel',
  ratingAvg: 4.9,
  ratingCount: 212,
  class: 'economy',
  make: 'Toyota',
  model: 'Yaris',
  colour: 'Green',
  lat: 51.345,
  lng: 12.37,
  heading: 90,
};

const CITY = {
  id: '00000000-0000-4000-8000-000000000102',
  name: 'Aldermere',
  currency: 'EUR',
  timeZone: 'Europe/Berlin',
  emergencyNumber: '112',
  center: { lat: 51.35, lng: 12.39 },
};

const QUOTE: Quote = {
  distanceKm: 3,
  durationMin: 9,
  route,
  currency: 'EUR',
  options: [
    { class: 'economy', fareLow: 11, fareHigh: 14, driverCount: 1, etaMin: 3 },
    { class: 'xl', fareLow: 19, fareHigh: 24, driverCount: 0, etaMin: null },
  ],
};

/** Answers for every route from Rider Home to Searching, on the trip of `buildRide`. */
export const REQUEST_ROUTES: FakeServer['routes'] = {
  listCities: () => toPage([CITY]),
  listNearbyDrivers: () => ({ city: CITY, drivers: [NEARBY_DRIVER] }),
  listSavedAddresses: () => toPage([SAVED_GYM]),
  listRecentDestinations: () => toPage([]),
  listPaymentMethods: () => toPage([{ id: paymentMethodId, type: 'cash', label: 'Cash', isDefault: true }]),
  reverseGeocode: () => toPage([buildGeocodingResult(pickup.label)]),
  searchAddresses: () => toPage([buildGeocodingResult(dropoff.label)]),
  createQuote: () => QUOTE,
  requestRide: () => buildRide(),
  getSearchProgress: () => ({ radiusKm: 3, waitMin: 4, drivers: [NEARBY_DRIVER] }),
  cancelRide: () => undefined,
};
