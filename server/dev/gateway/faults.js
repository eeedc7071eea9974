import { setTimeout } from 'node:timers/promises';
import { PaymentGatewayError } from '../../src/adapters/paymentGateway.js';

/**
 * @typedef {object} Fault
 * @property {'rejected' | 'timeout_before' | 'timeout_after' | 'pending'} [kind] The timeouts occur
 *   before or after the call takes effect; `pending` leaves a capture or a refund unsettled.
 * @property {() => Promise<void>} [beforeCall] Awaited first, to pause the call.
 * @property {number} [delayMs]
 * @property {number} [callCount] How many calls it affects; 1 by default.
 */

/** Wraps each gateway method so that a test can make its next calls slow or fail. */
export function addFaultInjection(methods) {
  let faults = [];

  function takeFault(methodName) {
    const fault = faults.find((entry) => entry.methodName === methodName && entry.callCount > 0);
    if (fault) fault.callCount -= 1;
    return fault ?? {};
  }

  async function callWithFault(methodName, input) {
    const { kind, delayMs, beforeCall } = takeFault(methodName);
    const createTimeoutError = () =>
      new PaymentGatewayError('outcome_unknown', `${methodName} timed out`);
    await beforeCall?.();
    if (delayMs) await setTimeout(delayMs);
    if (kind === 'rejected') throw new PaymentGatewayError('rejected', `${methodName} was refused`);
    if (kind === 'timeout_before') throw createTimeoutError();
    const result = await methods[methodName](input, { leavePending: kind === 'pending' });
    if (kind === 'timeout_after') throw createTimeoutError();
    return result;
  }

  const wrappedEntries = Object.keys(methods).map((methodName) => [
    methodName,
    (input) => callWithFault(methodName, input),
  ]);
  return {
    ...Object.fromEntries(wrappedEntries),
    /** @param {Fault} fault */
    injectFault(methodName, fault) {
      faults.push({ methodName, callCount: 1, ...fault });
    },
    clearFaults() {
      faults = [];
    },
  };
}
