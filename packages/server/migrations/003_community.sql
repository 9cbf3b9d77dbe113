-- The community layer. No column holds a user, an address or a time of day,
-- and no cell refers to the batch that it came from.

CREATE TABLE community_batches (
  id uuid PRIMARY KEY
);

-- Totals per geohash-7 cell, including those too small to publish.
CREATE TABLE community_cells (
  grid_row integer NOT NULL,
  grid_column integer NOT NULL,
  carrier_code text NOT NULL,
  network_type text NOT NULL,
  metric text NOT NULL,
  value_sum double precision NOT NULL,
  value_count bigint NOT NULL,
  -- value_count plus the samples without a value, such as stale ones.
  sample_count bigint NOT NULL,
  last_measured_on date NOT NULL,
  PRIMARY KEY (grid_row, grid_column, carrier_code, network_type, metric)
);

-- The publishable rows of community_cells, summed at every zoom level. This is
-- the only community table that a response is built from.
CREATE TABLE community_heat_aggregates (
  zoom_level integer NOT NULL,
  grid_row integer NOT NULL,
  grid_column integer NOT NULL,
  carrier_code text NOT NULL,
  network_type text NOT NULL,
  metric text NOT NULL,
  value_sum double precision NOT NULL,
  value_count bigint NOT NULL,
  sample_count bigint NOT NULL,
  PRIMARY KEY (
    zoom_level, grid_row, grid_column, carrier_code, network_type, metric
  )
);
