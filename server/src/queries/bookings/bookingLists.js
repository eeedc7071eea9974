import { queryRows } from '../../database/rows.js';
import { createParameters } from '../../database/statements.js';
import { createSearchCondition } from '../clients/contactSearch.js';
import { MAX_SLOT_DURATION } from '../schedule/slotAvailability.js';

const USER_COLUMNS_BY_ROLE = { client: 'client_id', guide: 'guide_id' };

// This means `upcoming_until > now`, with which the planner would count the range twice, expect few
// rows, and sort them all. The other two conditions only select and narrow an index.
const IS_UPCOMING = `
  greatest(upcoming_until, parameters.now) <> parameters.now
  AND isfinite(upcoming_until) AND starts_at > parameters.now - ${MAX_SLOT_DURATION}`;
const HAS_ENDED_STATUS = "upcoming_until = '-infinity'";
const AWAITS_COMPLETION = "upcoming_until > '-infinity' AND upcoming_until <= parameters.now";

// A section has the rows of all its `conditions`, each of which is one range of an index.
const SECTIONS = {
  pending: { conditions: ["lifecycle_status = 'pending'"], sortColumn: 'expires_at', order: 'ASC' },
  upcoming: { conditions: [IS_UPCOMING], sortColumn: 'starts_at', order: 'ASC' },
  past: {
    conditions: [HAS_ENDED_STATUS, AWAITS_COMPLETION],
    sortColumn: 'starts_at',
    order: 'DESC',
  },
};

/**
 * Lists the `id`, `section` and `sort_value` of one section of a user's bookings. `after` is
 * `[sort_value, id]`, and `search` is from parseContactSearch. It is planned for each request, since
 * users differ a thousandfold in rows.
 * @param {keyof typeof SECTIONS} section
 */
export async function listBookingSection(connection, section, filter) {
  const { role, userId, status, search, clientRecordId, now, after = [], limit } = filter;
  const { conditions, sortColumn, order } = SECTIONS[section];
  const [sortValue, bookingId] = after;
  const { values, bind } = createParameters();
  const filters = [
    `${USER_COLUMNS_BY_ROLE[role]} = ${bind(userId, 'uuid')}`,
    "end_reason IS DISTINCT FROM 'import_undone'",
    createSearchCondition(bind, search),
    status && `status = ${bind(status, 'text')}`,
    clientRecordId && `client_record_id = ${bind(clientRecordId, 'uuid')}`,
    bookingId &&
      `(${sortColumn}, id) ${order === 'ASC' ? '>' : '<'}
       (${bind(sortValue, 'timestamptz')}, ${bind(bookingId, 'uuid')})`,
  ];
  const pageClause = `ORDER BY sort_value ${order}, id ${order} LIMIT ${bind(limit, 'int')}`;
  const queries = conditions.map(
    (condition) => `(
      SELECT id, ${sortColumn} AS sort_value
      FROM bookings, (SELECT ${bind(now, 'timestamptz')} AS now) parameters
      WHERE ${[condition, ...filters].filter(Boolean).join(' AND ')} ${pageClause})`,
  );
  const text = `SELECT * FROM (${queries.join(' UNION ALL ')}) section_rows ${pageClause}`;
  const rows = await queryRows(connection, text, values);
  return rows.map((row) => ({ ...row, section }));
}
