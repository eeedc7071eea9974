// Conditions on a row of package_search or guide_search, which is always aliased `entry`.

import { crossesAntimeridian, DEFAULT_HORIZON_DAYS } from '../../domain/search/search.js';

export function buildNotBlockedCondition(bind, guideIdColumn, blockedIds) {
  return blockedIds.length > 0 ? `${guideIdColumn} <> ALL (${bind(blockedIds, 'uuid[]')})` : 'true';
}

/**
 * The sub-select hides the tsquery from the planner, which then reuses one plan. Seeing a rare word,
 * it would also choose the nearest-first index over the inverted one, and read all of it.
 * @param {import('../../domain/search/searchTiers.js').Tier} tier
 */
export function buildTierMatch(bind, { title, column, tsquery }) {
  if (title) return `entry.normalized_title = ${bind(title, 'text')}`;
  return tsquery ? `entry.${column} @@ (SELECT ${bind(tsquery, 'tsquery')})` : 'true';
}

/** The map area, in the form that the GiST indexes on the point answer. */
export function buildAreaMatch(bind, area) {
  const { north, south, east, west } = area;
  const buildCorner = (lng, lat) => `point(${bind(lng, 'float8')}, ${bind(lat, 'float8')})`;
  const buildBoxMatch = (westLng, eastLng) =>
    `point(lng, lat) <@ box(${buildCorner(westLng, south)}, ${buildCorner(eastLng, north)})`;
  return crossesAntimeridian(area)
    ? `(${buildBoxMatch(west, 180)} OR ${buildBoxMatch(-180, east)})`
    : buildBoxMatch(west, east);
}

/** The map area, in the form that the B-tree indexes on quality_rank answer. */
function buildAreaCondition(bind, area) {
  const { north, south, east, west } = area;
  return `entry.lat BETWEEN ${bind(south, 'float8')} AND ${bind(north, 'float8')}
    AND (entry.lng >= ${bind(west, 'float8')} ${crossesAntimeridian(area) ? 'OR' : 'AND'}
      entry.lng <= ${bind(east, 'float8')})`;
}

/** The sub-select is there for the reasons of buildTierMatch. */
function buildFactMatch(bind, facts) {
  return `entry.fact_vector @@ (SELECT ${bind(facts.join(' & '), 'tsquery')})`;
}

/** The constant selects the partial indexes, whatever the value of the parameter. */
function buildHorizonMatch(bind, horizonDays) {
  return `entry.horizon_days > ${DEFAULT_HORIZON_DAYS}
    AND entry.horizon_days >= (SELECT ${bind(horizonDays, 'int')})`;
}

/** Every filter on a package's own columns. The date and the free seats are tested on its slots. */
export function buildPackageFilters(bind, search) {
  const { blockedIds, category, area, partySize, youngestAge, facts, horizonDays } = search;
  const conditions = [
    buildNotBlockedCondition(bind, 'entry.guide_id', blockedIds),
    category && `entry.category = ${bind(category, 'text')}`,
    area && buildAreaCondition(bind, area),
    partySize && `entry.capacity >= (SELECT ${bind(partySize, 'int')})`,
    youngestAge !== undefined && `entry.min_age <= (SELECT ${bind(youngestAge, 'int')})`,
    facts.length > 0 && buildFactMatch(bind, facts),
    horizonDays && buildHorizonMatch(bind, horizonDays),
  ];
  return conditions.filter(Boolean).join(' AND ');
}
