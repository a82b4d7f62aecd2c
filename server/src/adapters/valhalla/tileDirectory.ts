import { resolve } from 'node:path';

export const getTileDirectory = (cityDataDirectory: string, dataVersion: string): string =>
  resolve(cityDataDirectory, dataVersion);
