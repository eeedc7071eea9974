-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL for the client of an outside booking, who has an email address but no account.
  user_id uuid REFERENCES users,
  recipient_role text NOT NULL CHECK (recipient_role IN ('client', 'guide')),
  type text NOT NULL,
  booking_id uuid NOT NULL REFERENCES bookings,
  -- The booking's times and amounts at the event. The text is built from them when it is read or
  -- sent. Names are not copied here, so deleting an account also removes them from the text.
  booking_snapshot jsonb NOT NULL,
  data jsonb NOT NULL DEFAULT '{}',
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence_number);
CREATE INDEX notifications_unread_index ON notifications (user_id) WHERE read_at IS NULL;
CREATE INDEX ON notifications (booking_id);

-- For the recurring scans. A booking leaves each index once its notification is queued.
CREATE INDEX bookings_reminder_index ON bookings (starts_at)
  WHERE lifecycle_status = 'confirmed' AND reminded_starts_at IS DISTINCT FROM starts_at;
CREATE INDEX bookings_expiry_warning_index ON bookings (expires_at)
  WHERE lifecycle_status = 'pending' AND expiry_warning_sent_at IS NULL;

-- Ending the session that registered a device also ends its pushes.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id uuid NOT NULL REFERENCES users,
  session_token_hash text NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_token_hash);

CREATE TABLE calendar_feeds (
  guide_id uuid PRIMARY KEY REFERENCES guide_profiles,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  last_fetched_at timestamptz
);
