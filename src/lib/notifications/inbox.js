const MAX_BADGE_COUNT = 99;

export const INBOX_SECTIONS = {
  client: ['messages', 'notifications'],
  guide: ['requests', 'messages', 'notifications'],
};

const DEFAULT_SECTIONS = { client: 'notifications', guide: 'requests' };

// `counts` is one mode's InboxCounts, or undefined until they load.

export function getSectionCount(counts, section) {
  if (!counts) return 0;
  return {
    requests: counts.pending_request_count + counts.pending_handover_count,
    messages: counts.unread_message_count,
    notifications: counts.unread_count,
  }[section];
}

/** A request or a handover offer and the unread notifications that announce it count as one. */
export function countInboxItems(counts) {
  if (!counts) return 0;
  const notificationCount = counts.unread_count - counts.unread_request_count;
  return getSectionCount(counts, 'requests') + counts.unread_message_count + notificationCount;
}

/** Returns the section that needs attention first. */
export function getUrgentInboxSection(counts, mode) {
  const hasItems = (section) => getSectionCount(counts, section) > 0;
  return INBOX_SECTIONS[mode].find(hasItems) ?? DEFAULT_SECTIONS[mode];
}

/** A push carries only a title and a body, so the counts tell which section has its item. */
export function getPushedInboxSection(counts) {
  return getSectionCount(counts, 'messages') > 0 ? 'messages' : 'notifications';
}

export function formatBadgeCount(count) {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
