import {
  findInvalidationReason,
  getCurrentState,
  listHandoverActions,
} from '../../domain/handovers/handovers.js';
import { getLocalDateTime } from '../../domain/time.js';
import { getPhotoUrl } from '../../domain/urls.js';
import { serializeItems } from '../bookings/prices.js';

function serializeTrip(trip) {
  return {
    package_id: trip.package_id,
    package_title: trip.package_title,
    amount_cents: trip.amount_cents,
    currency: trip.currency,
    time_zone: trip.time_zone,
    ...getLocalDateTime(new Date(trip.starts_at), trip.time_zone),
  };
}

/** The `Handover` schema, from a row of findHandover. The receiver learns nothing of the client. */
export function serializeHandover(config, handover, role, now) {
  const serializeGuide = (guideRole) => ({
    display_name: handover[`${guideRole}_name`],
    slug: handover[`${guideRole}_slug`],
    photo_url: getPhotoUrl(config, handover[`${guideRole}_photo_key`]),
  });
  // The client of an outside booking may be known only by email, which does not open the booking.
  const canOpenBooking = role === 'sender' || (role === 'client' && handover.client_id !== null);
  return {
    id: handover.id,
    role,
    state: getCurrentState(handover, now),
    end_reason: handover.end_reason ?? findInvalidationReason(handover, now),
    allowed_actions: listHandoverActions(handover, role, now),
    expires_at: handover.expires_at,
    sender: serializeGuide('sender'),
    receiver: serializeGuide('receiver'),
    has_payouts: handover.receiver_payouts_enabled,
    party_size: handover.party_size,
    items: serializeItems(handover.original_trip.items),
    original_trip: serializeTrip(handover.original_trip),
    proposed_trip: handover.proposed_trip ? serializeTrip(handover.proposed_trip) : undefined,
    client_name: role === 'sender' ? handover.client_name : null,
    booking_id: canOpenBooking ? handover.booking_id : null,
    new_booking_id: role === 'sender' ? null : handover.new_booking_id,
    is_booking_confirmed: handover.booking_status === 'confirmed',
  };
}

/** The `HandoverReceiver` schema, from a row of listReceivers. */
export function serializeReceiver(config, receiver) {
  return {
    id: receiver.id,
    display_name: receiver.display_name,
    area_name: receiver.area_name,
    photo_url: getPhotoUrl(config, receiver.photo_storage_key),
    has_payouts: receiver.payouts_enabled,
  };
}
