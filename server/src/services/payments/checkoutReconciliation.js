import { isDefiniteFailure } from '../../adapters/paymentGateway.js';
import { withGuideLock, withGuideLocks } from '../../database/locks.js';
import {
  getCheckoutStep,
  getPaymentReference,
  isCheckoutFinished,
} from '../../domain/payments/checkouts.js';
import { findHandover } from '../../queries/handovers/handovers.js';
import { findCheckout, updateCheckout } from '../../queries/payments/checkouts.js';
import { getCheckoutTransition } from './steps/checkoutTransitions.js';

// A booking takes two rounds. The rest allow a few retries before the job takes over.
const MAX_ROUND_COUNT = 6;

/** A free checkout passes each step at once. A paid one without a payment can only be abandoned. */
function getStatusWithoutGateway(checkout) {
  if (checkout.state === 'voiding') return 'cancelled';
  if (checkout.amount_cents > 0) return 'open';
  return checkout.state === 'capturing' ? 'captured' : 'authorized';
}

export async function readPayment({ paymentGateway, logger }, checkout) {
  if (!checkout.gateway_payment_id) return { status: getStatusWithoutGateway(checkout) };
  try {
    return await paymentGateway.getPayment(getPaymentReference(checkout));
  } catch (error) {
    logger.warn({ err: error, checkout_id: checkout.id }, 'getPayment failed');
    return { status: 'unknown' };
  }
}

/** Captures or voids, and returns the payment's state. An error never counts as an outcome. */
async function runGatewayStep(context, checkout, step) {
  const methodName = step === 'capture' ? 'capturePayment' : 'cancelPayment';
  try {
    return await context.paymentGateway[methodName](getPaymentReference(checkout));
  } catch (error) {
    context.logger.warn({ err: error, checkout_id: checkout.id }, `${methodName} failed`);
    if (step === 'capture' && isDefiniteFailure(error)) {
      // Past its deadline, a capturing checkout is voided instead of captured.
      await updateCheckout(context.database, checkout.id, { deadline_at: context.clock.now() });
    }
    return readPayment(context, checkout);
  }
}

/** Runs `action(transaction, currentCheckout)` under the locks of the guides that it can affect. */
async function withCheckoutLocks(database, checkout, action) {
  const read = (transaction) => findCheckout(transaction, checkout.id);
  if (!checkout.handover_id) {
    const runAction = (transaction, guideProfile, current) => action(transaction, current);
    return withGuideLock(database, checkout.guide_id, runAction, { read });
  }
  // The checkout of a handover also changes the sender's booking.
  const handover = await findHandover(database, checkout.handover_id);
  return withGuideLocks(database, [handover.sender_id, handover.receiver_id], async (transaction) =>
    action(transaction, await read(transaction)),
  );
}

/** Returns the updated checkout, when the transition has it. */
function runTransition(context, storedCheckout, payment) {
  return withCheckoutLocks(context.database, storedCheckout, (connection, checkout) => {
    // Another request or process may have advanced the checkout, so the step is chosen again.
    const step = getCheckoutStep(checkout, payment.status, context.clock.now());
    return getCheckoutTransition(checkout, step)?.(context, connection, checkout, payment);
  });
}

/**
 * Advances a checkout as far as its payment allows, and returns both. Any number of requests and
 * processes may call it at once. It holds no lock or connection while it calls the gateway.
 */
export async function advanceCheckout(context, storedCheckout) {
  let checkout = storedCheckout;
  if (isCheckoutFinished(checkout)) return { checkout };
  let payment = await readPayment(context, checkout);
  const getStep = () => getCheckoutStep(checkout, payment.status, context.clock.now());

  for (let roundCount = 1; ; roundCount += 1) {
    const updatedCheckout =
      getCheckoutTransition(checkout, getStep()) &&
      (await runTransition(context, checkout, payment));

    // The checkout is read after its payment. One that is older than the payment would miss the
    // steps that another request took meanwhile, and find nothing to do.
    checkout = updatedCheckout ?? (await findCheckout(context.database, checkout.id));
    if (!checkout.gateway_payment_id) payment = await readPayment(context, checkout);

    const step = getStep();
    if (!step || roundCount === MAX_ROUND_COUNT) return { checkout, payment };
    if (!getCheckoutTransition(checkout, step))
      payment = await runGatewayStep(context, checkout, step);
  }
}

/** advanceCheckout, for a caller that has not just read the checkout. */
export async function reconcileCheckout(context, checkoutId) {
  return advanceCheckout(context, await findCheckout(context.database, checkoutId));
}
