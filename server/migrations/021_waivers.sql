-- Up Migration

ALTER TABLE packages
  -- [{id, label, kind, choices, is_required, scope}] in display order.
  ADD COLUMN questions jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN waiver_text text NOT NULL DEFAULT '';

-- Answers are [{question_id, label, value}]. They keep the label that was asked, and an empty value
-- records that an optional question was skipped.
ALTER TABLE checkouts ADD COLUMN answers jsonb NOT NULL DEFAULT '[]';

ALTER TABLE bookings
  ADD COLUMN answers jsonb NOT NULL DEFAULT '[]',
  -- Not hashed, because both parties must be able to show the link at any time. It reveals only the
  -- trip and its time.
  ADD COLUMN guest_form_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  -- How many of the party's guest forms may be those of guests who have since left it.
  ADD COLUMN unverified_form_count int NOT NULL DEFAULT 0,
  ADD COLUMN guest_form_reminded_starts_at timestamptz;
CREATE INDEX bookings_guest_form_reminder_index ON bookings (starts_at)
  WHERE lifecycle_status = 'confirmed' AND guest_form_reminded_starts_at IS DISTINCT FROM starts_at;

-- What one guest answered and signed.
CREATE TABLE guest_forms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  package_id uuid REFERENCES packages ON DELETE SET NULL,
  package_title text NOT NULL,
  guest_name text NOT NULL,
  -- Who signed for a minor.
  guardian_name text,
  answers jsonb NOT NULL,
  -- The text that was signed. Null when the package had no waiver.
  waiver_text text,
  created_at timestamptz NOT NULL,
  -- The guest left the party or sent a newer form. A signature is kept all the same.
  removed_at timestamptz
);
CREATE INDEX ON guest_forms (booking_id);
CREATE INDEX ON guest_forms (package_id);
CREATE INDEX ON guest_forms (guide_id, sequence_number);
