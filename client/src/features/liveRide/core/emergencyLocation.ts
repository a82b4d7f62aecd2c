import { measureDistanceKm, type Address, type Coordinates, type Ride } from '@sameway/contracts';

const NEARBY_STOP_DISTANCE_KM = 0.15;
const COORDINATE_DIGIT_COUNT = 5;

type PositionSources = {
  devicePosition: Coordinates | null;
  isSignalLost: boolean;
  carPosition: Coordinates | null;
};

/** The car's position stands for the user's only while they are in the car. */
export const selectUserPosition = (
  ride: Pick<Ride, 'status' | 'viewerRole'>,
  { devicePosition, isSignalLost, carPosition }: PositionSources,
): Coordinates | null => {
  const isInCar = ride.viewerRole === 'driver' || ride.status === 'in_progress';
  if (devicePosition && !isSignalLost) return devicePosition;
  return (isInCar ? carPosition : null) ?? devicePosition;
};

/** A stop of the ride gives an address without a connection. */
export const findNearbyStop = (
  { pickup, dropoff }: Pick<Ride, 'pickup' | 'dropoff'>,
  position: Coordinates,
): Address | undefined =>
  [pickup, dropoff].find((stop) => measureDistanceKm(stop, position) <= NEARBY_STOP_DISTANCE_KM);

/** "51.34000, 12.37000". */
export const formatCoordinates = ({ lat, lng }: Coordinates): string =>
  `${lat.toFixed(COORDINATE_DIGIT_COUNT)}, ${lng.toFixed(COORDINATE_DIGIT_COUNT)}`;
