import { calculateTotal, MAX_TOTAL_CENTS } from '../../domain/bookings/pricing.js';
import { createNotFoundError } from '../../domain/errors.js';
import { getPhotoUrl } from '../../domain/urls.js';
import { findSlotOffer } from '../../queries/payments/checkouts.js';
import { serializeFreeCancellation } from '../../serializers/bookings/bookings.js';
import { serializeSlot } from '../../serializers/schedule/slots.js';

export async function getSlotOffer(connection, slotId, now) {
  const offer = await findSlotOffer(connection, slotId, now);
  if (!offer || offer.is_hidden) throw createNotFoundError('slot', slotId);
  return offer;
}

/** Everything that Checkout shows before payment, with the total for each possible party size. */
export async function getQuote({ config, database, clock }, slotId) {
  const offer = await getSlotOffer(database, slotId, clock.now());
  const partySizes = Array.from({ length: offer.seats_available }, (value, index) => index + 1);
  // The API has no `retired` status.
  const status = offer.status === 'retired' ? 'cancelled' : offer.status;
  return {
    slot: serializeSlot({ ...offer, status }),
    package_title: offer.title,
    category: offer.category,
    cover_url: getPhotoUrl(config, offer.cover_storage_key),
    guide_id: offer.guide_id,
    guide_name: offer.guide_name,
    booking_mode: offer.booking_mode,
    pricing_unit: offer.pricing_unit,
    unit_price_cents: offer.price_cents,
    currency: offer.currency,
    free_cancellation_until: serializeFreeCancellation(offer, clock.now()),
    totals: partySizes
      .map((partySize) => ({
        party_size: partySize,
        amount_cents: calculateTotal(offer, partySize),
      }))
      .filter((total) => total.amount_cents <= MAX_TOTAL_CENTS),
  };
}
