import { LANDMARKS } from '../plan/landmarks';
import { LAYOUT } from '../plan/layout';
import type { Point } from '../projection';
import {
  closeRing,
  createCurve,
  createLoop,
  getNoise,
  offsetLine,
  simplifyLine,
  type Path,
} from './geometry';

export type Street = {
  name: string;
  highway: 'trunk' | 'primary' | 'secondary' | 'tertiary' | 'residential';
  /** One-way traffic follows the order of `points`. */
  isOneWay: boolean;
  points: Path;
};

/** `water` lies inside the grass `banks`, which lie inside the `corridor` between the embankment roads. */
export type River = { centerLine: Path; water: Path; banks: Path; corridor: Path };

const EMBANKMENT_OFFSET_METERS = 112;
const EMBANKMENT_MIN_Y = -3000;
const EMBANKMENT_MAX_Y = 5700;

const createBandRing = (line: Path, getHalfWidth: (point: Point) => number): Path =>
  simplifyLine([
    ...offsetLine(line, (point) => -getHalfWidth(point)),
    ...offsetLine(line, getHalfWidth).toReversed(),
  ]);

export const createRiver = (): River => {
  const centerLine = createCurve(LAYOUT.river);
  return {
    centerLine,
    water: createBandRing(centerLine, ({ x, y }) => 74 + 14 * getNoise(x / 1500, y / 1500)),
    banks: createBandRing(centerLine, () => EMBANKMENT_OFFSET_METERS - 10),
    corridor: createBandRing(centerLine, () => EMBANKMENT_OFFSET_METERS),
  };
};

const createEmbankments = (river: River): Pick<Street, 'name' | 'points'>[] => {
  const urbanReach = river.centerLine.filter(({ y }) => y > EMBANKMENT_MIN_Y && y < EMBANKMENT_MAX_Y);
  const eastBank = offsetLine(urbanReach, () => -EMBANKMENT_OFFSET_METERS);
  const quayStartIndex = eastBank.findIndex(({ y }) => y > LANDMARKS.cafeCentral.y - 70);
  return [
    { name: 'Riverside Drive', points: offsetLine(urbanReach, () => EMBANKMENT_OFFSET_METERS) },
    { name: 'Mill Embankment', points: eastBank.slice(0, quayStartIndex + 1) },
    { name: 'Quay Street', points: eastBank.slice(quayStartIndex) },
  ];
};

export const createMainRoads = (river: River): Street[] =>
  [
    ...LAYOUT.ringRoads.map((road) => ({ ...road, points: closeRing(createLoop(road.points)) })),
    ...LAYOUT.avenues.map((road) => ({ ...road, points: createCurve(road.points) })),
    ...createEmbankments(river).map((road) => ({ ...road, highway: 'tertiary' as const })),
  ].map((road) => ({ ...road, isOneWay: false }));
