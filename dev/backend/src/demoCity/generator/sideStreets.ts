import { getBoundsPathsD, isPositiveD } from 'clipper2-ts';
import { minBy, sortBy } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { LAYOUT, type District } from '../plan/layout';
import { STREET_NAME_STEMS, STREET_NAME_SUFFIXES } from '../plan/names';
import { rotatePoint, type Point } from '../projection';
import {
  bufferLines,
  bufferRings,
  clipLine,
  closeRing,
  createRange,
  getCentroid,
  getItem,
  getNoise,
  measureDistance,
  measureLength,
  sampleLine,
  simplifyLine,
  subtractAreas,
  type Path,
} from './geometry';
import type { Street } from './mainRoads';

type PatternLine = Omit<Street, 'name'>;

const WARP_WAVELENGTH_METERS = 900;
const RADIAL_WARP_WAVELENGTH_METERS = 330;
const PATTERN_STEP_METERS = 35;
const COLLECTOR_INTERVAL = 6;
const MIN_STREET_LENGTH_METERS = 50;

const createGridLines = (district: District, extentMeters: number): PatternLine[] =>
  [
    { spacing: district.blockWidth, angle: district.angle },
    { spacing: district.blockDepth, angle: district.angle + 90 },
  ].flatMap(({ spacing, angle }, axisIndex) => {
    const sideCount = Math.ceil(extentMeters / spacing);
    return createRange(2 * sideCount).map((index): PatternLine => {
      const lineNumber = index - sideCount;
      const isCollector = lineNumber % COLLECTOR_INTERVAL === 0;
      // Neighbouring lines run in opposite directions, so one-way streets alternate.
      const direction = lineNumber % 2 === 0 ? 1 : -1;
      const ends = [-direction, direction].map((sign) =>
        rotatePoint({ x: lineNumber * spacing, y: sign * extentMeters }, angle),
      );
      return {
        highway: isCollector && district.pattern === 'grid' ? 'tertiary' : 'residential',
        isOneWay: !isCollector && axisIndex === 0 && district.warp < 10,
        points: sampleLine(ends, PATTERN_STEP_METERS),
      };
    });
  });

const createRadialLines = (district: District, extentMeters: number): PatternLine[] => {
  const placePoint = (radius: number, degrees: number): Point => {
    const offset = rotatePoint({ x: radius, y: 0 }, degrees);
    return { x: district.x + offset.x, y: district.y + offset.y };
  };
  const ringCount = 10;
  const rings = createRange(ringCount).map((index) =>
    closeRing(createRange(72).map((step) => placePoint((index + 1) * district.blockDepth, step * 5))),
  );
  // Every fourth spoke starts at the first ring; the others start where the gap has widened.
  const spokes = createRange(40).map((index) => {
    const startRadius = getItem([1, 6, 3, 6], index % 4) * district.blockDepth - 12;
    return sampleLine(
      [placePoint(startRadius, index * 9), placePoint(extentMeters, index * 9)],
      PATTERN_STEP_METERS,
    );
  });
  return [...rings, ...spokes].map((points) => ({ highway: 'residential', isOneWay: false, points }));
};

const warpPoint = ({ x, y }: Point, district: District): Point => {
  const wavelength = district.pattern === 'radial' ? RADIAL_WARP_WAVELENGTH_METERS : WARP_WAVELENGTH_METERS;
  return {
    x: x + district.warp * getNoise(x / wavelength, y / wavelength),
    y: y + district.warp * getNoise(y / wavelength + 100, x / wavelength),
  };
};

/** Clipping does not preserve the direction of a line. */
const orientLike = (part: Path, line: Path): Path => {
  const origin = getItem(line, 0);
  const isReversed = measureDistance(origin, getItem(part, 0)) > measureDistance(origin, getItem(part, -1));
  return isReversed ? part.toReversed() : part;
};

const createDistrictLines = (district: District, area: Path[]): PatternLine[] => {
  const { left, right, top, bottom } = getBoundsPathsD(area);
  const extentMeters = Math.hypot(Math.max(-left, right), Math.max(-top, bottom));
  const createLines = district.pattern === 'radial' ? createRadialLines : createGridLines;
  const margin = 2 * PATTERN_STEP_METERS + district.warp;
  const isNearArea = ({ x, y }: Point): boolean =>
    x > left - margin && x < right + margin && y > top - margin && y < bottom + margin;
  return createLines(district, extentMeters).flatMap((line) => {
    const points = line.points.filter(isNearArea).map((point) => warpPoint(point, district));
    return clipLine(simplifyLine(points), area)
      .filter((part) => measureLength(part) >= MIN_STREET_LENGTH_METERS)
      .map((part) => ({ ...line, points: orientLike(part, points) }));
  });
};

/** Unique names. The first suffixes go to the longest streets. */
const nameStreets = (lines: PatternLine[]): Street[] => {
  const random = seedrandom('street names');
  const names = STREET_NAME_SUFFIXES.flatMap((suffix) =>
    sortBy(
      STREET_NAME_STEMS.map((stem) => ({ name: `${stem} ${suffix}`, rank: random() })),
      ['rank'],
    ),
  );
  return lines
    .map((line) => ({ line, length: measureLength(line.points) }))
    .toSorted((first, second) => second.length - first.length)
    .map(({ line }, index) => ({ ...line, name: getItem(names, index).name }));
};

/** Main roads divide `land` into faces, and each face takes the street pattern of the nearest district. */
export const createSideStreets = (land: Path[], mainRoads: Street[]): Street[] => {
  const roadAreas = bufferLines(
    mainRoads.map(({ points }) => points),
    1,
  );
  const faces = subtractAreas(land, roadAreas).filter(isPositiveD);
  const faceDistricts = faces.map((face) => {
    const centroid = getCentroid(sampleLine(closeRing(face), PATTERN_STEP_METERS));
    const candidates = LAYOUT.districts.filter(
      (district) => district.pattern !== 'radial' || measureDistance(district, centroid) < 600,
    );
    return minBy(candidates, (district) => measureDistance(district, centroid));
  });
  const lines = LAYOUT.districts.flatMap((district) => {
    // The margin joins a district's faces and lets its streets cross the main roads around it.
    const area = bufferRings(
      faces.filter((_face, index) => faceDistricts[index] === district),
      4,
    );
    return createDistrictLines(district, area);
  });
  return nameStreets(lines);
};
