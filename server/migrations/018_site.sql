-- Up Migration

-- One row for each email to a client. The hash covers the token and the address that it was sent
-- to, so a link stops working when the booking's email changes or is erased.
CREATE TABLE booking_links (
  booking_id uuid NOT NULL REFERENCES bookings ON DELETE CASCADE,
  token_hash text NOT NULL,
  PRIMARY KEY (booking_id, token_hash)
);

-- What a browser has typed into a package's checkout form on the site.
CREATE TABLE checkout_drafts (
  token_hash text NOT NULL,
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  fields jsonb NOT NULL,
  -- The account that was signed in when it was last saved.
  user_id uuid REFERENCES users,
  -- The address of the latest sign-in code, and when it was sent.
  code_email text,
  code_sent_at timestamptz,
  -- Part of the checkout's idempotency key. It is replaced once that checkout has ended.
  attempt_id uuid NOT NULL DEFAULT gen_random_uuid(),
  checkout_id uuid REFERENCES checkouts ON DELETE SET NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (token_hash, package_id)
);
