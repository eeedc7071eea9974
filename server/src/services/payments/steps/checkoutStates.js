import { CAPTURE_TIMEOUT_MS } from '../../../domain/payments/checkouts.js';
import { addMilliseconds } from '../../../domain/time.js';
import { updateCheckout } from '../../../queries/payments/checkouts.js';

export function startCapture({ clock }, transaction, checkoutId) {
  const deadline = addMilliseconds(clock.now(), CAPTURE_TIMEOUT_MS);
  return updateCheckout(transaction, checkoutId, { state: 'capturing', deadline_at: deadline });
}

export function startVoid(transaction, checkoutId, closeReason) {
  return updateCheckout(transaction, checkoutId, { state: 'voiding', close_reason: closeReason });
}

export function closeCheckout(transaction, checkout) {
  return updateCheckout(transaction, checkout.id, {
    state: 'closed',
    close_reason: checkout.close_reason ?? 'payment_failed',
  });
}
