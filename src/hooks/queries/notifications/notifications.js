import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  getInboxCounts,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../../../lib/api/resources/notifications';
import { mapPageItems } from '../../../lib/cache/pages';
import { useIsSignedIn, useMode } from '../accounts/session';
import { useInvalidateResources } from '../mutations';
import { usePagedQuery, useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

// Without the push permission, polling is the only way to learn of a notification.
const POLL_INTERVAL_MS = 60_000;

export function useNotifications() {
  const role = useMode();
  const isFocused = useIsFocused();
  return usePagedQuery({
    queryKey: queryKeys.notifications.list(role),
    fetchPage: (cursor) => listNotifications({ role, cursor }),
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

/** The counts of one mode. A visitor's query has no data. */
export function useInboxCounts(role, { enabled = true } = {}) {
  const isSignedIn = useIsSignedIn();
  return useScreenQuery({
    queryKey: queryKeys.notifications.inboxCounts(role),
    queryFn: () => getInboxCounts(role),
    enabled: isSignedIn && enabled,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Updates the list at once. The refetch afterwards restores it if the request failed. */
function useReadMutation(mutationFn, isAffected) {
  const queryClient = useQueryClient();
  const role = useMode();
  const invalidateNotifications = useInvalidateResources(['notifications']);
  return useMutation({
    mutationFn,
    onMutate(variables) {
      queryClient.setQueryData(queryKeys.notifications.list(role), (data) =>
        mapPageItems(data, (item) =>
          isAffected(item, variables) ? { ...item, is_read: true } : item,
        ),
      );
    },
    onSettled: invalidateNotifications,
  });
}

export function useMarkNotificationRead() {
  return useReadMutation(
    markNotificationRead,
    (item, notificationId) => item.id === notificationId,
  );
}

/** Its variable is the mode. */
export function useMarkAllNotificationsRead() {
  return useReadMutation(markAllNotificationsRead, () => true);
}
