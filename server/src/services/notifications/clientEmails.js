// A guide types the addresses of outside bookings, so without a limit any new account could send
// bulk mail through Trailhand.

import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import {
  findClientAddress,
  insertEmailedAddress,
  setEmailWithheld,
} from '../../queries/notifications/clientEmails.js';

const NEW_ADDRESSES_PER_DAY = 200;
const NEW_ADDRESSES_PER_DAY_WITHOUT_PAYOUTS = 20;

/**
 * The step that every email to a booking's `client_email` passes. Returns false when the address is
 * new and the guide has reached the limit, which it records as the booking's `is_email_withheld`.
 * An address that has an account, or that the guide has emailed before, is not new.
 */
export async function admitClientEmail({ clock }, transaction, bookingId) {
  const now = clock.now();
  const address = await findClientAddress(transaction, bookingId, addMilliseconds(now, -DAY_MS));
  const limit = address.payouts_enabled
    ? NEW_ADDRESSES_PER_DAY
    : NEW_ADDRESSES_PER_DAY_WITHOUT_PAYOUTS;
  const isWithheld = !address.is_known && address.new_address_count >= limit;

  if (!address.is_known && !isWithheld) {
    await insertEmailedAddress(transaction, address.guide_id, address.client_email, now);
  }
  if (isWithheld !== address.is_email_withheld) {
    await setEmailWithheld(transaction, bookingId, isWithheld);
  }
  return !isWithheld;
}
