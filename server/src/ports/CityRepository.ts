import type { City, VehicleClass } from '@sameway/contracts';
import type { MultiPolygon, Polygon } from 'geojson';

/** Rates in major currency units, as the operator enters them. */
export type FareRates = { base: number; perKm: number; perMin: number; minimum: number };

export type CityRecord = City & {
  polygon: Polygon | MultiPolygon;
  active: boolean;
  durationFactor: number;
  /** Names the import that the city's tiles and address data come from. */
  dataVersion: string;
  fareRates: Partial<Record<VehicleClass, FareRates>>;
};

export type CityRepository = {
  /** Every city, inactive ones included. */
  listAll: () => Promise<CityRecord[]>;
};
