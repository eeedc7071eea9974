-- Up Migration

-- Waits only briefly, so that a caller can return its connection to the pool between attempts.
CREATE FUNCTION lock_guide(guide_id uuid) RETURNS SETOF guide_profiles
LANGUAGE plpgsql SET lock_timeout = '200ms' AS $$
BEGIN
  RETURN QUERY SELECT * FROM guide_profiles WHERE user_id = guide_id FOR NO KEY UPDATE;
END $$;

-- One row for each running graphile-worker pool. The id is the `locked_by` of its jobs.
CREATE TABLE worker_pools (
  id text PRIMARY KEY,
  heartbeat_at timestamptz NOT NULL
);

-- Photos whose files are kept until every backup in progress has copied them.
CREATE TABLE deleted_photos (
  storage_key text PRIMARY KEY,
  deleted_at timestamptz NOT NULL
);

CREATE FUNCTION hash_email(email text) RETURNS bytea LANGUAGE sql STABLE
RETURN sha256(convert_to(email, 'UTF8'));

-- The addresses without an account that each guide has emailed, for the daily limit on new ones.
CREATE TABLE emailed_addresses (
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  email_hash bytea NOT NULL,
  first_emailed_at timestamptz NOT NULL,
  PRIMARY KEY (guide_id, email_hash)
);
CREATE INDEX ON emailed_addresses (guide_id, first_emailed_at);

INSERT INTO emailed_addresses
SELECT bookings.guide_id, hash_email(client_email), min(notifications.created_at)
FROM notifications JOIN bookings ON bookings.id = notifications.booking_id
WHERE notifications.user_id IS NULL AND client_email IS NOT NULL
GROUP BY bookings.guide_id, client_email;

-- True while the latest email to the booking's client was stopped by that limit.
ALTER TABLE bookings ADD COLUMN is_email_withheld boolean NOT NULL DEFAULT false;

-- Where the app shows the card page, as the gateway asks.
ALTER TABLE checkouts ADD COLUMN presentation_mode text NOT NULL DEFAULT 'webview'
  CHECK (presentation_mode IN ('webview', 'browser'));

-- What blocks an account's deletion. Each holds few rows, however many bookings there are.
CREATE INDEX checkouts_in_progress_index ON checkouts (booking_id)
  WHERE state IN ('open', 'capturing', 'voiding');
CREATE INDEX refunds_unsuccessful_index ON refunds (created_at) WHERE status <> 'succeeded';
