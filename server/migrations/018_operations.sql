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
