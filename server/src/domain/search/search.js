import { createFieldError } from '../errors.js';
import { decodeCursor, encodeCursor } from '../pagination.js';
import { DAY_MS, getLocalDateTime } from '../time.js';

export const MAX_SEARCH_DEPTH = 2000;
/** The default booking window. The predicates of package_search's partial indexes have this value. */
export const DEFAULT_HORIZON_DAYS = 90;
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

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

/** Inside a map area every result is near, so relevance decides. */
export function chooseOrder({ position, area }) {
  return position && !area ? 'nearest' : 'relevance';
}

/**
 * The lowest `horizon_days` that a package with a slot on `date` can have, in any time zone. It is
 * undefined up to DEFAULT_HORIZON_DAYS.
 */
export function getMinHorizonDays(date, now) {
  if (!date) return undefined;
  const { local_date: latestToday } = getLocalDateTime(now, EASTERNMOST_TIME_ZONE);
  const dayCount = (Date.parse(date) - Date.parse(latestToday)) / DAY_MS;
  return dayCount > DEFAULT_HORIZON_DAYS ? dayCount : undefined;
}

export function needsSlot({ date, partySize }) {
  return Boolean(date || partySize);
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
