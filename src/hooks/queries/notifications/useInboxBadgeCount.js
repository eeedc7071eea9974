import { useInboxCounts } from './notifications';
import { useMode } from '../accounts/session';

/** Returns the number on the Inbox tab. Zero hides the badge. */
export function useInboxBadgeCount() {
  const counts = useInboxCounts();
  const mode = useMode();
  if (!counts) {
    return 0;
  }
  // A request and the unread notifications that announce it count as one.
  return mode === 'guide'
    ? counts.pending_request_count + counts.unread_count - counts.unread_request_count
    : counts.unread_count;
}
