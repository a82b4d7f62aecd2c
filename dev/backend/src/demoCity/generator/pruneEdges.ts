import KDBush from 'kdbush';
import seedrandom from 'seedrandom';
import { LAYOUT } from '../plan/layout';
import { rotatePoint, type Point } from '../projection';
import { getCentroid, measureLength, sampleLine, type Path } from './geometry';
import type { Street } from './mainRoads';
import { keepStronglyConnectedEdges, removeDeadEnds, type Edge } from './roadNetwork';

const SAMPLE_STEP_METERS = 14;
const MIN_ROAD_SEPARATION_METERS = 36;
const MIN_PARALLEL_LENGTH_METERS = 48;
const PARK_BORDER_METERS = 170;
const TWO_WAY_REMOVAL_PROBABILITY = 0.13;

export const indexPoints = (points: Path): KDBush => {
  const spatialIndex = new KDBush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  return spatialIndex.finish();
};

const isNearPark = (point: Point, marginMeters: number): boolean =>
  LAYOUT.parks.some((park) => {
    const { x, y } = rotatePoint({ x: point.x - park.x, y: point.y - park.y }, -park.angle);
    return Math.abs(x) < park.width / 2 + marginMeters && Math.abs(y) < park.depth / 2 + marginMeters;
  });

/** Removes side-street edges inside parks, alongside main roads, and at random, which leaves T-junctions. */
export const pruneEdges = (edges: Edge[], mainRoads: Street[]): Edge[] => {
  const random = seedrandom('edges');
  const mainRoadIndex = indexPoints(
    mainRoads.flatMap(({ points }) => sampleLine(points, SAMPLE_STEP_METERS)),
  );

  const isAlongsideMainRoad = (samples: Path): boolean => {
    const nearSamples = samples.filter(
      ({ x, y }) => mainRoadIndex.within(x, y, MIN_ROAD_SEPARATION_METERS).length > 0,
    );
    return nearSamples.length > 0.85 * samples.length;
  };
  const isKept = ({ street, points }: Edge): boolean => {
    if (mainRoads.includes(street)) return true;
    const samples = sampleLine(points, SAMPLE_STEP_METERS);
    const midpoint = getCentroid(samples);
    if (isNearPark(midpoint, 0)) return false;
    if (measureLength(points) < MIN_PARALLEL_LENGTH_METERS) return true;
    if (isAlongsideMainRoad(samples)) return false;
    if (isNearPark(midpoint, PARK_BORDER_METERS)) return true;
    return street.isOneWay || street.highway !== 'residential' || random() > TWO_WAY_REMOVAL_PROBABILITY;
  };

  return removeDeadEnds(keepStronglyConnectedEdges(edges.filter(isKept)));
};
