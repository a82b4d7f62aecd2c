import { getFirstName, type Ride, type RideStatus, type RouteProgress } from '@sameway/contracts';

/** To the pickup, at the pickup, to the drop-off. */
export const STAGE_COUNT = 3;

// A stage that has just begun is visibly under way.
const MIN_STAGE_FRACTION = 0.08;
// A longer name would push the status out of the headline.
const MAX_HEADLINE_NAME_LENGTH = 12;

export const getDriverName = ({ driver }: Pick<Ride, 'driver'>): string =>
  driver ? getFirstName(driver.displayName) : 'Your driver';

export const getRideHeadline = (ride: Ride): string => {
  if (ride.status === 'in_progress') return `Heading to ${ride.dropoff.label}`;
  const name = getDriverName(ride);
  const subject = name.length > MAX_HEADLINE_NAME_LENGTH ? 'Your driver' : name;
  return `${subject} ${ride.status === 'arrived' ? 'has arrived' : 'is on the way'}`;
};

/** From 0 to `STAGE_COUNT`. */
export const getStageProgress = (
  status: RideStatus,
  progress: Pick<RouteProgress, 'travelledKm' | 'remainingKm'> | null,
): number => {
  if (status === 'arrived') return 2;
  const lengthKm = progress ? progress.travelledKm + progress.remainingKm : 0;
  const legFraction = progress && lengthKm > 0 ? progress.travelledKm / lengthKm : 0;
  return (status === 'in_progress' ? 2 : 0) + Math.max(MIN_STAGE_FRACTION, legFraction);
};
