import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { assertActionAllowed } from '../../domain/bookings/bookingActions.js';
import {
  assertAmountCoversPayments,
  assertCurrencyMayChange,
  getEditNotificationType,
  getPackageTerms,
  getSlotColumns,
  normalizeClientFields,
  resolveAmount,
} from '../../domain/bookings/outsideBookings.js';
import { createConflictError, createFieldError, createNotFoundError } from '../../domain/errors.js';
import { assertGuideMayUseSlot } from '../../domain/schedule/slots.js';
import { insertBooking, updateBooking } from '../../queries/bookings/bookings.js';
import { hasReviewInvite } from '../../queries/reviews/reviewInvites.js';
import { findSlotAtLocalTime, insertOneOffSlot } from '../../queries/schedule/oneOffSlots.js';
import { findSlot, recountSlotSeats } from '../../queries/schedule/slotAvailability.js';
import { getOwnPackage } from '../catalog/packages.js';
import { runIdempotently } from '../idempotency.js';
import { queueNotification } from '../notifications/notifications.js';
import { recordCharge } from '../payments/steps/ledger.js';
import { getAuthorizedBooking, getBooking } from './bookings.js';
import { moveBooking } from './steps/bookingMoves.js';

const LOCAL_START_FIELDS = ['package_id', 'local_date', 'local_time'];

async function findOrInsertSlot(connection, user, input) {
  const missingField = LOCAL_START_FIELDS.find((field) => !input[field]);
  if (missingField) {
    throw createFieldError(missingField, 'required', `${missingField} is required without slot_id`);
  }
  const { id: packageId } = await getOwnPackage(connection, user, input.package_id);
  const localStart = { localDate: input.local_date, localTime: input.local_time };
  return (
    (await findSlotAtLocalTime(connection, packageId, localStart)) ??
    insertOneOffSlot(connection, packageId, { ...localStart, isOnSale: false })
  );
}

/** Returns the row of slot_availability that `input` names by its id or by its local start. */
async function resolveSlot(connection, user, input, now) {
  const slotId = input.slot_id ?? (await findOrInsertSlot(connection, user, input)).id;
  const slot = await findSlot(connection, slotId, now);
  if (slot?.guide_id !== user.id) throw createNotFoundError('slot', slotId);
  return slot;
}

/**
 * Creates an outside booking in the caller's transaction, under the guide's lock, and returns its
 * id. `input` is the body of POST /outside-bookings.
 */
export async function insertOutsideBooking(context, connection, { user, input, phoneRegion }) {
  const now = context.clock.now();
  const clientFields = normalizeClientFields(input, phoneRegion);
  const slot = await resolveSlot(connection, user, input, now);
  const tripPackage = await getOwnPackage(connection, user, slot.package_id);
  assertGuideMayUseSlot(slot, {
    partySize: input.party_size,
    pricingUnit: tripPackage.pricing_unit,
    ignoreConflicts: input.ignore_conflicts,
  });

  const booking = await insertBooking(connection, {
    ...clientFields,
    ...getPackageTerms(tripPackage),
    ...getSlotColumns(slot, now),
    guide_id: user.id,
    source: 'outside',
    party_size: input.party_size,
    amount_cents: resolveAmount(input, tripPackage),
    created_at: now,
  });
  await recountSlotSeats(connection, slot.id);
  if (input.paid) await recordCharge(context, connection, booking, booking.amount_cents);
  if (booking.lifecycle_status === 'confirmed') {
    const event = { type: 'booking_confirmed', bookingId: booking.id, recipient: 'client' };
    await queueNotification(context, connection, event);
  }
  return booking.id;
}

/** @param {{ user: object, input: object, phoneRegion?: string, idempotency?: object }} request */
export async function createOutsideBooking(context, request) {
  const { user, idempotency } = request;
  assertGuide(user);
  const bookingId = await withGuideLock(context.database, user.id, (connection) =>
    runIdempotently(connection, idempotency, context.clock.now(), () =>
      insertOutsideBooking(context, connection, request),
    ),
  );
  return getBooking(context, user, bookingId);
}

function resolveEditedSlot(connection, { user, input }, booking, now) {
  const hasLocalStart = LOCAL_START_FIELDS.some((field) => input[field]);
  const currentStart = hasLocalStart
    ? {
        package_id: booking.package_id,
        local_date: booking.local_date,
        local_time: booking.local_time,
      }
    : { slot_id: booking.slot_id };
  return resolveSlot(connection, user, { ...currentStart, ...input }, now);
}

async function getMovedTerms(connection, user, booking, slot) {
  if (slot.package_id === booking.package_id) return {};
  const tripPackage = await getOwnPackage(connection, user, slot.package_id);
  assertCurrencyMayChange(booking, tripPackage.currency);
  return getPackageTerms(tripPackage);
}

async function moveOutsideBooking(connection, { user, input }, { booking, slot, now }) {
  // An invite needs a completed booking, so a move to the future would prevent the review.
  if (slot.ends_at > now && (await hasReviewInvite(connection, booking.id))) {
    const message = `booking ${booking.id} has a review invite and must stay in the past`;
    throw createConflictError('booking_has_review_invite', message);
  }
  const values = {
    ...(await getMovedTerms(connection, user, booking, slot)),
    ...getSlotColumns(slot, now),
    party_size: input.party_size,
  };
  const ignoreConflicts = input.ignore_conflicts;
  await moveBooking(connection, booking, slot, { values, ignoreConflicts, now });
}

/** The party's own seats count as free, and the guide has already accepted the slot's conflicts. */
function assertPartyFits(booking, slot, partySize) {
  const slotWithoutParty = { ...slot, seats_left: slot.seats_left + booking.party_size };
  assertGuideMayUseSlot(slotWithoutParty, { partySize, ignoreConflicts: true });
}

async function editBooking(context, connection, request) {
  const { user, bookingId, input, phoneRegion } = request;
  const now = context.clock.now();
  const clientFields = normalizeClientFields(input, phoneRegion);
  const { booking, role } = await getAuthorizedBooking(connection, user, bookingId, 'guide');
  assertActionAllowed(booking, { role, action: 'edit', now });
  assertAmountCoversPayments(booking, input.amount_cents ?? booking.amount_cents);

  const partySize = input.party_size ?? booking.party_size;
  const slot = await resolveEditedSlot(connection, request, booking, now);
  if (slot.id === booking.slot_id) assertPartyFits(booking, slot, partySize);
  else await moveOutsideBooking(connection, request, { booking, slot, now });

  const editedBooking = await updateBooking(connection, bookingId, {
    ...clientFields,
    party_size: partySize,
    amount_cents: input.amount_cents,
  });
  await recountSlotSeats(connection, slot.id);

  const type = getEditNotificationType(booking, editedBooking);
  if (type) {
    const data = { previous_starts_at: booking.starts_at, message: '' };
    await queueNotification(context, connection, { type, bookingId, recipient: 'client', data });
  }
}

/** @param {{ user: object, bookingId: string, input: object, phoneRegion?: string }} request */
export async function updateOutsideBooking(context, request) {
  const { user, bookingId } = request;
  await withGuideLock(context.database, user.id, (connection) =>
    editBooking(context, connection, request),
  );
  return getBooking(context, user, bookingId);
}
