import {
  chooseOrder,
  createNextCursor,
  readMapArea,
  readPageRequest,
  readPosition,
} from '../../domain/search/search.js';
import { createGuideTerms } from '../../domain/search/searchTerms.js';
import { ALL_ROWS_TIER, createGuideTiers } from '../../domain/search/searchTiers.js';
import { listDirectoryGuides } from '../../queries/search/guideSearch.js';
import { findPackageSearchPage } from '../../queries/search/packageSearch.js';
import { rebuildSearchWords, splitSearchWords } from '../../queries/search/searchWords.js';
import { resolveKeywords } from './keywords.js';
import { getCardOptions } from './packageCards.js';

const SELECTIVE_PREFIX_LENGTH = 3;

async function findPackages(context, user, query, cardType) {
  const pageRequest = readPageRequest(query);
  const position = readPosition(query);
  const area = readMapArea(query);
  const order = chooseOrder({ position, area });
  const { correctedText, ...keywords } = await resolveKeywords(context.database, query.q, order);
  const search = {
    ...getCardOptions(context, user),
    ...pageRequest,
    ...keywords,
    order,
    position,
    area,
    category: query.category,
    date: query.date,
    partySize: query.party_size,
  };

  const page = await findPackageSearchPage(context.database, search, cardType);
  const hasMoreRows = page.row_count > pageRequest.limit;
  const nextCursor = hasMoreRows ? createNextCursor(pageRequest, page) : null;
  return {
    items: page.items,
    guides: page.guides,
    next_cursor: nextCursor,
    corrected_q: page.row_count > 0 ? correctedText : null,
    is_truncated: hasMoreRows && !nextCursor,
  };
}

/** Returns the `PackageSearchPage` schema. */
export function searchPackages(context, user, query) {
  return findPackages(context, user, query, 'json');
}

/**
 * Returns searchPackages' result as JSON text. The cards pass through as PostgreSQL encoded them,
 * since decoding and encoding them again would slow the busiest request.
 */
export async function searchPackagesAsJson(context, user, query) {
  const { items, guides, ...otherFields } = await findPackages(context, user, query, 'text');
  return `{"items":${items},"guides":${guides},${JSON.stringify(otherFields).slice(1)}`;
}

export async function searchGuides(context, user, query) {
  const pageRequest = readPageRequest(query);
  const terms = createGuideTerms(query.q ? await splitSearchWords(context.database, query.q) : []);
  const rows = await listDirectoryGuides(context.database, {
    ...getCardOptions(context, user),
    ...pageRequest,
    position: readPosition(query),
    tiers: terms.length > 0 ? createGuideTiers(terms) : [ALL_ROWS_TIER],
    isSelective: terms.some((term) => term.word.length >= SELECTIVE_PREFIX_LENGTH),
  });
  const pageRows = rows.slice(0, pageRequest.limit);
  const hasMoreRows = rows.length > pageRows.length;
  return {
    items: pageRows.map((row) => row.card),
    next_cursor: hasMoreRows ? createNextCursor(pageRequest, pageRows.at(-1)) : null,
  };
}

export function rebuildVocabulary({ database }) {
  return rebuildSearchWords(database);
}
