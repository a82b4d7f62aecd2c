import type { Coordinates } from '@sameway/contracts';
import type { CityExtract } from '../../core/cityImport/cityExtract';
import { createNearestFinder } from '../../core/cityImport/nearestFinder';
import { findMeanPoint } from '../../core/cityImport/pointSets';
import { createCoordinateIndex } from './coordinateIndex';
import { classifyLocation, isPublicRoad, isStreet, readAddresses, readNames } from './interpretTags';
import type { OsmElement, OsmRelation, OsmTags, OsmWay } from './osmElement';
import { readOsmFile } from './readOsmFile';

const TYPE_ORDER = ['node', 'way', 'relation'];
const TERMINAL_RADIUS_KM = 3;

const isInOrder = (previous: OsmElement | undefined, element: OsmElement): boolean =>
  previous?.type === element.type
    ? previous.id < element.id
    : TYPE_ORDER.indexOf(previous?.type ?? '') < TYPE_ORDER.indexOf(element.type);

/** Reads the roads, addresses and named locations of a `.osm.pbf` or `.osm` file in one pass. */
export const readCityExtract = async (
  filePath: string,
  onProgress?: (fraction: number) => void,
): Promise<CityExtract> => {
  const extract: CityExtract = { roadPoints: [], streetWays: [], addresses: [], locations: [] };
  const nodePoints = createCoordinateIndex();
  const wayCenters = createCoordinateIndex();
  const terminals: Coordinates[] = [];

  const addLocation = (tags: OsmTags, { lat, lng }: Coordinates): void => {
    const addresses = readAddresses(tags);
    extract.addresses.push(...addresses.map((address) => ({ ...address, lat, lng })));
    if (tags.aeroway === 'terminal') terminals.push({ lat, lng });
    const names = readNames(tags);
    const classification = names && classifyLocation(tags);
    if (classification)
      extract.locations.push({ lat, lng, names, ...classification, address: addresses[0] ?? null });
  };

  // A way that crosses the edge of the extract lacks the nodes outside it.
  const addWay = ({ id, nodeIds, tags }: OsmWay): void => {
    const points = [...new Set(nodeIds)].flatMap((nodeId) => nodePoints.find(nodeId) ?? []);
    if (points.length < 2) return;
    const center = findMeanPoint(points);
    wayCenters.add(id, center);
    if (isPublicRoad(tags)) extract.roadPoints.push(...points);
    const streetNames = isStreet(tags) && readNames(tags);
    if (streetNames) extract.streetWays.push({ names: streetNames, points });
    else addLocation(tags, center);
  };

  const addRelation = ({ members, tags }: OsmRelation): void => {
    if (tags.type !== 'multipolygon') return;
    const outerWays = members.filter(({ type, role }) => type === 'way' && role !== 'inner');
    const centers = outerWays.flatMap(({ ref }) => wayCenters.find(ref) ?? []);
    if (centers.length > 0) addLocation(tags, findMeanPoint(centers));
  };

  let previous: OsmElement | undefined;
  for await (const elements of readOsmFile(filePath, onProgress)) {
    for (const element of elements) {
      if (element.id < 0 || !isInOrder(previous, element)) {
        throw new Error(
          `${filePath} must be sorted by type and positive id, but ${element.type} ${element.id} is out of order. ` +
            'Run `osmium sort` and `osmium renumber` on it.',
        );
      }
      previous = element;
      if (element.type === 'way') addWay(element);
      else if (element.type === 'relation') addRelation(element);
      else {
        nodePoints.add(element.id, element);
        addLocation(element.tags, element);
      }
    }
  }
  if (extract.roadPoints.length === 0) throw new Error(`${filePath} contains no road that a car may use`);

  // An airport's outline is centred on its runways, and riders are going to its terminal.
  const findTerminal = createNearestFinder(terminals);
  const locations = extract.locations.map((location) =>
    location.category === 'airport'
      ? { ...location, ...findTerminal(location, TERMINAL_RADIUS_KM) }
      : location,
  );
  return { ...extract, locations };
};
