import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  getInboxCounts,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '../../../lib/api/notifications';
import { mapPageItems } from '../../../lib/cache/pages';
import { useInvalidateResources, usePagedQuery, useScreenQuery } from '../queries';
import { useIsSignedIn } from '../accounts/session';
import { queryKeys } from '../queryKeys';

// Without the push permission, polling is the only way to learn of a notification.
const POLL_INTERVAL_MS = 60_000;

export function useNotifications() {
  const isFocused = useIsFocused();
  return usePagedQuery({
    queryKey: queryKeys.notifications.list,
    fetchPage: listNotifications,
    refetchInterval: isFocused && POLL_INTERVAL_MS,
  });
}

/** Returns the counts, or undefined for a visitor and until they load. */
export function useInboxCounts() {
  const isSignedIn = useIsSignedIn();
  return useScreenQuery({
    queryKey: queryKeys.notifications.inboxCounts,
    queryFn: getInboxCounts,
    enabled: isSignedIn,
    refetchInterval: POLL_INTERVAL_MS,
  }).data;
}

/** Updates the list at once. The refetch afterwards restores it if the request failed. */
function useReadMutation(mutationFn, isAffected) {
  const queryClient = useQueryClient();
  const invalidateNotifications = useInvalidateResources(['notifications']);
  return useMutation({
    mutationFn,
    onMutate(variables) {
      queryClient.setQueryData(queryKeys.notifications.list, (data) =>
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

export function useMarkAllNotificationsRead() {
  return useReadMutation(markAllNotificationsRead, () => true);
}
