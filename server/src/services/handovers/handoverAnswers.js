import { withTransaction } from '../../database/transactions.js';
import { assertExpectedTotal } from '../../domain/bookings/terms.js';
import { ApiError } from '../../domain/errors.js';
import {
  assertHandoverAction,
  getAnswerDeadline,
  priceHandover,
  restateOffer,
} from '../../domain/handovers/handovers.js';
import { getRefundableCents, splitRefund } from '../../domain/payments/balances.js';
import { assertFutureStart } from '../../domain/schedule/guideSlots.js';
import { assertGuideMayUseSlot } from '../../domain/schedule/slots.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import { updateHandover } from '../../queries/handovers/handovers.js';
import { insertCheckout } from '../../queries/payments/checkouts.js';
import { getSlotOffer } from '../bookings/quotes.js';
import { resolveSlot } from '../bookings/steps/guideSlotEntry.js';
import { runIdempotently } from '../idempotency.js';
import { queueNotification } from '../notifications/notifications.js';
import { assertTermsUnchanged, buildCheckout } from '../payments/checkoutCreation.js';
import { openCardPayment } from '../payments/checkoutPayments.js';
import { syncSlotSeats } from '../schedule/steps/slotSeats.js';
import { getAuthorizedHandover, getHandover, withHandoverLocks } from './handovers.js';
import { endHandover, getNotificationData } from './steps/handoverEndings.js';

const DECLINE_REASONS = { receiver: 'declined_by_receiver', client: 'declined_by_client' };

/** Runs `change(transaction, handover, role)` if `action` is allowed, and returns the handover. */
async function runHandoverAction(context, { user, handoverId, action }, change) {
  const authorized = await getAuthorizedHandover(context.database, user, handoverId);
  const { role } = authorized;
  await withHandoverLocks(context, authorized.handover, async (transaction, handover) => {
    assertHandoverAction(handover, { role, action, now: context.clock.now() });
    await change(transaction, handover, role);
  });
  return getHandover(context, user, handoverId);
}

async function notifyAccepted(context, transaction, handover) {
  const booking = await findBooking(transaction, handover.booking_id);
  const refundCents = getRefundableCents(booking);
  const event = {
    type: 'handover_accepted',
    bookingId: booking.id,
    data: {
      ...getNotificationData(handover),
      expires_at: handover.expires_at,
      refund_cents: refundCents,
      cash_cents: splitRefund(booking, refundCents).cashCents,
    },
  };
  const clientEvent = { ...event, recipient: 'client', userId: handover.client_user_id };
  await queueNotification(context, transaction, clientEvent);
  await queueNotification(context, transaction, { ...event, recipient: 'guide' });
}

/** Holds the party's seats in the slot that `input` names, and asks the client. */
export function acceptHandover(context, user, handoverId, input) {
  const request = { user, handoverId, action: 'accept' };
  return runHandoverAction(context, request, async (transaction, handover) => {
    const now = context.clock.now();
    if (!handover.receiver_payouts_enabled) {
      throw new ApiError('handover_needs_payouts', `guide ${user.id} has not connected payouts`);
    }
    const { id: slotId } = await resolveSlot(transaction, user, input, now);
    const offer = await getSlotOffer(transaction, slotId, now);
    assertFutureStart(offer, now);
    assertGuideMayUseSlot(offer, {
      partySize: handover.party_size,
      pricingUnit: offer.pricing_unit,
      ignoreConflicts: input.ignore_conflicts,
    });

    const { package_id, title, starts_at, time_zone, currency, pricing_unit } = offer;
    const acceptedHandover = await updateHandover(transaction, handover.id, {
      state: 'accepted',
      slot_id: slotId,
      proposed_trip: {
        package_id,
        package_title: title,
        starts_at,
        time_zone,
        amount_cents: input.amount_cents,
        currency,
        pricing_unit,
      },
      expires_at: getAnswerDeadline(now, [handover.booking_starts_at, starts_at]),
    });
    await syncSlotSeats(context, transaction, [slotId]);
    await notifyAccepted(context, transaction, { ...handover, ...acceptedHandover });
  });
}

export function declineHandover(context, user, handoverId) {
  const request = { user, handoverId, action: 'decline' };
  return runHandoverAction(context, request, (transaction, handover, role) =>
    endHandover(context, transaction, handover, { reason: DECLINE_REASONS[role], actorRole: role }),
  );
}

export function withdrawHandover(context, user, handoverId) {
  const request = { user, handoverId, action: 'withdraw' };
  return runHandoverAction(context, request, (transaction, handover, role) =>
    endHandover(context, transaction, handover, { reason: 'withdrawn', actorRole: role }),
  );
}

async function openHandoverCheckout(transaction, { user, handoverId, input }, now) {
  const { handover, role } = await getAuthorizedHandover(transaction, user, handoverId);
  assertHandoverAction(handover, { role, action: 'pay', now });
  const offer = restateOffer(await getSlotOffer(transaction, handover.slot_id, now), handover);
  assertTermsUnchanged(offer, input.terms_version);
  const checkoutInput = { ...input, party_size: handover.party_size, client_phone: user.phone };
  const items = priceHandover(offer, handover);
  const checkout = buildCheckout({ user, offer, items, input: checkoutInput }, now);
  assertExpectedTotal(input, checkout.total_cents, checkout.currency);
  return (await insertCheckout(transaction, { ...checkout, handover_id: handover.id })).id;
}

/**
 * Opens the client's checkout, which completeCheckout finishes like any other.
 * @param {{ idempotency?: object, getReturnUrl?: Function }} [options]
 */
export async function createHandoverCheckout(context, user, handoverId, input, options = {}) {
  const now = context.clock.now();
  const checkoutId = await withTransaction(context.database, (transaction) =>
    runIdempotently(transaction, options.idempotency, now, () =>
      openHandoverCheckout(transaction, { user, handoverId, input }, now),
    ),
  );
  return openCardPayment(context, checkoutId, options.getReturnUrl);
}
