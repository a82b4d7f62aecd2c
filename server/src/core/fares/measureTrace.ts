import { decodePolyline, measureDistanceKm, measureHeading, type Coordinates } from '@sameway/contracts';
import type { CityRecord } from '../../ports/CityRepository';
import type { MatchedTrace, RoutingService } from '../../ports/RoutingService';
import { measurePathKm } from '../cities/measurePathKm';
import {
  dropImplausibleFixes,
  isReachable,
  measureElapsedSeconds,
  mergeStationaryFixes,
  type TraceFix,
} from './filterTrace';

const MAX_FIX_INTERVAL_SECONDS = 30;
// Across a shorter gap, GPS error can turn a route into a loop around the block.
const MIN_ROUTED_GAP_KM = 0.1;
const MAX_MATCH_DEVIATION = 0.1;
const MAX_POINTS_PER_MATCH = 200;

type Section = { firstFix: TraceFix; lastFix: TraceFix; points: Coordinates[] };

const splitAtGaps = (fixes: TraceFix[]): Section[] => {
  const runs: { firstFix: TraceFix; lastFix: TraceFix; fixes: TraceFix[] }[] = [];
  for (const fix of fixes) {
    const run = runs.at(-1);
    const isContinuous =
      run &&
      (measureElapsedSeconds(run.lastFix, fix) <= MAX_FIX_INTERVAL_SECONDS ||
        measureDistanceKm(run.lastFix, fix) < MIN_ROUTED_GAP_KM);
    if (isContinuous) {
      run.fixes.push(fix);
      run.lastFix = fix;
    } else {
      runs.push({ firstFix: fix, lastFix: fix, fixes: [fix] });
    }
  }
  return runs.map(({ fixes: runFixes, ...ends }) => ({ ...ends, points: mergeStationaryFixes(runFixes) }));
};

const toUnmatchedLeg = (points: Coordinates[]): MatchedTrace => ({
  distanceKm: measurePathKm(points),
  points,
});

const matchLeg = async (
  routing: RoutingService,
  city: CityRecord,
  points: Coordinates[],
): Promise<MatchedTrace> => {
  const unmatchedLeg = toUnmatchedLeg(points);
  const matchedLeg = await routing.matchTrace(city, points).catch(() => null);
  const toleranceKm = MAX_MATCH_DEVIATION * unmatchedLeg.distanceKm;
  return matchedLeg && Math.abs(matchedLeg.distanceKm - unmatchedLeg.distanceKm) <= toleranceKm
    ? matchedLeg
    : unmatchedLeg;
};

const bridgeGap = async (
  routing: RoutingService,
  city: CityRecord,
  { before, after }: { before: Section; after: Section },
): Promise<MatchedTrace> => {
  const origin = before.points.at(-1) ?? before.lastFix;
  const destination = after.points[0] ?? after.firstFix;
  const approach = before.points.at(-2);
  const heading = approach ? measureHeading(approach, origin) : null;
  const route = await routing
    .findRoute({ city, origin: { ...origin, heading }, destination, priority: 'ride' })
    .catch(() => null);
  return route && isReachable(before.lastFix, after.firstFix, route.distanceKm * 1000)
    ? { distanceKm: route.distanceKm, points: decodePolyline(route.polyline) }
    : toUnmatchedLeg([origin, destination]);
};

/**
 * Measures the distance driven between the first and the last of `fixes`, which are in time order.
 * Resolves to null with fewer than two plausible fixes. Where routing fails, straight lines between
 * the filtered fixes are measured, so that a ride can always be completed.
 */
export const measureTrace = async (
  routing: RoutingService,
  { city, fixes }: { city: CityRecord; fixes: TraceFix[] },
): Promise<MatchedTrace | null> => {
  const plausibleFixes = dropImplausibleFixes(fixes);
  if (plausibleFixes.length < 2) return null;

  // Calls are sequential so that a ride of hours occupies one slot of the routing queue.
  const legs: MatchedTrace[] = [];
  let previousSection: Section | undefined;
  for (const section of splitAtGaps(plausibleFixes)) {
    if (previousSection)
      legs.push(await bridgeGap(routing, city, { before: previousSection, after: section }));
    if (section.points.length === 1) legs.push(toUnmatchedLeg(section.points));
    for (let start = 0; start < section.points.length - 1; start += MAX_POINTS_PER_MATCH - 1) {
      legs.push(await matchLeg(routing, city, section.points.slice(start, start + MAX_POINTS_PER_MATCH)));
    }
    previousSection = section;
  }

  return {
    distanceKm: legs.reduce((totalKm, leg) => totalKm + leg.distanceKm, 0),
    points: legs.flatMap((leg) => leg.points),
  };
};
