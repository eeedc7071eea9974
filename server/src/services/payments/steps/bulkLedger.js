// recordCharge and correctCharges of ledger.js, for many of one guide's bookings at once. Unlike
// those, they leave `paid_cents` to the caller's own write of the bookings, since each rewrite of a
// booking adds to all of its indexes.

import { assertGuideLock } from '../../../database/locks.js';
import {
  insertChargeCorrections,
  insertRecordedCharges,
} from '../../../queries/payments/bulkPayments.js';

/**
 * Records one payment of the method `other` for each booking. An amount of 0 writes nothing.
 * @param {{ booking_id: string, amount_cents: number, paid_on: string | null }[]} charges
 *   `paid_on` is a result of choosePaidOn.
 */
export async function recordCharges({ clock }, transaction, guideProfile, charges) {
  assertGuideLock(transaction, guideProfile.user_id);
  const paidCharges = charges.filter((charge) => charge.amount_cents > 0);
  const dates = { timeZone: guideProfile.time_zone, now: clock.now() };
  await insertRecordedCharges(transaction, paidCharges, dates);
}

/** Takes back every recorded payment of bookings without a refund, each on its own date. */
export async function correctAllCharges({ clock }, transaction, guideId, bookingIds) {
  assertGuideLock(transaction, guideId);
  await insertChargeCorrections(transaction, bookingIds, clock.now());
}
