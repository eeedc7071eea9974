-- Up Migration

CREATE TABLE slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  package_id uuid NOT NULL REFERENCES packages,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  time_zone text NOT NULL,
  local_date date GENERATED ALWAYS AS ((starts_at AT TIME ZONE time_zone)::date) STORED,
  -- A retired slot lost its rule. It is never listed, but checkouts may still refer to it.
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'blocked', 'cancelled', 'retired')),
  block_reason text NOT NULL DEFAULT '',
  -- The start that a schedule rule generated; NULL for a one-off slot. It survives a move, which
  -- stops regeneration from creating the slot again.
  rule_starts_at timestamptz,
  is_edited boolean NOT NULL DEFAULT false,
  -- False for a one-off slot that exists only to carry an outside booking.
  is_on_sale boolean NOT NULL DEFAULT true,
  capacity int NOT NULL,

  -- Written by recountSlotSeats, in the transaction that changes the slot's bookings.
  seats_left int NOT NULL,
  seats_held int NOT NULL DEFAULT 0,
  is_private boolean NOT NULL DEFAULT false,

  -- Written by refreshSlotConflicts, in the transaction that causes or ends the conflict.
  is_overlapped boolean NOT NULL DEFAULT false,
  is_time_blocked boolean NOT NULL DEFAULT false,

  is_occupied boolean GENERATED ALWAYS AS (seats_left < capacity OR seats_held > 0) STORED,
  -- The seats on sale by the slot's own state. slot_availability adds the package's, the guide's
  -- and the clock's conditions.
  seats_open int GENERATED ALWAYS AS (
    CASE
      WHEN status = 'open' AND is_on_sale AND NOT (is_private OR is_overlapped OR is_time_blocked)
      THEN seats_left - seats_held
      ELSE 0
    END
  ) STORED,

  CONSTRAINT slots_duration_check CHECK (ends_at > starts_at AND ends_at - starts_at <= '14 days'),
  CONSTRAINT slots_seats_check CHECK (0 <= seats_held AND seats_held <= seats_left AND seats_left <= capacity),
  UNIQUE (id, starts_at, ends_at)
);
CREATE UNIQUE INDEX slots_rule_occurrence_key ON slots (package_id, rule_starts_at)
  WHERE status <> 'retired';
CREATE INDEX ON slots (package_id, starts_at);
CREATE INDEX ON slots (guide_id, starts_at);
CREATE INDEX slots_occupied_index ON slots USING gist (guide_id, tstzrange(starts_at, ends_at))
  WHERE is_occupied;

CREATE TABLE time_blocks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL CHECK (ends_at > starts_at),
  reason text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL
);
CREATE INDEX ON time_blocks (guide_id, ends_at);

-- Every slot with its availability to clients at the given time. PostgreSQL inlines the function,
-- so a caller's WHERE clause uses the indexes of slots.
CREATE FUNCTION slot_availability(at_time timestamptz)
RETURNS TABLE (
  id uuid, package_id uuid, guide_id uuid, starts_at timestamptz, ends_at timestamptz,
  time_zone text, local_date date, local_time text, local_end_date date, local_end_time text,
  status text, block_reason text, is_on_sale boolean, is_private boolean, is_overlapped boolean,
  is_time_blocked boolean, is_occupied boolean, capacity int, seats_left int, seats_held int,
  seats_available int, unavailable_reason text
)
LANGUAGE sql STABLE AS $$
  SELECT slots.id, slots.package_id, slots.guide_id, slots.starts_at, slots.ends_at,
    slots.time_zone, slots.local_date,
    to_char(slots.starts_at AT TIME ZONE slots.time_zone, 'HH24:MI'),
    (slots.ends_at AT TIME ZONE slots.time_zone)::date,
    to_char(slots.ends_at AT TIME ZONE slots.time_zone, 'HH24:MI'),
    slots.status, slots.block_reason, slots.is_on_sale, slots.is_private, slots.is_overlapped,
    slots.is_time_blocked, slots.is_occupied, slots.capacity, slots.seats_left, slots.seats_held,
    CASE WHEN availability.reason IS NULL THEN slots.seats_open ELSE 0 END,
    availability.reason
  FROM slots
  JOIN packages ON packages.id = slots.package_id
  JOIN guide_profiles ON guide_profiles.user_id = slots.guide_id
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
