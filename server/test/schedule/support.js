import { createAuthorizedCheckout, postBooking } from '../support/bookingFactories.js';
import { createOutsideBooking } from '../support/outsideBookingFactories.js';

/** The date of the default slot, which runs from 09:00 to 12:00 in America/Denver. */
export const SATURDAY = '2027-02-06';

/** An outside booking of 1 seat for $50, paid, by a client with only a phone number. */
export function createCashBooking(fixture, overrides = {}) {
  return createOutsideBooking(fixture, {
    client_phone: '+14065550142',
    party_size: 1,
    amount_cents: 5000,
    paid: true,
    ...overrides,
  });
}

/** A checkout for $100 whose capture the gateway has not finished. */
export async function createCapturingCheckout(server, options) {
  const fixture = await createAuthorizedCheckout(server, options);
  server.gateway.injectFault('capturePayment', { kind: 'pending' });
  await postBooking(fixture).expect(202);
  return fixture;
}

/** The `data` of each notification of a type. */
export async function listNotificationData(server, type) {
  const rows = await server.queryRows('SELECT data FROM notifications WHERE type = $1', [type]);
  return rows.map((row) => row.data);
}

export async function listRefundedAmounts(server) {
  return (await server.gateway.listPayments()).map((payment) => payment.refunded_cents);
}
