import { beforeEach, describe } from 'vitest';
import { convertToMajorUnits } from '../../src/domain/payments/currencies.js';
import { useTestServer } from '../support/server.js';
import { testPaymentGatewayContract } from './paymentGateway.js';

const server = useTestServer();

function getHarness() {
  const { gateway } = server;
  return {
    gateway,
    completeOnboarding: gateway.completeOnboarding,
    submitCard: gateway.submitCard,
    settlePending: gateway.settlePending,
    async readDisplayedAmount(paymentId) {
      const payment = await gateway.findPaymentRow(paymentId);
      return convertToMajorUnits(payment.amount_cents, payment.currency);
    },
  };
}

describe('a processor that settles at once', () => testPaymentGatewayContract(getHarness));

describe('a processor that settles captures and refunds later', () => {
  beforeEach(() => {
    for (const methodName of ['capturePayment', 'createRefund']) {
      server.gateway.injectFault(methodName, { kind: 'pending', callCount: Infinity });
    }
  });

  testPaymentGatewayContract(getHarness);
});
