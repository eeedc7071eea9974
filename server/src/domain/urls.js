const PHOTO_FILE_SUFFIXES = { card: 'card.webp', full: 'full.jpg' };

/** @param {'card' | 'full'} size */
export function getPhotoFileName(storageKey, size) {
  return `${storageKey}-${PHOTO_FILE_SUFFIXES[size]}`;
}

/** Returns null when there is no photo. */
export function getPhotoUrl(config, storageKey, size = 'card') {
  return storageKey ? `${config.publicUrl}/photos/${getPhotoFileName(storageKey, size)}` : null;
}

export function getMapUrl({ lat, lng }) {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;
}

export function getProfileUrl(config, slug) {
  return `${config.publicUrl}/g/${slug}`;
}

export function getPackageUrl(config, packageId) {
  return `${config.publicUrl}/p/${packageId}`;
}

export function getWaitlistUrl(config, slotId) {
  return `${config.publicUrl}/waitlist/${slotId}`;
}

export function getHandoverUrl(config, handoverId) {
  return `${config.publicUrl}/handover/${handoverId}`;
}

export function getReviewInviteUrl(config, token) {
  return `${config.publicUrl}/r/${token}`;
}

export function getBookingUrl(config, bookingId) {
  return `${config.publicUrl}/b/${bookingId}`;
}

export function getPaymentLinkUrl(config, token) {
  return `${config.publicUrl}/pay/${token}`;
}

export function getConversationUrl(config, conversationId) {
  return `${config.publicUrl}/messages/${conversationId}`;
}

export function getGuestFormUrl(config, token) {
  return `${config.publicUrl}/guests/${token}`;
}

export function getPaymentReturnUrl(config) {
  return `${config.publicUrl}/payment-return`;
}

export function getPayoutReturnUrl(config) {
  return `${config.publicUrl}/payout-return`;
}

export function getCalendarFeedUrl(config, token) {
  return `${config.publicUrl}/calendar-feeds/${token}/bookings.ics`;
}
