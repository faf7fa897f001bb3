-- Up Migration

-- Each bigint time is in milliseconds since the Unix epoch, and each bytea holds encoded samples.

-- Whoever changes a device's samples or rollups first locks its row here.
CREATE TABLE device_latest (
  device_id integer PRIMARY KEY,
  interval_s integer NOT NULL,
  -- When the last report came, by the server's clock.
  seen_at timestamptz NOT NULL,
  -- Null, like the sample, while every report has been empty.
  measured_at timestamptz,
  -- What measured_at was before the last report, which an upsert has no other way to return.
  previous_at timestamptz,
  sample bytea
  -- Every report rewrites its row, which needs no index entry if the page has room.
) WITH (fillfactor = 50);

-- Live samples that are in no block or rollup yet. A row is its own mark of work to do, so no race
-- or crash can leave a sample behind unmarked.
CREATE TABLE pending_samples (
  at bigint NOT NULL,
  received_at bigint NOT NULL,
  device_id integer NOT NULL,
  sample bytea NOT NULL,
  PRIMARY KEY (device_id, at)
);
CREATE INDEX ON pending_samples (received_at);

-- The raw samples of one quarter hour, oldest first.
CREATE TABLE sample_blocks (
  device_id integer NOT NULL,
  start bigint NOT NULL,
  samples bytea NOT NULL,
  PRIMARY KEY (device_id, start)
  -- A usual block stays in its row, uncompressed.
) WITH (toast_tuple_target = 4080);
CREATE INDEX ON sample_blocks (start);

-- What the energy rule makes of the blocks. What was not measured is null.
CREATE TABLE rollups (
  device_id integer NOT NULL,
  -- Drawn anew on each write, so the sum over a day tells a phone whether that day has changed.
  stamp integer NOT NULL,
  start bigint NOT NULL,
  seconds float8 NOT NULL,
  solar_wh float8,
  load_wh float8,
  alternator_wh float8,
  shore_wh float8,
  battery_in_wh float8,
  battery_out_wh float8,
  -- How far the counters rose across a gap that ends in this bucket, and when that gap began.
  gap jsonb,
  -- Last, since a chart reads one of these and a row is unpacked only as far as it is read.
  solar_w_mean float8, solar_w_min float8,
  solar_w_max float8, solar_w_seconds float8,
  load_w_mean float8, load_w_min float8,
  load_w_max float8, load_w_seconds float8,
  alternator_w_mean float8, alternator_w_min float8,
  alternator_w_max float8, alternator_w_seconds float8,
  shore_w_mean float8, shore_w_min float8,
  shore_w_max float8, shore_w_seconds float8,
  battery_w_mean float8, battery_w_min float8,
  battery_w_max float8, battery_w_seconds float8,
  soc_pct_mean float8, soc_pct_min float8,
  soc_pct_max float8, soc_pct_seconds float8,
  battery_v_mean float8, battery_v_min float8,
  battery_v_max float8, battery_v_seconds float8,
  battery_temp_c_mean float8, battery_temp_c_min float8,
  battery_temp_c_max float8, battery_temp_c_seconds float8,
  PRIMARY KEY (device_id, start)
);
