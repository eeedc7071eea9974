import { randomInt } from 'node:crypto';

// Leaves out the characters that are misread over the phone: 0, O, 1, I and L.
const REFERENCE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** A label for people to quote, such as TH-7K2M9Q. It is not a key. */
export function generateBookingReference() {
  const pickCharacter = () => REFERENCE_ALPHABET[randomInt(REFERENCE_ALPHABET.length)];
  return `TH-${Array.from({ length: 6 }, pickCharacter).join('')}`;
}
