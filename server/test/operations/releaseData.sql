-- Data at the schema of release 2047c8b (migrations 001 to 010), as that release wrote it on
-- 1 February 2027. Each booking is named for its history. Add rows for what a new migration changes.

INSERT INTO users (email, display_name, roles, created_at) VALUES
  ('nora@trailhand.test', 'Nora Lind', '{guide}', '2027-01-01'),
  ('jo@trailhand.test', 'Jo Park', '{client}', '2027-01-01');

INSERT INTO guide_profiles (user_id, slug, bio, lat, lng, radius_km, time_zone, payout_account_id,
  payouts_enabled, created_at)
SELECT id, 'nora', '', 48.41, -114.34, 50, 'America/Denver', 'acct_release', true, '2027-01-01'
FROM users WHERE email = 'nora@trailhand.test';
INSERT INTO guide_slugs (slug, guide_id) SELECT slug, user_id FROM guide_profiles;

INSERT INTO packages (guide_id, title, description, category, duration_min, price_cents, currency,
  capacity, booking_mode, lat, lng, created_at)
SELECT user_id, 'Emerald Lake by kayak', '', 'paddling', 180, 5000, 'USD', 30, 'instant', 48.41,
  -114.34, '2027-01-01'
FROM guide_profiles;

INSERT INTO slots (package_id, guide_id, starts_at, ends_at, time_zone, capacity, seats_left, seats_held)
SELECT id, guide_id, '2027-02-06T16:00Z', '2027-02-06T19:00Z', 'America/Denver', 30, 14, 2
FROM packages;

CREATE TEMP TABLE release_bookings AS
SELECT gen_random_uuid() AS id, * FROM (VALUES
  ('card', 'app', 'confirmed', 10000, 10000, 0),
  ('partial refund', 'app', 'confirmed', 10000, 10000, 3000),
  ('failed refund', 'app', 'confirmed', 10000, 10000, 0),
  ('pending request', 'app', 'pending', 10000, 0, 0),
  ('cash', 'outside', 'confirmed', 10000, 4000, 0),
  ('correction', 'outside', 'confirmed', 20000, 0, 0),
  ('correction and refund', 'outside', 'confirmed', 10000, 6000, 1000),
  ('correction of two payments', 'outside', 'confirmed', 10000, 2000, 0),
  ('refund and lower price', 'outside', 'confirmed', 5000, 10000, 5000)
) plans (name, source, lifecycle_status, amount_cents, paid_cents, refunded_cents);

INSERT INTO checkouts (id, client_id, guide_id, slot_id, slot_starts_at, party_size, amount_cents,
  currency, unit_price_cents, pricing_unit, package_title, booking_mode, cancellation_cutoff_hours,
  state, deadline_at, payout_account_id, gateway_payment_id, created_at)
SELECT plans.id, users.id, slots.guide_id, slots.id, slots.starts_at, 2, amount_cents, 'USD', 5000,
  'person', 'Emerald Lake by kayak',
  CASE lifecycle_status WHEN 'pending' THEN 'request' ELSE 'instant' END, 24,
  CASE lifecycle_status WHEN 'pending' THEN 'awaiting_approval' ELSE 'captured' END,
  '2027-02-03T10:00Z', 'acct_release', 'pay_' || name, '2027-02-01T10:00Z'
FROM release_bookings plans, slots, users
WHERE source = 'app' AND users.email = 'jo@trailhand.test';

INSERT INTO bookings (id, reference, guide_id, package_id, slot_id, starts_at, ends_at, source,
  checkout_id, payment_intent_id, client_id, client_name, package_title, party_size, amount_cents,
  currency, unit_price_cents, pricing_unit, cancellation_cutoff_hours, paid_cents, refunded_cents,
  lifecycle_status, expires_at, created_at)
SELECT plans.id, 'TH-' || upper(left(plans.id::text, 6)), slots.guide_id, package_id, slots.id,
  starts_at, ends_at, source, checkouts.id, gateway_payment_id, client_id, name,
  'Emerald Lake by kayak', 2, plans.amount_cents, 'USD', 5000, 'person', 24, paid_cents,
  refunded_cents, lifecycle_status, CASE lifecycle_status WHEN 'pending' THEN deadline_at END,
  '2027-02-01T10:00Z'
FROM release_bookings plans CROSS JOIN slots LEFT JOIN checkouts ON checkouts.id = plans.id;

-- A correction was a refund row that lowered paid_cents instead of raising refunded_cents.
INSERT INTO payments (booking_id, guide_id, source, kind, amount_cents, currency, external_id, created_at)
SELECT bookings.id, guide_id, source, kind, cents, 'USD', external_id, paid_at::timestamptz
FROM (VALUES
  ('card', 'charge', 10000, 'pay_card', '2027-01-20T18:00Z'),
  ('partial refund', 'charge', 10000, 'pay_partial refund', '2027-01-20T18:01Z'),
  ('partial refund', 'refund', 3000, 're_partial refund', '2027-01-21T18:00Z'),
  ('failed refund', 'charge', 10000, 'pay_failed refund', '2027-01-20T18:02Z'),
  ('cash', 'charge', 4000, NULL, '2027-01-20T18:03Z'),
  ('correction', 'charge', 20000, NULL, '2027-01-20T18:04Z'),
  ('correction', 'refund', 20000, NULL, '2027-01-22T18:00Z'),
  ('correction and refund', 'charge', 10000, NULL, '2027-01-20T18:05Z'),
  ('correction and refund', 'refund', 1000, NULL, '2027-01-21T18:01Z'),
  ('correction and refund', 'refund', 4000, NULL, '2027-01-22T18:01Z'),
  ('correction of two payments', 'charge', 5000, NULL, '2027-01-20T18:06Z'),
  ('correction of two payments', 'charge', 5000, NULL, '2027-01-21T18:02Z'),
  ('correction of two payments', 'refund', 8000, NULL, '2027-01-22T18:02Z'),
  ('refund and lower price', 'charge', 10000, NULL, '2027-01-20T18:07Z'),
  ('refund and lower price', 'refund', 5000, NULL, '2027-01-21T18:03Z')
) entries (name, kind, cents, external_id, paid_at)
JOIN bookings ON client_name = name
ORDER BY paid_at;

INSERT INTO refunds (booking_id, amount_cents, status, created_at)
SELECT bookings.id, cents, refund_status, '2027-01-21T18:00Z'
FROM (VALUES ('partial refund', 3000, 'succeeded'), ('failed refund', 8000, 'failed'))
  entries (name, cents, refund_status)
JOIN bookings ON client_name = name;

-- A second package on three Mondays at 09:00: one slot was moved, one cancelled with its day, and
-- one given its own capacity.
WITH hike AS (
  INSERT INTO packages (guide_id, title, category, duration_min, price_cents, currency, capacity,
    booking_mode, lat, lng, created_at)
  SELECT user_id, 'Ridge hike', 'hiking', 60, 5000, 'USD', 8, 'instant', 48.41, -114.34, '2027-01-01'
  FROM guide_profiles
  RETURNING *
), rule AS (
  INSERT INTO schedule_rules (package_id, weekday, start_time, valid_from, valid_to)
  SELECT id, 1, '09:00', '2027-03-01', '2027-03-15' FROM hike
)
INSERT INTO slots (package_id, guide_id, starts_at, ends_at, rule_starts_at, time_zone, status,
  is_edited, capacity, seats_left)
SELECT id, guide_id, starts_at, starts_at + interval '1 hour', rule_starts_at, 'America/Denver',
  status, is_edited, slot_capacity, slot_capacity
FROM hike, (VALUES
  (timestamptz '2027-03-01T20:00Z', timestamptz '2027-03-01T16:00Z', 'open', true, 8),
  ('2027-03-08T16:00Z', '2027-03-08T16:00Z', 'cancelled', false, 8),
  ('2027-03-08T22:00Z', NULL, 'cancelled', false, 8),
  ('2027-03-15T15:00Z', '2027-03-15T15:00Z', 'open', true, 2)
) slots (starts_at, rule_starts_at, status, is_edited, slot_capacity);

INSERT INTO reviews (guide_id, booking_id, author_id, rating, created_at)
SELECT guide_id, id, client_id, 4, '2027-02-01T10:00Z' FROM bookings WHERE client_name = 'card';

-- A second guide, whose group trip lasted two hours until it was shortened to one. The slots are in
-- 2099, because one backfill compares them with the wall clock.
INSERT INTO users (email, display_name, roles, created_at)
VALUES ('sam@trailhand.test', 'Sam Hale', '{guide}', '2027-01-01');
INSERT INTO guide_profiles (user_id, slug, lat, lng, radius_km, time_zone, payout_account_id,
  payouts_enabled, slots_generated_through, created_at)
SELECT id, 'sam', 48.41, -114.34, 50, 'America/Denver', 'acct_sam', true, '2027-05-02', '2027-01-01'
FROM users WHERE email = 'sam@trailhand.test';
INSERT INTO guide_slugs (slug, guide_id) SELECT slug, user_id FROM guide_profiles WHERE slug = 'sam';
INSERT INTO packages (guide_id, title, category, duration_min, price_cents, pricing_unit, currency,
  capacity, booking_mode, lat, lng, created_at)
SELECT user_id, 'Drift boat', 'fishing', 60, 10000, 'group', 'USD', 12, 'instant', 48.41, -114.34,
  '2027-01-01'
FROM guide_profiles WHERE slug = 'sam';

CREATE TEMP TABLE drift_slots AS
SELECT gen_random_uuid() AS id, packages.id AS package_id, guide_id, plans.*,
  starts_at + make_interval(hours => hour_count) AS ends_at
FROM packages, (VALUES
  ('booked', timestamptz '2099-01-05T16:00Z', 2, 'open', true, 2),
  ('blocked', '2099-01-06T16:00Z', 2, 'blocked', true, 12),
  ('during the blocked one', '2099-01-06T17:00Z', 1, 'open', true, 12),
  ('emptied', '2099-01-07T16:00Z', 1, 'open', false, 12),
  ('in checkout', '2099-01-08T16:00Z', 1, 'open', true, 12)
) plans (name, starts_at, hour_count, status, is_on_sale, seats_left)
WHERE category = 'fishing';
INSERT INTO slots (id, package_id, guide_id, starts_at, ends_at, rule_starts_at, time_zone, status,
  is_on_sale, capacity, seats_left)
SELECT id, package_id, guide_id, starts_at, ends_at, CASE WHEN is_on_sale THEN starts_at END,
  'America/Denver', status, is_on_sale, 12, seats_left
FROM drift_slots;

INSERT INTO checkouts (client_id, guide_id, slot_id, slot_starts_at, party_size, amount_cents,
  currency, unit_price_cents, pricing_unit, package_title, booking_mode, cancellation_cutoff_hours,
  state, deadline_at, payout_account_id, gateway_payment_id, created_at)
SELECT users.id, guide_id, drift_slots.id, starts_at, 2, 10000, 'USD', 10000, 'group', 'Drift boat',
  'instant', 24, state, '2027-02-02', 'acct_sam', 'pay_' || state, '2027-02-01'
FROM (VALUES ('booked', 'captured'), ('in checkout', 'open')) plans (name, state)
JOIN drift_slots USING (name), users WHERE email = 'jo@trailhand.test';

INSERT INTO bookings (reference, guide_id, package_id, slot_id, starts_at, ends_at, source,
  checkout_id, client_id, client_name, client_email, client_phone, package_title, party_size,
  amount_cents, currency, unit_price_cents, pricing_unit, cancellation_cutoff_hours, paid_cents,
  refunded_cents, lifecycle_status, end_reason, created_at)
SELECT 'TH-SAM' || day, drift_slots.guide_id, package_id, drift_slots.id, starts_at, ends_at, source,
  checkouts.id, client_id, plans.name, email, phone, 'Drift boat', 2, 10000, 'USD', 10000, 'group', 24,
  paid_cents, refunded_cents, CASE WHEN end_reason IS NULL THEN 'confirmed' ELSE 'cancelled' END,
  end_reason, date '2027-01-01' + day
FROM (VALUES
  (1, 'Jo by card', 'app', 'jo@trailhand.test', NULL, 10000, 10000, 'cancelled_by_guide'),
  (2, 'Jo by phone', 'outside', 'jo@trailhand.test', NULL, 0, 0, NULL),
  (3, 'Eli', 'outside', 'eli@example.com', '+14065550101', 0, 0, NULL),
  (4, 'Eli Moss', 'outside', 'eli@example.com', NULL, 0, 0, NULL),
  (5, 'Never emailed', 'outside', 'ida@example.com', NULL, 0, 0, NULL),
  (6, 'Former guest', 'outside', NULL, NULL, 0, 0, NULL),
  (7, 'Rained off', 'outside', NULL, NULL, 4000, 0, 'slot_cancelled')
) plans (day, name, source, email, phone, paid_cents, refunded_cents, end_reason)
JOIN drift_slots ON drift_slots.name = 'booked'
LEFT JOIN checkouts ON source = 'app' AND gateway_payment_id = 'pay_captured';

-- "Jo by card" got 30.00 back as goodwill on 21 January, and the rest with the cancellation on the 25th.
INSERT INTO payments (booking_id, guide_id, source, kind, amount_cents, currency, created_at)
SELECT bookings.id, guide_id, source, kind, cents, 'USD', paid_at
FROM (VALUES
  ('Rained off', 'charge', 4000, timestamptz '2027-01-20T18:00Z'),
  ('Jo by card', 'charge', 10000, '2027-01-20T18:01Z'),
  ('Jo by card', 'refund', 3000, '2027-01-21T18:00Z'),
  ('Jo by card', 'refund', 7000, '2027-01-25T18:00Z')
) entries (name, kind, cents, paid_at)
JOIN bookings ON client_name = name
ORDER BY paid_at;
INSERT INTO refunds (booking_id, amount_cents, status, created_at)
SELECT booking_id, payments.amount_cents, 'succeeded', payments.created_at
FROM payments JOIN bookings ON bookings.id = booking_id
WHERE client_name = 'Jo by card' AND kind = 'refund';

INSERT INTO notifications (user_id, recipient_role, type, booking_id, booking_snapshot, created_at)
SELECT client_id, 'client', type, id, '{}', sent_at
FROM (VALUES
  ('Jo by card', 'booking_cancelled', timestamptz '2027-01-25T18:00Z'),
  ('Eli', 'booking_confirmed', '2027-01-04T18:00Z'),
  ('Eli Moss', 'booking_confirmed', '2027-01-05T18:00Z'),
  ('Former guest', 'booking_confirmed', '2027-01-07T18:00Z')
) entries (name, type, sent_at)
JOIN bookings ON client_name = name;

INSERT INTO reviews (guide_id, booking_id, author_id, rating, hidden_at, created_at)
SELECT guide_id, bookings.id, users.id, rating, hidden_at, '2027-02-01T10:00Z'
FROM (VALUES ('Jo by phone', 5, NULL), ('Eli', 1, timestamptz '2027-02-01T11:00Z'))
  entries (name, rating, hidden_at)
JOIN bookings ON client_name = name, users WHERE email = 'jo@trailhand.test';
