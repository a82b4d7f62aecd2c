import { simplifyPathD } from 'clipper2-ts';
import seedrandom from 'seedrandom';
import { CITY_CENTER } from '../plan/layout';
import type { Point } from '../projection';
import {
  closeRing,
  createRange,
  getCentroid,
  interpolatePoint,
  isInsideRing,
  listSegments,
  measureDistance,
  offsetPoint,
  type Path,
} from './geometry';

type Zone = { maxDistanceMeters: number; lotWidthMeters: number; gapMeters: number; occupancy: number };

const ZONES: Zone[] = [
  { maxDistanceMeters: 3000, lotWidthMeters: 38, gapMeters: 3, occupancy: 0.96 },
  { maxDistanceMeters: 4200, lotWidthMeters: 60, gapMeters: 14, occupancy: 0.75 },
  { maxDistanceMeters: Infinity, lotWidthMeters: 65, gapMeters: 32, occupancy: 0.5 },
];

const MIN_DEPTH_METERS = 17;
const MAX_DEPTH_METERS = 27;
const MIN_FRONTAGE_METERS = 14;
const SETBACK_METERS = 2;

/** Rectangles along one side of an anticlockwise block. */
const createFrontage = (side: [Point, Point], zone: Zone, random: () => number): Path[] => {
  const sideMeters = measureDistance(...side);
  // The last building of the previous side occupies the corner.
  const frontageMeters = sideMeters - MAX_DEPTH_METERS - SETBACK_METERS - 1;
  if (frontageMeters < MIN_FRONTAGE_METERS) return [];
  const lotCount = Math.max(1, Math.round(frontageMeters / zone.lotWidthMeters));
  const lotMeters = frontageMeters / lotCount;
  const gapMeters = Math.min(zone.gapMeters, lotMeters - MIN_FRONTAGE_METERS + 3);

  return createRange(lotCount)
    .filter(() => random() < zone.occupancy)
    .map((index) => {
      const lotEndMeters = sideMeters - index * lotMeters - SETBACK_METERS;
      const start = interpolatePoint(...side, (lotEndMeters - lotMeters + gapMeters) / sideMeters);
      const end = interpolatePoint(...side, lotEndMeters / sideMeters);
      const depthMeters = MIN_DEPTH_METERS + random() * (MAX_DEPTH_METERS - MIN_DEPTH_METERS);
      return [
        offsetPoint(start, side, SETBACK_METERS),
        offsetPoint(end, side, SETBACK_METERS),
        offsetPoint(end, side, depthMeters),
        offsetPoint(start, side, depthMeters),
      ];
    });
};

const isOverlapping = (first: Path, second: Path): boolean =>
  first.some((corner) => isInsideRing(corner, second)) ||
  second.some((corner) => isInsideRing(corner, first));

/** Building footprints around the edge of each block, denser towards the centre. */
export const createFootprints = (blocks: Path[]): Path[] => {
  const random = seedrandom('buildings');
  return blocks.flatMap((block) => {
    const distanceMeters = measureDistance(getCentroid(block), CITY_CENTER);
    const zone = ZONES.find(({ maxDistanceMeters }) => distanceMeters <= maxDistanceMeters);
    if (!zone) return [];
    const footprints: Path[] = [];
    for (const side of listSegments(closeRing(simplifyPathD(block, 2)))) {
      for (const footprint of createFrontage(side, zone, random)) {
        const isInsideBlock = footprint.every((corner) => isInsideRing(corner, block));
        if (isInsideBlock && !footprints.some((other) => isOverlapping(footprint, other)))
          footprints.push(footprint);
      }
    }
    return footprints;
  });
};
