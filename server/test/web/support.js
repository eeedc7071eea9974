import { createBrowser, readHiddenFields, readSignInCode } from '../support/browser.js';
import { createBookableSlot, createClient } from '../support/factories.js';

export const VISITOR_FIELDS = { display_name: 'Jo Park', email: 'jo@example.com' };

/**
 * Opens the checkout form for 2 guests, as a visitor or a client. `submit(fields)` sends the form
 * as it was first shown, like a browser after Back.
 */
export async function openCheckout(server, { isSignedIn = false, ...packageOverrides } = {}) {
  const catalog = await createBookableSlot(server, packageOverrides);
  const client = isSignedIn ? await createClient(server) : undefined;
  const browser = createBrowser(server, client);
  const path = `/book/${catalog.slot.id}`;
  const page = await browser.open(`${path}?party_size=2`);
  const formFields = { ...readHiddenFields(page), base_count: '2', ...VISITOR_FIELDS };
  return {
    ...catalog,
    client,
    browser,
    path,
    page,
    submit: (fields) => browser.submit(path, { ...formFields, ...fields }),
    submitCode: (code = readSignInCode(server)) => browser.submit(`${path}/code`, { code }),
  };
}

/** Submits a card on the page that `redirect` leads to, and returns the gateway's return URL. */
export async function payOnCardPage(server, redirect, card = 'success') {
  const paymentId = redirect.headers.location.split('/').at(-1);
  await server.gateway.submitCard(paymentId, card);
  return (await server.gateway.findPaymentRow(paymentId)).return_url;
}

export function listBookingRows(server) {
  return server.queryRows('SELECT status, party_size, amount_cents, paid_cents FROM bookings');
}
