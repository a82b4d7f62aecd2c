import { writeFile } from 'node:fs/promises';
import { generateFeatures } from './generator/generateFeatures';
import { formatOsmXml } from './generator/osmXml';

/** Writes the demo city as OSM XML. Every call writes the same bytes. */
export const writeDemoCityFile = async (path: string): Promise<void> => {
  await writeFile(path, formatOsmXml(generateFeatures()));
};
