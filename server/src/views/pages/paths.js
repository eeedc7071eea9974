/** Appends the fields of `query` that have a value. */
export function buildPath(path, query) {
  const fields = Object.entries(query).filter(([, value]) => value != null && value !== '');
  return fields.length > 0 ? `${path}?${new URLSearchParams(fields)}` : path;
}

export function getCoverPath(category) {
  return `/assets/covers/${category}.jpg`;
}

/** The photo of a booking, a quote or the like, or else its category's artwork. */
export function getCoverUrl(subject) {
  return subject.cover_url ?? getCoverPath(subject.category);
}

/** The photo of a `PackageCard`, or else its category's artwork. A guide may have no `card`. */
export function getCardImageUrl(card) {
  return card?.photo_url ?? getCoverPath(card?.category ?? 'other');
}

/** The slot's package, opened on the slot's day. */
export function getSlotDayPath(slot) {
  return buildPath(`/p/${slot.package_id}`, { date: slot.local_date });
}

export function getWaitlistPath(slotId, query = {}) {
  return buildPath(`/waitlist/${slotId}`, query);
}

export function getCheckoutPath(slotId, query = {}) {
  return buildPath(`/book/${slotId}`, query);
}

/** Unlike `/b/:id`, an installed app does not take this path over. */
export function getBookingPath(bookingId, action) {
  return action ? `/trips/${bookingId}/${action}` : `/trips/${bookingId}`;
}

export function getHandoverPath(handoverId) {
  return `/handover/${handoverId}`;
}

export function getConversationPath(conversationId) {
  return `/messages/${conversationId}`;
}

export function getQuestionPath(guideSlug, packageId) {
  return buildPath(`/ask/${guideSlug}`, { package_id: packageId });
}
