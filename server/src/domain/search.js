import { createFieldError } from './errors.js';
import { decodeCursor, encodeCursor } from './pagination.js';

export const MAX_SEARCH_DEPTH = 2000;
export const MAX_COUNTED_VARIANTS = 100;
const MAX_SPELLED_OUT_VARIANTS = 12;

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

export function crossesAntimeridian({ west, east }) {
  return west > east;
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
