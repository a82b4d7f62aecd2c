import type { Coordinates } from '@sameway/contracts';
import type { TraceFix } from '../../ports/PresenceRepositories';
import { getAccuracyMeters, isReachable, measureElapsedSeconds, measureMeters } from './traceFix';

const MAX_ACCURACY_METERS = 100;
const MAX_UPLOAD_DELAY_SECONDS = 30;
// How many consecutive fixes the plausible sequence may skip, other than from its best fix so far.
const MAX_OUTLIER_RUN_LENGTH = 60;
// Entering a run of displaced fixes takes both a skip and a high speed, so that combination is penalised.
const FAST_SKIP_METERS_PER_SECOND = 20;
const FAST_SKIP_PENALTY = 10;
const MAX_ACCELERATION_METERS_PER_SECOND_SQUARED = 3;
const MAX_NOISE_METERS = 20;
const SPIKE_NOISE_FACTOR = 3.5;
const SPIKE_MARGIN_METERS = 10;
const STOP_NOISE_FACTOR = 4;
const STOP_ACCURACY_FACTOR = 1.5;
const MIN_STOP_RADIUS_METERS = 30;
const MIN_STOP_FIX_COUNT = 3;

/**
 * An upload that timed out may be stored as well as its retry. The delay dates its fixes too late, so each
 * would take the car back to an earlier point. A stationary car's consecutive equal fixes are kept.
 */
const dropDelayedCopies = (fixes: TraceFix[]): TraceFix[] => {
  const keptFixes: TraceFix[] = [];
  const lastFixByPoint = new Map<string, TraceFix>();
  for (const fix of fixes) {
    const pointKey = `${fix.lat},${fix.lng}`;
    const original = lastFixByPoint.get(pointKey);
    const isCopy =
      original !== undefined &&
      original !== keptFixes.at(-1) &&
      measureElapsedSeconds(original, fix) <= MAX_UPLOAD_DELAY_SECONDS;
    if (isCopy) continue;
    keptFixes.push(fix);
    lastFixByPoint.set(pointKey, fix);
  }
  return keptFixes;
};

type Sequence = { fix: TraceFix; index: number; score: number; previous: Sequence | null };

const scoreExtension = (sequence: Sequence, fix: TraceFix, index: number): number => {
  const distanceMeters = measureMeters(sequence.fix, fix);
  if (!isReachable(sequence.fix, fix, distanceMeters)) return 0;
  const isFast = distanceMeters > FAST_SKIP_METERS_PER_SECOND * measureElapsedSeconds(sequence.fix, fix);
  return sequence.score + 1 - (isFast && index > sequence.index + 1 ? FAST_SKIP_PENALTY : 0);
};

/** The longest subsequence that a car can drive. Unlike a greedy filter, it survives a wrong first fix. */
const dropJumps = (fixes: TraceFix[]): TraceFix[] => {
  const sequences: Sequence[] = [];
  let best: Sequence | null = null;
  for (const [index, fix] of fixes.entries()) {
    const sequence: Sequence = { fix, index, score: 1, previous: null };
    const candidates = sequences.slice(-MAX_OUTLIER_RUN_LENGTH).reverse();
    for (const candidate of best ? [...candidates, best] : candidates) {
      const score = candidate.score >= sequence.score ? scoreExtension(candidate, fix, index) : 0;
      if (score > sequence.score) [sequence.score, sequence.previous] = [score, candidate];
    }
    sequences.push(sequence);
    if (sequence.score > (best?.score ?? 0)) best = sequence;
  }

  const plausibleFixes: TraceFix[] = [];
  for (let sequence = best; sequence; sequence = sequence.previous) plausibleFixes.push(sequence.fix);
  return plausibleFixes.reverse();
};

/** For each fix, its distance from where constant velocity between its neighbours puts it. Null at the ends. */
const measureDeviations = (fixes: TraceFix[]): ({ meters: number; drivableMeters: number } | null)[] =>
  fixes.map((fix, index) => {
    const [previous, next] = [fixes[index - 1], fixes[index + 1]];
    if (!previous || !next) return null;
    const [secondsBefore, secondsAfter] = [
      measureElapsedSeconds(previous, fix),
      measureElapsedSeconds(fix, next),
    ];
    const fraction = secondsBefore / (secondsBefore + secondsAfter) || 0;
    const expectedPoint = {
      lat: previous.lat + fraction * (next.lat - previous.lat),
      lng: previous.lng + fraction * (next.lng - previous.lng),
    };
    return {
      meters: measureMeters(fix, expectedPoint),
      drivableMeters: (MAX_ACCELERATION_METERS_PER_SECOND_SQUARED / 2) * secondsBefore * secondsAfter,
    };
  });

/**
 * The standard deviation of the GPS error, which devices often understate. For Gaussian error it is close to
 * the lower quartile of the deviations, and that quartile is little affected by turns and outliers.
 */
const estimateNoiseMeters = (fixes: TraceFix[]): number => {
  const deviations = measureDeviations(fixes).flatMap((deviation) => deviation?.meters ?? []);
  deviations.sort((first, second) => first - second);
  return Math.min(MAX_NOISE_METERS, deviations[Math.floor(deviations.length / 4)] ?? 0);
};

const dropSpikes = (fixes: TraceFix[]): TraceFix[] => {
  const toleranceMeters = SPIKE_NOISE_FACTOR * estimateNoiseMeters(fixes) + SPIKE_MARGIN_METERS;
  const excesses = measureDeviations(fixes).map((deviation) =>
    deviation ? deviation.meters - deviation.drivableMeters : 0,
  );
  // A spike also displaces the expected position of each neighbour, by half as much.
  return fixes.filter((_fix, index) => {
    const [before = 0, excess = 0, after = 0] = [excesses[index - 1], excesses[index], excesses[index + 1]];
    return excess <= toleranceMeters || excess < Math.max(before, after);
  });
};

/** Drops the fixes that are too imprecise, that were stored twice or that no car could have reached. */
export const dropImplausibleFixes = (fixes: TraceFix[]): TraceFix[] => {
  const preciseFixes = fixes.filter((fix) => getAccuracyMeters(fix) <= MAX_ACCURACY_METERS);
  // The second pass finds a spike that a larger one beside it concealed.
  return dropSpikes(dropSpikes(dropJumps(dropDelayedCopies(preciseFixes))));
};

type Cluster = Coordinates & { fixCount: number };

/** Replaces each run of fixes that lie within GPS error of their mean by that mean, so a stop is one point. */
export const mergeStationaryFixes = (fixes: TraceFix[]): Coordinates[] => {
  const minRadiusMeters = Math.max(MIN_STOP_RADIUS_METERS, STOP_NOISE_FACTOR * estimateNoiseMeters(fixes));
  const clusters: Cluster[] = [];
  for (const fix of fixes) {
    const radiusMeters = Math.max(minRadiusMeters, STOP_ACCURACY_FACTOR * getAccuracyMeters(fix));
    const [stop, excursion] = [clusters.at(-2), clusters.at(-1)];
    const isBackAtStop =
      stop &&
      excursion &&
      stop.fixCount >= MIN_STOP_FIX_COUNT &&
      measureMeters(stop, fix) < radiusMeters &&
      measureMeters(stop, excursion) < 2 * radiusMeters;
    if (isBackAtStop) clusters.pop();

    const cluster = clusters.at(-1);
    if (cluster && measureMeters(cluster, fix) < radiusMeters) {
      cluster.fixCount += 1;
      cluster.lat += (fix.lat - cluster.lat) / cluster.fixCount;
      cluster.lng += (fix.lng - cluster.lng) / cluster.fixCount;
    } else {
      clusters.push({ lat: fix.lat, lng: fix.lng, fixCount: 1 });
    }
  }
  return clusters.map(({ lat, lng }) => ({ lat, lng }));
};
