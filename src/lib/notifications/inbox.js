const MAX_BADGE_COUNT = 99;

/** Returns the section of a guide's Inbox that needs attention first. */
export function getUrgentInboxSection(counts) {
  return counts?.pending_request_count === 0 && counts.unread_count > 0
    ? 'notifications'
    : 'requests';
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
