-- Up Migration

CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  client_id uuid NOT NULL REFERENCES users CHECK (client_id <> guide_id),
  -- The package that the client last asked about.
  package_id uuid REFERENCES packages ON DELETE SET NULL,
  -- The sequence_number of its newest message, by which the Inbox is ordered.
  last_sequence_number bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  UNIQUE (client_id, guide_id)
);
CREATE INDEX ON conversations (guide_id, last_sequence_number);
CREATE INDEX ON conversations (client_id, last_sequence_number);
CREATE INDEX ON conversations (package_id);

CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  text text NOT NULL DEFAULT '',
  -- A booking that the guide added from the conversation. It is shown in place of text.
  booking_id uuid REFERENCES bookings,
  -- Lets the sender's device recognize a message whose response it lost.
  idempotency_key text,
  read_at timestamptz,
  emailed_at timestamptz,
  -- Set when the operator hides the message.
  hidden_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((text = '') = (booking_id IS NOT NULL))
);
CREATE INDEX ON messages (conversation_id, sequence_number);
CREATE INDEX messages_unread_index ON messages (recipient_id, conversation_id)
  WHERE read_at IS NULL AND hidden_at IS NULL;
CREATE INDEX messages_email_index ON messages (created_at)
  WHERE read_at IS NULL AND hidden_at IS NULL AND emailed_at IS NULL;

ALTER TABLE reports
  DROP CONSTRAINT reports_target_type_check,
  ADD CHECK (target_type IN ('review', 'package', 'guide', 'message'));
