import { countBy, groupBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { Point } from '../projection';
import { findCrossing, getItem, listSegments, measureDistance, measureLength, type Path } from './geometry';
import type { Street } from './mainRoads';

/** The part of a street between two neighbouring junctions. */
export type Edge = { street: Street; points: Path; startKey: number; endKey: number };

const MIN_DEAD_END_LENGTH_METERS = 200;

const roundPoint = ({ x, y }: Point): Point => ({ x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 });

/** Points with the same key are one node. The key is unique within 50 km of the origin. */
export const getPointKey = ({ x, y }: Point): number => Math.round(x * 10) * 1_000_000 + Math.round(y * 10);

const getBox = ([start, end]: [Point, Point]): [number, number, number, number] => [
  Math.min(start.x, end.x),
  Math.min(start.y, end.y),
  Math.max(start.x, end.x),
  Math.max(start.y, end.y),
];

/** Returns each street's points, with a shared point inserted wherever two streets cross. */
const insertCrossings = (streets: Street[]): Path[] => {
  const segmentsByStreet = streets.map((street) =>
    listSegments(street.points.map(roundPoint)).map((ends) => ({ street, ends, points: [...ends] })),
  );
  const segments = segmentsByStreet.flat();
  const spatialIndex = new Flatbush(segments.length);
  for (const { ends } of segments) spatialIndex.add(...getBox(ends));
  spatialIndex.finish();

  for (const [index, segment] of segments.entries()) {
    for (const otherIndex of spatialIndex.search(...getBox(segment.ends), (found) => found > index)) {
      const other = getItem(segments, otherIndex);
      if (other.street === segment.street) continue;
      const crossing = findCrossing(segment.ends, other.ends);
      if (!crossing) continue;
      segment.points.push(roundPoint(crossing));
      other.points.push(roundPoint(crossing));
    }
  }

  return segmentsByStreet.map((streetSegments) =>
    streetSegments
      .flatMap(({ ends: [start], points }) =>
        points.toSorted((first, second) => measureDistance(start, first) - measureDistance(start, second)),
      )
      .filter(
        (point, index, points) => index === 0 || measureDistance(point, getItem(points, index - 1)) > 0,
      ),
  );
};

export const splitIntoEdges = (streets: Street[]): Edge[] => {
  const paths = insertCrossings(streets);
  const useCounts = countBy(paths.flat(), getPointKey);
  return paths.flatMap((path, streetIndex) => {
    const cutIndexes = [...path.keys()].filter(
      (index) =>
        index === 0 || index === path.length - 1 || useCounts[getPointKey(getItem(path, index))] !== 1,
    );
    return cutIndexes.slice(1).map((endIndex, index) => {
      const points = path.slice(getItem(cutIndexes, index), endIndex + 1);
      return {
        street: getItem(streets, streetIndex),
        points,
        startKey: getPointKey(getItem(points, 0)),
        endKey: getPointKey(getItem(points, -1)),
      };
    });
  });
};

/** Residential dead ends go entirely. Of other roads, only the stubs that overshoot a junction go. */
export const removeDeadEnds = (edges: Edge[]): Edge[] => {
  const degrees = countBy(
    edges.flatMap(({ startKey, endKey }) => [startKey, endKey]),
    (key) => key,
  );
  const keptEdges = edges.filter(
    ({ street, points, startKey, endKey }) =>
      (degrees[startKey] !== 1 && degrees[endKey] !== 1) ||
      (street.highway !== 'residential' && measureLength(points) >= MIN_DEAD_END_LENGTH_METERS),
  );
  return keptEdges.length === edges.length ? edges : removeDeadEnds(keptEdges);
};

type Arc = { from: number; to: number };

const findReachableKeys = (arcs: Arc[], originKey: number): Set<number> => {
  const arcsByOrigin: Partial<Record<number, Arc[]>> = groupBy(arcs, ({ from }) => from);
  const reachableKeys = new Set([originKey]);
  for (const key of reachableKeys) {
    for (const { to } of arcsByOrigin[key] ?? []) reachableKeys.add(to);
  }
  return reachableKeys;
};

const reverseArc = ({ from, to }: Arc): Arc => ({ from: to, to: from });

/** Keeps the edges that a car can both reach from the first edge and return from. */
export const keepStronglyConnectedEdges = (edges: Edge[]): Edge[] => {
  const arcs = edges.flatMap(({ street, startKey, endKey }) => {
    const arc = { from: startKey, to: endKey };
    return street.isOneWay ? [arc] : [arc, reverseArc(arc)];
  });
  const originKey = getItem(edges, 0).startKey;
  const reachableKeys = findReachableKeys(arcs, originKey);
  const returnableKeys = findReachableKeys(arcs.map(reverseArc), originKey);
  return edges.filter(({ startKey, endKey }) => reachableKeys.has(startKey) && returnableKeys.has(endKey));
};
