import { Readable, type TransformCallback } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmElement, OsmRelation, OsmTags } from './osmElement';

type PbfElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: OsmRelation['members'] }
);
type PbfHeader = { type?: undefined };

// OSMTransform throws on corrupt input, which inside a pipeline would be an uncaught exception.
class ErrorForwardingTransform extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }
}

const toOsmElement = (element: PbfElement): OsmElement => {
  const { id, tags = {} } = element;
  switch (element.type) {
    case 'node':
      return { type: 'node', id, lat: element.lat, lng: element.lon, tags };
    case 'way':
      return { type: 'way', id, nodeIds: element.refs, tags };
    case 'relation':
      return { type: 'relation', id, members: element.members, tags };
  }
};

export const parseOsmPbf = async function* (chunks: AsyncIterable<Buffer>): AsyncGenerator<OsmElement[]> {
  const blocks = Readable.from(chunks).compose(new ErrorForwardingTransform()) as AsyncIterable<
    (PbfElement | PbfHeader)[]
  >;
  for await (const block of blocks) yield block.filter((item) => item.type !== undefined).map(toOsmElement);
};
