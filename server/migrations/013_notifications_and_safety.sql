-- Up Migration

-- A notification is about a booking, or about something else of one guide, such as a slot.
ALTER TABLE notifications
  ALTER booking_id DROP NOT NULL,
  ALTER booking_snapshot DROP NOT NULL,
  ADD guide_id uuid REFERENCES guide_profiles,
  ADD CONSTRAINT notifications_subject_check CHECK (num_nonnulls(booking_id, guide_id) = 1);
CREATE INDEX ON notifications (guide_id) WHERE guide_id IS NOT NULL;
