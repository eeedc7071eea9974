import { queryRows } from '../../database/rows.js';
import { PAYMENT_PENDING_COLUMN } from '../payments/payments.js';
import {
  CLIENT_JOINS,
  DETAIL_COLUMNS,
  GUIDE_JOINS,
  OWN_COLUMNS,
  PACKAGE_COLUMNS,
} from './bookingColumns.js';

// The sub-select hides the number of ids from the planner, which then reuses one plan.
const ANY_ID = 'ANY((SELECT $1::uuid[])::uuid[])';

/**
 * LATERAL joins the package and the guide once for each slot, instead of for each booking. Sorting
 * before the other joins lets the first rows be parsed while PostgreSQL builds the rest.
 */
function selectSlotBookings(columns) {
  return `
    SELECT slot_bookings.* FROM slots
    JOIN packages ON packages.id = slots.package_id
    ${GUIDE_JOINS}
    CROSS JOIN LATERAL (
      SELECT ${columns}
      FROM (SELECT * FROM bookings WHERE slot_id = slots.id ORDER BY created_at, id) bookings
      ${CLIENT_JOINS}
      ORDER BY bookings.created_at, bookings.id
    ) slot_bookings
    WHERE slots.id = ${ANY_ID}`;
}

/**
 * Lists the slots' bookings in every lifecycle status, each slot's oldest first.
 * @returns {Promise<import('../../domain/rowTypes.js').BookingDetailRow[]>}
 */
export function listSlotBookings(connection, slotIds) {
  return queryRows(connection, {
    name: 'list_slot_bookings',
    text: selectSlotBookings(DETAIL_COLUMNS),
    values: [slotIds],
  });
}

/** Like listSlotBookings, without the columns that only repeat the slot and the package. */
export function listGuestListBookings(connection, slotIds) {
  return queryRows(connection, {
    name: 'list_guest_list_bookings',
    text: selectSlotBookings(OWN_COLUMNS),
    values: [slotIds],
  });
}

/** Lists the columns that listGuestListBookings leaves out of each package's bookings. */
export function listBookingPackages(connection, packageIds) {
  return queryRows(connection, {
    name: 'list_booking_packages',
    text: `SELECT ${PACKAGE_COLUMNS} FROM packages ${GUIDE_JOINS} WHERE packages.id = ${ANY_ID}`,
    values: [packageIds],
  });
}

/** Like listSlotBookings, with only the columns that the agenda shows or counts. */
export function listSlotBookingSummaries(connection, slotIds) {
  return queryRows(connection, {
    name: 'list_slot_booking_summaries',
    text: `
      SELECT id, slot_id, source, status, lifecycle_status, end_reason, is_review_only, attendance,
        client_name, party_size, currency, amount_cents, waived_cents, paid_cents, due_cents,
        ${PAYMENT_PENDING_COLUMN}
      FROM bookings WHERE slot_id = ${ANY_ID}
      ORDER BY slot_id, created_at, id`,
    values: [slotIds],
  });
}
