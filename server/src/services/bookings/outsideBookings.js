import { withGuideLock } from '../../database/locks.js';
import { assertGuide } from '../../domain/accounts/users.js';
import { assertActionAllowed } from '../../domain/bookings/bookingActions.js';
import {
  assertAmountCoversPayments,
  assertCurrencyMayChange,
  getEditNotificationType,
  getPackageTerms,
  getRecordTransition,
  normalizeClientFields,
  priceOutsideBooking,
  resolveFirstPayment,
} from '../../domain/bookings/outsideBookings.js';
import { getBookedPriceList, listSelectedOptions } from '../../domain/bookings/priceItems.js';
import { getMoveColumns, getSlotColumns } from '../../domain/bookings/slotColumns.js';
import { getBookingContact } from '../../domain/clients/clientRecords.js';
import { ApiError } from '../../domain/errors.js';
import { assertGuideMayUseSlot } from '../../domain/schedule/slots.js';
import { restateSlotForEntry } from '../../queries/bookings/slotChoices.js';
import { hasReviewInvite } from '../../queries/reviews/reviewInvites.js';
import { getOwnPackage } from '../catalog/packages.js';
import { resolveEditedBookingRecord } from '../clients/steps/clientRecords.js';
import { runIdempotently } from '../idempotency.js';
import { recordCharge } from '../payments/steps/ledger.js';
import { getAuthorizedBooking, getBooking } from './bookings.js';
import { assertBookingFits } from './steps/bookingMoves.js';
import { applyBookingTransition } from './steps/bookingTransitions.js';
import { resolveEditedSlot, resolveSlot } from './steps/guideSlotEntry.js';

/**
 * Creates an outside booking in the caller's transaction, under the guide's lock, and returns its
 * id. `input` is the body of POST /outside-bookings, and `columns` replace those that it gives.
 */
export async function insertOutsideBooking(context, connection, request) {
  const { user, input, phoneRegion, columns = {} } = request;
  const now = context.clock.now();
  const clientFields = normalizeClientFields(input, phoneRegion);
  const slot = await resolveSlot(connection, user, input, now);
  const tripPackage = await getOwnPackage(connection, user, slot.package_id);
  if (!columns.is_review_only) {
    assertGuideMayUseSlot(await restateSlotForEntry(connection, slot), {
      partySize: input.party_size,
      pricingUnit: tripPackage.pricing_unit,
      ignoreConflicts: input.ignore_conflicts,
    });
  }

  const newBooking = {
    ...clientFields,
    ...getPackageTerms(tripPackage),
    ...getSlotColumns(slot),
    guide_id: user.id,
    source: 'outside',
    channel: input.channel,
    client_record_id: input.client_record_id,
    ...priceOutsideBooking(tripPackage, input),
    created_at: now,
    ...columns,
  };
  const payment = resolveFirstPayment(input, newBooking.amount_cents);
  const transition = getRecordTransition(slot, now);
  return applyBookingTransition(context, connection, newBooking, transition, {
    writeLedger: (savedBooking) => recordCharge(context, connection, savedBooking, payment),
  });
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

async function getMovedTerms(connection, user, booking, slot) {
  if (slot.package_id === booking.package_id) return {};
  const tripPackage = await getOwnPackage(connection, user, slot.package_id);
  assertCurrencyMayChange(booking, tripPackage.currency);
  return getPackageTerms(tripPackage);
}

async function getMoveChanges(connection, user, { booking, slot, now }) {
  if (slot.id === booking.slot_id) return {};
  // An invite needs a completed booking, so a move to the future would prevent the review.
  if (slot.ends_at > now && (await hasReviewInvite(connection, booking.id))) {
    const message = `booking ${booking.id} has a review invite and must stay in the past`;
    throw new ApiError('booking_has_review_invite', message);
  }
  return {
    ...(await getMovedTerms(connection, user, booking, slot)),
    ...getMoveColumns(slot, now),
  };
}

/** A move to another package takes that package's prices, and none of the former options. */
async function repriceBooking(connection, { user, input }, booking, slot) {
  const tripPackage = await getOwnPackage(connection, user, slot.package_id);
  const isSamePackage = tripPackage.id === booking.package_id;
  const priceList = isSamePackage ? getBookedPriceList(booking, tripPackage) : tripPackage;
  return priceOutsideBooking(priceList, {
    party_size: input.party_size ?? booking.party_size,
    options: input.options ?? (isSamePackage ? listSelectedOptions(booking.items) : []),
    amount_cents: input.amount_cents ?? booking.amount_cents,
  });
}

/** The booking's client record, which can change with its contact details. */
async function getRecordChanges(context, connection, booking, clientFields) {
  const editedEntries = ['client_name', 'client_email', 'client_phone']
    .map((column) => [column, clientFields[column]])
    .filter(([column, value]) => value !== undefined && value !== booking[column]);
  if (booking.client_id || editedEntries.length === 0) return {};
  const contact = getBookingContact({ ...booking, ...Object.fromEntries(editedEntries) });
  return {
    client_record_id: await resolveEditedBookingRecord(context, connection, booking, contact),
  };
}

async function editBooking(context, connection, request) {
  const { user, bookingId, input, phoneRegion } = request;
  const now = context.clock.now();
  const clientFields = normalizeClientFields(input, phoneRegion);
  const { booking, role } = await getAuthorizedBooking(connection, user, bookingId, 'guide');
  assertActionAllowed(booking, { role, action: 'edit', now });
  assertAmountCoversPayments(booking, input.amount_cents ?? booking.amount_cents);

  const slot = await resolveEditedSlot(connection, request, booking, now);
  const changes = {
    ...clientFields,
    channel: input.channel,
    ...(await getRecordChanges(context, connection, booking, clientFields)),
    ...(await getMoveChanges(connection, user, { booking, slot, now })),
    ...(await repriceBooking(connection, request, booking, slot)),
  };
  await assertBookingFits(connection, booking, slot, {
    changes,
    ignoreConflicts: input.ignore_conflicts,
  });
  await applyBookingTransition(context, connection, booking, getRecordTransition(slot, now), {
    values: changes,
    notificationType: getEditNotificationType(booking, changes),
    notificationData: { previous_starts_at: booking.starts_at, message: '' },
  });
}

/** @param {{ user: object, bookingId: string, input: object, phoneRegion?: string }} request */
export async function updateOutsideBooking(context, request) {
  const { user, bookingId } = request;
  await withGuideLock(context.database, user.id, (connection) =>
    editBooking(context, connection, request),
  );
  return getBooking(context, user, bookingId);
}
