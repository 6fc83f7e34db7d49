-- Up Migration

CREATE TABLE datasets (
  version text PRIMARY KEY,
  -- Arrays compare by element, so 1.10.0 sorts above 1.9.0.
  version_parts integer[] NOT NULL UNIQUE
    GENERATED ALWAYS AS (string_to_array(version, '.')::integer[]) STORED,
  published_at timestamptz NOT NULL,
  point_count integer NOT NULL CHECK (point_count > 0),
  checksum text NOT NULL UNIQUE CHECK (checksum ~ '^[0-9a-f]{64}$'),
  uncompressed_byte_count integer NOT NULL CHECK (uncompressed_byte_count > 0),
  gzip_content bytea NOT NULL
);

-- Down Migration

DROP TABLE datasets;
