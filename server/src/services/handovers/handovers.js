import { withGuideLocks } from '../../database/locks.js';
import { createNotFoundError } from '../../domain/errors.js';
import {
  findInvalidationReason,
  getHandoverRole,
  priceHandover,
  restateOffer,
} from '../../domain/handovers/handovers.js';
import { getRefundableCents, splitRefund } from '../../domain/payments/balances.js';
import { findBooking } from '../../queries/bookings/bookings.js';
import {
  findHandover,
  listOpenBookingHandovers,
  listOpenHandovers,
  listOpenReceivedHandovers,
} from '../../queries/handovers/handovers.js';
import { serializeHandover } from '../../serializers/handovers/handovers.js';
import { buildFixedQuote, getSlotOffer } from '../bookings/quotes.js';
import { processConcurrently } from '../operations/concurrency.js';
import { endHandover } from './steps/handoverEndings.js';

/** Returns the row and the user's role in it. Anyone else's is a 404 error. */
export async function getAuthorizedHandover(connection, user, handoverId) {
  const handover = await findHandover(connection, handoverId);
  const role = handover && getHandoverRole(handover, user.id);
  if (!role) throw createNotFoundError('handover', handoverId);
  return { handover, role };
}

/** Runs `action(transaction, currentHandover)` under both guides' locks. */
export function withHandoverLocks({ database }, handover, action) {
  return withGuideLocks(database, [handover.sender_id, handover.receiver_id], async (transaction) =>
    action(transaction, await findHandover(transaction, handover.id)),
  );
}

async function previewRefund(connection, handover) {
  const booking = await findBooking(connection, handover.booking_id);
  const { cardCents, cashCents } = splitRefund(booking, getRefundableCents(booking));
  return { card_cents: cardCents, cash_cents: cashCents, currency: booking.currency };
}

async function quoteHandover({ config, database }, handover, now) {
  const offer = restateOffer(await getSlotOffer(database, handover.slot_id, now), handover);
  const party = { partySize: handover.party_size, items: priceHandover(offer, handover) };
  return buildFixedQuote(config, offer, party, now);
}

export async function getHandover(context, user, handoverId) {
  const { config, database, clock } = context;
  const now = clock.now();
  const { handover, role } = await getAuthorizedHandover(database, user, handoverId);
  const result = serializeHandover(config, handover, role, now);
  const isOpen = !['completed', 'ended'].includes(result.state);
  if (isOpen && role !== 'receiver') result.refund = await previewRefund(database, handover);
  if (result.allowed_actions.includes('pay')) {
    result.quote = await quoteHandover(context, handover, now);
  }
  return result;
}

/** Serializes those of `handovers` that are still open, and in which the user takes part. */
export function serializeOpenHandovers({ config, clock }, user, handovers) {
  const now = clock.now();
  return handovers
    .filter((row) => getHandoverRole(row, user.id) && !findInvalidationReason(row, now))
    .map((row) => serializeHandover(config, row, getHandoverRole(row, user.id), now));
}

/** Lists the open handovers that were offered to the user, or else that of one booking. */
export async function listHandovers(context, user, { booking_id: bookingId } = {}) {
  const handovers = bookingId
    ? await listOpenBookingHandovers(context.database, [bookingId])
    : await listOpenReceivedHandovers(context.database, user.id);
  return { items: serializeOpenHandovers(context, user, handovers), next_cursor: null };
}

/** The open handover of a booking that the caller has authorized, as its client sees it. */
export async function findClientHandover({ config, database, clock }, bookingId) {
  const [handover] = await listOpenBookingHandovers(database, [bookingId]);
  if (!handover?.proposed_trip || findInvalidationReason(handover, clock.now())) return undefined;
  return serializeHandover(config, handover, 'client', clock.now());
}

/** Stores the end of those of `handovers` that can no longer complete. */
export function endInvalidHandovers(context, handovers) {
  const findReason = (handover) => findInvalidationReason(handover, context.clock.now());
  return processConcurrently(context, handovers.filter(findReason), (invalidHandover) =>
    withHandoverLocks(context, invalidHandover, async (transaction, handover) => {
      const reason = findReason(handover);
      if (reason) await endHandover(context, transaction, handover, { reason });
    }),
  );
}

export async function endAllInvalidHandovers(context) {
  await endInvalidHandovers(context, await listOpenHandovers(context.database));
}
