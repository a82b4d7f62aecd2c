import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { OsmElement } from './osmElement';
import { parseOsmPbf } from './parseOsmPbf';
import { parseOsmXml } from './parseOsmXml';

/** Streams a `.osm.pbf` or `.osm` file in batches, in file order. `onProgress` receives the fraction read. */
export const readOsmFile = async function* (
  filePath: string,
  onProgress?: (fraction: number) => void,
): AsyncGenerator<OsmElement[]> {
  const { size: byteCount } = await stat(filePath);
  if (!/\.(osm|pbf)$/.test(filePath)) throw new Error(`${filePath} must be named *.osm.pbf or *.osm`);
  if (byteCount === 0) throw new Error(`${filePath} is empty`);

  const parse = filePath.endsWith('.pbf') ? parseOsmPbf : parseOsmXml;
  const stream = createReadStream(filePath);
  try {
    for await (const elements of parse(stream)) {
      onProgress?.(stream.bytesRead / byteCount);
      yield elements;
    }
  } catch (error) {
    const reason = (error as Error).message;
    throw new Error(`${filePath} is truncated or is not OpenStreetMap data (${reason})`, { cause: error });
  } finally {
    stream.destroy();
  }
};
