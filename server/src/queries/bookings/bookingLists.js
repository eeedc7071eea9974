import { queryRows } from '../../database/rows.js';
import { MAX_SLOT_DURATION } from '../schedule/slotAvailability.js';

const USER_COLUMNS_BY_ROLE = { client: 'client_id', guide: 'guide_id' };

// The starts_at bound only narrows the index scan.
const IS_UPCOMING = `
  upcoming_until > parameters.now AND starts_at > parameters.now - ${MAX_SLOT_DURATION}`;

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
  const { role, userId, status, searchText, now, after = [], limit } = filter;
  const { condition, sortColumn, order } = SECTIONS[section];
  const [sortValue, bookingId] = after;
  const rows = await queryRows(
    connection,
    `SELECT id, ${sortColumn} AS sort_value
     FROM bookings, (SELECT $2::timestamptz AS now) parameters
     WHERE ${USER_COLUMNS_BY_ROLE[role]} = $1 AND ${condition}
       AND ($3::text IS NULL OR status = $3)
       AND ($4::text IS NULL OR reference = upper($4)
         OR strpos(lower(unaccent(client_name)), lower(unaccent($4))) > 0)
       AND ($5::timestamptz IS NULL OR (${sortColumn}, id) ${order === 'ASC' ? '>' : '<'} ($5, $6))
     ORDER BY ${sortColumn} ${order}, id ${order} LIMIT $7`,
    [userId, now, status, searchText, sortValue, bookingId, limit],
  );
  return rows.map((row) => ({ ...row, section }));
}
