import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { deleteUnusedSessions } from '../../queries/accounts/sessions.js';
import { deleteExpiredSignInCodes } from '../../queries/accounts/signInCodes.js';
import { deleteExpiredDrafts } from '../../queries/bookings/checkoutDrafts.js';
import { deleteIdempotencyKeysBefore } from '../../queries/operations/idempotencyKeys.js';
import { deleteExpiredRateLimits } from '../../queries/operations/rateLimits.js';
import { SESSION_IDLE_TIMEOUT_MS } from '../accounts/sessions.js';
import { deleteExpiredBookingLinks } from '../bookings/bookingLinks.js';
import { deleteExpiredImportDrafts } from '../clients/imports.js';

const IDEMPOTENCY_KEY_LIFETIME_MS = 30 * DAY_MS;

export async function deleteExpiredRecords(context) {
  const { database, clock } = context;
  const now = clock.now();
  await deleteExpiredSignInCodes(database, now);
  await deleteUnusedSessions(database, addMilliseconds(now, -SESSION_IDLE_TIMEOUT_MS));
  await deleteIdempotencyKeysBefore(database, addMilliseconds(now, -IDEMPOTENCY_KEY_LIFETIME_MS));
  await deleteExpiredRateLimits(database);
  await deleteExpiredDrafts(database, now);
  await deleteExpiredBookingLinks(context);
  await deleteExpiredImportDrafts(context);
}
