const MIN_FRAGMENT_LENGTH = 4;

/**
 * A short term would match most emails and titles, so it must be in the name or start the email.
 * Three digits may be part of a phone number.
 */
export function isShortTerm(term) {
  return term.length < MIN_FRAGMENT_LENGTH && !/^\d{3}$/.test(term);
}

/**
 * Lists the ways to read a search's folded `words`, each as terms that must all match: the words
 * themselves, and one reference or phone number that was typed with spaces.
 * @returns {string[][]}
 */
export function listSearchReadings(words) {
  if (words.length === 0) return [];
  // A whole number's trunk or exit prefix, 0 or 00, is not stored.
  const code = words.join('').replace(/^0+(?=\d{5,}$)/, '');
  const isImpliedByWords = words.every((word) => !isShortTerm(word) && code.includes(word));
  return code.length < MIN_FRAGMENT_LENGTH || isImpliedByWords ? [words] : [words, [code]];
}
