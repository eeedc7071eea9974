import { queryRows } from '../../database/rows.js';
import { isShortTerm, listSearchReadings } from '../../domain/bookings/bookingSearch.js';

// The index is asked for a term's start only. Endings such as "gmailcom" are in most rows, and
// cost more to look up than they narrow.
const INDEXED_PREFIX_LENGTH = 5;

const NAME = "split_part(search_text, ' ', 1)";
const EMAIL = "split_part(search_text, ' ', 2)";

async function foldSearchWords(connection, searchText) {
  const rows = await queryRows(connection, {
    name: 'fold_search_words',
    text: "SELECT fold_search_text(word) AS word FROM regexp_split_to_table($1, '[\\s,]+') word",
    values: [searchText],
  });
  return rows.map((row) => row.word).filter(Boolean);
}

/** Returns the readings that createSearchCondition takes, or undefined when there is no text. */
export async function parseContactSearch(connection, searchText) {
  if (!searchText?.trim()) return undefined;
  return listSearchReadings(await foldSearchWords(connection, searchText));
}

/** A LIKE pattern that the index serves. A folded term has no punctuation, so needs no escaping. */
function createIndexPattern(term) {
  const characters = [...term];
  // A term shorter than a trigram is looked up in the words that list_search_pairs adds. A
  // space before a pair would add the trigram of its first character, which many more rows have.
  if (characters.length === 1) return `% ${term}%`;
  if (characters.length === 2) return `%${term} %`;
  return `%${characters.slice(0, INDEXED_PREFIX_LENGTH).join('')}%`;
}

function createTermCondition(bind, term) {
  const pattern = createIndexPattern(term);
  const placeholder = bind(term, 'text');
  // The planner takes `> 0` to remove two thirds of the pattern's rows, and `<> 0` almost none.
  const isMatch = isShortTerm(term)
    ? `strpos(${NAME}, ${placeholder}) <> 0 OR starts_with(${EMAIL}, ${placeholder})`
    : `strpos(search_text, ${placeholder}) <> 0`;
  return `search_text LIKE ${bind(pattern, 'text')} AND (${isMatch})`;
}

/** An SQL condition on the `search_text` of bookings or client records. */
export function createSearchCondition(bind, readings) {
  if (!readings) return 'true';
  const conditions = readings.map((terms) =>
    terms.map((term) => createTermCondition(bind, term)).join(' AND '),
  );
  return `(${conditions.join(' OR ') || 'false'})`;
}

/**
 * Merges the search indexes' pending lists into them. Every search reads those lists whole, and a
 * write that fills one would otherwise do the merge itself.
 */
export async function cleanPendingLists(connection) {
  await connection.query(`
    SELECT gin_clean_pending_list('bookings_upcoming_search_index'),
      gin_clean_pending_list('bookings_past_search_index'),
      gin_clean_pending_list('client_records_search_index')`);
}
