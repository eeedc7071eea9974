// Names for the rows that pass between queries, services and serializers. Each lists the columns
// that rules read; the migrations have the rest.

/**
 * A row of `bookings`.
 * @typedef {object} BookingRow
 * @property {string} id
 * @property {string} guide_id
 * @property {string | null} client_id Null when the client has no account.
 * @property {string} slot_id
 * @property {Date} starts_at
 * @property {Date} ends_at
 * @property {'app' | 'outside'} source The sales channel.
 * @property {'pending' | 'confirmed' | 'declined' | 'cancelled' | 'completed'} lifecycle_status
 * @property {string | null} end_reason
 * @property {Date | number} upcoming_until The end, or -Infinity for a booking that is over.
 * @property {number} party_size
 * @property {import('./bookings/priceItems.js').PriceItem[]} items They sum to the total.
 * @property {number} amount_cents The total.
 * @property {number} paid_cents
 * @property {number} refunded_cents
 * @property {number} refund_pending_cents
 * @property {number} refund_owed_cents Promised to the client, and not on its way.
 * @property {number} waived_cents
 * @property {number} written_off_cents The part of `waived_cents` that can become due again.
 * @property {number} due_cents
 * @property {number} tip_cents Outside every other amount.
 * @property {number} tip_refund_owed_cents The part of the tips whose card refund failed.
 */

/**
 * A row of SELECT_BOOKINGS: a booking with its local times, package, guide, review and payments.
 * @typedef {BookingRow & { checkout_state: string | null, time_zone: string, local_date: string,
 *   local_time: string, review_id: string | null, accepts_cards: boolean,
 *   payment_pending_cents: number, payments: object[] }} BookingDetailRow
 */

/**
 * A row of `slot_availability`.
 * @typedef {object} SlotRow
 * @property {string} id
 * @property {string} package_id
 * @property {string} guide_id
 * @property {Date} starts_at
 * @property {Date} ends_at
 * @property {'open' | 'blocked' | 'cancelled' | 'retired'} status
 * @property {number} capacity
 * @property {number} seats_left The capacity less the booked seats.
 * @property {number} seats_held The seats of requests and captures in progress.
 * @property {number} seats_available What a client can book now.
 * @property {string | null} unavailable_reason
 */

/**
 * A row of `checkouts`.
 * @typedef {object} CheckoutRow
 * @property {string} id
 * @property {string} guide_id
 * @property {'open' | 'awaiting_approval' | 'capturing' | 'captured' | 'voiding' | 'closed'} state
 * @property {Date} deadline_at When the current state times out.
 * @property {string | null} booking_id The existing booking that it pays; null for a new one.
 * @property {'trip' | 'tip'} purpose
 * @property {number} amount_cents What the card is charged.
 * @property {number | null} total_cents A new booking's total.
 * @property {string | null} gateway_payment_id
 */

export {};
