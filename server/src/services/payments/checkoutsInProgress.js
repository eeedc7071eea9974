import { getLocalDateTime } from '../../domain/time.js';
import { listUnbookedCheckouts } from '../../queries/bookings/offers.js';
import { readPayment } from './checkoutReconciliation.js';
import { waitForGateway } from './settlement.js';

/** While the gateway does not answer, a card may have been accepted. */
async function isInProgress(context, checkout) {
  if (checkout.state === 'capturing') return true;
  const payment = await waitForGateway(readPayment(context, checkout));
  return ['authorized', 'unknown'].includes(payment?.status ?? 'unknown');
}

function serializeCheckoutInProgress(checkout) {
  return {
    id: checkout.id,
    slot_id: checkout.slot_id,
    package_title: checkout.package_title,
    party_size: checkout.party_size,
    amount_cents: checkout.amount_cents,
    currency: checkout.currency,
    time_zone: checkout.time_zone,
    ...getLocalDateTime(checkout.slot_starts_at, checkout.time_zone),
  };
}

/** Lists the client's accepted payments that have no booking yet. It changes nothing. */
export async function listCheckoutsInProgress(context, user) {
  const checkouts = await listUnbookedCheckouts(context.database, user.id);
  const flags = await Promise.all(checkouts.map((checkout) => isInProgress(context, checkout)));
  const items = checkouts.filter((checkout, index) => flags[index]);
  return { items: items.map(serializeCheckoutInProgress), next_cursor: null };
}
