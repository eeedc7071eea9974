const CLIENT = ['client'];
const GUIDE = ['guide'];
const BOTH = ['client', 'guide'];

/** The `lifecycle_status` of a booking that is not stored yet. */
const NEW = undefined;
const BOOKED = ['confirmed', 'completed'];

const getClientRole = () => 'client';

/**
 * @typedef {object} BookingTransition
 * @property {(string | undefined)[]} from The values of `lifecycle_status` that allow it.
 * @property {string} [to] The new `lifecycle_status`. Without it, the status stays.
 * @property {string} [endReason]
 * @property {string} [notificationType]
 * @property {('client' | 'guide')[]} recipients
 * @property {(booking: object) => 'client' | 'guide'} [getActorRole] Required when the party who
 *   makes the transition is among its `recipients`.
 */

/** @type {Record<string, BookingTransition>} Every way in which a booking's state changes. */
export const BOOKING_TRANSITIONS = {
  request: {
    from: [NEW],
    to: 'pending',
    notificationType: 'booking_requested',
    recipients: BOTH,
    getActorRole: getClientRole,
  },
  confirm: {
    from: [NEW, 'pending'],
    to: 'confirmed',
    notificationType: 'booking_confirmed',
    recipients: BOTH,
    // The client pays for an instant booking, and the guide approves a request.
    getActorRole: (booking) => (isNewBooking(booking) ? 'client' : 'guide'),
  },
  record_upcoming: {
    from: [NEW, ...BOOKED],
    to: 'confirmed',
    notificationType: 'booking_confirmed',
    recipients: CLIENT,
  },
  record_past: { from: [NEW, ...BOOKED], to: 'completed', recipients: [] },
  reschedule: {
    from: ['pending', 'confirmed'],
    notificationType: 'booking_rescheduled',
    recipients: CLIENT,
  },
  change_by_guide: { from: ['confirmed'], notificationType: 'booking_changed', recipients: CLIENT },
  change_by_client: {
    from: ['confirmed'],
    notificationType: 'booking_changed',
    recipients: BOTH,
    getActorRole: getClientRole,
  },
  complete: {
    from: ['confirmed'],
    to: 'completed',
    notificationType: 'review_prompt',
    recipients: CLIENT,
  },

  decline: {
    from: ['pending'],
    to: 'declined',
    endReason: 'declined',
    notificationType: 'request_declined',
    recipients: CLIENT,
  },
  decline_with_slot: {
    from: ['pending'],
    to: 'declined',
    endReason: 'slot_cancelled',
    notificationType: 'request_declined',
    recipients: CLIENT,
  },
  expire: {
    from: ['pending'],
    to: 'declined',
    endReason: 'expired',
    notificationType: 'request_expired',
    recipients: BOTH,
  },
  fail_payment: {
    from: ['pending'],
    to: 'declined',
    endReason: 'payment_failed',
    notificationType: 'payment_failed',
    recipients: BOTH,
  },
  withdraw: {
    from: ['pending'],
    to: 'cancelled',
    endReason: 'withdrawn',
    notificationType: 'request_withdrawn',
    recipients: GUIDE,
  },

  cancel_by_guide: {
    from: ['confirmed'],
    to: 'cancelled',
    endReason: 'cancelled_by_guide',
    notificationType: 'booking_cancelled',
    recipients: CLIENT,
  },
  cancel_by_client: {
    from: ['confirmed'],
    to: 'cancelled',
    endReason: 'cancelled_by_client',
    notificationType: 'booking_cancelled',
    recipients: BOTH,
    getActorRole: getClientRole,
  },
  hand_over: {
    from: ['confirmed'],
    to: 'cancelled',
    endReason: 'handed_over',
    notificationType: 'booking_handed_over',
    recipients: BOTH,
    getActorRole: getClientRole,
  },
  cancel_with_slot: {
    from: ['confirmed'],
    to: 'cancelled',
    endReason: 'slot_cancelled',
    notificationType: 'booking_cancelled',
    recipients: CLIENT,
  },
  undo_import: { from: BOOKED, to: 'cancelled', endReason: 'import_undone', recipients: [] },
};

export function isNewBooking(booking) {
  return booking.lifecycle_status === NEW;
}

/** A failure is a programming error: ACTION_RULES refuses users first. */
export function assertTransitionAllowed({ lifecycle_status: status }, name) {
  if (!BOOKING_TRANSITIONS[name].from.includes(status)) {
    throw new Error(`transition ${name} is not allowed from lifecycle_status ${status}`);
  }
}

export function isUpcoming(booking, now) {
  return booking.upcoming_until > now;
}
