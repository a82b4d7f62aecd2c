import { toGeoJsonPosition, type Coordinates } from '@sameway/contracts';
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { CityRecord, CityRepository, ServiceArea } from '../../ports/CityRepository';

/** A snapshot of the operator's tables, as of the last successful `refresh`. */
export type CityCatalog = {
  refresh: () => Promise<void>;
  /** Where service areas overlap, the first city by name. */
  findActiveCityAt: (point: Coordinates) => CityRecord | null;
  /** Finds inactive cities too, whose rides may still be in progress. */
  findById: (id: string) => CityRecord | null;
  listActive: () => CityRecord[];
};

export const createCityCatalog = (cityRepository: Pick<CityRepository, 'listAll'>): CityCatalog => {
  let citiesById = new Map<string, CityRecord>();
  let activeAreas: { city: CityRecord; area: ServiceArea }[] = [];

  return {
    refresh: async () => {
      const cities = await cityRepository.listAll();
      citiesById = new Map(cities.map((city) => [city.id, city]));
      // Turf tests `bbox` before the rings. A bbox saved with the polygon may predate an edit.
      activeAreas = cities
        .filter((city) => city.active)
        .map((city) => ({ city, area: { ...city.polygon, bbox: bbox(city.polygon, { recompute: true }) } }));
    },
    findActiveCityAt: (point) =>
      activeAreas.find(({ area }) => booleanPointInPolygon(toGeoJsonPosition(point), area))?.city ?? null,
    findById: (id) => citiesById.get(id) ?? null,
    listActive: () => activeAreas.map(({ city }) => city),
  };
};
