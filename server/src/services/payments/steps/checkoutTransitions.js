// The steps of getCheckoutStep that change the database. Each runs under the guide's lock.

import { getSlotColumns } from '../../../domain/bookings/slotColumns.js';
import { CAPTURE_TIMEOUT_MS, getRequestDeadline } from '../../../domain/payments/checkouts.js';
import { addMilliseconds } from '../../../domain/time.js';
import { findUser } from '../../../queries/accounts/users.js';
import { findBookingByCheckout } from '../../../queries/bookings/bookings.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';
import { findSlot } from '../../../queries/schedule/slotAvailability.js';
import { cancelConfirmedBooking, endPendingBooking } from '../../bookings/steps/bookingEndings.js';
import { applyBookingTransition } from '../../bookings/steps/bookingTransitions.js';
import { syncSlotSeats } from '../../schedule/steps/slotSeats.js';
import { findRefusalReason } from '../checkoutEligibility.js';
import { recordCharge } from './ledger.js';

async function buildBooking({ clock }, transaction, { checkout, slot }) {
  const client = await findUser(transaction, checkout.client_id);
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
    package_title: checkout.package_title,
    party_size: checkout.party_size,
    amount_cents: checkout.amount_cents,
    currency: checkout.currency,
    unit_price_cents: checkout.unit_price_cents,
    pricing_unit: checkout.pricing_unit,
    cancellation_cutoff_hours: checkout.cancellation_cutoff_hours,
    created_at: clock.now(),
  };
}

export function startCapture({ clock }, transaction, checkoutId) {
  const deadline = addMilliseconds(clock.now(), CAPTURE_TIMEOUT_MS);
  return updateCheckout(transaction, checkoutId, { state: 'capturing', deadline_at: deadline });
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
  const booking = await buildBooking(context, transaction, { checkout, slot });
  await applyBookingTransition(context, transaction, booking, 'request', {
    values: { expires_at: deadline },
  });
}

async function holdSeats(context, transaction, checkout, payment) {
  const slot = await findSlot(transaction, checkout.slot_id, context.clock.now());
  const refusalReason = await findRefusalReason(transaction, slot, checkout);
  if (refusalReason) {
    await updateCheckout(transaction, checkout.id, {
      state: 'voiding',
      close_reason: refusalReason,
    });
    return;
  }

  if (checkout.booking_mode === 'request') {
    await openRequest(context, transaction, { checkout, slot }, payment);
  } else {
    await startCapture(context, transaction, checkout.id);
    await syncSlotSeats(context, transaction, slot.id);
  }
}

async function abandonCheckout(context, transaction, checkout) {
  await updateCheckout(transaction, checkout.id, {
    state: 'voiding',
    close_reason: 'checkout_expired',
  });
}

async function expireRequest(context, transaction, checkout) {
  const booking = await findBookingByCheckout(transaction, checkout.id);
  await endPendingBooking(context, transaction, booking, { transition: 'expire' });
}

async function confirmBooking(context, transaction, checkout) {
  const slot = await findSlot(transaction, checkout.slot_id, context.clock.now());
  const isSlotCancelled = slot.status === 'cancelled';
  // A request already has its pending booking; an instant checkout gets its booking here.
  const booking =
    (await findBookingByCheckout(transaction, checkout.id)) ??
    (await buildBooking(context, transaction, { checkout, slot }));

  await updateCheckout(transaction, checkout.id, { state: 'captured' });
  await applyBookingTransition(context, transaction, booking, 'confirm', {
    values: { expires_at: null },
    writeLedger: (savedBooking) =>
      recordCharge(context, transaction, savedBooking, checkout.amount_cents),
    notificationType: isSlotCancelled ? null : 'booking_confirmed',
  });

  if (isSlotCancelled) {
    const paidBooking = await findBookingByCheckout(transaction, checkout.id);
    await cancelConfirmedBooking(context, transaction, paidBooking, {
      transition: 'cancel_with_slot',
      refundCents: checkout.amount_cents,
    });
  }
}

async function closeCheckout(context, transaction, checkout) {
  const booking = await findBookingByCheckout(transaction, checkout.id);
  if (booking?.lifecycle_status === 'pending') {
    // After a long outage, a request and its authorization may both have expired.
    const hasExpired =
      checkout.state === 'awaiting_approval' && context.clock.now() >= checkout.deadline_at;
    const transition = hasExpired ? 'expire' : 'fail_payment';
    await endPendingBooking(context, transaction, booking, { transition });
  }
  await updateCheckout(transaction, checkout.id, {
    state: 'closed',
    close_reason: checkout.close_reason ?? 'payment_failed',
  });
  if (checkout.state === 'capturing') await syncSlotSeats(context, transaction, checkout.slot_id);
}

export const CHECKOUT_TRANSITIONS = {
  hold: holdSeats,
  abandon: abandonCheckout,
  expire: expireRequest,
  confirm: confirmBooking,
  close: closeCheckout,
};
