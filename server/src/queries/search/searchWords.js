import { queryRows } from '../../database/rows.js';

/**
 * @typedef {object} Spelling One way in which the vocabulary has a typed word.
 * @property {string} word
 * @property {string[]} variants The words of the vocabulary that count as `word`.
 * @property {string} [head] A word that a package must have as well.
 * @property {number} package_count
 * @property {number} headline_count
 */

// The sub-selects around parameters hide their values from the planner, which then reuses one plan.
const TYPED_WORDS_QUERY = `
  SELECT word, word_index, (ts_lexize('english_stem', word))[1] AS stem,
    word || lead(word) OVER (ORDER BY word_index) AS joined_word
  FROM unnest((SELECT split_search_words($1))) WITH ORDINALITY words (word, word_index)`;

/** The Spelling whose variants are the completions (at most $2 + 1) and inflections of `word`. */
function buildSpellingQuery(word) {
  return `
    SELECT ${word} AS word, coalesce(array_agg(known.word), '{}') AS variants,
      coalesce(sum(package_count), 0) AS package_count,
      coalesce(sum(headline_count), 0) AS headline_count
    FROM (
      (SELECT * FROM search_words WHERE word >= ${word} AND word < ${word} || U&'\\+10FFFF'
       ORDER BY word LIMIT (SELECT $2 + 1))
      UNION
      SELECT * FROM search_words WHERE stem = (ts_lexize('english_stem', ${word}))[1]
    ) known`;
}

// The nearest word, when none starts with the typed one or, unless $3, shares its stem.
const CORRECTION_QUERY = `
  SELECT word FROM search_words
  WHERE length(typed.word) >= 4 AND typed.stem IS NOT NULL
    AND ((SELECT $3::boolean) OR NOT EXISTS (SELECT FROM search_words WHERE stem = typed.stem))
    AND NOT coalesce((SELECT min(word) FROM search_words WHERE word >= typed.word) ^@ typed.word, false)
    AND word COLLATE "default" % typed.word AND levenshtein(word, typed.word) <= 2
  ORDER BY levenshtein(word, typed.word), package_count DESC, word LIMIT 1`;

// The most even split of the typed word into two words of the vocabulary, neither a stop word.
const SPLIT_QUERY = `
  SELECT head.word AS head, tail_word AS word, tail.variants,
    least(head.package_count, tail.package_count) AS package_count,
    least(head.headline_count, tail.headline_count) AS headline_count
  FROM generate_series(2, length(typed.word) - 2) head_length,
    substr(typed.word, head_length + 1) tail_word,
    LATERAL (SELECT * FROM search_words WHERE word = left(typed.word, head_length) LIMIT 1) head,
    LATERAL (
      SELECT array_agg(word) AS variants, sum(package_count) AS package_count,
        sum(headline_count) AS headline_count
      FROM search_words
      WHERE head.stem IS NOT NULL AND stem = (ts_lexize('english_stem', tail_word))[1]
    ) tail
  WHERE tail.variants IS NOT NULL
  ORDER BY abs(length(typed.word) - 2 * head_length), head_length LIMIT 1`;

// In the "C" collation of search_words.word, searched_word could not use the index on stem.
const LOOKUP_QUERY = `
  SELECT typed.word, typed.stem IS NULL AS is_stop_word, correction.word AS correction,
    (SELECT to_json(found) FROM (${buildSpellingQuery('searched_word')}) found) AS whole,
    (SELECT to_json(found) FROM (${buildSpellingQuery('typed.joined_word')}) found) AS joined,
    (SELECT to_json(found) FROM (${SPLIT_QUERY}) found) AS split,
    (SELECT reltuples FROM pg_class WHERE oid = 'package_search'::regclass) AS total_package_count
  FROM (${TYPED_WORDS_QUERY}) typed
  LEFT JOIN LATERAL (${CORRECTION_QUERY}) correction ON true
  CROSS JOIN coalesce(correction.word COLLATE "default", typed.word) searched_word
  ORDER BY word_index`;

/**
 * Returns a row for each word of `text`, in order, with its `correction` and three Spellings:
 * `whole` (the word or its correction), `joined` (with the next word) and `split` (or null).
 * `total_package_count` is PostgreSQL's estimate for all packages.
 */
export function lookUpSearchWords(connection, text, { maxVariantCount, correctsInflections }) {
  return queryRows(connection, {
    name: 'look_up_search_words',
    text: LOOKUP_QUERY,
    values: [text, maxVariantCount, correctsInflections],
  });
}

/** Returns a row for each word of `text`, in order. */
export function splitSearchWords(connection, text) {
  return queryRows(connection, {
    name: 'split_search_words',
    text: `SELECT word, stem IS NULL AS is_stop_word FROM (${TYPED_WORDS_QUERY}) typed ORDER BY word_index`,
    values: [text],
  });
}

/** Recounts the vocabulary from package_search, and deletes the words that no package uses. */
export async function rebuildSearchWords(connection) {
  await connection.query(`
    WITH used_words AS MATERIALIZED (
      SELECT word COLLATE "C", all_words.ndoc AS package_count,
        coalesce(headline_words.ndoc, 0) AS headline_count
      FROM ts_stat('SELECT search_vector FROM package_search') all_words
      LEFT JOIN ts_stat('SELECT headline_vector FROM package_search') headline_words USING (word)
    ), deleted_words AS (
      DELETE FROM search_words
      WHERE NOT EXISTS (SELECT FROM used_words WHERE used_words.word = search_words.word)
    )
    INSERT INTO search_words (word, package_count, headline_count)
    SELECT * FROM used_words ORDER BY word
    ON CONFLICT (word) DO UPDATE
    SET package_count = excluded.package_count, headline_count = excluded.headline_count
    WHERE search_words.package_count <> excluded.package_count
      OR search_words.headline_count <> excluded.headline_count`);
}
