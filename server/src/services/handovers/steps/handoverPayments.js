// What a handover adds to the steps of its checkout. Each runs under both guides' locks.

import { listChangedTerms } from '../../../domain/bookings/terms.js';
import {
  getCurrentState,
  getHandoverRole,
  restateOffer,
} from '../../../domain/handovers/handovers.js';
import { getRefundableCents } from '../../../domain/payments/balances.js';
import { findBooking } from '../../../queries/bookings/bookings.js';
import { findHandover, updateHandover } from '../../../queries/handovers/handovers.js';
import { cancelConfirmedBooking } from '../../bookings/steps/bookingEndings.js';
import { startRefund } from '../../payments/steps/refunds.js';
import { endHandover, getNotificationData } from './handoverEndings.js';

/** Returns why the authorized checkout must be voided, or null. `offer` is from findSlotOffer. */
export async function findHandoverRefusalReason({ clock }, transaction, offer, checkout) {
  const handover = await findHandover(transaction, checkout.handover_id);
  const isClient = getHandoverRole(handover, checkout.client_id) === 'client';
  if (!isClient || getCurrentState(handover, clock.now()) !== 'accepted') return 'handover_changed';
  const changedTerms = listChangedTerms(restateOffer(offer, handover), checkout.terms_version);
  return changedTerms.length > 0 ? 'terms_changed' : null;
}

async function refundOriginalBooking(context, transaction, handover) {
  const booking = await findBooking(transaction, handover.booking_id);
  const refundCents = getRefundableCents(booking);
  if (booking.lifecycle_status === 'confirmed') {
    await cancelConfirmedBooking(context, transaction, booking, {
      transition: 'hand_over',
      refundCents,
      notificationData: getNotificationData(handover),
    });
  } else if (refundCents > 0) {
    // It was cancelled during the capture, with less than the refund that the client was promised.
    const refund = { amountCents: refundCents, reason: 'cancellation' };
    await startRefund(context, transaction, booking.id, refund);
  }
}

/**
 * Ends the hold of a checkout that has just been captured, before its booking takes the seats.
 * Returns false when that booking cannot replace the original one, and must be refunded.
 */
export async function releaseHandoverHold(context, transaction, handoverId) {
  const handover = await findHandover(transaction, handoverId);
  const isSlotCancelled = handover.slot_status === 'cancelled';
  // After a long outage, the outcome of a capture can arrive once the original trip is over.
  if (isSlotCancelled || handover.booking_status === 'completed') {
    const reason = isSlotCancelled ? 'slot_changed' : 'expired';
    await endHandover(context, transaction, handover, { reason });
    return false;
  }
  await updateHandover(transaction, handoverId, { state: 'completed' });
  return true;
}

/** Cancels the original booking with a full refund, now that the new one is confirmed. */
export async function completeHandover(context, transaction, handoverId, newBookingId) {
  const handover = await updateHandover(transaction, handoverId, { new_booking_id: newBookingId });
  await refundOriginalBooking(context, transaction, handover);
}
