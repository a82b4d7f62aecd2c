import { minBy } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { LANDMARKS } from '../plan/landmarks';
import { BUSINESS_KINDS, STREET_NAME_STEMS } from '../plan/names';
import type { Point } from '../projection';
import {
  getCentroid,
  getItem,
  listSegments,
  measureDistance,
  offsetPoint,
  sampleLine,
  type Path,
} from './geometry';
import type { Feature, Tags } from './osmXml';
import { indexPoints } from './pruneEdges';
import type { Edge } from './roadNetwork';

type Plot = Point & { street: string; houseNumber: number };

const PLOT_WIDTH_METERS = 16;
const PLOT_OFFSET_METERS = 20;
const MAX_PLOT_DISTANCE_METERS = 22;
const LANDMARK_CLEARANCE_METERS = 30;
const BUSINESS_PROBABILITY = 0.015;

const toAddressTags = ({ street, houseNumber }: Plot): Tags => ({
  'addr:street': street,
  'addr:housenumber': String(houseNumber),
});

const formatAddress = ({ street, houseNumber }: Plot): string => `${houseNumber} ${street}`;

/** Numbers rise along each street: odd on the left, even on the right. */
const createPlots = (edges: Edge[]): Plot[] => {
  const lengthByStreet = new Map<string, number>();
  return edges.flatMap(({ street: { name }, points }) =>
    listSegments([...sampleLine(points, PLOT_WIDTH_METERS), getItem(points, -1)]).flatMap((segment) => {
      const lengthMeters = lengthByStreet.get(name) ?? 0;
      lengthByStreet.set(name, lengthMeters + measureDistance(...segment));
      const oddNumber = 2 * Math.floor(lengthMeters / PLOT_WIDTH_METERS) + 1;
      return [PLOT_OFFSET_METERS, -PLOT_OFFSET_METERS].map((offsetMeters, sideIndex) => {
        const { x, y } = offsetPoint(segment[0], segment, offsetMeters);
        return { x, y, street: name, houseNumber: oddNumber + sideIndex };
      });
    }),
  );
};

export const createLandmarkFeatures = (): Feature[] =>
  Object.values(LANDMARKS).map((landmark) => ({
    points: [landmark],
    tags: {
      ...(landmark.name === null ? {} : { name: landmark.name }),
      ...landmark.tags,
      ...toAddressTags(landmark),
    },
  }));

/** Gives each footprint the unique address of the nearest plot, and puts a business in a few of them. */
export const createBuildingFeatures = (footprints: Path[], edges: Edge[]): Feature[] => {
  const random = seedrandom('businesses');
  const landmarks = Object.values(LANDMARKS);
  const plots = createPlots(edges);
  const plotIndex = indexPoints(plots);
  const usedNames = new Set(landmarks.map(formatAddress));

  const claimName = (name: string): boolean => {
    const isFree = !usedNames.has(name);
    usedNames.add(name);
    return isFree;
  };
  const pickItem = <Item>(items: Item[]): Item => getItem(items, Math.floor(random() * items.length));

  return footprints.flatMap((footprint) => {
    const building: Feature = { points: [...footprint, getItem(footprint, 0)], tags: { building: 'yes' } };
    const centroid = getCentroid(footprint);
    const nearPlots = plotIndex.within(centroid.x, centroid.y, MAX_PLOT_DISTANCE_METERS);
    const plot = minBy(
      nearPlots.map((index) => getItem(plots, index)),
      (near) => measureDistance(near, centroid),
    );
    const isLandmark = landmarks.some(
      (landmark) => measureDistance(landmark, centroid) < LANDMARK_CLEARANCE_METERS,
    );
    if (!plot || isLandmark || !claimName(formatAddress(plot))) return [building];

    const addressedBuilding = { ...building, tags: { ...building.tags, ...toAddressTags(plot) } };
    if (random() > BUSINESS_PROBABILITY) return [addressedBuilding];
    const kind = pickItem(BUSINESS_KINDS);
    const name = `${pickItem(STREET_NAME_STEMS)} ${kind.suffix}`;
    if (!claimName(name)) return [addressedBuilding];
    return [addressedBuilding, { points: [centroid], tags: { name, ...kind.tags, ...toAddressTags(plot) } }];
  });
};
