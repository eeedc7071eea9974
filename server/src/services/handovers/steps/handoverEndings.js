// The steps that end a handover. Each runs under both guides' locks.

import { updateHandover } from '../../../queries/handovers/handovers.js';
import { queueNotification } from '../../notifications/notifications.js';
import { syncSlotSeats } from '../../schedule/steps/slotSeats.js';

// To whoever cancelled the booking, the end of its handover is their own action.
const ACTOR_ROLES_BY_END_REASON = { cancelled_by_client: 'client', cancelled_by_guide: 'guide' };

export function getNotificationData(handover) {
  return {
    handover_id: handover.id,
    receiver_id: handover.receiver_id,
    party_size: handover.party_size,
    original_trip: handover.original_trip,
    proposed_trip: handover.proposed_trip,
  };
}

/** The subject is the sender rather than the booking, whose emails would name its client. */
export function notifyReceiver(context, transaction, handover, { type, data }) {
  return queueNotification(context, transaction, {
    type,
    recipient: 'guide',
    guideId: handover.sender_id,
    userId: handover.receiver_id,
    data: { ...getNotificationData(handover), ...data },
  });
}

/** Releases the held seats, and tells everyone who knows of the handover except `actorRole`. */
export async function endHandover(context, transaction, handover, { reason, actorRole }) {
  await updateHandover(transaction, handover.id, { state: 'ended', end_reason: reason });
  if (handover.slot_id) await syncSlotSeats(context, transaction, [handover.slot_id]);

  const data = { reason, is_booking_confirmed: handover.booking_status === 'confirmed' };
  const event = {
    type: 'handover_ended',
    bookingId: handover.booking_id,
    actorRole: ACTOR_ROLES_BY_END_REASON[handover.booking_end_reason],
    data: { ...getNotificationData(handover), ...data },
  };
  if (actorRole !== 'sender') {
    await queueNotification(context, transaction, { ...event, recipient: 'guide' });
  }
  if (actorRole !== 'client' && handover.proposed_trip) {
    const clientEvent = { ...event, recipient: 'client', userId: handover.client_user_id };
    await queueNotification(context, transaction, clientEvent);
  }
  if (actorRole !== 'receiver') {
    await notifyReceiver(context, transaction, handover, { type: 'handover_offer_ended', data });
  }
}
