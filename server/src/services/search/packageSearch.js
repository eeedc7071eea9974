import {
  chooseOrder,
  createNextCursor,
  getMinHorizonDays,
  readMapArea,
  readPageRequest,
  readPosition,
} from '../../domain/search/search.js';
import {
  getPartyTotalCents,
  listNearbyMatches,
  MAX_SORTED_COUNT,
  sortMatches,
} from '../../domain/search/sorting.js';
import { listPackageCardsByIds } from '../../queries/search/packageCards.js';
import { findPackageSearchPage, listSortInputs } from '../../queries/search/packageSearch.js';
import { resolveKeywords } from './keywords.js';
import { getCardOptions } from './packageCards.js';

/** Returns what the queries need from a request's filters, and the `correctedText`. */
export async function resolveSearch(context, user, query, { after, limit } = {}) {
  const position = readPosition(query);
  const area = readMapArea(query);
  const order = chooseOrder({ position, area });
  const keywords = await resolveKeywords(context.database, query.q, query.sort ?? order);
  // Spreading last keeps V8 on its fast path for object literals.
  return {
    after,
    limit,
    order,
    sort: query.sort,
    position,
    area,
    category: query.category,
    date: query.date,
    horizonDays: getMinHorizonDays(query.date, context.clock.now()),
    partySize: query.party_size,
    youngestAge: query.youngest_age,
    facts: [query.difficulty, query.language].filter(Boolean),
    ...keywords,
    ...getCardOptions(context, user),
  };
}

export function addPartyTotals(cards, partySize) {
  if (!partySize) return cards;
  return cards.map((card) => ({ ...card, party_total_cents: getPartyTotalCents(card, partySize) }));
}

async function findIndexedPage(context, user, query, cardType) {
  const pageRequest = readPageRequest(query);
  const search = await resolveSearch(context, user, query, pageRequest);

  const page = await findPackageSearchPage(context.database, search, cardType);
  const hasMoreRows = page.row_count > pageRequest.limit;
  const nextCursor = hasMoreRows ? createNextCursor(pageRequest, page) : null;
  return {
    items: page.items,
    guides: page.guides,
    next_cursor: nextCursor,
    corrected_q: page.row_count > 0 ? search.correctedText : null,
    is_truncated: hasMoreRows && !nextCursor,
  };
}

async function findSortedPage(context, user, query) {
  const { depth, limit } = readPageRequest(query);
  const search = await resolveSearch(context, user, query);

  const matches = await listSortInputs(context.database, search, MAX_SORTED_COUNT + 1);
  const areaMatches = search.order === 'nearest' ? listNearbyMatches(matches) : matches;
  const rows = sortMatches(areaMatches.slice(0, MAX_SORTED_COUNT), query.sort, search.partySize);
  const remainingIds = rows.slice(depth).map((row) => row.id);
  const cards = await listPackageCardsByIds(context.database, remainingIds, search, limit + 1);
  const hasMoreRows = cards.length > limit;
  // Rows without a slot are skipped, so the next page starts at the row of the extra card.
  const consumedRowCount = remainingIds.indexOf(cards[limit]?.id);
  return {
    items: cards.slice(0, limit),
    guides: [],
    next_cursor: hasMoreRows
      ? createNextCursor({ depth, limit: consumedRowCount }, rows[depth])
      : null,
    corrected_q: rows.length > 0 ? search.correctedText : null,
    is_truncated: !hasMoreRows && areaMatches.length > MAX_SORTED_COUNT,
  };
}

/** Returns the `PackageSearchPage` schema. */
export async function searchPackages(context, user, query) {
  const page = query.sort
    ? await findSortedPage(context, user, query)
    : await findIndexedPage(context, user, query, 'json');
  return { ...page, items: addPartyTotals(page.items, query.party_size) };
}

/**
 * Returns searchPackages' result as JSON text. Cards that need no sorting or total pass through as
 * PostgreSQL encoded them, since decoding and encoding them again would slow the busiest request.
 */
export async function searchPackagesAsJson(context, user, query) {
  if (query.sort || query.party_size) {
    return JSON.stringify(await searchPackages(context, user, query));
  }
  const { items, guides, ...otherFields } = await findIndexedPage(context, user, query, 'text');
  return `{"items":${items},"guides":${guides},${JSON.stringify(otherFields).slice(1)}`;
}
