-- Up Migration

-- One attempt to pay for seats. docs/bookings.md describes the states.
CREATE TABLE checkouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  client_id uuid NOT NULL REFERENCES users,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  slot_id uuid NOT NULL REFERENCES slots,
  -- The start that the client saw. A slot that moves during payment is no longer available.
  slot_starts_at timestamptz NOT NULL,
  party_size int NOT NULL CHECK (party_size > 0),
  amount_cents int NOT NULL CHECK (amount_cents >= 0),
  currency char(3) NOT NULL,
  unit_price_cents int NOT NULL,
  pricing_unit text NOT NULL,
  package_title text NOT NULL,
  booking_mode text NOT NULL,
  cancellation_cutoff_hours int NOT NULL,
  contact_note text NOT NULL DEFAULT '',
  client_phone text,
  state text NOT NULL DEFAULT 'open'
    CHECK (state IN ('open', 'awaiting_approval', 'capturing', 'captured', 'voiding', 'closed')),
  -- When the current state times out.
  deadline_at timestamptz NOT NULL,
  close_reason text,
  payout_account_id text,
  gateway_payment_id text,
  checkout_url text,
  created_at timestamptz NOT NULL
);
CREATE INDEX checkouts_unfinished_index ON checkouts (id) WHERE state NOT IN ('captured', 'closed');
CREATE INDEX checkouts_holds_index ON checkouts (slot_id)
  WHERE state IN ('awaiting_approval', 'capturing');
CREATE INDEX ON checkouts (client_id);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reference text NOT NULL,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  package_id uuid NOT NULL REFERENCES packages,
  -- The times are the slot's, kept equal by the foreign key, so that lists can be indexed by them.
  slot_id uuid NOT NULL,
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  source text NOT NULL CHECK (source IN ('app', 'outside')),
  checkout_id uuid UNIQUE REFERENCES checkouts,
  payment_intent_id text,

  client_id uuid REFERENCES users,
  client_name text NOT NULL,
  client_phone text,
  client_email text,
  contact_note text NOT NULL DEFAULT '',

  -- The terms at the time of booking. Later edits of the package do not change them.
  package_title text NOT NULL,
  party_size int NOT NULL CHECK (party_size > 0),
  amount_cents int NOT NULL CHECK (amount_cents >= 0),
  currency char(3) NOT NULL,
  unit_price_cents int NOT NULL,
  pricing_unit text NOT NULL,
  cancellation_cutoff_hours int NOT NULL,

  paid_cents int NOT NULL DEFAULT 0,
  refunded_cents int NOT NULL DEFAULT 0 CHECK (refunded_cents >= 0),
  refund_pending_cents int NOT NULL DEFAULT 0 CHECK (refund_pending_cents >= 0),
  due_cents int GENERATED ALWAYS AS (
    CASE
      WHEN source = 'outside' AND lifecycle_status IN ('confirmed', 'completed')
      THEN greatest(amount_cents - paid_cents, 0)
      ELSE 0
    END
  ) STORED,

  lifecycle_status text NOT NULL
    CHECK (lifecycle_status IN ('pending', 'confirmed', 'declined', 'cancelled', 'completed')),
  status text GENERATED ALWAYS AS (
    CASE
      WHEN refunded_cents = 0 THEN lifecycle_status
      WHEN refunded_cents = paid_cents THEN 'refunded'
      ELSE 'partially_refunded'
    END
  ) STORED,
  end_reason text,
  guide_message text NOT NULL DEFAULT '',
  attendance text CHECK (attendance IN ('checked_in', 'no_show')),

  expires_at timestamptz,
  rescheduled_at timestamptz,
  expiry_warning_sent_at timestamptz,
  -- The starts_at that the last reminder announced, so that a moved booking is reminded again.
  reminded_starts_at timestamptz,
  created_at timestamptz NOT NULL,

  FOREIGN KEY (slot_id, starts_at, ends_at) REFERENCES slots (id, starts_at, ends_at)
    ON UPDATE CASCADE,
  CONSTRAINT bookings_checkout_check CHECK ((source = 'app') = (checkout_id IS NOT NULL)),
  CONSTRAINT bookings_refund_check CHECK (refunded_cents + refund_pending_cents <= paid_cents)
);
CREATE INDEX ON bookings (slot_id);
CREATE INDEX ON bookings (client_id, starts_at, id);
CREATE INDEX ON bookings (guide_id, starts_at, id);
CREATE INDEX bookings_pending_index ON bookings (guide_id, expires_at, id)
  WHERE lifecycle_status = 'pending';
CREATE INDEX bookings_confirmed_index ON bookings (ends_at) WHERE lifecycle_status = 'confirmed';
CREATE INDEX bookings_due_index ON bookings (guide_id, starts_at) WHERE due_cents > 0;

-- Card refunds on their way to the gateway. The id is the gateway's idempotency key.
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON refunds (booking_id);
CREATE INDEX refunds_pending_index ON refunds (id) WHERE status = 'pending';

-- The ledger. amount_cents is positive for both kinds.
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  booking_id uuid NOT NULL REFERENCES bookings,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  source text NOT NULL CHECK (source IN ('app', 'outside')),
  kind text NOT NULL CHECK (kind IN ('charge', 'refund')),
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  currency char(3) NOT NULL,
  external_id text UNIQUE,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payments (booking_id);
CREATE INDEX ON payments (guide_id, created_at, sequence_number)
  INCLUDE (source, kind, amount_cents, currency);
CREATE UNIQUE INDEX payments_app_charge_key ON payments (booking_id)
  WHERE source = 'app' AND kind = 'charge';

CREATE FUNCTION reject_payment_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'payments is append-only: % is not allowed', TG_OP;
END
$$;
CREATE TRIGGER payments_append_only BEFORE UPDATE OR DELETE ON payments
  FOR EACH ROW EXECUTE FUNCTION reject_payment_change();
