-- Up Migration

-- A notification is about a booking, or about something else of one guide, such as a slot.
ALTER TABLE notifications
  ALTER booking_id DROP NOT NULL,
  ALTER booking_snapshot DROP NOT NULL,
  ADD guide_id uuid REFERENCES guide_profiles,
  ADD CONSTRAINT notifications_subject_check CHECK (num_nonnulls(booking_id, guide_id) = 1);
CREATE INDEX ON notifications (guide_id) WHERE guide_id IS NOT NULL;

-- What each party's calendar was last given for a booking. Comparing the hash when an event is
-- rendered detects a change from any cause, such as an edit of the package's meeting point.
CREATE TABLE calendar_event_versions (
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  role text NOT NULL CHECK (role IN ('client', 'guide')),
  content_hash text NOT NULL,
  changed_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, role)
);

-- Like reminded_starts_at, for the reminder that precedes the end of free cancellation.
ALTER TABLE bookings ADD deadline_reminded_starts_at timestamptz;
CREATE INDEX bookings_deadline_reminder_index ON bookings (starts_at)
  WHERE lifecycle_status = 'confirmed' AND client_id IS NOT NULL
    AND deadline_reminded_starts_at IS DISTINCT FROM starts_at;

-- A reporter may have several open reports on one target.
DROP INDEX reports_open_key;
CREATE INDEX reports_open_index ON reports (target_id, reporter_id) WHERE closed_at IS NULL;

-- Recorded by a review invite for a guest who came with another party, whose booking has the seat.
ALTER TABLE bookings ADD is_review_only boolean NOT NULL DEFAULT false;
