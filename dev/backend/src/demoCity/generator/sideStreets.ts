import { getBoundsD, isPositiveD, simplifyPathsD } from 'clipper2-ts';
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
const RADIAL_RING_COUNT = 10;
const RADIAL_DISTRICT_RADIUS_METERS = 600;
const MAX_ONE_WAY_WARP_METERS = 8;
const COLLECTOR_INTERVAL = 6;
const MIN_STREET_LENGTH_METERS = 50;

const createGridLines = (district: District, area: Path[]): PatternLine[] =>
  [
    { spacing: district.blockWidth, angle: district.angle },
    { spacing: district.blockDepth, angle: district.angle + 90 },
  ].flatMap(({ spacing, angle }, axisIndex) => {
    const bounds = getBoundsD(area.flat().map((point) => rotatePoint(point, -angle)));
    const lineEnds = [bounds.top - district.warp, bounds.bottom + district.warp];
    const firstLineNumber = Math.floor(bounds.left / spacing);
    return createRange(Math.ceil(bounds.right / spacing) - firstLineNumber + 1).map((index): PatternLine => {
      const lineNumber = firstLineNumber + index;
      const isCollector = lineNumber % COLLECTOR_INTERVAL === 0;
      const ends = lineEnds.map((y) => rotatePoint({ x: lineNumber * spacing, y }, angle));
      return {
        highway: isCollector && district.pattern === 'grid' ? 'tertiary' : 'residential',
        isOneWay: !isCollector && axisIndex === 0 && district.warp <= MAX_ONE_WAY_WARP_METERS,
        // Neighbouring lines run in opposite directions, so one-way streets alternate.
        points: sampleLine(lineNumber % 2 === 0 ? ends : ends.toReversed(), PATTERN_STEP_METERS),
      };
    });
  });

const createRadialLines = (district: District): PatternLine[] => {
  const createPolarPoint = (radius: number, degrees: number): Point => {
    const offset = rotatePoint({ x: radius, y: 0 }, degrees);
    return { x: district.x + offset.x, y: district.y + offset.y };
  };
  const rings = createRange(RADIAL_RING_COUNT).map((index) =>
    closeRing(createRange(72).map((step) => createPolarPoint((index + 1) * district.blockDepth, step * 5))),
  );
  // Every fourth spoke starts at the first ring; the others start where the gap has widened.
  const spokes = createRange(40).map((index) => {
    const startRadius = getItem([1, 6, 3, 6], index % 4) * district.blockDepth - 12;
    return sampleLine(
      [
        createPolarPoint(startRadius, index * 9),
        createPolarPoint((RADIAL_RING_COUNT + 1) * district.blockDepth, index * 9),
      ],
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
  const lines = district.pattern === 'radial' ? createRadialLines(district) : createGridLines(district, area);
  return lines.flatMap((line) => {
    const points = line.points.map((point) => warpPoint(point, district));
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
  const faces = simplifyPathsD(subtractAreas(land, roadAreas), 1.5).filter(isPositiveD);
  const faceDistricts = faces.map((face) => {
    const centroid = getCentroid(sampleLine(closeRing(face), PATTERN_STEP_METERS));
    const candidates = LAYOUT.districts.filter(
      (district) =>
        district.pattern !== 'radial' || measureDistance(district, centroid) < RADIAL_DISTRICT_RADIUS_METERS,
    );
    return minBy(candidates, (district) => measureDistance(district, centroid));
  });
  const lines = LAYOUT.districts.flatMap((district) => {
    // The margin joins a district's faces and lets its streets cross the main roads around it.
    const area = bufferRings(
      faces.filter((_face, index) => faceDistricts[index] === district),
      6,
    );
    return createDistrictLines(district, area);
  });
  return nameStreets(lines);
};
