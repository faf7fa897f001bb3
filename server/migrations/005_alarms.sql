-- Up Migration

-- What the rule engine remembers, and the owner's levels. Most healthy devices have no row.
CREATE TABLE alarm_watches (
  device_id integer PRIMARY KEY,
  watch jsonb NOT NULL DEFAULT '[]',
  levels jsonb,
  levels_chosen_at timestamptz
);

CREATE TABLE alarms (
  device_id integer NOT NULL,
  code integer NOT NULL,
  raised_at timestamptz NOT NULL,
  cleared_at timestamptz,
  value double precision,
  -- Raised by a backlog. The owner is told only if it still stands once the unit has caught up.
  held boolean NOT NULL DEFAULT false,
  PRIMARY KEY (device_id, raised_at, code)
);
CREATE INDEX active_alarms ON alarms (device_id, code) WHERE cleared_at IS NULL;
CREATE INDEX held_alarms ON alarms (device_id) WHERE held;

-- One row: since when the units have had a server to report to, without a break.
CREATE TABLE service_uptime (
  up_since timestamptz NOT NULL,
  checked_at timestamptz NOT NULL
);
INSERT INTO service_uptime VALUES ('epoch', 'epoch');

CREATE TABLE notification_prefs (
  device_id integer PRIMARY KEY,
  enabled boolean NOT NULL,
  severity_min text NOT NULL,
  muted_types text[] NOT NULL,
  by_mail boolean NOT NULL
);

-- Numbers an account's messages. A writer keeps this row locked until it commits, so messages
-- become visible in the order of their numbers. With a sequence, a cursor could pass a slow commit.
CREATE TABLE outboxes (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  last_number integer NOT NULL DEFAULT 0
);

CREATE TABLE outbox_messages (
  account_id uuid NOT NULL REFERENCES outboxes ON DELETE CASCADE,
  number integer NOT NULL,
  device_id integer NOT NULL,
  kind text NOT NULL,
  -- The alarm. A test has none.
  code integer,
  raised_at timestamptz,
  written_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, number)
);
CREATE INDEX ON outbox_messages (device_id);

CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token text NOT NULL,
  -- The last message before this phone registered.
  starts_after integer NOT NULL
);
