import { queryRows } from '../../src/database/rows.js';
import { getGuestForm, submitGuestForm } from '../../src/services/waivers/guestForms.js';

const COMPANION_FIRST_NAMES = ['Alex', 'Mia', 'Theo', 'Rosa', 'Finn'];
const WEIGHTS = ['165 lb', '140 lb', '70 lb', '190 lb', '125 lb', '150 lb'];
const MINOR_GUEST_INDEX = 2;

function buildInput(guestForm, booking, guestIndex, bookingIndex) {
  const lastName = booking.client_name.split(' ').at(-1);
  const isMinor = guestIndex === MINOR_GUEST_INDEX;
  return {
    guest_name:
      guestIndex === 0
        ? booking.client_name
        : `${COMPANION_FIRST_NAMES[guestIndex - 1]} ${lastName}`,
    is_minor: isMinor,
    guardian_name: isMinor ? booking.client_name : undefined,
    has_agreed: true,
    waiver_version: guestForm.waiver_version,
    answers: [
      { question_id: 'experience', value: bookingIndex % 2 ? 'Has paddled before' : 'Beginner' },
      { question_id: 'weight', value: WEIGHTS[guestIndex] },
    ],
  };
}

/** Of the upcoming parties with a waiver, every second has signed in full, and the rest in part. */
export async function seedGuestForms(context) {
  const bookings = await queryRows(
    context.database,
    `SELECT guest_form_token, client_name, party_size
     FROM bookings JOIN packages ON packages.id = bookings.package_id
     WHERE waiver_text <> '' AND lifecycle_status = 'confirmed' AND ends_at > $1
     ORDER BY starts_at, client_name`,
    [context.clock.now()],
  );
  for (const [bookingIndex, booking] of bookings.entries()) {
    const guestForm = await getGuestForm(context, booking.guest_form_token);
    const signerCount = bookingIndex % 2 ? booking.party_size : 1;
    for (let guestIndex = 0; guestIndex < signerCount; guestIndex += 1) {
      const input = buildInput(guestForm, booking, guestIndex, bookingIndex);
      await submitGuestForm(context, booking.guest_form_token, input);
    }
  }
}
