-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY,
  -- The identity that signs in. Deletion clears it with the phone number, so the number can sign up again.
  auth_subject text GENERATED ALWAYS AS ('phone:' || phone) STORED UNIQUE,
  phone text CHECK (phone ~ '^\+[0-9]+$'),
  role text CHECK (role IN ('rider', 'driver')),
  display_name text,
  photo_id uuid,
  rating_avg double precision NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz
);

CREATE TABLE privacy_prefs (
  user_id uuid PRIMARY KEY REFERENCES users,
  first_name_only boolean NOT NULL,
  share_location_only_in_ride boolean NOT NULL,
  require_pickup_pin boolean NOT NULL,
  push_ride_updates boolean NOT NULL,
  push_chat boolean NOT NULL
);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY,
  driver_id uuid NOT NULL UNIQUE REFERENCES users,
  make text NOT NULL,
  model text NOT NULL,
  colour text NOT NULL,
  plate text NOT NULL,
  class text NOT NULL CHECK (class IN ('economy', 'comfort', 'xl')),
  photo_id uuid
);

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  jpeg bytea NOT NULL
);
CREATE INDEX photos_user_id_index ON photos (user_id);

CREATE TABLE trusted_contacts (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  name text NOT NULL,
  phone text NOT NULL
);
CREATE INDEX trusted_contacts_user_id_index ON trusted_contacts (user_id);

CREATE TABLE saved_addresses (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('home', 'work', 'other')),
  name text NOT NULL,
  address jsonb NOT NULL
);
CREATE INDEX saved_addresses_user_id_index ON saved_addresses (user_id);

CREATE TABLE payment_methods (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  sequence bigint GENERATED ALWAYS AS IDENTITY,
  type text NOT NULL CHECK (type IN ('cash', 'card_label')),
  label text NOT NULL,
  is_default boolean NOT NULL
);
CREATE INDEX payment_methods_user_id_index ON payment_methods (user_id);

-- One row per number. It outlives its code, because a new code does not reset failure_count.
CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  code_hash text,
  expires_at timestamptz,
  failure_count integer NOT NULL DEFAULT 0,
  locked_until timestamptz,
  updated_at timestamptz NOT NULL
);

-- A refresh token is derived from (id, generation) with AUTH_SECRET, so no token is stored.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_index ON sessions (user_id);

-- The layout that rate-limiter-flexible requires. Keys are keyed hashes.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The layout that @socket.io/postgres-adapter requires for messages too large for NOTIFY.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
