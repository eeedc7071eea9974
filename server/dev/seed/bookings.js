import { queryRows } from '../../src/database/rows.js';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../src/domain/time.js';
import { findCheckout } from '../../src/queries/payments/checkouts.js';
import { approveBooking, cancelBooking } from '../../src/services/bookings/bookingActions.js';
import { changeBooking, previewBookingChange } from '../../src/services/bookings/bookingChanges.js';
import { completeEndedBookings } from '../../src/services/bookings/bookings.js';
import { getQuote } from '../../src/services/bookings/quotes.js';
import { completeCheckout } from '../../src/services/payments/checkoutCompletion.js';
import { createCheckout } from '../../src/services/payments/checkoutCreation.js';
import { refundBooking } from '../../src/services/payments/guidePayments.js';
import { CLIENT_LOGIN_EMAIL, GUIDE_LOGIN_EMAIL } from './logins.js';

const NOTES = [
  'One of us has never done this before.',
  '',
  'It is our anniversary. Could we stop somewhere for a photo?',
  '',
  '',
  'We are bringing our nine-year-old.',
  '',
  'We may be ten minutes late from the airport.',
];

function listOffsets(firstDay, lastDay, stepDays) {
  const count = Math.floor((lastDay - firstDay) / stepDays) + 1;
  return Array.from({ length: count }, (value, index) => firstDay + index * stepDays);
}

/** Each plan books the first free slot that starts `dayOffset` days from today or later. */
function planBookings(guides, clients) {
  const featuredGuide = guides.find((guide) => guide.email === GUIDE_LOGIN_EMAIL);
  const featuredClient = clients.find((client) => client.email === CLIENT_LOGIN_EMAIL);
  const otherGuides = guides.filter((guide) => guide !== featuredGuide);
  const otherClients = clients.filter((client) => client !== featuredClient);

  const regularPlans = [
    ...[...listOffsets(-36, -2, 2), -9, -5, -3, 0, 0, 1, 1, 3, 4, 6].map((dayOffset) => ({
      guide: featuredGuide,
      dayOffset,
      bookingMode: 'instant',
    })),
    ...otherGuides.flatMap((guide, index) =>
      listOffsets(-36, -8, 4 + (index % 4)).map((dayOffset) => ({ guide, dayOffset })),
    ),
    { guide: featuredGuide, dayOffset: -11, bookingMode: 'instant', outcome: 'refunded' },
    { guide: featuredGuide, dayOffset: 5, outcome: 'pending', bookedHoursAgo: 40 },
    { guide: featuredGuide, dayOffset: 9, outcome: 'pending', bookedHoursAgo: 7 },
    {
      guide: featuredGuide,
      dayOffset: 8,
      bookingMode: 'instant',
      outcome: 'changed',
      partySize: 3,
      bookedHoursAgo: 1,
    },
  ].map((plan, index) => ({ ...plan, client: otherClients[index % otherClients.length] }));

  const featuredClientPlans = [
    { guide: otherGuides[0], dayOffset: -30, outcome: 'cancelled' },
    { guide: otherGuides[1], dayOffset: -21 },
    { guide: featuredGuide, dayOffset: -7, bookingMode: 'instant' },
    { guide: featuredGuide, dayOffset: 2, bookingMode: 'instant', bookedHoursAgo: 20 },
    { guide: null, dayOffset: 12, outcome: 'pending', bookedHoursAgo: 3 },
  ].map((plan) => ({ ...plan, client: featuredClient }));

  return [...regularPlans, ...featuredClientPlans];
}

async function findFreeSlot({ database, clock }, plan, startsAfter, partySize) {
  const bookingMode = plan.outcome === 'pending' ? 'request' : plan.bookingMode;
  const [slot] = await queryRows(
    database,
    `SELECT slots.id, slots.guide_id, packages.price_options FROM slot_availability($1) slots
     JOIN packages ON packages.id = slots.package_id
     WHERE slots.guide_id = coalesce($2, slots.guide_id) AND slots.starts_at > $3
       AND slots.seats_available >= $4 AND packages.booking_mode = coalesce($5, packages.booking_mode)
     ORDER BY slots.starts_at, packages.title LIMIT 1`,
    [clock.now(), plan.guide?.id, startsAfter, partySize, bookingMode],
  );
  return slot;
}

/** A party of 3 has a child, and an odd party orders the first extra, where the package has them. */
function chooseOptions(priceOptions, partySize) {
  const child = partySize === 3 && priceOptions.find((option) => option.kind === 'guest');
  const extra = partySize % 2 === 1 && priceOptions.find((option) => option.kind === 'extra');
  return [
    child && { id: child.id, quantity: 1 },
    extra && { id: extra.id, quantity: partySize },
  ].filter(Boolean);
}

async function payForSlot(context, client, slot, { partySize, note }) {
  const party = { party_size: partySize, options: chooseOptions(slot.price_options, partySize) };
  const { selection } = await getQuote(context, slot.id, party);
  const { id } = await createCheckout(context, client, {
    slot_id: slot.id,
    ...party,
    expected_amount_cents: selection.amount_cents,
    contact_note: note,
  });
  const checkout = await findCheckout(context.database, id);
  await context.paymentGateway.submitCard(checkout.gateway_payment_id);
  return completeCheckout(context, client, id);
}

async function removeGuest(context, client, booking) {
  const change = { party_size: booking.party_size - 1, options: [] };
  const preview = await previewBookingChange(context, client, booking.id, change);
  const input = { ...change, expected_amount_cents: preview.amount_cents };
  await changeBooking(context, { user: client, bookingId: booking.id, input });
}

async function executePlan(context, plan, index) {
  const partySize = plan.partySize ?? [2, 3, 2, 1][index % 4];
  const slot = await findFreeSlot(context, plan, plan.startsAfter, partySize);
  if (!slot) return;
  const note = NOTES[index % NOTES.length];
  const booking = await payForSlot(context, plan.client, slot, { partySize, note });
  if (plan.outcome === 'pending') return;

  const request = { user: { id: slot.guide_id }, bookingId: booking.id, input: {} };
  if (booking.status === 'pending') await approveBooking(context, request);
  if (plan.outcome === 'cancelled') {
    const input = { message: 'A storm is coming in. I am sorry, and hope to see you another day.' };
    await cancelBooking(context, { ...request, input });
  }
  if (plan.outcome === 'changed') await removeGuest(context, plan.client, booking);
  if (plan.outcome === 'refunded') {
    const input = { amount_cents: booking.unit_price_cents };
    await refundBooking(context, { ...request, input });
  }
}

/** Books slots before and after `today`, moving the clock forward to the time of each booking. */
export async function seedBookings(context, today) {
  const users = await queryRows(context.database, 'SELECT * FROM users ORDER BY email');
  const guides = users.filter((user) => user.roles.includes('guide'));
  const clients = users.filter((user) => !user.roles.includes('guide'));

  const plans = planBookings(guides, clients).map((plan, index) => {
    const bookedHoursAgo =
      plan.bookedHoursAgo ?? (3 - Math.min(plan.dayOffset, 0)) * 24 - (index % 40);
    return {
      ...plan,
      startsAfter: addMilliseconds(today, plan.dayOffset * DAY_MS),
      bookedAt: addMilliseconds(today, -bookedHoursAgo * HOUR_MS),
    };
  });
  plans.sort((first, second) => first.bookedAt - second.bookedAt);

  for (const [index, plan] of plans.entries()) {
    context.clock.set(plan.bookedAt);
    await completeEndedBookings(context);
    await executePlan(context, plan, index);
  }
  context.clock.set(today);
  await completeEndedBookings(context);
}
