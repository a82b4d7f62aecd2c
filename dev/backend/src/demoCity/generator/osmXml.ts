import { escape } from 'es-toolkit';
import { toCoordinates, type Point } from '../projection';
import { getItem, type Path } from './geometry';
import { getPointKey } from './roadNetwork';

export type Tags = Record<string, string>;

/** One point is a node. More are a way, which is closed when its last point repeats its first. */
export type Feature = { points: Path; tags: Tags };

const formatTags = (tags: Tags): string =>
  Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${escape(value)}"/>`)
    .join('');

/** Nodes precede ways and ids ascend, as Valhalla requires. */
export const formatOsmXml = (features: Feature[]): string => {
  const nodeLines: string[] = [];
  const wayLines: string[] = [];
  const nodeIdByKey = new Map<number, number>();

  const addNode = (point: Point, tags?: Tags): number => {
    const id = nodeLines.length + 1;
    const { lat, lng } = toCoordinates(point);
    const openingTag = `<node id="${id}" lat="${lat}" lon="${lng}"`;
    nodeLines.push(tags ? `${openingTag}>${formatTags(tags)}</node>` : `${openingTag}/>`);
    return id;
  };
  const formatNodeReference = (point: Point): string => {
    const key = getPointKey(point);
    const id = nodeIdByKey.get(key) ?? addNode(point);
    nodeIdByKey.set(key, id);
    return `<nd ref="${id}"/>`;
  };

  for (const { points, tags } of features) {
    if (points.length === 1) {
      addNode(getItem(points, 0), tags);
    } else {
      const references = points.map(formatNodeReference).join('');
      wayLines.push(`<way id="${wayLines.length + 1}">${references}${formatTags(tags)}</way>`);
    }
  }

  const header = '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6" generator="Sameway">';
  return `${header}\n${nodeLines.join('\n')}\n${wayLines.join('\n')}\n</osm>\n`;
};
