import {
  isBooked,
  isCapturing,
  isDeclinable,
  listAllowedActions,
} from '../../domain/bookings/bookingActions.js';
import { isUpcoming } from '../../domain/bookings/bookingTransitions.js';
import { getFreeCancellationDeadline } from '../../domain/bookings/freeCancellation.js';
import { isEmailWithheld, isReachable } from '../../domain/schedule/slotBookings.js';
import { getLocalDateTime } from '../../domain/time.js';
import { getPackageUrl, getPhotoUrl } from '../../domain/urls.js';
import { serializeBalances } from '../payments/balances.js';
import { serializeSlotTime } from '../schedule/slots.js';
import { serializeBookingAnswers } from '../waivers/guestForms.js';
import { serializeItems } from './prices.js';

/** The `FreeCancellationDeadline` schema, or null once the free cancellation period is over. */
export function serializeFreeCancellation(booking, now) {
  const deadline = getFreeCancellationDeadline(booking);
  if (now > deadline) return null;
  return { at: deadline, ...getLocalDateTime(deadline, booking.time_zone) };
}

/** The `BookingPackage` schema. A client gets the guide's phone only once the trip is booked. */
export function serializeBookingPackage(config, booking, role) {
  return {
    package_id: booking.package_id,
    package_url: getPackageUrl(config, booking.package_id),
    category: booking.category,
    cover_url: getPhotoUrl(config, booking.cover_storage_key),
    equipment_notes: booking.equipment_notes,
    meeting_point: {
      name: booking.meeting_point_name,
      directions: booking.meeting_point_directions,
      lat: booking.lat,
      lng: booking.lng,
    },
    guide: {
      id: booking.guide_id,
      display_name: booking.guide_name,
      slug: booking.guide_slug,
      photo_url: getPhotoUrl(config, booking.guide_photo_storage_key),
      phone: role === 'guide' || isBooked(booking) ? booking.guide_phone : null,
    },
  };
}

/** The `Booking` schema without its slot's times and its package. */
export function serializeOwnFields(config, booking, role, now) {
  return {
    id: booking.id,
    reference: booking.reference,
    role,
    source: booking.source,
    status: booking.status,
    lifecycle_status: booking.lifecycle_status,
    end_reason: booking.end_reason,
    is_upcoming: isUpcoming(booking, now),
    is_capturing: isCapturing(booking),
    is_declinable: isDeclinable(booking),
    can_message: booking.client_id !== null && booking.allows_contact,
    allowed_actions: listAllowedActions(booking, role, now),
    expires_at: booking.expires_at,
    created_at: booking.created_at,

    slot_id: booking.slot_id,
    free_cancellation_until: serializeFreeCancellation(booking, now),
    package_title: booking.package_title,
    guide_message: booking.guide_message,

    client_id: booking.client_id,
    client_record_id: role === 'guide' ? booking.client_record_id : undefined,
    channel: role === 'guide' ? booking.channel : undefined,
    client_name: booking.client_name,
    client_phone: booking.client_phone,
    client_email: booking.client_email,
    is_client_reachable: isReachable(booking),
    is_email_withheld: isEmailWithheld(booking),
    // The note of an outside booking is the guide's own.
    contact_note: role === 'client' && booking.source === 'outside' ? '' : booking.contact_note,
    party_size: booking.party_size,
    attendance: booking.attendance,
    review: booking.review_id && { id: booking.review_id, rating: booking.review_rating },

    currency: booking.currency,
    pricing_unit: booking.pricing_unit,
    unit_price_cents: booking.unit_price_cents,
    items: serializeItems(booking.items),
    amount_cents: booking.amount_cents,

    // V8 builds the properties that follow a spread several times slower, so spreads come last.
    ...serializeBookingAnswers(config, booking, role, now),
    ...serializeBalances(booking, now),
  };
}

/** The `Booking` schema, from a row of findBooking, as `role` ('client' or 'guide') sees it. */
export function serializeBooking(config, booking, role, now) {
  return Object.assign(
    serializeOwnFields(config, booking, role, now),
    serializeSlotTime(booking),
    serializeBookingPackage(config, booking, role),
  );
}
