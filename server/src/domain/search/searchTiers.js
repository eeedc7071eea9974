// Results are listed tier by tier, and a row belongs to the first tier that it matches.

/** Only the rarest terms of a long text are counted, which bounds the tiers and their combinations. */
const MAX_COUNTED_TERM_COUNT = 5;

/**
 * @typedef {object} Tier One with neither `title` nor `tsquery` matches every row.
 * @property {string} [title] The normalized title to equal.
 * @property {string} [tsquery]
 * @property {'search_vector' | 'headline_vector'} [column] The column that `tsquery` tests.
 * @property {boolean} [hasPrefix] Whether `tsquery` has a prefix that is not spelled out.
 * @property {number} [fraction] The estimated fraction of the packages that match `tsquery`.
 */

/** @type {Tier} */
export const ALL_ROWS_TIER = {};

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

function getFraction(term, column = 'search_vector') {
  return term.fractions?.[column] ?? 1;
}

/** The rows with at least `minCount` of the terms. The estimate takes words as independent. */
function createTier(column, terms, minCount = terms.length) {
  const combinations = listCombinations(terms, minCount);
  const formatCombination = (combination) => combination.map((term) => term.tsquery).join(' & ');
  const estimateFraction = (combination) =>
    combination.reduce((product, term) => product * getFraction(term, column), 1);
  const tsquery = combinations.map(formatCombination).join(' | ');
  return {
    column,
    tsquery,
    hasPrefix: tsquery.includes(':*'),
    fraction: combinations.reduce((sum, combination) => sum + estimateFraction(combination), 0),
  };
}

function isContentTerm(term) {
  return !term.isStopWord && !term.isFiller;
}

/** Returns the terms that meet `predicate`, or all of them when none does. */
function preferTerms(terms, predicate) {
  return terms.some(predicate) ? terms.filter(predicate) : terms;
}

/** Stop words, fillers and words that match nothing count only when the text has no better word. */
function listRequiredTerms(terms) {
  const significantTerms = preferTerms(terms, (term) => !term.isStopWord);
  const contentTerms = preferTerms(significantTerms, (term) => !term.isFiller);
  return preferTerms(contentTerms, (term) => !term.isUnknown);
}

/** More matching words first. A single letter starts too many words to count by itself. */
function createPartialTiers(requiredTerms) {
  const longTerms = requiredTerms.filter((term) => term.word.length > 1);
  const countedTerms = longTerms
    .toSorted((first, second) => getFraction(first) - getFraction(second))
    .slice(0, MAX_COUNTED_TERM_COUNT);
  return countedTerms
    .map((term, index) => countedTerms.length - index)
    .filter((minCount) => minCount < requiredTerms.length)
    .map((minCount) =>
      createTier('search_vector', minCount > 1 ? countedTerms : longTerms, minCount),
    );
}

/**
 * Every required word, then fewer and fewer of them. A text such as "guided tours" asks for
 * anything, so every other row follows.
 * @param {import('./searchTerms.js').Term[]} terms
 */
export function createWordCountTiers(terms) {
  const requiredTerms = listRequiredTerms(terms);
  const isGeneric = !terms.some(isContentTerm) && terms.some((term) => term.isFiller);
  const laterTiers = isGeneric ? [ALL_ROWS_TIER] : createPartialTiers(requiredTerms);
  return [createTier('search_vector', requiredTerms), ...laterTiers];
}

/** The tier of the rows that also have `optionalTerms`, unless those add nothing. */
function createOptionalWordTiers(column, requiredTerms, optionalTerms) {
  const addedTerms = optionalTerms.filter(
    (term) => !term.isUnknown && !requiredTerms.includes(term),
  );
  return addedTerms.length > 0 ? [createTier(column, [...requiredTerms, ...addedTerms])] : [];
}

/** The exact title, then the headline with and without the fillers, then createWordCountTiers. */
export function createRelevanceTiers(terms) {
  const requiredTerms = listRequiredTerms(terms);
  const fillers = terms.filter((term) => term.isFiller);
  return [
    { title: formatSearchedText(terms) },
    ...createOptionalWordTiers('headline_vector', requiredTerms, fillers),
    createTier('headline_vector', requiredTerms),
    ...createWordCountTiers(terms),
  ];
}

/** Names such as Will and Don are stop words, so the guides that match every word come first. */
export function createGuideTiers(terms) {
  return [
    ...createOptionalWordTiers('search_vector', listRequiredTerms(terms), terms),
    ...createWordCountTiers(terms),
  ];
}

/** The terms without the content words that match nothing. */
function listSearchedTerms(terms) {
  const requiredTerms = listRequiredTerms(terms);
  return terms.filter((term) => !isContentTerm(term) || requiredTerms.includes(term));
}

function formatSearchedText(terms) {
  return listSearchedTerms(terms)
    .map((term) => term.word)
    .join(' ');
}

/** The text that is searched when a word was corrected or matches nothing, and otherwise null. */
export function getCorrectedText(terms) {
  const isChanged =
    terms.some((term) => term.isCorrected) || listSearchedTerms(terms).length < terms.length;
  return isChanged ? formatSearchedText(terms) : null;
}
