// Turns typed words into terms. Words come from split_search_words, which removes the quotes,
// backslashes and operators of the tsquery syntax.

import { isFillerWord } from './fillerWords.js';

export const MAX_COUNTED_VARIANTS = 100;
const MAX_SPELLED_OUT_VARIANTS = 12;
const MIN_HEAD_LENGTH = 2;
const MIN_TAIL_LENGTH = 3;

/**
 * @typedef {object} Term One typed word, with every spelling that counts as a match.
 * @property {string} word The typed word, or its correction.
 * @property {string} tsquery
 * @property {boolean} isStopWord
 * @property {boolean} isFiller
 * @property {boolean} [isCorrected]
 * @property {boolean} [isUnknown] Whether the vocabulary has no spelling of the word.
 * @property {{ search_vector: number, headline_vector: number }} [fractions] The estimated fraction
 *   of the packages that match in each column.
 */

const formatWord = (word) => `'${word}'`;
const formatPrefix = (word) => `'${word}':*`;
const formatAnyOf = (tsqueries) => `(${tsqueries.join(' | ')})`;

/**
 * The GiST indexes can look up whole words but not prefixes, so a prefix is spelled out as its
 * variants. One with more than MAX_SPELLED_OUT_VARIANTS would cost more to test than it saves.
 */
function formatVariants({ word, variants }) {
  if (variants.length <= MAX_SPELLED_OUT_VARIANTS) return formatAnyOf(variants.map(formatWord));
  const inflections = variants.filter((variant) => !variant.startsWith(word));
  return formatAnyOf([formatPrefix(word), ...inflections.map(formatWord)]);
}

/** @param {import('../../queries/search/searchWords.js').Spelling} spelling */
function formatSpelling(spelling) {
  const variants = formatVariants(spelling);
  return spelling.head ? `${formatWord(spelling.head)} & ${variants}` : variants;
}

/** A spelling with more than MAX_COUNTED_VARIANTS has no full count, and narrows nothing. */
function estimateFraction(spellings, countName, totalCount) {
  if (spellings.some(({ variants }) => variants.length > MAX_COUNTED_VARIANTS)) return 1;
  const count = spellings.reduce((sum, spelling) => sum + spelling[countName], 0);
  return Math.min(1, count / totalCount);
}

function hasVariants(spelling) {
  return spelling?.variants.length > 0;
}

function createPackageTerm(row, previousRow, totalCount) {
  const compounds = [previousRow?.joined, row.joined, row.split].filter(hasVariants);
  // A word that the vocabulary has only joined or apart is no misspelling.
  const isCorrected = Boolean(row.correction) && compounds.length === 0 && !isFillerWord(row.word);
  const word = isCorrected ? row.correction : row.word;
  const hasWholeSpelling = row.whole.word === word && hasVariants(row.whole);
  const spellings = hasWholeSpelling ? [row.whole, ...compounds] : compounds;
  const isUnknown = spellings.length === 0;
  return {
    word,
    tsquery: isUnknown ? formatWord(word) : formatAnyOf(spellings.map(formatSpelling)),
    isStopWord: row.is_stop_word,
    isFiller: isFillerWord(word),
    isCorrected,
    isUnknown,
    fractions: {
      search_vector: estimateFraction(spellings, 'package_count', totalCount),
      headline_vector: estimateFraction(spellings, 'headline_count', totalCount),
    },
  };
}

/** Turns the rows of lookUpSearchWords into `terms` and the `totalCount` of packages. */
export function createPackageTerms(rows) {
  // PostgreSQL's estimate is -1 until the table is first analyzed.
  const totalCount = Math.max(
    1,
    ...rows.map((row) => Math.max(row.total_package_count, row.whole.package_count)),
  );
  const terms = rows.map((row, index) => createPackageTerm(row, rows[index - 1], totalCount));
  return { terms, totalCount };
}

/** Whether the word matches only through its stem, as the misspelling "waling" matches "Wales". */
export function isMatchedByInflectionOnly({ word, correction, whole }) {
  return (
    !correction && hasVariants(whole) && !whole.variants.some((variant) => variant.startsWith(word))
  );
}

function listSplits(word) {
  const characters = [...word];
  return characters
    .map((character, index) => [characters.slice(0, index), characters.slice(index)])
    .filter(([head, tail]) => head.length >= MIN_HEAD_LENGTH && tail.length >= MIN_TAIL_LENGTH)
    .map(([head, tail]) => `${formatWord(head.join(''))} & ${formatPrefix(tail.join(''))}`);
}

/** Turns the rows of splitSearchWords into terms. Guides have no vocabulary, so every split is tried. */
export function createGuideTerms(rows) {
  return rows.map(({ word, is_stop_word }, index) => {
    const [previousWord, nextWord] = [rows[index - 1]?.word, rows[index + 1]?.word];
    const prefixes = [word, previousWord && previousWord + word, nextWord && word + nextWord];
    return {
      word,
      tsquery: formatAnyOf([...prefixes.filter(Boolean).map(formatPrefix), ...listSplits(word)]),
      isStopWord: is_stop_word,
      isFiller: isFillerWord(word),
    };
  });
}
