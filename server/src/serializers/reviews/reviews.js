import { abbreviateName } from '../../domain/accounts/users.js';
import { getInviteDelivery } from '../../domain/reviews/reviews.js';

export function serializeReview(review) {
  return {
    id: review.id,
    rating: review.rating,
    text: review.text,
    author_id: review.author_id,
    author_name: abbreviateName(review.author_display_name),
    source: review.source,
    package_title: review.package_title,
    reply_text: review.reply_text,
    replied_at: review.replied_at,
    created_at: review.created_at,
  };
}

export function serializeUnreviewedBooking(booking, now) {
  return {
    id: booking.id,
    client_name: booking.client_name,
    package_title: booking.package_title,
    local_date: booking.local_date,
    source: booking.source,
    channel: getInviteDelivery(booking).channel,
    invited_at: booking.invited_at,
    is_invite_expired: booking.invited_at !== null && booking.invite_expires_at <= now,
  };
}
