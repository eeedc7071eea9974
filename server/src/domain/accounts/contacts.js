import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { createFieldError } from '../errors.js';

// The excluded punctuation would let one value name several recipients in a mail header.
const EMAIL_PATTERN = /^[^\s@,;:<>()[\]"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

export function normalizeEmail(field, email) {
  if (!EMAIL_PATTERN.test(email)) {
    throw createFieldError(field, 'invalid_email', `${field} is not an email address`);
  }
  return email.toLowerCase();
}

/** Returns null for an empty value, and undefined for an absent one. */
export function normalizeOptionalEmail(field, email) {
  if (email === undefined) return undefined;
  return email ? normalizeEmail(field, email) : null;
}

/**
 * Returns the number in E.164 form, null for an empty value, and undefined for an absent one. A
 * number without a country code is read as one of `region` (ISO 3166).
 */
export function normalizePhone(field, phone, region) {
  if (phone === undefined) return undefined;
  if (!phone) return null;
  const parsedPhone = parsePhoneNumberFromString(phone, region);
  if (!parsedPhone?.isValid()) {
    const message = `${field} is not a phone number of region ${region}; add a country code`;
    throw createFieldError(field, 'invalid_phone', message);
  }
  return parsedPhone.number;
}
