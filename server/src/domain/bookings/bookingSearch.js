const MIN_FRAGMENT_LENGTH = 4;

/**
 * Reads search text in each way that a caller may have meant it. A reading that does not apply is
 * null.
 * @returns {{ words: string[], reference: string | null, phoneDigits: string | null }}
 */
export function parseBookingSearch(searchText) {
  const reference = searchText.toUpperCase().replace(/[\s#-]/g, '');
  const isPhone = /^[\d\s()+./-]+$/.test(searchText);
  const digits = isPhone ? searchText.replace(/\D/g, '') : '';
  // A whole number's trunk or exit prefix, 0 or 00, is not stored.
  const phoneDigits = digits.replace(/^0+(?=\d{5})/, '');
  return {
    words: searchText.split(/[\s,]+/).filter(Boolean),
    reference: reference.length >= MIN_FRAGMENT_LENGTH ? reference : null,
    phoneDigits: phoneDigits.length >= MIN_FRAGMENT_LENGTH ? phoneDigits : null,
  };
}
