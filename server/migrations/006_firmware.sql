-- Up Migration

-- The images live here, so that every server process can serve them.
CREATE TABLE firmware_releases (
  model text NOT NULL,
  -- Major, minor and patch. Arrays compare element by element, which puts 1.10 after 1.9.
  version integer[] NOT NULL,
  notes text NOT NULL,
  image bytea NOT NULL,
  sha256 bytea GENERATED ALWAYS AS (sha256(image)) STORED,
  published_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (model, version)
);
