-- Up Migration

-- A booking is upcoming while this is in the future.
ALTER TABLE bookings ADD COLUMN upcoming_until timestamptz GENERATED ALWAYS AS (
  CASE WHEN lifecycle_status IN ('pending', 'confirmed') THEN ends_at ELSE '-infinity' END
) STORED;

-- A guide's past bookings, without a scan of the upcoming ones that start later.
CREATE INDEX bookings_past_index ON bookings (guide_id, upcoming_until, starts_at, id);
