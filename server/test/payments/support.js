import { createConfirmedBooking, postBooking, submitCard } from '../support/bookingFactories.js';

export function postAction({ guide, booking }, action, body) {
  return guide.api.post(`/bookings/${booking.id}/${action}`, body);
}

/** The booking as its guide now sees it. */
export async function readGuideBooking({ guide, booking }) {
  return (await guide.api.get(`/bookings/${booking.id}`).expect(200)).body;
}

export async function readSales({ guide }, query) {
  return (await guide.api.get('/me/sales', query).expect(200)).body;
}

/** A $100 booking whose client has paid a deposit of $30. */
export function createDepositBooking(server, packageOverrides) {
  return createConfirmedBooking(server, {
    packageOverrides: { deposit_percent: 30, ...packageOverrides },
  });
}

export function postBookingCheckout({ client, booking }, amountCents, purpose) {
  return client.api.post(`/bookings/${booking.id}/checkouts`, {
    amount_cents: amountCents,
    purpose,
  });
}

/** Returns the fixture with a checkout whose card page has succeeded. */
export async function authorizePayment(server, fixture, amountCents, purpose) {
  const { body: checkout } = await postBookingCheckout(fixture, amountCents, purpose).expect(201);
  await submitCard(server, checkout, 'success');
  return { ...fixture, checkout };
}

/** Returns the booking as its client sees it after the payment. */
export async function payByCard(server, fixture, amountCents, purpose) {
  const authorized = await authorizePayment(server, fixture, amountCents, purpose);
  return (await postBooking(authorized).expect(201)).body;
}

/** Leaves a payment of `amountCents` waiting for its capture. */
export async function startPendingCapture(server, fixture, amountCents) {
  server.gateway.injectFault('capturePayment', { kind: 'pending' });
  await postBooking(await authorizePayment(server, fixture, amountCents)).expect(202);
}

/** `[captured, refunded]` for each payment that the gateway captured, oldest first. */
export async function listCapturedAmounts(server) {
  const payments = await server.gateway.listPayments();
  return payments
    .filter((payment) => payment.status === 'captured')
    .map((payment) => [payment.amount_cents, payment.refunded_cents]);
}

/** Requests a payment, and returns the link's path. */
export async function createLinkPath(fixture, amountCents) {
  const request = postAction(fixture, 'payment-requests', { amount_cents: amountCents });
  return new URL((await request.expect(201)).body.url).pathname;
}

/** Submits a link's form and the card page, and returns where the card page leads. */
export async function authorizeLinkPayment(server, browser, path, amountCents) {
  const response = await browser.post(path, { amount_cents: amountCents }).expect(303);
  const paymentId = response.headers.location.split('/').at(-1);
  await server.gateway.submitCard(paymentId);
  return (await server.gateway.findPaymentRow(paymentId)).return_url;
}
