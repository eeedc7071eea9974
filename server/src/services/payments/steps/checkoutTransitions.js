// The steps of getCheckoutStep that change the database. Each runs under the guide's lock, and
// may return the updated checkout, which saves its caller a read.

import { waitForPipeline } from '../../../database/transactions.js';
import { getSlotColumns } from '../../../domain/bookings/slotColumns.js';
import { getRequestDeadline } from '../../../domain/payments/checkouts.js';
import { findUser } from '../../../queries/accounts/users.js';
import { findBookingByCheckout } from '../../../queries/bookings/bookings.js';
import { findSlotOffer } from '../../../queries/bookings/offers.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';
import { findSlot } from '../../../queries/schedule/slotAvailability.js';
import { cancelConfirmedBooking, endPendingBooking } from '../../bookings/steps/bookingEndings.js';
import { applyBookingTransition } from '../../bookings/steps/bookingTransitions.js';
import {
  completeHandover,
  findHandoverRefusalReason,
  releaseHandoverHold,
} from '../../handovers/steps/handoverPayments.js';
import { queueNotification } from '../../notifications/notifications.js';
import { syncSlotSeats } from '../../schedule/steps/slotSeats.js';
import { findRefusalReason } from '../checkoutEligibility.js';
import { closePayment, confirmPayment, reservePayment } from './bookingPayments.js';
import { closeCheckout, startCapture, startVoid } from './checkoutStates.js';
import { recordCardCharge } from './ledger.js';

function buildBooking({ clock }, { checkout, slot, client }) {
  return {
    source: 'app',
    checkout_id: checkout.id,
    payment_intent_id: checkout.gateway_payment_id,
    guide_id: slot.guide_id,
    package_id: slot.package_id,
    ...getSlotColumns(slot),
    client_id: client.id,
    client_name: client.display_name || client.email?.split('@')[0] || '',
    client_email: client.email,
    client_phone: checkout.client_phone,
    contact_note: checkout.contact_note,
    answers: checkout.answers,
    package_title: checkout.package_title,
    party_size: checkout.party_size,
    items: checkout.items,
    amount_cents: checkout.total_cents,
    deposit_percent: checkout.deposit_percent,
    currency: checkout.currency,
    unit_price_cents: checkout.unit_price_cents,
    pricing_unit: checkout.pricing_unit,
    cancellation_cutoff_hours: checkout.cancellation_cutoff_hours,
    created_at: clock.now(),
  };
}

async function openRequest(context, transaction, { checkout, slot }, payment) {
  const deadline = getRequestDeadline({
    now: context.clock.now(),
    startsAt: slot.starts_at,
    authorizationExpiresAt: payment.authorizationExpiresAt,
  });
  await updateCheckout(transaction, checkout.id, {
    state: 'awaiting_approval',
    deadline_at: deadline,
  });
  const client = await findUser(transaction, checkout.client_id);
  const booking = buildBooking(context, { checkout, slot, client });
  await applyBookingTransition(context, transaction, booking, 'request', {
    values: { expires_at: deadline },
    notificationData: { charge_cents: checkout.amount_cents },
  });
}

/** Tells a client whose card was accepted that no booking came of it. They may have left the app. */
async function notifyVoided(context, transaction, checkout, reason) {
  const slot = await findSlot(transaction, checkout.slot_id, context.clock.now());
  const { package_title, slot_starts_at: startsAt, amount_cents, currency } = checkout;
  await queueNotification(context, transaction, {
    type: 'checkout_voided',
    recipient: 'client',
    guideId: checkout.guide_id,
    userId: checkout.client_id,
    data: {
      reason,
      handover_id: checkout.handover_id,
      package_id: slot.package_id,
      package_title,
      starts_at: startsAt,
      time_zone: slot.time_zone,
      amount_cents,
      currency,
    },
  });
}

async function holdSeats(context, transaction, checkout, payment) {
  const now = context.clock.now();
  const slot = await findSlotOffer(transaction, checkout.slot_id, now, checkout.client_id);
  const refusalReason = checkout.handover_id
    ? await findHandoverRefusalReason(context, transaction, slot, checkout)
    : await findRefusalReason(transaction, slot, checkout);
  if (refusalReason) {
    await startVoid(transaction, checkout.id, refusalReason);
    await notifyVoided(context, transaction, checkout, refusalReason);
    return;
  }

  if (checkout.booking_mode === 'request') {
    await openRequest(context, transaction, { checkout, slot }, payment);
    return;
  }
  const [newState] = await waitForPipeline([
    startCapture(context, transaction, checkout.id),
    syncSlotSeats(context, transaction, [slot.id]),
  ]);
  return { ...checkout, ...newState };
}

async function abandonCheckout(context, transaction, checkout) {
  await startVoid(transaction, checkout.id, 'checkout_expired');
}

async function abandonNewBookingCheckout(context, transaction, checkout, payment) {
  await abandonCheckout(context, transaction, checkout);
  if (payment.status === 'authorized' && checkout.amount_cents > 0) {
    await notifyVoided(context, transaction, checkout, 'checkout_expired');
  }
}

async function expireRequest(context, transaction, checkout) {
  const booking = await findBookingByCheckout(transaction, checkout.id);
  await endPendingBooking(context, transaction, booking, { transition: 'expire' });
}

async function confirmBooking(context, transaction, checkout) {
  const [slot, client] = await waitForPipeline([
    findSlot(transaction, checkout.slot_id, context.clock.now()),
    findUser(transaction, checkout.client_id),
  ]);
  const { handover_id: handoverId } = checkout;
  const isSlotCancelled = slot.status === 'cancelled';
  const shouldKeepBooking = handoverId
    ? await releaseHandoverHold(context, transaction, handoverId)
    : !isSlotCancelled;
  // A request already has its pending booking; an instant checkout gets its booking here.
  const booking =
    checkout.booking_mode === 'request'
      ? await findBookingByCheckout(transaction, checkout.id)
      : buildBooking(context, { checkout, slot, client });

  const [newState, bookingId] = await waitForPipeline([
    updateCheckout(transaction, checkout.id, { state: 'captured' }),
    applyBookingTransition(context, transaction, booking, 'confirm', {
      values: { expires_at: null },
      writeLedger: (savedBooking) => recordCardCharge(context, transaction, savedBooking, checkout),
      notificationType: shouldKeepBooking ? 'booking_confirmed' : null,
    }),
  ]);

  if (!shouldKeepBooking) {
    const paidBooking = await findBookingByCheckout(transaction, checkout.id);
    await cancelConfirmedBooking(context, transaction, paidBooking, {
      transition: isSlotCancelled ? 'cancel_with_slot' : 'cancel_by_guide',
      refundCents: checkout.amount_cents,
    });
  } else if (handoverId) {
    await completeHandover(context, transaction, handoverId, bookingId);
  }
  return { ...checkout, ...newState };
}

async function closeNewBookingCheckout(context, transaction, checkout) {
  const booking = await findBookingByCheckout(transaction, checkout.id);
  if (booking?.lifecycle_status === 'pending') {
    // After a long outage, a request and its authorization may both have expired.
    const hasExpired =
      checkout.state === 'awaiting_approval' && context.clock.now() >= checkout.deadline_at;
    const transition = hasExpired ? 'expire' : 'fail_payment';
    await endPendingBooking(context, transaction, booking, { transition });
  }
  await closeCheckout(transaction, checkout);
  if (checkout.state !== 'capturing') return;
  await syncSlotSeats(context, transaction, [checkout.slot_id]);
  if (!booking) await notifyVoided(context, transaction, checkout, 'payment_failed');
}

const NEW_BOOKING_TRANSITIONS = {
  hold: holdSeats,
  abandon: abandonNewBookingCheckout,
  expire: expireRequest,
  confirm: confirmBooking,
  close: closeNewBookingCheckout,
};

const EXISTING_BOOKING_TRANSITIONS = {
  hold: reservePayment,
  abandon: abandonCheckout,
  confirm: confirmPayment,
  close: closePayment,
};

/** Returns undefined for a step that calls the gateway instead. */
export function getCheckoutTransition(checkout, step) {
  return (checkout.booking_id ? EXISTING_BOOKING_TRANSITIONS : NEW_BOOKING_TRANSITIONS)[step];
}
