import { measureDistanceKm, type Coordinates } from '@sameway/contracts';

export type TraceFix = Coordinates & { accuracyMeters: number | null; recordedAt: Date };

const MAX_SPEED_METERS_PER_SECOND = 50;
const MAX_ACCURACY_METERS = 100;
const DEFAULT_ACCURACY_METERS = 15;
const MIN_STEP_METERS = 30;
// How many consecutive fixes the plausible sequence may skip at once.
const MAX_OUTLIER_RUN_LENGTH = 60;
// A fix that adds more than this to the path between its neighbours, faster than a car can turn, is a spike.
const MIN_SPIKE_METERS = 120;
const MAX_TURNING_SPEED_METERS_PER_SECOND = 12;

export const measureElapsedSeconds = (earlier: TraceFix, later: TraceFix): number =>
  (later.recordedAt.getTime() - earlier.recordedAt.getTime()) / 1000;

const measureMeters = (origin: Coordinates, destination: Coordinates): number =>
  measureDistanceKm(origin, destination) * 1000;

// Devices report an unknown accuracy as zero or a negative value.
const getAccuracyMeters = ({ accuracyMeters }: TraceFix): number =>
  accuracyMeters !== null && accuracyMeters > 0 ? accuracyMeters : DEFAULT_ACCURACY_METERS;

export const isReachable = (earlier: TraceFix, later: TraceFix, distanceMeters: number): boolean =>
  distanceMeters <=
  MAX_SPEED_METERS_PER_SECOND * measureElapsedSeconds(earlier, later) +
    getAccuracyMeters(earlier) +
    getAccuracyMeters(later);

type Sequence = { fix: TraceFix; length: number; previous: Sequence | null };

/** The longest subsequence that a car can drive. Unlike a greedy filter, it survives a wrong first fix. */
const dropJumps = (fixes: TraceFix[]): TraceFix[] => {
  const sequences: Sequence[] = [];
  let longest: Sequence | null = null;
  for (const fix of fixes) {
    const candidates: Sequence[] = sequences.slice(-MAX_OUTLIER_RUN_LENGTH).reverse();
    let previous: Sequence | null = null;
    for (const candidate of longest ? [...candidates, longest] : candidates) {
      const isLonger = candidate.length > (previous?.length ?? 0);
      if (isLonger && isReachable(candidate.fix, fix, measureMeters(candidate.fix, fix)))
        previous = candidate;
    }
    const sequence: Sequence = { fix, length: (previous?.length ?? 0) + 1, previous };
    sequences.push(sequence);
    if (sequence.length > (longest?.length ?? 0)) longest = sequence;
  }

  const plausibleFixes: TraceFix[] = [];
  for (let sequence = longest; sequence; sequence = sequence.previous) plausibleFixes.push(sequence.fix);
  return plausibleFixes.reverse();
};

const isSpike = (previous: TraceFix, fix: TraceFix, next: TraceFix): boolean => {
  const detourMeters =
    measureMeters(previous, fix) + measureMeters(fix, next) - measureMeters(previous, next);
  const turningMeters = MAX_TURNING_SPEED_METERS_PER_SECOND * measureElapsedSeconds(previous, next);
  return detourMeters > Math.max(MIN_SPIKE_METERS, turningMeters);
};

const dropSpikes = (fixes: TraceFix[]): TraceFix[] =>
  fixes.filter((fix, index) => {
    const [previous, next] = [fixes[index - 1], fixes[index + 1]];
    return !previous || !next || !isSpike(previous, fix, next);
  });

/** Drops the fixes that are too imprecise or that no car could have reached. */
export const dropImplausibleFixes = (fixes: TraceFix[]): TraceFix[] =>
  dropSpikes(dropJumps(fixes.filter((fix) => getAccuracyMeters(fix) <= MAX_ACCURACY_METERS)));

/** Replaces each run of fixes that lie within GPS error of their mean by that mean, so a stop is one point. */
export const mergeStationaryFixes = (fixes: TraceFix[]): Coordinates[] => {
  const clusters: (Coordinates & { fixCount: number })[] = [];
  for (const fix of fixes) {
    const cluster = clusters.at(-1);
    if (cluster && measureMeters(cluster, fix) < Math.max(MIN_STEP_METERS, 2 * getAccuracyMeters(fix))) {
      cluster.fixCount += 1;
      cluster.lat += (fix.lat - cluster.lat) / cluster.fixCount;
      cluster.lng += (fix.lng - cluster.lng) / cluster.fixCount;
    } else {
      clusters.push({ lat: fix.lat, lng: fix.lng, fixCount: 1 });
    }
  }
  return clusters.map(({ lat, lng }) => ({ lat, lng }));
};
