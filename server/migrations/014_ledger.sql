-- Up Migration

-- Payment links ------------------------------------------------------------------------------

CREATE TABLE payment_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  currency char(3) NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON payment_requests (booking_id);

-- A token is stored hashed, so the guide's copy and each email have their own.
CREATE TABLE payment_links (
  token_hash text PRIMARY KEY,
  payment_request_id uuid NOT NULL REFERENCES payment_requests
);

-- Checkouts ----------------------------------------------------------------------------------

-- A checkout pays for a new booking, whose slot and terms it holds, or for the existing one in
-- booking_id. amount_cents is what the card is charged, and total_cents the new booking's total.
ALTER TABLE checkouts
  ADD COLUMN sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  ADD COLUMN total_cents int,
  ADD COLUMN deposit_percent int NOT NULL DEFAULT 100,
  ADD COLUMN booking_id uuid REFERENCES bookings,
  ADD COLUMN purpose text NOT NULL DEFAULT 'trip' CHECK (purpose IN ('trip', 'tip')),
  ADD COLUMN payment_request_id uuid REFERENCES payment_requests,
  ALTER COLUMN client_id DROP NOT NULL,
  ALTER COLUMN slot_id DROP NOT NULL,
  ALTER COLUMN slot_starts_at DROP NOT NULL,
  ALTER COLUMN party_size DROP NOT NULL,
  ALTER COLUMN unit_price_cents DROP NOT NULL,
  ALTER COLUMN pricing_unit DROP NOT NULL,
  ALTER COLUMN booking_mode DROP NOT NULL,
  ALTER COLUMN cancellation_cutoff_hours DROP NOT NULL;
UPDATE checkouts SET total_cents = amount_cents;
ALTER TABLE checkouts ADD CONSTRAINT checkouts_subject_check CHECK (
  CASE
    WHEN booking_id IS NOT NULL THEN slot_id IS NULL
    ELSE num_nulls(client_id, slot_id, slot_starts_at, party_size, total_cents, unit_price_cents,
      pricing_unit, booking_mode, cancellation_cutoff_hours) = 0
  END
);
CREATE INDEX ON checkouts (booking_id) WHERE booking_id IS NOT NULL;
CREATE INDEX checkouts_rejected_index ON checkouts (guide_id, created_at)
  WHERE close_reason = 'amount_rejected';

-- The ledger ---------------------------------------------------------------------------------

ALTER TABLE payments DISABLE TRIGGER USER;
DROP INDEX payments_app_charge_key;
DROP INDEX payments_guide_id_created_at_sequence_number_source_kind_am_idx;

ALTER TABLE payments
  ADD COLUMN method text CHECK (method IN ('card', 'cash', 'transfer', 'other')),
  ADD COLUMN purpose text NOT NULL DEFAULT 'trip' CHECK (purpose IN ('trip', 'tip')),
  -- When the money moved. For a row that the guide dated, it is noon on paid_on.
  ADD COLUMN paid_at timestamptz,
  ADD COLUMN paid_on date,
  -- A card charge refers to its checkout, and a card refund to its charge.
  ADD COLUMN checkout_id uuid UNIQUE REFERENCES checkouts,
  ADD COLUMN charge_id uuid REFERENCES payments,
  -- A correction takes back a row that should not count. It has the opposite kind and the same date.
  ADD COLUMN corrected_payment_id uuid REFERENCES payments,
  ADD COLUMN is_correction boolean GENERATED ALWAYS AS (corrected_payment_id IS NOT NULL) STORED;

UPDATE payments SET
  method = CASE payments.source WHEN 'app' THEN 'card' ELSE 'cash' END,
  paid_at = payments.created_at,
  checkout_id = CASE kind WHEN 'charge' THEN bookings.checkout_id END,
  charge_id = CASE WHEN kind = 'refund' AND payments.source = 'app' THEN (
    SELECT id FROM payments charges WHERE booking_id = bookings.id AND kind = 'charge') END
FROM bookings WHERE bookings.id = payments.booking_id;

CREATE INDEX ON payments (guide_id, paid_at, sequence_number);
CREATE INDEX ON payments (corrected_payment_id) WHERE corrected_payment_id IS NOT NULL;

-- The charges and refunds that happened, each with what its corrections leave of it.
CREATE VIEW net_payments AS
SELECT *, amount_cents - (
    SELECT coalesce(sum(amount_cents), 0) FROM payments corrections
    WHERE corrections.corrected_payment_id = payments.id
  ) AS net_cents
FROM payments WHERE NOT is_correction;

-- Corrections were stored as refunds, but lowered paid_cents. So a booking's corrections are the
-- refunds that sum to its charges less paid_cents. Of several such sets, the earliest is taken.
-- Only a booking's first 16 refunds are tried, which bounds the search.
CREATE TEMP TABLE earlier_corrections ON COMMIT DROP AS
WITH RECURSIVE corrected_bookings AS (
  SELECT booking_id, sum(payments.amount_cents) - paid_cents AS corrected_cents
  FROM payments JOIN bookings ON bookings.id = booking_id
  WHERE kind = 'charge'
  GROUP BY booking_id, paid_cents HAVING sum(payments.amount_cents) > paid_cents
), candidates AS (
  SELECT booking_id, sequence_number, amount_cents,
    row_number() OVER (PARTITION BY booking_id ORDER BY sequence_number) AS ordinal
  FROM payments JOIN corrected_bookings USING (booking_id) WHERE kind = 'refund'
), subsets AS (
  SELECT booking_id, corrected_cents AS remaining_cents, '{}'::bigint[] AS sequence_numbers
  FROM corrected_bookings
  UNION ALL
  SELECT booking_id, remaining_cents - amount_cents, sequence_numbers || sequence_number
  FROM subsets JOIN candidates USING (booking_id)
  WHERE ordinal <= 16 AND amount_cents <= remaining_cents AND sequence_number > ALL (sequence_numbers)
)
SELECT DISTINCT ON (booking_id) sequence_numbers FROM subsets
WHERE remaining_cents = 0 ORDER BY booking_id, sequence_numbers;

-- Each correction takes back the newest charges before it, with one row for each.
DO $$
DECLARE
  correction payments;
  charge record;
  part_cents int;
BEGIN
  FOR correction IN
    SELECT * FROM payments
    WHERE sequence_number IN (SELECT unnest(sequence_numbers) FROM earlier_corrections)
    ORDER BY sequence_number
  LOOP
    DELETE FROM payments WHERE id = correction.id;
    FOR charge IN
      SELECT * FROM net_payments
      WHERE booking_id = correction.booking_id AND kind = 'charge' AND net_cents > 0
        AND sequence_number < correction.sequence_number
      ORDER BY sequence_number DESC
    LOOP
      EXIT WHEN correction.amount_cents = 0;
      part_cents := least(correction.amount_cents, charge.net_cents);
      INSERT INTO payments (id, sequence_number, booking_id, guide_id, source, kind, method,
        amount_cents, currency, corrected_payment_id, paid_at, created_at)
      OVERRIDING SYSTEM VALUE
      VALUES (correction.id, correction.sequence_number, charge.booking_id, charge.guide_id,
        charge.source, 'refund', charge.method, part_cents, charge.currency, charge.id,
        charge.paid_at, correction.created_at);
      correction.id := gen_random_uuid();
      correction.amount_cents := correction.amount_cents - part_cents;
    END LOOP;
  END LOOP;
END $$;

ALTER TABLE payments ALTER COLUMN method SET NOT NULL, ALTER COLUMN paid_at SET NOT NULL;
ALTER TABLE payments ENABLE TRIGGER USER;

-- Card refunds -------------------------------------------------------------------------------

ALTER TABLE refunds
  ADD COLUMN charge_id uuid REFERENCES payments,
  -- One refund of a booking has a row for each charge that it takes from.
  ADD COLUMN group_id uuid NOT NULL DEFAULT gen_random_uuid(),
  ADD COLUMN reason text NOT NULL DEFAULT 'goodwill'
    CHECK (reason IN ('goodwill', 'cancellation', 'change')),
  ADD COLUMN succeeded_at timestamptz,
  -- Of a failed refund that succeeded after all: the part that the guide had settled another way.
  ADD COLUMN duplicate_cents int NOT NULL DEFAULT 0,
  DROP CONSTRAINT refunds_status_check,
  -- A reversed refund succeeded, and failed later.
  ADD CHECK (status IN ('pending', 'succeeded', 'failed', 'reversed'));

-- A cancellation has no timestamp of its own, so its notification dates it.
UPDATE refunds SET
  charge_id = (SELECT id FROM payments WHERE booking_id = bookings.id AND kind = 'charge'),
  succeeded_at = CASE WHEN refunds.status = 'succeeded' THEN refunds.created_at END,
  reason = CASE
    WHEN lifecycle_status = 'cancelled' AND NOT EXISTS (
      SELECT FROM notifications
      WHERE booking_id = bookings.id AND type = 'booking_cancelled'
        AND created_at > refunds.created_at + interval '10 seconds')
    THEN 'cancellation' ELSE 'goodwill'
  END
FROM bookings WHERE bookings.id = refunds.booking_id;
ALTER TABLE refunds ALTER COLUMN charge_id SET NOT NULL;
CREATE INDEX ON refunds (charge_id);
CREATE INDEX refunds_succeeded_index ON refunds (succeeded_at) WHERE status = 'succeeded';
CREATE INDEX refunds_failed_index ON refunds (created_at) WHERE status = 'failed';

-- A booking's balances -----------------------------------------------------------------------

ALTER TABLE bookings
  ADD COLUMN deposit_percent int NOT NULL DEFAULT 100,
  -- The part of the total that a goodwill refund or a write-off gave up.
  ADD COLUMN waived_cents int NOT NULL DEFAULT 0 CHECK (waived_cents >= 0),
  -- The part of waived_cents that the guide can make due again.
  ADD COLUMN written_off_cents int NOT NULL DEFAULT 0,
  -- Promised to the client and not on its way: a failed card refund, or cash to hand back.
  ADD COLUMN refund_owed_cents int NOT NULL DEFAULT 0 CHECK (refund_owed_cents >= 0),
  ADD COLUMN tip_cents bigint NOT NULL DEFAULT 0,
  -- The part of tip_cents whose card refund failed.
  ADD COLUMN tip_refund_owed_cents bigint NOT NULL DEFAULT 0 CHECK (tip_refund_owed_cents >= 0),
  -- The starts_at for which the balance reminder was sent.
  ADD COLUMN balance_reminded_starts_at timestamptz,
  DROP COLUMN due_cents,
  DROP COLUMN status,
  ADD CHECK (written_off_cents BETWEEN 0 AND waived_cents),
  DROP CONSTRAINT bookings_refund_check,
  -- A refund that was paid twice can take refunded_cents above paid_cents, and tip_cents below 0.
  ADD CONSTRAINT bookings_refund_check
    CHECK (refund_pending_cents + refund_owed_cents <= greatest(paid_cents - refunded_cents, 0));

UPDATE bookings
SET refund_owed_cents = least(refund.amount_cents, paid_cents - refunded_cents - refund_pending_cents)
FROM (SELECT DISTINCT ON (booking_id) * FROM refunds ORDER BY booking_id, sequence_number DESC) refund
WHERE refund.booking_id = bookings.id AND refund.status = 'failed';

UPDATE bookings SET refund_owed_cents = paid_cents - refunded_cents
WHERE source = 'outside' AND end_reason = 'slot_cancelled';

-- Every refund of a booking that stands was goodwill, less what a lower price has absorbed.
UPDATE bookings SET waived_cents = greatest(
  refunded_cents + refund_pending_cents + refund_owed_cents - greatest(paid_cents - amount_cents, 0), 0)
WHERE lifecycle_status IN ('confirmed', 'completed')
  AND refunded_cents + refund_pending_cents + refund_owed_cents > 0;

-- The one definition of the amount due.
ALTER TABLE bookings ADD COLUMN due_cents int GENERATED ALWAYS AS (
  CASE
    WHEN lifecycle_status IN ('confirmed', 'completed')
    THEN greatest(amount_cents - waived_cents
      - (paid_cents - refunded_cents - refund_pending_cents - refund_owed_cents), 0)
    ELSE 0
  END
) STORED, ADD COLUMN status text GENERATED ALWAYS AS (
  CASE
    WHEN refunded_cents = 0 THEN lifecycle_status
    WHEN refunded_cents >= paid_cents THEN 'refunded'
    ELSE 'partially_refunded'
  END
) STORED;
CREATE INDEX bookings_due_index ON bookings (guide_id, starts_at) WHERE due_cents > 0;
CREATE INDEX bookings_balance_reminder_index ON bookings (starts_at)
  WHERE due_cents > 0 AND balance_reminded_starts_at IS DISTINCT FROM starts_at;

-- Sales --------------------------------------------------------------------------------------

TRUNCATE daily_sales;
ALTER TABLE daily_sales ADD COLUMN tip_cents bigint NOT NULL;

-- A correction is subtracted from the figure that holds the row which it takes back.
-- PL/pgSQL keeps the statement's plan, which a SQL function would make again for each payment.
CREATE OR REPLACE FUNCTION add_to_daily_sales(payment payments) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO daily_sales
    (guide_id, local_date, currency, app_cents, outside_cents, refunded_cents, tip_cents)
  SELECT user_id, coalesce(payment.paid_on, (payment.paid_at AT TIME ZONE time_zone)::date),
    payment.currency,
    CASE figure WHEN 'app' THEN received_cents ELSE 0 END,
    CASE figure WHEN 'outside' THEN received_cents ELSE 0 END,
    CASE figure WHEN 'refund' THEN -received_cents ELSE 0 END,
    CASE figure WHEN 'tip' THEN received_cents ELSE 0 END
  FROM guide_profiles, (
    SELECT CASE payment.kind WHEN 'charge' THEN 1 ELSE -1 END * payment.amount_cents AS received_cents,
      CASE
        WHEN payment.purpose = 'tip' THEN 'tip'
        WHEN (payment.kind = 'refund') <> payment.is_correction THEN 'refund'
        ELSE payment.source
      END AS figure
  ) entry
  WHERE user_id = payment.guide_id
  ON CONFLICT (guide_id, local_date, currency) DO UPDATE SET
    app_cents = daily_sales.app_cents + excluded.app_cents,
    outside_cents = daily_sales.outside_cents + excluded.outside_cents,
    refunded_cents = daily_sales.refunded_cents + excluded.refunded_cents,
    tip_cents = daily_sales.tip_cents + excluded.tip_cents;
END
$$;
SELECT count(add_to_daily_sales(payments)) FROM payments;
