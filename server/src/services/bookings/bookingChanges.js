import {
  assertChangeable,
  assertClientMayMove,
  assertClientOnlyLowers,
  countSeatsForClientMove,
  hasPartyChanged,
  repriceParty,
} from '../../domain/bookings/bookingChanges.js';
import { getBookedPriceList, listSelectedOptions } from '../../domain/bookings/priceItems.js';
import { getMoveColumns } from '../../domain/bookings/slotColumns.js';
import { assertExpectedTotal } from '../../domain/bookings/terms.js';
import { ApiError, createNotFoundError } from '../../domain/errors.js';
import { previewRepricing } from '../../domain/payments/balances.js';
import { assertSlotNotEnded } from '../../domain/schedule/guideSlots.js';
import { countFreeSeats } from '../../domain/schedule/slots.js';
import { restateSlotForEntry } from '../../queries/bookings/slotChoices.js';
import { findOwnPackage } from '../../queries/catalog/packages.js';
import { hasBlockBetween } from '../../queries/safety/userBlocks.js';
import { findSlot } from '../../queries/schedule/slotAvailability.js';
import { serializeFreeCancellation } from '../../serializers/bookings/bookings.js';
import { serializeItems, serializePriceList } from '../../serializers/bookings/prices.js';
import { refundOverpayment } from '../payments/steps/refunds.js';
import { applyBookingChange } from './applyBookingChange.js';
import { getAuthorizedBooking, getBooking } from './bookings.js';
import { assertBookingFits } from './steps/bookingMoves.js';
import { applyBookingTransition } from './steps/bookingTransitions.js';
import { resolveEditedSlot } from './steps/guideSlotEntry.js';

async function getPackageSlot(connection, booking, slotId, now) {
  const slot = await findSlot(connection, slotId ?? booking.slot_id, now);
  if (slot?.package_id !== booking.package_id) throw createNotFoundError('slot', slotId);
  return slot;
}

async function assertOpenToClient(connection, { booking, tripPackage, party, slot, now }) {
  assertClientMayMove(booking, now);
  const restatedSlot = await restateSlotForEntry(connection, slot, booking);
  const seatCount = countSeatsForClientMove(restatedSlot, { booking, tripPackage, now });
  const isBlocked = await hasBlockBetween(connection, booking.client_id, booking.guide_id);
  if (isBlocked || party.party_size > seatCount) {
    throw new ApiError('slot_unavailable', `slot ${slot.id} has no seats for the party`, {
      seats_available: isBlocked ? 0 : seatCount,
    });
  }
}

/** Works out and checks a change, for its preview and for the change itself. It writes nothing. */
async function planChange(connection, { booking, role, slot, now }, input) {
  const tripPackage = await findOwnPackage(connection, booking.guide_id, booking.package_id);
  const priceList = getBookedPriceList(booking, tripPackage);
  const party = repriceParty(booking, priceList, input, role);
  const isMoved = slot.id !== booking.slot_id;

  if (role === 'client') assertClientOnlyLowers(booking, party);
  if (role === 'client' && isMoved) {
    await assertOpenToClient(connection, { booking, tripPackage, party, slot, now });
  }
  if (isMoved) assertSlotNotEnded(slot, now);
  return {
    priceList,
    isMoved,
    isChanged: isMoved || hasPartyChanged(booking, party),
    values: { ...party, ...(isMoved && getMoveColumns(slot, now, role)) },
    ...previewRepricing(booking, party.amount_cents),
  };
}

/**
 * The `BookingChangePreview` schema.
 * @param {{ slot_id?: string, party_size?: number, options?: object[] }} query
 */
export async function previewBookingChange({ database, clock }, user, bookingId, query) {
  const now = clock.now();
  const { booking, role } = await getAuthorizedBooking(database, user, bookingId);
  assertChangeable(booking, role, now);
  const slot = await getPackageSlot(database, booking, query.slot_id, now);
  const plan = await planChange(database, { booking, role, slot, now }, query);
  const { values } = plan;
  const freeSeatCount = countFreeSeats(await restateSlotForEntry(database, slot, booking));

  return {
    ...serializePriceList(plan.priceList),
    currency: booking.currency,
    is_changed: plan.isChanged,
    max_party_size: role === 'guide' ? freeSeatCount : booking.party_size,
    party_size: values.party_size,
    options: listSelectedOptions(values.items),
    items: serializeItems(values.items),
    amount_cents: values.amount_cents,
    due_cents: plan.dueCents,
    refund_cents: plan.refundCents,
    refund_cash_cents: plan.cashCents,
    free_cancellation_until: serializeFreeCancellation(
      { ...booking, ...values, time_zone: slot.time_zone },
      now,
    ),
  };
}

function resolveTargetSlot(transaction, { user, input }, { booking, role, now }) {
  if (input.slot_id || !(input.local_date || input.local_time)) {
    return getPackageSlot(transaction, booking, input.slot_id, now);
  }
  if (role === 'client') {
    throw new ApiError('change_needs_guide', 'a client moves a booking by slot_id only');
  }
  const start = { ...input, package_id: booking.package_id };
  return resolveEditedSlot(transaction, { user, input: start }, booking, now);
}

async function saveChange(context, transaction, request, { booking, role }) {
  const { input } = request;
  const now = context.clock.now();
  assertChangeable(booking, role, now);
  const slot = await resolveTargetSlot(transaction, request, { booking, role, now });
  const plan = await planChange(transaction, { booking, role, slot, now }, input);
  const { values } = plan;
  if (role === 'guide') {
    const options = { changes: values, ignoreConflicts: input.ignore_conflicts };
    await assertBookingFits(transaction, booking, slot, options);
  }
  assertExpectedTotal(input, values.amount_cents, booking.currency);
  if (!plan.isChanged) return;

  const message = role === 'guide' ? (input.message ?? '') : undefined;
  await applyBookingTransition(context, transaction, booking, `change_by_${role}`, {
    values: { ...values, guide_message: message },
    writeLedger: () => refundOverpayment(context, transaction, booking.id),
    notificationType: plan.isMoved ? 'booking_rescheduled' : 'booking_changed',
    notificationData: {
      changed_by: role,
      previous_starts_at: booking.starts_at,
      is_party_changed: hasPartyChanged(booking, values),
      refund_cents: plan.refundCents,
      cash_cents: plan.cashCents,
      message,
    },
  });
}

/** @param {{ user: object, bookingId: string, input: object, idempotency?: object }} request */
export async function changeBooking(context, request) {
  await applyBookingChange(context, request, null, (transaction, booking, role) =>
    saveChange(context, transaction, request, { booking, role }),
  );
  return getBooking(context, request.user, request.bookingId);
}
