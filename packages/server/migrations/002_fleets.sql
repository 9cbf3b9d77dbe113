-- Fleets, their members, uploads, readings and heat aggregates.

CREATE TABLE fleets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  token_hash text NOT NULL UNIQUE,
  pin_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE fleet_members (
  -- The primary key, since an account is in one fleet at a time.
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  fleet_id uuid NOT NULL REFERENCES fleets ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('owner', 'member')),
  joined_at timestamptz NOT NULL DEFAULT now()
);

CREATE INDEX ON fleet_members (fleet_id);
CREATE UNIQUE INDEX ON fleet_members (fleet_id) WHERE role = 'owner';

-- Nothing cascades here: the services must remove an upload's readings first.
CREATE TABLE fleet_uploads (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  fleet_id uuid NOT NULL REFERENCES fleets,
  user_id uuid NOT NULL REFERENCES users,
  survey_id uuid NOT NULL,
  name text NOT NULL,
  signal_type text NOT NULL,
  started_at timestamptz NOT NULL,
  uploaded_at timestamptz NOT NULL DEFAULT now(),
  reading_count integer NOT NULL DEFAULT 0,
  bounds jsonb,
  UNIQUE (fleet_id, survey_id, user_id)
);

CREATE INDEX ON fleet_uploads (user_id);

-- The next three tables have no foreign keys, since PostgreSQL checks one with
-- a query for each row and an upload writes up to 100,000 rows. Every write to
-- them holds the lock on the fleet's row.

CREATE TABLE fleet_readings (
  reading_key bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  fleet_id uuid NOT NULL,
  id uuid NOT NULL,
  t timestamptz NOT NULL,
  -- The geohash-7 cell, as a position in level 17 of the heat grid.
  grid_row integer NOT NULL,
  grid_column integer NOT NULL,
  -- The primary metric of signal_type: signalStrength, wifi, ble, sound, light.
  value double precision,
  rsrp double precision,
  rsrq double precision,
  rssi double precision,
  sinr double precision,
  signal_type text NOT NULL,
  -- These three are '' where they do not apply, since they become key columns.
  carrier text NOT NULL,
  network_type text NOT NULL,
  daylight_period text NOT NULL,
  UNIQUE (id, fleet_id)
);

-- No index starts with fleet_id: the planner estimates a new fleet at one row
-- and would scan all of its readings for each look-up.
CREATE INDEX ON fleet_readings (grid_row, grid_column, fleet_id);

CREATE TABLE fleet_upload_readings (
  upload_id bigint NOT NULL,
  reading_key bigint NOT NULL,
  PRIMARY KEY (reading_key, upload_id)
);

CREATE INDEX ON fleet_upload_readings (upload_id);

-- Equals an aggregation of fleet_readings at every zoom level from 0 to 17.
CREATE TABLE fleet_heat_aggregates (
  fleet_id uuid NOT NULL,
  zoom_level integer NOT NULL,
  grid_row integer NOT NULL,
  grid_column integer NOT NULL,
  signal_type text NOT NULL,
  carrier text NOT NULL,
  network_type text NOT NULL,
  daylight_period text NOT NULL,
  sample_count bigint NOT NULL,
  last_measured_at timestamptz,
  value_sum double precision NOT NULL,
  value_count bigint NOT NULL,
  value_min double precision,
  value_max double precision,
  rsrp_sum double precision NOT NULL,
  rsrp_count bigint NOT NULL,
  rsrp_min double precision,
  rsrp_max double precision,
  rsrq_sum double precision NOT NULL,
  rsrq_count bigint NOT NULL,
  rsrq_min double precision,
  rsrq_max double precision,
  rssi_sum double precision NOT NULL,
  rssi_count bigint NOT NULL,
  rssi_min double precision,
  rssi_max double precision,
  sinr_sum double precision NOT NULL,
  sinr_count bigint NOT NULL,
  sinr_min double precision,
  sinr_max double precision,
  PRIMARY KEY (
    fleet_id, zoom_level, grid_row, grid_column,
    signal_type, carrier, network_type, daylight_period
  )
);
