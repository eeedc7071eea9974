import {
  createNextCursor,
  readMapArea,
  readPageRequest,
  readPosition,
} from '../../domain/search/search.js';
import {
  createKeywordQuery,
  formatPrefixTerm,
  MAX_COUNTED_VARIANTS,
} from '../../domain/search/searchKeywords.js';
import { listDirectoryGuides } from '../../queries/search/guideSearch.js';
import { findPackageSearchPage } from '../../queries/search/packageSearch.js';
import {
  lookUpSearchWords,
  rebuildSearchWords,
  splitSearchWords,
} from '../../queries/search/searchWords.js';
import { getCardOptions } from './packageCards.js';

const SELECTIVE_PREFIX_LENGTH = 3;

/** Text without a word, such as punctuation alone, does not narrow the search. */
async function findPageForText(database, search, text, correctsInflections = false) {
  const lookupOptions = { maxVariantCount: MAX_COUNTED_VARIANTS, correctsInflections };
  const words = text ? await lookUpSearchWords(database, text, lookupOptions) : [];
  const keywords = words.length > 0 ? createKeywordQuery(words) : undefined;
  const page = await findPackageSearchPage(database, { ...search, keywords });

  // A misspelling can share its stem with another word, as "waling" does with "Wales".
  if (!page.cards && keywords?.hasInflectionOnlyMatch && !correctsInflections) {
    return findPageForText(database, search, text, true);
  }
  return { page, correctedText: page.cards && keywords?.isCorrected ? keywords.text : null };
}

/** Returns the `PackageSearchPage` schema as JSON text. */
export async function searchPackages(context, user, query) {
  const pageRequest = readPageRequest(query);
  const search = {
    ...getCardOptions(context, user),
    ...pageRequest,
    position: readPosition(query),
    area: readMapArea(query),
    category: query.category,
    date: query.date,
    partySize: query.party_size,
  };
  const { page, correctedText } = await findPageForText(context.database, search, query.q);
  const nextCursor = page.has_more_rows ? createNextCursor(pageRequest, page) : null;
  return (
    `{"items":[${page.cards ?? ''}],"guides":[${page.guide_cards ?? ''}],` +
    `"next_cursor":${JSON.stringify(nextCursor)},"corrected_q":${JSON.stringify(correctedText)},` +
    `"is_truncated":${page.has_more_rows && !nextCursor}}`
  );
}

function serializeDirectoryEntry({ card, distance_km, endorsement_count, is_endorsed }) {
  return { ...JSON.parse(card), distance_km, endorsement_count, is_endorsed };
}

export async function searchGuides(context, user, query) {
  const pageRequest = readPageRequest(query);
  const words = query.q ? await splitSearchWords(context.database, query.q) : [];
  const rows = await listDirectoryGuides(context.database, {
    ...getCardOptions(context, user),
    ...pageRequest,
    position: readPosition(query),
    tsquery: words.map(formatPrefixTerm).join(' & '),
    isSelective: words.some((word) => word.length >= SELECTIVE_PREFIX_LENGTH),
  });
  const pageRows = rows.slice(0, pageRequest.limit);
  const hasMoreRows = rows.length > pageRows.length;
  return {
    items: pageRows.map(serializeDirectoryEntry),
    next_cursor: hasMoreRows ? createNextCursor(pageRequest, pageRows.at(-1)) : null,
  };
}

export function rebuildVocabulary({ database }) {
  return rebuildSearchWords(database);
}
