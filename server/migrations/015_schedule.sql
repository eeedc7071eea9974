-- Up Migration

ALTER TABLE schedule_rules
  ADD COLUMN repeats_yearly boolean NOT NULL DEFAULT false,
  ADD CHECK (NOT repeats_yearly OR (isfinite(valid_from) AND valid_to IS NOT NULL));

-- The guide's local date at the last run of the extension job. Each package's slots reach its
-- booking_window_days past this date.
ALTER TABLE guide_profiles RENAME COLUMN slots_generated_through TO slots_extended_on;
UPDATE guide_profiles SET slots_extended_on = slots_extended_on - 90
WHERE slots_extended_on IS NOT NULL;

-- Schedule rules generate no slot on these dates.
CREATE TABLE cancelled_days (
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  local_date date NOT NULL,
  PRIMARY KEY (guide_id, local_date)
);

-- Cancelled days were not recorded. A day with several slots, all cancelled, counts as one.
INSERT INTO cancelled_days
SELECT guide_id, local_date FROM slots WHERE status <> 'retired'
GROUP BY guide_id, local_date HAVING count(*) > 1 AND bool_and(status = 'cancelled');

ALTER TABLE slots
  -- The wall-clock start that a schedule rule generated; NULL for a one-off slot. It survives a
  -- move and a change of time zone, which stops regeneration from creating the slot again.
  ADD COLUMN rule_local_start timestamp,
  -- True when the guide set the capacity, which then no longer follows the package's.
  ADD COLUMN has_own_capacity boolean NOT NULL DEFAULT false,
  -- True for an occupied slot whose duration or time zone is no longer its package's. Such a slot
  -- is not on sale.
  ADD COLUMN is_outdated boolean NOT NULL DEFAULT false,
  -- For a blocked or cancelled slot, the rule_local_start of its package's nearby slots when it
  -- was closed. It stops every other overlapping slot of that package from being generated.
  ADD COLUMN exempt_local_starts timestamp[] NOT NULL DEFAULT '{}';

-- After a change of time zone, two slots can share a wall-clock start. The later one keeps it.
UPDATE slots SET rule_local_start = latest.rule_local_start
FROM (
  SELECT DISTINCT ON (package_id, rule_local_start)
    id, rule_starts_at AT TIME ZONE time_zone AS rule_local_start
  FROM slots WHERE rule_starts_at IS NOT NULL AND status <> 'retired'
  ORDER BY package_id, rule_local_start, starts_at DESC
) latest
WHERE slots.id = latest.id;

ALTER TABLE slots DROP COLUMN rule_starts_at;

-- An edited slot is retired only when a moved slot replaces it, and still occupies its occurrence.
CREATE UNIQUE INDEX slots_rule_occurrence_key ON slots (package_id, rule_local_start)
  WHERE status <> 'retired' OR is_edited;
CREATE INDEX slots_closed_index ON slots (package_id, starts_at)
  WHERE status IN ('blocked', 'cancelled');

UPDATE slots SET has_own_capacity = true FROM packages
WHERE packages.id = slots.package_id AND slots.capacity <> packages.capacity
  AND (slots.is_edited OR slots.rule_local_start IS NULL);

UPDATE slots SET is_outdated = true, is_on_sale = false FROM packages
WHERE packages.id = slots.package_id AND slots.is_occupied AND slots.is_on_sale
  AND slots.starts_at > now()
  AND slots.ends_at <> slots.starts_at + make_interval(mins => packages.duration_min);

UPDATE slots SET exempt_local_starts = ARRAY(
  SELECT other.rule_local_start FROM slots other
  WHERE other.package_id = slots.package_id AND other.id <> slots.id
    AND other.status <> 'retired' AND other.rule_local_start IS NOT NULL
    AND other.starts_at < slots.ends_at AND other.starts_at > slots.starts_at - interval '14 days')
WHERE status IN ('blocked', 'cancelled');

UPDATE slots SET status = 'retired'
WHERE status = 'open' AND NOT is_on_sale AND NOT is_occupied;

ALTER TABLE packages
  ADD COLUMN min_guest_count int NOT NULL DEFAULT 1 CHECK (min_guest_count BETWEEN 1 AND 500);
CREATE INDEX packages_minimum_index ON packages (id) WHERE min_guest_count > 1;

ALTER TABLE slots
  -- True once the guide has decided to run the slot below its minimum.
  ADD COLUMN is_minimum_waived boolean NOT NULL DEFAULT false,
  -- The starts_at about which the guide was asked to decide, so that a moved slot asks again.
  ADD COLUMN minimum_asked_starts_at timestamptz;

CREATE TABLE waitlist_entries (
  slot_id uuid NOT NULL REFERENCES slots ON DELETE CASCADE,
  client_id uuid NOT NULL REFERENCES users,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  party_size int NOT NULL CHECK (party_size > 0),
  -- True from a notification until the party no longer fits.
  is_notified boolean NOT NULL DEFAULT false,
  notified_at timestamptz,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (slot_id, client_id)
);
CREATE INDEX ON waitlist_entries (client_id);
CREATE INDEX ON waitlist_entries (guide_id);

DROP FUNCTION slot_availability;

-- Every slot with its availability to clients at the given time. PostgreSQL inlines the function,
-- so a caller's WHERE clause uses the indexes of slots.
CREATE FUNCTION slot_availability(at_time timestamptz)
RETURNS TABLE (
  id uuid, package_id uuid, guide_id uuid, starts_at timestamptz, ends_at timestamptz,
  time_zone text, local_date date, local_time text, local_end_date date, local_end_time text,
  status text, block_reason text, is_on_sale boolean, is_private boolean, is_overlapped boolean,
  is_time_blocked boolean, is_occupied boolean, is_outdated boolean, capacity int, seats_left int,
  seats_held int, seats_available int, unavailable_reason text, min_guest_count int,
  needed_guest_count int
)
LANGUAGE sql STABLE AS $$
  SELECT slots.id, slots.package_id, slots.guide_id, slots.starts_at, slots.ends_at,
    slots.time_zone, slots.local_date,
    to_char(slots.starts_at AT TIME ZONE slots.time_zone, 'HH24:MI'),
    (slots.ends_at AT TIME ZONE slots.time_zone)::date,
    to_char(slots.ends_at AT TIME ZONE slots.time_zone, 'HH24:MI'),
    slots.status, slots.block_reason, slots.is_on_sale, slots.is_private, slots.is_overlapped,
    slots.is_time_blocked, slots.is_occupied, slots.is_outdated, slots.capacity, slots.seats_left,
    slots.seats_held,
    CASE WHEN availability.reason IS NULL THEN slots.seats_open ELSE 0 END,
    availability.reason,
    minimum.guest_count,
    CASE
      WHEN slots.is_minimum_waived OR minimum.guest_count = 1 THEN 0
      ELSE greatest(minimum.guest_count - (slots.capacity - slots.seats_left), 0)
    END
  FROM slots
  JOIN packages ON packages.id = slots.package_id
  JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
  JOIN LATERAL (
    SELECT CASE packages.pricing_unit
      WHEN 'group' THEN 1
      ELSE least(packages.min_guest_count, slots.capacity)
    END AS guest_count
  ) minimum ON true
  CROSS JOIN LATERAL (
    SELECT CASE
      WHEN slots.status IN ('cancelled', 'retired') THEN 'cancelled'
      WHEN slots.starts_at <= at_time THEN 'started'
      WHEN slots.status = 'blocked' OR slots.is_time_blocked THEN 'blocked'
      WHEN NOT slots.is_on_sale THEN 'not_on_sale'
      WHEN slots.is_overlapped THEN 'overlap'
      WHEN slots.seats_open = 0 THEN 'full'
      WHEN NOT packages.active OR packages.hidden_at IS NOT NULL
        OR guide_profiles.hidden_at IS NOT NULL THEN 'package_inactive'
      WHEN NOT guide_profiles.payouts_enabled THEN 'payouts_disabled'
      WHEN slots.starts_at < at_time + make_interval(mins => packages.min_lead_time_min)
        THEN 'lead_time'
    END AS reason
  ) availability
$$;

-- The slots whose seats a guide may fill again.
CREATE INDEX bookings_no_show_index ON bookings (slot_id) WHERE attendance = 'no_show';
