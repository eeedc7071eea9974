// Loads the adapters that the operator writes; see docs/adapters.md.

import { pathToFileURL } from 'node:url';
import pTimeout from 'p-timeout';
import { PaymentGatewayError } from './paymentGateway.js';

const GATEWAY_METHOD_NAMES = [
  'createPayoutAccount',
  'createOnboardingLink',
  'getPayoutAccount',
  'createPayment',
  'getPayment',
  'capturePayment',
  'cancelPayment',
  'createRefund',
];

/** Returns the result of the module's default export, or null when no module is configured. */
export async function loadAdapter(modulePath, dependencies) {
  if (!modulePath) return null;
  const { default: createAdapter } = await import(pathToFileURL(modulePath));
  return createAdapter(dependencies);
}

function callWithTimeout(gateway, methodName, input, timeoutMs) {
  const message = `${methodName} did not answer within ${timeoutMs} ms`;
  return pTimeout(Promise.resolve(gateway[methodName](input)), {
    milliseconds: timeoutMs,
    message: new PaymentGatewayError('outcome_unknown', message),
  });
}

/** Returns the operator's gateway with a timeout on every call, or null without one. */
export async function loadPaymentGateway({ config, logger }) {
  const gateway = await loadAdapter(config.paymentGatewayModule, { logger, PaymentGatewayError });
  if (!gateway) return null;
  const methods = GATEWAY_METHOD_NAMES.map((methodName) => [
    methodName,
    async (input) => callWithTimeout(gateway, methodName, input, config.adapterTimeoutMs),
  ]);
  return Object.fromEntries(methods);
}
