-- Up Migration

-- Amounts are in major currency units.
CREATE TABLE rides (
  id uuid PRIMARY KEY,
  client_id text NOT NULL,
  version integer NOT NULL,
  status text NOT NULL CHECK (
    status IN ('searching', 'accepted', 'arrived', 'in_progress', 'completed', 'cancelled', 'expired')
  ),
  city_id uuid NOT NULL REFERENCES cities,
  rider_id uuid NOT NULL REFERENCES users,
  driver_id uuid REFERENCES users,
  assignment_id uuid,
  vehicle jsonb,
  class text NOT NULL CHECK (class IN ('economy', 'comfort', 'xl')),
  pickup jsonb NOT NULL,
  dropoff jsonb NOT NULL,
  pickup_note text,
  route jsonb NOT NULL,
  navigation jsonb,
  currency text NOT NULL,
  fare_rates jsonb NOT NULL,
  fare_low numeric NOT NULL,
  fare_high numeric NOT NULL,
  fare_final numeric,
  fare_breakdown jsonb,
  driven_route text,
  late_cancellation_fee numeric NOT NULL,
  payment_method_id uuid NOT NULL,
  payment_type text NOT NULL CHECK (payment_type IN ('cash', 'card_label')),
  payment_label text,
  search_radius_km integer NOT NULL,
  search_started_at timestamptz NOT NULL,
  is_replacement_search boolean NOT NULL,
  pickup_pin text,
  failed_pin_count integer NOT NULL,
  dropoff_phase text NOT NULL CHECK (dropoff_phase IN ('approaching', 'reached', 'left')),
  is_rating_skipped_by_rider boolean NOT NULL,
  is_rating_skipped_by_driver boolean NOT NULL,
  requested_at timestamptz NOT NULL,
  accepted_at timestamptz,
  arrived_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  cancelled_by text CHECK (cancelled_by IN ('rider', 'driver', 'system')),
  UNIQUE (rider_id, client_id),
  -- The partial indexes below rely on this: a ride is active exactly while ended_at is null.
  CHECK ((ended_at IS NULL) = (status IN ('searching', 'accepted', 'arrived', 'in_progress')))
);
CREATE UNIQUE INDEX rides_active_rider ON rides (rider_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX rides_active_driver ON rides (driver_id) WHERE ended_at IS NULL;
CREATE INDEX rides_searching ON rides (search_started_at) WHERE status = 'searching';
CREATE INDEX rides_rider_history ON rides (rider_id, requested_at DESC, id DESC);

-- One row per driver who accepted. requested_at repeats the ride's, to order the driver's History.
CREATE TABLE ride_assignments (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides,
  driver_id uuid NOT NULL REFERENCES users,
  requested_at timestamptz NOT NULL,
  accepted_at timestamptz NOT NULL,
  cancelled_at timestamptz,
  UNIQUE (ride_id, driver_id)
);
CREATE INDEX ride_assignments_driver_history ON ride_assignments (driver_id, requested_at DESC, ride_id DESC);

CREATE TABLE offers (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides,
  driver_id uuid NOT NULL REFERENCES users,
  sent_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  response text NOT NULL CHECK (response IN ('pending', 'accepted', 'declined', 'timeout', 'withdrawn')),
  -- Starts at the driver's position, so it is cleared when the offer closes.
  pickup_route jsonb
);
CREATE UNIQUE INDEX offers_pending_ride ON offers (ride_id) WHERE response = 'pending';
CREATE UNIQUE INDEX offers_pending_driver ON offers (driver_id) WHERE response = 'pending';
CREATE INDEX offers_ride ON offers (ride_id);
CREATE INDEX offers_driver ON offers (driver_id);

-- A driver is online exactly while a row exists.
CREATE TABLE driver_availability (
  driver_id uuid PRIMARY KEY REFERENCES users,
  listing_id uuid NOT NULL,
  destination_filter jsonb,
  last_ride_ended_at timestamptz
);

-- Unlogged, because every row is rewritten within seconds. The free space keeps those updates in their page.
CREATE UNLOGGED TABLE positions (
  user_id uuid PRIMARY KEY,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  heading double precision,
  recorded_at timestamptz NOT NULL
) WITH (fillfactor = 50);

-- No foreign keys: they would cost two lookups per fix. Rows are deleted soon after the ride ends.
CREATE TABLE trace_points (
  ride_id uuid NOT NULL,
  driver_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_meters double precision,
  recorded_at timestamptz NOT NULL
);
CREATE INDEX trace_points_ride ON trace_points (ride_id);

CREATE VIEW driver_presence AS
SELECT vehicles.driver_id,
  driver_availability.driver_id IS NOT NULL AS online,
  positions.lat,
  positions.lng,
  positions.heading,
  (
    SELECT cities.id FROM cities
    WHERE ST_Intersects(ST_GeomFromGeoJSON(cities.polygon), ST_Point(positions.lng, positions.lat, 4326))
    LIMIT 1
  ) AS city_id,
  positions.recorded_at AS updated_at
FROM vehicles
LEFT JOIN driver_availability USING (driver_id)
LEFT JOIN positions ON positions.user_id = driver_availability.driver_id;

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides,
  assignment_id uuid NOT NULL REFERENCES ride_assignments,
  sender_id uuid NOT NULL REFERENCES users,
  client_id text NOT NULL,
  sequence integer NOT NULL,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  read_at timestamptz,
  UNIQUE (assignment_id, sequence),
  UNIQUE (sender_id, assignment_id, client_id)
);

CREATE TABLE share_links (
  token text PRIMARY KEY,
  ride_id uuid NOT NULL REFERENCES rides,
  contact_id uuid,
  created_at timestamptz NOT NULL,
  revoked boolean NOT NULL
);
CREATE INDEX share_links_ride ON share_links (ride_id);

CREATE TABLE ratings (
  ride_id uuid NOT NULL REFERENCES rides,
  rater_id uuid NOT NULL REFERENCES users,
  ratee_id uuid NOT NULL REFERENCES users,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  tags text[] NOT NULL,
  comment text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (rater_id, ride_id)
);
CREATE INDEX ratings_ratee ON ratings (ratee_id) INCLUDE (stars);

CREATE TABLE payments (
  id uuid PRIMARY KEY,
  ride_id uuid NOT NULL UNIQUE REFERENCES rides,
  rider_id uuid NOT NULL REFERENCES users,
  driver_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('fare', 'cancellation_fee')),
  amount numeric NOT NULL CHECK (amount >= 0),
  currency text NOT NULL,
  method text NOT NULL CHECK (method IN ('cash', 'card_label')),
  status text NOT NULL CHECK (status IN ('pending', 'paid', 'disputed')),
  created_at timestamptz NOT NULL,
  paid_at timestamptz
);
CREATE INDEX payments_rider ON payments (rider_id, created_at DESC, id DESC);
CREATE INDEX payments_driver ON payments (driver_id, created_at);
