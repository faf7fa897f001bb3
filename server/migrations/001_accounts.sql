-- Up Migration

CREATE TABLE accounts (
  -- The subject of the account's tokens.
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  email_confirmed boolean NOT NULL DEFAULT false,
  password_hash text NOT NULL,
  display_name text,
  -- The language of the account's mail: the chosen one, or the phone's while the app follows it.
  language text NOT NULL DEFAULT 'en',
  follows_system_language boolean NOT NULL DEFAULT true,
  theme text NOT NULL DEFAULT 'system',
  time_zone text NOT NULL DEFAULT 'UTC',
  created_at timestamptz NOT NULL
);

-- One sign-in on one phone.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  -- The newest refresh token that has been used. It and its successors are good, and no others.
  token_id uuid NOT NULL,
  refreshed_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (account_id);

-- The ids alone of a deleted account's sessions, so that its phones can be told to erase its data.
-- A missing account would be no proof, since a server can be started on the wrong database.
CREATE TABLE deleted_sessions (
  id uuid PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

CREATE TABLE mailed_codes (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  purpose text NOT NULL,
  code_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (account_id, purpose, code_hash)
);

CREATE TABLE rate_limits (
  -- A keyed hash, so that the table holds no email or network address.
  key bytea PRIMARY KEY,
  attempts integer NOT NULL,
  expires_at timestamptz NOT NULL
);
