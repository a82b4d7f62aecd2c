import type { Coordinates } from '@sameway/contracts';
import type { Polygon } from 'geojson';
import type { CityRecord, ServiceArea } from '../../../ports/CityRepository';
import type { GeocodingData } from '../../../ports/GeocodingRepository';
import type { SqlClient } from '../sqlClient';

export type CitySettings = Pick<CityRecord, 'name' | 'currency' | 'timeZone' | 'emergencyNumber'>;

type CityImport = {
  settings: CitySettings;
  dataVersion: string;
  polygon: ServiceArea;
  isPolygonReplaced: boolean;
  roadCenter: Coordinates;
  geocodingData: GeocodingData;
};

const ROWS_PER_INSERT = 5000;

/** Applies the constraints of `cities` before the slow steps of an import. */
export const checkCitySettings = async (
  sql: SqlClient,
  { currency, timeZone }: CitySettings,
): Promise<void> => {
  const schema = await sql.queryRow("SELECT 1 WHERE to_regclass('city_imports') IS NOT NULL");
  if (!schema) throw new Error('the database has no city tables; run `npm run db:migrate` first');
  const validity = await sql.queryRow<{ isCurrency: boolean; isTimeZone: boolean }>(
    'SELECT is_iso_4217_currency($1) AS is_currency, is_iana_time_zone($2) AS is_time_zone',
    [currency, timeZone],
  );
  if (!validity?.isCurrency)
    throw new Error(`currency must be an ISO 4217 code such as EUR, received "${currency}"`);
  if (!validity.isTimeZone)
    throw new Error(`time zone must be an IANA name such as Europe/Berlin, received "${timeZone}"`);
};

export const findCityByName = (
  sql: SqlClient,
  name: string,
): Promise<(CitySettings & { polygon: ServiceArea }) | null> =>
  sql.queryRow(
    'SELECT name, currency, time_zone, emergency_number, polygon FROM cities WHERE lower(name) = lower($1)',
    [name],
  );

/** Districts that touch or overlap are not a valid MultiPolygon until they are dissolved. */
export const dissolvePolygons = async (sql: SqlClient, polygons: Polygon[]): Promise<ServiceArea> => {
  const values = [JSON.stringify(polygons)];
  const defect = await sql.queryRow<{ reason: string }>(
    `SELECT ST_IsValidReason(area) AS reason
     FROM jsonb_array_elements($1) AS polygon, ST_GeomFromGeoJSON(polygon) AS area WHERE NOT ST_IsValid(area)`,
    values,
  );
  if (defect) throw new Error(defect.reason);
  const [{ area }] = (await sql.queryRows(
    'SELECT ST_AsGeoJSON(ST_Union(ST_GeomFromGeoJSON(polygon)))::json AS area FROM jsonb_array_elements($1) AS polygon',
    values,
  )) as [{ area: ServiceArea }];
  return area;
};

const insertInBatches = async (
  sql: SqlClient,
  text: string,
  dataVersion: string,
  rows: object[],
): Promise<void> => {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await sql.execute(text, [dataVersion, JSON.stringify(rows.slice(start, start + ROWS_PER_INSERT))]);
  }
};

const insertGeocodingData = async (
  sql: SqlClient,
  dataVersion: string,
  { features, addresses }: GeocodingData,
): Promise<void> => {
  await insertInBatches(
    sql,
    `INSERT INTO geocoding_features
       (data_version, id, label, secondary_label, category, lat, lng, prominence, search_names, search_context, terms)
     SELECT $1, id, label, "secondaryLabel", category, lat, lng, prominence, "searchNames", "searchContext",
       array_to_tsvector(terms)
     FROM json_to_recordset($2) AS feature (
       id integer, label text, "secondaryLabel" text, category text, lat float8, lng float8, prominence real,
       "searchNames" text[], "searchContext" text, terms text[]
     )`,
    dataVersion,
    features,
  );
  await insertInBatches(
    sql,
    `INSERT INTO geocoding_addresses (data_version, street_id, house_number, label, secondary_label, lat, lng)
     SELECT $1, "streetId", "houseNumber", label, "secondaryLabel", lat, lng
     FROM json_to_recordset($2) AS address (
       "streetId" integer, "houseNumber" text, label text, "secondaryLabel" text, lat float8, lng float8
     )`,
    dataVersion,
    addresses,
  );
  await sql.execute('ANALYZE geocoding_features, geocoding_addresses');
};

/**
 * Creates the city or switches it to `dataVersion`, and deletes its imports before the previous one.
 * `sql` must be in a transaction.
 */
export const saveCityImport = async (
  sql: SqlClient,
  { settings, dataVersion, polygon, isPolygonReplaced, roadCenter, geocodingData }: CityImport,
): Promise<{ cityId: string; deletedDataVersions: string[] }> => {
  const { name, currency, timeZone, emergencyNumber } = settings;
  await sql.execute(
    `INSERT INTO cities (name, polygon, currency, time_zone, emergency_number) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (lower(name)) DO NOTHING`,
    [name, polygon, currency, timeZone, emergencyNumber],
  );
  // This lock orders concurrent imports of one city without blocking rides that reference it.
  const [city] = (await sql.queryRows(
    'SELECT id, data_version FROM cities WHERE lower(name) = lower($1) FOR NO KEY UPDATE',
    [name],
  )) as [{ id: string; dataVersion: string }];

  const deletedImports = await sql.queryRows<{ dataVersion: string }>(
    'DELETE FROM city_imports WHERE city_id = $1 AND data_version <> $2 RETURNING data_version',
    [city.id, city.dataVersion],
  );
  await sql.insertRow('city_imports', { dataVersion, cityId: city.id, vocabulary: geocodingData.vocabulary });
  await insertGeocodingData(sql, dataVersion, geocodingData);
  await sql.execute(
    `UPDATE cities SET data_version = $2, road_center = ST_Point($3, $4, 4326), polygon = coalesce($5, polygon)
     WHERE id = $1`,
    [city.id, dataVersion, roadCenter.lng, roadCenter.lat, isPolygonReplaced ? polygon : null],
  );
  return { cityId: city.id, deletedDataVersions: deletedImports.map((row) => row.dataVersion) };
};
