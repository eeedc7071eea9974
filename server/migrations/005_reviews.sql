-- Up Migration

CREATE TABLE reviews (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  author_id uuid NOT NULL REFERENCES users CHECK (author_id <> guide_id),
  rating int NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL DEFAULT '',
  reply_text text,
  replied_at timestamptz,
  -- Set when the operator hides the review.
  hidden_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON reviews (guide_id, created_at, id);
CREATE INDEX reviews_rating_index ON reviews (guide_id, rating, created_at, id)
  WHERE hidden_at IS NULL;
CREATE INDEX ON reviews (author_id);

-- An invite by phone number looks for the guide's booking with that number.
CREATE INDEX bookings_client_phone_index ON bookings (guide_id, client_phone)
  WHERE lifecycle_status = 'completed';

CREATE TABLE review_invites (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  token_hash text NOT NULL UNIQUE,
  -- An email address or a phone number; empty when the guide passes the link on by other means.
  sent_to text NOT NULL,
  expires_at timestamptz NOT NULL,
  used boolean NOT NULL DEFAULT false,
  -- Set when a newer invite replaces this one.
  revoked_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON review_invites (booking_id);
CREATE UNIQUE INDEX review_invites_current_key ON review_invites (booking_id)
  WHERE revoked_at IS NULL;

CREATE TABLE endorsements (
  endorser_id uuid NOT NULL REFERENCES guide_profiles,
  endorsee_id uuid NOT NULL REFERENCES guide_profiles CHECK (endorsee_id <> endorser_id),
  created_at timestamptz NOT NULL,
  PRIMARY KEY (endorser_id, endorsee_id)
);
CREATE INDEX ON endorsements (endorsee_id, created_at);
