import { countInboxItems } from '../../../lib/notifications/inbox';
import { useCurrentUser, useMode } from '../accounts/session';
import { useInboxCounts } from './notifications';

/** Returns the number on the Inbox tab. Zero hides the badge. */
export function useInboxBadgeCount() {
  return countInboxItems(useInboxCounts(useMode()).data);
}

/** Returns the `mode` that the user is not in, and the `count` on its Inbox tab. */
export function useOtherModeInbox() {
  const mode = useMode() === 'guide' ? 'client' : 'guide';
  const isGuide = Boolean(useCurrentUser()?.roles.includes('guide'));
  return { mode, count: countInboxItems(useInboxCounts(mode, { enabled: isGuide }).data) };
}
