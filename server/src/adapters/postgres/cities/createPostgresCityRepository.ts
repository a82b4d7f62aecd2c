import type { CityRepository } from '../../../ports/CityRepository';
import type { SqlClient } from '../sqlClient';
import { createPostgresGeocodingRepository } from './createPostgresGeocodingRepository';

export const createPostgresCityRepository = (sql: SqlClient): CityRepository => ({
  ...createPostgresGeocodingRepository(sql),

  // An edited polygon may no longer contain road_center.
  listAll: () =>
    sql.queryRows(
      `SELECT id, name, polygon, active, currency, time_zone, emergency_number, data_version,
         duration_factor::double precision,
         json_build_object('lat', ST_Y(center), 'lng', ST_X(center)) AS center,
         (
           SELECT coalesce(json_object_agg(
             class, json_build_object('base', base, 'perKm', per_km, 'perMin', per_min, 'minimum', minimum)
           ), '{}')
           FROM fare_tables WHERE city_id = cities.id
         ) AS fare_rates
       FROM cities,
         ST_GeomFromGeoJSON(polygon) AS area,
         coalesce(CASE WHEN ST_Covers(area, road_center) THEN road_center END, ST_PointOnSurface(area)) AS center
       ORDER BY name`,
    ),
});
