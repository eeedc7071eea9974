-- Up Migration

-- The ledger summed by day in the guide's time zone, so that the cost of Sales depends on the
-- length of the range and not on the number of payments. Only the triggers below write it.
CREATE TABLE daily_sales (
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  local_date date NOT NULL,
  currency char(3) NOT NULL,
  app_cents bigint NOT NULL,
  outside_cents bigint NOT NULL,
  refunded_cents bigint NOT NULL,
  PRIMARY KEY (guide_id, local_date, currency)
);

CREATE FUNCTION add_to_daily_sales(payment payments) RETURNS void LANGUAGE sql AS $$
  INSERT INTO daily_sales (guide_id, local_date, currency, app_cents, outside_cents, refunded_cents)
  SELECT user_id, (payment.created_at AT TIME ZONE time_zone)::date, payment.currency,
    CASE WHEN payment.kind = 'charge' AND payment.source = 'app' THEN payment.amount_cents ELSE 0 END,
    CASE WHEN payment.kind = 'charge' AND payment.source = 'outside' THEN payment.amount_cents ELSE 0 END,
    CASE WHEN payment.kind = 'refund' THEN payment.amount_cents ELSE 0 END
  FROM guide_profiles WHERE user_id = payment.guide_id
  ON CONFLICT (guide_id, local_date, currency) DO UPDATE SET
    app_cents = daily_sales.app_cents + excluded.app_cents,
    outside_cents = daily_sales.outside_cents + excluded.outside_cents,
    refunded_cents = daily_sales.refunded_cents + excluded.refunded_cents
$$;

CREATE FUNCTION count_new_payment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM add_to_daily_sales(NEW);
  RETURN NULL;
END
$$;
CREATE TRIGGER payments_daily_sales AFTER INSERT ON payments
  FOR EACH ROW EXECUTE FUNCTION count_new_payment();

-- A new time zone moves the boundaries between days.
CREATE FUNCTION rebuild_daily_sales() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM daily_sales WHERE guide_id = NEW.user_id;
  PERFORM add_to_daily_sales(payments) FROM payments WHERE guide_id = NEW.user_id;
  RETURN NULL;
END
$$;
CREATE TRIGGER guide_profiles_daily_sales AFTER UPDATE OF time_zone ON guide_profiles
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION rebuild_daily_sales();
