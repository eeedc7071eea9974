import { getBookingRouteName } from '../navigationState';

const ROUTES_BY_TARGET = {
  booking: ({ role, booking_id: bookingId }) => ({
    name: getBookingRouteName(role),
    params: { bookingId },
  }),
  package: ({ target_params: { package_id: packageId } }) => ({
    name: 'PackageDetail',
    params: { packageId },
  }),
  handover: ({ target_params: params }) => ({
    name: 'Handover',
    params: { handoverId: params.handover_id },
  }),
  booking_payment: ({ booking_id: bookingId, target_params: params }) => ({
    name: 'BookingPayment',
    params: { bookingId, purpose: 'trip', amountCents: Number(params.amount_cents) },
  }),
  packages: () => ({ name: 'GuideTabs', params: { screen: 'Packages' } }),
  review_form: ({ booking_id: bookingId }) => ({ name: 'WriteReview', params: { bookingId } }),
  reviews: ({ role, guide_slug: slug }) =>
    role === 'guide' ? { name: 'ReviewInvites' } : { name: 'GuideReviews', params: { slug } },
  slot: ({ target_params: params }) => ({
    name: 'SlotBookings',
    params: { slotId: params.slot_id },
  }),
  waitlisted_slot: ({ target_params: params }) => ({
    name: 'Checkout',
    params: {
      packageId: params.package_id,
      slotId: params.slot_id,
      partySize: Number(params.party_size),
    },
  }),
};

/** Returns the `{ name, params }` of the route that a tap opens; undefined for an unknown target. */
export function getNotificationRoute(notification) {
  return ROUTES_BY_TARGET[notification.target]?.(notification);
}
