-- Up Migration

CREATE EXTENSION IF NOT EXISTS postgis;

-- The functions fix their search_path because pg_restore evaluates constraints with an empty one.
CREATE FUNCTION is_valid_service_area(polygon jsonb) RETURNS boolean
LANGUAGE plpgsql IMMUTABLE SET search_path FROM CURRENT AS $$
DECLARE
  area geometry;
  coordinate_depth integer := CASE polygon ->> 'type' WHEN 'Polygon' THEN 3 WHEN 'MultiPolygon' THEN 4 END;
BEGIN
  area := ST_GeomFromGeoJSON(polygon);
  RETURN coalesce(
    NOT jsonb_path_exists(
      polygon -> 'coordinates',
      ('strict $' || repeat('[*]', coordinate_depth) || ' ? (@.type() != "number")')::jsonpath
    )
    AND NOT ST_IsEmpty(area)
    AND ST_IsValid(area)
    AND ST_CoveredBy(area, ST_MakeEnvelope(-180, -90, 180, 90, 4326)),
    false
  );
EXCEPTION WHEN OTHERS THEN
  RETURN false;
END
$$;

-- pg_timezone_names also lists files that are not IANA zones, which Intl rejects.
CREATE FUNCTION is_iana_time_zone(time_zone text) RETURNS boolean
LANGUAGE sql STABLE AS $$
  SELECT time_zone ~ '^(UTC$|[A-Z][A-Za-z]+/)' AND EXISTS (SELECT FROM pg_timezone_names WHERE name = time_zone)
$$;

CREATE FUNCTION is_iso_4217_currency(currency text) RETURNS boolean
LANGUAGE sql IMMUTABLE AS $$
  SELECT currency = ANY (string_to_array(
    'AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BOV BRL BSD BTN BWP '
    'BYN BZD CAD CDF CHE CHF CHW CLF CLP CNY COP COU CRC CUC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB '
    'EUR FJD FKP GBP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY '
    'KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR '
    'MVR MWK MXN MXV MYR MZN NAD NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB '
    'RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TND TOP TRY TTD TWD '
    'TZS UAH UGX USD USN UYI UYU UYW UZS VED VES VND VUV WST XAF XCD XOF XPF YER ZAR ZMW ZWG',
    ' '
  ))
$$;

CREATE TABLE cities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CONSTRAINT name_is_not_blank CHECK (btrim(name) <> ''),
  polygon jsonb NOT NULL
    CONSTRAINT polygon_is_valid_geojson_polygon_or_multipolygon CHECK (is_valid_service_area(polygon)),
  active boolean NOT NULL DEFAULT false,
  currency text NOT NULL CONSTRAINT currency_is_iso_4217_code CHECK (is_iso_4217_currency(currency)),
  time_zone text NOT NULL CONSTRAINT time_zone_is_iana_name CHECK (is_iana_time_zone(time_zone)),
  emergency_number text NOT NULL
    CONSTRAINT emergency_number_is_dialable CHECK (emergency_number ~ '^\+?[0-9]{2,15}$'),
  duration_factor numeric NOT NULL DEFAULT 1
    CONSTRAINT duration_factor_is_from_0_1_to_10 CHECK (duration_factor BETWEEN 0.1 AND 10),
  -- The importer writes the remaining columns.
  data_version uuid NOT NULL DEFAULT gen_random_uuid(),
  road_center geometry(Point, 4326)
);

CREATE UNIQUE INDEX cities_name_key ON cities (lower(name));

-- The upper bound also rejects NaN, which PostgreSQL orders above every number.
CREATE DOMAIN fare_amount AS numeric CONSTRAINT fare_is_from_0_to_10_million CHECK (VALUE BETWEEN 0 AND 1e7);

CREATE TABLE fare_tables (
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  class text NOT NULL CONSTRAINT class_is_economy_comfort_or_xl CHECK (class IN ('economy', 'comfort', 'xl')),
  base fare_amount NOT NULL,
  per_km fare_amount NOT NULL,
  per_min fare_amount NOT NULL,
  minimum fare_amount NOT NULL,
  PRIMARY KEY (city_id, class)
);

-- A city keeps its current and its previous import, because servers switch versions up to 2 s apart.
CREATE TABLE city_imports (
  data_version uuid PRIMARY KEY,
  city_id uuid NOT NULL REFERENCES cities ON DELETE CASCADE,
  -- Every distinct name term of the import, for typo correction.
  vocabulary text[] NOT NULL
);

-- Streets, districts and points of interest.
CREATE TABLE geocoding_features (
  data_version uuid NOT NULL REFERENCES city_imports ON DELETE CASCADE,
  id integer NOT NULL,
  label text NOT NULL,
  secondary_label text,
  category text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  prominence real NOT NULL,
  search_names text[] NOT NULL,
  search_context text NOT NULL,
  terms tsvector NOT NULL,
  PRIMARY KEY (data_version, id)
);

CREATE INDEX geocoding_features_terms ON geocoding_features USING gin (terms) WITH (fastupdate = off);
CREATE INDEX geocoding_features_location ON geocoding_features USING gist (point(lng, lat));

CREATE TABLE geocoding_addresses (
  data_version uuid NOT NULL REFERENCES city_imports ON DELETE CASCADE,
  street_id integer NOT NULL,
  house_number text COLLATE "C" NOT NULL,
  label text NOT NULL,
  secondary_label text,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (data_version, street_id, house_number)
);

CREATE INDEX geocoding_addresses_location ON geocoding_addresses USING gist (point(lng, lat));
