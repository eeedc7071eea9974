import { queryRow } from '../../src/database/rows.js';
import { addMilliseconds, DAY_MS } from '../../src/domain/time.js';
import { recordPayment } from '../../src/services/payments/guidePayments.js';
import { completeEndedBookings } from '../../src/services/bookings/bookings.js';
import { createOutsideBooking } from '../../src/services/bookings/outsideBookings.js';

/** Each plan takes the guide's first slot with free seats, `dayOffset` days from today or later. */
const PLANS_BY_SLUG = {
  'nora-lind': [
    { dayOffset: -33, client_name: 'Walt Brennan', party_size: 2, paid: true },
    { dayOffset: -27, client_name: 'Yuki Tanaka', party_size: 3, paid: true },
    { dayOffset: -21, client_name: 'Grace Holloway', channel: 'phone', party_size: 2, paid: true },
    {
      dayOffset: -15,
      client_name: 'Omar Haddad',
      channel: 'Whitefish Lodge',
      party_size: 4,
      paid: true,
    },
    { dayOffset: -10, client_name: 'Colleen Doyle', channel: 'walk_up', party_size: 2, paid: true },
    { dayOffset: -6, client_name: 'Pete Lindgren', party_size: 1 },
    {
      dayOffset: -3,
      client_name: 'Rosa Quintero',
      client_phone: '+14065550177',
      party_size: 2,
      paid: true,
    },
    {
      dayOffset: 0,
      client_name: 'Hank Mercer',
      client_phone: '+14065550142',
      contact_note: 'Booked by phone. Pays cash at the dock.',
      party_size: 1,
    },
    {
      dayOffset: 1,
      client_name: 'Dana Whitcomb',
      client_phone: '+14065550163',
      client_email: 'dana@trailhand.test',
      party_size: 1,
      paid: true,
    },
    {
      dayOffset: 3,
      client_name: 'Luis Ferreira',
      client_phone: '+14065550119',
      contact_note: 'Sent by the lodge. Paid a deposit.',
      party_size: 2,
      depositCents: 5000,
    },
    { dayOffset: 8, client_name: 'Annika Berg', client_phone: '+14065550185', party_size: 3 },
  ],
  'kai-kealoha': [
    { dayOffset: -9, client_name: 'Megan Ross', party_size: 2, paid: true },
    { dayOffset: 2, client_name: 'Daniel Cho', client_phone: '+18085550134', party_size: 2 },
  ],
  'ines-carvalho': [
    { dayOffset: -12, client_name: 'Zoë Martin', party_size: 2, paid: true },
    { dayOffset: 4, client_name: 'Jonas Weber', party_size: 2, paid: true },
  ],
};

function findSlotWithFreeSeats({ database }, slug, { dayOffset, party_size: partySize }, now) {
  return queryRow(
    database,
    `SELECT slots.* FROM slots
     JOIN guide_profiles ON guide_profiles.user_id = slots.guide_id
     JOIN packages ON packages.id = slots.package_id
     WHERE slug = $1 AND pricing_unit = 'person' AND seats_open >= $2
       AND local_date >= ($3::timestamptz AT TIME ZONE slots.time_zone)::date + $4::int
     ORDER BY starts_at, title LIMIT 1`,
    [slug, partySize, now, dayOffset],
  );
}

async function executePlan(context, slug, plan, now) {
  const { dayOffset, depositCents, ...input } = plan;
  const slot = await findSlotWithFreeSeats(context, slug, plan, now);
  if (!slot) return;

  // A past trip was paid on its day, and an upcoming one was booked yesterday.
  context.clock.set(dayOffset < 0 ? Math.min(slot.starts_at, now) : addMilliseconds(now, -DAY_MS));
  const user = { id: slot.guide_id, has_guide_profile: true };
  const booking = await createOutsideBooking(context, {
    user,
    input: { ...input, slot_id: slot.id },
  });
  if (depositCents) {
    const deposit = { amount_cents: depositCents };
    await recordPayment(context, { user, bookingId: booking.id, input: deposit });
  }
}

export async function seedOutsideBookings(context) {
  const now = context.clock.now();
  for (const [slug, plans] of Object.entries(PLANS_BY_SLUG)) {
    for (const plan of plans) await executePlan(context, slug, plan, now);
  }
  context.clock.set(Date.now());
  await completeEndedBookings(context);
}
