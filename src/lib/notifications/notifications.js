const MAX_BADGE_COUNT = 99;

/** Returns the `{ name, params }` of the route that a tap on `notification` opens. */
export function getNotificationRoute({ target, role, booking_id: bookingId, guide_slug: slug }) {
  if (target === 'review_form') {
    return { name: 'WriteReview', params: { bookingId } };
  }
  if (target === 'reviews') {
    return role === 'guide'
      ? { name: 'ReviewInvites' }
      : { name: 'GuideReviews', params: { slug } };
  }
  return { name: role === 'guide' ? 'GuideBooking' : 'ClientBooking', params: { bookingId } };
}

/** Returns the section of a guide's Inbox that needs attention first. */
export function getUrgentInboxSection(counts) {
  return counts?.pending_request_count === 0 && counts.unread_count > 0
    ? 'notifications'
    : 'requests';
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
