SELECT pg_advisory_xact_lock(hashtext('fake_gateway'));

CREATE SCHEMA IF NOT EXISTS fake_gateway;

CREATE TABLE IF NOT EXISTS fake_gateway.accounts (
  id text PRIMARY KEY DEFAULT 'acct_' || gen_random_uuid(),
  idempotency_key text NOT NULL UNIQUE,
  email text NOT NULL,
  payouts_enabled boolean NOT NULL DEFAULT false,
  return_url text
);

CREATE TABLE IF NOT EXISTS fake_gateway.payments (
  id text PRIMARY KEY DEFAULT 'pay_' || gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  idempotency_key text NOT NULL UNIQUE,
  account_id text NOT NULL REFERENCES fake_gateway.accounts,
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  currency text NOT NULL,
  description text NOT NULL,
  return_url text NOT NULL,
  status text NOT NULL DEFAULT 'open',
  decline_reason text,
  authorization_expires_at timestamptz
);

CREATE TABLE IF NOT EXISTS fake_gateway.refunds (
  id text PRIMARY KEY DEFAULT 're_' || gen_random_uuid(),
  payment_id text NOT NULL REFERENCES fake_gateway.payments,
  idempotency_key text NOT NULL,
  amount_cents int NOT NULL CHECK (amount_cents > 0),
  status text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX IF NOT EXISTS refunds_payment_index ON fake_gateway.refunds (payment_id);
