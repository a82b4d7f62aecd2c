import type { City, VehicleClass } from '@sameway/contracts';
import type { MultiPolygon, Polygon } from 'geojson';
import type { GeocodingRepository } from './GeocodingRepository';

export type ServiceArea = Polygon | MultiPolygon;

/** Rates in major currency units, as the operator enters them. */
export type FareRates = { base: number; perKm: number; perMin: number; minimum: number };

export type CityRecord = City & {
  polygon: ServiceArea;
  active: boolean;
  durationFactor: number;
  /** Names the import that the city's tiles and address data come from. */
  dataVersion: string;
  fareRates: Partial<Record<VehicleClass, FareRates>>;
};

export type CityRepository = GeocodingRepository & {
  /** Every city by name, inactive ones included. */
  listAll: () => Promise<CityRecord[]>;
};
