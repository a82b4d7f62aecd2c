import type { GeocodingRepository, TermCondition } from '../../../ports/GeocodingRepository';
import type { SqlClient } from '../sqlClient';

const quoteLexeme = (term: string): string => `'${term.replace(/['\\]/g, '\\$&')}'`;

const toTsquery = (conditions: TermCondition[]): string =>
  conditions
    .map(({ terms, prefixes }) => [
      ...terms.map(quoteLexeme),
      ...prefixes.map((prefix) => `${quoteLexeme(prefix)}:*`),
    ])
    .map((alternatives) => `(${alternatives.join(' | ')})`)
    .join(' & ');

export const createPostgresGeocodingRepository = (sql: SqlClient): GeocodingRepository => ({
  listVocabulary: async (dataVersion) => {
    const row = await sql.queryRow<{ vocabulary: string[] }>(
      'SELECT to_json(vocabulary) AS vocabulary FROM city_imports WHERE data_version = $1',
      [dataVersion],
    );
    return row?.vocabulary ?? [];
  },

  findFeatures: (dataVersion, { filters, origin, limitPerFilter }) =>
    sql.queryRows(
      `SELECT DISTINCT ON (id) feature.*
       FROM unnest($2::tsquery[]) AS filter,
       LATERAL (
         SELECT id, label, secondary_label, category, lat, lng, prominence, search_names, search_context
         FROM geocoding_features
         WHERE data_version = $1 AND terms @@ filter
         ORDER BY sqrt((lat - $3) ^ 2 + ((lng - $4) * cosd($3)) ^ 2) / prominence
         LIMIT $5
       ) AS feature`,
      [dataVersion, filters.map(toTsquery), origin.lat, origin.lng, limitPerFilter],
    ),

  findAddresses: (dataVersion, { streetIds, houseNumberPrefix, limitPerStreet }) =>
    sql.queryRows(
      `SELECT address.*
       FROM unnest($2::integer[]) AS street (id),
       LATERAL (
         SELECT street_id, house_number, label, secondary_label, lat, lng
         FROM geocoding_addresses
         WHERE data_version = $1 AND street_id = street.id AND house_number >= $3 AND starts_with(house_number, $3)
         ORDER BY house_number
         LIMIT $4
       ) AS address`,
      [dataVersion, streetIds, houseNumberPrefix, limitPerStreet],
    ),

  listResultsInBox: (dataVersion, { southWest, northEast }) =>
    sql.queryRows(
      `SELECT label, secondary_label, 'address' AS category, lat, lng
       FROM geocoding_addresses
       WHERE data_version = $1 AND point(lng, lat) <@ box(point($2, $3), point($4, $5))
       UNION ALL
       SELECT label, secondary_label, category, lat, lng
       FROM geocoding_features
       WHERE data_version = $1 AND point(lng, lat) <@ box(point($2, $3), point($4, $5))`,
      [dataVersion, southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    ),
});
