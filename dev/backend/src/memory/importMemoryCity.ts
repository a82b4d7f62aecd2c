import { randomUUID } from 'node:crypto';
import { readCityExtract } from '@sameway/server/adapters/osm/readCityExtract';
import { buildGeocodingData } from '@sameway/server/core/cityImport/buildGeocodingData';
import { enclosePoints, findCentralPoint } from '@sameway/server/core/cityImport/pointSets';
import type { CityRecord } from '@sameway/server/ports/CityRepository';
import { saveMemoryCity } from './memoryCityRepository';
import type { MemoryStore } from './memoryStore';

type MemoryCityInput = Pick<
  CityRecord,
  'name' | 'currency' | 'timeZone' | 'emergencyNumber' | 'fareRates'
> & { filePath: string };

/** Adds an active city with address search. It builds no routing tiles. */
export const importMemoryCity = async (
  store: MemoryStore,
  { filePath, ...settings }: MemoryCityInput,
): Promise<CityRecord> => {
  const extract = await readCityExtract(filePath);
  const city: CityRecord = {
    ...settings,
    id: randomUUID(),
    dataVersion: randomUUID(),
    polygon: enclosePoints(extract.roadPoints),
    center: findCentralPoint(extract.roadPoints),
    active: true,
    durationFactor: 1,
  };
  saveMemoryCity(store, city, buildGeocodingData(extract, city.name));
  return city;
};
