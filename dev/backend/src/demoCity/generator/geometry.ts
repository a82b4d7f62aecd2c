import {
  ClipperD,
  ClipType,
  differenceD,
  EndType,
  FillRule,
  getBoundsD,
  inflatePathsD,
  JoinType,
  pointInPolygonD,
  PointInPolygonResult,
  simplifyPathD,
} from 'clipper2-ts';
import { createNoise2D } from 'simplex-noise';
import seedrandom from 'seedrandom';
import { rotatePoint, type Point } from '../projection';

/** A polyline, or a polygon ring without a repeated first point. */
export type Path = Point[];
type Circle = Point & { radius: number };

const CURVE_STEP_METERS = 30;
const SIMPLIFY_TOLERANCE_METERS = 0.4;
const RING_NOISE_OCTAVES = [
  { frequency: 0.45, amplitude: 0.3 },
  { frequency: 1.3, amplitude: 0.1 },
  { frequency: 3.5, amplitude: 0.025 },
];

export const getNoise = createNoise2D(seedrandom('noise'));

export const measureDistance = (start: Point, end: Point): number =>
  Math.hypot(end.x - start.x, end.y - start.y);

export const interpolatePoint = (start: Point, end: Point, fraction: number): Point => ({
  x: start.x + (end.x - start.x) * fraction,
  y: start.y + (end.y - start.y) * fraction,
});

const measureCrossProduct = (origin: Point, first: Point, second: Point): number =>
  (first.x - origin.x) * (second.y - origin.y) - (first.y - origin.y) * (second.x - origin.x);

/** The fraction of the way from `start` to `end` at which the line through `lineStart` and `lineEnd` crosses. */
const findCrossingFraction = (start: Point, end: Point, lineStart: Point, lineEnd: Point): number => {
  const startProduct = measureCrossProduct(lineStart, lineEnd, start);
  return startProduct / (startProduct - measureCrossProduct(lineStart, lineEnd, end));
};

/** The point that two segments share, their ends included. Null for parallel segments. */
export const findCrossing = (
  [start, end]: [Point, Point],
  [otherStart, otherEnd]: [Point, Point],
): Point | null => {
  const fraction = findCrossingFraction(start, end, otherStart, otherEnd);
  const otherFraction = findCrossingFraction(otherStart, otherEnd, start, end);
  const isOnBoth = fraction >= 0 && fraction <= 1 && otherFraction >= 0 && otherFraction <= 1;
  return isOnBoth ? interpolatePoint(start, end, fraction) : null;
};

export const createRange = (length: number): number[] => Array.from({ length }, (_value, index) => index);

/** A negative `index` counts from the end. */
export const getItem = <Item>(items: readonly Item[], index: number): Item => {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`index must be below ${items.length}, received ${index}`);
  return item;
};

export const listSegments = (path: Path): [Point, Point][] =>
  path.slice(1).map((end, index) => [getItem(path, index), end]);

export const measureLength = (path: Path): number =>
  listSegments(path).reduce((total, [start, end]) => total + measureDistance(start, end), 0);

export const closeRing = (ring: Path): Path => [...ring, getItem(ring, 0)];

export const simplifyLine = (line: Path): Path => simplifyPathD(line, SIMPLIFY_TOLERANCE_METERS, false);

export const getCentroid = (path: Path): Point => ({
  x: path.reduce((total, { x }) => total + x, 0) / path.length,
  y: path.reduce((total, { y }) => total + y, 0) / path.length,
});

export const isInsideRing = (point: Point, ring: Path): boolean => {
  const { left, right, top, bottom } = getBoundsD(ring);
  const isInsideBounds = point.x >= left && point.x <= right && point.y >= top && point.y <= bottom;
  return isInsideBounds && pointInPolygonD(point, ring) !== PointInPolygonResult.IsOutside;
};

/** Moves `point` perpendicular to the direction from `start` to `end`; positive `meters` move it left. */
export const offsetPoint = (point: Point, [start, end]: [Point, Point], meters: number): Point => {
  const scale = meters / measureDistance(start, end);
  return { x: point.x - (end.y - start.y) * scale, y: point.y + (end.x - start.x) * scale };
};

export const offsetLine = (line: Path, getMeters: (point: Point) => number): Path =>
  line.map((point, index) =>
    offsetPoint(point, [line[index - 1] ?? point, line[index + 1] ?? point], getMeters(point)),
  );

/** Points at most `stepMeters` apart along `line`, without its last point. */
export const sampleLine = (line: Path, stepMeters: number): Path =>
  listSegments(line).flatMap(([start, end]) => {
    const stepCount = Math.ceil(measureDistance(start, end) / stepMeters);
    return createRange(stepCount).map((step) => interpolatePoint(start, end, step / stepCount));
  });

/** A cubic Bézier curve from `start` to `end` whose tangents follow the neighbouring control points. */
const sampleCurveSpan = (previous: Point, start: Point, end: Point, next: Point): Path => {
  const spanMeters = measureDistance(start, end);
  const createHandle = (anchor: Point, from: Point, to: Point): Point => {
    const scale = spanMeters / 3 / measureDistance(from, to);
    return { x: anchor.x + (to.x - from.x) * scale, y: anchor.y + (to.y - from.y) * scale };
  };
  const startHandle = createHandle(start, previous, end);
  const endHandle = createHandle(end, next, start);
  const stepCount = Math.ceil(spanMeters / CURVE_STEP_METERS);
  return createRange(stepCount).map((step) => {
    let points = [start, startHandle, endHandle, end];
    while (points.length > 1) {
      points = listSegments(points).map(([from, to]) => interpolatePoint(from, to, step / stepCount));
    }
    return getItem(points, 0);
  });
};

/** A smooth line through every control point. */
export const createCurve = (controlPoints: Path): Path => [
  ...listSegments(controlPoints).flatMap(([start, end], index) =>
    sampleCurveSpan(controlPoints[index - 1] ?? start, start, end, controlPoints[index + 2] ?? end),
  ),
  getItem(controlPoints, -1),
];

/** A smooth ring through every control point. */
export const createLoop = (controlPoints: Path): Path =>
  controlPoints.flatMap((start, index) => {
    const getNeighbour = (offset: number): Point =>
      getItem(controlPoints, (index + offset) % controlPoints.length);
    return sampleCurveSpan(getNeighbour(-1), start, getNeighbour(1), getNeighbour(2));
  });

/** An anticlockwise ring whose radius varies with noise, for lakes, woods and villages. */
export const createIrregularRing = (circle: Circle): Path =>
  createRange(120).map((index) => {
    const direction = rotatePoint({ x: 1, y: 0 }, index * 3);
    const variation = RING_NOISE_OCTAVES.reduce(
      (total, { frequency, amplitude }) =>
        total + amplitude * getNoise(circle.x + direction.x * frequency, circle.y + direction.y * frequency),
      0,
    );
    const radius = circle.radius * (1 + variation);
    return { x: circle.x + direction.x * radius, y: circle.y + direction.y * radius };
  });

export const bufferLines = (lines: Path[], meters: number): Path[] =>
  inflatePathsD(lines, meters, JoinType.Miter, EndType.Square);

export const bufferRings = (rings: Path[], meters: number): Path[] =>
  inflatePathsD(rings, meters, JoinType.Miter, EndType.Polygon);

export const subtractAreas = (areas: Path[], excludedAreas: Path[]): Path[] =>
  differenceD(areas, excludedAreas, FillRule.NonZero);

/** The parts of `line` inside the polygon that `rings` describe. */
export const clipLine = (line: Path, rings: Path[]): Path[] => {
  const clipper = new ClipperD();
  const parts: Path[] = [];
  clipper.addOpenSubject(line);
  clipper.addClipPaths(rings);
  clipper.execute(ClipType.Intersection, FillRule.NonZero, [], parts);
  return parts;
};
