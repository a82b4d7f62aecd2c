import { areaD, FillRule, unionD } from 'clipper2-ts';
import { LAYOUT } from '../plan/layout';
import { createBuildingFeatures, createLandmarkFeatures } from './addresses';
import { createFootprints } from './buildings';
import {
  createAirportFeatures,
  createLandscapeFeatures,
  createPlaceFeatures,
  createRoadFeatures,
  createWoodFeatures,
  selectParks,
} from './features';
import { bufferLines, createCurve, createIrregularRing, createLoop, subtractAreas } from './geometry';
import { createMainRoads, createRiver } from './mainRoads';
import type { Feature } from './osmXml';
import { pruneEdges } from './pruneEdges';
import { splitIntoEdges } from './roadNetwork';
import { createSideStreets } from './sideStreets';

const RAILWAY_HALF_WIDTH_METERS = 22;
const SIDE_STREET_HALF_WIDTH_METERS = 7;
const MAIN_ROAD_HALF_WIDTH_METERS = 12;
const MIN_BLOCK_SQUARE_METERS = 900;

export const generateFeatures = (): Feature[] => {
  const river = createRiver();
  const railway = createCurve(LAYOUT.railway);
  const settlements = unionD(
    [createLoop(LAYOUT.urbanOutline), ...LAYOUT.villages.map(createIrregularRing)],
    FillRule.NonZero,
  );
  const land = subtractAreas(settlements, [
    river.corridor,
    ...bufferLines([railway], RAILWAY_HALF_WIDTH_METERS),
  ]);

  const mainRoads = createMainRoads(river);
  const edges = pruneEdges(splitIntoEdges([...mainRoads, ...createSideStreets(land, mainRoads)]), mainRoads);
  const roads = createRoadFeatures(edges, river);

  const blocks = subtractAreas(land, [
    ...bufferLines(
      mainRoads.map(({ points }) => points),
      MAIN_ROAD_HALF_WIDTH_METERS,
    ),
    ...roads.flatMap(({ points }) => bufferLines([points], SIDE_STREET_HALF_WIDTH_METERS)),
  ]).filter((block) => areaD(block) >= MIN_BLOCK_SQUARE_METERS);
  const { parks, builtBlocks } = selectParks(blocks);

  return [
    ...roads,
    ...parks,
    ...createWoodFeatures([...settlements, river.corridor]),
    ...createLandscapeFeatures(river, railway),
    ...createAirportFeatures(),
    ...createPlaceFeatures(),
    ...createLandmarkFeatures(),
    ...createBuildingFeatures(createFootprints(builtBlocks), edges),
  ];
};
