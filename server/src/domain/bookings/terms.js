import { ApiError } from '../errors.js';
import { hashToken } from '../tokens.js';

/** What a client agrees to at Checkout: the columns of a slot's offer, under the name of each term. */
const COLUMNS_BY_TERM = {
  time: ['starts_at', 'ends_at'],
  prices: [
    'currency',
    'pricing_unit',
    'price_cents',
    'price_name',
    'price_options',
    'included_guest_count',
    'extra_guest_cents',
  ],
  deposit: ['deposit_percent'],
  cancellation: ['cancellation_cutoff_hours', 'min_guest_count'],
  booking_mode: ['booking_mode'],
  meeting_point: ['lat', 'lng', 'meeting_point_name', 'meeting_point_directions'],
};
const DIGEST_LENGTH = 8;

function getTermDigest(offer, columns) {
  return hashToken(JSON.stringify(columns.map((column) => offer[column]))).slice(0, DIGEST_LENGTH);
}

/** It has one digest for each term, so that a stale version shows which terms have changed. */
export function getTermsVersion(offer) {
  return Object.values(COLUMNS_BY_TERM)
    .map((columns) => getTermDigest(offer, columns))
    .join('.');
}

/** Lists the terms that differ from those of `termsVersion`. Without a version, none does. */
export function listChangedTerms(offer, termsVersion) {
  if (!termsVersion) return [];
  const digests = termsVersion.split('.');
  return Object.keys(COLUMNS_BY_TERM).filter(
    (term, index) => digests[index] !== getTermDigest(offer, COLUMNS_BY_TERM[term]),
  );
}

/** Checks the `expected_amount_cents`, and any `expected_currency`, that the caller was shown. */
export function assertExpectedTotal(input, totalCents, currency) {
  const { expected_amount_cents: expectedCents, expected_currency: expectedCurrency } = input;
  if (expectedCents === totalCents && (expectedCurrency ?? currency) === currency) return;
  const message = `expected_amount_cents ${expectedCents} is not the total ${totalCents} ${currency}`;
  throw new ApiError('price_changed', message, { amount_cents: totalCents, currency });
}
