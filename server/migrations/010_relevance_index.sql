-- Up Migration

-- The first 32 bits of an id, as a number that orders like the id. GiST cannot order by a uuid.
CREATE FUNCTION get_id_prefix(id uuid) RETURNS bigint
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ('x' || left(id::text, 8))::bit(32)::bigint;

-- Returns packages best rated first, as the distance of their rank from 0, and tests a search's
-- words and filters without reading the table. Many guides share a rank, and the next two columns
-- group their packages so that a scan skips most pages. Every rank meets the predicate: it keeps the
-- planner from choosing this index for a query without that order, which would read all of it.
CREATE INDEX package_search_relevance_index ON package_search USING gist (
  quality_rank, category, point(lng, lat), get_id_prefix(id), capacity, headline_vector,
  search_vector
) WHERE quality_rank >= 0;

-- The number of packages that have the word in their headline.
ALTER TABLE search_words ADD COLUMN headline_count int NOT NULL DEFAULT 0;
UPDATE search_words SET headline_count = ndoc
FROM ts_stat('SELECT headline_vector FROM package_search') headline_words
WHERE headline_words.word = search_words.word;
