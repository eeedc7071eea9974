import { queryRow } from '../../src/database/rows.js';
import { createOutsideBooking } from '../../src/services/bookings/outsideBookings.js';
import { acceptHandover } from '../../src/services/handovers/handoverAnswers.js';
import { offerBookings } from '../../src/services/handovers/handoverOffers.js';
import { CLIENT_LOGIN_EMAIL } from './logins.js';
import { findGuideUser } from './reviews.js';

const PARTY_SIZE = 2;

/** The guide's first empty slot that starts at least three weeks ahead. */
function findEmptySlot({ database, clock }, guide) {
  return queryRow(
    database,
    `SELECT * FROM slot_availability($2)
     WHERE guide_id = $1 AND seats_available >= $3 AND NOT is_occupied
       AND starts_at > $2::timestamptz + interval '21 days'
     ORDER BY starts_at LIMIT 1`,
    [guide.id, clock.now(), PARTY_SIZE],
  );
}

async function offerNewBooking(context, sender, receiver, contact) {
  const slot = await findEmptySlot(context, sender);
  const booking = await createOutsideBooking(context, {
    user: sender,
    input: { slot_id: slot.id, party_size: PARTY_SIZE, paid: true, ...contact },
  });
  const input = { receiver_id: receiver.id, booking_ids: [booking.id] };
  const [handover] = (await offerBookings(context, sender, input)).items;
  return handover;
}

/** One handover waits for the guide login's answer, and another for the client login's. */
export async function seedHandovers(context) {
  const nora = await findGuideUser(context, 'nora-lind');
  const sam = await findGuideUser(context, 'sam-whitaker');
  const maya = await findGuideUser(context, 'maya-okafor');

  await offerNewBooking(context, sam, nora, {
    client_name: 'Hugo Brandt',
    client_email: 'hugo@trailhand.test',
  });
  const handover = await offerNewBooking(context, maya, sam, {
    client_name: 'Jo Park',
    client_email: CLIENT_LOGIN_EMAIL,
  });
  await acceptHandover(context, sam, handover.id, {
    slot_id: (await findEmptySlot(context, sam)).id,
    amount_cents: handover.original_trip.amount_cents,
  });
}
