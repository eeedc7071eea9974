import {
  createPackageTerms,
  isMatchedByInflectionOnly,
  MAX_COUNTED_VARIANTS,
} from '../../domain/search/searchTerms.js';
import {
  ALL_ROWS_TIER,
  createRelevanceTiers,
  createWordCountTiers,
  getCorrectedText,
} from '../../domain/search/searchTiers.js';
import { hasTierMatch } from '../../queries/search/packageSearch.js';
import { lookUpSearchWords } from '../../queries/search/searchWords.js';

const NO_KEYWORDS = { tiers: [ALL_ROWS_TIER], correctedText: null };

function hasPackageWithEveryWord(database, rows) {
  const [everyWordTier] = createWordCountTiers(createPackageTerms(rows).terms);
  return hasTierMatch(database, everyWordTier);
}

/**
 * A misspelling can share its stem with another word, as "waling" does with "Wales". It is corrected
 * when only then a package has every word.
 */
async function lookUpWords(database, text) {
  const options = { maxVariantCount: MAX_COUNTED_VARIANTS, correctsInflections: false };
  const rows = await lookUpSearchWords(database, text, options);
  if (!rows.some(isMatchedByInflectionOnly)) return rows;
  if (await hasPackageWithEveryWord(database, rows)) return rows;

  const correctedOptions = { ...options, correctsInflections: true };
  const correctedRows = await lookUpSearchWords(database, text, correctedOptions);
  return (await hasPackageWithEveryWord(database, correctedRows)) ? correctedRows : rows;
}

/**
 * Returns the `tiers` of a package search, the `totalCount` that their fractions refer to, and the
 * `correctedText`. Text without a word, such as punctuation alone, does not narrow the search.
 */
export async function resolveKeywords(database, text, order) {
  const rows = text ? await lookUpWords(database, text) : [];
  if (rows.length === 0) return NO_KEYWORDS;
  const { terms, totalCount } = createPackageTerms(rows);
  const tiers = order === 'relevance' ? createRelevanceTiers(terms) : createWordCountTiers(terms);
  return { tiers, totalCount, correctedText: getCorrectedText(terms) };
}
