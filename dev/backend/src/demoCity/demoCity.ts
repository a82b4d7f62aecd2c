import type { Address, VehicleClass } from '@sameway/contracts';
import type { FareRates } from '@sameway/server/ports/CityRepository';
import type { Polygon } from 'geojson';
import { LANDMARKS, PARK_ENTRANCES, type Landmark } from './plan/landmarks';
import { toCoordinates, toPoints, type Point } from './projection';

const SERVICE_AREA_RING = toPoints([
  [-4000, 1500],
  [-2800, -2600],
  [1000, -4400],
  [5000, -3800],
  [8600, -3400],
  [8900, 2500],
  [7000, 6800],
  [2600, 8000],
  [-2400, 6200],
  [-4000, 1500],
]);

const toLandmarkAddress = (landmark: Landmark): Address => {
  const streetAddress = `${landmark.houseNumber} ${landmark.street}`;
  return {
    label: landmark.name ?? streetAddress,
    secondaryLabel: landmark.name === null ? null : streetAddress,
    ...toCoordinates(landmark),
  };
};

const toParkAddress = (entrance: Point & { name: string; street: string }): Address => ({
  label: entrance.name,
  secondaryLabel: entrance.street,
  ...toCoordinates(entrance),
});

/** The operator's settings for the fictional city that `writeDemoCityFile` generates. */
export const DEMO_CITY = {
  name: 'Aldermere',
  currency: 'EUR',
  timeZone: 'Europe/Amsterdam',
  emergencyNumber: '112',
  durationFactor: 1.5,
  // perMin is low so that a ride driven at demo speed still ends within its quoted range.
  fareRates: {
    economy: { base: 4, perKm: 2, perMin: 0.1, minimum: 5 },
    comfort: { base: 5.5, perKm: 2.8, perMin: 0.15, minimum: 7 },
    xl: { base: 7, perKm: 3.5, perMin: 0.2, minimum: 9 },
  } satisfies Record<VehicleClass, FareRates>,
  polygon: {
    type: 'Polygon',
    coordinates: [SERVICE_AREA_RING.map(toCoordinates).map(({ lat, lng }) => [lng, lat])],
  } satisfies Polygon,
  defaultPosition: toCoordinates(LANDMARKS.home),
  /** On Harbour Road, in the village west of the service area. */
  outsideServiceAreaPosition: toCoordinates({ x: -5200, y: -500 }),
  landmarks: {
    home: toLandmarkAddress(LANDMARKS.home),
    centralStation: toLandmarkAddress(LANDMARKS.centralStation),
    centralLibrary: toLandmarkAddress(LANDMARKS.centralLibrary),
    cafeCentral: toLandmarkAddress(LANDMARKS.cafeCentral),
    airportTerminal: toLandmarkAddress(LANDMARKS.airportTerminal),
    hospital: toLandmarkAddress(LANDMARKS.hospital),
    university: toLandmarkAddress(LANDMARKS.university),
    stadium: toLandmarkAddress(LANDMARKS.stadium),
    museum: toLandmarkAddress(LANDMARKS.museum),
    hotel: toLandmarkAddress(LANDMARKS.hotel),
    market: toLandmarkAddress(LANDMARKS.market),
    foundryPark: toParkAddress(PARK_ENTRANCES.foundryPark),
    alderGreen: toParkAddress(PARK_ENTRANCES.alderGreen),
  },
};
