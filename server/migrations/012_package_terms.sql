-- Up Migration

ALTER TABLE packages
  -- The name of the base price, such as "Adult". Empty when it has none.
  ADD COLUMN price_name text NOT NULL DEFAULT '',
  -- [{id, name, price_cents, kind}] in display order. A `guest` takes a seat, an `extra` does not.
  ADD COLUMN price_options jsonb NOT NULL DEFAULT '[]',
  -- How many guests a group price covers. Null means the whole party.
  ADD COLUMN included_guest_count int CHECK (included_guest_count >= 1),
  ADD COLUMN extra_guest_cents int NOT NULL DEFAULT 0 CHECK (extra_guest_cents >= 0),
  ADD COLUMN deposit_percent int NOT NULL DEFAULT 100 CHECK (deposit_percent BETWEEN 10 AND 100),
  ADD COLUMN booking_window_days int NOT NULL DEFAULT 90
    CHECK (booking_window_days BETWEEN 1 AND 540),
  -- The turnaround time that the guide needs after a booked trip.
  ADD COLUMN buffer_min int NOT NULL DEFAULT 0 CHECK (buffer_min BETWEEN 0 AND 1440);

-- For the bookings that an edit of a package affects, and for deleting a package with its slots.
CREATE INDEX bookings_package_index ON bookings (package_id, upcoming_until);
CREATE INDEX checkouts_slot_index ON checkouts (slot_id);
