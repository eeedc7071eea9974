import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { listConversations, listMessages } from '../../../lib/api/resources/messages';
import { usePagedQuery } from '../queries';
import { queryKeys } from '../queryKeys';

const LIST_POLL_INTERVAL_MS = 15_000;
const MESSAGE_POLL_INTERVAL_MS = 4000;

export function useConversations(role) {
  const isFocused = useIsFocused();
  return usePagedQuery({
    queryKey: queryKeys.messages.conversations(role),
    fetchPage: (cursor) => listConversations({ role, cursor }),
    refetchInterval: isFocused && LIST_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
}

/** Fetching marks the messages as read, so it stops while another screen covers this one. */
export function useMessages(subject) {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const query = usePagedQuery({
    queryKey: queryKeys.messages.conversation(subject),
    fetchPage: (cursor) => listMessages(subject, cursor),
    enabled: isFocused,
    refetchInterval: MESSAGE_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });

  const newestMessageId = query.isFetchedAfterMount ? query.items[0]?.id : undefined;
  useEffect(() => {
    if (!newestMessageId) return;
    queryClient.invalidateQueries({ queryKey: queryKeys.messages.conversationLists });
    queryClient.invalidateQueries({ queryKey: queryKeys.notifications.allInboxCounts });
  }, [queryClient, newestMessageId]);

  return query;
}
