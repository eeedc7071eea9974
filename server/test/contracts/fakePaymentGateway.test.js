import { useTestServer } from '../support/server.js';
import { testPaymentGatewayContract } from './paymentGateway.js';

const server = useTestServer();

testPaymentGatewayContract(() => ({
  gateway: server.gateway,
  completeOnboarding: server.gateway.completeOnboarding,
  submitCard: server.gateway.submitCard,
}));
