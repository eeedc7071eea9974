import { createFieldError } from './errors.js';
import { decodeCursor, encodeCursor } from './pagination.js';

export const MAX_SEARCH_DEPTH = 2000;
export const MAX_WORD_VARIANTS = 12;

/** Returns the named query parameters, which come all together or not at all. */
function readParameterGroup(query, names) {
  const missingNames = names.filter((name) => query[name] === undefined);
  if (missingNames.length === names.length) return undefined;
  if (missingNames.length > 0) {
    throw createFieldError(
      missingNames[0],
      'required',
      `${names.join(', ')} must be sent together`,
    );
  }
  return Object.fromEntries(names.map((name) => [name, query[name]]));
}

export function readPosition(query) {
  return readParameterGroup(query, ['lat', 'lng']);
}

export function readMapArea(query) {
  const area = readParameterGroup(query, ['north', 'south', 'east', 'west']);
  if (area && area.north < area.south) {
    throw createFieldError('north', 'invalid', `north ${area.north} is below south ${area.south}`);
  }
  return area;
}

/**
 * Returns the number of rows already served, the page size that stays within MAX_SEARCH_DEPTH, and
 * the sort key of the last row served.
 */
export function readPageRequest({ cursor, limit }) {
  const cursorTypes = ['integer', 'integer', 'number', 'uuid'];
  const [depth = 0, tier, sortValue, id] = decodeCursor(cursor, cursorTypes);
  if (depth >= MAX_SEARCH_DEPTH) {
    const message = `cursor is beyond the search depth of ${MAX_SEARCH_DEPTH} rows`;
    throw createFieldError('cursor', 'too_large', message, MAX_SEARCH_DEPTH);
  }
  return {
    depth,
    limit: Math.min(limit, MAX_SEARCH_DEPTH - depth),
    after: id && { tier, sortValue, id },
  };
}

/** The cursor that follows a full page, or null at MAX_SEARCH_DEPTH. */
export function createNextCursor({ depth, limit }, { tier, sort_value, id }) {
  const nextDepth = depth + limit;
  return nextDepth < MAX_SEARCH_DEPTH ? encodeCursor([nextDepth, tier, sort_value, id]) : null;
}

/** Words come from split_search_words, which removes quotes, backslashes and operators. */
export function formatPrefixTerm(word) {
  return `'${word}':*`;
}

/**
 * The nearest-first index can look up whole words but not prefixes, so a prefix is spelled out as
 * its variants. One with more than MAX_WORD_VARIANTS is common enough to need no index.
 */
function formatWordTerm({ word, correction, variants }) {
  const searchedWord = correction ?? word;
  const isCommonPrefix = variants.length > MAX_WORD_VARIANTS;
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

/** Assumes that the words occur independently. A common prefix has no count, and narrows nothing. */
function estimateMatchCount(words) {
  const countedWords = words.filter((word) => word.variants.length <= MAX_WORD_VARIANTS);
  if (countedWords.length === 0) return Infinity;
  const counts = countedWords.map((word) => word.package_count);
  const totalCount = Math.max(words[0].total_package_count, ...counts, 1);
  return counts.reduce((estimate, count) => (estimate * count) / totalCount, totalCount);
}

/**
 * Turns the rows of lookUpSearchWords into a `tsquery` that requires every word, the normalized `text`
 * and an estimated `matchCount`. Stop words count only when the text has no other word.
 */
export function createKeywordQuery(words) {
  const contentWords = words.filter((word) => !word.is_stop_word);
  const requiredWords = contentWords.length > 0 ? contentWords : words;
  return {
    tsquery: requiredWords.map(formatWordTerm).join(' & '),
    text: words.map((row) => row.correction ?? row.word).join(' '),
    isCorrected: words.some((word) => word.correction),
    hasInflectionOnlyMatch: words.some(isMatchedByInflectionOnly),
    matchCount: estimateMatchCount(requiredWords),
  };
}
