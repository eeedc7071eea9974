import { ApiError } from '../errors.js';

const MAX_NOTE_LENGTH = 2000;

/**
 * @typedef {object} Contact
 * @property {string} name
 * @property {string | null} [email]
 * @property {string | null} [phone]
 * @property {string | null} [user_id] The account that booked or wrote.
 */

function getPersonKey({ name, phone }) {
  return `${name.toLowerCase()}|${phone ?? ''}`;
}

/**
 * Finds the record of a contact among one guide's `records`: by account, else by email, else by an
 * equal name together with an equal phone number. A phone number alone matches nothing.
 */
export function createClientMatcher(records) {
  const recordsByUserId = new Map();
  const recordsByEmail = new Map();
  const recordsByPerson = new Map();

  function addRecord(record) {
    if (record.user_id) recordsByUserId.set(record.user_id, record);
    for (const email of [record.email, ...(record.merged_emails ?? [])]) {
      if (email) recordsByEmail.set(email, record);
    }
    const hasOnlyName = !record.email && !record.user_id;
    if (record.phone || hasOnlyName) recordsByPerson.set(getPersonKey(record), record);
  }

  /** @param {Contact} contact */
  function findRecord(contact) {
    const emailMatch = recordsByEmail.get(contact.email);
    if (contact.user_id) {
      return recordsByUserId.get(contact.user_id) ?? (emailMatch?.user_id ? undefined : emailMatch);
    }
    if (emailMatch) return emailMatch;
    const personMatch = recordsByPerson.get(getPersonKey(contact));
    const isSamePerson = !contact.email || (contact.phone && !personMatch?.email);
    return isSamePerson ? personMatch : undefined;
  }

  records.forEach(addRecord);
  return { addRecord, findRecord, hasEmail: (email) => recordsByEmail.has(email) };
}

/** @returns {Contact} */
export function getBookingContact(booking) {
  return {
    user_id: booking.client_id ?? null,
    name: booking.client_name,
    email: booking.client_email ?? null,
    phone: booking.client_phone ?? null,
  };
}

/** The columns of `record` after it has absorbed `duplicate`. */
export function getMergedColumns(record, duplicate) {
  if (record.user_id && duplicate.user_id) {
    const message = `clients ${record.id} and ${duplicate.id} belong to different accounts`;
    throw new ApiError('client_accounts_differ', message);
  }
  const note = [...new Set([record.note, duplicate.note])].filter(Boolean).join('\n\n');
  if (note.length > MAX_NOTE_LENGTH) {
    const message = `the two notes together exceed ${MAX_NOTE_LENGTH} characters`;
    throw new ApiError('client_notes_too_long', message, { limit: MAX_NOTE_LENGTH });
  }
  const [email = null, ...mergedEmails] = new Set(
    [record.email, duplicate.email, ...record.merged_emails, ...duplicate.merged_emails].filter(
      Boolean,
    ),
  );
  return {
    user_id: record.user_id ?? duplicate.user_id,
    email,
    merged_emails: mergedEmails,
    phone: record.phone ?? duplicate.phone,
    note,
    import_id: null,
  };
}
