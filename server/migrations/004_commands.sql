-- Up Migration

-- Each bigint time is in milliseconds since the Unix epoch.
CREATE TABLE switch_commands (
  device_id integer NOT NULL,
  -- Chosen by the phone. The row outlives the command, so that a repeated request finds it.
  id uuid NOT NULL,
  -- Rises with each of a device's commands, and serves as the unit's cursor.
  issued_at bigint NOT NULL,
  expires_at bigint NOT NULL,
  channel smallint NOT NULL,
  state boolean NOT NULL,
  -- The encoded sample that the unit measured after running it.
  read_back bytea,
  PRIMARY KEY (device_id, id)
);
CREATE INDEX ON switch_commands (device_id, issued_at);
