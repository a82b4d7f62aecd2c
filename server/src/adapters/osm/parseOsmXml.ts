import { SaxesParser, type SaxesTagPlain } from 'saxes';
import type { OsmElement } from './osmElement';

export const parseOsmXml = async function* (chunks: AsyncIterable<Buffer>): AsyncGenerator<OsmElement[]> {
  const parser = new SaxesParser();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const completeElements: OsmElement[] = [];
  let element: OsmElement | null = null;

  const readNumber = ({ name, attributes }: SaxesTagPlain, key: string, limit = Infinity): number => {
    const value = Number(attributes[key] || NaN);
    if (Math.abs(value) <= limit) return value;
    throw parser.makeError(`<${name}> has an invalid ${key}, received ${JSON.stringify(attributes[key])}`);
  };

  parser.on('opentag', (tag) => {
    const { name, attributes } = tag;
    if (name === 'node') {
      const [lat, lng] = [readNumber(tag, 'lat', 90), readNumber(tag, 'lon', 180)];
      element = { type: name, id: readNumber(tag, 'id'), lat, lng, tags: {} };
    } else if (name === 'way') {
      element = { type: name, id: readNumber(tag, 'id'), nodeIds: [], tags: {} };
    } else if (name === 'relation') {
      element = { type: name, id: readNumber(tag, 'id'), members: [], tags: {} };
    } else if (name === 'tag' && element && attributes.k) {
      element.tags[attributes.k] = attributes.v;
    } else if (name === 'nd' && element?.type === 'way') {
      element.nodeIds.push(readNumber(tag, 'ref'));
    } else if (name === 'member' && element?.type === 'relation') {
      const { type = '', role = '' } = attributes;
      element.members.push({ type, ref: readNumber(tag, 'ref'), role });
    }
  });

  parser.on('closetag', ({ name }) => {
    if (name !== element?.type) return;
    completeElements.push(element);
    element = null;
  });

  for await (const chunk of chunks) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield completeElements.splice(0);
  }
  parser.close();
};
