-- Up Migration

CREATE TABLE guide_profiles (
  user_id uuid PRIMARY KEY REFERENCES users,
  slug text NOT NULL UNIQUE CHECK (slug ~ '^[a-z0-9-]{3,30}$'),
  bio text NOT NULL DEFAULT '',
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radius_km int NOT NULL CHECK (radius_km > 0),
  area_name text NOT NULL DEFAULT '',
  time_zone text NOT NULL,
  website_url text,
  facebook_url text,
  instagram_url text,
  photo_storage_key text,
  payout_account_id text,
  payouts_enabled boolean NOT NULL DEFAULT false,
  rating_avg numeric(3, 2),
  rating_count int NOT NULL DEFAULT 0,
  -- The rating from app bookings alone. Search ranks by it, since a guide can create outside
  -- bookings at will.
  app_rating_avg numeric(3, 2),
  app_rating_count int NOT NULL DEFAULT 0,
  endorsement_count int NOT NULL DEFAULT 0,
  link_shared_at timestamptz,
  -- The last local date for which the extension job generated the guide's slots.
  slots_generated_through date,
  -- Set when the operator hides the guide, or the account is suspended or deleted.
  hidden_at timestamptz,
  created_at timestamptz NOT NULL
);

-- Every slug that a guide has had, the current one included. Former slugs redirect.
CREATE TABLE guide_slugs (
  slug text PRIMARY KEY,
  guide_id uuid NOT NULL REFERENCES guide_profiles
);
CREATE INDEX ON guide_slugs (guide_id);

CREATE TABLE packages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  guide_id uuid NOT NULL REFERENCES guide_profiles,
  title text NOT NULL,
  category text NOT NULL,
  keywords text[] NOT NULL DEFAULT '{}',
  description text NOT NULL DEFAULT '',
  duration_min int NOT NULL CHECK (duration_min BETWEEN 1 AND 20160),
  price_cents int NOT NULL CHECK (price_cents >= 0),
  currency char(3) NOT NULL,
  pricing_unit text NOT NULL DEFAULT 'person' CHECK (pricing_unit IN ('person', 'group')),
  capacity int NOT NULL CHECK (capacity BETWEEN 1 AND 500),
  booking_mode text NOT NULL CHECK (booking_mode IN ('instant', 'request')),
  min_lead_time_min int NOT NULL DEFAULT 0 CHECK (min_lead_time_min >= 0),
  cancellation_cutoff_hours int NOT NULL DEFAULT 24 CHECK (cancellation_cutoff_hours >= 0),
  -- lat and lng are the meeting point's pin.
  lat float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
  meeting_point_name text NOT NULL DEFAULT '',
  meeting_point_directions text NOT NULL DEFAULT '',
  equipment_notes text NOT NULL DEFAULT '',
  active boolean NOT NULL DEFAULT true,
  -- Set when the operator hides the package.
  hidden_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON packages (guide_id, created_at);

-- The photo with the lowest position is the package's cover. A duplicated package shares its
-- source's storage keys.
CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  package_id uuid NOT NULL REFERENCES packages,
  storage_key text NOT NULL,
  position int NOT NULL,
  UNIQUE (package_id, position) DEFERRABLE
);

CREATE TABLE schedule_rules (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  package_id uuid NOT NULL REFERENCES packages,
  -- 0 is Sunday.
  weekday int NOT NULL CHECK (weekday BETWEEN 0 AND 6),
  start_time time NOT NULL,
  -- -infinity for a rule without a first date.
  valid_from date NOT NULL,
  valid_to date CHECK (valid_to >= valid_from)
);
CREATE INDEX ON schedule_rules (package_id);
