import { insertNotification } from '../queries/notifications.js';

/**
 * Notifies one party to a booking. Call it in the transaction that made the change, after the
 * change, so that the notification describes the booking's new state.
 *
 * | type                 | recipient | data                                    |
 * | -------------------- | --------- | --------------------------------------- |
 * | booking_confirmed    | both      |                                         |
 * | booking_requested    | both      |                                         |
 * | request_declined     | client    | message                                 |
 * | request_expired      | both      |                                         |
 * | request_withdrawn    | guide     |                                         |
 * | request_expiring     | guide     |                                         |
 * | payment_failed       | both      |                                         |
 * | booking_rescheduled  | client    | previous_starts_at, message             |
 * | booking_cancelled    | either    | refund_cents, message                   |
 * | refund_succeeded     | client    | amount_cents                            |
 * | refund_failed        | guide     | amount_cents                            |
 * | guide_message        | client    | message                                 |
 * | booking_reminder     | client    |                                         |
 * | review_prompt        | client    |                                         |
 * | review_received      | guide     | rating                                  |
 * | review_replied       | client    |                                         |
 *
 * @param {{ type: string, bookingId: string, recipient: 'client' | 'guide', data?: object }} event
 */
export async function queueNotification(context, connection, event) {
  await insertNotification(connection, { data: {}, ...event }, context.clock.now());
}
