/** Appends the fields of `query` that have a value. */
export function buildPath(path, query) {
  const fields = Object.entries(query).filter(([, value]) => value != null && value !== '');
  return fields.length > 0 ? `${path}?${new URLSearchParams(fields)}` : path;
}

export function getCoverPath(category) {
  return `/assets/covers/${category}.jpg`;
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
