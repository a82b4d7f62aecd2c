import KDBush from 'kdbush';
import seedrandom from 'seedrandom';
import { LAYOUT } from '../plan/layout';
import { getCentroid, measureDistance, measureLength, sampleLine, type Path } from './geometry';
import type { Street } from './mainRoads';
import { keepStronglyConnectedEdges, removeShortDeadEnds, type Edge } from './roadNetwork';

const SAMPLE_STEP_METERS = 10;
const MIN_ROAD_SEPARATION_METERS = 36;
const MIN_PARALLEL_LENGTH_METERS = 48;
const TWO_WAY_REMOVAL_PROBABILITY = 0.13;

export const indexPoints = (points: Path): KDBush => {
  const spatialIndex = new KDBush(points.length);
  for (const { x, y } of points) spatialIndex.add(x, y);
  return spatialIndex.finish();
};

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
  const isInPark = (samples: Path): boolean => {
    const midpoint = getCentroid(samples);
    return LAYOUT.parks.some((park) => measureDistance(park, midpoint) < park.radius);
  };
  const isKept = ({ street, points }: Edge): boolean => {
    if (mainRoads.includes(street)) return true;
    const samples = sampleLine(points, SAMPLE_STEP_METERS);
    if (isInPark(samples)) return false;
    if (measureLength(points) < MIN_PARALLEL_LENGTH_METERS) return true;
    if (isAlongsideMainRoad(samples)) return false;
    return street.isOneWay || street.highway !== 'residential' || random() > TWO_WAY_REMOVAL_PROBABILITY;
  };

  return removeShortDeadEnds(keepStronglyConnectedEdges(edges.filter(isKept)));
};
