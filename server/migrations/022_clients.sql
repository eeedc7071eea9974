-- Up Migration

CREATE TABLE imports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'committed', 'undone')),
  file_name text NOT NULL,
  -- The file's cells, and the guide's choices and fixes. Only a draft keeps them.
  sheets json,
  settings jsonb,
  booking_count int NOT NULL DEFAULT 0,
  client_count int NOT NULL DEFAULT 0,
  -- The bookings that had changed, and so outlived the undo.
  kept_booking_count int NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  committed_at timestamptz
);
CREATE INDEX ON imports (guide_id, sequence_number);

-- A guide's own record of a client.
CREATE TABLE client_records (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  -- Set only once the account has booked or written to the guide.
  user_id uuid REFERENCES users,
  name text NOT NULL,
  search_name text NOT NULL,
  email text,
  -- The addresses of the records that were merged into this one. They still match it.
  merged_emails text[] NOT NULL DEFAULT '{}',
  phone text,
  note text NOT NULL DEFAULT '',
  -- The import that created it, until the guide edits it.
  import_id uuid REFERENCES imports ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (user_id, guide_id),
  UNIQUE (guide_id, email)
);
CREATE INDEX ON client_records (guide_id, phone);
CREATE INDEX client_records_merged_index ON client_records (guide_id) WHERE merged_emails <> '{}';
CREATE INDEX ON client_records (import_id) WHERE import_id IS NOT NULL;

CREATE FUNCTION set_client_search_name() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.search_name := normalize_search_text(NEW.name);
  RETURN NEW;
END
$$;
CREATE TRIGGER client_records_search_name BEFORE INSERT OR UPDATE OF name ON client_records
  FOR EACH ROW EXECUTE FUNCTION set_client_search_name();

ALTER TABLE bookings
  ADD COLUMN client_record_id uuid,
  -- How an outside booking arrived: 'phone', 'walk_up' or a reseller's name.
  ADD COLUMN channel text NOT NULL DEFAULT '',
  ADD COLUMN sends_reminders boolean NOT NULL DEFAULT true,
  ADD COLUMN import_id uuid REFERENCES imports ON DELETE SET NULL,
  -- A hash of the imported row's package, start and name, which recognizes it after a move.
  ADD COLUMN import_row_key text,
  -- A hash of the booking as it was imported. Undo takes back only those that still have it.
  ADD COLUMN import_state_hash text;

-- Existing clients -----------------------------------------------------------------------------

-- A client is an account, else an email, else a name with a phone number.
CREATE TEMP TABLE client_contacts ON COMMIT DROP AS
WITH contacts AS (
  SELECT id AS booking_id, guide_id, client_id AS user_id, client_name AS name,
    client_email AS email, client_phone AS phone, created_at
  FROM bookings WHERE client_name <> 'Former guest'
), accounts AS (
  SELECT DISTINCT guide_id, user_id, users.email FROM contacts JOIN users ON users.id = user_id
)
SELECT contacts.booking_id, contacts.guide_id, contacts.name, contacts.email, contacts.phone,
  contacts.created_at, coalesce(contacts.user_id, accounts.user_id) AS user_id,
  md5(contacts.guide_id || coalesce(contacts.user_id::text, accounts.user_id::text, contacts.email,
    lower(contacts.name) || coalesce(contacts.phone, '')))::uuid AS record_key
FROM contacts
LEFT JOIN accounts ON (accounts.guide_id, accounts.email) = (contacts.guide_id, contacts.email)
WHERE NOT EXISTS (SELECT FROM users WHERE id = contacts.user_id AND deleted_at IS NOT NULL);

CREATE TEMP TABLE new_client_records ON COMMIT DROP AS
SELECT gen_random_uuid() AS id, record_key, guide_id, user_id, min(created_at) AS created_at,
  (array_agg(name ORDER BY created_at DESC))[1] AS name,
  (array_agg(email ORDER BY created_at DESC) FILTER (WHERE email IS NOT NULL))[1] AS email,
  (array_agg(phone ORDER BY created_at DESC) FILTER (WHERE phone IS NOT NULL))[1] AS phone
FROM client_contacts GROUP BY record_key, guide_id, user_id;

INSERT INTO client_records (id, guide_id, user_id, name, email, phone, created_at)
SELECT id, guide_id, user_id, name,
  CASE row_number() OVER (PARTITION BY guide_id, email ORDER BY user_id) WHEN 1 THEN email END,
  phone, created_at
FROM new_client_records;

UPDATE bookings SET client_record_id = new_client_records.id
FROM client_contacts JOIN new_client_records USING (record_key)
WHERE bookings.id = client_contacts.booking_id;

ALTER TABLE bookings
  ADD FOREIGN KEY (client_record_id) REFERENCES client_records ON DELETE SET NULL;
CREATE INDEX ON bookings (client_record_id, starts_at);
CREATE INDEX ON bookings (import_id) WHERE import_id IS NOT NULL;
CREATE INDEX bookings_channel_index ON bookings (guide_id, created_at) WHERE channel <> '';

-- Channel totals -----------------------------------------------------------------------------

-- What each booking with a channel paid on each day in its guide's time zone, less refunds and
-- without tips. A booking is counted once in a range: on the row whose previous_date is before it.
CREATE TABLE channel_sales (
  booking_id uuid NOT NULL REFERENCES bookings,
  guide_id uuid NOT NULL,
  channel text NOT NULL,
  currency char(3) NOT NULL,
  local_date date NOT NULL,
  previous_date date NOT NULL,
  net_cents bigint NOT NULL,
  PRIMARY KEY (booking_id, currency, local_date)
);
CREATE INDEX ON channel_sales (guide_id, local_date)
  INCLUDE (channel, currency, previous_date, net_cents);

-- The only writer of channel_sales.
CREATE FUNCTION rebuild_channel_sales(booking_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF cardinality(booking_ids) = 0 THEN RETURN; END IF;
  DELETE FROM channel_sales WHERE booking_id = ANY(booking_ids);
  INSERT INTO channel_sales
  SELECT bookings.id, bookings.guide_id, channel, net_payments.currency, local_date,
    lag(local_date, 1, '-infinity')
      OVER (PARTITION BY bookings.id, net_payments.currency ORDER BY local_date),
    sum(CASE kind WHEN 'charge' THEN net_cents ELSE -net_cents END)
  FROM bookings
  JOIN guide_profiles ON guide_profiles.user_id = bookings.guide_id
  JOIN net_payments ON net_payments.booking_id = bookings.id
  CROSS JOIN LATERAL (SELECT coalesce(paid_on, (paid_at AT TIME ZONE time_zone)::date) AS local_date) dates
  WHERE bookings.id = ANY(booking_ids) AND channel <> '' AND purpose = 'trip' AND net_cents > 0
  GROUP BY bookings.id, net_payments.currency, local_date;
END
$$;

CREATE FUNCTION update_channel_sales() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  CASE TG_TABLE_NAME
    WHEN 'payments' THEN PERFORM rebuild_channel_sales(ARRAY(
      SELECT booking_id FROM new_payments WHERE source = 'outside'));
    WHEN 'bookings' THEN PERFORM rebuild_channel_sales(ARRAY[NEW.id]);
    WHEN 'guide_profiles' THEN PERFORM rebuild_channel_sales(ARRAY(
      SELECT id FROM bookings WHERE guide_id = NEW.user_id AND channel <> ''));
  END CASE;
  RETURN NULL;
END
$$;
CREATE TRIGGER payments_channel_sales AFTER INSERT ON payments
  REFERENCING NEW TABLE AS new_payments FOR EACH STATEMENT EXECUTE FUNCTION update_channel_sales();
CREATE TRIGGER bookings_channel_sales AFTER UPDATE OF channel ON bookings
  FOR EACH ROW WHEN (OLD.channel <> NEW.channel) EXECUTE FUNCTION update_channel_sales();
CREATE TRIGGER guide_profiles_channel_sales AFTER UPDATE OF time_zone ON guide_profiles
  FOR EACH ROW WHEN (OLD.time_zone <> NEW.time_zone) EXECUTE FUNCTION update_channel_sales();

-- Search -------------------------------------------------------------------------------------

-- A trusted extension, which lets a trigram index start with the guide.
CREATE EXTENSION IF NOT EXISTS btree_gin;

-- Lower case letters and digits only. A generated column requires IMMUTABLE, which holds while
-- unaccent's rules stay the same.
CREATE FUNCTION fold_search_text(input text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
BEGIN
  RETURN coalesce(replace(normalize_search_text(input), ' ', ''), '');
END
$$;

-- The name's pairs of adjacent characters and the email's first pair, each between spaces: 'Joan'
-- and 'me@x.com' give ' jo an oa n me '. A trigram index finds no pair inside a word.
CREATE FUNCTION list_search_pairs(name text, email text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE SET search_path FROM CURRENT AS $$
DECLARE
  folded_name text := left(fold_search_text(name), 100);
BEGIN
  RETURN regexp_replace(folded_name, '..?', ' \&', 'g')
    || regexp_replace(substr(folded_name, 2), '..?', ' \&', 'g')
    || ' ' || left(fold_search_text(email), 2) || ' ';
END
$$;

-- Folded fields with a space between them. queries/clients/contactSearch.js expects the name first
-- and the email second. Folding expands ligatures, so the name is cut to fit a B-tree's entry.
ALTER TABLE client_records ADD COLUMN search_text text GENERATED ALWAYS AS (
  left(fold_search_text(name), 100) || ' ' || fold_search_text(email) || ' ' || coalesce(phone, '')
    || list_search_pairs(name, email)
) STORED;
ALTER TABLE bookings ADD COLUMN search_text text GENERATED ALWAYS AS (
  fold_search_text(client_name) || ' ' || fold_search_text(client_email) || ' '
    || coalesce(client_phone, '') || ' ' || fold_search_text(reference) || ' '
    || fold_search_text(package_title) || list_search_pairs(client_name, client_email)
) STORED;

CREATE INDEX ON client_records (guide_id, search_name, id) INCLUDE (search_text);
CREATE INDEX client_records_search_index ON client_records
  USING gin (guide_id, search_text gin_trgm_ops);
-- A search lists the upcoming bookings first, and these are the smaller part.
CREATE INDEX bookings_upcoming_search_index ON bookings
  USING gin (guide_id, search_text gin_trgm_ops) WHERE isfinite(upcoming_until);
CREATE INDEX bookings_past_search_index ON bookings
  USING gin (guide_id, search_text gin_trgm_ops) WHERE upcoming_until = '-infinity';
