import {
  createKeywordQuery,
  createNextCursor,
  formatPrefixTerm,
  MAX_WORD_VARIANTS,
  readMapArea,
  readPageRequest,
  readPosition,
} from '../domain/search.js';
import { listDirectoryGuides } from '../queries/guideSearch.js';
import { findPackageSearchPage, hasFewOpenSlots } from '../queries/packageSearch.js';
import { lookUpSearchWords, rebuildSearchWords, splitSearchWords } from '../queries/searchWords.js';
import { getCardOptions } from './packageCards.js';

const SELECTIVE_PREFIX_LENGTH = 3;

/** Returns undefined when the text has no word, as with punctuation alone. */
async function resolveKeywords(database, text) {
  const words = await lookUpSearchWords(database, text, MAX_WORD_VARIANTS);
  return words.length > 0 ? createKeywordQuery(words) : undefined;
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
    keywords: query.q ? await resolveKeywords(context.database, query.q) : undefined,
  };
  const page = await findPackageSearchPage(context.database, {
    ...search,
    hasFewOpenSlots: search.date && (await hasFewOpenSlots(context.database, search)),
  });
  const nextCursor = page.has_more_rows ? createNextCursor(pageRequest, page) : null;
  const correctedText = page.cards && search.keywords?.isCorrected ? search.keywords.text : null;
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
