-- Up Migration

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users,
  blocked_id uuid NOT NULL REFERENCES users CHECK (blocked_id <> blocker_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON user_blocks (blocked_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users,
  target_type text NOT NULL CHECK (target_type IN ('review', 'package', 'guide')),
  -- A review's id, a package's id or a guide's user_id.
  target_id uuid NOT NULL,
  target_user_id uuid NOT NULL REFERENCES users,
  reason text NOT NULL,
  details text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL,
  closed_at timestamptz
);
CREATE UNIQUE INDEX reports_open_key ON reports (target_id, reporter_id) WHERE closed_at IS NULL;

-- Kept apart from hidden_at, so that restoring a suspended account does not undo the hiding.
ALTER TABLE guide_profiles ADD COLUMN is_hidden_by_operator boolean NOT NULL DEFAULT false;
