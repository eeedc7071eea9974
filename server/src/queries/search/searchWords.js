import { queryRow, queryRows } from '../../database/rows.js';

/**
 * Returns a row for each word of `text`, in order. It has a `correction` when no word of the
 * vocabulary starts with it or, unless `correctsInflections`, shares its stem. `variants` are the
 * completions (at most `maxVariantCount + 1`) and inflections of the word or its correction, and
 * `package_count` and `headline_count` are their totals. `total_package_count` is PostgreSQL's
 * estimate for all packages.
 */
export function lookUpSearchWords(connection, text, { maxVariantCount, correctsInflections }) {
  // The sub-selects hide the values from the planner, which then reuses one plan.
  return queryRows(connection, {
    name: 'look_up_search_words',
    text: `
      SELECT typed.word, typed_stem IS NULL AS is_stop_word, correction.word AS correction, found.*,
        (SELECT reltuples FROM pg_class WHERE oid = 'package_search'::regclass) AS total_package_count
      FROM unnest((SELECT split_search_words($1))) WITH ORDINALITY typed (word, word_index)
      CROSS JOIN LATERAL (SELECT (ts_lexize('english_stem', typed.word))[1] AS typed_stem) stemmed
      LEFT JOIN LATERAL (
        SELECT word, stem FROM search_words
        WHERE length(typed.word) >= 4 AND typed_stem IS NOT NULL
          AND ((SELECT $3::boolean) OR NOT EXISTS (SELECT FROM search_words WHERE stem = typed_stem))
          AND NOT coalesce((SELECT min(word) FROM search_words WHERE word >= typed.word) ^@ typed.word, false)
          AND word COLLATE "default" % typed.word AND levenshtein(word, typed.word) <= 2
        ORDER BY levenshtein(word, typed.word), package_count DESC, word LIMIT 1
      ) correction ON true
      CROSS JOIN coalesce(correction.word, typed.word) searched_word
      CROSS JOIN LATERAL (
        SELECT coalesce(array_agg(word), '{}') AS variants,
          coalesce(sum(package_count), 0) AS package_count,
          coalesce(sum(headline_count), 0) AS headline_count
        FROM (
          (SELECT word, package_count, headline_count FROM search_words
           WHERE word >= searched_word AND word < searched_word || U&'\\+10FFFF'
           ORDER BY word LIMIT (SELECT $2 + 1))
          UNION
          SELECT word, package_count, headline_count FROM search_words
          WHERE stem = coalesce(correction.stem, typed_stem)
        ) variants
      ) found
      ORDER BY word_index`,
    values: [text, maxVariantCount, correctsInflections],
  });
}

export async function splitSearchWords(connection, text) {
  const row = await queryRow(connection, 'SELECT split_search_words($1) AS words', [text]);
  return row.words;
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
