import { measureDistanceKm, type Coordinates } from '@sameway/contracts';
import type { TraceFix } from '../../ports/PresenceRepositories';

const MAX_SPEED_METERS_PER_SECOND = 50;
const DEFAULT_ACCURACY_METERS = 15;

export const measureElapsedSeconds = (earlier: TraceFix, later: TraceFix): number =>
  (later.recordedAt.getTime() - earlier.recordedAt.getTime()) / 1000;

export const measureMeters = (origin: Coordinates, destination: Coordinates): number =>
  measureDistanceKm(origin, destination) * 1000;

/** Devices report an unknown accuracy as null, zero or a negative value. */
export const getAccuracyMeters = ({ accuracyMeters }: TraceFix): number =>
  accuracyMeters !== null && accuracyMeters > 0 ? accuracyMeters : DEFAULT_ACCURACY_METERS;

/** Whether a car can cover `distanceMeters` in the time between two fixes, allowing for their accuracy. */
export const isReachable = (earlier: TraceFix, later: TraceFix, distanceMeters: number): boolean =>
  distanceMeters <=
  MAX_SPEED_METERS_PER_SECOND * measureElapsedSeconds(earlier, later) +
    getAccuracyMeters(earlier) +
    getAccuracyMeters(later);
