import { decodePolyline, measureDistanceKm, measurePathKm, type Coordinates } from '@sameway/contracts';
import type { CityRecord } from '../../ports/CityRepository';
import type { TraceFix } from '../../ports/PresenceRepositories';
import type { MatchedTrace, RoutingService } from '../../ports/RoutingService';
import { dropImplausibleFixes, mergeStationaryFixes } from './filterTrace';
import { isReachable, measureElapsedSeconds } from './traceFix';

const MAX_FIX_INTERVAL_SECONDS = 30;
// Across a shorter gap, GPS error can turn a route into a loop around the block.
const MIN_ROUTED_GAP_KM = 0.1;
const MAX_MATCH_DEVIATION = 0.1;
const MAX_POINTS_PER_MATCH = 200;

/** A part of the trace without a gap. */
type Section = { firstFix: TraceFix; lastFix: TraceFix; fixes: TraceFix[] };
type MeasuredSection = Section & MatchedTrace;

const isGap = (earlier: TraceFix, later: TraceFix): boolean =>
  measureElapsedSeconds(earlier, later) > MAX_FIX_INTERVAL_SECONDS &&
  measureDistanceKm(earlier, later) >= MIN_ROUTED_GAP_KM;

const splitAtGaps = (fixes: TraceFix[]): Section[] => {
  const sections: Section[] = [];
  for (const fix of fixes) {
    const section = sections.at(-1);
    if (section && !isGap(section.lastFix, fix)) {
      section.fixes.push(fix);
      section.lastFix = fix;
    } else {
      sections.push({ firstFix: fix, lastFix: fix, fixes: [fix] });
    }
  }
  return sections;
};

const toUnmatchedLeg = (points: Coordinates[]): MatchedTrace => ({
  distanceKm: measurePathKm(points),
  points,
});

const joinLegs = (legs: MatchedTrace[]): MatchedTrace => ({
  distanceKm: legs.reduce((totalKm, leg) => totalKm + leg.distanceKm, 0),
  points: legs.flatMap((leg) => leg.points),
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

const measureSection = async (
  routing: RoutingService,
  city: CityRecord,
  { fixes }: Section,
): Promise<MatchedTrace> => {
  const points = mergeStationaryFixes(fixes);
  if (points.length === 1) return toUnmatchedLeg(points);
  const legs: MatchedTrace[] = [];
  for (let start = 0; start < points.length - 1; start += MAX_POINTS_PER_MATCH - 1) {
    legs.push(await matchLeg(routing, city, points.slice(start, start + MAX_POINTS_PER_MATCH)));
  }
  return joinLegs(legs);
};

/**
 * Routes between the matched ends, because a raw fix may be nearer to the opposite carriageway.
 * The route has no origin heading: the car may have turned at the junction where the signal ended.
 */
const bridgeGap = async (
  routing: RoutingService,
  city: CityRecord,
  { before, after }: { before: MeasuredSection; after: MeasuredSection },
): Promise<MatchedTrace> => {
  const origin = before.points.at(-1) ?? before.lastFix;
  const destination = after.points[0] ?? after.firstFix;
  const route = await routing.findRoute({ city, origin, destination, priority: 'ride' }).catch(() => null);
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
  let before: MeasuredSection | undefined;
  for (const section of splitAtGaps(plausibleFixes)) {
    const after = { ...section, ...(await measureSection(routing, city, section)) };
    if (before) legs.push(await bridgeGap(routing, city, { before, after }));
    legs.push(after);
    before = after;
  }
  return joinLegs(legs);
};
