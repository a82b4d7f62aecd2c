import { areaD } from 'clipper2-ts';
import seedrandom from 'seedrandom';
import { DEMO_CITY } from '../demoCity';
import { CITY_CENTER, LAYOUT } from '../plan/layout';
import {
  closeRing,
  createIrregularRing,
  getCentroid,
  isInsideRing,
  subtractAreas,
  type Path,
} from './geometry';
import type { River, Street } from './mainRoads';
import type { Feature, Tags } from './osmXml';
import type { Edge } from './roadNetwork';

const SPEED_LIMITS_KMH: Record<Street['highway'], number> = {
  trunk: 80,
  primary: 50,
  secondary: 50,
  tertiary: 40,
  residential: 30,
};

const UNNAMED_PARK_PROBABILITY = 0.022;
const MAX_UNNAMED_PARK_SQUARE_METERS = 70_000;

const createArea = (ring: Path, tags: Tags): Feature => ({ points: closeRing(ring), tags });

/** Joins consecutive edges of a street into one way. A bridge is a way of its own. */
export const createRoadFeatures = (edges: Edge[], river: River): Feature[] => {
  const ways: (Edge & { isBridge: boolean })[] = [];
  for (const edge of edges) {
    const isBridge =
      edge.street.highway !== 'residential' && isInsideRing(getCentroid(edge.points), river.water);
    const way = ways.at(-1);
    if (way?.street === edge.street && way.endKey === edge.startKey && way.isBridge === isBridge) {
      way.points.push(...edge.points.slice(1));
      way.endKey = edge.endKey;
    } else {
      ways.push({ ...edge, points: [...edge.points], isBridge });
    }
  }
  return ways.map(({ street, points, isBridge }) => ({
    points,
    tags: {
      highway: street.highway,
      name: street.name,
      maxspeed: String(SPEED_LIMITS_KMH[street.highway]),
      ...(street.isOneWay ? { oneway: 'yes' } : {}),
      ...(isBridge ? { bridge: 'yes', layer: '1' } : {}),
    },
  }));
};

/** Turns the block at each planned park, and a few small blocks at random, into parks. */
export const selectParks = (blocks: Path[]): { parks: Feature[]; builtBlocks: Path[] } => {
  const random = seedrandom('parks');
  const parks: Feature[] = [];
  const builtBlocks: Path[] = [];
  for (const block of blocks) {
    const name = LAYOUT.parks.find((park) => isInsideRing(park, block))?.name;
    if (name !== undefined) {
      parks.push(createArea(block, { leisure: 'park', name }));
    } else if (random() < UNNAMED_PARK_PROBABILITY && areaD(block) < MAX_UNNAMED_PARK_SQUARE_METERS) {
      parks.push(createArea(block, { leisure: 'park' }));
    } else {
      builtBlocks.push(block);
    }
  }
  return { parks, builtBlocks };
};

export const createWoodFeatures = (clearedAreas: Path[]): Feature[] =>
  LAYOUT.woods.flatMap((wood) =>
    subtractAreas([createIrregularRing(wood)], clearedAreas).map((ring) =>
      createArea(ring, { natural: 'wood', ...(isInsideRing(wood, ring) ? { name: wood.name } : {}) }),
    ),
  );

export const createLandscapeFeatures = (river: River, railway: Path): Feature[] => [
  createArea(river.banks, { leisure: 'park' }),
  ...LAYOUT.lakes.map((lake) => createArea(createIrregularRing(lake), { natural: 'water', name: lake.name })),
  createArea(river.water, { natural: 'water', water: 'river' }),
  { points: river.centerLine, tags: { waterway: 'river', name: 'River Alder' } },
  { points: railway, tags: { railway: 'rail', bridge: 'viaduct', layer: '2' } },
];

export const createAirportFeatures = (): Feature[] => {
  const { outline, apron, terminal, runways, taxiways } = LAYOUT.airport;
  return [
    createArea(outline, { aeroway: 'aerodrome' }),
    createArea(apron, { aeroway: 'apron' }),
    createArea(terminal, { building: 'yes' }),
    ...runways.map((points) => ({ points, tags: { aeroway: 'runway' } })),
    ...taxiways.map((points) => ({ points, tags: { aeroway: 'taxiway' } })),
  ];
};

export const createPlaceFeatures = (): Feature[] => [
  { points: [CITY_CENTER], tags: { place: 'city', name: DEMO_CITY.name } },
  ...LAYOUT.districts.map((district) => ({
    points: [district],
    tags: { place: 'suburb', name: district.name },
  })),
  ...LAYOUT.villages.map((village) => ({
    points: [village],
    tags: { place: 'village', name: village.name },
  })),
];
