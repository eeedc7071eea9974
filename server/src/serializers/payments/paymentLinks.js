import { getRequestedCents } from '../../domain/payments/paymentRequests.js';
import { getPhotoUrl } from '../../domain/urls.js';

/** Anyone can hold the link, so it reveals only the guide, the trip, the time and the amount. */
export function serializePaymentLink(config, { paymentRequest, booking, status }) {
  return {
    status,
    guide_name: booking.guide_name,
    guide_photo_url: getPhotoUrl(config, booking.guide_photo_storage_key),
    package_title: booking.package_title,
    category: booking.category,
    cover_url: getPhotoUrl(config, booking.cover_storage_key),
    starts_at: booking.starts_at,
    time_zone: booking.time_zone,
    amount_cents: paymentRequest.paid_cents ?? getRequestedCents(paymentRequest, booking),
    currency: booking.currency,
  };
}
