// Each `booking` here is a row of SELECT_BOOKINGS.

import { hashToken } from '../tokens.js';
import { filterQuestions } from './questions.js';

/** The booking questions that were never asked: an outside booking has no checkout. */
export function listUnaskedQuestions(booking) {
  const askedIds = booking.answers.map((answer) => answer.question_id);
  return filterQuestions(booking.questions, 'booking').filter(({ id }) => !askedIds.includes(id));
}

/**
 * What the guest form is for: each guest's signature, each guest's answers, or one set of answers
 * for the whole booking. Null when it has nothing to ask.
 */
export function getGuestFormKind(booking) {
  if (booking.has_waiver) return 'waiver';
  if (filterQuestions(booking.questions, 'guest').length > 0) return 'guest_questions';
  const hasRequiredQuestion = listUnaskedQuestions(booking).some(({ is_required }) => is_required);
  return hasRequiredQuestion ? 'booking_questions' : null;
}

/** A form that was sent before the package had its waiver leaves the guest still to sign. */
export function listCompletedForms(booking) {
  return booking.guest_forms.filter((form) => form.is_signed || !booking.has_waiver);
}

/** A form that may be that of a guest who has left fills no seat. */
export function isGuestFormComplete(booking) {
  const kind = getGuestFormKind(booking);
  if (kind === 'booking_questions') return false;
  const verifiedCount = listCompletedForms(booking).length - booking.unverified_form_count;
  return kind === null || verifiedCount >= booking.party_size;
}

/**
 * The booking's `unverified_form_count` after a change to `values`. A smaller party does not say who
 * left, so each guest fewer may be one who had sent a form.
 */
export function countUnverifiedForms(booking, values) {
  const { package_id: packageId = booking.package_id, party_size: partySize } = values;
  if (packageId !== booking.package_id) return 0;
  const decrease = Math.max(booking.party_size - partySize, 0);
  return Math.min(booking.unverified_form_count + decrease, listCompletedForms(booking).length);
}

/** The party has a form for each seat, but one may be in place of a guest who has sent none. */
export function needsNameCheck(booking) {
  if (booking.unverified_form_count === 0 || isGuestFormComplete(booking)) return false;
  return listCompletedForms(booking).length >= booking.party_size;
}

export function isGuestFormOpen(booking, now) {
  return booking.lifecycle_status === 'confirmed' && booking.ends_at > now;
}

/** Identifies the text that a guest read, which must be the text that is stored. */
export function getWaiverVersion(waiverText) {
  return hashToken(waiverText);
}

function normalizeName(name) {
  return name.normalize('NFKC').toLowerCase().replaceAll(/\s+/g, ' ');
}

/** A parent and their child may have one name, so being a minor is part of who a guest is. */
export function isSameGuest(form, otherForm) {
  return (
    normalizeName(form.guest_name) === normalizeName(otherForm.guest_name) &&
    (form.guardian_name === null) === (otherForm.guardian_name === null)
  );
}
