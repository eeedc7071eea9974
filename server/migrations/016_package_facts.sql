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
