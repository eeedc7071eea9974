-- Up Migration

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  -- NULL for the client of an outside booking, who has an email address but no account.
  user_id uuid REFERENCES users,
  recipient_role text NOT NULL CHECK (recipient_role IN ('client', 'guide')),
  type text NOT NULL,
  booking_id uuid REFERENCES bookings,
  data jsonb NOT NULL DEFAULT '{}',
  read_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notifications (user_id, sequence_number);

-- Ending the session that registered a device also ends its pushes.
CREATE TABLE device_tokens (
  token text PRIMARY KEY,
  platform text NOT NULL CHECK (platform IN ('ios', 'android')),
  user_id uuid NOT NULL REFERENCES users,
  session_token_hash text NOT NULL REFERENCES sessions ON DELETE CASCADE
);
CREATE INDEX ON device_tokens (user_id);
CREATE INDEX ON device_tokens (session_token_hash);
