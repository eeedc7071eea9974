import { queryRows } from '../../database/rows.js';
import { parseBookingSearch } from '../../domain/bookings/bookingSearch.js';
import { MAX_SLOT_DURATION } from '../schedule/slotAvailability.js';

const USER_COLUMNS_BY_ROLE = { client: 'client_id', guide: 'guide_id' };

// The starts_at bound only narrows the index scan.
const IS_UPCOMING = `
  upcoming_until > parameters.now AND starts_at > parameters.now - ${MAX_SLOT_DURATION}`;

const foldText = (text) => `replace(replace(lower(unaccent(${text})), '''', ''), '-', '')`;

// $4 is the words, $8 the reference and $9 the phone's digits. A short word would match most emails
// and titles, so it must be in the name or start the email.
const MATCHES_SEARCH = `
  strpos(replace(reference, '-', ''), $8) > 0 OR strpos(client_phone, $9) > 0 OR NOT EXISTS (
    SELECT FROM unnest(
      ARRAY(SELECT lower(word) FROM unnest($4) word),
      ARRAY(SELECT ${foldText('word')} FROM unnest($4) word)
    ) words (word, folded_word)
    WHERE strpos(${foldText('client_name')}, folded_word) = 0
      AND NOT starts_with(coalesce(client_email, ''), word)
      AND (length(word) < 4 OR (strpos(coalesce(client_email, ''), word) = 0
        AND strpos(${foldText('package_title')}, folded_word) = 0)))`;

const SECTIONS = {
  pending: { condition: "lifecycle_status = 'pending'", sortColumn: 'expires_at', order: 'ASC' },
  upcoming: { condition: IS_UPCOMING, sortColumn: 'starts_at', order: 'ASC' },
  past: { condition: `NOT (${IS_UPCOMING})`, sortColumn: 'starts_at', order: 'DESC' },
};

/**
 * Lists the `id`, `section` and `sort_value` of one section of a user's bookings. `after` is
 * `[sort_value, id]`. It is planned for each request, since users differ a thousandfold in rows.
 * @param {keyof typeof SECTIONS} section
 */
export async function listBookingSection(connection, section, filter) {
  const { role, userId, status, searchText, clientRecordId, now, after = [], limit } = filter;
  const { condition, sortColumn, order } = SECTIONS[section];
  const search = parseBookingSearch(searchText ?? '');
  const [sortValue, bookingId] = after;
  const rows = await queryRows(
    connection,
    `SELECT id, ${sortColumn} AS sort_value
     FROM bookings, (SELECT $2::timestamptz AS now) parameters
     WHERE ${USER_COLUMNS_BY_ROLE[role]} = $1 AND ${condition}
       AND ($3::text IS NULL OR status = $3)
       AND ($10::uuid IS NULL OR client_record_id = $10)
       AND end_reason IS DISTINCT FROM 'import_undone'
       AND (cardinality($4::text[]) = 0 OR ${MATCHES_SEARCH})
       AND ($5::timestamptz IS NULL OR (${sortColumn}, id) ${order === 'ASC' ? '>' : '<'} ($5, $6))
     ORDER BY ${sortColumn} ${order}, id ${order} LIMIT $7`,
    [
      userId,
      now,
      status,
      search.words,
      sortValue,
      bookingId,
      limit,
      search.reference,
      search.phoneDigits,
      clientRecordId,
    ],
  );
  return rows.map((row) => ({ ...row, section }));
}
