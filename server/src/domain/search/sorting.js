// `sort` reorders the first matches of a search in memory, so that prices come from priceSelection.

import { priceSelection, sumItems } from '../bookings/priceItems.js';
import { convertChordToKm } from './distance.js';

export const MAX_SORTED_COUNT = 250;
const NEARBY_RANGE_KM = 100;

/**
 * @typedef {object} SortInput A package's `id`, `tier` and `sort_value`, and those fields of its
 *   card that give its base price or its rating.
 */

/** What the party pays at the base price, without extras. */
export function getPartyTotalCents(card, partySize = 1) {
  return sumItems(priceSelection(card, { party_size: partySize }));
}

/**
 * The area that a position searches. It is measured from the first match, so that a distant place
 * name still has results.
 * @param {SortInput[]} matches In nearest-first order, whose `sort_value` is a chord.
 */
export function listNearbyMatches(matches) {
  const distancesKm = matches.map((match) => convertChordToKm(match.sort_value));
  return matches.filter((match, index) => distancesKm[index] <= distancesKm[0] + NEARBY_RANGE_KM);
}

/** Amounts in different currencies are not comparable, so each currency is listed by itself. */
function createPriceComparator(matches, partySize) {
  const currencies = [...new Set(matches.map((match) => match.currency))];
  const totals = new Map(matches.map((match) => [match, getPartyTotalCents(match, partySize)]));
  return (first, second) =>
    currencies.indexOf(first.currency) - currencies.indexOf(second.currency) ||
    totals.get(first) - totals.get(second);
}

function compareRatings(first, second) {
  return (
    (second.rating_avg ?? 0) - (first.rating_avg ?? 0) || second.rating_count - first.rating_count
  );
}

/**
 * Sorts each tier. Ties keep the order of `matches`.
 * @param {SortInput[]} matches
 * @param {'price' | 'rating'} sort
 */
export function sortMatches(matches, sort, partySize) {
  const compareMatches =
    sort === 'price' ? createPriceComparator(matches, partySize) : compareRatings;
  return matches.toSorted(
    (first, second) => first.tier - second.tier || compareMatches(first, second),
  );
}
