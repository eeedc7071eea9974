-- Up Migration

-- A booking is upcoming while this is in the future.
ALTER TABLE bookings ADD COLUMN upcoming_until timestamptz GENERATED ALWAYS AS (
  CASE WHEN lifecycle_status IN ('pending', 'confirmed') THEN ends_at ELSE '-infinity' END
) STORED;
