import { toGeoJsonPosition } from '@sameway/contracts';
import { createCoordinateIndex } from '@sameway/server/adapters/osm/coordinateIndex';
import type { OsmNode, OsmRelation, OsmWay } from '@sameway/server/adapters/osm/osmElement';
import { readOsmFile } from '@sameway/server/adapters/osm/readOsmFile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Feature, Geometry, Position } from 'geojson';
import { assembleRings, isClosed } from './assembleRings';
import {
  classifyArea,
  classifyLine,
  classifyPoint,
  type Classification,
  type MapLayerName,
} from './classifyTags';

type MapFeature = Feature<Geometry, { class: string; name?: string }>;
export type MapData = { center: [number, number]; layers: Record<MapLayerName, MapFeature[]> };

const averagePositions = (positions: Position[]): [number, number] => [
  positions.reduce((sum, [lng = 0]) => sum + lng, 0) / positions.length,
  positions.reduce((sum, [, lat = 0]) => sum + lat, 0) / positions.length,
];

/** Reads the features that the preview map draws from a `.osm` or `.osm.pbf` file. */
export const extractMapData = async (cityFile: string): Promise<MapData> => {
  const layers: MapData['layers'] = {
    landcover: [],
    water: [],
    buildings: [],
    roads: [],
    lines: [],
    labels: [],
  };
  const coordinates = createCoordinateIndex();
  const nodeIdsByWayId = new Map<number, number[]>();
  const roadStarts: Position[] = [];

  const addFeature = (classification: Classification, geometry: Geometry, name?: string): void => {
    const properties = { class: classification.class, ...(name && { name }) };
    layers[classification.layer].push({ type: 'Feature', properties, geometry });
  };

  const resolvePositions = (nodeIds: readonly number[]): Position[] =>
    nodeIds.flatMap((id) => coordinates.find(id) ?? []).map(toGeoJsonPosition);

  const addArea = (
    classification: Classification,
    outerRing: Position[],
    holes: Position[][],
    name?: string,
  ): void => {
    if (outerRing.length < 4) return;
    addFeature(classification, { type: 'Polygon', coordinates: [outerRing, ...holes] });
    if (name && classification.class === 'park') {
      addFeature(
        { layer: 'labels', class: 'park' },
        { type: 'Point', coordinates: averagePositions(outerRing.slice(1)) },
        name,
      );
    }
  };

  const addNode = (node: OsmNode): void => {
    coordinates.add(node.id, node);
    const point = classifyPoint(node.tags);
    if (point) addFeature(point, { type: 'Point', coordinates: toGeoJsonPosition(node) }, node.tags.name);
  };

  const addWay = ({ id, nodeIds, tags }: OsmWay): void => {
    nodeIdsByWayId.set(id, nodeIds);
    const positions = resolvePositions(nodeIds);
    const area = isClosed(nodeIds) ? classifyArea(tags) : null;
    const line = classifyLine(tags);
    if (area) addArea(area, positions, [], tags.name);
    if (line && positions.length > 1)
      addFeature(line, { type: 'LineString', coordinates: positions }, tags.name);
    if (line?.layer === 'roads') roadStarts.push(...positions.slice(0, 1));
  };

  const addRelation = ({ members, tags }: OsmRelation): void => {
    const area = tags.type === 'multipolygon' ? classifyArea(tags) : null;
    if (!area) return;
    const resolveRings = (role: string): Position[][] => {
      const ways = members.filter((member) => member.type === 'way' && member.role === role);
      return assembleRings(
        ways.map(({ ref }) => nodeIdsByWayId.get(ref) ?? []).filter((way) => way.length > 1),
      )
        .filter((ring) => ring.every((id) => coordinates.find(id)))
        .map(resolvePositions);
    };
    const innerRings = resolveRings('inner');
    for (const outerRing of resolveRings('outer')) {
      const holes = innerRings.filter(
        ([start]) => start && booleanPointInPolygon(start, { type: 'Polygon', coordinates: [outerRing] }),
      );
      addArea(area, outerRing, holes, tags.name);
    }
  };

  for await (const elements of readOsmFile(cityFile)) {
    for (const element of elements) {
      if (element.type === 'node') addNode(element);
      else if (element.type === 'way') addWay(element);
      else addRelation(element);
    }
  }
  if (roadStarts.length === 0) throw new Error(`cityFile ${cityFile} contains no roads`);
  return { center: averagePositions(roadStarts), layers };
};
