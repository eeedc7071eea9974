import { queryRow, queryRows } from '../../database/rows.js';
import { COVER_STORAGE_KEY_COLUMN } from '../catalog/photos.js';
import { createBlockCondition } from '../safety/userBlocks.js';

/**
 * A slot with its availability, and the package's and the guide's terms for booking it.
 * `is_client_blocked` is true when `clientId` and the guide have a block between them.
 */
export function findSlotOffer(connection, slotId, now, clientId = null) {
  return queryRow(connection, {
    name: 'find_slot_offer',
    text: `
      SELECT slots.*, packages.title, packages.category, packages.currency, packages.pricing_unit,
        packages.price_cents, packages.price_name, packages.price_options,
        packages.included_guest_count, packages.extra_guest_cents, packages.deposit_percent,
        packages.booking_mode, packages.cancellation_cutoff_hours, packages.questions,
        packages.lat, packages.lng, packages.meeting_point_name, packages.meeting_point_directions,
        guide_profiles.payout_account_id, users.display_name AS guide_name,
        ${COVER_STORAGE_KEY_COLUMN},
        coalesce(packages.hidden_at, guide_profiles.hidden_at) IS NOT NULL AS is_hidden,
        ${createBlockCondition('$3::uuid', 'slots.guide_id')} AS is_client_blocked
      FROM slot_availability($2) slots
      JOIN packages ON packages.id = slots.package_id
      JOIN guide_profiles ON guide_profiles.user_id = slots.guide_id
      JOIN users ON users.id = slots.guide_id
      WHERE slots.id = $1`,
    values: [slotId, now, clientId],
  });
}

/** The seats that the client has booked or requested in the slot. */
export async function countClientSeats(connection, slotId, clientId) {
  const row = await queryRow(connection, {
    name: 'count_client_seats',
    text: `SELECT coalesce(sum(party_size), 0) AS seat_count FROM bookings
           WHERE slot_id = $1 AND client_id = $2 AND lifecycle_status IN ('pending', 'confirmed')`,
    values: [slotId, clientId],
  });
  return row.seat_count;
}

/** Lists the client's checkouts that may still become a booking, newest first. */
export function listUnbookedCheckouts(connection, clientId) {
  return queryRows(connection, {
    name: 'list_unbooked_checkouts',
    text: `
      SELECT checkouts.*, slots.time_zone FROM checkouts
      JOIN slots ON slots.id = checkouts.slot_id
      WHERE client_id = $1 AND state IN ('open', 'capturing')
        AND NOT EXISTS (SELECT FROM bookings WHERE checkout_id = checkouts.id)
      ORDER BY sequence_number DESC`,
    values: [clientId],
  });
}
