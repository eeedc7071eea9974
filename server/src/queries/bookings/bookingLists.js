import { queryRows } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { createSearchCondition } from '../clients/contactSearch.js';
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
 * `[sort_value, id]`, and `search` is from parseContactSearch. It is planned for each request, since
 * users differ a thousandfold in rows.
 * @param {keyof typeof SECTIONS} section
 */
export async function listBookingSection(connection, section, filter) {
  const { role, userId, status, search, clientRecordId, now, after = [], limit } = filter;
  const { condition, sortColumn, order } = SECTIONS[section];
  const [sortValue, bookingId] = after;
  const { values, bind } = createParameters();
  const conditions = [
    `${USER_COLUMNS_BY_ROLE[role]} = ${bind(userId, 'uuid')}`,
    condition,
    "end_reason IS DISTINCT FROM 'import_undone'",
    createSearchCondition(bind, search),
    status && `status = ${bind(status, 'text')}`,
    clientRecordId && `client_record_id = ${bind(clientRecordId, 'uuid')}`,
    bookingId &&
      `(${sortColumn}, id) ${order === 'ASC' ? '>' : '<'}
       (${bind(sortValue, 'timestamptz')}, ${bind(bookingId, 'uuid')})`,
  ];
  const rows = await queryRows(
    connection,
    `SELECT id, ${sortColumn} AS sort_value
     FROM bookings, (SELECT ${bind(now, 'timestamptz')} AS now) parameters
     WHERE ${conditions.filter(Boolean).join(' AND ')}
     ORDER BY ${sortColumn} ${order}, id ${order} LIMIT ${bind(limit, 'int')}`,
    values,
  );
  return rows.map((row) => ({ ...row, section }));
}
