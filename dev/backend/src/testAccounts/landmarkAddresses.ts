import {
  measureDistanceKm,
  measureHeading,
  type Address,
  type City,
  type Coordinates,
} from '@sameway/contracts';
import type { ApiClient } from '../api/apiClient';
import { DEMO_CITY } from '../demoCity/demoCity';
import { findReachableAddress } from '../simulation/trips';
import type { LandmarkName } from './pastRides';

const MIN_DISTANCE_KM = 0.15;
// A small extract has no address as far away as the demo city's airport.
const DISTANCE_SCALES = [1, 0.5, 0.25];

type Location = { city: City; center: Coordinates };

/** In any other city than the demo city, an address that lies from `center` as the landmark does from home. */
export const findLandmarkAddress = async (
  client: ApiClient,
  { city, center }: Location,
  name: LandmarkName,
): Promise<Address> => {
  const landmark = DEMO_CITY.landmarks[name];
  if (city.name === DEMO_CITY.name) return landmark;

  const heading = measureHeading(DEMO_CITY.defaultPosition, landmark);
  for (const scale of DISTANCE_SCALES) {
    const distanceKm = Math.max(
      MIN_DISTANCE_KM,
      scale * measureDistanceKm(DEMO_CITY.defaultPosition, landmark),
    );
    const address = await findReachableAddress(client, { origin: center, distanceKm, heading });
    if (address) return address;
  }
  throw new Error(`${city.name} has no reachable address for the landmark ${name}`);
};
