/** Returns the number on the Inbox tab. Zero hides the badge. */
export function useInboxBadgeCount() {
  return 0;
}
