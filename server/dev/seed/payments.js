import { queryRow, queryRows } from '../../src/database/rows.js';
import { DAY_MS, HOUR_MS } from '../../src/domain/time.js';
import { findCheckout } from '../../src/queries/payments/checkouts.js';
import { getQuote } from '../../src/services/bookings/quotes.js';
import { createBookingCheckout } from '../../src/services/payments/bookingCheckouts.js';
import { createCheckout } from '../../src/services/payments/checkoutCreation.js';
import { reconcileCheckout } from '../../src/services/payments/checkoutReconciliation.js';
import { recordPayment } from '../../src/services/payments/guidePayments.js';
import {
  createLinkCheckout,
  createPaymentRequest,
} from '../../src/services/payments/paymentRequests.js';
import { CLIENT_LOGIN_EMAIL, GUIDE_LOGIN_EMAIL } from './logins.js';

async function payCheckout(context, { id }) {
  const checkout = await findCheckout(context.database, id);
  await context.paymentGateway.submitCard(checkout.gateway_payment_id);
  await reconcileCheckout(context, id);
}

async function payByCard(context, booking, input) {
  const subject = { bookingId: booking.id, payerId: booking.client_id };
  await payCheckout(context, await createBookingCheckout(context, subject, input));
}

function createGuideRequest(booking, input) {
  return { user: { id: booking.guide_id }, bookingId: booking.id, input };
}

/** The featured guide's bookings that meet `condition`, latest first. */
function listFeaturedBookings({ database }, condition) {
  return queryRows(
    database,
    `SELECT * FROM bookings
     WHERE guide_id = (SELECT id FROM users WHERE email = $1) AND ${condition}
     ORDER BY starts_at DESC, client_name`,
    [GUIDE_LOGIN_EMAIL],
  );
}

async function seedPastBalances(context) {
  const query =
    "SELECT * FROM bookings WHERE source = 'app' AND due_cents > 0 AND status = 'completed'";
  for (const booking of await queryRows(context.database, query)) {
    context.clock.set(booking.starts_at - HOUR_MS);
    await payByCard(context, booking, { amount_cents: booking.due_cents });
  }
}

async function seedTips(context) {
  const bookings = await listFeaturedBookings(context, "status = 'completed' AND source = 'app'");
  for (const [index, booking] of [bookings[1], bookings[3], bookings[8]].entries()) {
    context.clock.set(booking.ends_at);
    const tip = { amount_cents: 2000 + index * 1000, purpose: 'tip' };
    if (index === 1) await recordPayment(context, createGuideRequest(booking, tip));
    else await payByCard(context, booking, tip);
  }
}

/** The featured client has paid the deposit of a trip two months ahead. */
async function seedDeposit(context) {
  const { database, clock } = context;
  const client = await queryRow(database, 'SELECT * FROM users WHERE email = $1', [
    CLIENT_LOGIN_EMAIL,
  ]);
  const slot = await queryRow(
    database,
    `SELECT slots.id FROM slot_availability($1) slots JOIN packages ON packages.id = package_id
     WHERE deposit_percent < 100 AND booking_mode = 'instant' AND seats_available >= 3
       AND starts_at > $1::timestamptz + interval '60 days'
     ORDER BY starts_at, title LIMIT 1`,
    [clock.now()],
  );
  const { selection } = await getQuote(context, slot.id, { party_size: 3 });
  const input = { slot_id: slot.id, party_size: 3, expected_amount_cents: selection.amount_cents };
  await payCheckout(context, await createCheckout(context, client, input));
}

/** The guest of a phone booking has paid half of it through a link. */
async function seedLinkPayment(context) {
  const [booking] = await listFeaturedBookings(context, "source = 'outside' AND paid_cents = 0");
  const input = { amount_cents: Math.round(booking.due_cents / 2) };
  const { url } = await createPaymentRequest(context, createGuideRequest(booking, input));
  const token = url.split('/').at(-1);
  await payCheckout(context, await createLinkCheckout(context, token, input.amount_cents));
}

export async function seedPayments(context) {
  const now = context.clock.now();
  await seedPastBalances(context);
  await seedTips(context);
  context.clock.set(now - 3 * DAY_MS);
  await seedDeposit(context);
  context.clock.set(now - 5 * HOUR_MS);
  await seedLinkPayment(context);
  context.clock.set(Date.now());
}
