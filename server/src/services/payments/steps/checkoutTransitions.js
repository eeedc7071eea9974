// The steps of getCheckoutStep that change the database. Each runs under the guide's lock.

import { CAPTURE_TIMEOUT_MS, getRequestDeadline } from '../../../domain/payments/checkouts.js';
import { addMilliseconds } from '../../../domain/time.js';
import { findUser } from '../../../queries/accounts/users.js';
import {
  findBookingByCheckout,
  insertBooking,
  updateBooking,
} from '../../../queries/bookings/bookings.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';
import { findSlot, recountSlotSeats } from '../../../queries/schedule/slotAvailability.js';
import { cancelConfirmedBooking, endPendingBooking } from '../../bookings/steps/bookingEndings.js';
import { notifyParties } from '../../notifications/notifications.js';
import { findRefusalReason } from '../checkoutEligibility.js';
import { recordCharge } from './ledger.js';

const BOTH_PARTIES = ['client', 'guide'];

async function insertCheckoutBooking({ clock }, connection, { checkout, slot }, values) {
  const client = await findUser(connection, checkout.client_id);
  return insertBooking(connection, {
    source: 'app',
    checkout_id: checkout.id,
    payment_intent_id: checkout.gateway_payment_id,
    guide_id: slot.guide_id,
    package_id: slot.package_id,
    slot_id: slot.id,
    starts_at: slot.starts_at,
    ends_at: slot.ends_at,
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
    ...values,
  });
}

export function startCapture({ clock }, connection, checkoutId) {
  const deadline = addMilliseconds(clock.now(), CAPTURE_TIMEOUT_MS);
  return updateCheckout(connection, checkoutId, { state: 'capturing', deadline_at: deadline });
}

async function openRequest(context, connection, { checkout, slot }, payment) {
  const deadline = getRequestDeadline({
    now: context.clock.now(),
    startsAt: slot.starts_at,
    authorizationExpiresAt: payment.authorizationExpiresAt,
  });
  await updateCheckout(connection, checkout.id, {
    state: 'awaiting_approval',
    deadline_at: deadline,
  });
  const booking = await insertCheckoutBooking(
    context,
    connection,
    { checkout, slot },
    { lifecycle_status: 'pending', expires_at: deadline },
  );
  const event = { type: 'booking_requested', bookingId: booking.id };
  await notifyParties(context, connection, BOTH_PARTIES, event);
}

async function holdSeats(context, connection, checkout, payment) {
  const slot = await findSlot(connection, checkout.slot_id, context.clock.now());
  const refusalReason = await findRefusalReason(connection, slot, checkout);
  if (refusalReason) {
    await updateCheckout(connection, checkout.id, {
      state: 'voiding',
      close_reason: refusalReason,
    });
    return;
  }

  if (checkout.booking_mode === 'instant') await startCapture(context, connection, checkout.id);
  else await openRequest(context, connection, { checkout, slot }, payment);
  await recountSlotSeats(connection, slot.id);
}

async function abandonCheckout(context, connection, checkout) {
  await updateCheckout(connection, checkout.id, {
    state: 'voiding',
    close_reason: 'checkout_expired',
  });
}

async function expireRequest(context, connection, checkout) {
  const booking = await findBookingByCheckout(connection, checkout.id);
  await endPendingBooking(context, connection, booking, { endReason: 'expired' });
}

/** A request already has its pending booking; an instant checkout gets its booking here. */
async function saveConfirmedBooking(context, connection, { checkout, slot }) {
  const values = { lifecycle_status: 'confirmed', expires_at: null };
  if (checkout.booking_mode === 'instant') {
    return insertCheckoutBooking(context, connection, { checkout, slot }, values);
  }
  const pendingBooking = await findBookingByCheckout(connection, checkout.id);
  return updateBooking(connection, pendingBooking.id, values);
}

async function confirmBooking(context, connection, checkout) {
  const slot = await findSlot(connection, checkout.slot_id, context.clock.now());
  const booking = await saveConfirmedBooking(context, connection, { checkout, slot });
  await updateCheckout(connection, checkout.id, { state: 'captured' });
  await recordCharge(context, connection, booking, checkout.amount_cents);

  if (slot.status === 'cancelled') {
    const paidBooking = { ...booking, paid_cents: checkout.amount_cents };
    await cancelConfirmedBooking(context, connection, paidBooking, {
      endReason: 'slot_cancelled',
      refundCents: checkout.amount_cents,
    });
    return;
  }
  await recountSlotSeats(connection, slot.id);
  const event = { type: 'booking_confirmed', bookingId: booking.id };
  await notifyParties(context, connection, BOTH_PARTIES, event);
}

async function closeCheckout(context, connection, checkout) {
  const booking = await findBookingByCheckout(connection, checkout.id);
  if (booking?.lifecycle_status === 'pending') {
    // After a long outage, a request and its authorization may both have expired.
    const hasExpired =
      checkout.state === 'awaiting_approval' && context.clock.now() >= checkout.deadline_at;
    const endReason = hasExpired ? 'expired' : 'payment_failed';
    await endPendingBooking(context, connection, booking, { endReason });
  }
  await updateCheckout(connection, checkout.id, {
    state: 'closed',
    close_reason: checkout.close_reason ?? 'payment_failed',
  });
  if (checkout.state === 'capturing') await recountSlotSeats(connection, checkout.slot_id);
}

export const CHECKOUT_TRANSITIONS = {
  hold: holdSeats,
  abandon: abandonCheckout,
  expire: expireRequest,
  confirm: confirmBooking,
  close: closeCheckout,
};
