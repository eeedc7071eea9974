import {
  listSelectedOptions,
  MAX_TOTAL_CENTS,
  priceClientSelection,
  priceSelection,
  sumItems,
} from '../../domain/bookings/priceItems.js';
import { getTermsVersion, listChangedTerms } from '../../domain/bookings/terms.js';
import { createNotFoundError } from '../../domain/errors.js';
import { calculateDeposit } from '../../domain/payments/balances.js';
import { getPhotoUrl } from '../../domain/urls.js';
import { filterQuestions } from '../../domain/waivers/questions.js';
import { countClientSeats, findSlotOffer } from '../../queries/bookings/offers.js';
import { serializeFreeCancellation } from '../../serializers/bookings/bookings.js';
import { serializeItems, serializePriceList } from '../../serializers/bookings/prices.js';
import { serializeSlot } from '../../serializers/schedule/slots.js';

export async function getSlotOffer(connection, slotId, now, clientId) {
  const offer = await findSlotOffer(connection, slotId, now, clientId);
  if (!offer || offer.is_hidden) throw createNotFoundError('slot', slotId);
  return offer;
}

function listPlainTotals(offer) {
  return Array.from({ length: offer.seats_available }, (value, index) => ({
    party_size: index + 1,
  }))
    .map((party) => ({ ...party, amount_cents: sumItems(priceSelection(offer, party)) }))
    .filter((total) => total.amount_cents <= MAX_TOTAL_CENTS);
}

function serializeSelection(offer, partySize, items) {
  return {
    party_size: partySize,
    options: listSelectedOptions(items),
    items: serializeItems(items),
    amount_cents: sumItems(items),
    deposit_cents: calculateDeposit(sumItems(items), offer.deposit_percent),
  };
}

/** A selection that cannot be priced still gets the price list, which the client needs to fix it. */
function quoteSelection(offer, { party_size: partySize = 1, options }) {
  try {
    const items = priceClientSelection(offer, { party_size: partySize, options });
    return { selection: serializeSelection(offer, partySize, items), selection_error: null };
  } catch (error) {
    if (!error.fields) throw error;
    return { selection: null, selection_error: Object.values(error.fields)[0].code };
  }
}

function serializeTerms(config, offer, now) {
  // The API has no `retired` status.
  const status = offer.status === 'retired' ? 'cancelled' : offer.status;
  return {
    slot: serializeSlot({ ...offer, status }),
    package_title: offer.title,
    category: offer.category,
    cover_url: getPhotoUrl(config, offer.cover_storage_key),
    guide_id: offer.guide_id,
    guide_name: offer.guide_name,
    meeting_point_name: offer.meeting_point_name,
    booking_mode: offer.booking_mode,
    currency: offer.currency,
    ...serializePriceList(offer),
    deposit_percent: offer.deposit_percent,
    free_cancellation_until: serializeFreeCancellation(offer, now),
    questions: filterQuestions(offer.questions, 'booking'),
    terms_version: getTermsVersion(offer),
  };
}

/** The `Quote` schema for a party and `items` that the client cannot change. */
export function buildFixedQuote(config, offer, { partySize, items }, now) {
  return {
    ...serializeTerms(config, offer, now),
    changed_terms: [],
    booked_seat_count: 0,
    selection: serializeSelection(offer, partySize, items),
    selection_error: null,
    totals: [],
  };
}

/**
 * Everything that Checkout shows before payment.
 * @param {{ party_size?: number, options?: object[], terms_version?: string }} [query]
 * @param {object} [user] The client, when signed in.
 */
export async function getQuote({ config, database, clock }, slotId, query = {}, user) {
  const offer = await getSlotOffer(database, slotId, clock.now());
  return {
    ...serializeTerms(config, offer, clock.now()),
    changed_terms: listChangedTerms(offer, query.terms_version),
    booked_seat_count: user ? await countClientSeats(database, slotId, user.id) : 0,
    ...quoteSelection(offer, query),
    totals: listPlainTotals(offer),
  };
}
