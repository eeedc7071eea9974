-- Up Migration

-- All four are trusted extensions, so the database's owner needs no superuser rights.
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL once the account is deleted.
  email text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  phone text,
  roles text[] NOT NULL DEFAULT '{}' CHECK (roles <@ ARRAY['client', 'guide']),
  password_hash text,
  created_at timestamptz NOT NULL,
  suspended_at timestamptz,
  deleted_at timestamptz
);

-- An email has one live code: a new request replaces the row.
CREATE TABLE sign_in_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count int NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  sign_in_method text NOT NULL CHECK (sign_in_method IN ('code', 'password')),
  created_at timestamptz NOT NULL,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users,
  key text NOT NULL,
  request_hash text NOT NULL,
  resource_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- rate-limiter-flexible inserts by position, so the column order is fixed.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);
