// A draft keeps the site's checkout form while the visitor fetches a code or is on the card page.
// Its `key` is `{ tokenHash, packageId }`, where the token is a cookie of the browser.

import { normalizeEmail } from '../../domain/accounts/contacts.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../domain/time.js';
import {
  claimDraftCode,
  clearDraftCode,
  findDraft,
  replaceDraftAttempt,
  setDraftCheckout,
  upsertDraft,
} from '../../queries/bookings/checkoutDrafts.js';
import { requestSignInCode } from '../accounts/signIn.js';

export const DRAFT_LIFETIME_MS = DAY_MS;
const CODE_REUSE_MS = 5 * MINUTE_MS;

export function getDraft({ database, clock }, key) {
  return findDraft(database, key, clock.now());
}

/** Anyone can start a draft, so new ones are limited like sign-ins. */
export async function saveDraft(context, key, fields, { userId, ipAddress }) {
  const { config, database, clock, rateLimiter } = context;
  if (!(await getDraft(context, key))) {
    const rateLimit = { name: 'drafts_per_ip', limit: config.signInLimitPerIp, windowSeconds: 900 };
    await rateLimiter.consume(rateLimit, ipAddress);
  }
  const expiresAt = addMilliseconds(clock.now(), DRAFT_LIFETIME_MS);
  return upsertDraft(database, key, { fields, userId, expiresAt });
}

/** A repeated submit sends nothing, since a new code would void the one that is on its way. */
export async function sendDraftCode(context, key, input, ipAddress) {
  const { database, clock } = context;
  const email = normalizeEmail('email', input.email);
  const now = clock.now();
  const sentBefore = addMilliseconds(now, -CODE_REUSE_MS);
  if (!(await claimDraftCode(database, key, { email, now, sentBefore }))) return;
  try {
    await requestSignInCode(context, { email }, ipAddress);
  } catch (error) {
    await clearDraftCode(database, key);
    throw error;
  }
}

export function recordDraftCheckout({ database }, key, checkoutId) {
  return setDraftCheckout(database, key, checkoutId);
}

/** After this, the same form opens a new checkout instead of repeating the draft's last one. */
export function endDraftAttempt({ database }, key, draft) {
  return replaceDraftAttempt(database, key, draft.attempt_id);
}
