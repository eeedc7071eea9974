import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.js';

export const CHECKOUT_TIMEOUT_MS = 30 * MINUTE_MS;
export const MAX_OPEN_CHECKOUT_COUNT = 5;
export const CAPTURE_TIMEOUT_MS = 15 * MINUTE_MS;
const REQUEST_TIMEOUT_MS = 48 * HOUR_MS;
const AUTHORIZATION_MARGIN_MS = HOUR_MS;

const ENDED_PAYMENT_STATUSES = ['cancelled', 'expired', 'failed'];

export function isCheckoutFinished(checkout) {
  return ['captured', 'closed'].includes(checkout.state);
}

/**
 * The protocol as one table: the next step for a checkout, given the gateway's status of its
 * payment ('unknown' when the gateway did not answer). Null means wait.
 * @returns {'hold' | 'abandon' | 'expire' | 'capture' | 'void' | 'confirm' | 'close' | null}
 */
export function getCheckoutStep(checkout, paymentStatus, now) {
  if (isCheckoutFinished(checkout)) return null;
  if (ENDED_PAYMENT_STATUSES.includes(paymentStatus)) return 'close';

  const isPastDeadline = now >= checkout.deadline_at;
  switch (checkout.state) {
    case 'open':
      if (isPastDeadline) return 'abandon';
      return paymentStatus === 'authorized' ? 'hold' : null;
    case 'awaiting_approval':
      return isPastDeadline ? 'expire' : null;
    case 'capturing':
      // The seats stay held until the gateway reports an end, because a capture may be in flight.
      if (paymentStatus === 'authorized') return isPastDeadline ? 'void' : 'capture';
      return paymentStatus === 'captured' ? 'confirm' : null;
    case 'voiding':
      return ['open', 'authorized'].includes(paymentStatus) ? 'void' : null;
  }
}

/** The earliest of 48 hours, the start, and an hour before the authorization expires. */
export function getRequestDeadline({ now, startsAt, authorizationExpiresAt }) {
  const deadlines = [addMilliseconds(now, REQUEST_TIMEOUT_MS), startsAt];
  if (authorizationExpiresAt) {
    deadlines.push(addMilliseconds(new Date(authorizationExpiresAt), -AUTHORIZATION_MARGIN_MS));
  }
  return new Date(Math.min(...deadlines));
}

/** The gateway's `PaymentReference`, from a row that has a checkout's gateway columns. */
export function getPaymentReference(row) {
  return { accountId: row.payout_account_id, paymentId: row.gateway_payment_id };
}
