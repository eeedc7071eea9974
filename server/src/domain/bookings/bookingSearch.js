const MIN_FRAGMENT_LENGTH = 4;

const keepLongFragment = (text) => (text.length >= MIN_FRAGMENT_LENGTH ? text : null);

/**
 * Reads search text in each way that a caller may have meant it. A reading that does not apply is
 * null.
 * @returns {{ words: string[], reference: string | null, phoneDigits: string | null }}
 */
export function parseBookingSearch(searchText) {
  const reference = searchText.toUpperCase().replace(/[\s#-]/g, '');
  const isPhone = /^[\d\s()+./-]+$/.test(searchText);
  // A trunk or exit prefix, such as 0 or 00, is not part of the stored number.
  const phoneDigits = isPhone ? searchText.replace(/\D/g, '').replace(/^0+/, '') : '';
  return {
    words: searchText.split(/[\s,]+/).filter(Boolean),
    reference: keepLongFragment(reference),
    phoneDigits: keepLongFragment(phoneDigits),
  };
}
