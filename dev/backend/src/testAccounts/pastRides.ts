import type { PaymentType, RatingInput, VehicleClass } from '@sameway/contracts';
import type { DEMO_CITY } from '../demoCity/demoCity';
import { SIMULATED_DRIVERS, SIMULATED_RIDER, type Account } from '../simulation/simulatedAccounts';
import { TEST_DRIVER, TEST_RIDER } from './testAccounts';

export type LandmarkName = keyof typeof DEMO_CITY.landmarks;

/** A time of day in the city's time zone, or a time relative to now. */
export type PastTime = { daysAgo: number; hour: number; minute: number } | { minutesAgo: number };

export type PastRide = {
  requestedAt: PastTime;
  rider: Account;
  pickup: LandmarkName;
  dropoff: LandmarkName;
  paymentType: PaymentType;
} & (
  | { outcome: 'completed'; driver: Account; riderRating?: RatingInput; driverStars: number }
  | { outcome: 'cancelled'; driver: Account }
  | { outcome: 'expired'; class: VehicleClass }
);

const findDriver = (vehicleClass: VehicleClass): Account => {
  const driver = SIMULATED_DRIVERS.find(({ vehicle }) => vehicle.class === vehicleClass);
  if (!driver) throw new Error(`SIMULATED_DRIVERS has no driver of class ${vehicleClass}`);
  return driver;
};

const createPastTime = (daysAgo: number, hour: number, minute: number): PastTime => ({
  daysAgo,
  hour,
  minute,
});

const TEST_RIDE = {
  outcome: 'completed',
  rider: TEST_RIDER,
  driver: TEST_DRIVER,
  paymentType: 'cash',
  driverStars: 5,
} as const;

const TEST_RIDER_RIDES: PastRide[] = [
  {
    ...TEST_RIDE,
    requestedAt: createPastTime(12, 8, 12),
    pickup: 'home',
    dropoff: 'university',
    riderRating: { stars: 5, tags: ['Safe driving'] },
    driverStars: 4,
  },
  {
    outcome: 'expired',
    rider: TEST_RIDER,
    class: 'xl',
    paymentType: 'cash',
    requestedAt: createPastTime(9, 23, 36),
    pickup: 'stadium',
    dropoff: 'home',
  },
  {
    ...TEST_RIDE,
    requestedAt: createPastTime(6, 14, 5),
    driver: findDriver('economy'),
    pickup: 'home',
    dropoff: 'centralLibrary',
    paymentType: 'card_label',
    riderRating: {
      stars: 5,
      tags: ['Clean car', 'Friendly'],
      comment: 'Helped me with two heavy bags of books.',
    },
  },
  {
    outcome: 'cancelled',
    rider: TEST_RIDER,
    driver: findDriver('xl'),
    paymentType: 'card_label',
    requestedAt: createPastTime(4, 22, 47),
    pickup: 'cafeCentral',
    dropoff: 'foundryPark',
  },
  {
    ...TEST_RIDE,
    requestedAt: createPastTime(2, 6, 10),
    driver: findDriver('comfort'),
    pickup: 'home',
    dropoff: 'airportTerminal',
    paymentType: 'card_label',
  },
  {
    ...TEST_RIDE,
    requestedAt: createPastTime(1, 17, 41),
    pickup: 'museum',
    dropoff: 'foundryPark',
    riderRating: { stars: 5 },
  },
  {
    ...TEST_RIDE,
    requestedAt: { minutesAgo: 70 },
    pickup: 'home',
    dropoff: 'centralStation',
    riderRating: { stars: 4, tags: ['Clean car'] },
  },
];

const OTHER_RIDE = { ...TEST_RIDE, rider: SIMULATED_RIDER, riderRating: { stars: 5 } };

const TEST_DRIVER_RIDES: PastRide[] = [
  { ...OTHER_RIDE, requestedAt: createPastTime(8, 12, 24), pickup: 'hotel', dropoff: 'airportTerminal' },
  { ...OTHER_RIDE, requestedAt: createPastTime(5, 9, 3), pickup: 'centralStation', dropoff: 'hospital' },
  { ...OTHER_RIDE, requestedAt: createPastTime(3, 19, 18), pickup: 'cafeCentral', dropoff: 'stadium' },
  { ...OTHER_RIDE, requestedAt: createPastTime(2, 15, 52), pickup: 'market', dropoff: 'hotel' },
  { ...OTHER_RIDE, requestedAt: { minutesAgo: 25 }, pickup: 'centralStation', dropoff: 'alderGreen' },
];

/** One ride each, so that the drivers who cruise around the default position have a rating. */
const SIMULATED_DRIVER_RIDES: PastRide[] = SIMULATED_DRIVERS.filter(
  ({ cruisingArea }) => cruisingArea.distanceKm === 0,
).map((driver, index) => ({
  ...OTHER_RIDE,
  driver,
  requestedAt: createPastTime(13, 8 + index, 0),
  pickup: 'home',
  dropoff: 'foundryPark',
}));

export const PAST_RIDES = [...SIMULATED_DRIVER_RIDES, ...TEST_RIDER_RIDES, ...TEST_DRIVER_RIDES];
