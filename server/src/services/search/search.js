import { createNextCursor, readPageRequest, readPosition } from '../../domain/search/search.js';
import { createGuideTerms } from '../../domain/search/searchTerms.js';
import { ALL_ROWS_TIER, createGuideTiers } from '../../domain/search/searchTiers.js';
import { listDirectoryGuides } from '../../queries/search/guideSearch.js';
import { cleanPendingLists } from '../../queries/clients/contactSearch.js';
import { rebuildSearchWords, splitSearchWords } from '../../queries/search/searchWords.js';
import { getCardOptions } from './packageCards.js';

const SELECTIVE_PREFIX_LENGTH = 3;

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

export function compactContactIndexes({ database }) {
  return cleanPendingLists(database);
}
