export const MAX_COUNTED_VARIANTS = 100;
const MAX_SPELLED_OUT_VARIANTS = 12;

/** Words come from split_search_words, which removes quotes, backslashes and operators. */
export function formatPrefixTerm(word) {
  return `'${word}':*`;
}

/**
 * The GiST indexes can look up whole words but not prefixes, so a prefix is spelled out as its
 * variants. One with more than MAX_SPELLED_OUT_VARIANTS would cost more to test than it saves.
 */
function formatWordTerm({ word, correction, variants }) {
  const searchedWord = correction ?? word;
  const isCommonPrefix = variants.length > MAX_SPELLED_OUT_VARIANTS;
  const terms = [...new Set([searchedWord, ...variants])]
    .filter((variant) => !isCommonPrefix || !variant.startsWith(searchedWord))
    .map((variant) => `'${variant}'`);
  if (isCommonPrefix) terms.push(formatPrefixTerm(searchedWord));
  return `(${terms.join(' | ')})`;
}

function isMatchedByInflectionOnly({ word, correction, variants }) {
  return (
    !correction && variants.length > 0 && !variants.some((variant) => variant.startsWith(word))
  );
}

/**
 * The fraction of all packages that have every word, assuming that the words occur independently. A
 * word with more than MAX_COUNTED_VARIANTS has no full count, and narrows nothing.
 */
function estimateMatchFraction(words, countColumn, totalCount) {
  return words
    .filter((word) => word.variants.length <= MAX_COUNTED_VARIANTS)
    .reduce((fraction, word) => fraction * (word[countColumn] / totalCount), 1);
}

/**
 * Turns the rows of lookUpSearchWords into a `tsquery` that requires every word, the normalized `text`
 * and estimates of the matches. Stop words count only when the text has no other word.
 */
export function createKeywordQuery(words) {
  const contentWords = words.filter((word) => !word.is_stop_word);
  const requiredWords = contentWords.length > 0 ? contentWords : words;
  // PostgreSQL's estimate is -1 until the table is first analyzed.
  const totalCount = Math.max(
    words[0].total_package_count,
    ...words.map((word) => word.package_count),
    1,
  );
  const matchFraction = estimateMatchFraction(requiredWords, 'package_count', totalCount);
  const headlineFraction = estimateMatchFraction(requiredWords, 'headline_count', totalCount);
  return {
    tsquery: requiredWords.map(formatWordTerm).join(' & '),
    text: words.map((row) => row.correction ?? row.word).join(' '),
    isCorrected: words.some((word) => word.correction),
    hasInflectionOnlyMatch: words.some(isMatchedByInflectionOnly),
    matchFraction,
    matchCount: matchFraction * totalCount,
    headlineMatchCount: headlineFraction * totalCount,
  };
}
