import { generateToken, hashToken } from '../../domain/tokens.js';
import { getPaymentLinkUrl } from '../../domain/urls.js';
import { insertPaymentLink } from '../../queries/payments/paymentRequests.js';

/** Returns a new address for a payment request. Only its token's hash is stored. */
export async function createPaymentLink({ config, database }, paymentRequestId) {
  const token = generateToken();
  await insertPaymentLink(database, paymentRequestId, hashToken(token));
  return getPaymentLinkUrl(config, token);
}
