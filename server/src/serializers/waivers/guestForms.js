import { isBooked } from '../../domain/bookings/bookingActions.js';
import { getGuestFormUrl } from '../../domain/urls.js';
import {
  getGuestFormKind,
  isGuestFormComplete,
  isGuestFormOpen,
  listCompletedForms,
  needsNameCheck,
} from '../../domain/waivers/guestForms.js';

/** Leaves out the questions that were skipped. */
function serializeAnswers(answers) {
  return answers.filter((answer) => answer.value !== '');
}

/** The `GuestFormStatus` schema, from a row of SELECT_BOOKINGS. */
export function serializeGuestFormStatus(config, booking, now) {
  const kind = getGuestFormKind(booking);
  if (kind === null || !isBooked(booking)) return null;
  return {
    kind,
    url: isGuestFormOpen(booking, now) ? getGuestFormUrl(config, booking.guest_form_token) : null,
    // A party that has become smaller can have more forms than guests.
    completed_count: Math.min(listCompletedForms(booking).length, booking.party_size),
    is_complete: isGuestFormComplete(booking),
    needs_name_check: needsNameCheck(booking),
  };
}

/** The `BookingAnswers` schema. What each guest sent is for the guide alone. */
export function serializeBookingAnswers(config, booking, role, now) {
  const forms = role === 'guide' ? booking.guest_forms : [];
  return {
    answers: serializeAnswers(booking.answers),
    guest_form: serializeGuestFormStatus(config, booking, now),
    guests: forms.map((form) => ({ ...form, answers: serializeAnswers(form.answers) })),
  };
}

export const WAIVER_CSV_COLUMNS = [
  { key: 'package_title', header: 'Trip' },
  { key: 'local_date', header: 'Trip date' },
  { key: 'local_time', header: 'Trip time' },
  { key: 'time_zone', header: 'Time zone' },
  { key: 'reference', header: 'Booking' },
  { key: 'guest_name', header: 'Guest' },
  { key: 'signer_name', header: 'Signed by' },
  { key: 'signer_role', header: 'Signed as' },
  { key: 'signed_at', header: 'Signed at (UTC)' },
  { key: 'note', header: 'Note' },
  { key: 'answers', header: 'Answers' },
  { key: 'waiver_text', header: 'Text signed' },
];

/** A record with the keys of WAIVER_CSV_COLUMNS, from a row of listSignedWaivers. */
export function serializeWaiverCsvRow(form) {
  const answerLines = serializeAnswers(form.answers).map(
    ({ label, value }) => `${label}: ${value}`,
  );
  return {
    ...form,
    signer_name: form.guardian_name ?? form.guest_name,
    signer_role: form.guardian_name ? 'Parent or guardian' : 'Guest',
    signed_at: form.created_at.toISOString(),
    note: form.removed_at ? 'Left the party or signed again' : '',
    answers: answerLines.join('\n'),
  };
}
