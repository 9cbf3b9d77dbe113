-- Carrier codes and daily aggregates for fleets, and the community layer's
-- publication by carrier and cell.

ALTER TABLE fleet_readings
  -- MCC followed by MNC, or '' if the phone sent only a name.
  ADD carrier_code text NOT NULL DEFAULT '',
  -- True for a sample that lacks its main value but was not stale.
  ADD is_out_of_range boolean NOT NULL DEFAULT false;

ALTER TABLE fleet_heat_aggregates
  ADD carrier_code text NOT NULL DEFAULT '',
  DROP CONSTRAINT fleet_heat_aggregates_pkey,
  ADD PRIMARY KEY (
    fleet_id, zoom_level, grid_row, grid_column,
    signal_type, carrier, carrier_code, network_type, daylight_period
  );

-- Level 17 of fleet_heat_aggregates, split by UTC day and by the set of uploads
-- that hold a reading. Each reading is in exactly one row, so it counts once
-- under any filter. Rows are appended, and several can share their dimensions.
CREATE TABLE fleet_daily_aggregates (
  -- The distinct authors of upload_ids.
  uploader_ids uuid[] NOT NULL,
  upload_ids bigint[] NOT NULL,
  measured_on date NOT NULL,
  -- reading_key / 256. A row is recomputed from the readings of its block alone.
  reading_block bigint NOT NULL,
  LIKE fleet_heat_aggregates
);

INSERT INTO fleet_daily_aggregates
SELECT
  ARRAY(SELECT DISTINCT user_id FROM fleet_uploads WHERE id = ANY(upload_ids)),
  aggregates.*
FROM (
  SELECT upload_ids, (t AT TIME ZONE 'UTC')::date AS measured_on,
    reading_key / 256 AS reading_block,
    fleet_id, 17, grid_row, grid_column,
    signal_type, carrier, network_type, daylight_period,
    count(*),
    max(t) FILTER (
      WHERE network_type = 'none'
        OR coalesce(value, rsrp, rsrq, rssi, sinr) IS NOT NULL
    ),
    coalesce(sum(value), 0), count(value), min(value), max(value),
    coalesce(sum(rsrp), 0), count(rsrp), min(rsrp), max(rsrp),
    coalesce(sum(rsrq), 0), count(rsrq), min(rsrq), max(rsrq),
    coalesce(sum(rssi), 0), count(rssi), min(rssi), max(rssi),
    coalesce(sum(sinr), 0), count(sinr), min(sinr), max(sinr),
    carrier_code
  FROM fleet_readings JOIN (
    SELECT reading_key, array_agg(upload_id) AS upload_ids
    FROM fleet_upload_readings GROUP BY reading_key
  ) AS links USING (reading_key)
  WHERE signal_type = 'cellular' OR value IS NOT NULL
  GROUP BY fleet_id, measured_on, upload_ids, reading_block,
    grid_row, grid_column,
    signal_type, carrier, carrier_code, network_type, daylight_period
) AS aggregates;

-- In grid order, so that a page of cells reads only its own rows.
CREATE INDEX ON fleet_daily_aggregates
  (fleet_id, grid_row, grid_column, measured_on);
CREATE INDEX ON fleet_daily_aggregates USING gin (uploader_ids, upload_ids);
CREATE INDEX ON fleet_daily_aggregates (reading_block);
ANALYZE fleet_daily_aggregates;

-- value_count plus the samples that lack a value but were not stale.
ALTER TABLE community_cells ADD fresh_sample_count bigint;
UPDATE community_cells SET fresh_sample_count = value_count;
ALTER TABLE community_cells ALTER fresh_sample_count SET NOT NULL;

-- A carrier's cell is published with all its samples from 5 fresh ones, and a
-- metric's sum and count from 5 values.
TRUNCATE community_heat_aggregates;
ALTER TABLE community_heat_aggregates ADD fresh_sample_count bigint NOT NULL;

INSERT INTO community_heat_aggregates
SELECT 17 - shift, grid_row >> shift, grid_column >> shift,
  carrier_code, network_type, metric,
  coalesce(sum(value_sum) FILTER (WHERE has_mean), 0),
  coalesce(sum(value_count) FILTER (WHERE has_mean), 0),
  sum(sample_count), sum(fresh_sample_count)
FROM community_cells
  JOIN (
    SELECT grid_row, grid_column, carrier_code
    FROM (
      SELECT grid_row, grid_column, carrier_code,
        max(fresh_sample_count) AS fresh_sample_count
      FROM community_cells
      GROUP BY grid_row, grid_column, carrier_code, network_type
    ) AS network_types
    GROUP BY grid_row, grid_column, carrier_code
    HAVING sum(fresh_sample_count) >= 5
  ) AS published USING (grid_row, grid_column, carrier_code),
  LATERAL (SELECT value_count >= 5 AND network_type <> 'none') AS flags (has_mean),
  generate_series(0, 17) AS shift
GROUP BY shift, grid_row >> shift, grid_column >> shift,
  carrier_code, network_type, metric;
