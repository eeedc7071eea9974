import { queryRow } from '../../src/database/rows.js';
import { findUserByEmail } from '../../src/queries/accounts/users.js';
import { createOutsideBooking } from '../../src/services/bookings/outsideBookings.js';
import { joinWaitlist } from '../../src/services/schedule/waitlists.js';
import { CLIENT_LOGIN_EMAIL, GUIDE_LOGIN_EMAIL } from './logins.js';

const PARTY_SIZES_BY_EMAIL = { [CLIENT_LOGIN_EMAIL]: 2, 'priya@trailhand.test': 3 };

/** Fills one of the featured guide's kayak trips, about two weeks ahead, and gives it a waitlist. */
export async function seedWaitlist(context) {
  const { database, clock } = context;
  const guide = await findUserByEmail(database, GUIDE_LOGIN_EMAIL);
  const slot = await queryRow(
    database,
    `SELECT slots.* FROM slots JOIN packages ON packages.id = package_id
     WHERE slots.guide_id = $1 AND category = 'paddling' AND seats_open = slots.capacity
       AND starts_at > $2::timestamptz + interval '16 days'
     ORDER BY starts_at LIMIT 1`,
    [guide.id, clock.now()],
  );
  await createOutsideBooking(context, {
    user: guide,
    input: {
      slot_id: slot.id,
      client_name: 'Ingrid Novak',
      party_size: slot.capacity,
      paid: false,
    },
  });
  for (const [email, partySize] of Object.entries(PARTY_SIZES_BY_EMAIL)) {
    const client = await findUserByEmail(database, email);
    await joinWaitlist(context, client, slot.id, { party_size: partySize });
  }
}
