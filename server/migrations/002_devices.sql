-- Up Migration

-- The serial registry: every unit that was made, and how it last described itself.
CREATE TABLE units (
  serial text PRIMARY KEY,
  secret_hash bytea NOT NULL UNIQUE,
  model text NOT NULL,
  type text NOT NULL,
  firmware_version text,
  capabilities text[] NOT NULL,
  channel_names text[] NOT NULL DEFAULT '{}',
  registered_at timestamptz NOT NULL DEFAULT now()
);

-- One ownership of a unit. Its id is the device_id of every per-device table and is never reused.
-- Those tables take no foreign key to it, so that they can be distributed and unbinding is quick:
-- a job erases the rows of every table that has a device_id column.
CREATE TABLE devices (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  serial text NOT NULL UNIQUE REFERENCES units,
  account_id uuid NOT NULL REFERENCES accounts,
  nickname text NOT NULL,
  bound_at timestamptz NOT NULL
);
CREATE INDEX ON devices (account_id);

CREATE TABLE installer_codes (
  code_hash bytea PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  -- The binding that used it up, so that a request whose answer was lost can be repeated.
  used_for integer
);
CREATE INDEX ON installer_codes (account_id);
