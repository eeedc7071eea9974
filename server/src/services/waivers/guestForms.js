import { isDeepStrictEqual } from 'node:util';
import { withGuideLock } from '../../database/locks.js';
import { ApiError, createFieldError, createNotFoundError } from '../../domain/errors.js';
import { getPhotoUrl } from '../../domain/urls.js';
import {
  getGuestFormKind,
  getWaiverVersion,
  isGuestFormComplete,
  isGuestFormOpen,
  isSameGuest,
  listCompletedForms,
  listUnaskedQuestions,
} from '../../domain/waivers/guestForms.js';
import { filterQuestions, resolveAnswers } from '../../domain/waivers/questions.js';
import { findBooking, updateBookings } from '../../queries/bookings/bookings.js';
import {
  findGuestForm,
  findGuestFormLink,
  insertGuestForm,
  setGuestFormRemoved,
} from '../../queries/waivers/guestForms.js';
import { serializeSlotTime } from '../../serializers/schedule/slots.js';
import { serializeGuestFormStatus } from '../../serializers/waivers/guestForms.js';
import { getAuthorizedBooking, getBooking } from '../bookings/bookings.js';

/** It grows with the party, whose guests may all sign at the meeting point. */
function getSubmissionLimit(partySize) {
  return { name: 'guest_form', limit: 20 + 2 * partySize, windowSeconds: 3600 };
}

async function getLink(connection, token) {
  const link = await findGuestFormLink(connection, token);
  if (!link) throw createNotFoundError('guest form', token);
  return link;
}

/** What a holder of the link may see: the trip, its time and what is asked, but no one's data. */
export async function getGuestForm({ config, database, clock }, token) {
  const link = await getLink(database, token);
  const booking = await findBooking(database, link.booking_id);
  if (!isGuestFormOpen(booking, clock.now())) return { status: 'closed' };
  return {
    status: isGuestFormComplete(booking) ? 'complete' : 'open',
    kind: getGuestFormKind(booking),
    trip: {
      title: booking.package_title,
      category: booking.category,
      cover_url: getPhotoUrl(config, booking.cover_storage_key),
      ...serializeSlotTime(booking),
    },
    booking_questions: listUnaskedQuestions(booking),
    guest_questions: filterQuestions(booking.questions, 'guest'),
    waiver_text: link.waiver_text,
    waiver_version: getWaiverVersion(link.waiver_text),
  };
}

function assertSignature(input, waiverText) {
  if (input.waiver_version !== getWaiverVersion(waiverText)) {
    throw new ApiError('waiver_changed', 'waiver_version is not that of the current waiver_text');
  }
  if (input.is_minor && !input.guardian_name) {
    throw createFieldError('guardian_name', 'required', 'is_minor requires guardian_name');
  }
  if (!input.has_agreed) {
    throw createFieldError('has_agreed', 'required', 'has_agreed must be true');
  }
}

function buildFormValues(booking, waiverText, input) {
  if (!input.guest_name) throw createFieldError('guest_name', 'required', 'guest_name is required');
  if (waiverText) assertSignature(input, waiverText);
  return {
    guest_name: input.guest_name,
    guardian_name: (waiverText && input.guardian_name) || null,
    answers: resolveAnswers(filterQuestions(booking.questions, 'guest'), input.answers),
    waiver_text: waiverText || null,
  };
}

async function isRepeatedForm(transaction, earlierForm, values) {
  const storedForm = earlierForm && (await findGuestForm(transaction, earlierForm.id));
  return Object.entries(values).every(([key, value]) =>
    isDeepStrictEqual(storedForm?.[key], value),
  );
}

/** A guest's second form replaces their first, so that one person never fills two seats. */
async function saveGuestForm(transaction, booking, values, now) {
  const earlierForm = booking.guest_forms.find((form) => isSameGuest(form, values));
  if (await isRepeatedForm(transaction, earlierForm, values)) return;

  if (isGuestFormComplete(booking) && !listCompletedForms(booking).includes(earlierForm)) {
    throw new ApiError('guest_forms_complete', 'every guest of the party has sent a form');
  }
  if (earlierForm) await setGuestFormRemoved(transaction, booking.id, earlierForm.id, now);
  await insertGuestForm(transaction, {
    ...values,
    booking_id: booking.id,
    guide_id: booking.guide_id,
    package_id: booking.package_id,
    package_title: booking.package_title,
    created_at: now,
  });
}

/** @param input The `GuestFormInput` schema. */
export async function submitGuestForm({ database, clock, rateLimiter }, token, input) {
  const { guide_id: guideId, party_size: partySize } = await getLink(database, token);
  await rateLimiter.consume(getSubmissionLimit(partySize), token.toLowerCase());

  await withGuideLock(database, guideId, async (transaction) => {
    const link = await getLink(transaction, token);
    const booking = await findBooking(transaction, link.booking_id);
    if (!isGuestFormOpen(booking, clock.now())) {
      throw new ApiError('booking_not_scheduled', 'the booking is over or no longer confirmed');
    }
    const newAnswers = resolveAnswers(listUnaskedQuestions(booking), input.answers);
    if (newAnswers.length > 0) {
      await updateBookings(transaction, [booking.id], {
        answers: [...booking.answers, ...newAnswers],
      });
    }
    if (['waiver', 'guest_questions'].includes(getGuestFormKind(booking))) {
      const values = buildFormValues(booking, link.waiver_text, input);
      await saveGuestForm(transaction, booking, values, clock.now());
    }
  });
}

/** Runs `change(transaction, booking)` under the guide's lock, and returns the changed booking. */
async function changeGuestList(context, user, bookingId, change) {
  await withGuideLock(context.database, user.id, async (transaction) => {
    const { booking } = await getAuthorizedBooking(transaction, user, bookingId, 'guide');
    await change(transaction, booking);
  });
  return getBooking(context, user, bookingId);
}

/** Takes a guest who is not coming off the party's list, so that another can sign instead. */
export function removeGuestForm(context, user, bookingId, formId) {
  return changeGuestList(context, user, bookingId, async (transaction, booking) => {
    const isFound = await setGuestFormRemoved(transaction, bookingId, formId, context.clock.now());
    if (!isFound) throw createNotFoundError('guest form', formId);
    if (listCompletedForms(booking).some((form) => form.id === formId)) {
      const unverifiedCount = Math.max(booking.unverified_form_count - 1, 0);
      await updateBookings(transaction, [bookingId], { unverified_form_count: unverifiedCount });
    }
  });
}

/** Records that every guest who has sent a form is still in the party. */
export function confirmGuestNames(context, user, bookingId) {
  return changeGuestList(context, user, bookingId, (transaction) =>
    updateBookings(transaction, [bookingId], { unverified_form_count: 0 }),
  );
}

/** Returns the booking's `GuestFormStatus` while its form is open and incomplete, or else null. */
export function getPendingGuestForm({ config, clock }, booking) {
  const status = serializeGuestFormStatus(config, booking, clock.now());
  return status?.url && !status.is_complete ? status : null;
}
