-- Up Migration

-- items is [{kind, option_id, name, quantity, unit_price_cents}], and sums to the total.
ALTER TABLE checkouts
  ADD COLUMN items jsonb,
  -- The terms that the client saw, which are checked again before seats are held.
  ADD COLUMN terms_version text;
ALTER TABLE bookings ADD COLUMN items jsonb;

CREATE FUNCTION pg_temp.build_items(pricing_unit text, party_size int, unit_price_cents bigint,
  total_cents int)
RETURNS jsonb LANGUAGE sql AS $$
  SELECT jsonb_agg(items)
  FROM (SELECT CASE pricing_unit WHEN 'group' THEN 1 ELSE party_size END AS unit_count) units,
    LATERAL (
      VALUES (CASE pricing_unit WHEN 'group' THEN 'group' ELSE 'base' END, NULL, '', unit_count,
          unit_price_cents),
        ('adjustment', NULL, '', 1, total_cents - unit_count * unit_price_cents)
    ) items (kind, option_id, name, quantity, unit_price_cents)
  WHERE items.kind <> 'adjustment' OR items.unit_price_cents <> 0
$$;

UPDATE checkouts
SET items = pg_temp.build_items(pricing_unit, party_size, unit_price_cents, amount_cents);
UPDATE bookings
SET items = pg_temp.build_items(pricing_unit, party_size, unit_price_cents, amount_cents);

ALTER TABLE bookings ALTER COLUMN items SET NOT NULL;
DROP FUNCTION pg_temp.build_items;
