import { createClientMatcher, getBookingContact } from '../../../domain/clients/clientRecords.js';
import { createNotFoundError } from '../../../domain/errors.js';
import { findUser } from '../../../queries/accounts/users.js';
import {
  countClientBookings,
  deleteClientRecord,
  findClientRecord,
  insertClientRecord,
  listMatchCandidates,
  updateClientRecord,
} from '../../../queries/clients/clientRecords.js';

export async function getOwnClientRecord({ clock }, connection, guideId, recordId) {
  const record = await findClientRecord(connection, guideId, recordId, clock.now());
  if (!record) throw createNotFoundError('client', recordId);
  return record;
}

async function loadMatcher(transaction, guideId, contact) {
  return createClientMatcher(await listMatchCandidates(transaction, guideId, contact));
}

/** An email belongs to one record, so one that another record has is left out. */
function getUnusedEmail(matcher, email) {
  return matcher.hasEmail(email) ? null : email;
}

/** Adds the details of `contact` that the record lacks. What the guide has entered stays. */
async function completeRecord(transaction, matcher, record, contact) {
  const values = {
    user_id: record.user_id ?? contact.user_id,
    email: record.email ?? getUnusedEmail(matcher, contact.email),
    phone: record.phone ?? contact.phone,
  };
  if (Object.keys(values).some((column) => values[column] !== record[column])) {
    await updateClientRecord(transaction, record.id, values);
  }
}

/**
 * Returns the id of the guide's record of `contact`, which it adds when there is none. An account's
 * own email finds a record, but is stored only when `contact` gives it to the guide.
 * @param {import('../../../domain/clients/clientRecords.js').Contact} contact
 */
export async function resolveClientRecord(context, transaction, guideId, contact) {
  const needsAccountEmail = contact.user_id && !contact.email;
  const { email } = needsAccountEmail ? await findUser(transaction, contact.user_id) : contact;
  const matcher = await loadMatcher(transaction, guideId, { ...contact, email });
  const record = matcher.findRecord({ ...contact, email });
  if (record) {
    await completeRecord(transaction, matcher, record, contact);
    return record.id;
  }
  const newContact = { ...contact, email: getUnusedEmail(matcher, contact.email) };
  const newRecord = await insertClientRecord(transaction, guideId, newContact, context.clock.now());
  return newRecord?.id ?? resolveClientRecord(context, transaction, guideId, contact);
}

/** The record of a booking that is not stored yet: the one that the guide chose, or its contact's. */
export async function resolveBookingRecord(context, transaction, booking) {
  const { guide_id: guideId, client_record_id: recordId } = booking;
  const contact = getBookingContact(booking);
  if (!recordId || contact.user_id) {
    return resolveClientRecord(context, transaction, guideId, contact);
  }
  const record = await getOwnClientRecord(context, transaction, guideId, recordId);
  const matcher = await loadMatcher(transaction, guideId, contact);
  await completeRecord(transaction, matcher, record, contact);
  return recordId;
}

/**
 * The record of an outside booking whose contact details the guide is editing. Details that match
 * another client move it there. Otherwise a record that has only this booking follows the edit.
 */
export async function resolveEditedBookingRecord(context, transaction, booking, contact) {
  const { guide_id: guideId, client_record_id: recordId } = booking;
  if (!recordId) return resolveClientRecord(context, transaction, guideId, contact);

  const record = await getOwnClientRecord(context, transaction, guideId, recordId);
  const counts = await countClientBookings(transaction, recordId, context.clock.now());
  const hasOnlyThisBooking = counts.booking_count === 1 && !record.user_id;
  const matcher = await loadMatcher(transaction, guideId, contact);
  const match = matcher.findRecord(contact);
  if (match && match.id !== recordId) {
    if (hasOnlyThisBooking && !record.note) await deleteClientRecord(transaction, recordId);
    return match.id;
  }
  if (hasOnlyThisBooking) {
    const { name, email, phone } = contact;
    await updateClientRecord(transaction, recordId, { name, email, phone });
  } else {
    await completeRecord(transaction, matcher, record, contact);
  }
  return recordId;
}
