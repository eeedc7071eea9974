-- Up Migration

ALTER TABLE packages
  -- 0 admits every age.
  ADD COLUMN min_age int NOT NULL DEFAULT 0 CHECK (min_age >= 0),
  ADD COLUMN difficulty text CHECK (difficulty IN ('easy', 'moderate', 'challenging')),
  -- ISO 639-1 codes.
  ADD COLUMN languages text[] NOT NULL DEFAULT '{}',
  -- From the package's reviews that are not hidden.
  ADD COLUMN rating_avg numeric(3, 2),
  ADD COLUMN rating_count int NOT NULL DEFAULT 0;

-- PostgreSQL refuses a new column with a default here, since get_quality_rank takes the row type.
ALTER TABLE guide_profiles ADD COLUMN served_places text[];
UPDATE guide_profiles SET served_places = '{}';
ALTER TABLE guide_profiles ALTER served_places SET DEFAULT '{}', ALTER served_places SET NOT NULL;

ALTER TABLE package_search
  ADD COLUMN min_age int DEFAULT 0,
  ADD COLUMN difficulty text,
  ADD COLUMN languages text[] DEFAULT '{}';

-- The candidates of a rare difficulty or language.
CREATE INDEX ON package_search (difficulty) WHERE difficulty IS NOT NULL;
CREATE INDEX ON package_search USING gin (languages) WITH (fastupdate = off);

CREATE OR REPLACE VIEW package_cards AS
SELECT
  packages.id,
  packages.title,
  packages.category,
  packages.price_cents,
  packages.currency,
  packages.pricing_unit,
  packages.price_name,
  packages.price_options,
  packages.included_guest_count,
  packages.extra_guest_cents,
  packages.duration_min,
  packages.capacity,
  packages.booking_mode,
  packages.lat,
  packages.lng,
  users.display_name AS guide_name,
  guide_profiles.slug AS guide_slug,
  guide_profiles.area_name,
  -- A package without reviews shows the rating of its guide.
  coalesce(packages.rating_avg, guide_profiles.rating_avg) AS rating_avg,
  coalesce(nullif(packages.rating_count, 0), guide_profiles.rating_count) AS rating_count
FROM packages
JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
JOIN users ON users.id = packages.guide_id;

CREATE OR REPLACE VIEW package_search_source AS
SELECT
  packages.id,
  packages.guide_id,
  packages.category,
  packages.capacity,
  packages.lat,
  packages.lng,
  to_location(packages.lat, packages.lng) AS location,
  get_quality_rank(guide_profiles) AS quality_rank,
  guide_profiles.payouts_enabled,
  make_interval(mins => packages.min_lead_time_min) AS min_lead_time,
  (SELECT storage_key FROM photos WHERE package_id = packages.id ORDER BY position LIMIT 1)
    AS photo_storage_key,
  to_json(cards) AS card,
  -- What `sort` compares.
  cards.currency,
  cards.pricing_unit,
  cards.price_cents,
  cards.included_guest_count,
  cards.extra_guest_cents,
  cards.rating_avg,
  cards.rating_count,
  array_to_string(split_search_words(packages.title), ' ') AS normalized_title,
  to_search_vector(headline) AS headline_vector,
  to_search_vector(concat_ws(' ', headline, users.display_name, guide_profiles.area_name,
    array_to_string(guide_profiles.served_places, ' '), packages.description)) AS search_vector,
  packages.min_age,
  packages.difficulty,
  packages.languages
FROM packages
JOIN guide_profiles ON guide_profiles.user_id = packages.guide_id
JOIN users ON users.id = packages.guide_id
-- With a plain join, a plan made for small tables would build every card for each row.
CROSS JOIN LATERAL (SELECT * FROM package_cards WHERE id = packages.id LIMIT 1) cards
CROSS JOIN concat_ws(' ', packages.title, packages.category, array_to_string(packages.keywords, ' '))
  headline
WHERE packages.active AND packages.hidden_at IS NULL AND guide_profiles.hidden_at IS NULL;

CREATE OR REPLACE VIEW guide_search_source AS
SELECT
  users.id,
  to_location(lat, lng) AS location,
  radius_km,
  -- A box around the guide's circle. A chord is never longer than its arc.
  cube_enlarge(to_location(lat, lng), radius_km / 6371.0, 3) AS area_box,
  get_quality_rank(guide_profiles) AS quality_rank,
  photo_storage_key,
  (SELECT to_json(guide_cards) FROM guide_cards WHERE id = users.id) AS card,
  to_search_vector(
    concat_ws(' ', display_name, slug, area_name, array_to_string(served_places, ' '))
  ) AS search_vector
FROM guide_profiles
JOIN users ON users.id = guide_profiles.user_id
WHERE hidden_at IS NULL;

DROP TRIGGER refresh_search ON guide_profiles;
CREATE CONSTRAINT TRIGGER refresh_search
  AFTER INSERT OR DELETE OR UPDATE OF slug, lat, lng, radius_km, area_name, served_places,
    photo_storage_key, payouts_enabled, rating_avg, rating_count, app_rating_avg, app_rating_count,
    hidden_at
  ON guide_profiles
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION handle_guide_search_change('user_id');

-- The trigger would take one advisory lock for each guide, and exhaust the lock table.
ALTER TABLE packages DISABLE TRIGGER refresh_search;
UPDATE packages SET rating_avg = ratings.average, rating_count = ratings.count
FROM (
  SELECT package_id, avg(rating) AS average, count(*)
  FROM reviews JOIN bookings ON bookings.id = reviews.booking_id
  WHERE reviews.hidden_at IS NULL GROUP BY package_id
) ratings
WHERE ratings.package_id = packages.id;
ALTER TABLE packages ENABLE TRIGGER refresh_search;

-- Only the rated packages differ from their stored rows.
SELECT refresh_package_search(ARRAY(SELECT id FROM packages WHERE rating_count > 0));
