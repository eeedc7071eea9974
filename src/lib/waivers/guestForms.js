import { i18n } from '../../locales/i18n';

const t = i18n.getFixedT(null, 'waivers');

/** Returns the API's `answers` from a form's values, which are keyed by question id. */
export function createAnswerInputs(questions, valuesById) {
  return questions.map(({ id }) => ({ question_id: id, value: valuesById[id] ?? '' }));
}

/** The Badge props for a booking that has a `guest_form`: "3 of 4 signed" or "All signed". */
export function getGuestFormBadge({ guest_form: guestForm, party_size: total, role }) {
  if (guestForm.needs_name_check) return { tone: 'warning', label: t(`status.checkNames.${role}`) };
  const { kind, completed_count: count, is_complete: isComplete } = guestForm;
  return {
    tone: isComplete ? 'success' : 'warning',
    label: t(`status.${kind}.${isComplete ? 'complete' : 'partial'}`, { count, total }),
  };
}

/** The StatTile props for a slot's bookings, as in "Waivers 5 / 8". Null when none needs forms. */
export function getGuestFormTile(bookings) {
  const parties = bookings.filter(
    ({ guest_form: guestForm }) => guestForm && guestForm.kind !== 'booking_questions',
  );
  if (parties.length === 0) return null;
  const completedCount = parties.reduce((sum, party) => sum + party.guest_form.completed_count, 0);
  const guestCount = parties.reduce((sum, party) => sum + party.party_size, 0);
  return {
    label: t(`form.${parties[0].guest_form.kind}.tile`),
    value: `${completedCount} / ${guestCount}`,
  };
}

/** The argument of `share.shareText` that passes the guest form on. */
export function createGuestFormShare({ guest_form: guestForm, package_title: title }) {
  return { message: t(`form.${guestForm.kind}.share`, { title }), url: guestForm.url };
}
